import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {limitAsync} from 'es-toolkit/promise';

import {audioSlice} from './audio';
import {notificationSlice} from './dailyNotification';
import {launchSlice} from './launch';
import {noticeSlice} from './notice';
import {savedSlice} from './saved';

const reducer = combineSlices(
  audioSlice,
  launchSlice,
  notificationSlice,
  noticeSlice,
  savedSlice,
);

/** Gives `enqueue(task)`, which runs tasks one at a time, in order. */
const createQueue = () => limitAsync(task => task(), 1);

export function createStore() {
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {
          extraArgument: {
            enqueue: createQueue(),
            enqueueScheduling: createQueue(),
            // The records that the store mirrors, by key.
            mirrored: new Map(),
            // The faults that the user has been told of since launch.
            reported: new Set(),
            // The change that each notice's Undo button makes.
            undos: new WeakMap(),
          },
        },
        // In development these walk every note and collection on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The browser extension could otherwise read private notes.
    devTools: false,
  });
}
