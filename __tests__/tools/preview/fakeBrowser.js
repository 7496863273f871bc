// As much of a browser as a service worker meets, after the W3C's Service Workers
// and Fetch standards. It runs the text of sw.js. Every call that a browser makes
// asynchronously waits for `pause()`, so a test can choose their order.
import {integrityOf} from '../../../tools/book/pack.js';

// Node's own is too slow for thousands of sequences.
class Response {
  constructor(body, {ok = true} = {}) {
    this.body = body.body ?? body;
    this.ok = ok;
  }
  blob = async () => this;
  text = async () => this.body;
  json = async () => JSON.parse(this.body);
}

function cacheStorage(stored, pause) {
  const later = calls =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        (...args) => pause().then(() => call(...args)),
      ]),
    );
  return later({
    keys: () => [...stored.keys()],
    delete: name => stored.delete(name),
    match: (url, {cacheName}) => stored.get(cacheName)?.get(url),
    open(name) {
      // A cache that has been deleted still takes files, which nobody will find.
      const cache = stored.get(name) ?? new Map();
      stored.set(name, cache);
      return later({
        keys: () => [...cache.keys()].map(url => ({url})),
        match: url => cache.get(url),
        put: (url, response) => cache.set(url, response),
      });
    },
  });
}

/** `host` maps an address to its text. The browser keeps every answer for good. */
export function fakeBrowser(host, pause = async () => {}) {
  const browser = {
    isOnline: true,
    caches: new Map(),
    windows: [],
    asked: [],
    errorPage: 'Not found',
  };
  const httpCache = new Map();
  const registrations = new Map();
  const pending = new Set();
  let windowCount = 0;

  function track(work) {
    pending.add(work);
    return work.finally(() => pending.delete(work));
  }

  async function fetch(request, {cache, integrity} = {}) {
    const url = request.url ?? request;
    await pause();
    if (cache === 'reload' || !httpCache.has(url)) {
      if (!browser.isOnline) {
        throw new TypeError('No signal');
      }
      browser.asked.push(url);
      httpCache.set(
        url,
        new Response(host.get(url) ?? browser.errorPage, {ok: host.has(url)}),
      );
    }
    if (integrity && integrity !== integrityOf(httpCache.get(url).body)) {
      throw new TypeError('Wrong hash');
    }
    return httpCache.get(url);
  }

  function startWorker(script, registration) {
    const worker = {script, listeners: {}, events: 0};
    const globals = {
      self: {
        addEventListener: (type, listener) =>
          (worker.listeners[type] = listener),
        skipWaiting: async () => (worker.skipsWaiting = true),
      },
      clients: {
        matchAll: () =>
          pause().then(() => browser.windows.filter(({isListed}) => isListed)),
        async claim() {
          await pause();
          windowsOf(registration).forEach(
            window => (window.isControlled = true),
          );
        },
      },
      caches: cacheStorage(browser.caches, pause),
      fetch,
      registration,
      Response,
    };
    // eslint-disable-next-line no-new-func
    Function(...Object.keys(globals), script)(...Object.values(globals));

    /** Resolves, when the event is over, to its response if it has one. */
    worker.dispatch = async (type, fields) => {
      const promises = [];
      const hold = promise => promises.push(promise);
      worker.events++;
      worker.listeners[type]?.({...fields, waitUntil: hold, respondWith: hold});
      await Promise.allSettled(promises);
      worker.events--;
      track(tryToActivate(registration));
      return (await Promise.all(promises))[0];
    };
    return worker;
  }

  const windowsOf = ({scope}) =>
    browser.windows.filter(({url}) => url === scope);

  async function tryToActivate(registration) {
    await pause();
    const {active, waiting} = registration;
    const isInUse = windowsOf(registration).some(window => window.isControlled);
    const maySkip = waiting?.skipsWaiting && !browser.putsOffSkips;
    if (waiting && !active?.events && (maySkip || !isInUse)) {
      Object.assign(registration, {active: waiting, waiting: null});
      await (waiting.activated = waiting.dispatch('activate'));
    }
  }

  async function update(registration) {
    const address = `${registration.scope}sw.js`;
    const {ok, body} = await fetch(address, {cache: 'reload'}).catch(
      () => ({}),
    );
    if (ok && body !== (registration.waiting ?? registration.active)?.script) {
      const worker = startWorker(body, registration);
      registration.installing = worker;
      await worker.dispatch('install').then(
        () => (registration.waiting = worker),
        () => {},
      );
      registration.installing = null;
      await tryToActivate(registration);
    }
  }

  /** Opens the page at `scope`. Resolves to the window, with the `page` it got. */
  browser.open = async scope => {
    const registration = registrations.get(scope) ?? {
      scope,
      updates: Promise.resolve(),
    };
    registrations.set(scope, registration);
    const window = {
      id: `window-${++windowCount}`,
      url: scope,
      isControlled: Boolean(registration.active),
      postMessage: message => (window.message = message),
      /** Resolves to a file's text, or to null. */
      async load(name) {
        const request = {url: scope + name};
        await registration.active?.activated;
        try {
          const {ok, body} =
            (window.isControlled &&
              (await registration.active.dispatch('fetch', {request}))) ||
            (await fetch(request));
          return ok ? body : null;
        } catch {
          return null;
        }
      },
      /** Resolves to the newest worker's last answer, if it gives one. */
      async tell(data) {
        const worker = registration.waiting ?? registration.active;
        window.message = null;
        await worker?.dispatch('message', {data, source: window});
        return window.message;
      },
      update: () =>
        track(
          (registration.updates = registration.updates.then(() =>
            update(registration),
          )),
        ),
      close() {
        browser.windows = browser.windows.filter(other => other !== window);
        track(tryToActivate(registration));
      },
    };
    browser.windows.push(window);
    window.page = await window.load('');
    await (browser.slowOpening ?? pause());
    window.isListed = true;
    return window;
  };

  browser.settle = async () => {
    while (pending.size > 0) {
      await Promise.all(pending);
    }
  };
  browser.installedScripts = () =>
    [...registrations.values()].flatMap(({active, waiting}) => [
      active?.script,
      waiting?.script,
    ]);
  browser.clearHttpCache = () => httpCache.clear();
  return browser;
}
