import {holdings, pick, restore, save, startOn} from './copies';

import fc from 'fast-check';

import {FAVORITES} from '../../data/storage/records';
import {createStore} from '../../data/store/createStore';
import {setFavorite} from '../../data/store/favorites';
import {disk} from '../../jest/disk';
import {never} from '../../jest/native';
import {say} from '../../logic/localization';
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

function expectStillHeld(before) {
  const now = holdings();
  expect(now.favorites.filter(n => before.favorites.includes(n))).toEqual(
    before.favorites,
  );
  expect(now.history.slice(0, before.history.length)).toEqual(before.history);
  const ids = before.collections.map(({id}) => id);
  expect(now.collections.filter(({id}) => ids.includes(id))).toEqual(
    before.collections,
  );
  for (const [key, body] of Object.entries(before.notes)) {
    expect(now.notes[key].slice(0, body.length)).toBe(body);
  }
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
        fc.string({unit: 'binary'}).map(text => `${text}.`),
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
    fc.asyncProperty(anyDevice, anyDevice, async (old, used) => {
      await startOn(old);
      const theirs = holdings();
      const file = await save(true);
      await startOn();
      await restore(file);
      expect(holdings()).toEqual(theirs);

      await startOn(used);
      const mine = holdings();
      expect(await restore(file)).toBe('restore.done');
      expectStillHeld(mine);
      const {favorites, history, collections, notes} = holdings();
      expect(new Set(favorites)).toEqual(
        new Set([...mine.favorites, ...theirs.favorites]),
      );
      expect(history).toEqual(
        [...new Set([...mine.history, ...theirs.history])].slice(0, 50),
      );
      expect(Object.keys(notes).sort()).toEqual(
        Object.keys({...mine.notes, ...theirs.notes}).sort(),
      );
      for (const {name, hymns} of theirs.collections) {
        expect(collections).toContainEqual(
          expect.objectContaining({
            name: expect.stringContaining(name),
            hymns,
          }),
        );
      }
      expect(collections.filter(({hymns}) => hymns.length > 200)).toEqual([]);
      expect(new Set(collections.map(({name}) => name)).size).toBe(
        collections.length,
      );

      const once = disk.contents();
      await restore(file);
      expect(disk.contents()).toEqual(once);
    }),
    {seed: 12, numRuns: 100},
  );
});

test('a restore that fails or is cut off at any write loses nothing, and finishes when repeated', async () => {
  const used = {
    favorites: favoritesOf(5),
    history: historyOf(5),
    ...collectionsOf({a: range(10, 200), 'día del señor': [1]}),
    ...noteOn(1, 'Mía'),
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

test("among plain keys, another page's are not copied", async () => {
  await startOn({
    ...noteOn(1, 'Mía'),
    'notes.1.title': 'sermón',
    'damaged.pews': 'sermón',
  });
  expect(JSON.parse(await save(true)).notes).toHaveLength(1);
  expect(await save(true)).not.toContain('sermón');
});

const [COLLECTION] = version1.collections;
const withCollections = (...changes) =>
  edited({collections: changes.map(change => ({...COLLECTION, ...change}))});
const withNote = body => edited({notes: [{...version1.notes[0], body}]});
const lists = () =>
  holdings().collections.map(({name, hymns}) => [name, hymns]);

describe('a collection', () => {
  test("in another order arrives beside the device's", async () => {
    await startOn(collectionsOf({a: [1, 2, 3, 4]}));
    await restore(withCollections({name: 'a', hymnNumbers: [4, 50, 2, 1]}));
    await restore(withCollections({name: 'a', hymnNumbers: [4, 3, 2, 1]}));
    expect(lists()).toEqual([
      ['a', [1, 2, 3, 4]],
      ['a (2)', [4, 50, 2, 1]],
      ['a (3)', [4, 3, 2, 1]],
    ]);
  });

  test.each([
    ['renamed here', {id: 'Navidad', name: 'Adviento'}, 1],
    ['made alike on both devices', {id: 'other', name: 'Navidad'}, 1],
    ['that only has the same hymns', {id: 'other', name: 'Adviento'}, 2],
  ])('%s leaves the right number', async (_, theirs, count) => {
    await startOn(collectionsOf({Navidad: COLLECTION.hymnNumbers}));
    await restore(withCollections(theirs));
    expect(lists()).toHaveLength(count);
  });

  test('takes its place by its own date', async () => {
    await startOn(collectionsOf({Mía: [1]}));
    await restore(
      withCollections(
        {id: 'b', name: 'Nueva', createdAt: '2027-01-05T10:00:00.000Z'},
        {id: 'c', name: 'Vieja', createdAt: '2026-01-05T10:00:00.000Z'},
      ),
    );
    expect(lists().map(([name]) => name)).toEqual(['Vieja', 'Mía', 'Nueva']);
  });

  test('gets a name that could have been typed', async () => {
    const names = ['', ' \u200b', ' Culto\nde hoy ', 'x'.repeat(99)];
    await restore(withCollections(...names.map(name => ({id: name, name}))));
    expect(lists().map(([name]) => name)).toEqual([
      say('collections.unnamed'),
      `${say('collections.unnamed')} (2)`,
      'Culto de hoy',
      'x'.repeat(60),
    ]);
  });

  test('of 634 hymns is split in order, and only once', async () => {
    const file = withCollections({name: 'Todos', hymnNumbers: range(1, 634)});
    await restore(file);
    await restore(file);
    expect(lists()).toEqual([
      ['Todos', range(1, 200)],
      ['Todos (2)', range(201, 200)],
      ['Todos (3)', range(401, 200)],
      ['Todos (4)', range(601, 34)],
    ]);
  });
});

describe('a note', () => {
  test.each([
    ['the same', 'En Sol', 0],
    ['blank', '\u200b ', 0],
    ['different', 'En Re', 1],
  ])('that is %s is counted as such', async (_, body, joined) => {
    await startOn(noteOn(1, 'En Sol'));
    expect(await pick(withNote(body))).toMatchObject({joined, leftOut: []});
  });

  test('is joined up to 5,000 characters, and past that is named', async () => {
    await startOn(noteOn(1, 'a'));
    await restore(withNote('b'));
    const room = 5000 - disk.get('notes.1').body.length + 1;

    await startOn(noteOn(1, 'a'));
    expect(await restore(withNote('b'.repeat(room + 1)))).toBe(
      'restore.doneBut',
    );
    expect(disk.get('notes.1').body).toBe('a');
    expect(await restore(withNote('b'.repeat(room)))).toBe('restore.done');
    expect(disk.get('notes.1').body).toHaveLength(5000);
  });

  test.each([
    ['too blank', '\u200b ', 'restore.done'],
    ['too long', 'b'.repeat(5001), 'restore.doneBut'],
  ])('that is %s to be typed is not stored', async (_, body, phrase) => {
    expect(await restore(withNote(body))).toBe(phrase);
    expect(holdings().notes).toEqual({});
  });
});

describe('an unknown field', () => {
  const DEEP = `${'['.repeat(20000)}${']'.repeat(20000)}`;
  const everywhere = (text, value) =>
    text.replace(/"(hymnNumber|leftAt|id|fontSize)":/g, `"extra":${value},$&`);

  test.each([
    ['nested deeply', DEEP],
    ['very long', `"${'x'.repeat(640000)}"`],
  ])('that is %s is left out of a restore', async (_, value) => {
    await restore(FIXTURE);
    const clean = disk.contents();
    await startOn();
    expect(await restore(everywhere(FIXTURE, value))).toBe('restore.done');
    expect(disk.contents()).toEqual(clean);
  });

  test('that is stored already stops neither the heart nor a copy', async () => {
    const stored = JSON.stringify({version: 1, data: favoritesOf(2)});
    await disk.putText('favorites', everywhere(stored, DEEP));
    await createStore().dispatch(setFavorite(3, true));
    expect(JSON.parse(await save(false)).favorites).toMatchObject([
      {hymnNumber: 3},
      {hymnNumber: 2},
    ]);
  });
});

test.each(['history', 'settings'])(
  'unreadable %s stops neither a copy nor a restore, and is not written',
  async key => {
    await startOn({favorites: favoritesOf(5), history: historyOf(5)});
    disk.beforeRead = read => read === key && disk.fail();
    expect(await pick(await save(true))).toMatchObject({
      copy: {favorites: favoritesOf(5)},
      warnings: [],
    });
    expect(await restore(FIXTURE)).toBe('restore.done');
    expect(holdings().favorites).toEqual([5, 2]);
    expect(disk.writes).not.toContain(key);
  },
);

test("a chorus and a link's list pass through a copy", async () => {
  const list = `link:#/lista/${'123,'.repeat(200)}/${'%C3%B1'.repeat(200)}`;
  const history = historyOf(...range(1, 50)).map((entry, chorus) => ({
    ...entry,
    place: {leftAt: entry.openedAt, stanza: 2, chorus, list},
  }));
  await startOn({history});
  const file = await save(false);
  await startOn();
  await restore(file);
  expect(disk.get('history')).toEqual(history);
});

describe('once a record has an upgrade', () => {
  const addOne = list =>
    list.map(entry => ({...entry, hymnNumber: entry.hymnNumber + 1}));
  beforeEach(() => {
    FAVORITES.upgrades = [addOne];
  });
  afterEach(() => {
    delete FAVORITES.upgrades;
  });

  test('an older copy passes through it, and a newer one does not', async () => {
    await restore(FIXTURE);
    expect(holdings().favorites).toEqual([3]);
    await restore(await save(false));
    expect(holdings().favorites).toEqual([3]);
  });

  test('an app without it refuses the copy', async () => {
    const file = await save(false);
    delete FAVORITES.upgrades;
    expect(await restore(file)).toBe('storage.newer');
  });
});
