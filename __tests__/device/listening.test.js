// The whole app with its real audio adapters, against a host on loopback. The
// native fakes follow each system in turn.
import '../../jest/native';

import fs from 'node:fs';
import {setTimeout as realPause} from 'node:timers/promises';

import {cleanup, screen, within} from '@testing-library/react-native';

import config from '../../app.json';
import {getHymn} from '../../data/hymnal/book';
import {
  launch,
  openHymn,
  relaunch,
  setAppState,
  tap,
  wait,
} from '../../jest/app';
import {audioHost, TUNE} from '../../jest/audioHost';
import {disk} from '../../jest/disk';
import {bridge, caches, network, speaker, SYSTEMS} from '../../jest/native';

const OFFLINE = 'Audio needs a connection';
const LOADING = 'Loading… Tap to cancel';
const LISTEN = 'Listen to hymn';
const HALF = TUNE.length / 2;

const cached = () => caches.namesIn('audio');
const buttonSays = text =>
  within(screen.getByTestId('hymn.listen')).queryByText(text) !== null;
const percentPlayed = () =>
  screen.getByTestId('hymn.progress').props['aria-valuenow'];

/** Waits for the real network, while the app's clock all but stands still. */
async function until(isDone) {
  for (let tries = 0; tries < 1000 && !isDone(); tries++) {
    await realPause(5);
    await wait(4);
  }
  expect(isDone()).toBe(true);
}

async function listenUntil(text) {
  await tap('hymn.listen');
  await until(() => buttonSays(text));
}

async function playAndLeave(number) {
  await openHymn(number);
  await listenUntil('Pause');
  await tap('nav.back');
}

function expectNoHarm() {
  expect(cached()).toEqual([]);
  expect(speaker.heard).toEqual([]);
  getHymn(45).stanzas.forEach((stanza, position) => {
    const shown = within(screen.getByTestId(`hymn.stanza.${position + 1}`));
    for (const line of stanza.split('\n')) {
      expect(shown.getByText(line)).toBeVisible();
    }
  });
}

/** Taps Listen, and resolves to the response once half the tune has come. */
async function startHalfDownload() {
  audioHost.answer = response =>
    response
      .writeHead(200, {'content-length': TUNE.length})
      .write(TUNE.subarray(0, HALF));
  await tap('hymn.listen');
  await until(() => network.received === HALF);
  await wait();
  expect(buttonSays(LOADING)).toBe(true);
  return audioHost.requests[0].response;
}

beforeEach(async () => {
  await audioHost.start();
  await launch();
});

afterEach(async () => {
  // The player outlives the screens, so let it finish stopping.
  cleanup();
  await wait();
  await audioHost.stop();
});

describe.each(SYSTEMS)('on %s', os => {
  beforeEach(async () => {
    bridge.os = os;
    await openHymn(45);
  });

  test('check 12: with no host, the lyrics work and audio needs a connection', async () => {
    await audioHost.stop();
    await listenUntil(OFFLINE);
    expectNoHarm();
  });

  test('a tune is fetched once, and plays again with the host off', async () => {
    await listenUntil('Pause');
    expect(audioHost.requests).toMatchObject([{url: '/tunes/45.mp3'}]);
    expect(cached()).toEqual(['45.mp3']);
    expect(fs.readFileSync(new URL(speaker.track.url)).equals(TUNE)).toBe(true);
    await audioHost.stop();
    await relaunch();
    await openHymn(45);
    await listenUntil('Pause');
    expect(speaker.state).toBe('playing');
  });

  test.each([
    ['a 404', response => response.writeHead(404).end(TUNE)],
    ['a 500', response => response.writeHead(500).end(TUNE)],
    ['an HTML page', response => response.end('<html>Wi-Fi sign-in</html>')],
    ['an empty file', response => response.end()],
    [
      'a file over 50 MB',
      response => response.writeHead(200, {'content-length': 51e6}).write(TUNE),
    ],
  ])('%s leaves nothing, and the next try works', async (_, answer) => {
    audioHost.answer = answer;
    await listenUntil(OFFLINE);
    expectNoHarm();
    audioHost.answer = response => response.end(TUNE);
    await listenUntil('Pause');
  });

  test('a full phone says so, and plays once there is room', async () => {
    bridge.isFull = true;
    await listenUntil('No free space for the audio');
    expectNoHarm();
    bridge.isFull = false;
    await listenUntil('Pause');
  });

  test('a cut connection leaves nothing, and shows at once', async () => {
    (await startHalfDownload()).destroy();
    await until(() => network.connections() === 0);
    await wait();
    expect(buttonSays(OFFLINE)).toBe(true);
    expectNoHarm();
  });

  test('a stall leaves nothing, though a slow download carries on', async () => {
    const response = await startHalfDownload();
    await wait(12000);
    response.write(TUNE.subarray(HALF, HALF + 1));
    await until(() => network.received > HALF);
    await wait(12000);
    expect(buttonSays(LOADING)).toBe(true);
    await wait(12000);
    expect(buttonSays(OFFLINE)).toBe(true);
    expectNoHarm();
  });

  test('a cancel part-way leaves nothing', async () => {
    const response = await startHalfDownload();
    await listenUntil(LISTEN);
    response.end(TUNE.subarray(HALF));
    await until(() => network.connections() === 0);
    await wait();
    expect(buttonSays(LISTEN)).toBe(true);
    expectNoHarm();
  });

  test('a cancel before the host answers leaves nothing', async () => {
    audioHost.answer = () => {};
    await listenUntil(LOADING);
    await until(() => audioHost.requests.length === 1);
    await listenUntil(LISTEN);
    audioHost.requests[0].response.end(TUNE);
    await until(() => network.connections() === 0);
    await wait();
    expectNoHarm();
  });

  test('a tune that is paused part-way goes on from the same place', async () => {
    await listenUntil('Pause');
    await wait(30000);
    await listenUntil('Play');
    const {position} = speaker;
    const percent = percentPlayed();
    expect(percent).toBeGreaterThanOrEqual(30);
    await wait(10000);
    expect(percentPlayed()).toBe(percent);
    await listenUntil('Pause');
    await wait(4500);
    expect(speaker.position - position).toBeGreaterThan(4);
    expect(speaker.position - position).toBeLessThan(7);
    expect(percentPlayed()).toBeGreaterThan(percent);
  });
});

describe('a tune that is playing', () => {
  beforeEach(async () => {
    caches.put('audio/45.mp3');
    await openHymn(45);
    await listenUntil('Pause');
  });

  test('stops on leaving the hymn', async () => {
    await tap('nav.back');
    expect(speaker.track).toBeNull();
  });

  test('stops on leaving the app, but not under a passing system panel', async () => {
    await setAppState('inactive');
    expect(speaker.state).toBe('playing');
    await setAppState('background');
    expect(speaker.track).toBeNull();
    await setAppState('active');
    expect(buttonSays(LISTEN)).toBe(true);
  });

  test('goes back ten seconds', async () => {
    await wait(30000);
    await listenUntil('Play');
    const {position} = speaker;
    await tap('hymn.replay');
    expect(speaker.position).toBe(position - 10);
    expect(buttonSays('Play')).toBe(true);
  });

  test('can be played again when it has ended', async () => {
    speaker.duration = 3;
    await wait(4000);
    expect(buttonSays(LISTEN)).toBe(true);
    await listenUntil('Pause');
    expect(speaker.position).toBeLessThan(2);
  });
});

test('leaving the hymn cancels its download', async () => {
  await openHymn(45);
  await startHalfDownload();
  await tap('nav.back');
  expect(network.connections()).toBe(0);
  expect(cached()).toEqual([]);
});

test('a cached file that will not play is fetched afresh', async () => {
  caches.put('audio/45.mp3');
  speaker.canDecode = false;
  await openHymn(45);
  await listenUntil('Could not play the audio');
  speaker.canDecode = true;
  await listenUntil('Pause');
  expect(audioHost.requests).toHaveLength(1);
});

test('eviction removes the least recently played file, across a restart', async () => {
  caches.put('audio/1.mp3', 100e6);
  caches.put('audio/2.mp3', 100e6);
  for (const number of [1, 2, 1]) {
    await playAndLeave(number);
  }
  expect(cached()).toEqual(['1.mp3', '2.mp3']);
  await relaunch();
  await playAndLeave(45);
  expect(cached()).toEqual(['1.mp3', '45.mp3']);
});

test('a new tune plays and stays cached though the order cannot be saved', async () => {
  caches.put('audio/1.mp3', 200e6);
  await playAndLeave(1);
  disk.beforeWrite = disk.fail;
  await playAndLeave(45);
  expect(cached()).toEqual(['45.mp3']);
});

test('Listen is hidden without a tune, or without an audioBase', async () => {
  await openHymn(12);
  expect(screen.queryByTestId('hymn.listen')).toBeNull();
  await tap('nav.back');
  config.audioBase = null;
  await openHymn(45);
  expect(screen.queryByTestId('hymn.listen')).toBeNull();
});
