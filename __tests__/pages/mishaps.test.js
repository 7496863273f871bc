// Slips of the finger and faults of storage, as the user meets them.
import {screen} from '@testing-library/react-native';

import {
  accessibilityAction,
  launch,
  numbersShown,
  openHymn,
  setAppState,
  tap,
  type,
  wait,
} from '../../jest/app';
import {getHymn} from '../../data/hymnal/book';
import {disk} from '../../jest/disk';
import {collectionsOf, favoritesOf} from '../../tools/book/userData';

const NOT_IN_BOOK = 9999;
const STORED = [1, NOT_IN_BOOK, 2, 3];

const notice = () => screen.queryByTestId('notice');

beforeEach(() =>
  disk.putAll({
    favorites: favoritesOf(...STORED),
    ...collectionsOf({Culto: STORED}),
  }),
);

describe.each([
  ['favorites', ['tab.favorites'], () => disk.get('favorites')],
  [
    'collection',
    ['tab.collections', 'collections.collection.1'],
    () => disk.get('items')[0].hymnNumbers,
  ],
])('a hymn removed from %s', (list, way, stored) => {
  let before;
  beforeEach(async () => {
    before = stored();
    await launch();
    await tap(...way);
    await accessibilityAction(`${list}.row.2`, 'remove');
  });

  test('is named, and Undo restores its place, if only at the second try', async () => {
    expect(numbersShown(`${list}.row`)).toEqual([1, 3]);
    expect(
      screen.getByText(`Removed hymn 2, ${getHymn(2).title}`),
    ).toBeVisible();
    disk.beforeWrite = disk.fail;
    await tap('notice.undo');
    expect(notice()).toHaveTextContent(/Could not save/);
    disk.beforeWrite = null;
    await tap('notice.undo');
    expect(numbersShown(`${list}.row`)).toEqual([1, 2, 3]);
    expect(stored()).toEqual(before);
    expect(notice()).toBeNull();
  });

  test('can be brought back only for a while', async () => {
    await wait(8000);
    expect(notice()).toBeVisible();
    await wait(8000);
    expect(notice()).toBeNull();
  });
});

test('a reorder that could not be saved does not stay on screen', async () => {
  await launch();
  await tap('tab.collections', 'collections.collection.1');
  disk.beforeWrite = disk.fail;
  await accessibilityAction('collection.row.3', 'moveUp');
  expect(notice()).toHaveTextContent(/Could not save/);
  expect(numbersShown('collection.row')).toEqual([1, 2, 3]);
});

test('an error is cleared by its own retry, and by no other success', async () => {
  await launch();
  await openHymn(4);
  disk.beforeWrite = disk.fail;
  await tap('hymn.favorite');
  disk.beforeWrite = null;
  await tap('hymn.fontSize');
  expect(notice()).toHaveTextContent(/Could not save/);
  await tap('hymn.favorite');
  expect(notice()).toBeNull();
});

test("a rule's refusal stays with its page", async () => {
  await launch();
  await tap('tab.collections', 'collections.collection.1', 'collection.add');
  await type('search.input', '2');
  await tap('search.row.2');
  expect(notice()).toHaveTextContent(/Already in this collection/);
  await tap('add.done');
  expect(notice()).toBeNull();
});

test('a write that fails as its page is left is told on the next', async () => {
  await launch();
  await openHymn(4);
  disk.beforeWrite = key => key === 'favorites' && disk.fail();
  await tap('hymn.favorite', 'nav.back');
  expect(notice()).toHaveTextContent(/Could not save/);
});

test('a write that hangs is an error, until it lands after all', async () => {
  await launch();
  await openHymn(4);
  const release = disk.stall();
  await tap('hymn.favorite');
  expect(notice()).toBeNull();
  await wait(5000);
  expect(notice()).toHaveTextContent(/Could not save/);
  release();
  await wait();
  expect(notice()).toBeNull();
  await tap('nav.back', 'tab.favorites');
  expect(numbersShown('favorites.row')).toEqual([4, 1, 2, 3]);
});

test.each([
  ['a return to the app', () => setAppState('active')],
  ['a return to the tab', () => tap('tab.home', 'tab.favorites')],
  ['Try again', () => tap('unread.retry')],
])('favorites that could not be read say so, until %s', async (_, retry) => {
  disk.beforeRead = key => key === 'favorites' && disk.fail();
  await launch();
  await tap('notice.close', 'tab.favorites');
  expect(screen.getByText(/Could not read/)).toBeVisible();
  disk.beforeRead = null;
  await retry();
  expect(numbersShown('favorites.row')).toEqual([1, 2, 3]);
});

test('a collection whose hymns could not be read is not shown as empty', async () => {
  disk.beforeRead = key => key === 'items' && disk.fail();
  await launch();
  await tap('notice.close', 'tab.collections');
  expect(screen.queryByText('0 hymns')).toBeNull();
  expect(screen.getByText(/Could not read/)).toBeVisible();
});

test('a full phone reports failed history once in a launch', async () => {
  await launch();
  disk.beforeWrite = disk.fail;
  await openHymn(1);
  await tap('notice.close', 'nav.back');
  await openHymn(2);
  expect(notice()).toBeNull();
  await tap('hymn.favorite');
  expect(notice()).toHaveTextContent(/Could not save/);
});
