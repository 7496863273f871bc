import {creditsIn} from './credits.js';
import {headingOrStanza} from './headingOrStanza.js';
import {labelOf} from './labels.js';
import {numberedTitle} from './numberedTitle.js';

const HASHES = /^#+ ?(.*?)(?: #+)?$/;
export const DIVIDER = /^(\* ?){3,}$/;
export const RULE = /^([-=_] ?){3,}$/;

// More numbered lines than any hymn has.
const LOOK_AHEAD = 30;

const isSpacing = ({text}) => !text || DIVIDER.test(text) || RULE.test(text);
const isCredit = ({text}) => creditsIn(text).length > 0;
const isLabel = ({text}) => text.startsWith('@') || Boolean(labelOf(text));

function stanzaLabel(text) {
  const {kind, number} = labelOf(text) ?? {};
  return kind === 'stanza' && number
    ? {number, mark: '', title: ''}
    : undefined;
}

// A line that starts with a number or a "#", with what surrounds it.
function candidateAt(lines, index) {
  const {text} = lines[index];
  const [, hashed] = HASHES.exec(text) ?? [];
  const found = numberedTitle(hashed ?? text) ?? stanzaLabel(text);
  if (!found && hashed === undefined) {
    return [];
  }
  const [above, below] = [lines[index - 1], lines[index + 1]];
  let nextIndex = index + 1;
  while (
    lines[nextIndex] &&
    [isSpacing, isCredit].some(is => is(lines[nextIndex]))
  ) {
    nextIndex++;
  }
  const next = lines[nextIndex];
  const nextNumber =
    next && (numberedTitle(next.text) ?? stanzaLabel(next.text));
  const isAboveFirstStanza = nextNumber?.number === 1 && !nextNumber.saysHymn;
  const opensBlock = !above || isSpacing(above) || isCredit(above);
  return {
    title: hashed,
    ...found,
    index,
    isMarked:
      hashed !== undefined ||
      // "Himno 45" can also be a line of a preface or of lyrics.
      (found.saysHymn && (opensBlock || Boolean(found.mark))),
    opensBlock,
    isSpaced: Boolean(below) && isSpacing(below),
    followsRule: lines
      .slice(Math.max(0, index - 2), index)
      .some(line => RULE.test(line.text)),
    standsAlone:
      nextIndex > index + 1 || !below || isLabel(below) || isAboveFirstStanza,
    isAboveFirstStanza,
    isAboveLyrics:
      Boolean(next) && !nextNumber && !isLabel(next) && !HASHES.test(next.text),
  };
}

// Above the first hymn, "# Himnario" is the book's title, and "1998" a date.
function firstHeadingAmong(candidates, lines) {
  const hashesOf = ({index}) => /^#*/.exec(lines[index].text)[0];
  const hasMarked = candidates.some(each => each.isMarked && each.number);
  return candidates.findIndex((line, position) => {
    if (line.number === undefined) {
      return (
        !hasMarked &&
        candidates
          .slice(position + 1, position + LOOK_AHEAD)
          .some(other => hashesOf(other) === hashesOf(line))
      );
    }
    return (
      line.isMarked ||
      (line.title && (line.mark || (!hasMarked && line.number < 1000)))
    );
  });
}

// A last stanza that is typed and numbered as the missing hymn would be.
const fillsGap = (stanza, before, after) =>
  stanza?.mark === after.mark &&
  !after.isMarked &&
  stanza.number === before.number + 1 &&
  stanza.number === after.number - 1;

/** The headings among a book's lines, as `{index, number, title}`. */
export function findHeadings(lines, report) {
  const candidates = lines.flatMap((_, index) => candidateAt(lines, index));
  const start = firstHeadingAmong(candidates, lines);
  const first = candidates[start];
  const headings = [];
  let stanza;
  let runsOn = false;

  for (let at = start; candidates[at]; at++) {
    const line = candidates[at];
    const hymn = headings.at(-1);
    const upcoming = candidates.slice(at, at + LOOK_AHEAD);
    const verdict =
      line === first || line.isMarked
        ? 'heading'
        : headingOrStanza(upcoming, {first, hymn, stanza, runsOn});
    if (verdict === 'unclear') {
      const {text, place} = lines[line.index];
      report.problem(
        place,
        `"${text}" may start a hymn or a stanza; write "HIMNO ${line.number} -" for a hymn, or "Estrofa ${line.number}:" for a stanza`,
      );
    }
    if (verdict !== 'heading') {
      stanza = line.mark || !line.title ? line : stanza;
      continue;
    }
    if (fillsGap(stanza, hymn, line)) {
      report.warn(
        lines[stanza.index].place,
        `read as a stanza, though the book has no hymn ${stanza.number} here`,
      );
    }
    headings.push(line);
    runsOn ||= !line.standsAlone;
    stanza = undefined;
  }
  return headings;
}
