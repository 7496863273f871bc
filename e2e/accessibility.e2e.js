import axe from 'axe-core';

import {
  collectionsOf,
  favoritesOf,
  historyOf,
  noteOn,
} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {setPermission} from './support/permission.js';

const SAVED = {
  history: historyOf(45, 12, 300),
  favorites: favoritesOf(45, 110),
  ...noteOn(45, 'En Sol'),
  ...collectionsOf({Domingo: [45, 1, 2], Retiro: []}),
};

// Each step is a screen's name, then the taps that lead to it from the last.
const WITH_DATA = [
  ['Home'],
  ['a hymn', 'home.recent.card.45'],
  ['the share sheet', 'hymn.share'],
  ['the collections sheet', 'hymn.addToCollection'],
  ['a note', 'hymn.note'],
  ['a confirmation', 'note.delete'],
  ['Search', 'nav.back', 'nav.back', 'tab.search'],
  ['Collections', 'tab.collections'],
  ['naming a collection', 'collections.new'],
  ['a collection', 'collections.collection.1'],
  ['an empty collection', 'nav.back', 'collections.collection.2'],
  ['a theme', 'nav.back', 'collections.theme.1'],
  ['a notice', 'theme.copy'],
  ['Favorites', 'nav.back', 'tab.favorites'],
  ['Settings', 'tab.settings'],
  ['notifications denied', 'settings.notify'],
  ['About', 'settings.about'],
];

const WITHOUT_DATA = [
  ['Home'],
  ['Collections', 'tab.collections'],
  ['Favorites', 'tab.favorites'],
];

async function expectNoFaults(page, screen) {
  await page.evaluate(axe.source);
  const {violations, passes} = await page.evaluate(() => window.axe.run());
  const faults = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes.map(node => node.html).join('\n')}`);
  expect.soft(faults, screen).toEqual([]);
  expect(passes.map(rule => rule.id)).toContain('color-contrast');
}

async function tour(app, steps) {
  for (const [screen, ...taps] of steps) {
    await app.tap(...taps);
    await expectNoFaults(app.page, screen);
    for (const close of await app.byId(/\.close$/).all()) {
      await close.click();
    }
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, axe-core finds no serious fault`, () => {
    test.use({colorScheme});

    test('on any screen or sheet', async ({app, page}) => {
      await app.launch(SAVED);
      await setPermission(page, 'denied');
      await tour(app, WITH_DATA);
    });

    test("on a Recent card's options", async ({app, page}) => {
      await app.launch(SAVED);
      await app.finger.press(app.card(12), 1500);
      await app.byId('home.options').waitFor();
      await expectNoFaults(page, 'options');
    });

    test('on any empty state', async ({app, page}) => {
      await app.launch();
      await tour(app, WITHOUT_DATA);
      await app.search('zzz');
      await app.byId('search.clear').waitFor();
      await expectNoFaults(page, 'no results');
    });

    test('on the screen for a damaged book', async ({page}) => {
      await page.goto(process.env.PREVIEW_URL_damaged);
      await page.getByTestId('damagedBook').waitFor();
      await expectNoFaults(page, 'damaged book');
    });
  });
}
