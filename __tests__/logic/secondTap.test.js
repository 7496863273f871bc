import {createTapJudge} from '../../logic/secondTap.js';

const tapAt = (ms, x = 100, heldMs = 60) => ({
  x,
  y: 500,
  downAt: ms,
  upAt: ms + heldMs,
});

let judge, first, neighbour, covered;

beforeEach(() => {
  judge = createTapJudge();
  [first, neighbour, covered] = ['sheet', 'sheet', 'page'].map(
    judge.addControl,
  );
  judge.admit(first, tapAt(0, 100, 0));
});

test.each([
  ['at once', tapAt(100), false],
  ['just in time, and held long', tapAt(450, 100, 600), false],
  ['a little to one side', tapAt(100, 135), false],
  ['after half a second', tapAt(500), true],
  ['elsewhere', tapAt(100, 160), true],
])('a tap on a control that has just appeared, %s', (_, tap, counts) => {
  expect(judge.admit(judge.addControl('sheet'), tap)).toBe(counts);
});

test('a control that was covered takes no second tap', () => {
  expect(judge.admit(covered, tapAt(100))).toBe(false);
});

test('a neighbour takes a quick tap, unless the first control has left it its room', () => {
  expect(judge.isStray(neighbour, tapAt(100, 130))).toBe(false);
  first.isGone = true;
  expect(judge.isStray(neighbour, tapAt(100, 130))).toBe(true);
});

test('the same control counts twice only if it is repeatable', () => {
  expect(judge.admit(first, tapAt(100))).toBe(false);
  expect(judge.admit(first, tapAt(100), true)).toBe(true);
});

test('ignored taps do not lock a control for longer', () => {
  expect([300, 600].map(ms => judge.admit(first, tapAt(ms)))).toEqual([
    false,
    true,
  ]);
});
