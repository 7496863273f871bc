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

const moduleOf = fields => `module.exports = ${literal(fields)};\n`;

/** The texts are the headings that search reads, the themes, and then each hymn. */
function takeApart(book) {
  const hymns = (Array.isArray(book?.hymns) ? [...book.hymns] : []).sort(
    (a, b) => a?.number - b?.number,
  );
  return {
    outline: {
      hash: shortHash(literal(book)),
      about: book?.about,
      numbers: hymns.map(hymn => hymn?.number),
    },
    texts: [
      headingsText(hymns.map(Object)),
      literal(book?.themes),
      ...hymns.map(literal),
    ],
    wordIndex: wordIndexText(bookProblems(book).length === 0 ? hymns : []),
  };
}

export function packForPhone(book) {
  const {outline, texts, wordIndex} = takeApart(book);
  return moduleOf({...outline, texts, wordIndex});
}

/**
 * A browser scans all of a script, so the texts go in `files`, which maps names
 * to bytes. The page fetches `launchFile` while the script loads, and the first
 * search by words fetches the other.
 */
export function packForBrowser(book) {
  const {outline, texts, wordIndex} = takeApart(book);
  const encoded = texts.map(text => Buffer.from(text));
  let offset = 0;
  const offsets = [0, ...encoded.map(({length}) => (offset += length))];
  const bytes = Buffer.concat(encoded);
  // The script holds offsets into the file, so a cache must never mix two builds.
  const launchFile = `book.${shortHash(bytes)}.txt`;
  const wordIndexFile = `words.${shortHash(wordIndex)}.json`;
  return {
    files: {[launchFile]: bytes, [wordIndexFile]: Buffer.from(wordIndex)},
    launchFile,
    source: moduleOf({
      ...outline,
      offsets,
      wordIndexFile: {name: wordIndexFile, integrity: integrityOf(wordIndex)},
    }),
  };
}
