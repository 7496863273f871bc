import {createHash} from 'node:crypto';

import {searchableText} from '../../logic/search.js';

const HYMNS_PER_LEAF = 8;

const literal = value => JSON.stringify(value ?? null);

const lazy = value => `() => (${literal(value)})`;

/**
 * Turns a book into the source of the `bundled-book` module, which
 * data/hymnal/ reads. Text sits inside small functions that a JavaScript engine
 * does not compile until they are called, so launch time does not grow with the
 * book. An unsound book is packed as it is, for the app to refuse.
 */
export function packBook(book) {
  const hymns = (Array.isArray(book?.hymns) ? [...book.hymns] : []).sort(
    (a, b) => a?.number - b?.number,
  );
  const leaves = [];
  for (let start = 0; start < hymns.length; start += HYMNS_PER_LEAF) {
    leaves.push(lazy(hymns.slice(start, start + HYMNS_PER_LEAF).map(literal)));
  }
  const hash = createHash('sha256').update(literal(book)).digest('hex');

  return `module.exports = {
  hash: ${literal(hash.slice(0, 16))},
  about: ${literal(book?.about)},
  numbers: ${literal(hymns.map(hymn => hymn?.number))},
  themes: ${lazy(book?.themes)},
  searchable: ${lazy(searchableText(hymns.map(Object)))},
  hymnsPerLeaf: ${HYMNS_PER_LEAF},
  leaves: [${leaves.join(',\n')}],
};
`;
}
