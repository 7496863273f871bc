import {execFileSync} from 'node:child_process';

import {pdfMarkup} from '../logic/pdfMarkup.js';
import {expect, test} from './support/app.js';
import {BOOKS, hasRealBooks} from './support/books.js';

async function printed(page, html) {
  await page.setContent(html);
  const input = await page.pdf({preferCSSPageSize: true});
  return execFileSync('pdfinfo', ['-'], {input, encoding: 'utf8'});
}

const markupOf = (hymns, noteFor) =>
  pdfMarkup({
    title: 'Prueba',
    entries: hymns.map(hymn => ({hymn, note: noteFor?.(hymn)})),
    labelOf: String,
  });

const noteOf = length => ''.padEnd(length, 'Ensayar en re mayor, sin prisa. ');

test('check 8, check 9: a note shows as text, is not shared, and goes when emptied', async ({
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
    'share.pdf',
  );
  const html = await (
    await page.waitForFunction(() => window.printed)
  ).jsonValue();
  expect(await printed(await context.newPage(), html)).toMatch(
    /Pages: +3\n[^]*\(A4\)/,
  );
});

test("the real book's 634 hymns, each with a note, print as 634 pages", async ({
  page,
}) => {
  test.skip(!hasRealBooks, 'needs the real hymnbooks');
  expect(
    await printed(
      page,
      markupOf(BOOKS.real().hymns, () => noteOf(200)),
    ),
  ).toMatch(/Pages: +634\n/);
});

test('notes of any length print on the pages planned for them', async ({
  page,
}) => {
  const notes = [
    noteOf(1000),
    noteOf(3000).toUpperCase(),
    noteOf(5000),
    'Sol\n'.repeat(60),
  ];
  const html = markupOf(
    BOOKS.sample().hymns,
    ({number}) => notes[number % notes.length],
  );
  const planned = html.match(/<section>/g).length;
  expect(await printed(page, html)).toMatch(
    new RegExp(`Pages: +${planned}\\n`),
  );
});

test('six stanzas with a chorus stay whole at 12 pt, and the next hymn starts a page', async ({
  page,
}) => {
  const [long, short] = [8, 11].map(number =>
    BOOKS.sample().hymns.find(hymn => hymn.number === number),
  );
  await page.setContent(markupOf([long, short]));
  const input = await page.pdf({preferCSSPageSize: true});
  const read = (tool, ...options) =>
    execFileSync(tool, options, {input, encoding: 'utf8'});
  const [first, second, rest] = read('pdftotext', '-raw', '-', '-').split('\f');
  for (const stanza of long.stanzas) {
    expect(first).toContain(stanza);
  }
  expect(second).toMatch(/^11\. /);
  expect(rest).toBe('');
  const sizes = read(
    'pdftohtml',
    '-xml',
    '-stdout',
    '-zoom',
    '1',
    '-',
    'hymns',
  ).match(/size="\d+"/g);
  expect(new Set(sizes)).toEqual(new Set(['size="16"', 'size="12"']));
});
