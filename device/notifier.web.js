// The browser's notifications, which can be timed only while the page is open.

// A longer delay overflows, and the timer fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map();
let openHandler = null;

const verdict = permission => (permission === 'granted' ? 'granted' : 'denied');

function show(title, body, payload) {
  const notification = new Notification(title, {body, data: payload});
  notification.onclick = () => {
    window.focus();
    notification.close();
    openHandler?.(payload);
  };
}

export const notifier = {
  requestPermission: async () =>
    verdict(await window.Notification?.requestPermission()),
  readPermission: async () => verdict(window.Notification?.permission),

  async schedule(date, title, body, payload) {
    const day = date.toDateString();
    const delay = date - Date.now();
    const next = () =>
      delay > LONGEST_TIMER_MS
        ? notifier.schedule(date, title, body, payload)
        : show(title, body, payload);
    clearTimeout(timers.get(day));
    timers.set(day, setTimeout(next, Math.min(delay, LONGEST_TIMER_MS)));
  },

  async cancelAll() {
    timers.forEach(timer => clearTimeout(timer));
    timers.clear();
  },

  onOpen(handler) {
    openHandler = handler;
    return () => {
      openHandler = null;
    };
  },
};
