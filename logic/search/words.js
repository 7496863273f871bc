import {fold} from '../fold.js';

// Latin letters and digits, in plain ranges as in fold.js. Punctuation parts
// words, but a combining accent or an apostrophe between letters does not.
const LETTER = '[0-9A-Za-zÀ-\\u02af]';
const WORD = new RegExp(
  `(${LETTER}+(?:[\\u0300-\\u036f]${LETTER}*|['’´\`](?!\\d)${LETTER}+)*)`,
  'g',
);

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

// In order, since a rule may read what an earlier one wrote.
const SOUND_RULES = [
  [/ll|y(?=[aeiou])|\bhi(?=e)/g, 'lY'],
  [/y/g, 'i'],
  [/[sx]?c(?=[ei])|[xz]/g, 's'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/ch/g, 'kH'],
  [/qu?|c/g, 'k'],
  [/v/g, 'b'],
  [/h/g, ''],
];

/** A text in pieces: those at odd indexes are its words, as they are written. */
export const splitAtWords = text => text.split(WORD);

export function foldedWords(text) {
  const words = text.match(WORD);
  return words ? fold(words.join(' ')).split(' ') : [];
}

/** Respells folded text so that what sounds alike in Spanish is equal. */
export const soundOf = folded =>
  SOUND_RULES.reduce((text, [from, to]) => text.replace(from, to), folded);

/** How a word may start to sound: "grac" goes on to "gracia" or to "graco". */
export const soundsOfUnfinished = word =>
  /([cgy]|gu)$/.test(word)
    ? [soundOf(word), soundOf(`${word}e`).slice(0, -1)]
    : [soundOf(word)];

/** The sounds of `word` with a letter dropped, swapped, added or changed. */
export function soundsOfSlips(word) {
  const slips = [];
  for (let at = 0; at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    const rest = tail.slice(1);
    slips.push(
      head + rest,
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      head + ALPHABET.join(`${tail} ${head}`) + tail,
      head + ALPHABET.join(`${rest} ${head}`) + rest,
    );
  }
  // There are hundreds, so they are respelt together as one text.
  return soundOf(slips.join(' ')).split(' ');
}
