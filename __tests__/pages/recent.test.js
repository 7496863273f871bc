import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';

import {App} from '../../App';
import {hymnNumbers} from '../../data/hymnal/book';
import {
  accessibilityAction,
  launch,
  openHymn,
  recent,
  relaunch,
  setAppState,
  tap,
  tapText,
  visit,
  wait,
} from '../../jest/app';
import {disk} from '../../jest/disk';
import {historyOf} from '../../tools/book/userData';

const EVEN_IF_COVERED = {includeHiddenElements: true};

const card = number => screen.getByTestId(`home.recent.card.${number}`);
const stored = () => disk.get('history').map(entry => entry.hymnNumber);

async function launchWith(...numbers) {
  await disk.put('history', historyOf(...numbers));
  await launch();
  disk.writes = [];
}

describe('history', () => {
  test('an open upserts openedAt and moves the hymn to the front', async () => {
    await launchWith(1, 2, 3);
    const openedAt = new Date().toISOString();
    await tap('home.recent.card.3', 'nav.back');
    expect(recent()).toEqual([3, 1, 2]);
    expect(disk.get('history')[0]).toEqual({hymnNumber: 3, openedAt});
  });

  test('killed with hymn 7 still open, it relaunches as 7, 6, 5', async () => {
    await launch();
    await visit(5, 6);
    await openHymn(7);
    await relaunch();
    expect(recent()).toEqual([7, 6, 5]);
  });

  test('another app, a new size and a new window record nothing', async () => {
    await launch();
    await visit(12);
    await openHymn(300);
    disk.writes = [];
    await setAppState('background');
    await setAppState('active');
    await tap('hymn.fontSize');
    act(() => Dimensions.set({window: {...Dimensions.get('window')}}));
    expect(screen.getByTestId('hymn.header')).toHaveTextContent(/^300/);
    await tap('nav.back', 'tab.home');
    expect(recent()).toEqual([300, 12]);
    expect(disk.writes).toEqual(['settings']);
  });

  test('lyrics never wait for the write, and overlapping opens lose nothing', async () => {
    await launchWith(1, 2, 3);
    const release = disk.stall();
    await tap('home.recent.card.3');
    expect(screen.getByTestId('hymn.stanza.1')).toBeVisible();
    await tap('nav.back', 'home.recent.card.2', 'nav.back');
    expect(recent()).toEqual([1, 2, 3]);
    release();
    await wait();
    expect(recent()).toEqual([2, 3, 1]);
  });

  test('an open before history has loaded loses nothing', async () => {
    await disk.put('history', historyOf(1, 2));
    const release = disk.stall('beforeRead');
    await launch();
    await wait(3000);
    await visit(45);
    release();
    await wait();
    expect(recent()).toEqual([45, 1, 2]);
  });

  test('a failed write shows an error beside the lyrics, and the next open works', async () => {
    await launchWith(1, 2);
    disk.beforeWrite = disk.fail;
    await tap('home.recent.card.2');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByTestId('hymn.stanza.1')).toBeVisible();
    await tap('nav.back');
    expect(recent()).toEqual([1, 2]);

    disk.beforeWrite = null;
    await tap('home.recent.card.2', 'nav.back');
    expect(recent()).toEqual([2, 1]);
  });

  test('repeats, nonsense and numbers that the book lacks leave no holes', async () => {
    const twelve = hymnNumbers.slice(0, 12);
    await disk.put('history', [
      ...historyOf(9999, 1, 1, 640),
      null,
      {hymnNumber: '2'},
      ...historyOf(...twelve),
    ]);
    await launch();
    expect(recent()).toEqual(twelve.slice(0, 10));
    await tap('home.recent.card.2');
    expect(stored().slice(0, 4)).toEqual([2, 9999, 1, 640]);
  });
});

describe('reopening', () => {
  test('a double tap, even on two cards, opens one screen', async () => {
    await launchWith(1, 2, 3);
    const [second, third] = [card(2), card(3)];
    act(() => [second, second, third].forEach(each => fireEvent.press(each)));
    await wait();
    expect(screen.getAllByTestId('hymn.header', EVEN_IF_COVERED)).toHaveLength(
      1,
    );
    await tap('nav.back');
    expect(recent()).toEqual([2, 1, 3]);
    expect(disk.writes).toEqual(['history']);
  });

  test('cards keep still until the hymn has slid over them', async () => {
    await launchWith(1, 2, 3);
    fireEvent.press(card(3));
    await wait(0);
    expect(stored()).toEqual([3, 1, 2]);
    expect(recent(EVEN_IF_COVERED)).toEqual([1, 2, 3]);
    await wait();
    expect(recent(EVEN_IF_COVERED)).toEqual([3, 1, 2]);
  });

  test('cards keep still under a finger when a slow write lands', async () => {
    await launchWith(1, 2, 3);
    const release = disk.stall();
    await tap('home.recent.card.3', 'nav.back');
    fireEvent(card(1), 'touchStart');
    release();
    await wait();
    expect(recent()).toEqual([1, 2, 3]);
    fireEvent(card(1), 'touchEnd');
    await wait();
    expect(recent()).toEqual([3, 1, 2]);
  });

  test.each([
    [false, 'slides'],
    [true, 'does not slide'],
  ])('with reduced motion %s, the hymn %s in', async isReduced => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isReduced);
    const slide = jest.spyOn(require('react-native').Animated, 'spring');
    await launchWith(1);
    slide.mockClear();
    await tap('home.recent.card.1');
    expect(slide.mock.calls.length > 0).toBe(!isReduced);
  });
});

describe('the strip', () => {
  test('is in the same first frame as the daily card', async () => {
    await disk.put('history', historyOf(1, 2));
    const release = disk.stall('beforeRead');
    render(<App />);
    await wait();
    expect(screen.queryByTestId('home.daily')).toBeNull();
    await act(async () => release());
    expect(screen.getByTestId('home.daily')).toBeVisible();
    expect(recent()).toEqual([1, 2]);
  });

  test('cards widen with the system text size', async () => {
    const window = Dimensions.get('window');
    const width = () =>
      card(1)
        .props.style.flat()
        .find(style => style.width).width;
    act(() => Dimensions.set({window: {...window, fontScale: 1}}));
    await launchWith(1, 2);
    const usual = width();
    act(() => Dimensions.set({window: {...window, fontScale: 2}}));
    expect(width()).toBeGreaterThan(usual * 1.5);
  });

  test('a card says its stanza, and stops when the ten minutes end', async () => {
    const place = {stanza: 2, leftAt: new Date().toISOString()};
    await launch({history: [{...historyOf(1)[0], place}]});
    await wait(598000);
    expect(card(1)).toHaveTextContent(/Stanza 2$/);
    expect(card(1)).toHaveAccessibleName(/Stanza 2$/);
    await wait(2000);
    expect(card(1)).not.toHaveTextContent(/Stanza/);
    expect(card(1)).not.toHaveAccessibleName(/Stanza/);
  });

  test('a screen reader hears number, title and position, and can remove', async () => {
    await launchWith(1, 2, 3);
    expect(card(2)).toHaveAccessibleName(
      'Hymn 2, Por caminos diferentes, 2 of 3',
    );
    expect(card(2).props.accessibilityActions).toEqual([
      {name: 'remove', label: 'Remove from Recent'},
    ]);
    await accessibilityAction('home.recent.card.2', 'remove');
    expect(recent()).toEqual([1, 3]);
  });

  test('Undo puts a removed hymn back where it was', async () => {
    await launchWith(1, 2, 3);
    fireEvent(card(2), 'longPress');
    await tapText('Remove from Recent');
    expect(recent()).toEqual([1, 3]);
    await tapText('Undo');
    expect(recent()).toEqual([1, 2, 3]);
    expect(screen.queryByText('Undo')).toBeNull();
    expect(disk.get('history')).toEqual(historyOf(1, 2, 3));
  });

  test('a removal and Clear history last through restarts, and touch nothing else', async () => {
    await disk.put('favorites', [{hymnNumber: 2, addedAt: '2027-01-03'}]);
    await launchWith(1, 2, 3);
    await accessibilityAction('home.recent.card.2', 'remove');
    await relaunch();
    expect(recent()).toEqual([1, 3]);

    await tap('tab.settings', 'settings.clearHistory', 'confirm.no');
    expect(stored()).toEqual([1, 3]);
    await tap('settings.clearHistory', 'confirm.yes');
    await relaunch();
    expect(screen.queryByTestId('home.recent')).toBeNull();
    expect(disk.writes).toEqual(['history', 'history']);
    expect(disk.get('favorites')).toHaveLength(1);
  });
});
