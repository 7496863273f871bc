export const SOFT_HYPHEN = '\u00ad';

const WORD = /[a-záéíóúüñ]+/gi;
// A Spanish syllable starts at the consonant before its vowel, or at a pair
// that is sounded together. What comes before must hold a vowel too.
const SYLLABLE_BEFORE_ANOTHER =
  /[aeiouáéíóúü][b-df-hj-np-tv-zñ]*?(?=(?:ch|ll|rr|[bcfgkp][lr]|[dt]r|[b-df-hj-np-tv-zñ])[aeiouáéíóúü])/gi;

/** `text`, with a soft hyphen between the syllables of each word over `longest`. */
export const hyphenateLongWords = (text, longest) =>
  text.replace(WORD, word =>
    word.length > longest
      ? word.replace(SYLLABLE_BEFORE_ANOTHER, `$&${SOFT_HYPHEN}`)
      : word,
  );

// A capital is about a quarter wider than a small letter.
const widthOf = word =>
  word.length + (word.match(/[A-ZÁ-Ü]/g)?.length ?? 0) / 4;

/** How many lines of `letters` a text takes, or Infinity if a word overfills one. */
export function linesToHold(text, letters) {
  let lines = 0;
  let room = 0;
  for (const width of text.split(' ').map(widthOf)) {
    if (width > room) {
      lines += width > letters ? Infinity : 1;
      room = letters;
    }
    // A space is half as wide as a letter.
    room -= width + 0.5;
  }
  return lines;
}
