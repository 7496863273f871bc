import {likeliestHeadings} from './likeliestHeadings.js';
import {numberedLines} from './numberedLines.js';

// More numbered lines than any hymn has.
const LOOK_AHEAD = 30;

// Above the first hymn, "# Himnario" and "100 himnos" are the book's title, and
// "1998" is a date.
function firstHeadingAmong(candidates) {
  const hasMarked = candidates.some(each => each.isMarked && each.number);
  return candidates.findIndex((line, position) => {
    const later = candidates.slice(position + 1, position + LOOK_AHEAD);
    if (line.number === undefined) {
      return !hasMarked && later.some(other => other.hashes === line.hashes);
    }
    if (line.isMarked || (line.title && line.mark)) {
      return true;
    }
    const [next, third] = later;
    const isAboveHymnOne =
      next?.number === 1 &&
      next.standsAlone &&
      (next.isAboveLyrics || (!next.hasText && third?.number === 1));
    return line.title && !hasMarked && line.number < 1000 && !isAboveHymnOne;
  });
}

/** The headings among a book's lines, as `{index, titleIndex, number, title}`. */
export function findHeadings(lines, report) {
  const candidates = numberedLines(lines);
  const start = firstHeadingAmong(candidates);
  if (start < 0) {
    return [];
  }
  const {headings, doubts} = likeliestHeadings(candidates.slice(start));
  const chosen = new Set(headings);
  for (const {line, lead} of doubts) {
    const {text, origin} = lines[line.index];
    const advice = `write "HIMNO ${line.number} -" for a hymn, or "Estrofa ${line.number}:" for a stanza`;
    const readAs = chosen.has(line) ? 'a hymn' : 'a stanza';
    const [tell, doubt] =
      lead === 0
        ? [report.problem, 'may start a hymn or a stanza']
        : [report.warn, `is read as ${readAs}, but could be either`];
    tell(origin, `"${text}" ${doubt}; ${advice}`);
  }
  return headings;
}
