import path from 'node:path';

import {listOf} from './report.js';

const gapsIn = hymns =>
  hymns.flatMap(({number}, index) => {
    const [from, to] = [(hymns[index - 1]?.number ?? 0) + 1, number - 1];
    if (from > to) {
      return [];
    }
    return from === to ? `${from}` : `${from}-${to}`;
  });

const kindOf = file => path.extname(file).toLowerCase() || 'other';

/** What an import gave, as lines for the person who ran it. */
export function summaryOf({book, warnings, madeUp, fields, skipped = []}) {
  const {about, hymns, themes} = book;
  const count = test => hymns.filter(test).length;
  const sizes = themes.map(
    ({name, hymnNumbers}) => `${name} (${hymnNumbers.length})`,
  );
  const kinds = [...Map.groupBy(skipped, kindOf)].map(
    ([kind, files]) => `${files.length} ${kind}`,
  );
  return [
    about.title,
    `  Hymns: ${hymns.length}, numbered ${hymns[0].number} to ${hymns.at(-1).number}`,
    `  Numbers made up: ${madeUp}`,
    `  Gaps in the numbering: ${listOf(gapsIn(hymns))}`,
    `  With a chorus: ${count(hymn => hymn.chorus)}`,
    `  With credits: ${count(hymn => Object.keys(hymn.credits).length > 0)}`,
    `  With audio: ${count(hymn => hymn.audioKey)}`,
    `  Themes: ${listOf(sizes)}`,
    fields && `  Fields read: ${fields.read.join(', ')}`,
    fields && `  Fields left out: ${listOf(fields.leftOut)}`,
    skipped.length > 0 &&
      `  Other files skipped: ${skipped.length} (${listOf(kinds)})`,
    `  Left out or worth checking: ${warnings.length > 0 ? `${warnings.length}, listed above` : 'nothing'}`,
  ]
    .filter(Boolean)
    .join('\n');
}
