// Finds the reading of a book's numbered lines that costs least in all, by a
// beam search. A reading leads back to the one that ended the hymn `before`.
import {
  endingCost,
  headingCost,
  isLyrics,
  stanzaCost,
} from './headingOrStanza.js';

// A rival that costs no more than this above the best leaves a doubt.
const DOUBTFUL_LEAD = 2;

// Readings further behind than these never catch up in a real book.
const MOST_READINGS = 8;
const HOPELESS_LEAD = 20;

const byCost = (a, b) => a.cost - b.cost;

// The first line that only one of two readings takes for a heading.
function partingLine(a, b) {
  let line;
  while (a.hymn !== b.hymn) {
    [a, b] = a.hymn.index > b.hymn.index ? [a, b] : [b, a];
    [line, a] = [a.hymn, a.before];
  }
  return line;
}

// The best reading in which to end the open hymn, with any `doubt` about it.
function bestOf(readings, costOf) {
  const [best, rival] = readings
    .map(reading => ({...reading, cost: reading.cost + costOf(reading)}))
    .sort(byCost);
  const lead = rival?.cost - best.cost;
  return lead <= DOUBTFUL_LEAD
    ? {...best, doubt: {line: partingLine(best, rival), lead}}
    : best;
}

// Readings that start a hymn at the same line go on alike, so one is enough.
function asHeading(line, readings, first) {
  const before = bestOf(readings, reading => headingCost(line, reading, first));
  return {hymn: line, stanza: null, cost: before.cost, before};
}

const asStanza = (line, reading, first) => ({
  ...reading,
  stanza: isLyrics(line, reading) ? reading.stanza : line,
  cost: reading.cost + stanzaCost(line, reading, first),
});

/**
 * The `headings` among numbered lines, of which the first is one, and `doubts`,
 * each a `line` and the `lead` of the chosen reading over its rival there.
 */
export function likeliestHeadings([first, ...lines]) {
  let readings = [{hymn: first, stanza: null, cost: 0}];
  for (const line of lines) {
    const next = [
      asHeading(line, readings, first),
      ...readings.map(reading => asStanza(line, reading, first)),
    ].sort(byCost);
    readings = next
      .slice(0, MOST_READINGS)
      .filter(({cost}) => cost <= next[0].cost + HOPELESS_LEAD);
  }
  const ended = [];
  for (let each = bestOf(readings, endingCost); each; each = each.before) {
    ended.push(each);
  }
  ended.reverse();
  return {
    headings: ended.map(({hymn}) => hymn),
    doubts: ended.flatMap(({doubt}) => doubt ?? []),
  };
}
