import fc from 'fast-check';

import {historyOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {BOOKS, hasRealBooks} from './support/books.js';

test.skip(!hasRealBooks, 'needs the real hymnbooks');
test.use({book: 'real'});

// FULL_SWEEP=1 tries every hymn.
const SAMPLE = {seed: 205, numRuns: 40};

test('each stanza that can be scrolled to the top is the one that comes back', async ({
  app,
  page,
}) => {
  test.setTimeout(3600000);
  const long = BOOKS.real().hymns.filter(hymn => hymn.stanzas.length >= 3);
  const hymns = process.env.FULL_SWEEP
    ? long
    : fc.sample(fc.noBias(fc.constantFrom(...long)), SAMPLE);
  let tried = 0;
  await app.launch();
  for (const {number, stanzas} of hymns) {
    await page.goto(`${app.url}#/himno/${number}`);
    await app.expectHymn(number);
    await app.byId(`hymn.stanza.${stanzas.length}`).waitFor();
    for (let stanza = 2; stanza <= stanzas.length; stanza++) {
      if (await app.scrollToStanza(stanza)) {
        await app.byId('nav.back').press('Enter');
        await expect(app.card(number)).toContainText(`Estrofa ${stanza}`);
        await app.card(number).press('Enter');
        await app.expectAtTop(stanza);
        tried += 1;
      }
    }
    await expect(page).toHaveURL(new RegExp(`/${number}$`));
  }
  console.log(`${tried} stanzas of ${hymns.length} hymns came back`);
  expect(tried).toBeGreaterThan(10);
});

test('at the foot of 205 the place is its last stanza, at any size and after a restart', async ({
  app,
}) => {
  await app.launch({history: historyOf(205)});
  await app.card(205).click();
  expect(await app.scrollToStanza(5)).toBe(false);
  await app.tap('hymn.fontSize');
  await app.expectAtTop(5);
  await app.settle();
  await app.launch();
  await app.card(205).click();
  await app.expectAtTop(5);
});

test("a card breaks 114's long word only at a hyphen", async ({app}) => {
  await app.launch({history: historyOf(114)});
  // With forced breaks off, a word that has no other place to break overflows.
  const overflow = await app
    .card(114)
    .getByText('Bienaventurado')
    .evaluate(title => {
      title.style.overflowWrap = 'normal';
      return title.scrollWidth - title.clientWidth;
    });
  expect(overflow).toBe(0);
});
