/** Runs `task` while no other window of the app is running one. */
export const withStorageLock = task =>
  // Plain HTTP has no locks, and a page that is closing would never be given one.
  navigator.locks && document.visibilityState === 'visible'
    ? navigator.locks.request('storage', task)
    : task();

/** Calls `handler` with each key that another window writes. */
export const onStoredElsewhere = handler =>
  window.addEventListener('storage', ({key}) => handler(key));
