// A few sequences in a real browser. __tests__/tools/preview/worker.test.js has many.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {generateBook} from '../tools/book/generate.js';
import {ROOT} from '../tools/paths.cjs';
import {serveFolder} from '../tools/preview/server.js';
import {
  expect,
  folderOf,
  NOT_READY,
  openWindow,
  READY,
  test,
} from './support/offline.js';
import {
  countKeptBooks,
  expectDataIntact,
  expectSampleToWork,
  install,
  lookForUpdate,
  NEW_COUNT,
  OLD_COUNT,
} from './support/updating.js';

test('a second window takes a corrected book, and the first keeps working on its own', async ({
  context,
  host,
}) => {
  const reader = await install(context, host);
  await expect(reader.byId('settings.update')).toBeHidden();
  await reader.tap('tab.favorites', 'favorites.row.2');
  const lyrics = await reader.byId('hymn.lyrics').elementHandle();

  host.folder = folderOf('generated');
  const other = await openWindow(context, host.url);
  await other.expectUpdate();
  host.stop();
  await other.clearHttpCache();
  await Promise.all([
    other.page.waitForEvent('load'),
    other.tap('settings.update'),
  ]);
  await other.expectHymnCount(NEW_COUNT);
  await other.expectStatus(READY);
  await expect(other.byId('settings.update')).toBeHidden();
  await expectDataIntact(other);

  expect(await lyrics.isVisible()).toBe(true);
  await reader.tap('nav.back');
  await expectSampleToWork(reader);
  await reader.expectUpdate();
  await reader.page.reload();
  await reader.expectHymnCount(NEW_COUNT);
  await expect.poll(() => countKeptBooks(reader)).toBe(1);
});

const oldPage = () =>
  fs.readFileSync(path.join(folderOf('sample'), 'index.html'));

const FAULTS = {
  'a download that is cut halfway': ['book.', () => 'cut'],
  'a file that is half uploaded': ['book.', bytes => bytes.subarray(0, 1e5)],
  'a file that is not uploaded yet': ['words.', () => null],
  'a page that the host has yet to replace': ['index.', oldPage],
};

test('half an upload leaves the old build working, and the whole one replaces it', async ({
  context,
  host,
}) => {
  // The browser then keeps each wrong answer, too.
  host.cacheControl = 'max-age=31536000';
  const app = await install(context, host);
  host.folder = folderOf('generated');
  for (const [fault, [prefix, spoil]] of Object.entries(FAULTS)) {
    host.alter = (name, bytes) =>
      name.startsWith(prefix) ? spoil(bytes) : bytes;
    expect(await lookForUpdate(app), fault).toBe('redundant');
  }
  host.alter = () => 'cut';
  await app.page.reload();
  await app.expectHymnCount(OLD_COUNT);
  await app.expectStatus(READY);

  // Some hosts add to each page that they serve.
  host.alter = (name, bytes) =>
    name === 'index.html' ? `${bytes}<!-- hosted -->` : bytes;
  await app.page.reload();
  await app.expectUpdate();
  await app.relaunchWithout(host);
  await app.expectHymnCount(NEW_COUNT);
  await expectDataIntact(app);
});

test('an empty sw.js is not called ready, and one visit to the whole host mends it', async ({
  context,
  host,
}) => {
  const app = await install(context, host);
  host.alter = (name, bytes) => (name === 'sw.js' ? Buffer.alloc(0) : bytes);
  await app.tap('tab.home');
  await app.expectStatus(NOT_READY);

  // With no window open, the empty worker takes the good one's place.
  await app.page.goto(new URL('/elsewhere', host.url).href);
  const isWaiting = async scope =>
    Boolean((await navigator.serviceWorker.getRegistration(scope)).waiting);
  await expect
    .poll(() => app.page.evaluate(isWaiting, host.url), {timeout: 45000})
    .toBe(false);

  host.alter = (name, bytes) => bytes;
  await app.page.goto(host.url);
  await app.expectStatus(READY);
  await app.relaunchWithout(host);
  await expectDataIntact(app);
});

test('the preview command shows the server’s build at once, and the saved one without it', async ({
  context,
}, testInfo) => {
  test.setTimeout(300000);
  const bookFile = testInfo.outputPath('book.json');
  fs.writeFileSync(bookFile, JSON.stringify(generateBook(20)));
  const command = spawn(
    process.execPath,
    ['tools/preview/start.js', '--port', '0'],
    {
      cwd: ROOT,
      env: {...process.env, HYMNAL_BOOK: bookFile},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(command, 'exit');
  let app;
  try {
    app = await openWindow(context, await addressPrintedBy(command));
    await app.expectStatus(READY);
  } finally {
    command.kill();
    await exited;
  }
  await app.page.reload();
  await app.expectHymnCount(20);

  const server = await serveFolder(
    folderOf('sample'),
    Number(new URL(app.page.url()).port),
  );
  await app.page.reload();
  await app.expectHymnCount(OLD_COUNT).finally(server.close);
});

async function addressPrintedBy({stdout}) {
  for await (const line of createInterface(stdout)) {
    if (line.includes('http:')) {
      return /http:\S+/.exec(line)[0];
    }
  }
}
