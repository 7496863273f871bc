import {entryOf, recentNumbers, withOpen, withPlace} from '../../logic/history';
import {hasHymn} from '../hymnal/book';
import {HISTORY} from '../storage/records';
import {noticeShown, withdrawNotice} from './notice';
import {removeWithUndo} from './removal';
import {changeSaved, selectSaved, updateSaved} from './saved';

// On a full phone these writes all fail, and one message a launch is enough.
const UNASKED = {once: true};

const selectHistory = state => selectSaved(state, HISTORY);

export const selectRecentNumbers = state =>
  recentNumbers(selectHistory(state), hasHymn);

/** Tells one open from another, even of the same hymn. */
export function selectLastOpen(state) {
  const [newest] = selectHistory(state);
  return newest && `${newest.hymnNumber} ${newest.openedAt}`;
}

export const selectPlace = (state, number) =>
  entryOf(selectHistory(state), number)?.place;

/** Changes history's order. That ends the offer to undo an earlier removal. */
const reorderHistory = (update, options) => dispatch =>
  dispatch(
    changeSaved(
      [HISTORY],
      async ({read, write}) => {
        await write(HISTORY, update(read(HISTORY)));
        dispatch(withdrawNotice(HISTORY.key));
      },
      options,
    ),
  );

/** Starts the write for one open, at the place `start`. */
export function recordOpen(number, start = {}) {
  const now = new Date();
  return reorderHistory(
    history => withOpen(history, number, start, now),
    UNASKED,
  );
}

export function savePlace(number, place) {
  const now = new Date();
  return updateSaved(
    HISTORY,
    history => withPlace(history, number, place, now),
    UNASKED,
  );
}

export const removeFromRecent = number =>
  removeWithUndo(number, update => updateSaved(HISTORY, update), {
    phrase: 'recent.removed',
    subject: HISTORY.key,
  });

export const clearHistory = () => async dispatch => {
  const {ok} = await dispatch(reorderHistory(() => []));
  if (ok) {
    dispatch(noticeShown({phrase: 'settings.historyCleared'}));
  }
};
