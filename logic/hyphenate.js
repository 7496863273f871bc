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
