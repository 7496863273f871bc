// Notifee's native module, with the system's permission, alarms and tray.
import {bridge, delay, EVENT_SOURCE, nativeError} from './bridge';

const EVENT = 'app.notifee.notification-event';
const PRESS = 1;
const EXACT_ALARM_TYPES = [2, 3, 4];
const MOST_PENDING = {android: 50, ios: 64};
const ANDROID_DELETE_MS = 20;
const STATUSES = {undecided: -1, denied: 0, granted: 1};

let triggers;
let initialTap;

const byTime = (a, b) => a.trigger.timestamp - b.trigger.timestamp;
const isDue = ({trigger}) =>
  trigger.timestamp + notifications.lateByMs <= Date.now();

export const notifications = {
  reset() {
    triggers = new Map();
    initialTap = null;
    Object.assign(notifications, {
      permission: 'undecided',
      /** Resolves to what the user answers to the system's prompt. */
      prompt: async () => 'granted',
      allowsExactAlarms: false,
      isChannelBlocked: false,
      canSchedule: true,
      channels: new Map(),
      /** How long the phone takes to store each trigger. */
      schedulingMs: 0,
      /** How long after its time each alarm goes off. */
      lateByMs: 0,
      isShowingAlarmSettings: false,
    });
  },

  /** Each `{notification, trigger}` that is still to come, soonest first. */
  pending: () =>
    [...triggers.values()].filter(entry => !isDue(entry)).sort(byTime),

  /** The notifications whose time has come. */
  delivered: () =>
    [...triggers.values()].filter(isDue).map(entry => entry.notification),

  /** A tap, while the app is 'killed', in the 'background' or 'open'. */
  tap(notification, appIs) {
    const detail = {notification, pressAction: {id: 'default'}};
    if (bridge.os === 'android' && notification.android.pressAction) {
      initialTap = detail;
    }
    notifications.report({type: PRESS, detail}, appIs);
  },

  report(event, appIs) {
    if (bridge.os === 'ios') {
      // Events wait a second, by when a tap has brought the app forward.
      bridge.emit(EVENT, event, appIs === 'killed' ? 2000 : 1000);
    } else if (appIs === 'open') {
      bridge.emit(EVENT, event);
    } else {
      const {AppRegistry} = require('react-native');
      setTimeout(() => AppRegistry.startHeadlessTask(1, EVENT, event));
    }
  },
};

async function getNotificationSettings() {
  const authorizationStatus = STATUSES[notifications.permission];
  return bridge.os === 'ios'
    ? {authorizationStatus, ios: {}}
    : {
        authorizationStatus: Math.max(authorizationStatus, STATUSES.denied),
        android: {alarm: Number(notifications.allowsExactAlarms)},
      };
}

const isDroppedByAndroid = ({android}, {alarmManager}) =>
  !notifications.channels.has(android.channelId) ||
  (EXACT_ALARM_TYPES.includes(alarmManager?.type) &&
    !notifications.allowsExactAlarms);

const pendingIds = () =>
  notifications.pending().map(({notification}) => notification.id);

/** Cancels all, or only `ids`. Android answers before it has deleted them. */
async function cancel(ids) {
  const remove = () => (ids ?? pendingIds()).forEach(id => triggers.delete(id));
  if (bridge.os === 'android') {
    setTimeout(remove, ANDROID_DELETE_MS);
  } else {
    remove();
  }
}

export const NotifeeApiModule = {
  ...EVENT_SOURCE,
  ANDROID_API_LEVEL: 36,
  getNotificationSettings,
  async requestPermission() {
    if (notifications.permission === 'undecided') {
      notifications.permission = await notifications.prompt();
    }
    return getNotificationSettings();
  },
  async openAlarmPermissionSettings() {
    notifications.isShowingAlarmSettings = true;
  },
  async createChannel(channel) {
    notifications.channels.set(channel.id, channel);
  },
  isChannelBlocked: async () => notifications.isChannelBlocked,

  async createTriggerNotification(notification, trigger) {
    if (notifications.schedulingMs) {
      await delay(notifications.schedulingMs);
    }
    if (!notifications.canSchedule) {
      throw nativeError('unknown');
    }
    const isDropped =
      notifications.pending().length >= MOST_PENDING[bridge.os] ||
      (bridge.os === 'android' && isDroppedByAndroid(notification, trigger));
    if (!isDropped) {
      triggers.set(notification.id, {notification, trigger});
    }
  },
  getTriggerNotificationIds: async () => pendingIds(),
  cancelTriggerNotifications: cancel,
  cancelTriggerNotificationsWithIds: cancel,
  cancelAllNotificationsWithIds: cancel,
  async getInitialNotification() {
    const tap = initialTap;
    initialTap = null;
    return tap;
  },
};
