import {useEffect, useMemo, useReducer} from 'react';
import {useSelector} from 'react-redux';

import {selectPlace} from '../../data/store/history';
import {listSelector} from '../../data/store/lists';
import {onAppReturn} from '../../device/appState';
import {heldPlace} from '../../logic/history';

/**
 * Where a card would reopen its hymn now: the `stanza` and `chorus`, and the
 * hymn's `position` among its list's `total`. Each may be absent, or 0.
 */
export function useHeldPlace(number) {
  const place = useSelector(state => selectPlace(state, number));
  const [, checkAgain] = useReducer(count => count + 1, 0);
  const {stanza, chorus, list, forMs} = heldPlace(place, new Date());
  const numbers = useSelector(useMemo(() => listSelector(list), [list]));

  useEffect(() => {
    if (forMs) {
      const timer = setTimeout(checkAgain, forMs);
      // Timers stand still while the app is away.
      const stopListening = onAppReturn(checkAgain);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    }
  });

  const position = numbers.indexOf(number) + 1;
  return {stanza, chorus, position, total: numbers.length};
}
