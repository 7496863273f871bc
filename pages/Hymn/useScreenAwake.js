import {useFocusEffect} from '@react-navigation/native';

import {holdScreenAwake} from '../../device/screenAwake';

// A phone has one switch for this, and the hymn that arrives may take hold before
// the one that it replaces lets go. So only the last to let go turns it off.
let holders = 0;
let release;

function hold() {
  if (holders++ === 0) {
    release = holdScreenAwake();
  }
  return () => {
    if (--holders === 0) {
      release();
    }
  };
}

/** Keeps the screen on while this page is in front. */
export const useScreenAwake = () => useFocusEffect(hold);
