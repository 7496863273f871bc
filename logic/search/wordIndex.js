// Where each word of the book is, by its sound. A hymn is known by its position
// in the book, and a word by its place in the hymn. Built when a book is bundled.
import {sungOrder} from '../hymnLayout.js';
import {firstAtLeast} from '../sortedNumbers.js';
import {foldedWords, soundOf, splitAtWords} from './words.js';

/** The places below this are the title's. */
export const FIRST_LYRIC_PLACE = 16;

// A number is kept as one character, past those that JSON has to escape, so
// that loading the index parses a text for each word and not all its numbers.
const ZERO = 35;

/**
 * A hymn's title, choruses and stanzas, each once, as lines of `{part, pieces,
 * place}`. The title has no `part`, and `place` is that of a line's first word.
 */
export function* placedLines(hymn) {
  const sung = sungOrder(hymn);
  const choruses = new Map(
    sung
      .filter(part => part.kind === 'chorus')
      .map(part => [part.lines.join('\n'), part]),
  );
  const stanzas = sung.filter(part => part.kind === 'stanza');
  const wordCount = pieces => (pieces.length - 1) / 2;

  const title = splitAtWords(hymn.title);
  yield {pieces: title, place: 0};
  let place = Math.max(FIRST_LYRIC_PLACE, wordCount(title));
  for (const part of [...choruses.values(), ...stanzas]) {
    for (const line of part.lines) {
      const pieces = splitAtWords(line);
      yield {part, pieces, place};
      place += wordCount(pieces);
    }
  }
}

/**
 * The index as JSON: the sorted `sounds`, and the `uses` of each. A use is two
 * numbers: how many hymns on it is from the use before, and its place.
 */
export function wordIndexText(hymns) {
  const found = new Map();
  hymns.forEach((hymn, position) => {
    for (const {pieces, place} of placedLines(hymn)) {
      const sounds = soundOf(foldedWords(pieces.join('')).join(' ')).split(' ');
      sounds.forEach((sound, offset) => {
        const {text, last} = found.get(sound) ?? {text: '', last: 0};
        const use = String.fromCharCode(
          ZERO + position - last,
          ZERO + place + offset,
        );
        found.set(sound, {text: text + use, last: position});
      });
    }
  });
  const sounds = [...found.keys()].filter(Boolean).sort();
  const uses = sounds.map(sound => found.get(sound).text);
  return JSON.stringify({hymnCount: hymns.length, sounds, uses});
}

/** Gives the index in such a text, with `uses` as a Map from each sound. */
export function readWordIndex(text) {
  const stored = JSON.parse(text);
  const uses = new Map();
  stored.sounds.forEach((sound, at) => uses.set(sound, stored.uses[at]));
  return {...stored, uses};
}

export const soundsStartingWith = ({sounds}, start) =>
  sounds.slice(
    firstAtLeast(sounds, start),
    firstAtLeast(sounds, `${start}\uffff`),
  );

export const countUses = ({uses}, sound) => uses.get(sound).length / 2;

/**
 * Makes `readUpTo(end, visit)`, which calls `visit(position, place)` for each use
 * of `sound` in the hymns before position `end`, going on from the last call.
 */
export function readerOfUses({hymnCount, uses}, sound) {
  const text = uses.get(sound);
  let at = 0;
  let position = text.charCodeAt(0) - ZERO;
  return function readUpTo(end, visit) {
    while (position < end) {
      visit(position, text.charCodeAt(at + 1) - ZERO);
      at += 2;
      position += at < text.length ? text.charCodeAt(at) - ZERO : hymnCount;
    }
  };
}
