// The real player and track-player's JavaScript, over a fake native module.
import {
  caches,
  delay,
  nativeError,
  never,
  speaker,
  startOn,
  SYSTEMS,
} from '../../jest/native';

const pass = ms => jest.advanceTimersByTimeAsync(ms);

const refuseInBackground = () => {
  throw nativeError('android_cannot_setup_player_in_background');
};

let player;
let reports;
let first;
let second;

/** The statuses reported since the last look, without repeats. */
const statuses = () =>
  reports
    .splice(0)
    .flatMap(({status}) => status ?? [])
    .filter((status, position, all) => status !== all[position - 1]);

function start(os) {
  startOn(os);
  ({player} = require('../../device/player'));
  reports = [];
  player.onStatus(report => reports.push(report));
  [first, second] = ['1.mp3', '2.mp3'].map(
    name => `file://${caches.put(name)}`,
  );
}

async function play(uri, ms = 1000) {
  player.play(uri, 'Título');
  await pass(ms);
}

describe.each(SYSTEMS)('on %s', os => {
  beforeEach(() => start(os));

  test('it loads, plays, and turns seconds into milliseconds and back', async () => {
    await play(first, 2200);
    expect(reports.at(-1)).toEqual({positionMs: 2000, durationMs: 100000});
    expect(statuses()).toEqual(['loading', 'playing']);
    await player.seek(42500);
    expect(speaker.position).toBe(42.5);
  });

  test('a seek changes no status, whether playing or paused', async () => {
    await play(first);
    statuses();
    player.seek(0);
    await pass(1000);
    player.pause();
    player.seek(0);
    await pass(1000);
    expect(statuses()).toEqual(['playing', 'paused']);
  });

  test('a pause by the system shows, and lasts through a seek', async () => {
    await play(first);
    statuses();
    speaker.unplugHeadphones();
    await pass(100);
    player.seek(0);
    await pass(1000);
    expect(statuses()).toEqual(['paused']);
  });

  test('a tune that has ended plays again from its start', async () => {
    speaker.duration = 2;
    await play(first, 3000);
    expect(statuses().at(-1)).toBe('idle');
    await play(first, 600);
    expect(speaker).toMatchObject({state: 'playing', position: 0.5});
  });

  test('the stopping of one tune is not reported as the state of the next', async () => {
    await play(first);
    statuses();
    player.stop();
    await play(second);
    expect(statuses()).toEqual(['loading', 'playing']);
    expect(speaker.track.url).toBe(second);
  });

  test('a file that cannot be played is an error', async () => {
    speaker.canDecode = false;
    await play(first);
    expect(statuses()).toEqual(['loading', 'error']);
  });

  test('a tune that is stopped during a slow set-up is never loaded', async () => {
    const {TrackPlayerModule} = require('react-native').NativeModules;
    const load = jest.spyOn(TrackPlayerModule, 'load').mockClear();
    speaker.beforeSetUp = jest.fn(() => delay(5000));
    await play(first);
    player.stop();
    await play(second, 6000);
    expect(speaker.beforeSetUp).toHaveBeenCalledTimes(1);
    expect(load.mock.calls.map(([{url}]) => url)).toEqual([second]);
    expect(speaker.heard).toEqual([second]);
  });

  test('it takes over a player that was set up before a reload', async () => {
    await require('react-native').NativeModules.TrackPlayerModule.setupPlayer();
    await play(first);
    expect(speaker.state).toBe('playing');
  });

  test('without its native module, playing rejects and stopping is harmless', async () => {
    delete require('react-native').NativeModules.TrackPlayerModule;
    await expect(player.play(first)).rejects.toThrow('missing');
    await expect(player.stop()).resolves.toBeUndefined();
  });
});

describe('on Android alone', () => {
  beforeEach(() => start('android'));

  test('the first tap plays, though the module has yet to learn that the app is in front', async () => {
    speaker.beforeSetUp = refuseInBackground;
    setTimeout(() => (speaker.beforeSetUp = null), 100);
    await play(first);
    expect(speaker.state).toBe('playing');
  });

  test.each([
    ['is refused', refuseInBackground, 'background'],
    ['never settles', never, 'timed out'],
  ])(
    'a set-up that %s rejects, and a later one works',
    async (_, fault, message) => {
      speaker.beforeSetUp = fault;
      const outcome = player.play(first).catch(error => error.message);
      await pass(20000);
      expect(await outcome).toMatch(message);
      speaker.beforeSetUp = null;
      await play(first);
      expect(speaker.state).toBe('playing');
    },
  );
});
