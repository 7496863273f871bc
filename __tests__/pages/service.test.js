import {fireEvent, screen} from '@testing-library/react-native';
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
      await tap(...keys(number).fill('pad.erase'));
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

  test('goes on from a hymn that has just left its list', async () => {
    await tap('tab.favorites', 'favorites.row.2', 'hymn.favorite');
    expect(position()).toHaveTextContent('Not in the list');
    await tap('hymn.next');
    expectHymn(3);
    expect(position()).toHaveTextContent('2 of 2');
  });

  test('comes back with a card for ten minutes, even after a restart', async () => {
    await tap(...TO_SUNDAY, 'collection.row.45', 'hymn.next');
    await relaunch();
    await tap('home.recent.card.1');
    expect(position()).toHaveTextContent('2 of 3');
    await tap('nav.back');
    await wait(600000);
    await tap('home.recent.card.1');
    expect(position()).toBeNull();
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
