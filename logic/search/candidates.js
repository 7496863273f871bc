import {readerOfUses} from './wordIndex.js';

// A huge book is read in stretches, so that a query holds few hits at a time.
const HYMNS_PER_STRETCH = 700;

const heaviestFirst = (a, b) => b.weight - a.weight;

/**
 * A reader for each sound that a term may mean. The rarest terms come first, so
 * that most hymns have dropped out before the common words are read.
 */
function soundsToRead(index, terms, leastCount) {
  return [...terms].sort(heaviestFirst).flatMap((term, termsRead) =>
    Array.from(term.shares, ([sound, share]) => ({
      leastSoFar: leastCount - (terms.length - termsRead),
      readUpTo: readerOfUses(index, sound),
      term: terms.indexOf(term),
      weight: term.weight * share,
    })),
  );
}

/**
 * Yields lists of the hymns that hold `leastCount` of the terms anywhere, as
 * `{position, weight, hits}`. Each list has its heaviest hymns first.
 */
export function* candidatesFor(index, terms, leastCount) {
  const sounds = soundsToRead(index, terms, leastCount);
  for (let start = 0; start < index.hymnCount; start += HYMNS_PER_STRETCH) {
    const end = Math.min(start + HYMNS_PER_STRETCH, index.hymnCount);
    const hymns = new Array(end - start).fill(null);
    sounds.forEach(({leastSoFar, readUpTo, term, weight}) =>
      readUpTo(end, (position, place) => {
        if ((hymns[position - start]?.count ?? 0) < leastSoFar) {
          return;
        }
        hymns[position - start] ??= {position, count: 0, weight: 0, hits: []};
        const hymn = hymns[position - start];
        if (hymn.count === 0 || hymn.hits[hymn.hits.length - 1].term !== term) {
          hymn.count++;
          hymn.weight += terms[term].weight;
        }
        hymn.hits.push({place, term, weight});
      }),
    );
    yield hymns.filter(hymn => hymn?.count >= leastCount).sort(heaviestFirst);
  }
}
