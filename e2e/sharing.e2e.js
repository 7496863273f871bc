import {execFileSync} from 'node:child_process';

import {pdfMarkup} from '../logic/pdfMarkup.js';
import {expect, test} from './support/app.js';
import {BOOKS, hasRealBooks} from './support/books.js';

async function printed(page, html) {
  await page.setContent(html);
  const input = await page.pdf({preferCSSPageSize: true});
  return execFileSync('pdfinfo', ['-'], {input, encoding: 'utf8'});
}

const markupOf = hymns =>
  pdfMarkup({
    title: 'Prueba',
    entries: hymns.map(hymn => ({hymn})),
    labelOf: String,
  });

test('checks 8 and 9: a note shows as text, is not shared, and goes when emptied', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({text}) => (window.shared = text);
  });
  await app.launch();
  await app.openHymn(1);
  await app.tap('hymn.note');
  await app.byId('note.input').fill('<b>privado</b>');
  await app.tap('note.save');
  await app.launch();
  await app.card(1).click();
  await expect(app.byId('hymn.notePreview')).toContainText('<b>privado</b>');
  await app.tap('hymn.share', 'share.text');
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toMatch(/^1\. [^]*Coro[^]*Tonada: Olivar$/);
  await app.tap('hymn.note');
  await app.byId('note.input').fill('');
  await app.tap('note.save');
  await app.expectHymn(1);
  await expect(app.byId('hymn.notePreview')).toHaveCount(0);
});

test('check 10: a collection of three prints as three A4 pages', async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(() => {
    window.print = () =>
      (window.top.printed = document.documentElement.outerHTML);
  });
  await app.launch();
  await app.tap(
    'tab.collections',
    'collections.theme.2',
    'theme.copy',
    'collection.share',
  );
  const html = await (
    await page.waitForFunction(() => window.printed)
  ).jsonValue();
  expect(await printed(await context.newPage(), html)).toMatch(
    /Pages: +3\n[^]*\(A4\)/,
  );
});

test("the real book's 634 hymns print as 634 pages", async ({page}) => {
  test.skip(!hasRealBooks, 'needs the real hymnbooks');
  expect(await printed(page, markupOf(BOOKS.real().hymns))).toMatch(
    /Pages: +634\n/,
  );
});
