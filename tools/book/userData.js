// Stored values for tests and the benchmark.

export const historyOf = (...numbers) =>
  numbers.map(hymnNumber => ({
    hymnNumber,
    openedAt: '2027-01-03T16:00:00.000Z',
  }));

/** Stores an object of keys and values in the browser. `page` must be on the preview's origin. */
export const storeInBrowser = (page, saved) =>
  page.evaluate(values => {
    for (const [key, data] of Object.entries(values)) {
      localStorage.setItem(key, JSON.stringify({version: 1, data}));
    }
  }, saved);
