import {unwrap, wrap} from '../../data/storage/envelope';
import {
  COLLECTIONS,
  FAVORITES,
  HISTORY,
  ITEMS,
  noteRecord,
  SETTINGS,
} from '../../data/storage/records';
import {collectionsOf, favoritesOf, historyOf} from '../../tools/book/userData';

const NOTE = noteRecord(1);
const reread = (record, data) => unwrap(record, wrap(record, data));
const cutsOf = text => Array.from(text, (_, length) => text.slice(0, length));

const {collections, items} = collectionsOf({
  'Culto, "a" [1]': [123, 45],
  Retiro: [678, 9],
});

test.each([
  [FAVORITES, favoritesOf(123, 45, 678)],
  [HISTORY, historyOf(123, 45, 678)],
  [COLLECTIONS, collections],
  [ITEMS, items],
])(
  'list %# cut anywhere keeps each whole entry, and invents no hymn',
  async (record, entries) => {
    for (const cut of cutsOf(wrap(record, entries))) {
      const whole = entries.filter(entry =>
        cut.includes(JSON.stringify(entry)),
      );
      const {value, wasDamaged} = await unwrap(record, cut);
      expect([cut, wasDamaged, value.slice(0, whole.length)]).toEqual([
        cut,
        true,
        whole,
      ]);
      const numbers = value.flatMap(
        entry => entry.hymnNumbers ?? entry.hymnNumber ?? [],
      );
      expect([123, 45, 678, 9]).toEqual(expect.arrayContaining(numbers));
    }
  },
);

test('one wrong character costs at most the entries on either side of it', async () => {
  const text = wrap(FAVORITES, favoritesOf(1, 2, 3, 4, 5, 6));
  for (const start of cutsOf(text)) {
    for (const wrong of ['', '\0', '"', '{', ']', ':', 'x']) {
      const damaged = start + wrong + text.slice(start.length + 1);
      const kept = (await unwrap(FAVORITES, damaged)).value;
      expect([damaged, kept.length >= 4]).toEqual([damaged, true]);
    }
  }
});

test('a note cut anywhere keeps its words up to the cut', async () => {
  const body = 'En Sol, lento: [coro] "dos" veces,\ny {fin} Juan 3:16 / amén';
  const text = wrap(NOTE, {body, updatedAt: '2027-01-03'});
  const start = text.indexOf('En');
  const lettersOf = words => words.replace(/\\n|[^a-zé]/gi, '');
  for (const cut of cutsOf(text).slice(start + 1)) {
    const kept = lettersOf(cut.slice(start, text.indexOf('","upd')));
    expect([
      cut,
      lettersOf((await unwrap(NOTE, cut)).value?.body ?? ''),
    ]).toEqual([cut, kept]);
  }
});

test('a bad or repeated number costs only itself', async () => {
  const {value, wasDamaged} = await reread(ITEMS, [
    {...items[0], hymnNumbers: [3, 'x', 1, 3, -2, 2]},
  ]);
  expect([value[0].hymnNumbers, wasDamaged]).toEqual([[3, 1, 2], true]);
});

test('a missing date or a malformed place costs only itself', async () => {
  expect((await reread(NOTE, {body: 'En Sol'})).value.body).toBe('En Sol');
  expect((await reread(FAVORITES, [{hymnNumber: 4}])).value).toMatchObject([
    {hymnNumber: 4},
  ]);
  const [entry] = historyOf(4);
  const place = {leftAt: 7, list: 'favorites'};
  expect((await reread(HISTORY, [{...entry, place}])).value).toEqual([entry]);
});

test("a later version's fields are kept, and are not damage", async () => {
  const [entry] = historyOf(4);
  const place = {leftAt: entry.openedAt, later: [1]};
  const value = [{...entry, place, later: {more: true}}];
  expect(await reread(HISTORY, value)).toEqual({value, wasDamaged: false});
});

test('settings from a version with fewer or more of them are not damaged', async () => {
  expect(await reread(SETTINGS, {fontSize: 'L', later: 1})).toEqual({
    value: {...SETTINGS.empty, fontSize: 'L', later: 1},
    wasDamaged: false,
  });
});

test('an upgrade that throws on one entry still brings the others', async () => {
  const upgrades = [list => list.map(old => ({hymnNumber: old.hymn.number}))];
  const text = wrap(FAVORITES, [{hymn: {number: 1}}, {}, {hymn: {number: 2}}]);
  expect(await unwrap({...FAVORITES, upgrades}, text)).toMatchObject({
    value: [{hymnNumber: 1}, {hymnNumber: 2}],
    wasDamaged: true,
  });
});
