import {act, screen} from '@testing-library/react-native';

import {expectHymn, launch, openHymn, tap, type, wait} from '../../jest/app';
import {notifier} from '../../jest/device';
import {disk} from '../../jest/disk';
import {phone} from '../../jest/phone';
import {collectionsOf} from '../../tools/book/userData';

async function tapNotification(hymnNumber) {
  act(() => notifier.tap({hymnNumber}));
  await wait();
}

beforeEach(() => launch(collectionsOf({Domingo: [1]})));

test('it closes a question about a collection, and Back returns there', async () => {
  await tap('tab.collections', 'collections.collection.1', 'collection.delete');
  await tapNotification(45);
  expectHymn(45);
  expect(
    screen.queryByTestId('confirm', {includeHiddenElements: true}),
  ).toBeNull();
  await tap('nav.back');
  expect(screen.getByTestId('collection.header')).toHaveTextContent('Domingo');
});

test('it closes a sheet over its own hymn, and records no second open', async () => {
  await openHymn(45);
  await tap('hymn.share');
  disk.writes = [];
  await tapNotification(45);
  expect(screen.queryByTestId('share')).toBeNull();
  expect(disk.writes).toEqual([]);
});

test("it closes a note's editor, whose text is there when it is next opened", async () => {
  await openHymn(45);
  await tap('hymn.note');
  await type('note.input', 'A medias');
  await tapNotification(45);
  expectHymn(45);
  await tap('hymn.note');
  expect(
    screen.getByTestId('note.input', {includeHiddenElements: true}),
  ).toHaveDisplayValue('A medias');
});

test('it replaces another hymn, and the screen stays held', async () => {
  await openHymn(12);
  await tapNotification(45);
  expectHymn(45);
  expect(phone.isScreenHeldAwake).toBe(true);
  await tap('nav.back');
  expect(screen.getByTestId('search.input')).toBeVisible();
  expect(phone.isScreenHeldAwake).toBe(false);
});
