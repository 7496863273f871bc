// The book's words by their sounds, built when it is bundled. A hymn is known by
// its position in the book, and a word by its offset in the hymn.
import {sungOrder} from '../hymnLayout.js';
import {firstAtLeast} from '../sortedNumbers.js';
import {foldedWords, soundOf, splitAtWords} from './words.js';

/** The offsets below this are the title's. */
export const FIRST_LYRIC_OFFSET = 16;

// Each sound has a code, which is stored as one character, so that loading parses
// a text for each hymn and not all its numbers. Codes start past the space, which
// pads a title, and past the control characters, which JSON would escape.
const FIRST_CODE = 35;

/**
 * A hymn's title, choruses and stanzas, each once, as lines of `{part, pieces,
 * offset}`. The title has no `part`, and `offset` is that of a line's first word.
 */
export function* indexedLines(hymn) {
  const sung = sungOrder(hymn);
  const choruses = new Map(
    sung
      .filter(part => part.kind === 'chorus')
      .map(part => [part.lines.join('\n'), part]),
  );
  const stanzas = sung.filter(part => part.kind === 'stanza');
  const wordCount = pieces => (pieces.length - 1) / 2;

  const title = splitAtWords(hymn.title);
  yield {pieces: title, offset: 0};
  let offset = Math.max(FIRST_LYRIC_OFFSET, wordCount(title));
  for (const part of [...choruses.values(), ...stanzas]) {
    for (const line of part.lines) {
      const pieces = splitAtWords(line);
      yield {part, pieces, offset};
      offset += wordCount(pieces);
    }
  }
}

const soundsOfLines = hymn =>
  Array.from(indexedLines(hymn), ({pieces}) =>
    foldedWords(pieces.join('')).map(soundOf),
  );

/** The index as JSON: the sorted `sounds`, and the `hymns` in their codes. */
export function wordIndexText(hymns) {
  const lines = hymns.map(soundsOfLines);
  const sounds = [...new Set(lines.flat(2))].sort();
  const codes = codesOf(sounds);
  const inCode = line =>
    String.fromCharCode(...line.map(sound => codes.get(sound)));
  return JSON.stringify({
    sounds,
    hymns: lines.map(
      ([title, ...lyrics]) =>
        inCode(title).padEnd(FIRST_LYRIC_OFFSET) + lyrics.map(inCode).join(''),
    ),
  });
}

function codesOf(sounds) {
  const codes = new Map();
  sounds.forEach((sound, at) => codes.set(sound, FIRST_CODE + at));
  return codes;
}

/**
 * Gives the index in such a text, with a Map of the sounds' `codes`, and each
 * code's `uses`: a hymn's position for every time that it has the sound.
 */
export function readWordIndex(text) {
  const {sounds, hymns} = JSON.parse(text);
  const uses = Array.from({length: FIRST_CODE + sounds.length}, () => []);
  hymns.forEach((hymn, position) => {
    for (let offset = 0; offset < hymn.length; offset++) {
      uses[hymn.charCodeAt(offset)].push(position);
    }
  });
  return {sounds, hymns, uses, codes: codesOf(sounds)};
}

export const soundsStartingWith = ({sounds}, start) =>
  sounds.slice(
    firstAtLeast(sounds, start),
    firstAtLeast(sounds, `${start}\uffff`),
  );
