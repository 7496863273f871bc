import {createSlice} from '@reduxjs/toolkit';

import {audioFiles} from '../../device/audioFiles';
import {player} from '../../device/player';
import {hymnHeading} from '../../logic/hymnLayout';
import {cachedTune, forgetTune} from '../audio/cache';
import {PLAYED_AUDIO} from '../storage/records';
import {selectSaved, updateSaved} from './saved';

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
      // The user has left the tune, and could do nothing about a failure here.
      player.stop().catch(() => {});
    }
    current = null;
    dispatch(audioStopped());
  }
};

/**
 * Runs `step` for the current tune. If it fails while the tune is still wanted,
 * the button shows the phrase that `explain(error)` gives.
 */
const attempt = (explain, step) => async dispatch => {
  const {signal} = current.controller;
  try {
    await step(signal);
  } catch (error) {
    const problem = await explain(error);
    if (!signal.aborted) {
      dispatch(audioChanged({status: 'error', problem}));
    }
  }
};

const command = step => attempt(() => 'audio.unplayable', step);

const explainFailedDownload = async error =>
  (await audioFiles.isOutOfSpace(error)) ? 'audio.noSpace' : 'audio.offline';

const updatePlayed = update => async (dispatch, getState) => {
  await dispatch(updateSaved(PLAYED_AUDIO, update, {quiet: true}));
  // Applied again in case the save failed, or the new tune could be evicted.
  return update(selectSaved(getState(), PLAYED_AUDIO));
};

const startAudio = hymn => dispatch => {
  dispatch(stopAudio());
  player.prepare();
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
    attempt(explainFailedDownload, async signal => {
      const uri = await cachedTune(hymn.audioKey, {
        signal,
        updatePlayed: update => dispatch(updatePlayed(update)),
      });
      if (!signal.aborted) {
        current.uri = uri;
        player.onStatus(onStatus);
        await dispatch(command(() => player.play(uri, hymnHeading(hymn))));
      }
    }),
  );
};

/** A tap on Listen, which starts, cancels, pauses or resumes the tune. */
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
