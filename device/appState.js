import {AppState} from 'react-native';

function onState(wanted, handler) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === wanted) {
      handler();
    }
  });
  return () => subscription.remove();
}

/** Calls `handler` on each return to the app. Gives a function that stops it. */
export const onAppReturn = handler => onState('active', handler);

/** Calls `handler` each time the app is left. Gives a function that stops it. */
export const onAppLeave = handler => onState('background', handler);
