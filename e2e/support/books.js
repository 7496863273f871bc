import {existsSync} from 'node:fs';
import path from 'node:path';

import {generateBook} from '../../tools/book/generate.js';
import {sampleBook} from '../../tools/book/sample.js';
import {importBook} from '../../tools/hymnal/importBook.js';
import {REAL_BOOKS} from '../../tools/paths.cjs';

export const hasRealBooks = existsSync(REAL_BOOKS);

export const realBook = source =>
  importBook(path.join(REAL_BOOKS, source)).book;

function damagedBook() {
  const book = generateBook(300);
  book.hymns[249].stanzas = [];
  return book;
}

/** The books that the browser tests can ask for, by name. */
export const BOOKS = {
  sample: sampleBook,
  generated: () => generateBook(650),
  damaged: damagedBook,
  ...(hasRealBooks && {real: () => realBook('text/himnario-majestuoso.txt')}),
};
