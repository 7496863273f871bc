import {useEffect, useState} from 'react';
import {shallowEqual, useStore} from 'react-redux';

import {
  selectIsHymnSliding,
  selectOpenCount,
  selectRecentNumbers,
} from '../../data/store/history';

// A lifted finger's tap, or the scroll that it began, is reported a moment later.
const LET_GO_MS = 120;

const selectStrip = state => ({
  numbers: selectRecentNumbers(state),
  opens: selectOpenCount(state),
});

function followStore(store, initial, show) {
  const holds = new Map();
  let shown = initial;

  function catchUp() {
    const state = store.getState();
    if (holds.size > 0 || selectIsHymnSliding(state)) {
      return;
    }
    const latest = selectStrip(state);
    if (
      latest.opens !== shown.opens ||
      !shallowEqual(latest.numbers, shown.numbers)
    ) {
      shown = latest;
      show(latest);
    }
  }

  function letGo(cause) {
    clearTimeout(holds.get(cause));
    const timer = setTimeout(() => {
      holds.delete(cause);
      catchUp();
    }, LET_GO_MS);
    holds.set(cause, timer);
  }

  return {
    hold(cause) {
      clearTimeout(holds.get(cause));
      holds.set(cause, null);
    },
    letGo,
    start() {
      catchUp();
      const unsubscribe = store.subscribe(catchUp);
      return () => {
        unsubscribe();
        holds.forEach(timer => clearTimeout(timer));
        holds.clear();
      };
    },
  };
}

/**
 * The strip's `numbers` and the count of `opens`, kept still while a hymn slides
 * in or out and between `hold(cause)` and `letGo(cause)`. Holding causes no
 * render, so a press costs nothing.
 */
export function useSteadyRecent() {
  const store = useStore();
  const [strip, setStrip] = useState(() => selectStrip(store.getState()));
  const [follower] = useState(() => followStore(store, strip, setStrip));
  useEffect(() => follower.start(), [follower]);
  return {...strip, hold: follower.hold, letGo: follower.letGo};
}
