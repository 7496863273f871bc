// The browser drops the lock whenever the page is hidden, and WebKit refuses one
// until the page has been touched. A touch that scrolls has no `pointerup`.
const CHANCES = ['visibilitychange', 'pointerup', 'touchend'];

// A browser may refuse, as on low battery. The hymn still shows.
const renewed = lock =>
  lock && !lock.released
    ? lock
    : navigator.wakeLock?.request('screen').catch(() => null);

export function holdScreenAwake() {
  let held = Promise.resolve(renewed(null));
  const renew = () => {
    held = held.then(renewed);
  };
  CHANCES.forEach(event => document.addEventListener(event, renew, true));
  return () => {
    CHANCES.forEach(event => document.removeEventListener(event, renew, true));
    held.then(lock => lock?.release());
  };
}
