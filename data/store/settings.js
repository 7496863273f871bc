import {nextTextSize} from '../../logic/textSize';
import {SETTINGS} from '../storage/records';
import {selectSaved, updateSaved} from './saved';

export const selectSettings = state => selectSaved(state, SETTINGS);

export const selectTextSize = state => selectSettings(state).fontSize;

export const changeSettings = changes =>
  updateSaved(SETTINGS, settings => ({...settings, ...changes}));

export const cycleTextSize = () =>
  updateSaved(SETTINGS, settings => ({
    ...settings,
    fontSize: nextTextSize(settings.fontSize),
  }));
