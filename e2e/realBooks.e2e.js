import {maxBy} from 'es-toolkit';
import fc from 'fast-check';

import {sungOrder} from '../logic/hymnLayout.js';
import {expect, test} from './support/app.js';
import {BOOKS, hasRealBooks} from './support/books.js';

test.skip(!hasRealBooks, 'needs the real hymnbooks');
test.use({book: 'real'});

test('type 45, read it, go Home and reopen it with one tap', async ({app}) => {
  await app.launch();
  await app.visit(45);
  await app.card(45).tap();
  await app.expectHymn(45);
});

/** The longest and a seeded few. Jest draws them all, and so does FULL_SWEEP=1. */
const someOf = hymns =>
  new Set([
    maxBy(hymns, hymn => JSON.stringify(sungOrder(hymn)).length),
    ...fc.sample(fc.noBias(fc.constantFrom(...hymns)), {seed: 45, numRuns: 25}),
  ]);

test('real hymns open with all of their lines', async ({app, page}) => {
  test.setTimeout(600000);
  const {hymns} = BOOKS.real();
  await app.launch();
  await app.tap('tab.search');
  const tried = process.env.FULL_SWEEP ? hymns : [...someOf(hymns)];
  for (const hymn of tried) {
    const lines = sungOrder(hymn).flatMap(part => part.lines);
    await app.byId('search.input').fill(String(hymn.number));
    await page.keyboard.press('Enter');
    await page.waitForFunction(
      expected =>
        [
          ...document.querySelectorAll(
            '[data-testid^="hymn.stanza"], [data-testid^="hymn.chorus"]',
          ),
        ]
          .flatMap(part => [...part.children].slice(1))
          .map(line => line.textContent)
          .join('\n') === expected,
      lines.join('\n'),
      {timeout: 10000},
    );
    await app.byId('nav.back').dispatchEvent('click');
  }
  expect(await app.stored('history')).toHaveLength(Math.min(tried.length, 50));
});
