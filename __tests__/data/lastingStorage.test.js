import {restore} from './copies';

import {createCollection} from '../../data/store/collections';
import {createStore} from '../../data/store/createStore';
import {setFavorite} from '../../data/store/favorites';
import {recordOpen} from '../../data/store/history';
import {finishLaunch, loadEssentials} from '../../data/store/launch';
import {keepDraft, saveNote} from '../../data/store/notes';
import {cycleTextSize} from '../../data/store/settings';
import {askForLastingStorage} from '../../device/lastingStorage';
import {disk} from '../../jest/disk';
import copy from './copyVersion1.json';

jest.mock('../../device/lastingStorage');

test.each([
  ['a favorite', true, setFavorite(1, true)],
  ['a note', true, saveNote(1, 'En Sol')],
  ['a collection', true, createCollection('Culto', [])],
  ['a restore', true, () => restore(JSON.stringify(copy))],
  ['opening a hymn', false, recordOpen(1)],
  ['a text size', false, cycleTextSize()],
  ['typing', false, keepDraft(1, {body: 'En'})],
])(
  'after launch and %s, lasting storage was asked for: %s',
  async (_, isAsked, change) => {
    askForLastingStorage.mockClear();
    const {dispatch} = createStore();
    await dispatch(loadEssentials());
    dispatch(finishLaunch());
    await dispatch(change);
    await jest.advanceTimersByTimeAsync(1000);
    expect(disk.writes.length).toBeGreaterThan(1);
    expect(askForLastingStorage.mock.calls.length > 0).toBe(isAsked);
  },
);
