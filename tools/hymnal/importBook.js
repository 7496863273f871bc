import path from 'node:path';

import {assembleBook} from './assembleBook.js';
import {withAudio} from './audio.js';
import {readJson} from './readers/json.js';
import {readPlainText} from './readers/plainText.js';
import {createReport} from './report.js';

const readerFor = source =>
  path.extname(source).toLowerCase() === '.json' ? readJson : readPlainText;

function titleFromName(source) {
  const words = path.parse(source).name.replace(/[-_]+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/**
 * Reads a hymnbook as `{book, warnings}`, or throws an ImportFailure that lists
 * every problem. `options.about` overrides what the source says about itself.
 */
export function importBook(source, options = {}) {
  const report = createReport();
  const draft = readerFor(source)(source, report);
  const about = {
    title: titleFromName(source),
    ...draft.about,
    ...options.about,
  };
  const book = assembleBook({...draft, about}, report);
  if (options.audio) {
    book.hymns = withAudio(book.hymns, options.audio, report);
  }
  report.failOnProblems();
  return {book, warnings: report.warnings};
}
