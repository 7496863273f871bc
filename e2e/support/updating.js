// Steps for the tests in which the generated book replaces the sample on a host.
import fs from 'node:fs';
import path from 'node:path';

import {ROOT} from '../../tools/paths.cjs';
import {BOOKS} from './books.js';
import {expect, openWindow, READY} from './offline.js';

export const [OLD_COUNT, NEW_COUNT] = [41, 650];

const FIRST_RELEASE_DATA = JSON.parse(
  fs.readFileSync(path.join(ROOT, '__tests__/data/formatVersion1.json')),
);

/** Installs the host's build over what the first release stored. */
export async function install(context, host) {
  const app = await openWindow(context, `${host.url}blank.html`);
  await app.page.evaluate(stored => {
    for (const [key, value] of Object.entries(stored)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, FIRST_RELEASE_DATA);
  await app.page.goto(host.url);
  await app.expectStatus(READY);
  return app;
}

export async function expectDataIntact(app) {
  await app.tap('tab.home');
  await expect(app.byId('home.recent.card.7')).toBeVisible();
  await app.tap('tab.favorites');
  await expect(app.byId('favorites.row.2')).toBeVisible();
  await app.tap('tab.collections');
  await app.page.getByText('Domingo <b>/🎵').click();
  await expect(app.byId(/^collection\.row\.\d+$/)).toHaveText([
    /^3/,
    /^1/,
    /^2/,
  ]);
  await app.tap('collection.row.1');
  await expect(app.page.getByText('En "Sol"')).toBeVisible();
}

/** Returns to the app, which looks for an update, and gives its worker's fate. */
export const lookForUpdate = ({page}) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return new Promise(resolve => {
      registration.addEventListener('updatefound', () =>
        registration.installing.addEventListener('statechange', ({target}) => {
          if (['activated', 'redundant'].includes(target.state)) {
            resolve(target.state);
          }
        }),
      );
      document.dispatchEvent(new Event('visibilitychange'));
    });
  });

/** Needs two files that a window loads late: the word index and the licences. */
export async function expectSampleToWork(app) {
  const {number, stanzas} = BOOKS.sample().hymns[1];
  const line = stanzas[1].split('\n')[1];
  await app.tap('tab.search');
  await app.byId('search.input').fill(line);
  await expect(app.byId(`search.row.${number}`)).toContainText(line);
  await app.tap('tab.settings', 'settings.about');
  await expect(app.byId('about')).toContainText(`${OLD_COUNT} himnos`);
  await expect(app.byId(/^about\.library\.react-dom /)).toBeVisible();
  await app.tap('nav.back');
}

export const countKeptBooks = ({page}) =>
  page.evaluate(async () => {
    const kept = [];
    for (const name of await caches.keys()) {
      kept.push(...(await (await caches.open(name)).keys()));
    }
    return kept.filter(({url}) => url.includes('/book.')).length;
  });
