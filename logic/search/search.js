import {fold} from '../fold.js';
import {findInHeadings} from './headings.js';
import {findInLyrics} from './lyrics.js';
import {leadingNumber, numbersStartingWith} from './numbers.js';
import {foldedWords} from './words.js';

/**
 * Reads a query as `{number, phrases, words}`: the hymn number that it starts
 * with, the folded forms to look for letter by letter, and its other words.
 */
export function readQuery(query) {
  const folded = fold(query);
  // Folding makes one word of "santo,santo", so the parted form is tried too.
  const parted = foldedWords(query).join(' ');
  const readings = [leadingNumber(folded), leadingNumber(parted)];
  const {number, rest} = readings.find(Boolean) ?? {rest: parted};
  return {
    number,
    phrases: [...new Set([folded, parted])].filter(form => /\D/.test(form)),
    words: rest ? rest.split(' ') : [],
  };
}

/**
 * Makes `search(query, wordIndex)`, which gives a Map, best first, from hymn
 * numbers to why each matched: `{phrase}`, `{places}`, or nothing for a number.
 * Without the index it searches numbers, titles and first lines. `numbers` is
 * sorted, and `text` is the `headingsText` of those hymns.
 */
export function createSearch(numbers, text) {
  const headings = text.split('\n');

  const byPhrase = phrase =>
    findInHeadings(headings, phrase).map(at => [numbers[at], {phrase}]);

  const byWords = (words, wordIndex) =>
    (wordIndex ? findInLyrics(wordIndex, words) : []).map(
      ({position, places}) => [numbers[position], {places}],
    );

  /** Every `[number, why]` in order, with a hymn as often as it matches. */
  function allMatches({number, phrases, words}, wordIndex) {
    const literal = phrases.flatMap(byPhrase);
    if (number === undefined) {
      return phrases.length === 0
        ? numbers.map(each => [each])
        : literal.concat(byWords(words, wordIndex));
    }
    if (words.length === 0) {
      return numbersStartingWith(numbers, number)
        .map(each => [each])
        .concat(literal);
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
