import {NativeModules} from 'react-native';

import {createQueue} from '../logic/queue';
import {withTimeLimit} from '../logic/timeLimit';

// The library's other states follow from our own calls, and arrive after them:
// every seek buffers, and one tune's stop is reported during the next one's load.
const STATUSES = {
  playing: 'playing',
  paused: 'paused',
  ended: 'idle',
  error: 'error',
};

const SET_UP_RETRY_MS = 400;
const LONGEST_SET_UP_MS = 15000;

// Calls go one at a time: overlapping set-ups lose a promise.
const enqueue = createQueue();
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
  // Metro treats a throw while loading a module as fatal, so look first.
  if (!NativeModules.TrackPlayerModule) {
    throw new Error('The audio module is missing');
  }
  const {default: TrackPlayer, Event} = require('react-native-track-player');
  // Android's service needs a task. There are no remote controls for it to serve.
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
      await new Promise(resolve => setTimeout(resolve, SET_UP_RETRY_MS));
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

const onceSetUp = command => enqueue(() => (isSetUp ? command() : undefined));

export const player = {
  /** Plays `uri`, going on from where it was paused if it is already loaded. */
  play(uri, title) {
    wantedUri = uri;
    return enqueue(async () => {
      library ??= loadLibrary();
      if (!isSetUp) {
        // Android's promise waits for a service, which may never connect.
        await withTimeLimit(LONGEST_SET_UP_MS, setUp());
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
