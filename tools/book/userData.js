// Stored values for tests and the benchmark.

const WHEN = '2027-01-03T16:00:00.000Z';

export const historyOf = (...numbers) =>
  numbers.map(hymnNumber => ({hymnNumber, openedAt: WHEN}));

export const favoritesOf = (...numbers) =>
  numbers.map(hymnNumber => ({hymnNumber, addedAt: WHEN}));

export const textSize = fontSize => ({
  settings: {fontSize, notifyEnabled: false, notifyTime: '08:00'},
});

export const noteOn = (number, body) => ({
  [`notes.${number}`]: {body, updatedAt: WHEN},
});

/** The `collections` and `items` values, from an object of names and hymn numbers. */
export const collectionsOf = numbersByName => ({
  collections: Object.keys(numbersByName).map(name => ({
    id: name,
    name,
    createdAt: WHEN,
    updatedAt: WHEN,
  })),
  items: Object.entries(numbersByName).map(([collectionId, hymnNumbers]) => ({
    collectionId,
    hymnNumbers,
    updatedAt: WHEN,
  })),
});

/** Stores an object of keys and values in the browser. `page` must be in the app's folder. */
export const storeInBrowser = (page, saved) =>
  page.evaluate(values => {
    const folder = new URL('.', location.href).pathname;
    // With the plain keys taken, the last release also looks under its folder.
    localStorage.firstFolder ??= '/elsewhere/';
    const prefix = localStorage.firstFolder === folder ? '' : folder;
    for (const [key, data] of Object.entries(values)) {
      localStorage.setItem(prefix + key, JSON.stringify({version: 1, data}));
    }
  }, saved);
