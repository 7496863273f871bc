import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {DeviceEventEmitter} from 'react-native';
import {shallowEqual, useStore} from 'react-redux';

import {selectLastOpen, selectRecentNumbers} from '../../data/store/history';

// A lifted finger's tap, or the scroll that it began, is reported a moment later,
// and no event says that neither is coming.
const LET_GO_MS = 120;
const HYMN_SETTLED = 'hymnSettled';

const selectStrip = state => ({
  numbers: selectRecentNumbers(state),
  lastOpen: selectLastOpen(state),
});

function followStore(store, initial, show) {
  const holds = new Map();
  let shown = initial;

  function catchUp() {
    const latest = selectStrip(store.getState());
    const hasChanged =
      latest.lastOpen !== shown.lastOpen ||
      !shallowEqual(latest.numbers, shown.numbers);
    if (hasChanged && holds.size === 0) {
      shown = latest;
      show(latest);
    }
  }

  function release(cause) {
    clearTimeout(holds.get(cause));
    holds.delete(cause);
    catchUp();
  }

  function hold(cause, ms) {
    clearTimeout(holds.get(cause));
    holds.set(cause, ms && setTimeout(release, ms, cause));
  }

  return {
    hold,
    letGo: cause => hold(cause, LET_GO_MS),
    start(navigation) {
      catchUp();
      const settling = DeviceEventEmitter.addListener(HYMN_SETTLED, () =>
        release('slide'),
      );
      const stops = [
        store.subscribe(catchUp),
        // Left while it is still the chosen tab, Home is being covered.
        navigation.addListener(
          'blur',
          () => navigation.getState().index === 0 && hold('slide'),
        ),
        () => settling.remove(),
        navigation.addListener('focus', () => release('slide')),
      ];
      return () => {
        stops.forEach(stop => stop());
        holds.forEach(timer => clearTimeout(timer));
        holds.clear();
      };
    },
  };
}

/**
 * The strip's `numbers`, and `lastOpen`, which changes with each open. They keep
 * still while a page slides over them, and between `hold(cause)` and
 * `letGo(cause)`. Holding causes no render, so a press costs nothing.
 */
export function useSteadyRecent() {
  const store = useStore();
  const navigation = useNavigation();
  const [strip, setStrip] = useState(() => selectStrip(store.getState()));
  const [follower] = useState(() => followStore(store, strip, setStrip));
  useEffect(() => follower.start(navigation), [follower, navigation]);
  return {...strip, hold: follower.hold, letGo: follower.letGo};
}

/** For a hymn's page: lets the strip catch up once the page has slid over it. */
export function useCoveringRecent() {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('transitionEnd', () =>
        DeviceEventEmitter.emit(HYMN_SETTLED),
      ),
    [navigation],
  );
}
