import {fold} from '../../../logic/fold.js';
import {checkLimit} from '../limits.js';
import {arrangeParts} from './arrangeParts.js';
import {blocksOf, chorusName} from './blocks.js';
import {sortOutLyrics} from './notLyrics.js';

const TRAILS_OFF = /(\.\.\.|…|\betc\.?)$/;

const wordsOf = ({lines}) => fold(lines.join(' '));

// A chorus comes back as a bare label, as its opening words, or with no label.
function withChorusesRecalled(blocks, report) {
  const isWritten = block => block.kind === 'chorus' && block.lines.length > 0;
  const byName = new Map();
  let latest = blocks.find(isWritten);
  let latestWords = latest && wordsOf(latest);

  return blocks.flatMap((block, index) => {
    if (!block.kind && latest && wordsOf(block) === latestWords) {
      const before = blocks[index - 1];
      const hasLabel = before?.kind === 'chorus' && !isWritten(before);
      return hasLabel ? [] : {...latest, isFinal: false};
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
      report.problem(block.place, 'this chorus is empty');
    }
    return meant ? {...block, lines: meant.lines} : [];
  });
}

// The app numbers stanzas itself, so a skipped number may hide a missing stanza.
function checkStanzas(stanzas, report) {
  for (const {lines, place} of stanzas) {
    if (lines.length === 0) {
      report.problem(place, 'this stanza is empty');
    }
  }
  if (stanzas.length > 5 && stanzas.every(({lines}) => lines.length === 1)) {
    report.warn(
      stanzas[0].place,
      'each stanza is one line; is the text double-spaced?',
    );
  }
  const position = stanzas.findIndex(
    ({number}, index) => number !== undefined && number !== index + 1,
  );
  if (position >= 0) {
    const {place, number} = stanzas[position];
    report.warn(place, `stanza ${number} will be shown as ${position + 1}`);
  }
  // A section's name or a page's footer ends up here.
  const last = stanzas.at(-1);
  if (stanzas[0]?.number && !last.kind && last.lines.length === 1) {
    report.warn(
      last.place,
      `"${last.lines[0]}" has no number, and will be shown as stanza ${stanzas.length}`,
    );
  }
}

/**
 * The lyrics, `tags`, `copyright` and `creditPairs` in one hymn's lines, as
 * blocksOf takes them. `isExact` is as for arrangeParts.
 */
export function readHymnBody(lines, report, isExact = false) {
  const {sung, creditPairs, copyright} = sortOutLyrics(lines, report);
  const blocks = blocksOf(sung, report);
  checkLimit('parts', blocks.length, blocks[0]?.place);
  const parts = withChorusesRecalled(
    blocks.filter(
      // An introduction that was only chords leaves nothing to show.
      ({kind, lines: [first]}) =>
        kind !== 'tags' && (first || kind !== 'other'),
    ),
    report,
  );
  checkStanzas(
    parts.filter(part => part.kind !== 'chorus'),
    report,
  );

  return {
    ...arrangeParts(
      parts.filter(part => part.lines.length > 0),
      isExact,
    ),
    creditPairs,
    copyright,
    tags: blocks
      .filter(block => block.kind === 'tags')
      .flatMap(block => block.lines.flatMap(line => line.split(','))),
  };
}
