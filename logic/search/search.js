import {fold} from '../fold.js';
import {findInHeadings} from './headings.js';
import {findInLyrics} from './lyrics.js';
import {leadingNumbers, numbersStartingWith} from './numbers.js';
import {foldedWords} from './words.js';

/**
 * Reads a query as `{numbers, phrases, words}`: the hymn numbers that it starts
 * with, the folded forms to look for letter by letter, and its other words.
 */
export function readQuery(query) {
  // Folding alone makes one word of "santo,santo", and one number of "1,45".
  const parted = foldedWords(query).join(' ');
  const {numbers, rest} = leadingNumbers(parted);
  return {
    numbers,
    phrases: [...new Set([fold(query), parted])].filter(form =>
      /\D/.test(form),
    ),
    words: rest ? rest.split(' ') : [],
  };
}

/**
 * Makes `search(query, wordIndex)`, which gives a Map, best first, from hymn
 * numbers to why each matched: `{phrase}`, `{isMatchAt}`, or nothing for a number.
 * Without the index it searches numbers, titles and first lines. `numbers` is
 * sorted, and `text` is the `headingsText` of those hymns.
 */
export function createSearch(numbers, text) {
  const headings = text.split('\n');

  const byPhrase = phrase =>
    findInHeadings(headings, phrase).map(at => [numbers[at], {phrase}]);

  const byWords = (words, wordIndex) =>
    (wordIndex ? findInLyrics(wordIndex, words) : []).map(
      ({position, isMatchAt}) => [numbers[position], {isMatchAt}],
    );

  /** Every `[number, why]` in order, with a hymn as often as it matches. */
  function allMatches({numbers: typed, phrases, words}, wordIndex) {
    const literal = phrases.flatMap(byPhrase);
    const [number] = typed;
    if (number === undefined) {
      return phrases.length === 0
        ? numbers.map(each => [each])
        : literal.concat(byWords(words, wordIndex));
    }
    if (words.length === 0 || typed.length > 1) {
      const named =
        typed.length > 1
          ? typed.filter(each => numbers.includes(each))
          : numbersStartingWith(numbers, number);
      return named.map(each => [each]).concat(literal);
    }
    // The number may be another book's, so it leads only if the words agree.
    const worded = byPhrase(words.join(' ')).concat(byWords(words, wordIndex));
    return literal.concat(
      worded.filter(([each]) => each === number),
      worded,
    );
  }

  return function search(query, wordIndex) {
    const found = new Map();
    for (const [number, why] of allMatches(readQuery(query), wordIndex)) {
      if (!found.has(number)) {
        found.set(number, why);
      }
    }
    return found;
  };
}
