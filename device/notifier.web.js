import {dayOf} from '../logic/notificationPlan';
import {STORAGE_PREFIX} from './storagePrefix.web';

/** A browser has no alarms, so the page's own timers stand in for them. */
export const NOTIFIES_ONLY_WHILE_OPEN = true;

// A longer delay overflows, and the timer fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map();
let openHandler = null;

async function permissionFrom(ask) {
  if (!window.Notification) {
    return 'unsupported';
  }
  return (await ask()) === 'granted' ? 'granted' : 'denied';
}

async function show(title, options) {
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      openHandler?.(options.data);
    };
  } catch {
    // Chrome on Android lets only the service worker show a notification.
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, options);
  }
}

/** Sets this window's timer for `day`. With no notification, it only clears it. */
function setTimer(day, notification) {
  clearTimeout(timers.get(day));
  timers.delete(day);
  if (notification) {
    const {date, title, ...options} = notification;
    const delay = date - Date.now();
    const next = () => {
      // A device that has slept for days fires all of their timers as it wakes.
      const isToday = day === dayOf(new Date());
      if (delay > LONGEST_TIMER_MS) {
        setTimer(day, notification);
      } else if (isToday) {
        show(title, {...options, tag: STORAGE_PREFIX + day});
      }
    };
    timers.set(day, setTimeout(next, Math.min(delay, LONGEST_TIMER_MS)));
  }
}

// Every open window keeps the same timers, so that turning it off in one stops
// them all. Their notifications share a tag, and so show as one. Safari has no
// channel before 15.4, and there a window catches up when it is returned to.
const otherWindows =
  window.BroadcastChannel &&
  new window.BroadcastChannel(`${STORAGE_PREFIX}notifications`);
otherWindows?.addEventListener('message', ({data}) =>
  setTimer(data.day, data.notification),
);

function setTimerInEveryWindow(day, notification) {
  setTimer(day, notification);
  otherWindows?.postMessage({day, notification});
}

export const notifier = {
  requestPermission: () =>
    permissionFrom(() => Notification.requestPermission()),
  readPermission: () => permissionFrom(() => Notification.permission),
  mayBeLate: async () => false,

  schedule: async (date, title, body, data) =>
    setTimerInEveryWindow(dayOf(date), {date, title, body, data}),
  scheduledDays: async () => [...timers.keys()],
  cancel: async days => days.forEach(day => setTimerInEveryWindow(day, null)),
  cancelAll: () => notifier.cancel([...timers.keys()]),

  onOpen(handler) {
    const onWorkerMessage = ({data}) =>
      data.tappedNotification && handler(data.tappedNotification);
    openHandler = handler;
    navigator.serviceWorker?.addEventListener('message', onWorkerMessage);
    return () => {
      openHandler = null;
      navigator.serviceWorker?.removeEventListener('message', onWorkerMessage);
    };
  },
};
