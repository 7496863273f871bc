// The real notifier and Notifee's JavaScript, over a fake native module.
import {notifications, startOn, SYSTEMS} from '../../jest/native';

const at = (day, hour) => new Date(2027, 0, day, hour);
const pendingTimes = () =>
  notifications.pending().map(({trigger}) => new Date(trigger.timestamp));

let notifier;

function start(os) {
  startOn(os);
  const adapter = require('../../device/notifier');
  adapter.listenForTaps();
  notifier = adapter.notifier;
}

const schedule = (date, hymnNumber = 45) =>
  notifier.schedule(date, 'Himno del día', `${hymnNumber} · Título`, {
    hymnNumber,
  });

describe.each(SYSTEMS)('on %s', os => {
  beforeEach(() => start(os));

  test.each(['granted', 'denied'])(
    'reading the permission does not prompt, and asking gives %s',
    async answer => {
      notifications.prompt = jest.fn(async () => answer);
      expect(await notifier.readPermission()).toBe('denied');
      expect(notifications.prompt).not.toHaveBeenCalled();
      expect(await notifier.requestPermission()).toBe(answer);
      expect(await notifier.readPermission()).toBe(answer);
    },
  );

  test('a day has one notification, and cancelling leaves none', async () => {
    await schedule(at(11, 8));
    await schedule(at(12, 8));
    await schedule(at(11, 9), 12);
    expect(pendingTimes()).toEqual([at(11, 9), at(12, 8)]);
    expect(notifications.pending()[0].notification).toMatchObject({
      title: 'Himno del día',
      body: '12 · Título',
    });
    await notifier.cancelAll();
    await jest.runAllTimersAsync();
    expect(pendingTimes()).toEqual([]);
  });

  test('a time that has just passed is skipped, but other faults reject', async () => {
    await schedule(new Date());
    expect(notifications.delivered()).toEqual([]);
    await expect(notifier.schedule(at(11, 8), 7, '', {})).rejects.toThrow(
      'title',
    );
  });

  describe('a tap', () => {
    const onOpen = jest.fn();
    const letEventsArrive = () => jest.advanceTimersByTimeAsync(3000);
    let first;
    let second;

    beforeEach(async () => {
      onOpen.mockClear();
      await schedule(at(11, 8), 45);
      await schedule(at(12, 8), 300);
      jest.setSystemTime(at(12, 9));
      [first, second] = notifications.delivered();
    });

    test.each([
      ['before', 0],
      ['after', 3000],
    ])(
      'on a killed app opens once, with the screens ready %s its event',
      async (_, launchMs) => {
        start(os);
        notifications.tap(first, 'killed');
        setTimeout(() => notifier.onOpen(onOpen), launchMs);
        await letEventsArrive();
        expect(onOpen.mock.calls).toEqual([[{hymnNumber: 45}]]);
      },
    );

    test.each(['background', 'open'])(
      'on an app that is %s opens once, even if the screens are rebuilt',
      async appIs => {
        const stop = notifier.onOpen(onOpen);
        notifications.tap(first, appIs);
        await letEventsArrive();
        stop();
        notifier.onOpen(onOpen);
        await letEventsArrive();
        expect(onOpen.mock.calls).toEqual([[{hymnNumber: 45}]]);

        notifications.tap(second, appIs);
        await letEventsArrive();
        expect(onOpen.mock.calls.slice(1)).toEqual([[{hymnNumber: 300}]]);
      },
    );

    test('is not a dismissal or a delivery', async () => {
      const {EventType} = require('@notifee/react-native');
      notifier.onOpen(onOpen);
      for (const type of [EventType.DISMISSED, EventType.DELIVERED]) {
        notifications.report({type, detail: {notification: first}}, 'killed');
      }
      await letEventsArrive();
      expect(onOpen).not.toHaveBeenCalled();
    });
  });
});

describe('on Android alone', () => {
  beforeEach(() => start('android'));

  test.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms allowed: %s, the alarm is %s', async (allows, type) => {
    const {AlarmType} = require('@notifee/react-native');
    notifications.allowsExactAlarms = allows;
    await schedule(at(11, 8));
    const [{trigger}] = notifications.pending();
    expect(trigger.alarmManager).toEqual({type: AlarmType[type]});
  });

  test('it shows on the lock screen with its icon, and a tap starts the app', async () => {
    const {PUBLIC} = require('@notifee/react-native').AndroidVisibility;
    await schedule(at(11, 8));
    const {android} = notifications.pending()[0].notification;
    expect(android).toMatchObject({
      pressAction: {launchActivity: 'default'},
      smallIcon: 'ic_notification',
      visibility: PUBLIC,
    });
    expect(notifications.channels.get(android.channelId).visibility).toBe(
      PUBLIC,
    );
  });

  test('a blocked channel counts as a refusal', async () => {
    notifications.isChannelBlocked = true;
    expect(await notifier.requestPermission()).toBe('denied');
  });
});
