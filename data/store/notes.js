// A note is read when its hymn is opened, so launch never pays for notes.
import {looksEmpty} from '../../logic/typedText';
import {draftRecord, noteRecord} from '../storage/records';
import {changeSaved, loadSaved, selectSaved, updateSaved} from './saved';

const dated = text => ({...text, updatedAt: new Date().toISOString()});
const textOf = note => (!note || looksEmpty(note.body) ? '' : note.body);

export const noteAndDraft = number => [noteRecord(number), draftRecord(number)];

/** The note's text, or '' if there is none. */
export const selectNote = (state, number) =>
  textOf(selectSaved(state, noteRecord(number)));

/** Null, or the draft's `body`, which may be '', and the note it was `typedOver`. */
export const selectDraft = (state, number) =>
  selectSaved(state, draftRecord(number));

export function selectHasDraft(state, number) {
  const draft = selectDraft(state, number);
  return draft !== null && textOf(draft) !== selectNote(state, number);
}

export const loadNote = number => loadSaved(noteAndDraft(number));

/** Null discards the draft. A failure is left for Save to report. */
export const keepDraft = (number, draft) =>
  updateSaved(draftRecord(number), () => draft && dated(draft), {quiet: true});

/** Saving a blank note deletes it. */
export function saveNote(number, body) {
  const [note, draft] = noteAndDraft(number);
  return changeSaved([note, draft], async ({write}) => {
    await write(note, looksEmpty(body) ? null : dated({body}));
    // The note is saved by now, whether or not this tidying succeeds.
    await write(draft, null).catch(() => {});
  });
}
