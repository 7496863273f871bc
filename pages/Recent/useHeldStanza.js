import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';

import {selectPlace} from '../../data/store/history';
import {onAppReturn} from '../../device/appState';
import {msUntilExpiry} from '../../logic/history';

/** The stanza at which a card would reopen its hymn now, if it holds one. */
export function useHeldStanza(number) {
  const place = useSelector(state => {
    const saved = selectPlace(state, number);
    return saved?.stanza && saved;
  });
  const [checks, checkAgain] = useReducer(count => count + 1, 0);
  const isHeld = msUntilExpiry(place, new Date()) > 0;

  useEffect(() => {
    if (isHeld) {
      const timer = setTimeout(checkAgain, msUntilExpiry(place, new Date()));
      // Timers stand still while the app is away.
      const stopListening = onAppReturn(checkAgain);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    }
  }, [checks, isHeld, place]);

  return isHeld ? place.stanza : null;
}
