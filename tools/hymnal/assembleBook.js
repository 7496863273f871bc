import {
  hymnProblemsWithField,
  outlineProblemsWithIndex,
} from '../../logic/bookValidation.js';
import {isHymnNumber, isString} from '../../logic/shapes.js';
import {aboutRecord} from './about.js';
import {hymnRecord} from './hymnRecord.js';
import {properNames} from './properNames.js';
import {collectThemes} from './themes.js';

// A field that the importer works out fails only because its source did.
const DERIVED_FIELDS = ['titleFolded', 'firstLine', 'firstLineFolded'];

function checkRecord(record, origin, report) {
  for (const {field, cause} of hymnProblemsWithField(record)) {
    if (field === 'stanzas' && record.stanzas?.length === 0) {
      report.problem(origin, `hymn ${record.number} has no lyrics`);
    } else if (field === 'title' && record.title === '') {
      report.problem(origin, `hymn ${record.number} has no title`);
    } else if (!DERIVED_FIELDS.includes(field)) {
      report.problem(origin, cause);
    }
  }
}

function checkOutline({origin, about, hymns, themes}, report) {
  // A bad number is reported with its hymn, and needs no second mention.
  const numbered = hymns.filter(hymn => isHymnNumber(hymn.number));
  const numbers = numbered.map(hymn => hymn.number);
  const firsts = new Map(
    numbered.map(hymn => [hymn.number, hymn.origin]).reverse(),
  );
  for (const problem of outlineProblemsWithIndex({about, numbers, themes})) {
    const entry = numbered[problem.numberIndex] ?? themes[problem.themeIndex];
    const first = firsts.get(numbers[problem.numberIndex]);
    const elsewhere = first && first.file !== entry.origin.file;
    report.problem(
      entry?.origin ?? origin,
      elsewhere ? `${problem.cause}, first in ${first.file}` : problem.cause,
    );
  }
}

/**
 * The step that every reader feeds: it cleans, folds and validates a draft,
 * `{origin, about, hymns, themes}`. A draft hymn has a Hymn record's own fields,
 * as found, with `tags` and a `copyright`. Each hymn and theme has the `origin`
 * where it starts.
 */
export function assembleBook(draft, report) {
  const names = properNames(
    draft.hymns
      .flatMap(hymn => [hymn.stanzas, hymn.chorus].flat())
      .filter(isString),
  );
  const hymns = draft.hymns.map(hymn => {
    const record = hymnRecord(hymn, names);
    checkRecord(record, hymn.origin, report);
    return record;
  });
  const themes = collectThemes(draft);
  const about = aboutRecord(draft);

  checkOutline({...draft, about, themes}, report);

  return {
    about,
    hymns: hymns.sort((a, b) => a.number - b.number),
    themes: themes.map(({origin, ...theme}) => theme),
  };
}
