import {withTimeout} from 'es-toolkit/promise';

import {STORAGE_PREFIX} from './storagePrefix.web';

// A browser can hand a lock to another window sooner than it tells that window
// what was written, so the lock is kept a little past the last write.
const KEPT_FOR_MS = 250;
// A window that froze while it held the lock must not stop this one saving.
const LONGEST_WAIT_MS = 2000;

// Resolves, once the lock is granted, to the function that releases it.
let lock = null;
let timer;

function letGo() {
  lock?.then(release => release());
  lock = null;
}

// A hidden page's timers may not run.
document.addEventListener('visibilitychange', letGo);

/** Runs `task` while no other window of the app is running one. */
export async function withStorageLock(task) {
  // Plain HTTP has no locks, and a page that is closing would never be given one.
  if (!navigator.locks || document.visibilityState === 'hidden') {
    return task();
  }
  clearTimeout(timer);
  lock ??= new Promise(granted =>
    navigator.locks.request('storage', () => new Promise(granted)),
  );
  await withTimeout(() => lock, LONGEST_WAIT_MS).catch(() => {});
  return task().finally(() => {
    timer = setTimeout(letGo, KEPT_FOR_MS);
  });
}

/** Calls `handler` with each key that another window writes, or none if it erased all. */
export const onStoredElsewhere = handler =>
  window.addEventListener('storage', ({key}) =>
    handler(key?.replace(STORAGE_PREFIX, '')),
  );
