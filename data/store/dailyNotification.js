// Two things are stored. NOTIFY_WANTED is what the user asked for, and the setting
// `notifyEnabled` is whether it has come true. While they differ, each launch
// and each return to the app tries again.
import {createSlice} from '@reduxjs/toolkit';

import {notifier} from '../../device/notifier';
import {isAnyDayScheduled, scheduleAhead} from '../notificationSchedule';
import {NOTIFY_WANTED, SETTINGS} from '../storage/records';
import {noticeShown, withdrawNotice} from './notice';
import {
  changeSaved,
  loadSaved,
  selectIsLoaded,
  selectSaved,
  updateSaved,
} from './saved';
import {changeSettings, selectSettings} from './settings';

const FAILURE = {
  phrase: 'notification.failed',
  isError: true,
  subject: 'notification',
};

// `obstacle` is what keeps it off: 'denied', 'unsupported' or 'failed'.
export const notificationSlice = createSlice({
  name: 'notification',
  initialState: {obstacle: null, mayBeLate: false},
  reducers: {statusFound: (state, {payload}) => Object.assign(state, payload)},
});

const {statusFound} = notificationSlice.actions;

export const selectNotificationStatus = state => state.notification;

const showFailure = dispatch => () => {
  dispatch(noticeShown(FAILURE));
};

/** Runs changes one at a time, so that overlapping ones leave one schedule. */
const inTurn =
  change =>
  (dispatch, _, {enqueueScheduling}) =>
    enqueueScheduling(() => dispatch(change)).catch(showFailure(dispatch));

/** Saves the toggle. If that leaves it off, even by failing, nothing may arrive. */
const saveToggle =
  ({isWanted, isOn}, options) =>
  async (dispatch, getState) => {
    const save = async ({read, write}) => {
      await write(NOTIFY_WANTED, isWanted || null);
      if (read(SETTINGS).notifyEnabled !== isOn) {
        await write(SETTINGS, {...read(SETTINGS), notifyEnabled: isOn});
      }
    };
    await dispatch(changeSaved([NOTIFY_WANTED, SETTINGS], save, options));
    if (!selectSettings(getState()).notifyEnabled) {
      await notifier.cancelAll();
    }
  };

/** Resolves to 'failed' if no day is scheduled afterwards, and else to null. */
const tryToSchedule =
  (time, {isNewTime, quiet}) =>
  async dispatch => {
    try {
      await scheduleAhead(time, isNewTime);
      dispatch(withdrawNotice(FAILURE.subject));
      return null;
    } catch {
      if (!quiet) {
        dispatch(noticeShown(FAILURE));
      }
      return (await isAnyDayScheduled(time)) ? null : 'failed';
    }
  };

/**
 * Makes the schedule what the user wants, as far as the system allows, and sets
 * the toggle to the result. `answer` is the permission that a prompt just gave.
 */
const updateSchedule =
  ({answer, isNewTime} = {}) =>
  async (dispatch, getState) => {
    await dispatch(loadSaved([NOTIFY_WANTED], {quiet: true}));
    const state = getState();
    if (!selectIsLoaded(state, SETTINGS)) {
      return;
    }
    const {notifyEnabled, notifyTime} = selectSettings(state);
    if (!notifyEnabled && !selectSaved(state, NOTIFY_WANTED)) {
      // The app may have been killed between saving "off" and cancelling.
      return notifier.cancelAll();
    }

    // Someone who refused long ago is not told so again at every launch.
    const wasToldToAllow =
      selectNotificationStatus(state).obstacle === 'denied';
    const quiet = !answer && !notifyEnabled && !wasToldToAllow;
    const permission = answer ?? (await notifier.readPermission());
    const obstacle =
      permission === 'granted'
        ? await dispatch(tryToSchedule(notifyTime, {isNewTime, quiet}))
        : permission;
    if (!obstacle || !quiet) {
      dispatch(statusFound({obstacle, mayBeLate: await notifier.mayBeLate()}));
      await dispatch(saveToggle({isWanted: true, isOn: !obstacle}, {quiet}));
    }
  };

// The system's prompt may never be answered, so it waits outside the queue,
// where it cannot hold up other changes.
const turnOn = () => dispatch => {
  dispatch(updateSaved(NOTIFY_WANTED, () => true));
  return notifier
    .requestPermission()
    .then(
      answer => dispatch(inTurn(updateSchedule({answer}))),
      showFailure(dispatch),
    );
};

export const setNotifyEnabled = isOn =>
  isOn ? turnOn() : inTurn(saveToggle({isWanted: false, isOn}));

export const setNotifyTime = notifyTime =>
  inTurn(async dispatch => {
    const {ok} = await dispatch(changeSettings({notifyTime}));
    if (ok) {
      await dispatch(updateSchedule({isNewTime: true}));
    }
  });

/** Tops the schedule up to 30 days, at launch and on each return to the app. */
export const refillNotifications = () => inTurn(updateSchedule());
