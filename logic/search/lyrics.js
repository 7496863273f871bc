// The forgiving search of all of a hymn's words. docs/search.md has its rules.
import {bestPassage, lookupOf, termsIn, wordsOutside} from './passage.js';
import {termsOf} from './terms.js';

const WORDS_FOR_EACH_WRONG_ONE = 3;
// The weight that a match needs, as a share of the query's and of the best match's.
const LEAST_OF_QUERY = 0.5;
const LEAST_OF_BEST = 0.72;
// What a word earns when it is in the hymn but not in the passage.
const SCATTERED_SHARE = 0.45;

const weightOf = items => items.reduce((sum, {weight}) => sum + weight, 0);

/** A match is a passage with nearly all the terms, or a hymn with every one. */
function matchIn(hymn, lookup, least) {
  const {terms} = lookup;
  const passage = bestPassage(hymn, lookup);
  if (passage.offsets.length >= least.count) {
    return passage;
  }
  const others = wordsOutside(passage, hymn, lookup);
  const offsets = passage.offsets.concat(others.map(word => word.offset));
  // "horario" is not asking for a hymn with "hora" here and "río" there.
  if (offsets.length < terms.length || terms.some(term => term.isHalf)) {
    return null;
  }
  const scattered = SCATTERED_SHARE * weightOf(others);
  return {
    offsets,
    score: passage.score + scattered,
    weight: passage.weight + scattered,
  };
}

/** The hymns with enough of the terms to be worth reading, heaviest first. */
function candidatesIn({hymns}, lookup, least) {
  const candidates = [];
  hymns.forEach((hymn, position) => {
    const {count, weight} = termsIn(hymn, lookup);
    if (count >= least.count) {
      candidates.push({hymn, position, weight});
    }
  });
  return candidates.sort((a, b) => b.weight - a.weight);
}

/** The hymns that match folded `words`, best first, as `{position, offsets}`. */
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
  for (const {hymn, position, weight} of candidatesIn(index, lookup, least)) {
    const match = weight >= least.weight && matchIn(hymn, lookup, least);
    if (match) {
      matches.push({position, ...match});
      least.weight = Math.max(least.weight, match.weight * LEAST_OF_BEST);
    }
  }
  // An earlier offset breaks a tie, which puts a chorus before a stanza.
  return matches
    .filter(match => match.weight >= least.weight)
    .sort(
      (a, b) =>
        b.score - a.score ||
        a.offsets[0] - b.offsets[0] ||
        a.position - b.position,
    );
}
