import {fireEvent, screen, within} from '@testing-library/react-native';
import Share from 'react-native-share';

import {getHymn} from '../../data/hymnal/book';
import {
  expectHymn,
  launch,
  numbersShown,
  recent,
  relaunch,
  tap,
  wait,
} from '../../jest/app';
import {audioFiles, player} from '../../jest/device';
import {disk} from '../../jest/disk';
import {cacheName} from '../../logic/audioCache';
import {
  collectionsOf,
  favoritesOf,
  historyOf,
  noteOn,
} from '../../tools/book/userData';

const TO_SUNDAY = ['tab.collections', 'collections.collection.1'];

const keys = number => [...String(number)].map(digit => `pad.key.${digit}`);
const dial = number => tap('pad.open', ...keys(number), 'pad.go');
const position = () => screen.queryByTestId('hymn.position');
const card = number => screen.getByTestId(`home.recent.card.${number}`);
const dialled = () =>
  within(screen.getByTestId('pad.dialled')).getByText(/^\d+$/).props.children;
const MINUTE = 60000;

beforeEach(() =>
  launch({
    history: historyOf(12),
    favorites: favoritesOf(1, 2, 3),
    ...collectionsOf({Domingo: [45, 1, 300]}),
    ...noteOn(1, 'En Sol'),
  }),
);

describe('the pad', () => {
  test('says why 0 and 635 cannot be opened, and 45 replaces the hymn showing', async () => {
    await tap('home.recent.card.12', 'pad.open');
    for (const number of [0, 635]) {
      await tap(...keys(number));
      expect(screen.getByRole('alert')).toHaveTextContent(
        `This hymnal has no hymn ${number}`,
      );
      expect(screen.getByTestId('pad.go')).toBeDisabled();
      await tap('pad.erase');
    }
    expect(numbersShown('pad.recent.card')).toEqual([12]);
    await tap(...keys(45));
    expect(screen.getByText(getHymn(45).title)).toBeVisible();
    expect(numbersShown('pad.recent.card')).toEqual([]);
    await tap('pad.go');
    expectHymn(45);
    await tap('nav.back');
    expect(recent()).toEqual([45, 12]);
  });

  test("takes a real keyboard's digits and Enter", async () => {
    await tap('pad.open');
    const field = screen.getByTestId('pad.keyboard', {
      includeHiddenElements: true,
    });
    fireEvent.changeText(field, '4x5');
    fireEvent(field, 'submitEditing');
    await wait();
    expectHymn(45);
  });

  test("goes back to a list's hymn by its card without stacking it twice", async () => {
    await tap(...TO_SUNDAY, 'collection.row.1');
    await dial(7);
    await tap('pad.open', 'pad.recent.card.1');
    expect(position()).toHaveTextContent('2 of 3');
    await tap('nav.back');
    expect(screen.getByTestId('collection.header')).toBeVisible();
  });

  test('is named on Home, Search and a hymn', async () => {
    for (const way of [[], ['tab.search'], ['search.row.1']]) {
      await tap(...way);
      expect(screen.getByTestId('pad.open')).toHaveTextContent(/Number$/);
    }
  });

  test('shows one digit too many, and one Erase clears a number that names no hymn', async () => {
    await tap('pad.open', ...keys(445566));
    expect(dialled()).toBe('4455');
    await tap('pad.erase', ...keys(450));
    expect(dialled()).toBe('450');
    await tap('pad.erase');
    expect(dialled()).toBe('45');
  });

  test('counts both of two thumbs, though Android reports both on the first key', async () => {
    await tap('pad.open');
    const four = screen.getByTestId('pad.key.4');
    // Keys of 100 by 100.
    screen.getByTestId('pad.keys').parent.instance.getBoundingClientRect =
      () => ({x: 0, y: 300, width: 300, height: 400});
    const left = {identifier: 0, pageX: 50, pageY: 450};
    const right = {identifier: 1, pageX: 150, pageY: 450};
    const send = (name, touch, ...touches) =>
      fireEvent(four, name, {nativeEvent: {changedTouches: [touch], touches}});
    send('touchStart', left, left);
    send('touchStart', right, right, left);
    send('touchEnd', left, right);
    fireEvent.press(four);
    send('touchEnd', right);
    expect(dialled()).toBe('45');
    await tap('pad.key.0');
    expect(dialled()).toBe('450');
  });
});

describe('an interruption', () => {
  // Hymn 2 holds Favorites, 45 holds Domingo, and the service is at hymn 1.
  beforeEach(() =>
    tap(
      'tab.favorites',
      'favorites.row.2',
      'nav.back',
      ...TO_SUNDAY,
      'collection.row.45',
      'hymn.next',
    ),
  );

  test.each([2, 45])(
    "by card %i and then a number goes Back to the service's hymn",
    async number => {
      await tap('pad.open', `pad.recent.card.${number}`);
      expect(position()).toBeVisible();
      await dial(7);
      await tap('nav.back');
      expectHymn(1);
      expect(position()).toHaveTextContent('2 of 3');
    },
  );

  test("becomes the service's hymn once a step is taken from it", async () => {
    await tap('pad.open', 'pad.recent.card.2', 'hymn.next');
    await dial(7);
    await tap('nav.back');
    expectHymn(3);
  });

  test('is not made by dialling the number that shows, even with no history', async () => {
    disk.beforeWrite = disk.fail;
    await tap('hymn.next');
    await dial(300);
    expect(position()).toHaveTextContent('3 of 3');
    await dial(7);
    await tap('nav.back');
    expectHymn(300);
    await tap('nav.back');
    expect(screen.getByTestId('collection.header')).toBeVisible();
  });
});

describe('stepping', () => {
  test.each([
    [[...TO_SUNDAY, 'collection.row.45'], 1, '2 of 3'],
    [['tab.favorites', 'favorites.row.1'], 2, '2 of 3'],
    [
      ['tab.collections', 'collections.theme.1', 'theme.row.110'],
      111,
      '2 of 4',
    ],
  ])(
    'after %j, Next is one open and one Back leaves',
    async (way, next, said) => {
      await tap(...way);
      expect(screen.getByTestId('hymn.previous')).toBeDisabled();
      await tap('hymn.next');
      expectHymn(next);
      expect(position()).toHaveTextContent(said);
      expect(disk.get('history')).toMatchObject([
        {hymnNumber: next},
        {},
        {hymnNumber: 12},
      ]);
      await tap('nav.back');
      expect(screen.getByTestId(way.at(-1))).toBeVisible();
    },
  );

  test('stops the tune', async () => {
    audioFiles.files = [{name: cacheName(getHymn(45).audioKey), size: 1}];
    await tap(...TO_SUNDAY, 'collection.row.45', 'hymn.listen');
    expect(screen.getByTestId('hymn.listen')).toHaveTextContent(/Pause/);
    await tap('hymn.next');
    expect(player.stop).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['hymn.next', 3, '2 of 2'],
    ['hymn.previous', 1, '1 of 2'],
  ])(
    '%s goes on from a hymn that has just left its list',
    async (button, number, said) => {
      await tap('tab.favorites', 'favorites.row.2', 'hymn.favorite');
      expect(position()).toHaveTextContent('Not in the list');
      await tap(button);
      expectHymn(number);
      expect(position()).toHaveTextContent(said);
    },
  );

  test.each([
    ['its card', () => tap('home.recent.card.1')],
    ['its number', () => dial(1)],
  ])(
    'comes back with %s for six hours, even after a restart',
    async (_, reopen) => {
      await tap(...TO_SUNDAY, 'collection.row.45', 'hymn.next');
      await wait(30 * MINUTE);
      await tap('nav.back');
      await wait(359 * MINUTE);
      await relaunch();
      expect(card(1)).toHaveTextContent(/2 of 3$/);
      await reopen();
      expect(position()).toHaveTextContent('2 of 3');
      await tap('nav.back');
      await wait(360 * MINUTE);
      expect(card(1)).not.toHaveTextContent(/of 3/);
      await reopen();
      expect(position()).toBeNull();
    },
  );

  test('an hour later starts at the top, and one tap shows the next hymn', async () => {
    const place = {
      stanza: 2,
      chorus: 2,
      list: 'collection:Domingo',
      leftAt: new Date().toISOString(),
    };
    await disk.put('history', [{...historyOf(1)[0], place}]);
    await relaunch();
    expect(card(1)).toHaveTextContent(/Coro$/);
    await wait(60 * MINUTE);
    expect(card(1)).toHaveAccessibleName(/, 2 of 3 in its list$/);
    await tap('home.recent.card.1');
    expect(screen.queryByTestId('hymn.backToStart')).toBeNull();
    await tap('hymn.next');
    expectHymn(300);
  });

  test('is not offered for a collection that has been deleted', async () => {
    await tap(
      ...TO_SUNDAY,
      'collection.row.45',
      'nav.back',
      'collection.delete',
    );
    expect(screen.getByText('Delete “Domingo”?')).toBeVisible();
    await tap('confirm.yes', 'tab.home', 'home.recent.card.45');
    expect(position()).toBeNull();
  });
});

test("a collection's text is its name, numbers and titles, with notes only when asked", async () => {
  const [first, second, third] = [45, 1, 300].map(
    number => `${number}. ${getHymn(number).title}`,
  );
  const shared = () => Share.open.mock.lastCall[0].message.split('\n');
  await tap(
    ...TO_SUNDAY,
    'collection.share',
    'share.includeNote',
    'share.text',
  );
  expect(shared()).toEqual([
    'Domingo',
    '',
    first,
    second,
    'Note: En Sol',
    third,
  ]);
  await tap('collection.share', 'share.text');
  expect(shared()).toEqual(['Domingo', '', first, second, third]);
});

test.each([
  [TO_SUNDAY, 'collection'],
  [['tab.favorites'], 'favorites'],
  [['tab.collections', 'collections.theme.1'], 'theme'],
])('after %j, a row has only its number and title', async (way, listID) => {
  await tap(...way);
  const numbers = numbersShown(`${listID}.row`);
  expect(numbers.length).toBeGreaterThan(2);
  for (const number of numbers) {
    expect(screen.getByTestId(`${listID}.row.${number}`)).toHaveTextContent(
      `${number}${getHymn(number).title}`,
    );
  }
});
