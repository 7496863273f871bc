// Acceptance checks 11 and 12, against stand-ins.
import {act, screen} from '@testing-library/react-native';

import {hymnOfTheDay} from '../../data/hymnal/book';
import {
  launch,
  openHymn,
  relaunch,
  setAppState,
  tap,
  wait,
} from '../../jest/app';
import {audioFiles, notifier, player} from '../../jest/device';

beforeEach(launch);

test('check 11: denied reverts; granted schedules 30 days, refills and opens', async () => {
  notifier.permission = 'denied';
  await tap('tab.settings', 'settings.notify');
  expect(screen.getByTestId('settings.notify')).not.toBeChecked();
  expect(
    screen.getByText('Allow notifications in system settings'),
  ).toBeVisible();

  notifier.permission = 'granted';
  await tap('settings.notify');
  jest.setSystemTime(new Date(2027, 1, 8, 10, 30));
  await relaunch();
  expect(notifier.scheduled.map(({date}) => date)).toEqual(
    Array.from({length: 30}, (_, days) => new Date(2027, 1, 9 + days, 8)),
  );
  const [{date, body, payload}] = notifier.scheduled;
  const {number, title} = hymnOfTheDay(date);
  expect(body).toBe(`${number} · ${title}`);
  act(() => notifier.tap(payload));
  await wait();
  expect(screen.getByTestId('hymn.header')).toHaveTextContent(number + title);
});

test('check 12: offline, the lyrics work and audio needs a connection', async () => {
  await openHymn(45);
  await tap('hymn.listen');
  expect(screen.getByText('Audio needs a connection')).toBeVisible();
  expect(screen.getByTestId('hymn.stanza.1')).toBeVisible();
});

test('a cached tune plays offline, pauses, and stops on leaving the app', async () => {
  audioFiles.files = [{name: '45.mp3', size: 1000}];
  await openHymn(45);
  await tap('hymn.listen', 'hymn.listen');
  expect(screen.getByText('Play')).toBeVisible();
  player.stop.mockClear();
  await setAppState('background');
  expect(player.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Listen to hymn')).toBeVisible();
});
