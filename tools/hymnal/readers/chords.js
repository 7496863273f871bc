// Keys and chords, in letters or in solfège: "G D7/F#", "RE m", "Si bemol mayor".
import {cleanLine} from '../cleanText.js';

const SOLFEGE = 'do|re|mi|fa|sol|la|si';
const SUFFIX =
  '[#b♯♭+°º\\d]|bemol|sostenido|ma[yj]or|m[ei]nor|maj|min|dim|aug|sus|add|m';

const NOTE = new RegExp(`^(${SOLFEGE}|[a-g])(?:${SUFFIX}){0,8}$`, 'i');
const LOOSE_SUFFIX = new RegExp(`^(?:${SUFFIX}|x\\d){1,8}$`, 'i');
const SEPARATORS = /, |[ |/()[\]\-–—]+/;
const BRACKETED = /\[[^[\] ]+\]/g;
const ANNOUNCED = /^\(?(?:tono|tonalidad|nota|clave|key|intro)(?: de)?[ :]+/i;

// "Mi sol", "La mayor" and "A MI" are Spanish too. "DO" and "FA" are not, unless
// the notes themselves are sung.
const WORD = new RegExp(`^(${SOLFEGE}|a|e|mayor|menor)$`, 'i');
const ONLY_A_NOTE = /\b(D[oO]|R[eE]|F[aA])\b/;
const SUNG_NOTES = /\b(la\W+la|do\W+re\W+mi)\b/i;
const SMALL_NOTE = new RegExp(`\\b(${SOLFEGE})\\b`);

function notationOf(note) {
  if (note.length === 1) {
    return 'letters';
  }
  return note === note.toUpperCase() ? 'capital solfège' : 'solfège';
}

/**
 * `{notation, count, isSure}` for a line that could be a key or `count` chords.
 * It is not sure if it also reads as words. Any other line gives undefined.
 */
export function chordsIn(line) {
  const text = line.replace(ANNOUNCED, '');
  const pieces = text.replace(/\.$/, '').split(SEPARATORS).filter(Boolean);
  const [, note] = NOTE.exec(pieces[0] ?? '') ?? [];
  const fits = piece => NOTE.test(piece) || LOOSE_SUFFIX.test(piece);
  if (!note || /^[a-g]$/.test(note) || !pieces.every(fits)) {
    return undefined;
  }
  const isSpelledOut = text !== line || pieces.some(piece => !WORD.test(piece));
  if (!isSpelledOut && SMALL_NOTE.test(text)) {
    return undefined;
  }
  return {
    notation: notationOf(note),
    count: pieces.filter(piece => !LOOSE_SUFFIX.test(piece)).length,
    isSure: isSpelledOut || (ONLY_A_NOTE.test(text) && !SUNG_NOTES.test(text)),
  };
}

/** Whether a line has a sure chord in brackets, as "[G]Canta" has. */
export const hasInlineChord = line =>
  line.match(BRACKETED)?.some(typed => chordsIn(typed)?.isSure);

export const withoutInlineChords = line =>
  cleanLine(line.replace(BRACKETED, typed => (chordsIn(typed) ? '' : typed)));

/**
 * The Set of a hymn's lines that are its key or its chords. A line such as "LA"
 * counts only where a key stands, or among chords that are typed the same way.
 */
export function chordLines(lines) {
  const read = lines.map(line => ({line, ...chordsIn(line.text)}));
  const [first, second] = read;
  const hasKey =
    first?.count <= 1 &&
    (first.isSure || /^\P{Ll}/u.test(second?.line.text ?? ''));
  const notations = new Set(
    read
      .slice(hasKey ? 1 : 0)
      .filter(each => each.isSure)
      .map(each => each.notation),
  );

  const found = new Set(hasKey ? [first.line] : []);
  read.forEach(({line, notation, isSure}, index) => {
    // Chords stand above words, so what stands under chords is words.
    const isPlacedSo = read[index + 1] && !found.has(read[index - 1]?.line);
    if (isSure || (notations.has(notation) && isPlacedSo)) {
      found.add(line);
    }
  });
  return found;
}
