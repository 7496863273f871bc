import * as records from '../../data/storage/records';
import {
  addToCollection,
  createCollection,
  deleteCollection,
  removeFromCollection,
  renameCollection,
  reorderCollection,
  selectCollections,
} from '../../data/store/collections';
import {createStore} from '../../data/store/createStore';
import {
  removeFavorite,
  selectFavoriteNumbers,
  setFavorite,
} from '../../data/store/favorites';
import {saveNote, selectNote} from '../../data/store/notes';
import {takeUndo} from '../../data/store/notice';
import {loadSaved} from '../../data/store/saved';
import {disk} from '../../jest/disk';
import {collectionsOf, favoritesOf} from '../../tools/book/userData';
import version1 from './formatVersion1.json';

const {noteRecord, draftRecord, COPIED_RECORDS, ...fixed} = records;

async function start(notes = [1]) {
  const store = createStore();
  await store.dispatch(
    loadSaved([...Object.values(fixed), ...notes.map(noteRecord)]),
  );
  return store;
}

async function startOnVersion1() {
  await disk.reset();
  for (const [key, value] of Object.entries(version1)) {
    await disk.putText(key, JSON.stringify(value));
  }
  return start();
}

async function seenAfterRestart() {
  const state = (await start()).getState();
  return [
    selectCollections(state).map(({id, ...seen}) => seen),
    selectFavoriteNumbers(state),
    selectNote(state, 1),
  ];
}

test('everything stored in format version 1 opens whole', async () => {
  const {saved, notice} = (await startOnVersion1()).getState();
  expect(notice).toBeNull();
  expect(saved).toMatchObject(
    Object.fromEntries(
      Object.entries(version1).map(([key, {data}]) => [key, {value: data}]),
    ),
  );
});

test.each(
  Object.entries({
    create: createCollection('Retiro', [4, 5]),
    rename: renameCollection('a', 'Culto'),
    delete: deleteCollection('a'),
    add: addToCollection('a', 4),
    remove: removeFromCollection('a', 1),
    reorder: reorderCollection('a', [1, 2, 3]),
    favorite: setFavorite(4, true),
    unfavorite: setFavorite(2, false),
    removeFavorite: removeFavorite(2),
    note: saveNote(1, 'En Re'),
    deleteNote: saveNote(1, ''),
  }),
)(
  '%s leaves the old state or the new if any write fails or is cut off',
  async (_, operation) => {
    const clean = await startOnVersion1();
    const before = await seenAfterRestart();
    await clean.dispatch(operation);
    const writeCount = disk.writes.length;
    const after = await seenAfterRestart();
    expect(after).not.toEqual(before);

    for (let nth = 1; nth <= writeCount; nth++) {
      for (const fault of [disk.fail, () => new Promise(() => {})]) {
        const store = await startOnVersion1();
        disk.beforeWrite = () => disk.writes.length === nth && fault();
        store.dispatch(operation);
        await jest.advanceTimersByTimeAsync(100);
        expect([before, after]).toContainEqual(await seenAfterRestart());
      }
    }
  },
);

test('a note that cannot be saved keeps its draft', async () => {
  await disk.put('drafts.1', {body: 'En Re', updatedAt: '2027-01-03'});
  disk.beforeWrite = key => key === 'notes.1' && disk.fail();
  await createStore().dispatch(saveNote(1, 'En Re'));
  expect(disk.get('drafts.1')).toMatchObject({body: 'En Re'});
});

test('Undo leaves alone a hymn that another window has put back', async () => {
  const {dispatch} = await startOnVersion1();
  await dispatch(removeFavorite(2));
  await disk.put('favorites', favoritesOf(5, 2));
  await dispatch(takeUndo());
  expect(disk.get('favorites')).toEqual(favoritesOf(5, 2));
});

test('nothing is added to a collection that another window has deleted', async () => {
  const {dispatch} = await startOnVersion1();
  await createStore().dispatch(deleteCollection('a'));
  const {phrase} = await dispatch(addToCollection('a', 4));
  expect([phrase, disk.get('items')]).toEqual(['collections.gone', []]);
});

test('a collection that is stored with too many hymns can shrink, and not grow', async () => {
  const all = Array.from({length: 634}, (_, index) => index + 1);
  await disk.putAll(collectionsOf({Todos: all}));
  const {dispatch} = createStore();
  await dispatch(removeFromCollection('Todos', 1));
  const {phrase} = await dispatch(addToCollection('Todos', 1));
  expect(phrase).toBe('collections.full');
  expect(disk.get('items')[0].hymnNumbers).toEqual(all.slice(1));
});

test("650 full notes and 100 full collections fit Android's row limit", async () => {
  const numbers = Array.from({length: 650}, (_, index) => index + 1);
  const body = '€'.repeat(5000);
  const store = await start([]);
  await Promise.all([
    ...numbers.map(number => store.dispatch(saveNote(number, body))),
    ...numbers
      .slice(0, 100)
      .map(() =>
        store.dispatch(createCollection('x'.repeat(60), numbers.slice(-200))),
      ),
  ]);
  const state = (await start(numbers)).getState();
  expect(numbers.filter(number => selectNote(state, number) !== body)).toEqual(
    [],
  );
  expect(state.saved.items.value.map(item => item.hymnNumbers.length)).toEqual(
    Array(100).fill(200),
  );
  expect(state.saved.collections.value[99].name).toBe(
    `${'x'.repeat(54)} (100)`,
  );
  const {phrase} = await store.dispatch(
    addToCollection(state.saved.collections.value[0].id, 1),
  );
  expect(phrase).toBe('collections.full');
});
