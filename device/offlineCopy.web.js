// The page's side of tools/preview/worker.js, which keeps the app on the device.

// Absent on plain HTTP, and in some private windows and in-app browsers.
const workers = navigator.serviceWorker;

const listeners = new Set();
let state = {
  status: workers ? 'saving' : 'unsupported',
  install: null,
  isInstalled: matchMedia('(display-mode: standalone)').matches,
};

function change(changes) {
  state = {...state, ...changes};
  listeners.forEach(listener => listener());
}

/**
 * `status` is 'unsupported', 'saving', 'failed', 'ready' or 'updateWaiting'.
 * `install` opens the browser's own dialog, if it offers one.
 */
export const offlineState = () => state;

export function onOfflineChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function statusOf({active, waiting, installing}) {
  if (active?.state === 'activated') {
    return waiting ? 'updateWaiting' : 'ready';
  }
  return active || waiting || installing ? 'saving' : 'failed';
}

function follow(registration) {
  const {active, waiting, installing} = registration;
  registration.onupdatefound = () => follow(registration);
  for (const worker of [active, waiting, installing].filter(Boolean)) {
    // A failed worker leaves its registration just after it reports the failure.
    worker.onstatechange = () => setTimeout(follow, 0, registration);
  }
  change({status: statusOf(registration)});
}

// Another page of the same site can erase every cache. A worker fills its cache
// only as it installs, and a new address makes it install again.
async function workerAddress() {
  const isErased =
    workers.controller && !(await caches.match('./', {ignoreSearch: true}));
  return isErased ? `sw.js?${Date.now()}` : 'sw.js';
}

async function refresh() {
  let registration;
  try {
    registration = await workers.register(await workerAddress());
    follow(registration);
    if (registration.active) {
      await registration.update();
    }
  } catch {
    // With no signal, a copy that is already saved is as good as it was.
    change({status: statusOf(registration ?? {})});
  }
}

/** Saves the app or looks for a newer one: now, and whenever that may succeed. */
export function keepOfflineCopy() {
  if (workers) {
    refresh();
    navigator.storage?.persist?.();
    window.addEventListener('online', refresh);
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) {
        refresh();
      }
    });
  }
}

/** The browser makes its offer once, so this must listen from the start. */
export function listenForInstallOffer() {
  window.addEventListener('beforeinstallprompt', offer =>
    change({
      install() {
        change({install: null});
        offer.prompt();
      },
    }),
  );
  window.addEventListener('appinstalled', () => change({isInstalled: true}));
}
