import {collectionsOf, historyOf, textSize} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {launchAt} from './support/scenes.js';

const boxOf = (app, testID) => app.byId(testID).boundingBox();

for (const [width, height] of [
  [568, 320],
  [844, 390],
]) {
  test(`at ${width}×${height} the lyrics get four fifths of the height, with every control in view`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height});
    await launchAt(app, "a list's hymn");
    expect((await boxOf(app, 'hymn.lyrics')).height).toBeGreaterThanOrEqual(
      height * 0.8,
    );
    for (const name of ['listen', 'next', 'fontSize', 'share']) {
      await expect(app.byId(`hymn.${name}`)).toBeInViewport({ratio: 1});
    }
  });
}

test('a rotation keeps a sheet open, with what was typed in it', async ({
  app,
  page,
}) => {
  await launchAt(app, 'naming a collection from a hymn');
  await page.setViewportSize({width: 844, height: 390});
  await app.settle();
  await expect(app.byId('name.input')).toHaveValue('Vigilia');
});

/** Runs in the page: the controls that are too small, or whose names are small or cut. */
const cramped = controls =>
  controls
    .filter(
      ({offsetHeight, offsetWidth, lastChild: label}) =>
        Math.min(offsetHeight, offsetWidth) < 48 ||
        parseFloat(getComputedStyle(label).fontSize) < 12 ||
        label.scrollWidth > label.clientWidth,
    )
    .map(control => control.dataset.testid);

test("at XL on 320×568 a list's resumed hymn has 70% of the height, and nothing is cramped", async ({
  app,
  page,
}) => {
  const expectRoom = async () => {
    const controls = page.getByRole('button').or(page.getByRole('tab'));
    expect(await controls.filter({visible: true}).evaluateAll(cramped)).toEqual(
      [],
    );
  };
  await page.setViewportSize({width: 320, height: 568});
  await app.launch({...collectionsOf({Domingo: [1, 300]}), ...textSize('XL')});
  await expectRoom();
  await app.tap('tab.collections', 'collections.collection.1');
  await app.byId('collection.row.300').waitFor();
  await expectRoom();
  await app.tap('collection.row.300');
  await expect(app.byId('hymn.title')).toHaveText(
    'De generación en generación',
  );
  await expect(app.byId('hymn.title')).toBeInViewport({ratio: 1});
  await app.scrollToStanza(2);
  await expect(app.byId('hymn.title')).not.toBeInViewport();
  await app.settle();
  await page.reload();
  await app.byId('hymn.backToStart').waitFor();
  await app.byId('hymn.position').waitFor();
  expect((await boxOf(app, 'hymn.lyrics')).height).toBeGreaterThan(568 * 0.7);
  await expectRoom();
});

test('a title that fits the bar is not said twice', async ({app}) => {
  await launchAt(app, 'a hymn');
  await expect(app.byId('hymn.title')).toHaveCount(0);
});

/** Runs in the page: how many lines end with a word in a row of its own. */
const countLoneWords = lines =>
  lines.filter(({firstChild: text}) => {
    const [before, last] = [...text.data.matchAll(/\S+/g)]
      .slice(-2)
      .map(({index}) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + 1);
        return range.getBoundingClientRect().top;
      });
    return last > before;
  }).length;

test('at XL most words that would end a line alone are given company', async ({
  app,
  page,
}) => {
  const loneWords = () =>
    app
      .byId(/^hymn\.stanza/)
      .locator('> :not(:first-child)')
      .evaluateAll(countLoneWords);
  await page.setViewportSize({width: 340, height: 568});
  await app.launch({history: historyOf(7), ...textSize('XL')});
  await app.card(7).click();
  await app.expectHymn(7);
  await page.evaluate(() => document.fonts.ready);
  const balanced = await loneWords();
  await page.addStyleTag({content: '* {text-wrap: wrap !important}'});
  expect(balanced).toBeLessThan((await loneWords()) / 2);
});

test('on a tablet the strip and the daily card line up', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1024, height: 768});
  await app.launch({history: historyOf(1, 2, 3, 4, 5, 6, 7, 8)});
  const {x, width} = await boxOf(app, 'home.daily');
  expect(await boxOf(app, 'home.recent.cards')).toMatchObject({x, width});
  expect(await boxOf(app, 'home.recent.card.1')).toMatchObject({x});
});
