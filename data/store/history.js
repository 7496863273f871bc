import {createSlice} from '@reduxjs/toolkit';

import {
  entryOf,
  recentNumbers,
  resumeStanza,
  withOpen,
  withoutHymn,
  withPlace,
  withRestored,
} from '../../logic/history';
import {hasHymn} from '../hymnal/book';
import {HISTORY} from '../storage/records';
import {noticeClosed, noticeShown, selectNotice} from './notice';
import {changeSaved, selectSaved, updateSaved} from './saved';

// What the strip needs beside the saved history. None of it outlives the app.
export const recentSlice = createSlice({
  name: 'recent',
  initialState: {opens: 0, isHymnSliding: false, removal: null},
  reducers: {
    hymnOpened(state) {
      state.opens += 1;
      state.isHymnSliding = true;
    },
    hymnSlid(state, {payload: isSliding}) {
      state.isHymnSliding = isSliding;
    },
    removalKept(state, {payload: removal}) {
      state.removal = removal;
    },
  },
});

const {hymnOpened, removalKept} = recentSlice.actions;
export const {hymnSlid} = recentSlice.actions;

const selectHistory = state => selectSaved(state, HISTORY);

export const selectRecentNumbers = state =>
  recentNumbers(selectHistory(state), hasHymn);

export const selectOpenCount = state => state.recent.opens;

export const selectIsHymnSliding = state => state.recent.isHymnSliding;

/** Changes history's order. That ends the offer to undo an earlier removal. */
const reorderHistory = update => (dispatch, getState) =>
  dispatch(
    changeSaved([HISTORY], async ({read, write}) => {
      await write(HISTORY, update(read(HISTORY)));
      if (getState().recent.removal) {
        dispatch(removalKept(null));
        const notice = selectNotice(getState());
        if (notice?.offersUndo) {
          dispatch(noticeClosed(notice));
        }
      }
    }),
  );

/**
 * Starts the write for one open and, without waiting for it, gives the stanza
 * at which to start, or null for the top.
 */
export const recordOpen =
  (number, {resume} = {}) =>
  (dispatch, getState) => {
    const now = new Date();
    const stanza = resume
      ? resumeStanza(selectHistory(getState()), number, now)
      : null;
    dispatch(hymnOpened());
    dispatch(reorderHistory(history => withOpen(history, number, stanza, now)));
    return stanza;
  };

export function savePlace(number, stanza) {
  const now = new Date();
  return updateSaved(HISTORY, history =>
    withPlace(history, number, stanza, now),
  );
}

export const removeFromRecent = number => dispatch =>
  dispatch(
    changeSaved([HISTORY], async ({read, write}) => {
      const history = read(HISTORY);
      const entry = entryOf(history, number);
      if (entry) {
        await write(HISTORY, withoutHymn(history, number));
        dispatch(removalKept({entry, position: history.indexOf(entry)}));
        const phrase = 'recent.removed';
        dispatch(noticeShown({phrase, values: {number}, offersUndo: true}));
      }
    }),
  );

export const undoRemoval = () => (dispatch, getState) =>
  dispatch(
    reorderHistory(history => {
      const {removal} = getState().recent;
      return removal ? withRestored(history, removal) : history;
    }),
  );

export const clearHistory = () => async dispatch => {
  const {ok} = await dispatch(reorderHistory(() => []));
  if (ok) {
    dispatch(noticeShown({phrase: 'settings.historyCleared'}));
  }
};
