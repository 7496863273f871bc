// The forgiving search of all of a hymn's words. docs/search.md has its rules.
import {candidatesFor} from './candidates.js';
import {bestPassage} from './passage.js';
import {termsOf} from './terms.js';

const WORDS_FOR_EACH_WRONG_ONE = 3;
// The weight that a match needs, as a share of the query's and of the best match's.
const LEAST_OF_QUERY = 0.5;
const LEAST_OF_BEST = 0.72;
// What a word earns when it is in the hymn but not in the passage.
const SCATTERED_SHARE = 0.45;

const weightOf = items => items.reduce((sum, {weight}) => sum + weight, 0);

/** A match is a passage with nearly all the terms, or a hymn with every one. */
function matchIn({position, hits}, terms, least) {
  const {run, score} = bestPassage(hits);
  const used = run.slice();
  if (run.length < least.count) {
    const isNew = hit =>
      used.every(({term, place}) => term !== hit.term && place !== hit.place);
    hits.forEach(hit => isNew(hit) && used.push(hit));
    // "horario" is not asking for a hymn with "hora" here and "río" there.
    if (used.length < terms.length || terms.some(term => term.isHalf)) {
      return null;
    }
  }
  const scattered = SCATTERED_SHARE * weightOf(used.slice(run.length));
  return {
    position,
    places: used.map(hit => hit.place),
    score: score + scattered,
    weight: weightOf(run) + scattered,
  };
}

/** The hymns that match folded `words`, best first, as `{position, places}`. */
export function findInLyrics(index, words) {
  const terms = termsOf(index, words);
  const least = {
    count: Math.max(
      1,
      terms.length - Math.floor(terms.length / WORDS_FOR_EACH_WRONG_ONE),
    ),
    weight: weightOf(terms) * LEAST_OF_QUERY,
  };
  const matches = [];
  for (const hymns of candidatesFor(index, terms, least.count)) {
    hymns.forEach(hymn => {
      const match = hymn.weight >= least.weight && matchIn(hymn, terms, least);
      if (match) {
        matches.push(match);
        least.weight = Math.max(least.weight, match.weight * LEAST_OF_BEST);
      }
    });
  }
  // An earlier place breaks a tie, which puts a chorus before a stanza.
  return matches
    .filter(match => match.weight >= least.weight)
    .sort(
      (a, b) =>
        b.score - a.score ||
        a.places[0] - b.places[0] ||
        a.position - b.position,
    );
}
