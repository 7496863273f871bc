import {useCallback, useRef} from 'react';
import {useDispatch} from 'react-redux';

import {savePlace} from '../../data/store/history';
import {useOnLeaving} from './useOnLeaving';

/**
 * Gives `moveTo({stanza, chorus})`. The place is saved at each new part, in case
 * the app is killed, and again on leaving, which is when it starts to age.
 */
export function useSavedPlace(number, firstPlace, list) {
  const dispatch = useDispatch();
  const place = useRef(firstPlace);
  const save = useCallback(
    () => dispatch(savePlace(number, {...place.current, list})),
    [dispatch, list, number],
  );
  useOnLeaving(save);
  return latest => {
    place.current = latest;
    save();
  };
}
