// What the user is told when storage fails, hangs or holds damaged data.
import {withTimeout} from 'es-toolkit/promise';

import {Refusal} from '../../logic/refusal';
import {noticeShown, withdrawNotice, selectNotice} from './notice';

const LONGEST_ACCESS_MS = 5000;

/**
 * Runs one read or write of a record, and refuses with `phrase` if it fails or
 * hangs. A success, however late, takes that record's error off the screen.
 */
export function watched(dispatch, phrase, {key}, access) {
  const subject = `${phrase} ${key}`;
  async function attempt() {
    const result = await access();
    dispatch(withdrawNotice(subject));
    return result;
  }
  return withTimeout(attempt, LONGEST_ACCESS_MS).catch(cause => {
    throw Object.assign(new Refusal(cause.phrase ?? phrase, cause), {subject});
  });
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
      // Only storage's own faults have a subject. One may come as a page is left.
      const follows = Boolean(subject);
      if (!quiet && !(once && reported.has(subject))) {
        reported.add(subject);
        dispatch(noticeShown({phrase, subject, follows, isError: true}));
      }
      return {ok: false, phrase};
    }
  };

const DAMAGE = {
  phrase: 'storage.damaged',
  isError: true,
  follows: true,
  staysOpen: true,
};

/** Names a damaged record, after any that the message on screen names. */
export const reportDamage =
  record =>
  (dispatch, getState, {reported}) => {
    const subject = `${DAMAGE.phrase} ${record.key}`;
    if (!reported.has(subject)) {
      reported.add(subject);
      const named = selectNotice(getState())?.titles ?? [];
      const titles = [...new Set([...named, record.title()])];
      const values = {what: titles.join(', ')};
      dispatch(noticeShown({...DAMAGE, values, titles}));
    }
  };
