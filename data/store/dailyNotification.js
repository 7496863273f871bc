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

/** Changes take turns, so that overlapping ones leave exactly one schedule. */
const inTurn =
  change =>
  (dispatch, getState, {enqueueScheduling}) =>
    enqueueScheduling(() => change(dispatch, getState)).catch(() => {
      dispatch(errorShown('notification.failed'));
    });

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

export const setNotifyEnabled = notifyEnabled =>
  inTurn(async (dispatch, getState) => {
    if (notifyEnabled) {
      dispatch(permissionRead(await notifier.requestPermission()));
    }
    if (!notifyEnabled || !selectIsPermissionDenied(getState())) {
      await saveAndReschedule({notifyEnabled}, dispatch, getState);
    }
  });

export const setNotifyTime = notifyTime =>
  inTurn((dispatch, getState) =>
    saveAndReschedule({notifyTime}, dispatch, getState),
  );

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
