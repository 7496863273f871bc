// The parts of the system that the app listens to, under a test's control.
import {AppState} from 'react-native';

const appStateListeners = new Set();

export const phone = {
  uses24HourClock: false,
  isScreenHeldAwake: false,

  reset() {
    phone.isScreenHeldAwake = false;
    appStateListeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
  },
  setAppState(state) {
    AppState.currentState = state;
    [...appStateListeners].forEach(listener => listener(state));
  },
};

export const keepAwake = {
  activateKeepAwake() {
    phone.isScreenHeldAwake = true;
  },
  deactivateKeepAwake() {
    phone.isScreenHeldAwake = false;
  },
};
