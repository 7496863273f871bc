// Chromium imitates iOS here, by printing 1.25 CSS pixels to the point. Like
// WebKit, it shrinks a body that is too wide for the paper.
import {execFileSync} from 'node:child_process';

import {pdfMarkup} from '../logic/pdfMarkup.js';
import {expect, test} from './support/app.js';
import {BOOKS} from './support/books.js';

const IOS_SCALE = 96 / 72 / 1.25;

for (const book of ['sample', 'real']) {
  test(`at iOS’s scale, each hymn of the ${book} book takes one page at 12 pt`, async ({
    page,
  }) => {
    test.skip(!BOOKS[book], 'needs the real hymnbooks');
    const entries = BOOKS[book]().hymns.map(hymn => ({hymn}));
    await page.setContent(pdfMarkup({title: book, entries, labelOf: String}));
    const input = await page.pdf({preferCSSPageSize: true, scale: IOS_SCALE});
    const xml = execFileSync(
      'pdftohtml',
      ['-xml', '-stdout', '-zoom', '1', '-', 'hymns'],
      {input, encoding: 'utf8', maxBuffer: Infinity},
    );
    expect(xml.match(/<page /g).length).toBe(entries.length);
    expect(new Set(xml.match(/size="\d+"/g))).toEqual(
      new Set(['size="16"', 'size="12"']),
    );
  });
}
