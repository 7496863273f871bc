import fc from 'fast-check';

import {historyOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {BOOKS, hasRealBooks} from './support/books.js';

test.skip(!hasRealBooks, 'needs the real hymnbooks');
test.use({book: 'real'});

// FULL_SWEEP=1 tries every hymn.
const SAMPLE = {seed: 205, numRuns: 25};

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
  await page.setViewportSize({width: 360, height: 640});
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

// On the taller screen, stanza 4 is at the top when the hymn is at its foot.
for (const [height, stanza] of [
  [844, 4],
  [700, 5],
]) {
  test(`at the foot of 205, ${height} high, stanza ${stanza} survives a new size and a restart`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 390, height});
    await app.launch({history: historyOf(205)});
    await app.card(205).click();
    expect(await app.scrollToStanza(5)).toBe(false);
    await app.tap('hymn.fontSize');
    await app.expectAtTop(stanza);
    await app.settle();
    await app.launch();
    await app.card(205).click();
    await app.expectAtTop(stanza);
  });
}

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
