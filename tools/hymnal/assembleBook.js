import {hymnProblems} from '../../logic/bookValidation.js';
import {isString} from '../../logic/shapes.js';
import {checkOutline} from './checkOutline.js';
import {cleanLine} from './cleanText.js';
import {hymnRecord} from './hymnRecord.js';
import {properNames} from './properNames.js';
import {collectThemes} from './themes.js';

/**
 * The step that every reader feeds: it cleans, folds and validates a draft,
 * `{place, about, hymns, themes}`. A draft hymn has a Hymn record's own fields,
 * as found, and `tags`. Each hymn and theme has the `place` where it starts.
 */
export function assembleBook(draft, report) {
  const names = properNames(
    draft.hymns
      .flatMap(hymn => [hymn.stanzas, hymn.chorus].flat())
      .filter(isString),
  );
  const hymns = draft.hymns.map(hymn => {
    const record = hymnRecord(hymn, names);
    recordProblems(record).forEach(cause => report.problem(hymn.place, cause));
    return record;
  });
  const themes = collectThemes(draft);
  const about = {...draft.about, title: cleanLine(draft.about.title)};

  checkOutline({...draft, about, themes}, report);

  return {
    about,
    hymns: hymns.sort((a, b) => a.number - b.number),
    themes: themes.map(({place, ...theme}) => theme),
  };
}

// A field that the importer works out fails only because its source did.
const DERIVED_FIELD = /: (titleFolded|firstLine|firstLineFolded) must/;

function recordProblems(record) {
  return hymnProblems(record)
    .filter(cause => !DERIVED_FIELD.test(cause))
    .map(cause =>
      record.stanzas?.length === 0 && cause.includes(': stanzas must')
        ? `hymn ${record.number} has no lyrics`
        : cause,
    );
}
