import {useCallback, useRef} from 'react';
import {useDispatch} from 'react-redux';

import {savePlace} from '../../data/store/history';
import {useOnLeaving} from './useOnLeaving';

/**
 * Gives `moveTo(stanza or null)`. The place is saved at each new stanza, in case
 * the app is killed, and again on leaving, which is when its ten minutes start.
 */
export function useSavedPlace(number, firstStanza, list) {
  const dispatch = useDispatch();
  const stanza = useRef(firstStanza);
  const save = useCallback(
    () => dispatch(savePlace(number, {stanza: stanza.current, list})),
    [dispatch, list, number],
  );
  useOnLeaving(save);
  return latest => {
    stanza.current = latest;
    save();
  };
}
