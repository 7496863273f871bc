import {useEffect, useState} from 'react';

import {hymnOfTheDay} from '../../data/hymnal/book';
import {onAppReturn} from '../../device/appState';
import {msUntilTomorrow} from '../../logic/dailyHymn';

/** Today's hymn. It changes at midnight, and on return to the app on a new day. */
export function useHymnOfTheDay() {
  const [hymn, setHymn] = useState(() => hymnOfTheDay(new Date()));

  useEffect(() => {
    let timer;
    function refresh() {
      const now = new Date();
      const latest = hymnOfTheDay(now);
      setHymn(shown => (shown.number === latest.number ? shown : latest));
      waitForMidnight(now);
    }
    function waitForMidnight(now) {
      clearTimeout(timer);
      timer = setTimeout(refresh, msUntilTomorrow(now));
    }
    waitForMidnight(new Date());
    const stopListening = onAppReturn(refresh);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, []);

  return hymn;
}
