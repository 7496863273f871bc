import fs from 'node:fs';
import path from 'node:path';

import {BUILD, IMPORTED_BOOK} from '../paths.cjs';
import {packBook, shortHash} from './pack.js';
import {sampleBook} from './sample.js';

/** The book that a build carries: an override, the imported one, or the sample. */
export function chosenBook(override = process.env.HYMNAL_BOOK) {
  const file = override || (fs.existsSync(IMPORTED_BOOK) && IMPORTED_BOOK);
  if (!file) {
    return sampleBook();
  }
  try {
    return JSON.parse(new TextDecoder().decode(fs.readFileSync(file)));
  } catch (error) {
    throw new Error(
      `${file} is not a book made by "npm run hymnal": ${error.message}`,
    );
  }
}

/** Writes a packed book's module and gives its path, which is unique to its text. */
export function writeModule(packed) {
  const source = `module.exports = ${JSON.stringify(packed)};\n`;
  const file = path.join(BUILD, 'books', `${shortHash(source)}.js`);
  if (!fs.existsSync(file)) {
    // Builds run side by side, and none may read a half-written module.
    const draft = `${file}.${process.pid}`;
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(draft, source);
    fs.renameSync(draft, file);
  }
  return file;
}

/** The path of a book's module for a phone. */
export const bookModule = book => writeModule(packBook(book));
