import {collectionsOf, favoritesOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';

const NUMBERS = [1, 2, 3, 12, 45, 110, 111, 112, 118, 300];

test.use({viewport: {width: 360, height: 640}});

const LISTS = {
  favorites: ['tab.favorites'],
  collection: ['tab.collections', 'collections.collection.1'],
};

// prettier-ignore
const SLIPS = {
  flick: [[-20, 0], [-40, 0], [-60, 0]],
  changeOfMind: [[-20, 0], [-140, 0], [-40, 0]],
  curveFromSideways: [[-20, 0], [-80, -20], [-130, -90], [-140, -180]],
};

for (const [list, taps] of Object.entries(LISTS)) {
  test.describe(list, () => {
    const rows = `${list}.row`;
    const expectClosed = row =>
      expect.poll(async () => (await row.boundingBox()).x).toBe(0);

    test.beforeEach(async ({app}) => {
      await app.launch({
        favorites: favoritesOf(...NUMBERS),
        ...collectionsOf({Culto: NUMBERS}),
      });
      await app.tap(...taps);
      // A touch cannot scroll a list that the browser has yet to paint.
      await app.settle();
    });

    for (const pointer of ['finger', 'mouse']) {
      test(`by ${pointer}, only a deliberate swipe removes, and Undo brings the row back closed`, async ({
        app,
      }) => {
        const row = app.byId(`${rows}.12`);
        for (const path of Object.values(SLIPS)) {
          await app[pointer].flick(row, ...path);
          await expectClosed(row);
          await app.expectShown(rows, NUMBERS);
        }
        await app[pointer].slide(row, {dx: -145});
        await app.expectShown(
          rows,
          NUMBERS.filter(number => number !== 12),
        );
        await app.tap('notice.undo');
        await app.expectShown(rows, NUMBERS);
        await expectClosed(row);
        await app.tap(`${rows}.12`);
        await app.expectHymn(12);
      });
    }

    test('a scroll that curves to the left scrolls', async ({app}) => {
      const row = app.byId(`${rows}.45`);
      const before = await row.boundingBox();
      // Chromium may fling a list backwards after a flick of only three points.
      await app.finger.down(row);
      await app.finger.moveBy({dx: -10, dy: -25, steps: 2});
      await app.finger.moveBy({dx: -40, dy: -65, steps: 5});
      await app.finger.moveBy({dx: -95, dy: -40, steps: 5});
      await app.page.waitForTimeout(150);
      await app.finger.up();
      await expect
        .poll(async () => (await row.boundingBox()).y)
        .toBeLessThan(before.y - 80);
      await expectClosed(row);
      await app.expectShown(rows, NUMBERS);
    });
  });
}
