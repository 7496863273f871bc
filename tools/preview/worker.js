// The service worker, which keeps the offline files. Each build has a cache of
// its own, so a new build can take over as soon as it is whole, while an open
// window goes on using the files of the build that it started with.

// workerScript.js writes this above the code. The page is the last of the files.
const {buildID, files, isLocal} = self.build;

const PAGE = registration.scope;
// A host's folders share one list of caches, so each name holds its folder.
const cacheOf = id => `hymnal-${id}-${PAGE}`;
const OWN_CACHE = cacheOf(buildID);
// A worker is stopped whenever it is idle, so this holds which window uses what.
const USES_CACHE = `hymnal-${PAGE}-uses`;

const addressOf = name => new URL(name, PAGE).href;
const isPage = address =>
  [PAGE, `${PAGE}index.html`].includes(address.split(/[?#]/)[0]);
const isOwn = address => files.some(({name}) => addressOf(name) === address);
/** A file with its hash in its name is the same in every build that has it. */
const isHashed = address =>
  address.startsWith(PAGE) && /\.[0-9a-f]{16}\.\w+$/.test(address);

/** Oldest first. Version 2.0.0's cache is among them, as its name ends alike. */
const buildCaches = async () =>
  (await caches.keys()).filter(name => name.endsWith(`-${PAGE}`));

async function openWindows() {
  const windows = await clients.matchAll({includeUncontrolled: true});
  return windows.filter(({url}) => isPage(url));
}

async function findKept(address) {
  const newestFirst = (await buildCaches()).reverse();
  // Chromium can keep a worker waiting that has asked not to, and its build
  // must not wait with it. This can go once Chromium always skips at once.
  const mayBeAnyBuild = isHashed(address) || registration.waiting;
  for (const cacheName of mayBeAnyBuild ? newestFirst : [OWN_CACHE]) {
    const response = await caches.match(address, {cacheName});
    if (response) {
      return response;
    }
  }
}

async function download({name, integrity}, cache) {
  const response = await fetch(addressOf(name), {cache, integrity});
  // The browser has checked it against its hash. Chromium keeps a script's
  // compiled code only with an original response.
  if (response.ok && integrity) {
    return response;
  }
  // Some hosts add to the HTML that they serve, so the page is known by the id at its end.
  const body = await response.text();
  if (!response.ok || !body.includes(buildID)) {
    throw new Error(`The host lacks this build's ${name}`);
  }
  // A browser would refuse the original as a page, if it came by a redirect.
  return new Response(body, {headers: response.headers});
}

async function missingFiles() {
  const kept = await (await caches.open(OWN_CACHE)).keys();
  return files.filter(
    ({name}) => !kept.some(({url}) => url === addressOf(name)),
  );
}

/** Goes in order, so a cache that has its page has the whole build. */
async function keepMissingFiles() {
  const cache = await caches.open(OWN_CACHE);
  for (const file of await missingFiles()) {
    const address = addressOf(file.name);
    const response =
      (isHashed(address) && (await findKept(address))) ||
      // What the page has just downloaded is reused, and a bad answer replaced.
      (await download(file, 'force-cache').catch(() =>
        download(file, 'reload'),
      ));
    await cache.put(address, response);
  }
  if ((await missingFiles()).length > 0) {
    throw new Error('The files were erased as they were being kept');
  }
}

/** `told` has, under a window's id, the one cache that it says it uses. */
async function deleteUnusedBuilds(told = {}) {
  const names = await buildCaches();
  const record = await caches.open(USES_CACHE);
  const known = {...(await (await record.match(PAGE))?.json()), ...told};

  // A window is not listed while it opens, and the last worker may have just given
  // it a page. So that worker's build stays until a window of this one has run.
  const last = Object.values(told).includes(OWN_CACHE)
    ? []
    : known.opening?.filter(name => name !== OWN_CACHE).slice(-1);
  const uses = {opening: [...(last ?? names), OWN_CACHE]};
  for (const {id} of await openWindows()) {
    // Until it tells, it may use any build that was here when it was first seen.
    uses[id] = known[id] ?? names;
  }

  // A newer worker's cache cannot be told from one that a failed worker left.
  if (!registration.installing && !registration.waiting) {
    const used = Object.values(uses).flat();
    const unused = names.filter(name => !used.includes(name));
    await Promise.all(unused.map(name => caches.delete(name)));
  }
  await record.put(PAGE, new Response(JSON.stringify(uses)));
}

/** Tells a window whether the files are all here, and mends them if they are not. */
async function reportTo(window) {
  const report = offlineStatus => window.postMessage({offlineStatus, buildID});
  try {
    // Another page of the same site can erase every cache.
    if ((await missingFiles()).length > 0) {
      report('saving');
      await keepMissingFiles();
    }
    report('ready');
  } catch {
    report('failed');
  }
}

async function showTappedHymn(data) {
  const [open] = await openWindows();
  open?.postMessage({tappedNotification: data});
  await (open?.focus() ?? clients.openWindow(`./#/himno/${data.hymnNumber}`));
}

self.addEventListener('install', event =>
  event.waitUntil(Promise.all([self.skipWaiting(), keepMissingFiles()])),
);

// The first visit may lose its signal before it has asked for every file.
self.addEventListener('activate', event =>
  event.waitUntil(Promise.all([clients.claim(), deleteUnusedBuilds()])),
);

self.addEventListener('fetch', event => {
  const {request} = event;
  const address = isPage(request.url) ? PAGE : request.url;
  if (isLocal && address === PAGE) {
    event.respondWith(
      fetch(PAGE, {cache: 'reload'}).catch(() => findKept(PAGE)),
    );
  } else if (isHashed(address) || isOwn(address)) {
    event.respondWith(findKept(address).then(kept => kept ?? fetch(request)));
  }
});

// device/offlineFiles.web.js sends this, with the build that its window runs.
self.addEventListener('message', event => {
  const {data, source} = event;
  event.waitUntil(reportTo(source));
  event.waitUntil(deleteUnusedBuilds({[source.id]: cacheOf(data.buildID)}));
});

// A phone's browser shows notifications only through the worker, so taps come here.
self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(showTappedHymn(event.notification.data));
});
