// Notes and favorites hang on numbers, so one that was given never moves. The
// numbers file holds an entry, `{number, title, firstLine, file}`, for each.
import fs from 'node:fs';
import path from 'node:path';

import {fold} from '../../logic/fold.js';
import {isHymnNumber, isListOf, isString} from '../../logic/shapes.js';
import {savedJson} from './files.js';
import {refuse} from './report.js';
import {checkNumbersKept, recognise} from './sameHymn.js';

const isEntry = entry =>
  isHymnNumber(entry?.number) &&
  [entry.title, entry.firstLine, entry.file].every(isString);

/** Where a source's numbers are kept, unless another file is named. */
export const numbersBeside = source => `${path.resolve(source)}.numbers.json`;

/**
 * Numbers the draft hymns that have no number. Gives the `hymns`, how many
 * numbers it `madeUp`, and the `numbersToSave` in `numbers` if they have changed.
 * Only with `renumber` may the source take a number that was given to another song.
 */
export function giveNumbers(hymns, source, options, report) {
  const file = options.numbers ?? numbersBeside(source);
  const saved = fs.existsSync(file) ? savedJson(file) : [];
  if (!isListOf(saved, isEntry)) {
    refuse({file}, 'this is not a sound numbers file; restore an earlier one');
  }
  const songs = hymns.map(({number, title, stanzas: [first = ''], origin}) => ({
    number,
    title,
    firstLine: first.split('\n')[0],
    file: path.relative(source, origin.file).replaceAll(path.sep, '/'),
  }));
  const {known, displaced} = recognise(saved, songs);
  checkNumbersKept(file, displaced, options, report);

  // The entry of a song that has gone stays, so that its number is not reused.
  const entries = new Map(saved.map(entry => [entry.number, entry]));
  displaced.forEach(({number}) => entries.delete(number));
  const stated = hymns.map(hymn => hymn.number).filter(isHymnNumber);
  let highest = Math.max(0, ...stated, ...entries.keys());
  const {compare} = new Intl.Collator('es', {numeric: true});
  const unnumbered = [...songs.entries()]
    .filter(([, song]) => song.number === undefined)
    .sort(([, a], [, b]) => compare(fold(a.title), fold(b.title)));
  for (const [index, song] of unnumbered) {
    const warn = cause => report.warn(hymns[index].origin, cause);
    const {old, traits} = known.get(song) ?? {};
    song.number = old && !displaced.has(old) ? old.number : ++highest;
    entries.set(song.number, song);
    if (traits?.length === 1) {
      const by = traits[0].replace('firstLine', 'first line');
      warn(`taken for hymn ${old.number}, "${old.title}", by its ${by} alone`);
    }
    if (stated.length > 0) {
      warn(
        `"${song.title}" has no number, unlike other songs, and is given ${song.number}`,
      );
    }
  }

  const updated = [...entries.values()];
  const hasChanged = JSON.stringify(updated) !== JSON.stringify(saved);
  return {
    hymns: hymns.map((hymn, index) => ({...hymn, number: songs[index].number})),
    madeUp: unnumbered.length,
    ...(hasChanged && {numbersToSave: updated}),
  };
}
