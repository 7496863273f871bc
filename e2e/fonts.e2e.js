import fs from 'node:fs';
import path from 'node:path';

import {ROOT} from '../tools/paths.cjs';
import {expect, test} from './support/app.js';
import {BOOKS, hasRealBooks} from './support/books.js';

const book = hasRealBooks ? 'real' : 'sample';
test.use({book});

const read = (...parts) => fs.readFileSync(path.join(ROOT, ...parts), 'utf8');

/** Draws `text` in `font`, and gives the system fonts that had to stand in. */
async function standInsFor(page, font, text) {
  await page.evaluate(
    async probe => {
      await document.fonts.load(probe.font);
      document.body.style.font = probe.font;
      document.body.textContent = probe.text;
      await new Promise(requestAnimationFrame);
    },
    {font, text},
  );
  const devTools = await page.context().newCDPSession(page);
  const {root} = await devTools.send('DOM.getDocument');
  await devTools.send('CSS.enable');
  const body = await devTools.send('DOM.querySelector', {
    nodeId: root.nodeId,
    selector: 'body',
  });
  const {fonts} = await devTools.send('CSS.getPlatformFontsForNode', body);
  expect(fonts).not.toEqual([]);
  return fonts.filter(({isCustomFont}) => !isCustomFont);
}

function iconsInSource() {
  const icons = JSON.parse(
    read(
      'node_modules/@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json',
    ),
  );
  const source = ['components', 'navigation', 'pages']
    .flatMap(folder =>
      fs
        .readdirSync(path.join(ROOT, folder), {recursive: true})
        .filter(file => /(?<!\.android|\.ios)\.js$/.test(file))
        .map(file => read(folder, file)),
    )
    .join();
  const quoted = source
    .split(/['"]/)
    .filter(word => Object.hasOwn(icons, word));
  return String.fromCodePoint(...quoted.map(name => icons[name]));
}

test('the cut fonts have every letter of the book, and every icon', async ({
  app,
  page,
}) => {
  const letters = [...new Set(JSON.stringify(BOOKS[book]()))].join('');
  await app.launch();
  expect(await standInsFor(page, '20px Literata', letters)).toEqual([]);
  expect(await standInsFor(page, 'italic 20px Literata', letters)).toEqual([]);
  expect(
    await standInsFor(page, '20px MaterialIcons-Regular', iconsInSource()),
  ).toEqual([]);
});
