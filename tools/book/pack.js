// Turns a book into the `bundled-book` module, which data/hymnal/ reads. The
// module holds the book's outline, and its texts are kept where they are not
// parsed until they are read, so launch time grows little with the book. An
// unsound book is packed as it is, for the app to refuse.
import {createHash} from 'node:crypto';

import {searchableText} from '../../logic/search.js';

const TEXTS_PER_LEAF = 8;

const literal = value => JSON.stringify(value ?? null);

export const shortHash = text =>
  createHash('sha256').update(text).digest('hex').slice(0, 16);

const moduleOf = fields =>
  `module.exports = {\n${Object.entries(fields)
    .map(([name, source]) => `${name}: ${source},\n`)
    .join('')}};\n`;

/** The texts are what is searched, the themes, and then each hymn. */
function takeApart(book) {
  const hymns = (Array.isArray(book?.hymns) ? [...book.hymns] : []).sort(
    (a, b) => a?.number - b?.number,
  );
  return {
    outline: {
      hash: literal(shortHash(literal(book))),
      about: literal(book?.about),
      numbers: literal(hymns.map(hymn => hymn?.number)),
    },
    texts: [
      searchableText(hymns.map(Object)),
      literal(book?.themes),
      ...hymns.map(literal),
    ],
  };
}

/** Hermes reads a function, and the text in it, only when it is called. */
export function packForPhone(book) {
  const {outline, texts} = takeApart(book);
  const leaves = [];
  for (let start = 0; start < texts.length; start += TEXTS_PER_LEAF) {
    leaves.push(`() => ${literal(texts.slice(start, start + TEXTS_PER_LEAF))}`);
  }
  return moduleOf({
    ...outline,
    textsPerLeaf: TEXTS_PER_LEAF,
    leaves: `[${leaves.join(',\n')}]`,
  });
}

/**
 * A browser scans all of a script, so the texts go in `files`, which maps names
 * to bytes. The page fetches `launchFile` while the script loads.
 */
export function packForBrowser(book) {
  const {outline, texts} = takeApart(book);
  const encoded = texts.map(text => Buffer.from(text));
  let offset = 0;
  const offsets = [0, ...encoded.map(({length}) => (offset += length))];
  const bytes = Buffer.concat(encoded);
  // The script holds offsets into the file, so a cache must never mix two builds.
  const launchFile = `book.${shortHash(bytes)}.txt`;
  return {
    files: {[launchFile]: bytes},
    launchFile,
    source: moduleOf({...outline, offsets: literal(offsets)}),
  };
}
