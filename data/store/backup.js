import {sendFile} from '../../device/share';
import {joinCollections} from '../../logic/collections';
import {aboutBook, bookHash} from '../hymnal/book';
import {LARGEST_COPY_BYTES, packCopy} from '../storage/copyFile';
import {readNotedNumbers, readSetAside} from '../storage/disk';
import {
  COLLECTIONS,
  FAVORITES,
  HISTORY,
  ITEMS,
  noteRecord,
  SETTINGS,
} from '../storage/records';
import {changeSaved} from './saved';

/** A turn in the queue with all that a copy holds but the notes. It shows no error. */
export const withUserData = task =>
  changeSaved([SETTINGS, HISTORY, FAVORITES, COLLECTIONS, ITEMS], task, {
    quiet: true,
  });

/** Its result is whether there are notes, or damaged text that may hold one. */
export const findPrivateData = () =>
  withUserData(
    async () =>
      (await readNotedNumbers()).length > 0 ||
      Object.keys(await readSetAside()).length > 0,
  );

/** Its result is whether there is any favorite, collection or note. */
export const findOwnData = () =>
  withUserData(async ({read}) =>
    [read(FAVORITES), read(COLLECTIONS), await readNotedNumbers()].some(
      list => list.length > 0,
    ),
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

/** Sends a copy out. Resolves to a phrase to show, as `{detail}` or `{problem}`. */
export const saveCopy = hasNotes => async dispatch => {
  const {ok, result: contents} = await dispatch(
    withUserData(async ({read, fetch}) => ({
      // The book may be damaged, and then a copy matters most.
      book: {title: aboutBook?.title, hash: bookHash},
      settings: read(SETTINGS),
      history: read(HISTORY),
      favorites: read(FAVORITES),
      collections: joinCollections(read(COLLECTIONS), read(ITEMS)),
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
  return sendFile({...file, type: 'application/json'}).then(
    way => ({
      detail: way === 'downloaded' ? 'backup.downloaded' : 'backup.purpose',
    }),
    () => ({problem: 'backup.failed'}),
  );
};
