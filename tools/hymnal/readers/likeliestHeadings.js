// Finds the reading of a book's numbered lines that costs least in all, by a
// beam search. A reading's `headings` and `doubts` are lists linked backwards.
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

function toArray(list) {
  const items = [];
  for (let link = list; link; link = link.before) {
    items.push(link.item);
  }
  return items.reverse();
}

// The first line that only one of two lists of headings has.
function partingLine(a, b) {
  let line;
  while (a !== b) {
    [a, b] = a.item.index > b.item.index ? [a, b] : [b, a];
    [line, a] = [a.item, a.before];
  }
  return line;
}

function bestOf(readings) {
  const [best, rival] = readings.sort(byCost);
  const lead = rival?.cost - best.cost;
  if (!(lead <= DOUBTFUL_LEAD)) {
    return best;
  }
  const item = {line: partingLine(best.headings, rival.headings), lead};
  return {...best, doubts: {item, before: best.doubts}};
}

// Readings that start a hymn at the same line go on alike, so one is enough.
function asHeading(line, readings, first) {
  const {cost, headings, doubts} = bestOf(
    readings.map(reading => ({
      ...reading,
      cost: reading.cost + headingCost(line, reading, first),
    })),
  );
  const linked = {item: line, before: headings};
  return {hymn: line, stanza: null, cost, headings: linked, doubts};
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
  let readings = [
    {hymn: first, stanza: null, cost: 0, headings: {item: first}},
  ];
  for (const line of lines) {
    const next = [
      asHeading(line, readings, first),
      ...readings.map(reading => asStanza(line, reading, first)),
    ].sort(byCost);
    readings = next
      .slice(0, MOST_READINGS)
      .filter(({cost}) => cost <= next[0].cost + HOPELESS_LEAD);
  }
  const {headings, doubts} = bestOf(
    readings.map(each => ({...each, cost: each.cost + endingCost(each)})),
  );
  return {headings: toArray(headings), doubts: toArray(doubts)};
}
