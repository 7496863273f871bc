// Stored values for tests and the benchmark.

export const historyOf = (...numbers) =>
  numbers.map(hymnNumber => ({
    hymnNumber,
    openedAt: '2027-01-03T16:00:00.000Z',
  }));
