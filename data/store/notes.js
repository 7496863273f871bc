// A note is read when its hymn is opened, so launch never pays for notes.
import {noteRecord} from '../storage/records';
import {
  loadSaved,
  selectIsLoaded,
  selectSaved,
  unloadSaved,
  updateSaved,
} from './saved';

export const LONGEST_NOTE = 5000;
// Enough for every hymn in the Recent strip to reopen with its note at once.
const MOST_IN_MEMORY = 20;

/** The note's text, or '' if there is none. */
export const selectNote = (state, number) =>
  selectSaved(state, noteRecord(number))?.body ?? '';

export const selectIsNoteLoaded = (state, number) =>
  selectIsLoaded(state, noteRecord(number));

/** Reads a note, and lets go of the one that was wanted longest ago. */
export const loadNote =
  number =>
  (dispatch, _, {notesInMemory}) => {
    notesInMemory.delete(number);
    notesInMemory.add(number);
    dispatch(loadSaved([noteRecord(number)]));
    if (notesInMemory.size > MOST_IN_MEMORY) {
      const [oldest] = notesInMemory;
      notesInMemory.delete(oldest);
      dispatch(unloadSaved(noteRecord(oldest)));
    }
  };

/** Saving a blank note deletes it. */
export const saveNote = (number, body) =>
  updateSaved(noteRecord(number), () =>
    body.trim() === '' ? null : {body, updatedAt: new Date().toISOString()},
  );
