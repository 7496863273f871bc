// Stand-ins for the Notifier, the Player and the audio files.
import {dayOf} from '../logic/notificationPlan';

export const notifier = {
  requestPermission: async () => notifier.permission,
  readPermission: async () => notifier.permission,
  mayBeLate: async () => false,
  async schedule(date, title, body, payload) {
    await notifier.cancel([dayOf(date)]);
    notifier.scheduled.push({date, title, body, payload});
  },
  scheduledDays: async () => notifier.scheduled.map(({date}) => dayOf(date)),
  async cancel(days) {
    notifier.scheduled = notifier.scheduled.filter(
      ({date}) => date > new Date() && !days.includes(dayOf(date)),
    );
  },
  async cancelAll() {
    notifier.scheduled = [];
  },
  onOpen(handler) {
    notifier.tap = handler;
    return () => {};
  },
};

export const player = {
  prepare() {},
  play: async () => player.emit({status: 'playing'}),
  pause: async () => player.emit({status: 'paused'}),
  stop: jest.fn(async () => {}),
  onStatus(handler) {
    player.emit = handler;
  },
};

/** An empty cache on a phone in airplane mode, unless a test adds `files`. */
export const audioFiles = {
  list: async () => audioFiles.files,
  download: () => ({
    finished: Promise.reject(new Error('offline')),
    cancel() {},
  }),
  remove: async () => {},
  uriOf: async name => `file:///cache/${name}`,
  isOutOfSpace: async () => false,
};

export function resetDevice() {
  Object.assign(notifier, {permission: 'granted', scheduled: []});
  audioFiles.files = [];
  player.stop.mockClear();
}
