import fc from 'fast-check';

import {sungOrder} from '../logic/hymnLayout.js';
import {historyOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {BOOKS, hasRealBooks} from './support/books.js';

test.skip(!hasRealBooks, 'needs the real hymnbooks');
test.use({book: 'real'});

// FULL_SWEEP=1 tries every hymn.
const SAMPLE = {seed: 205, numRuns: 3};

/** Scrolls a part as high as it goes, and tells whether that is the top. */
const scrollTo = view =>
  view.evaluate(async part => {
    const nextFrame = () => new Promise(requestAnimationFrame);
    await nextFrame().then(nextFrame);
    part.scrollIntoView();
    await nextFrame();
    return part.offsetTop - part.parentNode.parentNode.scrollTop <= 1;
  });

const expectAtTop = view =>
  expect
    .poll(() =>
      view.evaluate(part =>
        Math.abs(part.offsetTop - part.parentNode.parentNode.scrollTop),
      ),
    )
    .toBeLessThanOrEqual(17);

test('each stanza and chorus that is at the top stays there, and comes back', async ({
  app,
  page,
}) => {
  test.setTimeout(3600000);
  const {hymns} = BOOKS.real();
  const chosen = process.env.FULL_SWEEP
    ? hymns
    : [
        ...hymns.filter(({number}) => [31, 205].includes(number)),
        ...fc.sample(fc.noBias(fc.constantFrom(...hymns)), SAMPLE),
      ];
  const tried = {stanza: 0, chorus: 0};
  await page.setViewportSize({width: 360, height: 640});
  await app.launch();
  for (const hymn of chosen) {
    await page.goto(`${app.url}#/himno/${hymn.number}`);
    await app.expectHymn(hymn.number);
    for (const {kind, index} of sungOrder(hymn).slice(1)) {
      const view = app.byId(`hymn.${kind}.${index}`);
      if (await scrollTo(view)) {
        const size = await app.byId('hymn.fontSize').textContent();
        await app.byId('hymn.fontSize').press('Enter');
        await expect(app.byId('hymn.fontSize')).not.toHaveText(size);
        await expectAtTop(view);
        await app.byId('nav.back').press('Enter');
        await expect(app.card(hymn.number)).toHaveText(
          kind === 'chorus' ? /Coro$/ : new RegExp(`Estrofa ${index}$`),
        );
        await app.card(hymn.number).press('Enter');
        await expectAtTop(view);
        tried[kind] += 1;
      }
    }
  }
  console.log(
    `${tried.stanza} stanzas and ${tried.chorus} choruses of ${chosen.length} hymns came back`,
  );
  expect(Math.min(tried.stanza, tried.chorus)).toBeGreaterThan(4);
});

test('a chorus stays at the top through rotations', async ({app, page}) => {
  await page.goto(`${app.url}#/himno/31`);
  const chorus = app.byId('hymn.chorus.1');
  expect(await scrollTo(chorus)).toBe(true);
  for (const [width, height] of [
    [844, 390],
    [390, 844],
  ]) {
    await page.setViewportSize({width, height});
    await app.settle();
    await expectAtTop(chorus);
  }
});

// Each is the first part that starts on screen when the hymn is at its foot.
for (const [height, part] of [
  [844, 'stanza.4'],
  [700, 'chorus.4'],
]) {
  test(`at the foot of 205, ${height} high, ${part} survives a new size and a restart`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 390, height});
    await app.launch({history: historyOf(205)});
    await app.card(205).click();
    expect(await app.scrollToStanza(5)).toBe(false);
    await app.tap('hymn.fontSize');
    await expectAtTop(app.byId(`hymn.${part}`));
    await app.settle();
    await app.launch();
    await app.card(205).click();
    await expectAtTop(app.byId(`hymn.${part}`));
    await expect(app.byId('hymn.stanza.5')).toBeInViewport({ratio: 1});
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
