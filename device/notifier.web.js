import {dayOf} from '../logic/notificationPlan';
import {STORAGE_PREFIX} from './storagePrefix.web';

/** A browser has no alarms, so the page's own timer stands in for them. */
export const NOTIFIES_ONLY_WHILE_OPEN = true;

const MINUTE_MS = 60000;

const scheduled = new Map();
let timer;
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

// A timer cannot tell how long the device has slept, so this reads the clock at
// each minute, and never looks at any day but today.
function showIfDue() {
  const day = dayOf(new Date());
  const {date, title, ...options} = scheduled.get(day) ?? {};
  if (date <= Date.now()) {
    scheduled.delete(day);
    show(title, {...options, tag: STORAGE_PREFIX + day});
  }
  clearTimeout(timer);
  if (scheduled.size > 0) {
    timer = setTimeout(showIfDue, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
}

/** With no notification, it only clears the day. */
function setDay({day, notification}) {
  scheduled.delete(day);
  if (notification) {
    scheduled.set(day, notification);
    showIfDue();
  }
}

// Every open window keeps the same schedule, so that turning it off in one stops
// them all. Their notifications share a tag, and so show as one. Safari has no
// channel before 15.4, and there a window catches up when it is returned to.
const otherWindows =
  window.BroadcastChannel &&
  new window.BroadcastChannel(`${STORAGE_PREFIX}notifications`);
otherWindows?.addEventListener('message', ({data}) => setDay(data));

function setInEveryWindow(day, notification) {
  setDay({day, notification});
  otherWindows?.postMessage({day, notification});
}

export const notifier = {
  requestPermission: () =>
    permissionFrom(() => Notification.requestPermission()),
  readPermission: () => permissionFrom(() => Notification.permission),
  mayBeLate: async () => false,

  schedule: async (date, title, body, data) =>
    setInEveryWindow(dayOf(date), {date, title, body, data}),
  scheduledDays: async () => [...scheduled.keys()],
  cancel: async days => days.forEach(day => setInEveryWindow(day, null)),
  cancelAll: () => notifier.cancel([...scheduled.keys()]),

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
