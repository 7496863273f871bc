// The phone's side of dragging, with its native events and measurements sent by hand.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {GestureDetector, State} from 'react-native-gesture-handler';

import {
  accessibilityAction,
  launch,
  numbersShown,
  tap,
  wait,
} from '../../jest/app';
import {disk} from '../../jest/disk';
import {ReorderableHymns} from '../../pages/Collections/ReorderableHymns';
import {collectionsOf} from '../../tools/book/userData';

const NUMBERS = [1, 2, 3, 12, 45];
const ROW_HEIGHT = 100;

const shown = () => numbersShown('collection.row');
const stored = () => disk.get('items')[0].hymnNumbers;
const list = () => screen.getByTestId('collection.list');

function layOutRows() {
  shown().forEach((number, index) => {
    const layout = {
      x: 0,
      y: index * ROW_HEIGHT,
      width: 360,
      height: ROW_HEIGHT,
    };
    View.prototype.measureLayout.mockImplementationOnce((_, report) =>
      report(...Object.values(layout)),
    );
    fireEvent(screen.getByTestId(`collection.row.${number}`), 'layout', {
      nativeEvent: {layout},
    });
  });
}

const listDetector = () =>
  screen.UNSAFE_getByType(ReorderableHymns).findAllByType(GestureDetector)[0];

async function pan(callback, state, translationY = 0) {
  const event = {state, translationY, absoluteY: 200 + translationY};
  act(() => listDetector().props.gesture.handlers[callback](event));
  await wait();
}

async function hold(number) {
  const options = {includeHiddenElements: true};
  fireEvent(
    screen.getByTestId(`collection.handle.${number}`, options),
    'longPress',
  );
  await wait();
}

async function carry(number, rows) {
  layOutRows();
  await pan('onBegin', State.BEGAN);
  await hold(number);
  expect(list().props.scrollEnabled).toBe(false);
  await pan('onStart', State.ACTIVE);
  await pan('onUpdate', State.ACTIVE, rows * ROW_HEIGHT);
}

async function drag(number, rows, ending = State.END) {
  await carry(number, rows);
  await pan('onFinalize', ending);
}

beforeEach(async () => {
  for (const [key, data] of Object.entries(collectionsOf({Culto: NUMBERS}))) {
    await disk.put(key, data);
  }
  await launch();
  await tap('tab.collections', 'collections.collection.1');
  act(() => {
    const layout = {width: 360, height: 600};
    listDetector().props.children.props.onLayout({nativeEvent: {layout}});
  });
  fireEvent(list(), 'contentSizeChange', 360, NUMBERS.length * ROW_HEIGHT);
});

test('one drag after another is saved where it was dropped', async () => {
  await drag(1, 3);
  expect(stored()).toEqual([2, 3, 12, 1, 45]);
  await drag(45, -4);
  expect(stored()).toEqual([45, 2, 3, 12, 1]);
  expect(shown()).toEqual(stored());
});

test('a drop shows while it is written, and is taken back if that fails', async () => {
  let fail;
  disk.beforeWrite = () => new Promise((_, reject) => (fail = reject));
  await drag(3, -2);
  expect(shown()).toEqual([3, 1, 2, 12, 45]);
  fail(new Error('disk is full'));
  await wait();
  expect(shown()).toEqual(NUMBERS);
  expect(stored()).toEqual(NUMBERS);
  expect(screen.getByText(/could not save/i)).toBeVisible();
});

test.each([0, 50])('a drop is saved if its list goes %i ms later', async ms => {
  await carry(1, 2.3);
  act(() =>
    listDetector().props.gesture.handlers.onFinalize({state: State.END}),
  );
  await wait(ms);
  screen.unmount();
  await wait();
  expect(stored()).toEqual([2, 3, 1, 12, 45]);
});

test('a lifted row cannot be swiped until it is dropped', async () => {
  const swipeable = () =>
    list()
      .findAllByType(GestureDetector)
      .map(({props}) => props.gesture.config.enabled);
  await carry(2, 0);
  expect(swipeable()).toEqual([true, false, true, true, true]);
  await pan('onFinalize', State.END);
  expect(swipeable()).not.toContain(false);
});

test('a cancelled drag moves nothing, then or at the next swipe', async () => {
  await drag(1, 2, State.CANCELLED);
  expect(list().props.scrollEnabled).toBe(true);
  await pan('onBegin', State.BEGAN);
  await pan('onUpdate', State.ACTIVE, 2 * ROW_HEIGHT);
  await pan('onFinalize', State.END);
  expect(stored()).toEqual(NUMBERS);
});

test('a hold that is reported after the touch became a scroll lifts nothing', async () => {
  layOutRows();
  await pan('onBegin', State.BEGAN);
  await pan('onFinalize', State.CANCELLED);
  await hold(2);
  expect(screen.queryByTestId('collection.lifted')).toBeNull();
  expect(list().props.scrollEnabled).toBe(true);
});

test('a screen reader moves a hymn by one place, and not past an end', async () => {
  await accessibilityAction('collection.row.1', 'moveUp');
  await accessibilityAction('collection.row.45', 'moveDown');
  await accessibilityAction('collection.row.2', 'moveDown');
  expect(stored()).toEqual([1, 3, 2, 12, 45]);
});
