// Plain ranges: Babel expands \p{…} into classes that run many times slower.
// In order: ASCII punctuation, Latin-1 punctuation (¡ « ´ » ¿), combining
// marks, and general punctuation (dashes, curly quotes, zero-width marks).
const MARKS_AND_PUNCTUATION =
  // eslint-disable-next-line no-misleading-character-class
  /[!-/:-@[-`{-~\u00a1-\u00bf\u0300-\u036f\u200b-\u2027\u2030-\u205e]/g;

/** The form in which titles, first lines and queries are compared. */
export function fold(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS_AND_PUNCTUATION, '')
    .replace(/\s+/g, ' ')
    .trim();
}
