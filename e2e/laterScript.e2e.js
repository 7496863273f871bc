// The script that follows the first screen, with the libraries that it does not need.
import fs from 'node:fs';
import path from 'node:path';

import {listAddress} from '../logic/addresses.js';
import {sampleBook} from '../tools/book/sample.js';
import {collectionsOf, favoritesOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {folderOf} from './support/offline.js';

const LATER_SCRIPT = /\/later\.\w+\.js/;
const SAVED = {...collectionsOf({Culto: [3, 1]}), favorites: favoritesOf(12)};

function builtFile(stem) {
  const folder = folderOf('sample');
  const name = fs.readdirSync(folder).find(file => file.startsWith(`${stem}.`));
  return fs.readFileSync(path.join(folder, name), 'utf8');
}

test('Home, the pad, Search, a shared list, a theme and their hymns do not wait for it', async ({
  app,
}) => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await app.page.route(LATER_SCRIPT, route =>
    released.then(() => route.continue()),
  );
  await app.launch(SAVED);
  await app.tap('pad.open');
  await app.page.keyboard.type('12');
  await app.tap('pad.go');
  await app.expectHymn(12);
  await app.tap('nav.back');
  await app.openHymn(45);
  await app.page.goto(app.url + listAddress({name: 'Hoy', hymnNumbers: [7]}));
  await app.expectShown('theme.row', [7]);
  await app.tap('nav.back', 'tab.collections', 'collections.theme.1');
  await app
    .byId(/^theme\.row\.\d+$/)
    .first()
    .waitFor();

  await app.tap('nav.back', 'collections.collection.1');
  await expect(app.byId('later.waiting')).toBeVisible();
  release();
  await app.expectShown('collection.row', [3, 1]);

  // Once it has come, nothing stands in for its pages, even for a frame.
  await app.tap('nav.back');
  await app.page.evaluate(() => {
    new MutationObserver(() => {
      window.hasWaited ||= document.body.innerHTML.includes('later.waiting');
    }).observe(document, {childList: true, subtree: true});
  });
  await app.tap('collections.collection.1');
  await app.expectShown('collection.row', [3, 1]);
  expect(await app.page.evaluate('hasWaited')).toBe(false);
});

for (const [fault, answer] of Object.entries({
  'no signal': route => route.abort(),
  'half an upload': route =>
    route.fulfill({body: builtFile('later').split('\n', 100).join('\n')}),
})) {
  test(`with ${fault} its pages say so, and Retry brings them`, async ({
    app,
  }) => {
    await app.page.route(LATER_SCRIPT, answer);
    await app.launch(SAVED);
    await app.tap('tab.favorites');
    await expect(app.text(/No se pudo descargar esta parte/)).toBeVisible();

    // As if the browser had cached the failure under the plain address.
    await app.page.route(/\.js\?/, route => route.continue());
    await app.tap('later.retry');
    await app.expectShown('favorites.row', [12]);
  });
}

test('a word index that the browser has cached in part is asked for again', async ({
  app,
}) => {
  await app.page.route(/\/words\.\w+\.json$/, route =>
    route.fulfill({body: builtFile('words').slice(0, 100)}),
  );
  await app.launch();
  const {number, stanzas} = sampleBook().hymns[0];
  await app.search(stanzas[1].split('\n')[1]);
  await expect(app.byId(`search.row.${number}`)).toContainText('Estrofa 2');
});

test('its libraries are not in the first script, and About has their licences', () => {
  const licences = JSON.parse(builtFile('licences')).map(
    ({name}) => name.split(' ')[0],
  );
  for (const [library, mark] of Object.entries({
    'react-native-reanimated': '[Reanimated]',
    'react-native-gesture-handler': 'NativeViewGestureHandler',
    'react-native-draggable-flatlist': 'DraggableFlatList',
    moment: '_isAMomentObject',
    jsonrepair: 'Object key expected',
  })) {
    const scripts = ['app', 'later'].filter(stem =>
      builtFile(stem).includes(mark),
    );
    expect(scripts, library).toEqual(['later']);
    expect(licences).toContain(library);
  }
});
