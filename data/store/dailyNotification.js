import {createSlice} from '@reduxjs/toolkit';

import {notifier} from '../../device/notifier';
import {DAILY_HYMN_LABEL} from '../../logic/dailyHymn';
import {notificationDates} from '../../logic/notificationPlan';
import {hymnOfTheDay} from '../hymnal/book';
import {SETTINGS} from '../storage/records';
import {errorShown} from './notice';
import {selectIsLoaded} from './saved';
import {changeSettings, selectSettings} from './settings';

export const permissionSlice = createSlice({
  name: 'isPermissionDenied',
  initialState: false,
  reducers: {permissionRead: (_, {payload}) => payload === 'denied'},
});

const {permissionRead} = permissionSlice.actions;

export const selectIsPermissionDenied = state => state.isPermissionDenied;

const showFailure = dispatch => () => {
  dispatch(errorShown('notification.failed'));
};

/** Changes take turns, so that overlapping ones leave exactly one schedule. */
const inTurn =
  change =>
  (dispatch, getState, {enqueueScheduling}) =>
    enqueueScheduling(() => change(dispatch, getState)).catch(
      showFailure(dispatch),
    );

async function scheduleAhead(state) {
  for (const date of notificationDates(
    new Date(),
    selectSettings(state).notifyTime,
  )) {
    const {number, title} = hymnOfTheDay(date);
    await notifier.schedule(date, DAILY_HYMN_LABEL, `${number} · ${title}`, {
      hymnNumber: number,
    });
  }
}

async function saveAndReschedule(changes, dispatch, getState) {
  const {ok} = await dispatch(changeSettings(changes));
  if (ok) {
    await notifier.cancelAll();
    if (selectSettings(getState()).notifyEnabled) {
      await scheduleAhead(getState());
    }
  }
}

const changeSchedule = changes =>
  inTurn((dispatch, getState) =>
    saveAndReschedule(changes, dispatch, getState),
  );

// The prompt takes no turn, since it may never be answered.
const turnOn = () => dispatch =>
  notifier.requestPermission().then(permission => {
    dispatch(permissionRead(permission));
    if (permission === 'granted') {
      return dispatch(changeSchedule({notifyEnabled: true}));
    }
  }, showFailure(dispatch));

export const setNotifyEnabled = notifyEnabled =>
  notifyEnabled ? turnOn() : changeSchedule({notifyEnabled});

export const setNotifyTime = notifyTime => changeSchedule({notifyTime});

/** Tops the schedule up to 30 days, at launch and on each return to the app. */
export const refillNotifications = () =>
  inTurn(async (dispatch, getState) => {
    if (!selectIsLoaded(getState(), SETTINGS)) {
      return;
    }
    const {notifyEnabled} = selectSettings(getState());
    if (notifyEnabled || selectIsPermissionDenied(getState())) {
      dispatch(permissionRead(await notifier.readPermission()));
    }
    if (!notifyEnabled) {
      // The app may have been killed between saving "off" and cancelling.
      await notifier.cancelAll();
    } else if (selectIsPermissionDenied(getState())) {
      await saveAndReschedule({notifyEnabled: false}, dispatch, getState);
    } else {
      // No cancelling here: an inexact alarm for today may be late but pending.
      await scheduleAhead(getState());
    }
  });
