import {NativeModules} from 'react-native';

import {createQueue} from '../logic/queue';

// The library's states, as ours. Its 'ready' depends on whether we want to play.
const STATUSES = {
  none: 'idle',
  stopped: 'idle',
  ended: 'idle',
  loading: 'loading',
  buffering: 'loading',
  playing: 'playing',
  paused: 'paused',
  error: 'error',
};

// Calls go one at a time: overlapping set-ups lose a promise.
const enqueue = createQueue();
let library = null;
let loadedUri = null;
let wantsToPlay = false;
let statusHandler = null;

function reportState({state}) {
  if (state === 'ended' || state === 'error') {
    loadedUri = null;
  }
  statusHandler?.({
    status: STATUSES[state] ?? (wantsToPlay ? 'loading' : 'paused'),
  });
}

/** Loads the library on first use, so that a fault in it cannot reach the lyrics. */
async function setUp() {
  // Metro treats a throw while loading a module as fatal, so look first.
  if (!NativeModules.TrackPlayerModule) {
    throw new Error('The audio module is missing');
  }
  const {
    default: TrackPlayer,
    AppKilledPlaybackBehavior,
    Event,
  } = require('react-native-track-player');
  // Android's service needs a task. There are no remote controls for it to serve.
  TrackPlayer.registerPlaybackService(() => async () => {});
  await TrackPlayer.setupPlayer({autoHandleInterruptions: true}).catch(
    error => {
      if (error.code !== 'player_already_initialized') {
        throw error;
      }
    },
  );
  await TrackPlayer.updateOptions({
    android: {
      appKilledPlaybackBehavior:
        AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
    capabilities: [],
    progressUpdateEventInterval: 0.5,
  });
  TrackPlayer.addEventListener(Event.PlaybackState, reportState);
  TrackPlayer.addEventListener(
    Event.PlaybackProgressUpdated,
    ({position, duration}) =>
      statusHandler?.({
        positionMs: position * 1000,
        durationMs: duration * 1000,
      }),
  );
  return TrackPlayer;
}

export const player = {
  /** Plays `uri`, going on from where it was paused if it is already loaded. */
  play(uri, title) {
    wantsToPlay = true;
    return enqueue(async () => {
      library ??= await setUp();
      if (uri !== loadedUri) {
        await library.load({url: uri, title});
        loadedUri = uri;
      }
      if (wantsToPlay) {
        await library.play();
      }
    });
  },
  pause() {
    wantsToPlay = false;
    return enqueue(() => library?.pause());
  },
  seek: ms => enqueue(() => library?.seekTo(ms / 1000)),
  stop() {
    wantsToPlay = false;
    return enqueue(() => {
      loadedUri = null;
      return library?.reset();
    });
  },
  /** `handler` gets `{status}` or `{positionMs, durationMs}`. Null stops it. */
  onStatus(handler) {
    statusHandler = handler;
  },
};
