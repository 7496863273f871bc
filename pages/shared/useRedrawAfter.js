import {useEffect, useReducer} from 'react';

import {onAppReturn} from '../../device/appState';

/** For what depends on the time: draws it again in `ms`, if there are any. */
export function useRedrawAfter(ms) {
  const [, redraw] = useReducer(count => count + 1, 0);
  useEffect(() => {
    if (ms) {
      const timer = setTimeout(redraw, ms);
      // Timers stand still while the app is away.
      const stopListening = onAppReturn(redraw);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    }
  });
}
