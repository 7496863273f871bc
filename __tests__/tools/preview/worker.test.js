import fc from 'fast-check';

import {shortHash} from '../../../tools/book/pack.js';
import {workerScript} from '../../../tools/preview/workerScript.js';
import {fakeBrowser} from './fakeBrowser.js';

const FOLDER = 'https://example.org/himnario/';

/** Each build has a book of its own, a script that some share, and one font. */
const BUILDS = [0, 1, 2, 3, 4].map(number => {
  const texts = [`book ${number}`, `script ${number % 2}`, 'font'];
  const hashed = Object.fromEntries(
    texts.map(text => [`file.${shortHash(text)}.txt`, text]),
  );
  const buildID = shortHash(texts.join());
  const page = `<html><div data-build="${buildID}">`;
  const files = {
    'index.html': page,
    'manifest.json': `name ${number}`,
    ...hashed,
  };
  return {
    buildID,
    hashed,
    page,
    files: {...files, 'sw.js': workerScript({buildID, files})},
  };
});

// What an upload in progress has done to a file. Half a worker does not parse,
// which a browser takes as it takes no worker.
const UPLOADS = {
  whole: text => text,
  untouched: (_, before) => before,
  missing: () => undefined,
  empty: () => '',
  half: text =>
    text.startsWith('self.') ? undefined : text.slice(0, text.length / 2),
};

/** A host and one person's browser. Old files leave the host at each upload. */
function church(pause) {
  const host = new Map();
  const browser = fakeBrowser(host, pause);

  function upload(build, {folder = FOLDER, states = []} = {}) {
    const before = new Map(host);
    host.clear();
    Object.entries(build.files).forEach(([name, text], index) => {
      const url = folder + name.replace('index.html', '');
      const uploaded = UPLOADS[states[index] ?? 'whole'](text, before.get(url));
      if (uploaded !== undefined) {
        host.set(url, uploaded);
      }
    });
  }

  async function open(folder = FOLDER) {
    const window = await browser.open(folder);
    window.build = BUILDS.find(({page}) => page === window.page);
    return window;
  }

  /** What device/offlineFiles.web.js does at launch and on each return. */
  async function check(window) {
    const tell = () => window.tell({buildID: window.build.buildID});
    await Promise.all([tell(), window.update()]);
    return (await tell())?.offlineStatus;
  }

  async function visit(folder) {
    const window = await open(folder);
    await check(window);
    await browser.settle();
    return window;
  }

  async function withoutSignal(task) {
    browser.clearHttpCache();
    browser.isOnline = false;
    await task();
    browser.isOnline = true;
  }

  const expectToStartOffline = (build, folder) =>
    withoutSignal(async () => {
      const window = await open(folder);
      expect(window.page).toBe(build.page);
      await expectOwnFiles(window);
      expect(await window.load('manifest.json')).toBe(
        build.files['manifest.json'],
      );
      window.close();
    });

  const hasKept = name =>
    [...browser.caches.values()].some(cache => cache.has(FOLDER + name));
  const keptBuilds = () =>
    BUILDS.filter(({hashed}) => hasKept(Object.keys(hashed)[0]));

  function expectInstalledBuildsWhole() {
    const missing = BUILDS.filter(({files}) =>
      browser.installedScripts().includes(files['sw.js']),
    )
      .flatMap(({hashed}) => Object.keys(hashed))
      .filter(name => !hasKept(name));
    expect(missing).toEqual([]);
  }

  return {
    browser,
    expectInstalledBuildsWhole,
    upload,
    open,
    check,
    visit,
    withoutSignal,
    expectToStartOffline,
    hasKept,
    keptBuilds,
  };
}

async function expectOwnFiles(window) {
  for (const [name, text] of Object.entries(window.build.hashed)) {
    expect(await window.load(name)).toBe(text);
  }
}

const aBuild = fc.nat(BUILDS.length - 1);
const aStep = fc.oneof(
  {weight: 3, arbitrary: fc.tuple(fc.constant('upload'), aBuild)},
  fc.tuple(
    fc.constant('upload'),
    aBuild,
    fc.array(
      fc.constantFrom('whole', 'whole', 'whole', ...Object.keys(UPLOADS)),
      {minLength: 6, maxLength: 6},
    ),
  ),
  {
    weight: 14,
    arbitrary: fc.tuple(
      fc.constantFrom(
        'open',
        'open',
        'reload',
        'close',
        'check',
        'check',
        'check',
        'read',
        'wait',
        'wait',
      ),
      fc.nat(9),
    ),
  },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constantFrom('signal', 'skips'), fc.nat(3)),
  },
);
const someSteps = fc.array(aStep, {minLength: 10, maxLength: 60, size: 'max'});

// Most of a browser's calls are quick. A few take as long as a whole update.
const aPause = fc
  .array(fc.nat(29), {minLength: 50, maxLength: 100})
  .map(lengths => {
    let calls = 0;
    return async () => {
      const length = lengths[calls++ % lengths.length];
      for (let turns = length === 7 ? 400 : length % 4; turns > 0; turns--) {
        await null;
      }
    };
  });

test('no order of uploads, reloads, windows and lost signal costs a build a file', async () => {
  let reads = 0;

  async function live(steps, pause) {
    const {browser, ...at} = church(pause);
    const running = new Set();
    const doings = [];
    let hasBeenEmpty = false;
    const nth = index => [...running][index % running.size];

    async function open() {
      const window = await at.open();
      if (window.build) {
        running.add(window);
      } else {
        window.close();
      }
      // A browser also looks for a new worker by itself, after each navigation.
      await window.update();
    }
    function close(window) {
      running.delete(window);
      window?.close();
    }
    // A window that came from the network has a claim only once its build is whole.
    async function read(window) {
      window.hasClaim ||= [...browser.caches.values()].some(
        cache => window.isControlled && cache.get(FOLDER)?.body === window.page,
      );
      for (const [name, text] of Object.entries(window.build.hashed)) {
        if (window.hasClaim && running.has(window)) {
          reads++;
          expect(at.hasKept(name)).toBe(true);
          const loaded = await window.load(name);
          // An empty worker gives nothing, until the next visit to a whole host.
          if (!hasBeenEmpty && running.has(window)) {
            expect(loaded).toBe(text);
          }
        }
      }
    }
    const actions = {
      upload(index, states) {
        hasBeenEmpty ||= states?.[5] === 'empty';
        at.upload(BUILDS[index], {states});
      },
      open,
      reload: index => Promise.all([open(), close(nth(index))]),
      close: index => close(nth(index)),
      check: index => nth(index) && at.check(nth(index)),
      read: () => Promise.all([...running].map(read)),
      signal: chance => (browser.isOnline = chance > 0),
      skips: chance => (browser.putsOffSkips = chance === 0),
    };

    // Of the user's data, a worker can reach only the tunes.
    browser.caches.set('/himnario/audio', new Map());
    at.upload(BUILDS[0]);
    // Each step starts while those since the last wait are still under way.
    for (const [action, ...args] of [...steps, ['wait']]) {
      if (action === 'wait') {
        await Promise.all(doings);
        await browser.settle();
        await actions.read();
      } else {
        doings.push(Promise.resolve(actions[action](...args)));
        await pause();
      }
      at.expectInstalledBuildsWhole();
    }

    Object.assign(browser, {isOnline: true, putsOffSkips: false});
    const last = BUILDS[steps.length % BUILDS.length];
    at.upload(last);
    await open();
    await browser.settle();
    await at.expectToStartOffline(last);
    hasBeenEmpty = false;
    await at.withoutSignal(actions.read);

    [...running].forEach(close);
    await at.visit();
    expect(at.keptBuilds()).toEqual([last]);
    expect(browser.caches.has('/himnario/audio')).toBe(true);
  }

  await fc.assert(fc.asyncProperty(someSteps, aPause, live), {
    seed: 23,
    numRuns: 300,
  });
  expect(reads).toBeGreaterThan(3000);
});

describe('with the first build installed and open', () => {
  let at;
  let reader;
  beforeEach(async () => {
    at = church();
    at.upload(BUILDS[0]);
    reader = await at.visit();
  });

  async function takeUpload(build, options) {
    at.upload(build, options);
    const status = await at.check(reader);
    await at.browser.settle();
    return status;
  }

  test('an update downloads only what changed', async () => {
    at.browser.clearHttpCache();
    at.browser.asked = [];
    await takeUpload(BUILDS[2]);
    expect(at.browser.asked.map(url => url.replace(FOLDER, ''))).toEqual([
      'sw.js',
      'manifest.json',
      Object.keys(BUILDS[2].hashed)[0],
      '',
    ]);
  });

  test('builds do not pile up behind a window that is never closed', async () => {
    for (const build of BUILDS) {
      await takeUpload(build);
    }
    expect(at.keptBuilds()).toEqual([BUILDS[0], BUILDS[3], BUILDS[4]]);
    await at.visit();
    expect(at.keptBuilds()).toEqual([BUILDS[0], BUILDS[4]]);
    await at.withoutSignal(() => expectOwnFiles(reader));
  });

  test('a window that is still opening as the next build takes over gets its files', async () => {
    await takeUpload(BUILDS[1]);
    let finishOpening;
    at.browser.slowOpening = new Promise(resolve => (finishOpening = resolve));
    const opening = at.open();
    await takeUpload(BUILDS[2]);
    finishOpening();
    const window = await opening;
    expect(window.build).toBe(BUILDS[1]);
    await at.withoutSignal(() => expectOwnFiles(window));
  });

  test('a new build is used even while the browser keeps its worker waiting', async () => {
    at.browser.putsOffSkips = true;
    await takeUpload(BUILDS[1]);
    await at.expectToStartOffline(BUILDS[1]);
  });

  test('a launch during a download does not undo it', async () => {
    at.upload(BUILDS[1]);
    let isDone = false;
    reader.update().then(() => (isDone = true));
    while (!isDone) {
      await reader.tell({buildID: reader.build.buildID});
    }
    await at.expectToStartOffline(BUILDS[1]);
  });

  test('an error page is not kept, even one that names the build', async () => {
    const errorPage = `${BUILDS[1].buildID} not found`;
    at.browser.errorPage = errorPage;
    await takeUpload(BUILDS[1], {states: ['missing']});
    await at.expectToStartOffline(BUILDS[0]);
  });

  test('erased files are not called ready, and come back with the signal', async () => {
    at.browser.caches.clear();
    await at.withoutSignal(async () =>
      expect(await at.check(reader)).toBe('failed'),
    );
    expect(await at.check(reader)).toBe('ready');
    await at.expectToStartOffline(BUILDS[0]);
  });

  test.each([
    'https://example.org/',
    'https://example.org/coros/',
    `${FOLDER}coros/`,
  ])(
    'a book at %s, and the church’s other pages, keep their caches',
    async folder => {
      at.browser.caches.set('sermons', new Map());
      for (const build of [BUILDS[0], BUILDS[1], BUILDS[1]]) {
        at.upload(build, {folder});
        (await at.visit(folder)).close();
      }
      await at.expectToStartOffline(BUILDS[0]);

      await takeUpload(BUILDS[2]);
      reader.close();
      await at.visit();
      await at.expectToStartOffline(BUILDS[1], folder);
      expect(at.browser.caches.has('sermons')).toBe(true);
    },
  );
});
