import {historyOf, textSize} from '../tools/book/userData.js';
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

test('at 320 wide the five tabs are equal, and no name is cut', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.launch();
  const tabs = await app
    .byId(/^tab\./)
    .evaluateAll(all =>
      all.map(({offsetWidth, lastChild}) => [
        offsetWidth,
        lastChild.scrollWidth - lastChild.clientWidth,
      ]),
    );
  expect(tabs).toEqual(Array(5).fill([64, 0]));
});

test('at XL a long title grows, and gets the width of the bar', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.launch({history: historyOf(300), ...textSize('XL')});
  await app.card(300).click();
  const title = app.byId('hymn.header').locator('> :last-child');
  await expect(title).toHaveCSS('font-size', '24px');
  const {y, width, height} = await title.boundingBox();
  expect(width).toBe(288);
  expect((await boxOf(app, 'hymn.lyrics')).y - y - height).toBe(8);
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
