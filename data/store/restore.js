import {pickText} from '../../device/picker';
import {joinCollections, splitCollections} from '../../logic/collections';
import {
  mergeCollections,
  mergeFavorites,
  mergeHistory,
  mergeSettings,
} from '../../logic/merge';
import {Refusal} from '../../logic/refusal';
import {aboutBook, bookHash} from '../hymnal/book';
import {LARGEST_COPY_BYTES, unpackCopy} from '../storage/copyFile';
import {readNotedNumbers} from '../storage/disk';
import {
  COLLECTIONS,
  FAVORITES,
  HISTORY,
  ITEMS,
  noteRecord,
  SETTINGS,
} from '../storage/records';
import {withUserData} from './backup';
import {noticeShown, withdrawNotice} from './notice';

const SUBJECT = 'restore';

const problemShown = phrase =>
  noticeShown({phrase, isError: true, staysOpen: true, subject: SUBJECT});

function checkSize(bytes) {
  if (bytes > LARGEST_COPY_BYTES) {
    throw new Refusal('restore.tooLarge');
  }
}

function bookWarning({title, hash}) {
  if (title && title !== aboutBook.title) {
    return 'restore.otherBook';
  }
  return hash !== bookHash && 'restore.otherEdition';
}

const countDifferingNotes = notes =>
  withUserData(async ({fetch}) => {
    const bodyOf = new Map(notes.map(note => [note.hymnNumber, note.body]));
    let count = 0;
    for (const number of await readNotedNumbers()) {
      const mine = bodyOf.has(number) && (await fetch(noteRecord(number)));
      if (mine && mine.body !== bodyOf.get(number)) {
        count += 1;
      }
    }
    return count;
  });

/**
 * Has the user pick a copy, and changes nothing. Resolves to `{copy, warnings,
 * differingNotes}`, or to null if they cancel or it shows what is wrong.
 */
export const pickCopy = () => async dispatch => {
  dispatch(withdrawNotice(SUBJECT));
  try {
    const text = await pickText(checkSize);
    if (text === null) {
      return null;
    }
    const copy = unpackCopy(text);
    const {ok, phrase, result} = await dispatch(
      countDifferingNotes(copy.notes),
    );
    if (!ok) {
      throw new Refusal(phrase);
    }
    const warnings = [
      bookWarning(copy.book),
      copy.wasDamaged && 'restore.damaged',
    ];
    return {copy, warnings: warnings.filter(Boolean), differingNotes: result};
  } catch ({phrase = 'restore.unopened'}) {
    dispatch(problemShown(phrase));
    return null;
  }
};

// Each write only adds, so a restore that is cut off can simply be repeated.
const mergeCopy = (copy, replacesNotes) =>
  withUserData(async ({read, write, fetch}) => {
    const mine = joinCollections(read(COLLECTIONS), read(ITEMS));
    const merged = splitCollections(mergeCollections(mine, copy.collections));
    await write(ITEMS, merged.items);
    await write(COLLECTIONS, merged.collections);
    await write(FAVORITES, mergeFavorites(read(FAVORITES), copy.favorites));
    await write(HISTORY, mergeHistory(read(HISTORY), copy.history));
    await write(
      SETTINGS,
      mergeSettings(read(SETTINGS), copy.settings, SETTINGS.empty),
    );
    for (const {hymnNumber, ...note} of copy.notes) {
      const record = noteRecord(hymnNumber);
      const present = await fetch(record);
      if (!present || (replacesNotes && present.body !== note.body)) {
        await write(record, note);
      }
    }
  });

/** Where a note differs, the device's stays unless `replacesNotes`. */
export const restoreCopy = (copy, replacesNotes) => async dispatch => {
  const {ok} = await dispatch(mergeCopy(copy, replacesNotes));
  dispatch(
    ok
      ? noticeShown({phrase: 'restore.done'})
      : problemShown('restore.unfinished'),
  );
};
