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

/** Gives `{terms, sets}`, where `sets` has the terms that each code may stand for. */
export function lookupOf({codeLimit}, terms) {
  const sets = new Int32Array(codeLimit);
  terms.forEach(({shares}, term) =>
    shares.forEach((_, code) => (sets[code] |= 1 << term)),
  );
  return {terms, sets};
}

/** The `count` and `weight` of the terms that `hymn` has anywhere. */
export function termsIn(hymn, {terms, sets}) {
  let found = 0;
  for (let offset = 0; offset < hymn.length; offset++) {
    found |= sets[hymn[offset]];
  }
  const total = {count: 0, weight: 0};
  for (; found; found &= found - 1) {
    total.count++;
    total.weight += terms[firstOf(found)].weight;
  }
  return total;
}

const weightOf = ({weight, shares}, code) => weight * shares.get(code);

/**
 * The run of words that is most like the query, as `{offsets, weight, score}` and
 * the set of terms that it has `used`. No term or word counts twice.
 */
export function bestPassage(hymn, {terms, sets}) {
  let best = {score: 0};
  for (let start = 0; start < hymn.length; start++) {
    if (!sets[hymn[start]]) {
      continue;
    }
    const offsets = [];
    let bonus = start < FIRST_LYRIC_OFFSET ? IN_TITLE : 0;
    let weight = 0;
    let used = 0;
    let last = start;
    let lastTerm = -1;
    for (
      let at = start;
      at < hymn.length && at - last - 1 <= MOST_WORDS_BETWEEN;
      at++
    ) {
      const code = hymn[at];
      const free = sets[code] & ~used;
      if (free) {
        // Of the terms for one word, as in "santo santo", the query's next is taken.
        const term = firstOf(free & (-1 << (lastTerm + 1)) || free);
        weight += weightOf(terms[term], code);
        bonus += used ? linkScore(at - last - 1, term - lastTerm - 1) : 0;
        used |= 1 << term;
        offsets.push(at);
        last = at;
        lastTerm = term;
        if (weight + bonus > best.score) {
          best = {
            offsets: offsets.slice(),
            score: weight + bonus,
            used,
            weight,
          };
        }
      }
    }
  }
  return best;
}

/** The first word of the hymn, as `{offset, weight}`, for each term that `passage` lacks. */
export function wordsOutside(passage, hymn, {terms, sets}) {
  const words = [];
  let {used} = passage;
  for (let offset = 0; offset < hymn.length; offset++) {
    const code = hymn[offset];
    const free = sets[code] & ~used;
    if (free && !passage.offsets.includes(offset)) {
      const term = firstOf(free);
      used |= 1 << term;
      words.push({offset, weight: weightOf(terms[term], code)});
    }
  }
  return words;
}
