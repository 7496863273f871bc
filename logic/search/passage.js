/* eslint-disable no-bitwise -- A set of terms is a number, with a bit for each. */
// Reads a hymn's codes for a query's terms. A word costs the same however many
// terms it may stand for, so twelve vague words take little longer than one.
import {FIRST_LYRIC_OFFSET} from './wordIndex.js';

const MOST_WORDS_BETWEEN = 3;
// On the scale of a word's weight, which runs from about 1.5 to 6.
const IN_ORDER = 1.5;
const WORD_BETWEEN = -1;
const IN_TITLE = 1;

const firstOf = set => 31 - Math.clz32(set & -set);

function linkScore(between, skipped) {
  const isInOrder = skipped >= 0 && skipped <= 1 && between <= 1;
  // A word that stands where the query has a wrong one is no gap.
  const gap = between === skipped ? 0 : between;
  return (isInOrder ? IN_ORDER : 0) + gap * WORD_BETWEEN;
}

/** Gives the `sets` of terms that each code may stand for, and those `inHymns`. */
export function lookupOf({hymns, uses}, terms) {
  const sets = new Int32Array(uses.length);
  const inHymns = new Int32Array(hymns.length);
  terms.forEach(({shares}, term) =>
    shares.forEach((_, code) => {
      sets[code] |= 1 << term;
      uses[code].forEach(position => (inHymns[position] |= 1 << term));
    }),
  );
  return {terms, sets, inHymns};
}

/** The hymns that have `leastCount` of the terms anywhere, the heaviest first. */
export function candidatesOf({terms, inHymns}, leastCount) {
  const candidates = [];
  inHymns.forEach((set, position) => {
    const candidate = {position, count: 0, weight: 0};
    for (let left = set; left; left &= left - 1) {
      candidate.count++;
      candidate.weight += terms[firstOf(left)].weight;
    }
    if (candidate.count >= leastCount) {
      candidates.push(candidate);
    }
  });
  return candidates.sort((a, b) => b.weight - a.weight);
}

const weightOf = ({weight, shares}, code) => weight * shares.get(code);

/**
 * The words from `start` to `end` that are most like the query, with their `weight`
 * and `score`, and the set and `count` of terms `used`. No term counts twice.
 */
export function bestPassage(hymn, {terms, sets}) {
  let best = {score: 0};
  for (let start = 0; start < hymn.length; start++) {
    let bonus = start < FIRST_LYRIC_OFFSET ? IN_TITLE : 0;
    let weight = 0;
    let used = 0;
    let count = 0;
    let end = start;
    let lastTerm = -1;
    for (let at = start, reach = start; at <= reach; at++) {
      const free = sets[hymn.charCodeAt(at)] & ~used;
      if (free) {
        // Of the terms for one word, as in "santo santo", the query's next is taken.
        const term = firstOf(free & (-1 << (lastTerm + 1)) || free);
        weight += weightOf(terms[term], hymn.charCodeAt(at));
        bonus += used ? linkScore(at - end - 1, term - lastTerm - 1) : 0;
        used |= 1 << term;
        count++;
        end = at;
        lastTerm = term;
        reach = Math.min(at + MOST_WORDS_BETWEEN + 1, hymn.length - 1);
        if (weight + bonus > best.score) {
          best = {start, end, count, used, weight, score: weight + bonus};
        }
      }
    }
  }
  return best;
}

/** The first word outside a passage, as `{offset, weight}`, for each term that it lacks. */
export function wordsOutside({start, end, used}, hymn, {terms, sets}) {
  const words = [];
  for (let offset = 0; offset < hymn.length; offset++) {
    const free = sets[hymn.charCodeAt(offset)] & ~used;
    if (free && (offset < start || offset > end)) {
      const term = firstOf(free);
      used |= 1 << term;
      words.push({
        offset,
        weight: weightOf(terms[term], hymn.charCodeAt(offset)),
      });
    }
  }
  return words;
}
