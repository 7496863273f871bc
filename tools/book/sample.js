import fs from 'node:fs';
import path from 'node:path';

import {importBook} from '../hymnal/importBook.js';
import {SAMPLE} from '../paths.cjs';

const inSample = name => path.join(SAMPLE, name);

/** The model-written book that a build carries until a real one is imported. */
export function sampleBook() {
  const about = JSON.parse(fs.readFileSync(inSample('about.json'), 'utf8'));
  const options = {about, audio: inSample('audio')};
  return importBook(inSample('himnario-de-muestra.txt'), options).book;
}
