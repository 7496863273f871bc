/**
 * The whole app with its real notifier, over a fake of Notifee's native module.
 *
 * @jest-environment <rootDir>/jest/timeZoneEnvironment.js
 */
/* global setTimeZone */
import '../../jest/native';
import '../../index';

import {fireEvent, screen, within} from '@testing-library/react-native';
import fc from 'fast-check';
import {Linking} from 'react-native';

import config from '../../app.json';
import {getHymn} from '../../data/hymnal/book';
import {
  launch,
  openHymn,
  recent,
  relaunch,
  setAppState,
  tap,
  wait,
} from '../../jest/app';
import {disk} from '../../jest/disk';
import {caches, never, notifications, speaker} from '../../jest/native';
import {NotifeeApiModule} from '../../jest/native/notifee';

const GUIDANCE = 'Allow notifications in system settings';
const FAILURE = 'Could not schedule the daily notification';
const DAY_MS = 24 * 60 * 60 * 1000;

const toggle = () => screen.getByTestId('settings.notify');
const picker = () => screen.getByTestId('settings.notifyTime');

const pendingDates = () =>
  notifications.pending().map(({trigger}) => new Date(trigger.timestamp));

/** Thirty dates in a row, from a day of January 2027. */
const thirtyDaysFrom = (day, hour, minute = 0) =>
  Array.from({length: 30}, (_, n) => new Date(2027, 0, day + n, hour, minute));

function turnPickerTo(hour, minute = 0) {
  const timestamp = new Date().setHours(hour, minute);
  fireEvent(picker(), 'change', {nativeEvent: {timestamp}});
}

async function turnOn() {
  await launch();
  await tap('tab.settings', 'settings.notify');
}

async function relaunchToSettings() {
  await relaunch();
  await tap('tab.settings');
}

function expectOn() {
  expect(toggle()).toBeChecked();
  expect(pendingDates()).toEqual(thirtyDaysFrom(11, 8));
}

function expectOff() {
  expect(toggle()).not.toBeChecked();
  expect(pendingDates()).toEqual([]);
}

async function leaveAndReturn(whileAway) {
  await setAppState('background');
  whileAway();
  await setAppState('active');
}

/** The hymn that a notification names. */
function hymnIn({body}) {
  const hymn = getHymn(parseInt(body, 10));
  expect(body).toBe(`${hymn.number} · ${hymn.title}`);
  return hymn;
}

function expectHomeToShow({number, title}) {
  const card = within(screen.getByTestId('home.daily'));
  expect(card.getByText(String(number))).toBeVisible();
  expect(card.getAllByText(title)[0]).toBeVisible();
}

const expectToBeReading = ({number, title}) =>
  expect(screen.getByTestId('hymn.header')).toHaveTextContent(number + title);

function startIn(zone, localTime) {
  setTimeZone(zone);
  jest.setSystemTime(new Date(localTime));
}

beforeEach(() => startIn('America/Chicago', '2027-01-10T10:30'));

test('check 11: with permission denied, the toggle reverts and guides', async () => {
  notifications.prompt = async () => 'denied';
  await turnOn();
  expect(toggle()).not.toBeChecked();
  expect(screen.getByText(GUIDANCE)).toBeVisible();
  expect(pendingDates()).toEqual([]);
  await tap('settings.openSystem');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await leaveAndReturn(() => (notifications.permission = 'granted'));
  expect(screen.queryByText(GUIDANCE)).toBeNull();
  expectOn();
});

test('a refusal is not repeated at launch, and permission given later turns it on', async () => {
  notifications.permission = 'denied';
  await turnOn();
  await relaunchToSettings();
  expectOff();
  expect(screen.queryByText(GUIDANCE)).toBeNull();
  notifications.permission = 'granted';
  await relaunchToSettings();
  expectOn();
});

test('permission alone does not turn it on', async () => {
  notifications.permission = 'granted';
  await launch();
  await tap('tab.settings');
  expectOff();
});

test('turned on in the first release, it stays on', async () => {
  notifications.permission = 'granted';
  await disk.put('settings', {
    fontSize: 'M',
    notifyEnabled: true,
    notifyTime: '08:00',
  });
  await launch();
  await tap('tab.settings');
  expectOn();
});

test('an iPhone is not offered exact alarms', async () => {
  await turnOn();
  expectOn();
  expect(screen.queryByTestId('settings.exactAlarms')).toBeNull();
});

test('check 11: set a minute ahead, it arrives, and a tap opens that day’s hymn', async () => {
  await turnOn();
  turnPickerTo(10, 31);
  await wait();
  expect(notifications.delivered()).toEqual([]);
  await wait(60000);
  const [notification, ...others] = notifications.delivered();
  expect(others).toEqual([]);
  expect(notification.title).toBe('Himno del día');
  notifications.tap(notification, 'open');
  await wait(2000);
  expectToBeReading(hymnIn(notification));
  await tap('nav.back', 'tab.home');
  expectHomeToShow(hymnIn(notification));
});

describe('a tap', () => {
  // The notifier knows a tap by its time, so each test has a day of its own.
  async function notificationOf(day) {
    await turnOn();
    jest.setSystemTime(new Date(2027, 0, day, 9));
    return notifications.delivered().at(-1);
  }

  test.each([
    ['killed', 11],
    ['background', 12],
    ['open', 13],
  ])('opens the hymn once when the app is %s', async (appIs, day) => {
    const notification = await notificationOf(day);
    notifications.tap(notification, appIs);
    await {
      killed: relaunch,
      background: () => leaveAndReturn(() => {}),
      open: wait,
    }[appIs]();
    await wait(2000);
    expectToBeReading(hymnIn(notification));
    await tap('nav.back', 'tab.home');
    // The same tap, late and by another route.
    notifications.tap(notification, appIs);
    await wait(3000);
    expect(screen.queryByTestId('hymn.header')).toBeNull();
    expect(recent()).toEqual([hymnIn(notification).number]);
  });

  test('replaces a hymn that is showing, and stops its tune', async () => {
    const notification = await notificationOf(14);
    const other = hymnIn(notification).number === 45 ? 1 : 45;
    config.audioBase = 'https://audio.invalid';
    caches.put(`audio/${other}.mp3`);
    await openHymn(other);
    await tap('hymn.listen');
    expect(speaker.state).toBe('playing');
    notifications.tap(notification, 'open');
    await wait(3000);
    expectToBeReading(hymnIn(notification));
    expect(speaker.track).toBeNull();
  });
});

test('enabled for 08:00 and relaunched 29 days later, it has 30 to come, none twice', async () => {
  await turnOn();
  expect(pendingDates()).toEqual(thirtyDaysFrom(11, 8));
  jest.setSystemTime(Date.now() + 29 * DAY_MS);
  await relaunch();
  expect(pendingDates()).toEqual(thirtyDaysFrom(11 + 29, 8));
});

test('turning it off cancels everything, for good', async () => {
  await turnOn();
  await tap('settings.notify');
  expect(pendingDates()).toEqual([]);
  await relaunch();
  expect(pendingDates()).toEqual([]);
});

test('a permission that is withdrawn later shows in the toggle', async () => {
  await turnOn();
  expect(toggle()).toBeChecked();
  await leaveAndReturn(() => (notifications.permission = 'denied'));
  expect(toggle()).not.toBeChecked();
  expect(screen.getByText(GUIDANCE)).toBeVisible();
  expect(pendingDates()).toEqual([]);
});

test('the picker shows each turn, and reschedules once it rests', async () => {
  await turnOn();
  for (const hour of [9, 10, 11]) {
    turnPickerTo(hour, 15);
    await wait(200);
    expect(new Date(picker().props.date).getHours()).toBe(hour);
    expect(pendingDates()).toEqual(thirtyDaysFrom(11, 8));
  }
  await wait();
  expect(pendingDates()).toEqual(thirtyDaysFrom(10, 11, 15));
});

test('a time that cannot be saved goes back, and the schedule stays', async () => {
  await turnOn();
  disk.beforeWrite = disk.fail;
  turnPickerTo(11);
  await wait();
  expect(new Date(picker().props.date).getHours()).toBe(8);
  expect(pendingDates()).toEqual(thirtyDaysFrom(11, 8));
});

describe('changes that overlap on a slow phone', () => {
  beforeEach(async () => {
    await turnOn();
    notifications.schedulingMs = 200;
    turnPickerTo(11);
    await wait();
    turnPickerTo(6, 45);
    await leaveAndReturn(() => {});
    expect(pendingDates().at(-1).getHours()).toBe(8);
  });

  test('leave only the last schedule', async () => {
    await wait(30000);
    expect(pendingDates()).toEqual(thirtyDaysFrom(11, 6, 45));
  });

  test('leave none if the last turns it off', async () => {
    await tap('settings.notify');
    await wait(30000);
    expectOff();
  });
});

test('a prompt that is never answered holds up nothing else', async () => {
  notifications.prompt = never;
  await turnOn();
  turnPickerTo(7);
  await wait();
  expect(toggle()).not.toBeChecked();
  notifications.permission = 'granted';
  await tap('settings.notify');
  expect(pendingDates()).toEqual(thirtyDaysFrom(11, 7));
});

test.each(['requestPermission', 'createTriggerNotification'])(
  'a fault in %s is shown and leaves it off, until a second try works',
  async method => {
    jest.spyOn(NotifeeApiModule, method).mockRejectedValueOnce(new Error());
    await turnOn();
    expect(screen.getByText(FAILURE)).toBeVisible();
    expectOff();
    await tap('settings.notify');
    expect(screen.queryByText(FAILURE)).toBeNull();
    expectOn();
  },
);

test('when refills fail, it stays on only for as long as some day is scheduled', async () => {
  await turnOn();
  notifications.canSchedule = false;
  await relaunchToSettings();
  expectOn();
  await leaveAndReturn(() => jest.setSystemTime(Date.now() + 31 * DAY_MS));
  expect(screen.getByText(FAILURE)).toBeVisible();
  expectOff();
  await leaveAndReturn(() => (notifications.canSchedule = true));
  expect(toggle()).toBeChecked();
});

test('whatever fails, the toggle is on exactly when a notification will arrive', async () => {
  const away = changes => () =>
    leaveAndReturn(() => Object.assign(notifications, changes));
  const failWrites = keys => () => {
    disk.beforeWrite = key => keys.includes(key) && disk.fail();
  };
  const events = {
    allow: away({permission: 'granted'}),
    deny: away({permission: 'denied'}),
    breakAlarms: away({canSchedule: false}),
    mendAlarms: away({canSchedule: true}),
    failSettings: failWrites(['settings']),
    failStorage: failWrites(['settings', 'notifyWanted']),
    mendStorage: failWrites([]),
    month: () =>
      leaveAndReturn(() => jest.setSystemTime(Date.now() + 31 * DAY_MS)),
    restart: relaunchToSettings,
    tap: () => tap('settings.notify'),
  };
  const event = fc.constantFrom(...Object.keys(events), 'tap', 'tap');
  await fc.assert(
    fc.asyncProperty(
      fc.array(event, {minLength: 10, maxLength: 10}),
      async names => {
        await disk.reset();
        notifications.reset();
        await launch();
        await tap('tab.settings');
        for (const name of names) {
          await events[name]();
          const checked =
            notifications.permission === 'granted' && pendingDates().length > 0;
          expect(screen.getByRole('switch', {checked})).toBeVisible();
        }
        screen.unmount();
      },
    ),
    {seed: 11, numRuns: 20},
  );
});

test.each([
  ['America/Chicago', '2027-03-01', 8],
  ['America/Santiago', '2027-03-25', 23],
  ['America/Santiago', '2027-08-25', 1],
])(
  'across a clock change in %s after %s, each comes at %i:30 with Home’s hymn',
  async (zone, day, hour) => {
    startIn(zone, `${day}T00:10`);
    await turnOn();
    turnPickerTo(hour, 30);
    await wait();
    await tap('tab.home');

    const dates = pendingDates();
    expect(dates[0].getTimezoneOffset()).not.toBe(
      dates[29].getTimezoneOffset(),
    );
    const wallClock = (date, timeZone) => date.toLocaleString('sv', {timeZone});
    const first = Date.parse(`${day}T00:30Z`) + (hour * DAY_MS) / 24;
    expect(dates.map(date => wallClock(date, zone))).toEqual(
      dates.map((_, n) => wallClock(new Date(first + n * DAY_MS), 'UTC')),
    );

    for (const {notification, trigger} of notifications.pending()) {
      await leaveAndReturn(() => jest.setSystemTime(trigger.timestamp));
      expectHomeToShow(hymnIn(notification));
    }
  },
);

test('after a move to another time zone, it follows the new wall clock', async () => {
  await turnOn();
  await leaveAndReturn(() => setTimeZone('Europe/Madrid'));
  expect(pendingDates()).toEqual(thirtyDaysFrom(11, 8));
});
