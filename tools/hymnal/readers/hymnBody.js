import {fold} from '../../../logic/fold.js';
import {checkLimit} from '../limits.js';
import {arrangeParts} from './arrangeParts.js';
import {blocksOf, chorusName, withDirection} from './blocks.js';
import {joinCredits} from './credits.js';
import {sortOutLyrics} from './notLyrics.js';

const TRAILS_OFF = /(\.\.\.|…|\betc\.?)$/;

const wordsOf = ({lines}) => fold(lines.join(' '));

const isUnannounced = block => !block.kind && !block.verse;

// A chorus comes back as a bare label, as its opening words, or with no label.
function withChorusesRecalled(blocks, report) {
  const isWritten = block => block.kind === 'chorus' && block.lines.length > 0;
  const byName = new Map();
  let latest = blocks.find(isWritten);
  let latestWords = latest && wordsOf(latest);

  return blocks.flatMap((block, index) => {
    if (isUnannounced(block) && latest && wordsOf(block) === latestWords) {
      const before = blocks[index - 1];
      const hasLabel = before?.kind === 'chorus' && !isWritten(before);
      return hasLabel ? [] : {...block, kind: 'chorus', lines: latest.lines};
    }
    if (block.kind !== 'chorus') {
      return block;
    }
    const [opening = '', second] = block.lines;
    const isCue =
      !second &&
      block !== latest &&
      TRAILS_OFF.test(opening) &&
      latestWords?.startsWith(fold(opening.replace(TRAILS_OFF, '')));
    if (isWritten(block) && !isCue) {
      [latest, latestWords] = [block, wordsOf(block)];
      byName.set(chorusName(block), block);
      return block;
    }
    const meant = (block.number && byName.get(block.number)) || latest;
    if (!meant) {
      report.warn(block.origin, 'this chorus is empty, and is left out');
    }
    return meant ? {...block, lines: meant.lines} : [];
  });
}

// The app numbers stanzas itself, so a skipped number may hide a missing stanza.
function checkStanzas(parts, report) {
  const stanzas = parts.filter(part => part.kind !== 'chorus');
  for (const {lines, origin} of stanzas) {
    if (lines.length === 0) {
      report.warn(origin, 'this stanza is empty, and is left out');
    }
  }
  const position = stanzas.findIndex(
    ({number}, index) => number !== undefined && number !== index + 1,
  );
  if (position >= 0) {
    const {origin, number} = stanzas[position];
    report.warn(origin, `stanza ${number} will be shown as ${position + 1}`);
  }
  // An optional verse, a section's name or a page's footer ends up here.
  const lastNumbered = stanzas.findLastIndex(({number}) => number);
  const extra = lastNumbered >= 0 && stanzas[lastNumbered + 1];
  if (extra && isUnannounced(extra)) {
    report.warn(
      extra.origin,
      `"${extra.lines[0]}" is an unnumbered block after numbered ones, and will be shown as stanza ${lastNumbered + 2}`,
    );
  }
}

/**
 * The one reading of a hymn's lines, for every format: its lyrics, `credits`,
 * `copyright` and `tags`. The lines are as blocksOf takes them. A format that has
 * an order of its own gives `inOrder`, from the written blocks to the sung
 * `blocks` and whether that order `isExact`, as for arrangeParts.
 */
export function readHymnBody(lines, report, inOrder = blocks => ({blocks})) {
  const {sung, creditPairs, copyright} = sortOutLyrics(lines, report);
  const written = blocksOf(sung, report);
  checkLimit('parts', written.length, written[0]?.origin);
  const linesUnder = kind =>
    written.filter(block => block.kind === kind).flatMap(block => block.lines);

  const {blocks, isExact} = inOrder(
    written.filter(({kind}) => kind !== 'tags' && kind !== 'lyricist'),
  );
  const parts = withChorusesRecalled(blocks, report)
    .map(withDirection)
    // An introduction that was only chords leaves nothing to show.
    .filter(part => part.lines.length > 0 || part.kind === 'stanza');
  checkStanzas(parts, report);

  const filled = parts.filter(part => part.lines.length > 0);
  return {
    ...arrangeParts(filled, isExact),
    credits: joinCredits([
      ...creditPairs,
      ...linesUnder('lyricist').map(name => ['lyricist', name]),
    ]),
    copyright,
    tags: linesUnder('tags').flatMap(line => line.split(',')),
  };
}
