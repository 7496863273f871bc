// track-player's native module, on the test's clock. It counts in seconds.
import fs from 'node:fs';

import {bridge, delay, EVENT_SOURCE, nativeError} from './bridge';

const LOAD_MS = 50;
const ANDROID_RESET_MS = 300;

let isSetUp = false;
let progressSeconds;
let playWhenReady;
let loading;
let ticker;

export const speaker = {
  /** A set-up lasts for as long as the JavaScript that made it. */
  killApp() {
    isSetUp = false;
  },
  reset() {
    playWhenReady = false;
    Object.assign(speaker, {
      state: 'none',
      track: null,
      position: 0,
      duration: 100,
      canDecode: true,
      /** The address of each track that began to sound. */
      heard: [],
      /** Awaited by set-up, to delay it or, by throwing, fail it. */
      beforeSetUp: null,
    });
  },
  /** The system pauses the player. iOS need not report a new state for it. */
  unplugHeadphones() {
    setPlayWhenReady(false);
    enter('paused', {silently: bridge.os === 'ios'});
  },
};

function tick() {
  const {duration} = speaker;
  const position = Math.min(speaker.position + progressSeconds, duration);
  speaker.position = position;
  bridge.emit('playback-progress-updated', {position, duration, track: 0});
  if (position === duration) {
    enter('ended');
  }
}

function enter(state, {silently} = {}) {
  clearInterval(ticker);
  speaker.state = state;
  if (!silently) {
    bridge.emit('playback-state', {state});
  }
  if (state === 'playing') {
    speaker.heard.push(speaker.track.url);
    ticker = progressSeconds && setInterval(tick, progressSeconds * 1000);
  }
}

function setPlayWhenReady(value) {
  if (playWhenReady !== value) {
    playWhenReady = value;
    bridge.emit('playback-play-when-ready-changed', {playWhenReady});
  }
}

/** Both a new track and a seek pass through 'buffering' and 'ready'. */
function buffer() {
  enter('buffering');
  clearTimeout(loading);
  loading = setTimeout(() => {
    const {url} = speaker.track;
    const exists = url.startsWith('file://') && fs.existsSync(new URL(url));
    enter(exists && speaker.canDecode ? 'ready' : 'error');
    if (speaker.state === 'ready' && playWhenReady) {
      enter('playing');
    }
  }, LOAD_MS);
}

const onceSetUp =
  method =>
  async (...args) => {
    if (!isSetUp) {
      throw nativeError('player_not_initialized');
    }
    await method(...args);
  };

export const TrackPlayerModule = {
  ...EVENT_SOURCE,
  async setupPlayer() {
    if (isSetUp) {
      throw nativeError('player_already_initialized');
    }
    await speaker.beforeSetUp?.();
    isSetUp = true;
    // Android's player replays its first state to the service.
    bridge.emit('playback-state', {state: 'none'});
  },
  updateOptions: onceSetUp(options => {
    progressSeconds = options.progressUpdateEventInterval;
  }),
  load: onceSetUp(track => {
    Object.assign(speaker, {track, position: 0});
    enter('loading');
    buffer();
  }),
  play: onceSetUp(() => {
    setPlayWhenReady(true);
    if (['ready', 'paused'].includes(speaker.state)) {
      enter('playing');
    }
  }),
  pause: onceSetUp(() => {
    setPlayWhenReady(false);
    enter('paused');
  }),
  seekTo: onceSetUp(seconds => {
    speaker.position = seconds;
    buffer();
  }),
  reset: onceSetUp(async () => {
    clearTimeout(loading);
    enter('stopped');
    setPlayWhenReady(false);
    if (bridge.os === 'android') {
      await delay(ANDROID_RESET_MS);
    }
    speaker.track = null;
    enter('none');
  }),
};
