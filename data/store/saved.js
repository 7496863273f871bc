// The mirror of storage: a value is here only once it has been read or written.
import {createSlice} from '@reduxjs/toolkit';

import {askForLastingStorage} from '../../device/lastingStorage';
import {withStorageLock} from '../../device/windows';
import {Refusal} from '../../logic/refusal';
import {readRecord, writeRecord} from '../storage/disk';
import {outcomeOf, reportDamage, watched} from './faults';

// Each key holds `{value}`, or `{problem}`, the phrase for why it has none.
export const savedSlice = createSlice({
  name: 'saved',
  initialState: {},
  reducers: {
    valueStored(state, {payload: {key, value}}) {
      state[key] = {value};
    },
    readFailed(state, {payload: {key, problem}}) {
      if (state[key]?.value === undefined) {
        state[key] = {problem};
      }
    },
  },
});

const {readFailed, valueStored} = savedSlice.actions;

export const selectSaved = (state, record) =>
  state.saved[record.key]?.value ?? record.empty;

export const selectIsLoaded = (state, record) =>
  state.saved[record.key]?.value !== undefined;

/** The phrase for why one of `records` could not be read, if any. */
export const selectReadProblem = (state, records) =>
  records.map(({key}) => state.saved[key]?.problem).find(Boolean);

/** Storage as one turn in the queue sees it. The mirror follows what it does. */
function openStorage(dispatch, getState, mirrored) {
  const values = new Map();
  const irreplaceable = new Set();

  function show({key}, value) {
    values.set(key, value);
    // An equal value would draw every list that shows it again.
    const shown = getState().saved[key]?.value;
    if (mirrored.has(key) && JSON.stringify(value) !== JSON.stringify(shown)) {
      dispatch(valueStored({key, value}));
    }
  }

  const fetch = record =>
    watched(dispatch, 'storage.readFailed', record, async () => {
      const {value, wasDamaged, isIrreplaceable} = await readRecord(record);
      show(record, value);
      if (wasDamaged) {
        dispatch(reportDamage(record));
      }
      if (isIrreplaceable) {
        irreplaceable.add(record.key);
      }
      return value;
    });

  async function load(records) {
    let failure;
    await Promise.all(
      records.map(record => {
        mirrored.set(record.key, record);
        return fetch(record).catch(error => {
          dispatch(readFailed({key: record.key, problem: error.phrase}));
          // The app can make its own records again.
          failure = record.title ? error : failure;
        });
      }),
    );
    if (failure) {
      throw failure;
    }
  }

  const read = record => values.get(record.key) ?? record.empty;

  async function write(record, value) {
    if (value !== values.get(record.key)) {
      await watched(dispatch, 'storage.writeFailed', record, async () => {
        if (irreplaceable.has(record.key)) {
          throw new Refusal('storage.writeFailed');
        }
        await writeRecord(record, value);
        show(record, value);
        if (record.isWork) {
          askForLastingStorage();
        }
      });
    }
  }

  return {load, fetch, read, write};
}

/**
 * Runs `change({read, write, fetch})` in its turn in the one queue, on what
 * storage holds for `records` at that moment. `write` shows a value only after
 * storage has taken it. `fetch` reads a further record without mirroring it.
 *
 * Resolves to `{ok: true, result}`, or after a Refusal by storage or by a rule
 * to `{ok: false, phrase}`. See `outcomeOf` for the options.
 */
export const changeSaved =
  (records, change, options) =>
  (dispatch, getState, {enqueue, mirrored}) => {
    const {load, ...storage} = openStorage(dispatch, getState, mirrored);
    const job = () => load(records).then(() => change(storage));
    return enqueue(() =>
      withStorageLock(() => dispatch(outcomeOf(job, options))),
    );
  };

/** Replaces one record with `update(its latest saved value)`. */
export const updateSaved = (record, update, options) =>
  changeSaved(
    [record],
    ({read, write}) => write(record, update(read(record))),
    options,
  );

const readSaved =
  (chooseRecords, options) =>
  (dispatch, getState, {enqueue, mirrored}) => {
    const {load} = openStorage(dispatch, getState, mirrored);
    const job = () => load(chooseRecords(getState(), mirrored));
    return enqueue(() => dispatch(outcomeOf(job, options)));
  };

/** Reads those of `records` that are not yet in the store. */
export const loadSaved = (records, options) =>
  readSaved(
    state => records.filter(record => !selectIsLoaded(state, record)),
    options,
  );

/** Reads again all that was ever asked for, or only the record with `key`. */
export const refreshSaved = key =>
  readSaved(
    (_, mirrored) =>
      [...mirrored.values()].filter(record => !key || record.key === key),
    {quiet: true},
  );
