// A note is read when its hymn is opened, so launch never pays for notes.
import {draftRecord, noteRecord} from '../storage/records';
import {changeSaved, loadSaved, selectSaved, updateSaved} from './saved';

const dated = body => ({body, updatedAt: new Date().toISOString()});

/** The note's text, or '' if there is none. */
export const selectNote = (state, number) =>
  selectSaved(state, noteRecord(number))?.body ?? '';

/** The draft's text, which may be '', or null if there is none. */
export const selectDraft = (state, number) =>
  selectSaved(state, draftRecord(number))?.body ?? null;

export const loadNote = number => loadSaved([noteRecord(number)]);

/** Null discards the draft. A failure is left for Save to report. */
export const keepDraft = (number, body) =>
  updateSaved(draftRecord(number), () => (body === null ? null : dated(body)), {
    quiet: true,
  });

/** Saving a blank note deletes it. */
export function saveNote(number, body) {
  const [note, draft] = [noteRecord(number), draftRecord(number)];
  return changeSaved([note, draft], async ({write}) => {
    await write(note, body.trim() === '' ? null : dated(body));
    // The note is saved by now, whether or not this tidying succeeds.
    await write(draft, null).catch(() => {});
  });
}
