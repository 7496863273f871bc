// Turns a book into the `bundled-book` module, which data/hymnal/ reads. The
// module holds the book's outline. Each hymn stays a text until it is read, so
// launch time grows little with the book. An unsound book is packed as it is,
// for the app to refuse.
import {createHash} from 'node:crypto';

import {bookProblems} from '../../logic/bookValidation.js';
import {headingsText} from '../../logic/search/headings.js';
import {wordIndexText} from '../../logic/search/wordIndex.js';

const literal = value => JSON.stringify(value ?? null);

export const shortHash = text =>
  createHash('sha256').update(text).digest('hex').slice(0, 16);

/** The hash by which a browser checks that a file arrived whole. */
export const integrityOf = contents =>
  `sha256-${createHash('sha256').update(contents).digest('base64')}`;

/** The texts are the headings that search reads, the themes, and then each hymn. */
export function packBook(book) {
  const hymns = (Array.isArray(book?.hymns) ? [...book.hymns] : []).sort(
    (a, b) => a?.number - b?.number,
  );
  return {
    hash: shortHash(literal(book)),
    about: book?.about,
    numbers: hymns.map(hymn => hymn?.number),
    texts: [
      headingsText(hymns.map(Object)),
      literal(book?.themes),
      ...hymns.map(literal),
    ],
    wordIndex: wordIndexText(bookProblems(book).length === 0 ? hymns : []),
  };
}

/**
 * A browser scans all of a script, so the texts go in files, by `add`. The page
 * fetches `textsFile` while the script loads, and the first search by words
 * fetches the other.
 */
export function packForBrowser(book, add) {
  const {texts, wordIndex, ...outline} = packBook(book);
  const encoded = texts.map(text => Buffer.from(text));
  let offset = 0;
  return {
    ...outline,
    offsets: [0, ...encoded.map(({length}) => (offset += length))],
    textsFile: add('book', 'txt', Buffer.concat(encoded)),
    wordIndexFile: add('words', 'json', wordIndex),
  };
}
