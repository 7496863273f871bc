import {restore} from './copies';

import {
  COLLECTION_RECORDS,
  deleteCollection,
  renameCollection,
  selectCollections,
} from '../../data/store/collections';
import {createStore} from '../../data/store/createStore';
import {loadSaved} from '../../data/store/saved';
import {disk} from '../../jest/disk';
import {say} from '../../logic/localization';
import {collectionsOf} from '../../tools/book/userData';
import copy from './copyVersion1.json';

const STAND_IN = say('collections.unnamed');
const RECOVERED = {[STAND_IN]: [3, 1], [`${STAND_IN} (2)`]: [2]};

async function shownAtLaunch() {
  const store = createStore();
  await store.dispatch(loadSaved(COLLECTION_RECORDS));
  return Object.fromEntries(
    selectCollections(store.getState()).map(list => [
      list.name,
      list.hymnNumbers,
    ]),
  );
}

beforeEach(() => disk.putAll(collectionsOf({Culto: [3, 1], Retiro: [2]})));

test.each(['{"ver', '\0\0\0', '{"version":1,"data":7}'])(
  'lists come back when `collections` is %j, and outlast a restore',
  async text => {
    await disk.putText('collections', text);
    expect(await shownAtLaunch()).toEqual(RECOVERED);
    await restore(JSON.stringify(copy));
    expect(await shownAtLaunch()).toEqual({
      ...RECOVERED,
      'Día del Señor': [3, 7, 2],
    });
  },
);

test('a name that can still be read is kept', async () => {
  const text = disk.contents().collections;
  await disk.putText('collections', text.slice(0, text.lastIndexOf('{')));
  expect(await shownAtLaunch()).toEqual({Culto: [3, 1], [STAND_IN]: [2]});
});

test('they come back when a change meets the damage first', async () => {
  await disk.putText('collections', '?');
  await createStore().dispatch(renameCollection('Retiro', 'Campamento'));
  expect(await shownAtLaunch()).toEqual({[STAND_IN]: [3, 1], Campamento: [2]});
});

test.each([
  ['their hymns could not be read', 'beforeRead', 'items'],
  ['the disk was full', 'beforeWrite', 'collections'],
])('they come back although %s at first', async (_, hook, failing) => {
  await disk.putText('collections', '?');
  disk[hook] = key => key === failing && disk.fail();
  await shownAtLaunch();
  disk[hook] = null;
  expect(await shownAtLaunch()).toEqual(RECOVERED);
});

test('a list that a deletion left behind stays deleted', async () => {
  disk.beforeWrite = key => key === 'items' && disk.fail();
  await createStore().dispatch(deleteCollection('Retiro'));
  expect(disk.get('items')).toHaveLength(2);
  expect(await shownAtLaunch()).toEqual({Culto: [3, 1]});
});
