import {packForPhone} from '../tools/book/pack.js';

/** A `bundled-book` module for `book`, to give to jest.mock. */
export function packed(book) {
  const module = {};
  // eslint-disable-next-line no-new-func
  new Function('module', packForPhone(book))(module);
  return module.exports;
}
