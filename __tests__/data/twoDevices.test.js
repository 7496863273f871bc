// A Spanish device and an English one are edited at random, and pass copies to
// and fro: the latest, old ones, and their own.
import {holdings, pick, restore, save} from './copies';

import fc from 'fast-check';

import {
  addToCollection,
  createCollection,
  deleteCollection,
  removeFromCollection,
  renameCollection,
  reorderCollection,
} from '../../data/store/collections';
import {createStore} from '../../data/store/createStore';
import {setFavorite} from '../../data/store/favorites';
import {saveNote} from '../../data/store/notes';
import {disk} from '../../jest/disk';

const localization = require('../../logic/localization');

const LINES = ['En Sol', 'En Sol mayor', 'Lento', 'Juan 3:16 🎵', '(Coro)'];
const LONG_LINES = ['la '.repeat(900).trim(), 'mi '.repeat(900).trim()];

const anyText = fc
  .array(
    fc.tuple(
      fc.constantFrom(...LINES, ...LONG_LINES),
      fc.constantFrom('\n', '\n\n'),
    ),
    {maxLength: 3},
  )
  .map(pieces => pieces.flat().join(''));

// Each is given the step's random values, and the `list` and `note` that they pick.
const EDITS = {
  create: ({name, hymns}) => createCollection(name, hymns),
  rename: ({list, name}) => list && renameCollection(list.id, name),
  delete: ({list}) => list && deleteCollection(list.id),
  add: ({list, hymn}) => list && addToCollection(list.id, hymn),
  remove: ({list, hymn}) => list && removeFromCollection(list.id, hymn),
  reorder: ({list}) =>
    list && reorderCollection(list.id, [...list.hymns].reverse()),
  favorite: ({hymn, choice}) => setFavorite(hymn, choice % 2 === 0),
  rewrite: ({hymn, text}) => text.length <= 5000 && saveNote(hymn, text),
  append: ({hymn, note, text}) =>
    EDITS.rewrite({hymn, text: `${note}\n${text}`}),
};

const anyStep = fc.record({
  device: fc.nat(1),
  action: fc.oneof(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.constantFrom('create', 'append', 'save', 'restore'),
  ),
  choice: fc.nat(99),
  hymn: fc.integer({min: 1, max: 2}),
  hymns: fc.shuffledSubarray([1, 2, 3, 4]),
  name: fc.constantFrom('Culto', 'Culto (2)', 'Retiro'),
  text: anyText,
});

/** Runs `task` with the device's storage and language. */
async function on(device, task) {
  jest.replaceProperty(localization, 'language', device.language);
  await disk.reset();
  await Promise.all(
    Object.entries(device.stored).map(entry => disk.putText(...entry)),
  );
  const result = await task();
  device.stored = disk.contents();
  return result;
}

function edit(step) {
  const {collections, notes} = holdings();
  const list = collections[step.choice % collections.length];
  const note = notes[`notes.${step.hymn}`] ?? '';
  const change = EDITS[step.action]({...step, list, note});
  return change && createStore().dispatch(change);
}

const makeCopy = async () => ({file: await save(true), theirs: holdings()});

const typedLines = (note = '') =>
  note.split('\n').filter(line => [...LINES, ...LONG_LINES].includes(line));
const ordersOf = ({collections}) => collections.map(({hymns}) => `${hymns}`);
const versionsOf = ({collections}) =>
  collections.map(({id, hymns}) => `${id.slice(0, 36)} ${hymns}`);

const met = {joined: 0, leftOut: 0, beside: 0};

async function restoreAndCheck({file, theirs}) {
  const mine = holdings();
  const {joined, leftOut} = await pick(file);
  await restore(file);
  const now = holdings();

  for (const hymn of [1, 2]) {
    const [before = '', sent, after = ''] = [mine, theirs, now].map(
      ({notes}) => notes[`notes.${hymn}`],
    );
    const isNamed = leftOut.includes(hymn);
    expect(isNamed ? after : after.slice(0, before.length)).toBe(before);
    expect(after.length).toBeLessThanOrEqual(5000);
    expect(new Set(typedLines(after))).toEqual(
      new Set([...typedLines(before), ...typedLines(isNamed ? '' : sent)]),
    );
  }

  const isMine = ({id}) => mine.collections.some(list => list.id === id);
  const arrived = {collections: now.collections.filter(list => !isMine(list))};
  expect(now.collections.filter(isMine)).toEqual(mine.collections);
  expect(new Set(ordersOf(now))).toEqual(
    new Set([...ordersOf(mine), ...ordersOf(theirs)]),
  );
  expect(
    versionsOf(arrived).filter(version => versionsOf(mine).includes(version)),
  ).toEqual([]);
  expect(new Set(now.collections.map(({name}) => name)).size).toBe(
    now.collections.length,
  );

  met.joined += joined;
  met.leftOut += leftOut.length;
  met.beside += arrived.collections.filter(({id}) => id.length > 36).length;
}

async function exchange(first, second) {
  for (const [from, to] of [
    [first, second],
    [second, first],
  ]) {
    const copy = await on(from, makeCopy);
    await on(to, () => restoreAndCheck(copy));
  }
}

test("every note's text and every collection's order outlive any exchange of copies, which then settles", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, {minLength: 20, maxLength: 60}),
      async steps => {
        const devices = ['es', 'en'].map(language => ({language, stored: {}}));
        const copies = [];
        for (const step of steps) {
          const device = devices[step.device];
          if (step.action in EDITS) {
            await on(device, () => edit(step));
          } else if (step.action === 'save' || copies.length === 0) {
            copies.push(await on(device, makeCopy));
          } else {
            const copy = copies[step.choice % copies.length];
            await on(device, () => restoreAndCheck(copy));
          }
        }

        await exchange(...devices);
        const settled = devices.map(({stored}) => stored);
        await exchange(...devices);
        await exchange(devices[1], devices[0]);
        expect(devices.map(({stored}) => stored)).toEqual(settled);
      },
    ),
    {seed: 21, numRuns: 50},
  );
  // The steps did lead to each kind of meeting.
  expect(Math.min(...Object.values(met))).toBeGreaterThan(10);
});
