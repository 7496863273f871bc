// Random sequences through the real store and storage, against a plain list.
import fc from 'fast-check';

import {createStore} from '../../data/store/createStore';
import {
  clearHistory,
  recordOpen,
  removeFromRecent,
  selectRecentNumbers,
} from '../../data/store/history';
import {loadEssentials} from '../../data/store/launch';
import {selectNotice, takeUndo} from '../../data/store/notice';
import {loadSaved} from '../../data/store/saved';
import {disk} from '../../jest/disk';
import {historyOf} from '../../tools/book/userData';

const IN_BOOK = 60;

jest.mock('bundled-book', () =>
  require('../../jest/books').packed(
    require('../../tools/book/generate').generateBook(60),
  ),
);

const number = fc.oneof(
  fc.integer({min: 1, max: 5}),
  fc.integer({min: 1, max: IN_BOOK}),
);
const fails = fc.integer({min: 0, max: 5}).map(roll => roll === 0);
const kind = (name, weight, fields) => ({
  weight,
  arbitrary: fc.record({name: fc.constant(name), ...fields}),
});
const step = fc.oneof(
  kind('open', 8, {
    numbers: fc.array(number, {minLength: 1, maxLength: 3}),
    fails,
  }),
  kind('remove', 4, {position: fc.nat(9), fails}),
  kind('undo', 4, {fails}),
  kind('clear', 1, {fails}),
  kind('restart', 2),
  kind('clock', 2, {shiftMs: fc.integer({min: -1e10, max: 1e10})}),
);
const stored = fc.uniqueArray(fc.integer({min: 1, max: IN_BOOK + 10}), {
  maxLength: 50,
  size: 'max',
});

const shown = list => list.filter(n => n <= IN_BOOK).slice(0, 10);

/** The reference: a list, and the list as it was before a removal. */
function expected({list, beforeRemoval}, action) {
  const unchanged = {list, beforeRemoval};
  const target = shown(list)[action.position];
  switch (action.fails ? 'failed' : action.name) {
    case 'open':
      return {
        list: action.numbers.reduce(
          (older, n) => [...new Set([n, ...older])].slice(0, 50),
          list,
        ),
      };
    case 'remove':
      return target
        ? {list: list.filter(n => n !== target), beforeRemoval: list}
        : unchanged;
    case 'undo':
      return {list: beforeRemoval ?? list};
    case 'clear':
      return {list: []};
    case 'restart':
      return {list};
    default:
      return unchanged;
  }
}

function perform(store, action) {
  const target = selectRecentNumbers(store.getState())[action.position];
  const thunks = {
    open: action.numbers?.map(n => recordOpen(n)),
    remove: [removeFromRecent(target)],
    undo: [takeUndo()],
    clear: [clearHistory()],
  };
  return Promise.all(thunks[action.name]?.map(store.dispatch) ?? []);
}

test('history matches the reference after every step of 1,000 sequences', async () => {
  await fc.assert(
    fc.asyncProperty(
      stored,
      fc.array(step, {maxLength: 25, size: 'max'}),
      async (list, steps) => {
        await disk.reset();
        await disk.put('history', historyOf(...list));
        let model = {list};
        let store;
        for (const action of [{name: 'restart'}, ...steps]) {
          if (action.name === 'restart') {
            store = createStore();
            store.dispatch(loadEssentials());
          }
          jest.setSystemTime(Date.now() + (action.shiftMs ?? 0));
          disk.beforeWrite = action.fails ? disk.fail : null;
          await perform(store, action);
          await store.dispatch(loadSaved([]));

          model = expected(model, action);
          const notice = selectNotice(store.getState());
          if (action.fails && action.name !== 'undo' && !notice?.canUndo) {
            // The failure's message has taken the place of the offer to undo.
            model = {list: model.list};
          }
          expect({
            strip: selectRecentNumbers(store.getState()),
            stored: disk.get('history').map(entry => entry.hymnNumber),
          }).toEqual({strip: shown(model.list), stored: model.list});
        }
      },
    ),
    {seed: 645, numRuns: 1000},
  );
});
