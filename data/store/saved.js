// The mirror of storage: a value is here only once it has been read or written.
import {createSlice} from '@reduxjs/toolkit';

import {Refusal} from '../../logic/refusal';
import {readRecord, writeRecord} from '../storage/disk';
import {errorShown, noticeShown} from './notice';

export const savedSlice = createSlice({
  name: 'saved',
  initialState: {},
  reducers: {
    valuesStored: (state, {payload}) => Object.assign(state, payload),
    valueDropped(state, {payload: key}) {
      delete state[key];
    },
  },
});

const {valueDropped, valuesStored} = savedSlice.actions;

export const selectSaved = (state, record) =>
  state.saved[record.key] ?? record.empty;

export const selectIsLoaded = (state, record) => record.key in state.saved;

/** Reads what is not yet in the store. One that fails is read again next time. */
async function readMissing(records, dispatch, getState) {
  const values = {};
  let failure;
  const missing = records.filter(record => !selectIsLoaded(getState(), record));
  await Promise.all(
    missing.map(async record => {
      try {
        const {value, wasDamaged} = await readRecord(record);
        values[record.key] = value;
        if (wasDamaged) {
          const phrase = 'storage.damaged';
          dispatch(noticeShown({phrase, isError: true, staysOpen: true}));
        }
      } catch (error) {
        failure = error;
      }
    }),
  );
  if (missing.length > 0) {
    dispatch(valuesStored(values));
  }
  if (failure) {
    throw failure;
  }
}

/**
 * Runs `change({read, write})` in its turn in the one queue, once `records` are
 * loaded. `write` shows a value only after storage has taken it.
 *
 * Resolves to `{ok: true, result}`, or after a Refusal by storage or by a
 * rule, which it shows unless `quiet`, to `{ok: false, phrase}`.
 */
export const changeSaved =
  (records, change, {quiet} = {}) =>
  (dispatch, getState, {enqueue}) =>
    enqueue(async () => {
      const read = record => selectSaved(getState(), record);
      const write = async (record, value) => {
        if (value !== read(record)) {
          await writeRecord(record, value);
          dispatch(valuesStored({[record.key]: value}));
        }
      };
      try {
        await readMissing(records, dispatch, getState);
        return {ok: true, result: await change({read, write})};
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        const {phrase} = error;
        if (!quiet) {
          dispatch(errorShown(phrase));
        }
        return {ok: false, phrase};
      }
    });

/** Replaces one record with `update(its latest saved value)`. */
export const updateSaved = (record, update, options) =>
  changeSaved(
    [record],
    ({read, write}) => write(record, update(read(record))),
    options,
  );

/** Frees a value's memory, in its turn. It stays in storage, to be read again. */
export const unloadSaved =
  record =>
  (dispatch, _, {enqueue}) =>
    enqueue(() => dispatch(valueDropped(record.key)));

export const loadSaved = (records, options) =>
  changeSaved(records, () => {}, options);
