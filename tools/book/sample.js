import fs from 'node:fs';
import path from 'node:path';

import {importBook} from '../hymnal/importBook.js';
import {SAMPLE} from '../paths.cjs';

const inSample = name => path.join(SAMPLE, name);

const withTune = hymn =>
  fs.existsSync(inSample(`audio/${hymn.number}.mp3`))
    ? {...hymn, audioKey: String(hymn.number)}
    : hymn;

/** The model-written book that a build carries until a real one is imported. */
export function sampleBook() {
  const about = JSON.parse(fs.readFileSync(inSample('about.json'), 'utf8'));
  const {book} = importBook(inSample('himnario-de-muestra.txt'), {about});
  return {...book, hymns: book.hymns.map(withTune)};
}
