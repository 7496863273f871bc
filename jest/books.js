import {packBook} from '../tools/book/pack.js';

/** A `bundled-book` module for `book`, to give to jest.mock. */
export function packed(book) {
  const module = {};
  // eslint-disable-next-line no-new-func
  new Function('module', packBook(book))(module);
  return module.exports;
}

export const historyOf = (...numbers) =>
  numbers.map(hymnNumber => ({
    hymnNumber,
    openedAt: '2027-01-03T16:00:00.000Z',
  }));
