import {aboutBook, bookHash} from '../hymnal/book';
import {LARGEST_COPY_BYTES, packCopy} from '../storage/copyFile';
import {readNotedNumbers, readSetAside} from '../storage/disk';
import {COPIED_RECORDS, noteRecord} from '../storage/records';
import {changeSaved} from './saved';

/**
 * Runs `task(values, storage)` as one quiet change, with the value of each copied
 * record by key. Only the user's work must be readable: any other record that is
 * not counts as empty, and is among `storage.unread`.
 */
export const withUserData = task =>
  changeSaved(
    [],
    async storage => {
      const [values, unread] = [{}, []];
      for (const record of COPIED_RECORDS) {
        values[record.key] = await storage.fetch(record).catch(error => {
          if (record.isWork) {
            throw error;
          }
          unread.push(record);
          return record.empty;
        });
      }
      return task(values, {...storage, unread});
    },
    {quiet: true},
  );

/** Its result is whether there are notes, or damaged text that may hold one. */
export const findPrivateData = () =>
  withUserData(
    async () =>
      (await readNotedNumbers()).length > 0 ||
      Object.keys(await readSetAside()).length > 0,
  );

/** Its result is whether there is any favorite, collection or note. */
export const findOwnData = () =>
  withUserData(
    async ({favorites, collections}) =>
      [...favorites, ...collections, ...(await readNotedNumbers())].length > 0,
  );

async function readPrivateData(fetch) {
  const notes = [];
  for (const hymnNumber of await readNotedNumbers()) {
    const note = await fetch(noteRecord(hymnNumber));
    if (note) {
      notes.push({hymnNumber, ...note});
    }
  }
  return {notes, setAside: await readSetAside()};
}

/**
 * Hands a copy to `outlet`, one of the device's `fileOutlets`. Resolves to a
 * phrase to show, if any, as `{detail}` or `{problem}`.
 */
export const saveCopy = (outlet, hasNotes) => async dispatch => {
  const {ok, result: contents} = await dispatch(
    withUserData(async (values, {fetch}) => ({
      // The book may be damaged, and then a copy matters most.
      book: {title: aboutBook?.title, hash: bookHash},
      ...values,
      ...(hasNotes ? await readPrivateData(fetch) : {notes: []}),
    })),
  );
  if (!ok) {
    return {problem: 'backup.unread'};
  }
  const file = packCopy(contents, new Date());
  if (file.bytes.length > LARGEST_COPY_BYTES) {
    return {problem: 'backup.tooLarge'};
  }
  return outlet({...file, type: 'application/json'}).then(
    outcome => ({detail: outcome && `backup.${outcome}`}),
    ({phrase = 'backup.failed'}) => ({problem: phrase}),
  );
};
