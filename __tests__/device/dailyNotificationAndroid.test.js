// The whole app with its real notifier and Notifee's Android JavaScript, over a
// fake of the native module.
import '../../jest/native';

import {fireEvent, screen} from '@testing-library/react-native';

import {launch, setAppState, tap, wait} from '../../jest/app';
import {bridge, notifications} from '../../jest/native';

jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
  isIOS: false,
}));

const triggers = () => notifications.pending().map(({trigger}) => trigger);
const hours = () =>
  triggers().map(({timestamp}) => new Date(timestamp).getHours());
const alarmsRow = () => screen.queryByTestId('settings.exactAlarms');

async function setHour(hour) {
  fireEvent(screen.getByTestId('settings.notifyTime'), 'change', {
    nativeEvent: {timestamp: new Date().setHours(hour, 0)},
  });
  await wait();
}

beforeEach(async () => {
  bridge.os = 'android';
  await launch();
  await tap('tab.settings');
});

test('a new time keeps all 30 days, though Android cancels late', async () => {
  await tap('settings.notify');
  for (const hour of [11, 6]) {
    await setHour(hour);
    expect(hours()).toEqual(Array(30).fill(hour));
  }
});

test('coming back from the permission prompt erases nothing', async () => {
  let answer;
  notifications.prompt = () => new Promise(resolve => (answer = resolve));
  await tap('settings.notify');
  await setAppState('background');
  setTimeout(() => answer('granted'), 1);
  await setAppState('active');
  expect(hours()).toEqual(Array(30).fill(8));
});

test('today’s late alarm outlasts a return to the app, but not a new time', async () => {
  await tap('settings.notify');
  notifications.lateByMs = 30 * 60 * 1000;
  jest.setSystemTime(new Date(2027, 0, 11, 8, 10));
  await setAppState('active');
  expect(hours()).toEqual(Array(31).fill(8));
  await setHour(7);
  expect(hours()).toEqual(Array(30).fill(7));
});

test('while exact alarms are denied, one row offers the setting', async () => {
  const {AlarmType} = require('@notifee/react-native');
  expect(alarmsRow()).toBeNull();
  await tap('settings.notify', 'settings.exactAlarms');
  expect(notifications.isShowingAlarmSettings).toBe(true);
  await setAppState('active');
  expect(alarmsRow()).toBeVisible();

  notifications.allowsExactAlarms = true;
  await setAppState('active');
  expect(alarmsRow()).toBeNull();
  expect(triggers().map(({alarmManager}) => alarmManager.type)).toEqual(
    Array(30).fill(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE),
  );
});
