// The forgiving search of all of a hymn's words. docs/search.md has its rules.
import {bestPassage, candidatesOf, lookupOf, wordsOutside} from './passage.js';
import {termsOf} from './terms.js';

const WORDS_FOR_EACH_WRONG_ONE = 3;
// The weight that a match needs, as a share of the query's and of the best match's.
const LEAST_OF_QUERY = 0.5;
const LEAST_OF_BEST = 0.72;
// What a word earns when it is in the hymn but not in the passage.
const SCATTERED_SHARE = 0.45;

const weightOf = items => items.reduce((sum, {weight}) => sum + weight, 0);

/** A match is a passage with nearly all the terms, or a hymn with every one. */
function matchIn(hymn, position, lookup, least) {
  const {terms, sets} = lookup;
  const passage = bestPassage(hymn, lookup);
  const {start, end, count} = passage;
  const isEnough = count >= least.count;
  const others = isEnough ? [] : wordsOutside(passage, hymn, lookup);
  const hasAll = count + others.length === terms.length;
  // "horario" is not asking for a hymn with "hora" here and "río" there.
  if (!isEnough && (!hasAll || terms.some(term => term.isHalf))) {
    return null;
  }
  const scattered = SCATTERED_SHARE * weightOf(others);
  return {
    position,
    start,
    score: passage.score + scattered,
    weight: passage.weight + scattered,
    isMatchAt: offset =>
      offset >= start && offset <= end
        ? sets[hymn.charCodeAt(offset)] > 0
        : others.some(word => word.offset === offset),
  };
}

/** The hymns that match folded `words`, best first, as `{position, isMatchAt(offset)}`. */
export function findInLyrics(index, words) {
  const terms = termsOf(index, words);
  const least = {
    count: Math.max(
      1,
      terms.length - Math.floor(terms.length / WORDS_FOR_EACH_WRONG_ONE),
    ),
    weight: weightOf(terms) * LEAST_OF_QUERY,
  };
  const lookup = lookupOf(index, terms);
  const matches = [];
  for (const {position, weight} of candidatesOf(lookup, least.count)) {
    if (weight < least.weight) {
      break;
    }
    const match = matchIn(index.hymns[position], position, lookup, least);
    if (match) {
      matches.push(match);
      least.weight = Math.max(least.weight, match.weight * LEAST_OF_BEST);
    }
  }
  // An earlier start breaks a tie, which puts a chorus before a stanza.
  return matches
    .filter(match => match.weight >= least.weight)
    .sort(
      (a, b) =>
        b.score - a.score || a.start - b.start || a.position - b.position,
    );
}
