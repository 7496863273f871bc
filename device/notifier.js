import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import {DAILY_HYMN_LABEL} from '../logic/dailyHymn';
import {dayOf} from '../logic/notificationPlan';

export const NOTIFIES_ONLY_WHILE_OPEN = false;

const CHANNEL = {
  id: 'daily-hymn',
  name: DAILY_HYMN_LABEL,
  visibility: AndroidVisibility.PUBLIC,
};

const reportedTaps = new Set();
let heldTap = null;
let openHandler = null;

/**
 * One tap can arrive both as an event and as the initial notification, so a
 * repeat is ignored. It is held until there is a screen to open its hymn.
 */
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
const alarmType = async () =>
  (await notifier.mayBeLate())
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

export const notifier = {
  /** Both resolve to 'granted' or 'denied'. Only the first may prompt. */
  requestPermission: () =>
    notifee
      .requestPermission({badge: false, carPlay: false})
      .then(permissionIn),
  readPermission: () => notifee.getNotificationSettings().then(permissionIn),

  /** Whether Android denies exact alarms, as it does by default from version 14. */
  async mayBeLate() {
    const {android} = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.ENABLED;
  },
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  /** Takes the place of any notification for the same calendar day. */
  async schedule(date, title, body, {hymnNumber}) {
    const timestamp = date.getTime();
    const notification = {
      id: dayOf(date),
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

  /** Resolves to the `dayOf` each notification that has yet to be shown. */
  scheduledDays: () => notifee.getTriggerNotificationIds(),
  cancel: days => notifee.cancelTriggerNotifications(days),
  cancelAll: () => notifee.cancelTriggerNotifications(),

  /** Calls `handler({hymnNumber})` once for each tap. Gives a way to stop. */
  onOpen(handler) {
    openHandler = handler;
    deliverTap();
    notifee.getInitialNotification().then(
      initial => initial && reportTap(initial.notification),
      // A failure here can be ignored, since the tap also comes as an event.
      () => {},
    );
    return () => {
      openHandler = null;
    };
  },
};
