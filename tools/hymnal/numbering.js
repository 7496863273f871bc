// Notes and favorites hang on numbers, so one that was given never moves. The
// numbers file holds an entry, `{number, title, firstLine, file}`, for each.
import fs from 'node:fs';
import path from 'node:path';

import {fold} from '../../logic/fold.js';
import {isHymnNumber, isListOf, isString} from '../../logic/shapes.js';
import {readText} from './files.js';
import {groupBy} from './groupBy.js';
import {refuseRenumbering} from './replacedBook.js';
import {refuse} from './report.js';

const TRAIT_NAMES = {title: 'title', firstLine: 'first line', file: 'file'};
const TRAITS = Object.keys(TRAIT_NAMES);

// How a song is known again after a correction or a move, the surest way first.
const LIKENESSES = [
  TRAITS,
  ['title', 'firstLine'],
  ['title', 'file'],
  ['firstLine', 'file'],
  ['title'],
  ['firstLine'],
  ['file'],
];

const isEntry = entry =>
  isHymnNumber(entry?.number) && TRAITS.every(name => isString(entry[name]));

/** Where a source's numbers are kept, unless another file is named. */
export const numbersBeside = source => `${path.resolve(source)}.numbers.json`;

function readEntries(file) {
  const text = fs.existsSync(file) ? readText(file) : '[]';
  let entries;
  try {
    entries = JSON.parse(text);
  } catch {
    entries = null;
  }
  if (!isListOf(entries, isEntry)) {
    refuse({file}, 'this is not a sound numbers file; restore it from a copy');
  }
  return entries;
}

const traitsOf = (hymn, source) => ({
  title: `${hymn.title ?? ''}`,
  firstLine: `${hymn.stanzas?.[0] ?? ''}`.split('\n')[0],
  file: path.relative(source, hymn.origin.file).replaceAll(path.sep, '/'),
});

// A Map from each song that is known again to its entry.
function recognise(songs, entries, report) {
  const found = new Map();
  const taken = new Set();
  for (const traits of LIKENESSES) {
    const keyOf = item => traits.map(name => fold(item[name])).join('\n');
    const entriesByKey = groupBy(entries, keyOf);
    for (const [key, group] of groupBy(songs, keyOf)) {
      const alike = entriesByKey.get(key) ?? [];
      const isLoose = traits.length === 1;
      if (isLoose && (group.length > 1 || alike.length > 1)) {
        continue;
      }
      const free = alike.filter(entry => !taken.has(entry));
      const seeking = group.filter(song => !found.has(song));
      seeking.slice(0, free.length).forEach((song, index) => {
        const entry = free[index];
        found.set(song, entry);
        taken.add(entry);
        if (isLoose) {
          report.warn(
            song.hymn.origin,
            `taken for hymn ${entry.number}, "${entry.title}", by its ${TRAIT_NAMES[traits[0]]} alone`,
          );
        }
      });
    }
  }
  return found;
}

export const isUnnumbered = hymn => hymn.number === undefined;

// The entries whose numbers the source now gives to other songs.
function overtaken(entries, hymns, source) {
  const byNumber = new Map(hymns.map(hymn => [hymn.number, hymn]));
  return entries.filter(entry => {
    const claimant = byNumber.get(entry.number);
    const traits = claimant && traitsOf(claimant, source);
    const isAlike = name =>
      entry[name] && fold(entry[name]) === fold(traits[name]);
    return claimant && !TRAITS.some(isAlike);
  });
}

/**
 * Numbers the draft hymns that have no number. Gives the `hymns`, and the
 * `entries` to save in `file` if they have changed. Only with `renumber` may the
 * source take a number that was given to another song.
 */
export function giveNumbers(hymns, {source, file, renumber}, report) {
  const saved = readEntries(file);
  const lost = new Set(overtaken(saved, hymns, source));
  if (lost.size > 0 && !renumber) {
    const changes = [...lost].sort((a, b) => a.number - b.number);
    refuseRenumbering(file, changes, hymns);
  }
  const kept = saved.filter(entry => !lost.has(entry));
  const {compare} = new Intl.Collator('es', {numeric: true});
  const songs = hymns
    .filter(isUnnumbered)
    .map(hymn => ({hymn, ...traitsOf(hymn, source)}))
    .sort((a, b) => compare(fold(a.title), fold(b.title)));
  const found = recognise(songs, kept, report);

  // The entry of a song that has gone stays, so that its number is not reused.
  const entries = new Map(kept.map(entry => [entry.number, entry]));
  const stated = new Set(hymns.map(hymn => hymn.number).filter(isHymnNumber));
  let highest = [...stated, ...entries.keys()].reduce(
    (a, b) => Math.max(a, b),
    0,
  );
  const given = new Map();
  for (const song of songs) {
    const {hymn, ...traits} = song;
    const known = found.get(song)?.number;
    const number =
      known && !(renumber && stated.has(known)) ? known : ++highest;
    if (stated.has(number)) {
      refuseRenumbering(file, [found.get(song)], hymns);
    }
    if (stated.size > 0) {
      report.warn(
        hymn.origin,
        `"${traits.title}" has no number, unlike other songs, and is given ${number}`,
      );
    }
    given.set(hymn, {...hymn, number});
    entries.set(number, {number, ...traits});
  }

  const updated = [...entries.values()];
  return {
    hymns: hymns.map(hymn => given.get(hymn) ?? hymn),
    ...(JSON.stringify(updated) !== JSON.stringify(saved) && {
      entries: updated,
    }),
  };
}
