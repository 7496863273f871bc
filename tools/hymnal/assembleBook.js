import {partition} from 'es-toolkit/array/partition';

import {bookProblems, hymnProblems} from '../../logic/bookValidation.js';
import {isHymnNumber} from '../../logic/shapes.js';
import {aboutRecord} from './about.js';
import {hymnRecord, lyricsOf} from './hymnRecord.js';
import {checkLimit} from './limits.js';
import {properNames} from './properNames.js';
import {listOf, refuse} from './report.js';
import {collectThemes} from './themes.js';

function checkedRecord(hymn, names, report) {
  const {origin} = hymn;
  const record = hymnRecord(hymn, names);
  const causes =
    record.stanzas.length > 0
      ? hymnProblems(record)
      : [`hymn ${record.number} has no lyrics`];
  causes.forEach(cause => report.problem(origin, cause));
  for (const text of lyricsOf(record)) {
    checkLimit('blockLength', text.length, origin);
    checkLimit('blockLines', text.split('\n').length, origin);
  }
  return record;
}

// The hymns whose numbers are whole. A book with lettered ones has many of them.
function wellNumbered(hymns, report) {
  const [sound, odd] = partition(hymns, hymn => isHymnNumber(hymn.number));
  for (const group of Map.groupBy(odd, hymn => hymn.origin.file).values()) {
    report.problem(
      group[0].origin,
      `hymn numbers are whole numbers from 1, and these are not: ${listOf(group.map(hymn => hymn.number))}`,
    );
  }
  const byNumber = Map.groupBy(sound, hymn => hymn.number);
  for (const [first, ...later] of byNumber.values()) {
    const {file} = first.origin;
    for (const {number, origin} of later) {
      const where = origin.file === file ? '' : `, first in ${file}`;
      report.problem(origin, `hymn ${number} appears twice${where}`);
    }
  }
  return sound;
}

/**
 * The step that every reader feeds: it cleans, folds and validates a draft,
 * `{origin, about, hymns, themes}`. A draft hymn has a Hymn record's own fields,
 * as found, with `tags` and a `copyright`. Each hymn and theme has the `origin`
 * where it starts.
 */
export function assembleBook(draft, report) {
  const names = properNames(draft.hymns.flatMap(lyricsOf));
  const hymns = wellNumbered(draft.hymns, report).flatMap(hymn =>
    report.attempt(() => checkedRecord(hymn, names, report)),
  );
  const book = {
    about: aboutRecord(draft),
    hymns: hymns.sort((a, b) => a.number - b.number),
    themes: collectThemes(draft, report),
  };
  // The app's own check comes last, since it cannot say where a fault is.
  report.failOnProblems();
  bookProblems(book).forEach(cause => refuse(draft.origin, cause));
  return book;
}
