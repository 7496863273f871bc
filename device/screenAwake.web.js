import {onAppReturn} from './appState';

export function holdScreenAwake() {
  let lock;
  const request = () => {
    // A browser may refuse, as on low battery. The hymn still shows.
    lock = navigator.wakeLock?.request('screen').catch(() => null);
  };
  request();
  // The browser drops the lock whenever the page is hidden.
  const stopListening = onAppReturn(request);
  return () => {
    stopListening();
    lock?.then(sentinel => sentinel?.release());
  };
}
