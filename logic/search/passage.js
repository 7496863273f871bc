// Finds the run of a hymn's words that is most like the query. A hit is a word
// that a term matches: `{place, term, weight}`, with terms counted from 0.
import {FIRST_LYRIC_PLACE} from './wordIndex.js';

const MOST_WORDS_BETWEEN = 3;
// On the scale of a word's weight, which runs from about 1.5 to 6.
const IN_ORDER = 1.5;
const WORD_BETWEEN = -1;
const IN_TITLE = 1;

function linkScore(from, to) {
  const between = to.place - from.place - 1;
  const skipped = to.term - from.term - 1;
  const isInOrder = skipped >= 0 && skipped <= 1 && between <= 1;
  // A word that stands where the query has a wrong one is no gap.
  const gap = between === skipped ? 0 : between;
  return (isInOrder ? IN_ORDER : 0) + gap * WORD_BETWEEN;
}

/** Of hits on one word, as for "santo santo", the term after `last` is preferred. */
const yieldsToNext = (hit, next, last) =>
  next?.place === hit.place && hit.term < last.term && next.term > last.term;

/** Gives `{score, run}` for the best run, in which no term or word counts twice. */
export function bestPassage(hits) {
  hits.sort((a, b) => a.place - b.place || a.term - b.term);
  let best = {score: 0, run: [], length: 0};
  hits.forEach((first, start) => {
    const run = [first];
    let last = first;
    let score = first.weight + (first.place < FIRST_LYRIC_PLACE ? IN_TITLE : 0);
    for (let at = start + 1; ; at++) {
      if (score > best.score) {
        best = {score, run, length: run.length};
      }
      const hit = hits[at];
      if (!hit || hit.place - last.place - 1 > MOST_WORDS_BETWEEN) {
        return;
      }
      if (
        hit.place > last.place &&
        !yieldsToNext(hit, hits[at + 1], last) &&
        run.every(({term}) => term !== hit.term)
      ) {
        score += hit.weight + linkScore(last, hit);
        run.push(hit);
        last = hit;
      }
    }
  });
  return {score: best.score, run: best.run.slice(0, best.length)};
}
