// People's notes, favorites and collections hang on the numbers of the book that
// an import replaces.
import fs from 'node:fs';

import {hymnProblems} from '../../logic/bookValidation.js';
import {fold} from '../../logic/fold.js';
import {refuse} from './report.js';

// The share of the shorter text's word pairs that a corrected hymn still has.
const LEAST_SHARED = 0.5;
const LEAST_SHARED_BY_NAMESAKE = 0.25;

const MOST_EXAMPLES = 5;

// A file that is missing or is no book was never in an app.
function hymnsIn(file) {
  try {
    const {hymns} = JSON.parse(fs.readFileSync(file, 'utf8'));
    return hymns.filter(hymn => hymnProblems(hymn).length === 0);
  } catch {
    return [];
  }
}

const linesOf = ({stanzas, chorus}) =>
  [...stanzas, chorus ?? []].flat().flatMap(text => text.split('\n').map(fold));

function wordPairs(lines) {
  const words = lines.join(' ').split(' ');
  return new Set(words.map((word, index) => `${word} ${words[index + 1]}`));
}

/** Whether two records are one hymn, give or take corrections. */
export function isSameHymn(before, after) {
  const [old, now] = [before, after].map(linesOf);
  const [fewer, more] = [old, now]
    .map(wordPairs)
    .sort((a, b) => a.size - b.size);
  const shared = [...fewer].filter(pair => more.has(pair)).length / fewer.size;
  return before.titleFolded === after.titleFolded
    ? shared >= LEAST_SHARED_BY_NAMESAKE || old.length === 1
    : shared >= LEAST_SHARED;
}

/** Stops at the `{number, title}` entries of `file` that `hymns` would displace. */
export function refuseRenumbering(file, entries, hymns) {
  const examples = entries.slice(0, MOST_EXAMPLES).map(({number, title}) => {
    const now = hymns.find(hymn => hymn.number === number);
    return `  ${number} was "${title}", and would be "${now.title}"`;
  });
  refuse(
    {file},
    [
      `these numbers would name a different hymn: ${entries.map(entry => entry.number).join(', ')}`,
      ...examples,
      "People's notes, favorites and collections stay with the number. --renumber goes ahead.",
    ].join('\n'),
  );
}

const nameOf = hymn => `${hymn.titleFolded}\n${hymn.firstLineFolded}`;

/** Refuses `hymns` if a number of the book in `file` would name another hymn. */
export function checkNumbersKept(file, hymns) {
  const byNumber = new Map(hymns.map(hymn => [hymn.number, hymn]));
  const before = hymnsIn(file);
  const oldNames = new Map(before.map(hymn => [hymn.number, nameOf(hymn)]));
  const arrivals = new Set(
    hymns
      .filter(hymn => nameOf(hymn) !== oldNames.get(hymn.number))
      .map(nameOf),
  );
  const changed = before.filter(old => {
    const now = byNumber.get(old.number);
    return (
      now &&
      nameOf(now) !== nameOf(old) &&
      // However alike the two are, the old one is now under another number.
      (arrivals.has(nameOf(old)) || !isSameHymn(old, now))
    );
  });
  if (changed.length > 0) {
    refuseRenumbering(file, changed, hymns);
  }
}
