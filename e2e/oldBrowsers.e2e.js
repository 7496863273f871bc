import fs from 'node:fs';
import path from 'node:path';

import {listAddress} from '../logic/addresses.js';
import {collectionsOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {
  APP_FLOOR,
  callsNewerThan,
  featuresNewerThan,
  PLAIN_FLOOR,
} from './support/browserData.js';
import {folderOf} from './support/offline.js';

const POLYFILLED = ['at()', 'findLast()', 'findLastIndex()', 'hasOwn()'];
// These are the libraries' own methods, which share a newer built-in's name.
const NAMESAKES = ['dispose()', 'toArray()', 'with()'];

const read = name =>
  fs.readFileSync(path.join(folderOf('sample'), name), 'utf8');

test('no script has syntax or a built-in that the oldest browsers lack', () => {
  const scripts = fs
    .readdirSync(folderOf('sample'), {recursive: true})
    .filter(name => name.endsWith('.js'));
  expect(scripts).toContain('sw.js');
  const unmet = scripts.flatMap(name =>
    callsNewerThan(APP_FLOOR, read(name))
      .filter(call => ![...POLYFILLED, ...NAMESAKES].includes(call))
      .map(call => `${name}: ${call}`),
  );
  expect(unmet).toEqual([]);
});

/** Runs in the page, before the app. */
function remove(features) {
  for (const {owner = 'Window', name} of features) {
    delete (owner === 'Window' ? window : window[owner])?.[name];
    delete window[owner]?.prototype?.[name];
  }
}

test('the app works without all that any of those browsers lacks', async ({
  app,
  page,
}) => {
  // Playwright needs these, to drive the page and to report its faults.
  const lacking = featuresNewerThan(APP_FLOOR).filter(
    ({name}) => !/^Big.*Array|checkVisibility|stackTraceLimit/.test(name),
  );
  await page.addInitScript(remove, lacking);
  await app.launch(collectionsOf({Domingo: [1, 2, 3]}));
  expect(
    await page.evaluate('window.structuredClone ?? [].toSorted'),
  ).toBeUndefined();

  await app.tap('tab.collections', 'collections.collection.1');
  await app.finger.slide(app.byId('collection.handle.3'), {dy: -170});
  await app.expectShown('collection.row', [3, 1, 2]);
  await app.tap('collection.row.1', 'hymn.listen');
  await expect(app.byId('hymn.listen')).toContainText('Pausa');
  await app.tap('hymn.note');
  await app.byId('note.input').fill('En Sol');
  await app.tap('note.save', 'nav.back', 'nav.back');
  await app.search('senor');
  await expect.poll(() => app.numbersShown('search.row')).not.toEqual([]);
  await app.tap('tab.settings', 'tab.home');
  await app.expectRecent([1]);
});

test('a browser with only ES5 is told why there is no app, and reads without it', async ({
  app,
  page,
}) => {
  const [, script] = /<script>(.*)<\/script>/s.exec(read('index.html'));
  expect(() => callsNewerThan(PLAIN_FLOOR, script)).not.toThrow();
  await page.addInitScript(() => {
    const Real = Function;
    window.Function = function (code) {
      return new Real(code.replace('??=', '? ?='));
    };
  });
  await page.addInitScript(remove, featuresNewerThan(PLAIN_FLOOR));

  await page.goto(app.url + listAddress({name: 'Hoy', hymnNumbers: [45, 1]}));
  await expect(app.byId('plain.status')).toContainText('muy antiguo');
  await page.getByRole('button', {name: '45'}).tap();
  await expect(page.locator('#plain .chorus')).toHaveCount(3);
  await app.byId('plain.number').fill('300');
  await app.byId('plain.open').tap();
  await expect(app.byId('plain.header')).toContainText('300');
});
