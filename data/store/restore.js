import {pickText} from '../../device/picker';
import {language} from '../../logic/localization';
import {mergeNote} from '../../logic/mergeNote';
import {LONGEST_NOTE} from '../../logic/noteLimit';
import {Refusal} from '../../logic/refusal';
import {looksEmpty} from '../../logic/typedText';
import {aboutBook, bookHash} from '../hymnal/book';
import {LARGEST_COPY_BYTES, unpackCopy} from '../storage/copyFile';
import {readNotedNumbers} from '../storage/disk';
import {COPIED_RECORDS, noteRecord} from '../storage/records';
import {withUserData} from './backup';
import {noticeShown, withdrawNotice} from './notice';

const SUBJECT = 'restore';
// The summary names them all. A notice cannot scroll.
const MOST_NAMED = 10;

const problemShown = (phrase, values) =>
  noticeShown({
    phrase,
    values,
    isError: true,
    staysOpen: true,
    subject: SUBJECT,
  });

const isOfOtherBook = ({book: {title}}) => title && title !== aboutBook.title;

/**
 * What restoring does to the notes: its `writes`, how many of them are `joined`
 * to one of the device's, and the hymns whose note in the copy is `leftOut`.
 */
async function planNotes(copy, fetch) {
  const noted = new Set(await readNotedNumbers());
  const plan = {writes: [], joined: 0, leftOut: []};
  for (const {hymnNumber, ...note} of copy.notes) {
    const record = noteRecord(hymnNumber);
    const mine = (noted.has(hymnNumber) && (await fetch(record))?.body) || '';
    const body = mergeNote(mine, note.body, language);
    if (body === mine) {
      continue;
    }
    const isJoined = !looksEmpty(mine);
    if (body.length > LONGEST_NOTE || (isJoined && isOfOtherBook(copy))) {
      plan.leftOut.push(hymnNumber);
    } else {
      plan.writes.push([record, {...note, body}]);
      plan.joined += Number(isJoined);
    }
  }
  return plan;
}

function warningsFor(copy, leftOut) {
  const [ofBook, ofNotes] = isOfOtherBook(copy)
    ? ['restore.otherBook', 'restore.notesOfOtherBook']
    : [
        copy.book.hash !== bookHash && 'restore.otherEdition',
        'restore.notesTooLong',
      ];
  return [
    ofBook,
    copy.wasDamaged && 'restore.damaged',
    leftOut.length > 0 && ofNotes,
  ].filter(Boolean);
}

/**
 * Has the user pick a copy, calls `onPicked` once they have, and changes nothing.
 * Resolves to `{copy, warnings, joined, leftOut}`, or to null if they cancel or
 * it shows what is wrong. An old browser does not tell of cancelling.
 */
export const pickCopy = onPicked => async dispatch => {
  dispatch(withdrawNotice(SUBJECT));
  try {
    const text = await pickText(bytes => {
      onPicked();
      if (bytes > LARGEST_COPY_BYTES) {
        throw new Refusal('restore.tooLarge');
      }
    });
    if (text === null) {
      return null;
    }
    const copy = unpackCopy(text);
    const {ok, phrase, result} = await dispatch(
      withUserData((_, {fetch}) => planNotes(copy, fetch)),
    );
    if (!ok) {
      throw new Refusal(phrase);
    }
    const {joined, leftOut} = result;
    return {copy, warnings: warningsFor(copy, leftOut), joined, leftOut};
  } catch ({phrase = 'restore.unopened'}) {
    dispatch(problemShown(phrase));
    return null;
  }
};

// Each write only adds, so a restore that is cut off can simply be repeated.
const mergeCopy = copy =>
  withUserData(async (mine, {write, fetch, unread}) => {
    for (const record of COPIED_RECORDS) {
      if (!unread.includes(record)) {
        await write(record, record.merge(mine, copy));
      }
    }
    const {writes, leftOut} = await planNotes(copy, fetch);
    for (const [record, note] of writes) {
      await write(record, note);
    }
    return leftOut;
  });

export const restoreCopy = copy => async dispatch => {
  const {ok, result: leftOut} = await dispatch(mergeCopy(copy));
  if (!ok) {
    dispatch(problemShown('restore.unfinished'));
  } else if (leftOut.length > 0) {
    const named = leftOut.slice(0, MOST_NAMED).join(', ');
    const numbers = leftOut.length > MOST_NAMED ? `${named}…` : named;
    dispatch(problemShown('restore.doneBut', {numbers}));
  } else {
    dispatch(noticeShown({phrase: 'restore.done'}));
  }
};
