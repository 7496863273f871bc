// The service worker, which keeps a whole build on the device. A new build's
// worker installs only if every file arrives intact, and then waits until no
// window is using the old one. It never skips that wait: Chromium can put a skip
// off until a hymn is open, and the old build's files would then be deleted.
import {addPlugins, matchPrecache, precacheAndRoute} from 'workbox-precaching';

// build.js writes this above the worker's code.
const {buildID, entries, isLocal} = self.build;
const PAGE = registration.scope;

const isPage = address =>
  [PAGE, `${PAGE}index.html`].includes(address.split(/[?#]/)[0]);

// The browser checks every other file against its hash. Some hosts add to the
// HTML that they serve, so the page is known by the id at its end.
const isOfThisBuild = async (request, response) =>
  response.ok &&
  (!isPage(request.url) || (await response.clone().text()).includes(buildID));

const isInHttpCache = request =>
  fetch(request, {cache: 'only-if-cached', mode: 'same-origin'})
    .then(response => isOfThisBuild(request, response))
    .catch(() => false);

addPlugins([
  {
    // What the page has just downloaded is reused, and a stale copy is replaced.
    requestWillFetch: async ({request}) =>
      new Request(request, {
        cache: (await isInHttpCache(request)) ? 'force-cache' : 'reload',
      }),
    // A key with headers would not match on a host that sends Vary.
    cacheKeyWillBeUsed: ({request}) => request.url,
    cacheWillUpdate: async ({request, response}) =>
      (await isOfThisBuild(request, response)) ? response : null,
  },
]);

self.addEventListener('fetch', event => {
  if (isLocal && isPage(event.request.url)) {
    event.respondWith(
      fetch(PAGE, {cache: 'reload'}).catch(() => matchPrecache(PAGE)),
    );
  }
});

precacheAndRoute(entries, {
  urlManipulation: ({url}) => (isPage(url.href) ? [new URL(PAGE)] : []),
});

// The first visit may lose its signal before it has asked for every file.
self.addEventListener('activate', event => event.waitUntil(clients.claim()));

async function showTappedHymn(data) {
  const windows = await clients.matchAll({includeUncontrolled: true});
  const open = windows.find(({url}) => isPage(url));
  open?.postMessage({tappedNotification: data});
  await (open?.focus() ?? clients.openWindow(`./#/himno/${data.hymnNumber}`));
}

// A phone's browser shows notifications only through the worker, so taps come here.
self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(showTappedHymn(event.notification.data));
});
