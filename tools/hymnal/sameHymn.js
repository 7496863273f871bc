// Which hymns are those of an earlier import, give or take corrections. Each is
// `{number, title, firstLine, file}`, with its `lyrics` if those were kept.
import {fold} from '../../logic/fold.js';

// How a hymn is known again after a correction or a move, the surest way first.
const LIKENESSES = [
  ['title', 'firstLine', 'file'],
  ['title', 'firstLine'],
  ['title', 'file'],
  ['firstLine', 'file'],
  ['title'],
  ['firstLine'],
  ['file'],
];

// The share of the shorter text's word pairs that a corrected hymn still has.
const LEAST_SHARED = 0.5;
const LEAST_SHARED_BY_NAMESAKE = 0.25;

const MOST_EXAMPLES = 5;

function wordPairs({lyrics}) {
  const words = fold(lyrics).split(' ');
  return new Set(words.map((word, index) => `${word} ${words[index + 1]}`));
}

function shareOfWords(...both) {
  const [fewer, more] = both.map(wordPairs).sort((a, b) => a.size - b.size);
  return [...fewer].filter(pair => more.has(pair)).length / fewer.size;
}

// Where the lyrics are known, they must bear a likeness out.
const lyricsAgree = (old, hymn, traits) =>
  traits.includes('title')
    ? traits.includes('firstLine') ||
      !old.lyrics?.includes('\n') ||
      shareOfWords(old, hymn) >= LEAST_SHARED_BY_NAMESAKE
    : !old.lyrics || shareOfWords(old, hymn) >= LEAST_SHARED;

/**
 * Gives `known`, a Map from each of `hymns` that is among the `earlier` ones to
 * `{old, traits}`, and `displaced`, from each earlier one whose number would name
 * a different hymn to that hymn.
 */
export function recognise(earlier, hymns) {
  const known = new Map();
  const free = new Set(earlier);
  for (const traits of LIKENESSES) {
    const keyOf = hymn => traits.map(name => fold(hymn[name])).join();
    const earlierByKey = Map.groupBy(earlier, keyOf);
    for (const [key, group] of Map.groupBy(hymns, keyOf)) {
      const alike = earlierByKey.get(key) ?? [];
      // One trait that several hymns share does not say which of them is meant.
      if (traits.length === 1 && (group.length > 1 || alike.length > 1)) {
        continue;
      }
      const candidates = alike.filter(old => free.has(old));
      for (const hymn of group.filter(each => !known.has(each))) {
        const old = candidates.shift();
        if (old && lyricsAgree(old, hymn, traits)) {
          known.set(hymn, {old, traits});
          free.delete(old);
        }
      }
    }
  }
  const byNumber = new Map(hymns.map(hymn => [hymn.number, hymn]));
  const displaced = earlier
    .map(old => [old, byNumber.get(old.number)])
    .filter(([old, hymn]) => hymn && known.get(hymn)?.old !== old);
  return {known, displaced: new Map(displaced)};
}

/** Fails the import if a hymn in `file` is `displaced`, unless told to `renumber`. */
export function checkNumbersKept(file, displaced, {renumber}, report) {
  const moved = [...displaced.keys()].sort((a, b) => a.number - b.number);
  const example = old =>
    `  ${old.number} was "${old.title}", and would be "${displaced.get(old).title}"`;
  if (moved.length > 0 && !renumber) {
    const lines = [
      `these numbers would name a different hymn: ${moved.map(old => old.number).join(', ')}`,
      ...moved.slice(0, MOST_EXAMPLES).map(example),
      "People's notes, favorites and collections stay with the number. --renumber goes ahead.",
    ];
    report.problem({file}, lines.join('\n'));
  }
}
