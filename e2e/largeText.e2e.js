import {expect, test} from './support/app.js';

test.use({viewport: {width: 320, height: 568}});

/** Doubles all text, as a phone's setting does, and gives any that overflows. */
function overflowingWhenDoubled(root) {
  const texts = [...root.querySelectorAll('[dir="auto"]:not([aria-hidden])')];
  const styles = texts.map(text => getComputedStyle(text));
  styles
    .map(({fontSize, lineHeight}) => [fontSize, lineHeight].map(parseFloat))
    .forEach(([size, height], index) => {
      texts[index].style.fontSize = `${size * 2}px`;
      texts[index].style.lineHeight = height ? `${height * 2}px` : 'normal';
    });
  const overflows = text =>
    text.scrollWidth > text.clientWidth + 1 ||
    text.getBoundingClientRect().bottom >
      text.parentElement.getBoundingClientRect().bottom + 1;
  return {
    count: texts.length,
    clipped: texts.filter(overflows).map(text => text.textContent),
  };
}

test('at double the text size nothing is clipped in Search, a hymn or Home', async ({
  app,
}) => {
  async function expectWhole(testID) {
    const {count, clipped} = await app
      .byId(testID)
      .evaluate(overflowingWhenDoubled);
    expect(count).toBeGreaterThan(1);
    expect(clipped).toEqual([]);
  }
  await app.launch();
  await app.openHymn(352);
  await expectWhole('hymn.lyrics');
  await app.tap('nav.back');
  await expectWhole('search.list');
  await app.tap('tab.home');
  await expectWhole('home.recent');
  await expectWhole('home.daily');
});
