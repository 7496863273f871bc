import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {savePlace} from '../../data/store/history';
import {useOnLeaving} from './useOnLeaving';

const SETTLE_MS = 500;

function createKeeper(dispatch, number, resumedStanza) {
  let stanza = resumedStanza;
  let timer;

  function save() {
    clearTimeout(timer);
    timer = undefined;
    dispatch(savePlace(number, stanza));
  }
  return {
    save,
    moveTo(latest) {
      if (latest !== stanza || timer) {
        stanza = latest;
        clearTimeout(timer);
        timer = setTimeout(save, SETTLE_MS);
      }
    },
  };
}

/**
 * Gives `moveTo(stanza or null)`. The place is saved when scrolling settles on a
 * new one, in case the app is killed, and again on leaving, which is when its
 * ten minutes start.
 */
export function useSavedPlace(number, resumedStanza) {
  const dispatch = useDispatch();
  const [keeper] = useState(() =>
    createKeeper(dispatch, number, resumedStanza),
  );
  useOnLeaving(keeper.save);
  return keeper.moveTo;
}
