import fc from 'fast-check';

import {edgeScrollSpeed, isDeliberateSwipe} from '../../logic/gestures.js';

const SEEDED = {seed: 12};
const listHeight = 500;
const pixels = (min, max) => fc.integer({min, max});
const anyRow = fc.record({
  rowTop: pixels(-200, 700),
  rowHeight: pixels(60, 480),
});

test.each([
  ['a long swipe', -130, 20, true],
  ['a flick', -60, 0, false],
  ['a curved scroll', -150, -200, false],
  ['a swipe to the right', 200, 0, false],
])('%s, of %i by %i, removes: %s', (_, translationX, translationY, removes) => {
  expect(isDeliberateSwipe({translationX, translationY})).toBe(removes);
});

test('a list never scrolls against the drag, or under a finger that only trembles', () => {
  fc.assert(
    fc.property(
      anyRow,
      pixels(-600, 600),
      pixels(-10, 10),
      (row, dragged, tremor) => {
        expect(
          dragged * edgeScrollSpeed({...row, listHeight, dragged}),
        ).toBeGreaterThanOrEqual(0);
        expect(edgeScrollSpeed({...row, listHeight, dragged: tremor})).toBe(0);
      },
    ),
    SEEDED,
  );
});

test('it rests mid-list, and speeds up as the row is pushed past the edge', () => {
  const [middle, near, past] = [200, 400, 480].map(rowTop =>
    edgeScrollSpeed({dragged: rowTop, rowTop, rowHeight: 80, listHeight}),
  );
  expect(middle).toBe(0);
  expect(near).toBeGreaterThan(0);
  expect(past).toBeGreaterThan(5 * near);
});
