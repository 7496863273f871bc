// What the user is told when storage fails, hangs or holds damaged data.
import {Refusal} from '../../logic/refusal';
import {withTimeLimit} from '../../logic/timeLimit';
import {noticeShown, withdrawNotice, selectNotice} from './notice';

const LONGEST_ACCESS_MS = 5000;

/**
 * Runs one read or write of a record, and refuses with `phrase` if it hangs.
 * A success, however late, takes that record's error off the screen.
 */
export async function watched(dispatch, phrase, {key}, access) {
  const subject = `${phrase} ${key}`;
  const accessing = access().then(result => {
    dispatch(withdrawNotice(subject));
    return result;
  });
  try {
    return await withTimeLimit(
      LONGEST_ACCESS_MS,
      accessing,
      () => new Refusal(phrase),
    );
  } catch (error) {
    throw Object.assign(error, {subject});
  }
}

/**
 * Runs `job`, and shows its Refusal: never if `quiet`, and with `once`, which is
 * for writes that the user did not ask for, one time in a launch.
 */
export const outcomeOf =
  (job, {quiet, once} = {}) =>
  async (dispatch, _, {reported}) => {
    try {
      return {ok: true, result: await job()};
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const {phrase, subject} = error;
      if (!quiet && !(once && reported.has(subject))) {
        reported.add(subject);
        dispatch(noticeShown({phrase, subject, isError: true}));
      }
      return {ok: false, phrase};
    }
  };

/** Names a damaged record, after any that the message on screen names. */
export const reportDamage =
  record =>
  (dispatch, getState, {reported}) => {
    const phrase = 'storage.damaged';
    const subject = `${phrase} ${record.key}`;
    if (!reported.has(subject)) {
      reported.add(subject);
      const named = selectNotice(getState())?.titles ?? [];
      const titles = [...new Set([...named, record.title()])];
      const values = {what: titles.join(', ')};
      dispatch(
        noticeShown({phrase, values, titles, isError: true, staysOpen: true}),
      );
    }
  };
