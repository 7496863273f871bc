// What people would lose with the book that an import replaces.
import {hymnProblems} from '../../logic/bookValidation.js';
import {hasOwnNotice} from './about.js';
import {savedJson} from './files.js';
import {lyricsOf} from './hymnRecord.js';
import {createReport} from './report.js';
import {checkNumbersKept, recognise} from './sameHymn.js';

// Each option that is easily forgotten, what it adds, and how much of it a book has.
const ADDITIONS = [
  ['credits', "a publisher's notice", ({about}) => hasOwnNotice(about)],
  ['themes', 'themes', ({themes}) => themes?.length],
  ['audio', 'recordings', ({hymns}) => hymns.some(hymn => hymn?.audioKey)],
];

// A book has no files: there, the number says where a hymn was.
const comparable = hymns =>
  hymns
    .filter(hymn => hymnProblems(hymn).length === 0)
    .map(hymn => ({
      ...hymn,
      file: `${hymn.number}`,
      lyrics: lyricsOf(hymn).join('\n'),
    }));

/** Refuses a `book` that loses more of the one in `file` than `options` allow. */
export function checkReplacement(file, book, options) {
  const before = savedJson(file);
  // A file that is missing or is no book was never in an app.
  if (!Array.isArray(before?.hymns)) {
    return;
  }
  const report = createReport();
  const [old, now] = [before.hymns, book.hymns].map(comparable);
  checkNumbersKept(file, recognise(old, now).displaced, options, report);
  for (const [name, what, amountIn] of ADDITIONS) {
    // A few themes that the source has of its own must not hide a forgotten file.
    const isGiven = options[name] && amountIn(book);
    const isLost = !isGiven && amountIn(book) < amountIn(before);
    if (isLost && !options.without?.includes(name)) {
      report.problem(
        {file},
        `this book would lose ${what}; give --${name} as before, or go ahead with --without ${name}`,
      );
    }
  }
  report.failOnProblems();
}
