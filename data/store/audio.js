import {createSlice} from '@reduxjs/toolkit';

import {player} from '../../device/player';
import {hymnHeading} from '../../logic/hymnLayout';
import {cachedTune, forgetTune} from '../audio/cache';

const SILENCE = {
  hymnNumber: null,
  status: 'idle',
  positionMs: 0,
  durationMs: 0,
};

// `problem` is the phrase to show while the status is 'error'.
export const audioSlice = createSlice({
  name: 'audio',
  initialState: SILENCE,
  reducers: {
    audioChanged: (state, {payload}) => Object.assign(state, payload),
    audioStopped: () => SILENCE,
  },
});

const {audioChanged, audioStopped} = audioSlice.actions;

export const selectAudio = (state, number) =>
  state.audio.hymnNumber === number ? state.audio : SILENCE;

// The one tune that is loading or loaded: `{controller, uri?}`.
let current = null;

export const stopAudio = () => dispatch => {
  if (current) {
    current.controller.abort();
    if (current.uri) {
      player.onStatus(null);
      // If even stopping fails, there is nothing more to try or to tell.
      player.stop().catch(() => {});
    }
    current = null;
    dispatch(audioStopped());
  }
};

/** Runs `step` for the current tune, and shows `problem` if it fails while wanted. */
const attempt = (problem, step) => async dispatch => {
  const {signal} = current.controller;
  try {
    await step(signal);
  } catch {
    if (!signal.aborted) {
      dispatch(audioChanged({status: 'error', problem}));
    }
  }
};

const command = step => attempt('audio.unplayable', step);

const startAudio = hymn => dispatch => {
  dispatch(stopAudio());
  current = {controller: new AbortController()};
  dispatch(audioChanged({hymnNumber: hymn.number, status: 'loading'}));

  function onStatus(change) {
    if (change.status === 'error') {
      // The file may be at fault, so the next try fetches it again.
      forgetTune(hymn.audioKey);
    }
    dispatch(audioChanged({...change, problem: 'audio.unplayable'}));
  }
  return dispatch(
    attempt('audio.offline', async signal => {
      const uri = await dispatch(cachedTune(hymn.audioKey, signal));
      if (!signal.aborted) {
        current.uri = uri;
        player.onStatus(onStatus);
        await dispatch(command(() => player.play(uri, hymnHeading(hymn))));
      }
    }),
  );
};

/** The one button: it starts, cancels, pauses or goes on. */
export const toggleAudio = hymn => (dispatch, getState) => {
  switch (selectAudio(getState(), hymn.number).status) {
    case 'loading':
      return dispatch(stopAudio());
    case 'playing':
      return dispatch(command(() => player.pause()));
    case 'paused':
      return dispatch(command(() => player.play(current.uri)));
    default:
      return dispatch(startAudio(hymn));
  }
};

export const seekAudio = positionMs => dispatch => {
  dispatch(audioChanged({positionMs}));
  return dispatch(command(() => player.seek(positionMs)));
};
