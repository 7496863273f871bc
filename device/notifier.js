import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import {DAILY_HYMN_LABEL} from '../logic/dailyHymn';

const CHANNEL = {
  id: 'daily-hymn',
  name: DAILY_HYMN_LABEL,
  visibility: AndroidVisibility.PUBLIC,
};

const reportedTaps = new Set();
let heldTap = null;
let openHandler = null;

/** One tap can arrive by two routes, and before the app is ready for it. */
function reportTap({data}) {
  if (!reportedTaps.has(data.dueAt)) {
    reportedTaps.add(data.dueAt);
    heldTap = {hymnNumber: Number(data.hymnNumber)};
    deliverTap();
  }
}

function deliverTap() {
  if (heldTap && openHandler) {
    const payload = heldTap;
    heldTap = null;
    openHandler(payload);
  }
}

/** Must run from index.js, since a tap can come before any screen exists. */
export function listenForTaps() {
  const onEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

async function permissionIn({authorizationStatus}) {
  const isAllowed =
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id));
  return isAllowed ? 'granted' : 'denied';
}

/** Android silently drops an exact alarm unless the user has allowed them. */
async function alarmType() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export const notifier = {
  /** Both resolve to 'granted' or 'denied'. Only the first may prompt. */
  requestPermission: () =>
    notifee
      .requestPermission({badge: false, carPlay: false})
      .then(permissionIn),
  readPermission: () => notifee.getNotificationSettings().then(permissionIn),

  /** Takes the place of any notification for the same calendar day. */
  async schedule(date, title, body, {hymnNumber}) {
    const timestamp = date.getTime();
    const notification = {
      id: date.toDateString(),
      title,
      body,
      data: {hymnNumber: String(hymnNumber), dueAt: String(timestamp)},
      android: {
        channelId: await notifee.createChannel(CHANNEL),
        pressAction: {id: 'default'},
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PUBLIC,
      },
    };
    const alarmManager = {type: await alarmType()};
    try {
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager,
      });
    } catch (error) {
      // The library throws for a time that has just passed, which is no fault.
      if (timestamp > Date.now()) {
        throw error;
      }
    }
  },

  cancelAll: () => notifee.cancelTriggerNotifications(),

  /** Calls `handler({hymnNumber})` once for each tap. Gives a way to stop. */
  onOpen(handler) {
    openHandler = handler;
    deliverTap();
    notifee.getInitialNotification().then(
      initial => initial && reportTap(initial.notification),
      // The tap usually comes as an event as well.
      () => {},
    );
    return () => {
      openHandler = null;
    };
  },
};
