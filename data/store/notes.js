// A note is read when its hymn is opened, so launch never pays for notes.
import {noteRecord} from '../storage/records';
import {loadSaved, selectIsLoaded, selectSaved, updateSaved} from './saved';

export const LONGEST_NOTE = 5000;

/** The note's text, or '' if there is none. */
export const selectNote = (state, number) =>
  selectSaved(state, noteRecord(number))?.body ?? '';

export const selectIsNoteLoaded = (state, number) =>
  selectIsLoaded(state, noteRecord(number));

export const loadNote = number => loadSaved([noteRecord(number)]);

/** Saving a blank note deletes it. */
export const saveNote = (number, body) =>
  updateSaved(noteRecord(number), () =>
    body.trim() === '' ? null : {body, updatedAt: new Date().toISOString()},
  );
