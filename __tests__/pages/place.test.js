import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {launch, relaunch, setAppState, tap, wait} from '../../jest/app';
import {disk} from '../../jest/disk';
import {historyOf} from '../../tools/book/userData';

const MINUTE = 60000;
const [PART, FRAME] = [300, 600];

const card = () => screen.getByTestId('home.recent.card.1');
const isResumed = () => screen.queryByTestId('hymn.backToStart') !== null;
const lastScroll = () => ScrollView.prototype.scrollTo.mock.lastCall[0].y;

/** Gives hymn 1's three stanzas and three choruses a height each, as a phone would. */
function layOut(height = PART) {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    offsetHeight: FRAME,
    offsetWidth: 390,
  });
  screen.getAllByTestId(/^hymn\.(stanza|chorus)/).forEach((part, position) => {
    part.parent.instance.offsetTop = 16 + position * height;
  });
  fireEvent(screen.getByTestId('hymn.lyrics'), 'contentSizeChange');
}

async function scrollTo(y) {
  fireEvent.scroll(screen.getByTestId('hymn.lyrics'), {
    nativeEvent: {
      contentOffset: {y},
      contentSize: {height: 7 * PART},
      layoutMeasurement: {height: FRAME},
    },
  });
  await wait();
}

// Each test starts with the second chorus at the top.
beforeEach(async () => {
  ScrollView.prototype.getNativeScrollRef.mockReset();
  await launch({history: historyOf(1, 2)});
  await tap('home.recent.card.1');
  layOut();
  await scrollTo(3 * PART);
});

test('a chorus is saved as it is reached, with the stanza that 2.0.0 would show', () => {
  expect(disk.get('history')[0].place).toMatchObject({stanza: 2, chorus: 2});
});

test('a new size puts the chorus back at the top', async () => {
  await tap('hymn.fontSize');
  layOut(400);
  expect(lastScroll()).toBe(3 * 400);
});

test.each([[['home.recent.card.1']], [['pad.open', 'pad.recent.card.1']]])(
  '%j comes back to the chorus, with a way to the start until a scroll',
  async way => {
    await tap('nav.back');
    expect(card()).toHaveTextContent(/Coro$/);
    await tap(...way);
    layOut();
    expect(lastScroll()).toBe(3 * PART);
    await scrollTo(3 * PART);
    expect(isResumed()).toBe(true);
    await scrollTo(3 * PART + 20);
    expect(isResumed()).toBe(false);
  },
);

test('a dialled number starts at the top', async () => {
  await tap('nav.back', 'pad.open', 'pad.key.1', 'pad.go');
  expect(isResumed()).toBe(false);
  await tap('nav.back');
  expect(card()).not.toHaveTextContent(/Coro/);
});

test('going to another app is leaving, and the ten minutes start then', async () => {
  await wait(30 * MINUTE);
  await setAppState('background');
  // A killed app saves nothing more.
  disk.beforeWrite = disk.fail;
  await relaunch();
  expect(card()).toHaveTextContent(/Coro$/);
});

test('a card forgets a chorus that lapsed while timers stood still', async () => {
  await tap('nav.back');
  await setAppState('background');
  jest.setSystemTime(Date.now() + 11 * MINUTE);
  await setAppState('active');
  expect(card()).not.toHaveTextContent(/Coro/);
});
