import fc from 'fast-check';

import {collectionsOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {hasRealBooks} from './support/books.js';

// Narrow, so that titles wrap and rows differ in height.
test.use({
  book: hasRealBooks ? 'real' : 'generated',
  viewport: {width: 360, height: 640},
});

const DRAGS_PER_LIST = 9;
// A row that is this far from the list's edges does not make it scroll.
const CLEAR_OF_EDGE = 36;
const WORST_AIM = 20;

/** Opens a collection of `length` hymns, and gives their numbers. */
async function openCollection(app, length) {
  const numbers = Array.from({length}, (_, index) => 3 * index + 1);
  await app.launch(collectionsOf({Culto: numbers}));
  await app.tap('tab.collections', 'collections.collection.1');
  await app.byId('collection.handle.1').hover();
  return numbers;
}

const storedOrder = async app => (await app.stored('items'))[0].hymnNumbers;

const scrollTop = app =>
  app.byId('collection.list').evaluate(list => list.scrollTop);

/** The rows whose handles can be reached, as they lie on screen from the top. */
const rowsInView = app =>
  app.byId('collection.list').evaluate(list => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid^="collection.handle."]')]
      .map(handle => {
        const {top, height} = handle.getBoundingClientRect();
        const number = Number(handle.dataset.testid.split('.').pop());
        return {number, height, middle: top + height / 2 - frame.top};
      })
      .filter(({middle}) => middle > 8 && middle < frame.height - 8)
      .sort((a, b) => a.middle - b.middle);
  });

/** The same, once they have been drawn and have stopped moving. */
async function restingRows(app) {
  let rows;
  await expect(async () => {
    rows = await rowsInView(app);
    await app.page.waitForTimeout(150);
    expect(rows.length).toBeGreaterThan(2);
    expect(await rowsInView(app)).toEqual(rows);
  }).toPass({intervals: [0], timeout: 15000});
  return rows;
}

async function scrollTo(app, share) {
  await app.byId('collection.list').evaluate((list, part) => {
    list.scrollTop = part * (list.scrollHeight - list.clientHeight);
  }, share);
}

/** The list grows as it is scrolled, so this takes several goes. */
const scrollToLast = (app, numbers) =>
  expect(async () => {
    await scrollTo(app, 1);
    expect((await rowsInView(app)).at(-1)?.number).toBe(numbers.at(-1));
  }).toPass({intervals: [50], timeout: 60000});

async function lift(app, pointer, number) {
  await pointer.down(app.byId(`collection.handle.${number}`));
  await app.byId('collection.lifted').waitFor();
}

async function drop(app, pointer) {
  await pointer.up();
  await expect(app.byId('collection.lifted')).toHaveCount(0);
}

/** `order` with `number` in the place that `target` has. */
function moved(order, number, target) {
  const others = order.filter(other => other !== number);
  return others.toSpliced(order.indexOf(target), 0, number);
}

/** Where the middle of row `from` rests once it has the place of row `to`. */
const restingPlace = (from, to) =>
  to.middle +
  (Math.sign(to.middle - from.middle) * (to.height - from.height)) / 2;

/** Each row paired with each whose place it can take without scrolling the list. */
const possibleDrags = (rows, listHeight) =>
  rows
    .flatMap(from => rows.map(to => ({from, to, goal: restingPlace(from, to)})))
    .filter(
      ({from, to, goal}) =>
        from !== to &&
        Math.min(goal, listHeight - goal) - from.height / 2 >
          CLEAR_OF_EDGE + WORST_AIM,
    );

for (const [name, lengths] of Object.entries({
  finger: [5, 43, 200],
  mouse: [43],
})) {
  for (const length of lengths) {
    test(`by ${name}, hymns land where they are dropped in a list of ${length}`, async ({
      app,
    }) => {
      test.slow();
      let order = await openCollection(app, length);
      await scrollToLast(app, order);
      const {height} = await app.byId('collection.list').boundingBox();
      const trial = fc.record({
        scrolled: fc.nat(100),
        choice: fc.nat(),
        miss: fc.integer({min: -WORST_AIM, max: WORST_AIM}),
        steps: fc.integer({min: 1, max: 6}),
      });
      const trials = fc.sample(fc.noBias(trial), {
        numRuns: DRAGS_PER_LIST,
        seed: length,
      });

      for (const {scrolled, choice, miss, steps} of trials) {
        await scrollTo(app, scrolled / 100);
        const rows = await restingRows(app);
        const drags = possibleDrags(rows, height);
        const {from, to, goal} = drags[choice % drags.length];
        await lift(app, app[name], from.number);
        await app[name].moveBy({dy: goal + miss - from.middle, steps});
        await drop(app, app[name]);

        order = moved(order, from.number, to.number);
        await expect.poll(() => storedOrder(app)).toEqual(order);
        // The screen agrees, and has not jumped.
        const after = await restingRows(app);
        const shown = after.map(row => row.number);
        const first = order.indexOf(shown[0]);
        expect(shown).toEqual(order.slice(first, first + shown.length));
        const landed = after.find(row => row.number === from.number);
        expect(landed.middle).toBeCloseTo(goal, 0);
      }
    });
  }

  test(`by ${name}, a hymn held at an edge travels the whole list, and back`, async ({
    app,
  }) => {
    test.slow();
    const numbers = await openCollection(app, 30);
    const {height} = await app.byId('collection.list').boundingBox();
    for (const [dy, end, order] of [
      [height, -1, moved(numbers, 1, numbers.at(-1))],
      [-height + 60, 0, numbers],
    ]) {
      await lift(app, app[name], 1);
      await app[name].moveBy({dy});
      const endOf = all => (end ? all.slice(-2) : all.slice(0, 2));
      await expect
        .poll(async () => endOf(await rowsInView(app)).map(row => row.number), {
          timeout: 60000,
        })
        .toEqual(endOf(order));
      await restingRows(app);
      await drop(app, app[name]);
      await expect.poll(() => storedOrder(app)).toEqual(order);
      await restingRows(app);
    }
  });

  test(`by ${name}, a drag outlasts a drift to the left, and the row still swipes`, async ({
    app,
  }) => {
    await openCollection(app, 5);
    const [from, , to] = await restingRows(app);
    await lift(app, app[name], from.number);
    await app[name].moveBy({dx: -130, steps: 5});
    await app[name].moveBy({dy: restingPlace(from, to) - from.middle});
    await drop(app, app[name]);
    await expect.poll(() => storedOrder(app)).toEqual([4, 7, 1, 10, 13]);

    await restingRows(app);
    await app[name].slide(app.byId('collection.row.1'), {dx: -145});
    await expect.poll(() => storedOrder(app)).toEqual([4, 7, 10, 13]);
  });
}

test('a drop is saved although Back follows it by two frames', async ({
  app,
}) => {
  await openCollection(app, 5);
  const [from, , to] = await restingRows(app);
  await lift(app, app.finger, from.number);
  await app.finger.moveBy({dy: restingPlace(from, to) - from.middle + 15});
  await app.byId('nav.back').evaluate(back => {
    const nextFrame = () => new Promise(requestAnimationFrame);
    window.addEventListener('pointerup', async () => {
      await nextFrame().then(nextFrame);
      back.click();
    });
  });
  await app.finger.up();
  await app.byId('collections.collection.1').waitFor();
  await expect.poll(() => storedOrder(app)).toEqual([4, 7, 1, 10, 13]);
});

test('a thumb that brushes a handle scrolls, and reorders nothing', async ({
  app,
}) => {
  const numbers = await openCollection(app, 43);
  for (let brush = 0; brush < 3; brush++) {
    const {number} = (await restingRows(app)).at(-1);
    const before = await scrollTop(app);
    await app.finger.flick(
      app.byId(`collection.handle.${number}`),
      ...[30, 90, 150, 170, 175].map(distance => [0, -distance]),
    );
    await expect.poll(() => scrollTop(app)).toBeGreaterThan(before + 100);
  }
  await restingRows(app);
  await expect(app.byId('collection.lifted')).toHaveCount(0);
  expect(await storedOrder(app)).toEqual(numbers);
});

test('a half-hidden row that is lifted and let go moves nothing', async ({
  app,
}) => {
  const numbers = await openCollection(app, 43);
  const {middle} = (await restingRows(app))[2];
  await app.byId('collection.list').evaluate((list, top) => {
    list.scrollTop = top;
  }, middle - 12);
  const rows = await restingRows(app);
  await lift(app, app.finger, rows[0].number);
  expect(await restingRows(app)).toEqual(rows);
  await drop(app, app.finger);
  expect(await restingRows(app)).toEqual(rows);
  expect(await storedOrder(app)).toEqual(numbers);
});

test('an interrupted drag is put back, and the list then scrolls and drags', async ({
  app,
}) => {
  const numbers = await openCollection(app, 43);
  const rows = await restingRows(app);
  await lift(app, app.finger, 1);
  await app.finger.moveBy({dy: 200});
  await app.finger.cancel();
  await expect.poll(() => rowsInView(app)).toEqual(rows);

  await app.finger.slide(app.byId('collection.row.10'), {dy: -250});
  await expect.poll(() => scrollTop(app)).toBeGreaterThan(200);
  expect(await storedOrder(app)).toEqual(numbers);

  const [, from, to] = await restingRows(app);
  await lift(app, app.finger, from.number);
  await app.finger.moveBy({dy: to.middle - from.middle});
  await drop(app, app.finger);
  await expect
    .poll(() => storedOrder(app))
    .toEqual(moved(numbers, from.number, to.number));
});
