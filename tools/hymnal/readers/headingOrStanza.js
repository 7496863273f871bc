// A bare "3. Words" may head hymn 3, or be the third stanza of the hymn before.
// Each reading has a cost: the sum of what would be odd about it. The `first`
// heading shows how the book types them, `hymn` is the open hymn's heading, and
// `stanza` is that hymn's latest numbered stanza.

const SLIGHT = 1;
const UNUSUAL = 2;
const ODD = 3;
const VERY_ODD = 5;
const ABSURD = 12;

const MOST_STANZAS_SKIPPED = 2;

const when = (isSo, cost) => (isSo ? cost : 0);

// Two are odder than one, but many are no odder than two.
const perItem = count => Math.min(count || 0, 2) * UNUSUAL;

// A hymn's stanzas share a tune, and so a length.
const hasMetreOf = (line, {hymn, stanza}) =>
  line.size === (stanza ? stanza.size : hymn.stanzaSizes[0]);

const isLone = line =>
  Boolean(line?.standsAlone && line.title && !line.hasTitleBelow);

function orderCost(line, hymn) {
  const missed = line.number - hymn.number - 1;
  return missed < 0 ? VERY_ODD + UNUSUAL : perItem(missed);
}

function styleCost(line, model) {
  const runsOn = !line.standsAlone;
  const differences =
    when(line.mark !== model.mark, ODD) +
    when(line.hasTitleBelow && !model.hasTitleBelow, ODD) +
    when(model.isUpperCase && !line.isUpperCase, ODD) +
    when(runsOn && model.isSpaced, ODD) +
    when(runsOn && !model.isSpaced && model.stanzaSizes.length === 0, UNUSUAL);
  return Math.min(differences, 2 * ODD) + when(model.isMarked, ODD);
}

function sequenceCost({number}, {hymn, stanza}) {
  const next = stanza ? stanza.number + 1 : 1;
  const unnumbered = stanza ? 0 : hymn.stanzaSizes.length;
  if (number === next + unnumbered || number === next) {
    return when(unnumbered > 0, ODD);
  }
  const isNear = number <= next + unnumbered + MOST_STANZAS_SKIPPED;
  return isNear ? VERY_ODD + SLIGHT : ABSURD;
}

// A title stands alone above lyrics. A stanza does only if it is double-spaced.
function shapeCost(line, {hymn, stanza}) {
  if (!isLone(line)) {
    return perItem(line.plainBlocks);
  }
  const opensHymn = line.number === 1 && hymn.stanzaSizes.length === 0;
  const isDoubleSpaced = isLone(stanza) && line.stanzaSizes[0] === 1;
  return (
    when(stanza ? !isLone(stanza) : !opensHymn, ODD) +
    when(line.isAboveLyrics && !isDoubleSpaced, 2 * UNUSUAL)
  );
}

/** The cost of ending the open hymn here. */
export const endingCost = ({hymn, stanza}) =>
  when(!stanza && !hymn.hasText, VERY_ODD);

/** The cost of reading a line as the next hymn's heading. */
export function headingCost(line, reading, first) {
  const cost = endingCost(reading) + orderCost(line, reading.hymn);
  if (line.isMarked) {
    return cost;
  }
  return (
    cost +
    when(!line.title, Infinity) +
    // The first heading may itself be the odd one.
    Math.min(styleCost(line, first), styleCost(line, reading.hymn) + UNUSUAL) +
    when(/[,;]$/.test(line.title), ODD) +
    when(!line.standsAlone && hasMetreOf(line, reading), SLIGHT) +
    when(!line.opensBlock && reading.hymn.opensBlock, SLIGHT)
  );
}

/** Whether a line is lyrics such as "40 días", if it is no heading. */
export const isLyrics = (line, reading) =>
  line.mark === '' &&
  Boolean(line.title) &&
  !line.hasTitleBelow &&
  sequenceCost(line, reading) > 0;

/** The cost of reading a line as part of the open hymn. */
export function stanzaCost(line, reading, first) {
  const {hymn, stanza} = reading;
  const cost =
    when(line.isMarked, Infinity) +
    when(line.followsRule && line.number !== 1, ABSURD) +
    shapeCost(line, reading);
  if (isLyrics(line, reading)) {
    const suitsHeading =
      line.number === hymn.number + 1 || (first.mark === '' && !first.isMarked);
    return cost + ODD + when(line.opensBlock && suitsHeading, VERY_ODD);
  }
  return (
    cost +
    sequenceCost(line, reading) +
    when(!Number.isInteger(line.number) && line.opensBlock, ABSURD) +
    when(stanza && line.mark !== stanza.mark, VERY_ODD) +
    when(stanza && line.isUpperCase && !stanza.isUpperCase, ODD) +
    when((stanza || line.number > 1) && !hasMetreOf(line, reading), SLIGHT)
  );
}
