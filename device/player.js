import {delay, limitAsync, withTimeout} from 'es-toolkit/promise';
import {NativeModules} from 'react-native';

// The library's other states are ignored, because they would mislead the button:
// every seek reports buffering, and one tune's stop arrives as the next one loads.
const STATUSES = {
  playing: 'playing',
  paused: 'paused',
  ended: 'idle',
  error: 'error',
};

const SET_UP_RETRY_MS = 400;
const LONGEST_SET_UP_MS = 15000;

// Calls go one at a time, because if two set-ups overlap, one never settles.
const inTurn = limitAsync(call => call(), 1);
let library = null;
let isSetUp = false;
let wantedUri = null;
let loadedUri = null;
let lastStatus = 'idle';
let statusHandler = null;

function report(change) {
  if (loadedUri && loadedUri === wantedUri) {
    lastStatus = change.status ?? lastStatus;
    statusHandler?.(change);
  }
}

function reportState({state}) {
  if (state in STATUSES) {
    report({status: STATUSES[state]});
  }
  if (state === 'ended' || state === 'error') {
    loadedUri = null;
  }
}

/** When headphones are unplugged, this may be all that iOS reports. */
function reportPause({playWhenReady}) {
  if (!playWhenReady && lastStatus === 'playing') {
    report({status: 'paused'});
  }
}

/** Runs on first use, so that a fault in the library cannot reach the lyrics. */
function loadLibrary() {
  // Without its native module the library throws as it loads, and Metro treats
  // that as fatal even inside a try.
  if (!NativeModules.TrackPlayerModule) {
    throw new Error('The audio module is missing');
  }
  const {default: TrackPlayer, Event} = require('react-native-track-player');
  // Android's service expects a task that handles lock-screen controls. The app
  // has none, so the task is empty.
  TrackPlayer.registerPlaybackService(() => async () => {});
  TrackPlayer.addEventListener(Event.PlaybackState, reportState);
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, reportPause);
  TrackPlayer.addEventListener(
    Event.PlaybackProgressUpdated,
    ({position, duration}) =>
      report({positionMs: position * 1000, durationMs: duration * 1000}),
  );
  return TrackPlayer;
}

async function setUp(retries = 2) {
  try {
    await library.setupPlayer({autoHandleInterruptions: true});
  } catch (error) {
    // A module that has just been loaded believes the app to be in the
    // background, until Android's main thread tells it otherwise.
    if (error.code === 'android_cannot_setup_player_in_background' && retries) {
      await delay(SET_UP_RETRY_MS);
      return setUp(retries - 1);
    }
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  }
  const {AppKilledPlaybackBehavior} = require('react-native-track-player');
  await library.updateOptions({
    android: {
      appKilledPlaybackBehavior:
        AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
    capabilities: [],
    progressUpdateEventInterval: 0.5,
  });
  isSetUp = true;
}

const onceSetUp = command => inTurn(() => (isSetUp ? command() : undefined));

export const player = {
  /** Called within the tap on Listen, for a browser's sake. */
  prepare() {},
  /** Plays `uri`, going on from where it was paused if it is already loaded. */
  play(uri, title) {
    wantedUri = uri;
    return inTurn(async () => {
      library ??= loadLibrary();
      if (!isSetUp) {
        // Android's promise waits for a service, which may never connect.
        await withTimeout(setUp, LONGEST_SET_UP_MS);
      }
      if (uri === wantedUri && uri !== loadedUri) {
        loadedUri = uri;
        report({status: 'loading'});
        await library.load({url: uri, title});
      }
      if (uri === wantedUri) {
        await library.play();
      }
    });
  },
  pause: () => onceSetUp(() => library.pause()),
  seek: ms => onceSetUp(() => library.seekTo(ms / 1000)),
  stop() {
    wantedUri = null;
    return onceSetUp(() => {
      loadedUri = null;
      return library.reset();
    });
  },
  /** `handler` gets `{status}` or `{positionMs, durationMs}`. Null stops it. */
  onStatus(handler) {
    statusHandler = handler;
  },
};
