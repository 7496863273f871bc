import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {generateBook} from '../tools/book/generate.js';
import {ROOT} from '../tools/paths.cjs';
import {expect, folderOf, openWindow, READY, test} from './support/offline.js';

const [OLD_COUNT, NEW_COUNT] = [41, 650];
const WAITING = 'Hay una versión nueva';

const FIRST_RELEASE_DATA = JSON.parse(
  fs.readFileSync(path.join(ROOT, '__tests__/data/formatVersion1.json')),
);

/** Installs the sample over what the first release stored, then uploads another book. */
async function installThenUpload(context, host) {
  const app = await openWindow(context, `${host.url}blank.html`);
  await app.page.evaluate(stored => {
    for (const [key, value] of Object.entries(stored)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, FIRST_RELEASE_DATA);
  await app.page.goto(host.url);
  await app.expectStatus(READY);
  host.folder = folderOf('generated');
  return app;
}

async function expectDataIntact(app) {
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
const lookForUpdate = ({page}) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return new Promise(resolve => {
      registration.addEventListener('updatefound', () =>
        registration.installing.addEventListener('statechange', ({target}) =>
          resolve(target.state),
        ),
      );
      document.dispatchEvent(new Event('visibilitychange'));
    });
  });

/** Leaves the app for as long as a browser takes to change workers, and returns. */
async function relaunchOffline({page}, host) {
  await page.goto(new URL('/elsewhere', host.url).href);
  const hasChanged = async scope => {
    const {active, waiting} =
      await navigator.serviceWorker.getRegistration(scope);
    return !waiting && active.state === 'activated';
  };
  await expect
    .poll(() => page.evaluate(hasChanged, host.url), {timeout: 45000})
    .toBe(true);
  host.stop();
  await page.goto(host.url);
}

test('an update waits for a launch with no other window open, and keeps the data', async ({
  context,
  host,
}) => {
  const reader = await installThenUpload(context, host);
  await reader.tap('tab.favorites', 'favorites.row.2');
  const lyrics = await reader.byId('hymn.lyrics').elementHandle();

  const other = await openWindow(context, host.url);
  await other.expectStatus(WAITING);
  await other.page.reload();
  await other.expectHymnCount(OLD_COUNT);
  expect(await lyrics.isVisible()).toBe(true);

  await reader.page.close();
  await relaunchOffline(other, host);
  await other.expectHymnCount(NEW_COUNT);
  await expectDataIntact(other);
});

const oldPage = () =>
  fs.readFileSync(path.join(folderOf('sample'), 'index.html'));

const FAULTS = {
  'a download that is cut halfway': ['book.', () => 'cut'],
  'a file that is not uploaded yet': ['words.', () => null],
  'a file that is half uploaded': ['app.', bytes => bytes.subarray(0, 1e5)],
  'a page that the host has yet to replace': ['index.', oldPage],
};

for (const [fault, [prefix, spoil]] of Object.entries(FAULTS)) {
  test(`${fault} leaves the old version working, and a later try succeeds`, async ({
    context,
    host,
  }) => {
    // The browser then keeps each wrong answer, too.
    host.cacheControl = 'max-age=31536000';
    let app = await installThenUpload(context, host);
    host.alter = (name, bytes) =>
      name.startsWith(prefix) ? spoil(bytes) : bytes;
    expect(await lookForUpdate(app)).toBe('redundant');
    await app.page.close();

    host.alter = () => 'cut';
    app = await openWindow(context, host.url);
    await app.expectHymnCount(OLD_COUNT);
    await expectDataIntact(app);
    await app.page.close();

    // Some hosts add to each page that they serve.
    host.alter = (name, bytes) =>
      name === 'index.html' ? `${bytes}<!-- hosted -->` : bytes;
    app = await openWindow(context, host.url);
    await app.expectStatus(WAITING);
    await relaunchOffline(app, host);
    await app.expectHymnCount(NEW_COUNT);
  });
}

test('the preview command shows its new build at once', async ({
  context,
}, testInfo) => {
  test.setTimeout(300000);
  const bookFile = testInfo.outputPath('book.json');
  let port = '0';
  for (const count of [20, 30]) {
    fs.writeFileSync(bookFile, JSON.stringify(generateBook(count)));
    const server = spawn(
      process.execPath,
      ['tools/preview/start.js', '--port', port],
      {
        cwd: ROOT,
        env: {...process.env, HYMNAL_BOOK: bookFile},
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    const exited = once(server, 'exit');
    try {
      const url = await addressPrintedBy(server);
      port = new URL(url).port;
      const app = await openWindow(context, url);
      await app.expectHymnCount(count);
      await app.expectStatus(READY);
    } finally {
      server.kill();
      await exited;
    }
  }
});

async function addressPrintedBy({stdout}) {
  for await (const line of createInterface(stdout)) {
    if (line.includes('http:')) {
      return /http:\S+/.exec(line)[0];
    }
  }
}
