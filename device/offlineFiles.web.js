// The page's side of tools/preview/worker.js, which keeps the app on the device.
import {debounce} from 'es-toolkit/function';
import {useSyncExternalStore} from 'react';

import {onAppReturn} from './appState';

const LONGEST_SILENCE_MS = 3000;

// Absent on plain HTTP, and in some private windows and in-app browsers.
const workers = navigator.serviceWorker;

const listeners = new Set();
let state = {
  status: workers ? 'saving' : 'unsupported',
  hasUpdate: false,
  install: null,
  isInstalled: matchMedia('(display-mode: standalone)').matches,
  // The one that would serve the next launch. Only its word counts.
  worker: null,
};

function change(changes) {
  state = {...state, ...changes};
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * `status` is 'unsupported', 'saving', 'failed' or 'ready'. `hasUpdate` means
 * that a reload brings a new build. `install` opens the browser's own dialog, if
 * it offers one.
 */
export const useOfflineState = () =>
  useSyncExternalStore(subscribe, () => state);

const ownBuild = () => document.querySelector('[data-build]').dataset.build;

// An upload in progress can leave an empty sw.js, whose worker never answers.
const onSilence = debounce(
  ({installing}) => change({status: installing ? 'saving' : 'failed'}),
  LONGEST_SILENCE_MS,
);

function takeAnswer({data: {offlineStatus: status, buildID}, source}) {
  if (status && source === state.worker) {
    onSilence.cancel();
    change({status, hasUpdate: status === 'ready' && buildID !== ownBuild()});
  }
}

function follow(registration) {
  const {active, waiting, installing} = registration;
  registration.onupdatefound = () => follow(registration);
  for (const each of [waiting, installing].filter(Boolean)) {
    // A failed worker leaves its registration just after it reports the failure.
    each.onstatechange = () => setTimeout(follow, 0, registration);
  }
  const worker = waiting ?? active;
  if (worker !== state.worker) {
    change({worker, status: 'saving', hasUpdate: false});
  }
  onSilence(registration);
  workers.onmessage = takeAnswer;
  worker?.postMessage({buildID: ownBuild()});
}

/** Saves the app, or checks what is saved and looks for a newer build. */
export function checkOfflineFiles() {
  workers
    ?.register('sw.js')
    .then(registration => {
      follow(registration);
      // With no signal, the files that are saved are as good as they were.
      return registration.active && registration.update().catch(() => {});
    })
    .catch(() => change({status: 'failed'}));
}

/** Checks now, and whenever that may succeed. */
export function keepOfflineFiles() {
  checkOfflineFiles();
  window.addEventListener('online', checkOfflineFiles);
  onAppReturn(checkOfflineFiles);
}

export const takeUpdate = () => location.reload();

/** The browser makes its offer once, so this must listen from the start. */
export function listenForInstallOffer() {
  window.addEventListener('beforeinstallprompt', offer => {
    // Chrome would show a banner of its own, even over a hymn.
    offer.preventDefault();
    change({
      install() {
        change({install: null});
        offer.prompt();
      },
    });
  });
  window.addEventListener('appinstalled', () => change({isInstalled: true}));
}
