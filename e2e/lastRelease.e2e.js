import {buildLastRelease} from '../tools/preview/lastRelease.js';
import {BOOKS} from './support/books.js';
import {expect, folderOf, openWindow, READY, test} from './support/offline.js';
import {
  countKeptBooks,
  expectDataIntact,
  expectSampleToWork,
  install,
  lookForUpdate,
  NEW_COUNT,
} from './support/updating.js';

test('a window of the last release works beside a new one, on one storage', async ({
  context,
  host,
}) => {
  test.setTimeout(900000);
  host.folder = await buildLastRelease(BOOKS.sample());
  const old = await install(context, host);
  host.folder = folderOf('generated');
  expect(await lookForUpdate(old)).toBe('activated');
  host.stop();
  await old.clearHttpCache();

  const current = await openWindow(context, host.url);
  await current.expectHymnCount(NEW_COUNT);
  await current.expectStatus(READY);
  await expectDataIntact(current);
  await current.tap('hymn.favorite', 'nav.back', 'nav.back');

  await expectSampleToWork(old);
  await expectDataIntact(old);
  await old.tap(
    'nav.back',
    'collection.row.3',
    'hymn.favorite',
    'nav.back',
    'nav.back',
  );
  for (const app of [old, current]) {
    await app.tap('tab.favorites');
    await expect(app.byId(/^favorites\.row\.\d+$/)).toContainText([
      /^3/,
      /^1/,
      /^2/,
    ]);
    await app.tap('tab.home');
    await expect(app.byId(/^home\.recent\.card\.\d+$/)).toContainText([
      /^3/,
      /^1/,
      /^7/,
    ]);
  }

  await old.page.reload();
  await old.expectHymnCount(NEW_COUNT);
  await expect.poll(() => countKeptBooks(old)).toBe(1);
});
