// Names with a word that is an ordinary one anywhere else.
const COMPOUND_NAMES = /espíritu santo|santo espíritu|santa (biblia|cena)/giu;

const SENTENCE_START = /(?<=^[^\p{L}\d]*|[.!?]["»”]? [^\p{L}\d]*)\p{L}/gu;

// The book in a reference such as "Romanos 14:8".
const BOOK_OF_BIBLE = /(?<!\p{L})\p{L}+(?=\.? \d+:\d)/gu;

const WORD = /\p{L}+/gu;

const capitalise = word => word[0].toUpperCase() + word.slice(1);

/** An upper-case title in sentence case. Any other title is left as typed. */
export function readableTitle(title, names) {
  if (title !== title.toUpperCase()) {
    return title;
  }
  return title
    .toLowerCase()
    .replace(WORD, word => (names.has(word) ? capitalise(word) : word))
    .replace(COMPOUND_NAMES, name => name.replace(WORD, capitalise))
    .replace(BOOK_OF_BIBLE, capitalise)
    .replace(SENTENCE_START, capitalise);
}
