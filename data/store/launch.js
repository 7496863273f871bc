import {createSlice} from '@reduxjs/toolkit';

import {onAppReturn} from '../../device/appState';
import {onStoredElsewhere} from '../../device/windows';
import {bookHash} from '../hymnal/book';
import {checkBookInSteps} from '../hymnal/soundness';
import {
  COPIED_RECORDS,
  HISTORY,
  SETTINGS,
  VALIDATED_BOOK,
} from '../storage/records';
import {loadSaved, refreshSaved, selectSaved, updateSaved} from './saved';

// Storage that never answers must not keep anyone from the hymns.
const LONGEST_WAIT_MS = 3000;

export const launchSlice = createSlice({
  name: 'launch',
  initialState: 'loading',
  reducers: {
    essentialsLoaded: state => (state === 'loading' ? 'ready' : state),
    bookRefused: () => 'damagedBook',
  },
});

const {essentialsLoaded, bookRefused} = launchSlice.actions;

export const selectLaunch = state => state.launch;

/** Loads all that the first paint waits for. */
export const loadEssentials = () => async dispatch => {
  const timer = setTimeout(() => dispatch(essentialsLoaded()), LONGEST_WAIT_MS);
  await dispatch(loadSaved([SETTINGS, HISTORY, VALIDATED_BOOK]));
  clearTimeout(timer);
  dispatch(essentialsLoaded());
};

const letTouchesThrough = () => new Promise(resolve => setTimeout(resolve));

/** Validates the book, unless this very book has passed before. */
const validateBook = () => async (dispatch, getState) => {
  if (selectSaved(getState(), VALIDATED_BOOK) === bookHash) {
    return;
  }
  for (const passed of checkBookInSteps()) {
    if (!passed) {
      dispatch(bookRefused());
      return;
    }
    await letTouchesThrough();
  }
  // If this write fails, the only cost is one more validation.
  await dispatch(updateSaved(VALIDATED_BOOK, () => bookHash, {quiet: true}));
};

/** Does the work that can wait until Home has been painted. */
export const finishLaunch = () => dispatch => {
  dispatch(loadSaved(COPIED_RECORDS.filter(record => record.isWork)));
  dispatch(validateBook());
  onStoredElsewhere(key => dispatch(refreshSaved(key)));
  // A read that failed may work now, and a sleeping window hears of no changes.
  onAppReturn(() => dispatch(refreshSaved()));
};
