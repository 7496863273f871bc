import {picker} from '../../jest/native/picker';

import fs from 'node:fs';

import fc from 'fast-check';

import {saveCopy} from '../../data/store/backup';
import {createStore} from '../../data/store/createStore';
import {selectNotice} from '../../data/store/notice';
import {pickCopy, restoreCopy} from '../../data/store/restore';
import {disk} from '../../jest/disk';
import {never, shareSheet} from '../../jest/native';
import {
  collectionsOf,
  favoritesOf,
  historyOf,
  noteOn,
} from '../../tools/book/userData';
import version1 from './copyVersion1.json';

const FIXTURE = JSON.stringify(version1);
const edited = changes => JSON.stringify({...version1, ...changes});
const range = (from, count) => Array.from({length: count}, (_, i) => from + i);

async function startOn(values = {}) {
  await disk.reset();
  await disk.putAll(values);
}

async function save(hasNotes) {
  const saving = createStore().dispatch(saveCopy(hasNotes));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await saving).not.toHaveProperty('problem');
  return fs.readFileSync(
    shareSheet.shown.at(-1).urls[0].replace('file://', ''),
    'utf8',
  );
}

/** Resolves to the phrase that the user is left with. */
async function restore(file, replacesNotes) {
  const {dispatch, getState} = createStore();
  picker.choice = file;
  const picked = await dispatch(pickCopy());
  if (picked) {
    await dispatch(restoreCopy(picked.copy, replacesNotes));
  }
  return selectNotice(getState()).phrase;
}

/** What the user has, without the dates. */
function holdings() {
  const numbersIn = key => (disk.get(key) ?? []).map(entry => entry.hymnNumber);
  const items = disk.get('items');
  const hymnsOf = id =>
    items.find(item => item.collectionId === id).hymnNumbers;
  const notes = Object.keys(disk.contents()).filter(key => /^notes/.test(key));
  return {
    favorites: numbersIn('favorites'),
    history: numbersIn('history'),
    collections: (disk.get('collections') ?? []).map(({id, name}) => ({
      id,
      name,
      hymns: hymnsOf(id),
    })),
    notes: Object.fromEntries(notes.map(key => [key, disk.get(key).body])),
  };
}

function expectStillHeld(before) {
  const now = holdings();
  expect(now.favorites.filter(n => before.favorites.includes(n))).toEqual(
    before.favorites,
  );
  expect(now.history.slice(0, before.history.length)).toEqual(before.history);
  before.collections.forEach((collection, index) => {
    const {hymns, ...rest} = now.collections[index];
    expect({...rest, hymns: hymns.slice(0, collection.hymns.length)}).toEqual(
      collection,
    );
  });
}

const numbers = maxLength =>
  fc.uniqueArray(fc.integer({min: 1, max: 400}), {maxLength, size: 'max'});

const anyDevice = fc
  .record({
    favorites: numbers(30),
    history: numbers(50),
    lists: fc.dictionary(
      fc.constantFrom('Culto', 'Día', 'Retiro'),
      numbers(200),
    ),
    notes: fc.array(
      fc.tuple(
        fc.integer({min: 1, max: 6}),
        fc.string({unit: 'binary', minLength: 1}),
      ),
    ),
  })
  .map(({favorites, history, lists, notes}) =>
    Object.assign(
      {favorites: favoritesOf(...favorites), history: historyOf(...history)},
      collectionsOf(lists),
      ...notes.map(note => noteOn(...note)),
    ),
  );

test('any data reaches a new device and a used one whole, and twice equals once', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyDevice,
      anyDevice,
      fc.boolean(),
      async (old, used, replacesNotes) => {
        await startOn(old);
        const theirs = holdings();
        const file = await save(true);
        await startOn();
        await restore(file);
        expect(holdings()).toEqual(theirs);

        await startOn(used);
        const mine = holdings();
        expect(await restore(file, replacesNotes)).toBe('restore.done');
        expectStillHeld(mine);
        const {favorites, history, collections, notes} = holdings();
        expect(new Set(favorites)).toEqual(
          new Set([...mine.favorites, ...theirs.favorites]),
        );
        expect(history).toEqual(
          [...new Set([...mine.history, ...theirs.history])].slice(0, 50),
        );
        expect(notes).toEqual(
          replacesNotes
            ? {...mine.notes, ...theirs.notes}
            : {...theirs.notes, ...mine.notes},
        );
        for (const {name, hymns} of theirs.collections) {
          expect(collections).toContainEqual(
            expect.objectContaining({
              name: expect.stringContaining(name),
              hymns: expect.arrayContaining(hymns),
            }),
          );
        }
        expect(collections.filter(({hymns}) => hymns.length > 200)).toEqual([]);
        expect(new Set(collections.map(({name}) => name)).size).toBe(
          collections.length,
        );

        const once = disk.contents();
        await restore(file, replacesNotes);
        expect(disk.contents()).toEqual(once);
      },
    ),
    {seed: 12, numRuns: 100},
  );
});

test('a restore that fails or is cut off at any write loses nothing, and finishes when repeated', async () => {
  const used = {
    favorites: favoritesOf(5),
    history: historyOf(5),
    ...collectionsOf({a: range(10, 200), 'día del señor': [1]}),
    ...noteOn(5, 'Mía'),
  };
  await startOn(used);
  const before = holdings();
  await restore(FIXTURE);
  const [after, writeCount] = [disk.contents(), disk.writes.length];
  expect(holdings().collections[2].name).toBe('Día del Señor (2)');

  for (let nth = 1; nth <= writeCount; nth++) {
    for (const fault of [disk.fail, never]) {
      await startOn(used);
      disk.beforeWrite = () => disk.writes.length === nth && fault();
      const restoring = restore(FIXTURE);
      await jest.advanceTimersByTimeAsync(6000);
      expect(await restoring).toBe('restore.unfinished');
      expectStillHeld(before);
      await restore(FIXTURE);
      expect(disk.contents()).toEqual(after);
    }
  }
});

test.each(
  Object.entries({
    'as saved': FIXTURE,
    'with a BOM': `\ufeff${FIXTURE}`,
    'as UTF-16': Buffer.from(`\ufeff${FIXTURE}`, 'utf16le'),
    'indented, with CRLF':
      `${JSON.stringify(version1, null, '\t')}\n`.replaceAll('\n', '\r\n'),
    'with its keys in another order': JSON.stringify(
      Object.fromEntries(Object.entries(version1).reverse()),
    ),
  }),
)('a copy in the first format restores %s', async (_, file) => {
  await restore(file);
  expect(holdings()).toEqual({
    favorites: [2],
    history: [7],
    collections: [{id: 'a', name: 'Día del Señor', hymns: [3, 7, 2]}],
    notes: {'notes.1': 'Más lento, en "Sol"\n🎵'},
  });
  expect(disk.get('history')).toEqual(version1.history);
  expect(disk.get('settings')).toEqual({
    ...version1.settings,
    notifyEnabled: false,
  });
});

test.each([
  ['a photo', 'restore.notACopy', () => Buffer.from([255, 216, 255, 224, 0])],
  ['an empty file', 'restore.notACopy', () => ''],
  ['other JSON', 'restore.notACopy', () => '{"version":1,"hymns":[]}'],
  ['null', 'restore.notACopy', () => 'null'],
  ['a cut copy', 'restore.cut', () => FIXTURE.slice(0, -1)],
  [
    'Latin-1',
    'restore.encoding',
    () => Buffer.from(edited({notes: []}), 'latin1'),
  ],
  ['a newer copy', 'restore.newer', () => edited({version: 2})],
  ['over 20 MB', 'restore.tooLarge', () => FIXTURE.padEnd(20 * 2 ** 20)],
  [
    'more than storage takes',
    'storage.tooLarge',
    () => edited({favorites: favoritesOf(...range(1, 20000))}),
  ],
  [
    'more notes than any book has hymns',
    'storage.tooLarge',
    () =>
      edited({
        notes: range(1, 10001).map(hymnNumber => ({hymnNumber, body: 'a'})),
      }),
  ],
])('%s gets %s, and changes nothing', async (_, phrase, makeFile) => {
  expect(await restore(makeFile())).toBe(phrase);
  expect(disk.writes).toEqual([]);
});

test('favorites interleave by date, and chosen settings stay', async () => {
  const settings = {fontSize: 'S', notifyEnabled: true, notifyTime: '08:00'};
  await startOn({
    settings,
    favorites: [
      {hymnNumber: 9, addedAt: '2027-02-01'},
      {hymnNumber: 8, addedAt: '2026-02-01'},
    ],
  });
  await restore(FIXTURE);
  expect(holdings().favorites).toEqual([9, 2, 8]);
  expect(disk.get('settings')).toEqual(settings);
});

test('notes and damaged text leave only in a copy with notes', async () => {
  await startOn({
    ...noteOn(1, 'secreto \ufffd'),
    'drafts.3': {body: 'secreto'},
  });
  await disk.putText('notes.2', 'otro secreto');
  const file = await save(true);
  expect(Object.values(JSON.parse(file).setAside)).toEqual(['otro secreto']);
  expect(await restore(file)).toBe('restore.done');
  expect(await save(false)).not.toContain('secreto');
});
