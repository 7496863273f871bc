// Decides where a hymn's parts go on paper. Columns are laid out here, from
// estimated heights, because iOS's print engine ignores CSS columns. All lengths
// are in points.
import {chunk} from 'es-toolkit/array/chunk';
import {sum} from 'es-toolkit/math/sum';

export const PAPER = {width: 595, height: 842, margin: 42};
export const PRINT = {
  fontSize: 12,
  lineHeight: 15,
  partGap: 8,
  headingSize: 16,
  headingHeight: 20,
  headingGap: 12,
  stanzaIndent: 16,
  chorusIndent: 26,
  wrapIndent: 10,
  columnGap: 14,
};

// Each system prints in its own serif. This suits the widest of the usual ones.
const EMS_PER_CHARACTER = 0.5;
// A note may be all in capitals or emoji, which are wider.
const MORE_EMS_PER_CAPITAL = 0.25;
const NOT_CAPITALS = /[ -@a-zß-ÿ]/g;

export const PAGE_WIDTH = PAPER.width - 2 * PAPER.margin;
const PAGE_HEIGHT = PAPER.height - 2 * PAPER.margin;
const COLUMN_WIDTH = (PAGE_WIDTH - PRINT.columnGap) / 2;
// A note's label may push its words on by a row.
const LABEL_HEIGHT = PRINT.partGap + PRINT.lineHeight;

const rowsOf = (lines, width, fontSize = PRINT.fontSize) =>
  sum(
    lines.map(line =>
      Math.ceil((line.length * fontSize * EMS_PER_CHARACTER) / width),
    ),
  );

function heightOf({kind, lines}, width) {
  const isChorus = kind === 'chorus';
  const indent = isChorus ? PRINT.chorusIndent : PRINT.stanzaIndent;
  const rows = rowsOf(lines, width - indent) + Number(isChorus);
  return rows * PRINT.lineHeight + PRINT.partGap;
}

/** Puts `items` in order into groups of up to `room`, and never splits one. */
function fill(items, sizeOf, room) {
  const groups = [];
  let used = Infinity;
  for (const item of items) {
    const size = sizeOf(item);
    if (used + size > room) {
      groups.push([]);
      used = 0;
    }
    groups[groups.length - 1].push(item);
    used += size;
  }
  return groups;
}

/** The one column or two in which `parts` fit within `room`, if any. */
function columnsWithin(parts, room) {
  const heightsAt = width => parts.map(part => heightOf(part, width));
  if (sum(heightsAt(PAGE_WIDTH)) <= room) {
    return [parts];
  }
  // The columns are balanced by the cut that leaves the taller one shortest.
  const heights = heightsAt(COLUMN_WIDTH);
  const tallerAt = heights.map((_, cut) =>
    Math.max(sum(heights.slice(0, cut)), sum(heights.slice(cut))),
  );
  const cut = tallerAt.lastIndexOf(Math.min(...tallerAt));
  return tallerAt[cut] <= room ? [parts.slice(0, cut), parts.slice(cut)] : null;
}

/** The columns of each page. A hymn that two cannot hold goes on in full ones. */
function lyricPages(parts, room) {
  const columns = parts.length === 1 ? [parts] : columnsWithin(parts, room);
  if (columns) {
    return [columns];
  }
  const full = fill(parts, part => heightOf(part, COLUMN_WIDTH), room);
  return chunk(full, 2).map(([left, right = []]) => [left, right]);
}

function emsOf(word) {
  const capitals = word.replace(NOT_CAPITALS, '').length;
  return word.length * EMS_PER_CHARACTER + capitals * MORE_EMS_PER_CAPITAL;
}

/** Cuts a note where the printer is likely to end its rows. */
const noteRows = note =>
  (note?.match(/[^\n]*\n|[^\n]+/g) ?? [])
    .map(line => line.match(/\S{1,40}\s?|\s/gu))
    .flatMap(words => fill(words, emsOf, PAGE_WIDTH / PRINT.fontSize))
    .map(words => words.join(''));

/**
 * The pages of one hymn, each with some of `{columns, credits, note}`, and up to two
 * columns of parts. A note that cannot share its hymn's page follows on its own.
 */
export function pdfPages({heading, parts, credits, note}) {
  const belowHeading =
    PAGE_HEIGHT -
    rowsOf([heading], PAGE_WIDTH, PRINT.headingSize) * PRINT.headingHeight -
    PRINT.headingGap;
  const room = belowHeading - rowsOf(credits, PAGE_WIDTH) * PRINT.lineHeight;
  const rows = noteRows(note);
  const noteHeight = LABEL_HEIGHT + rows.length * PRINT.lineHeight;
  const aboveNote = note && columnsWithin(parts, room - noteHeight);
  if (aboveNote) {
    return [{columns: aboveNote, credits, note}];
  }
  const noteRoom = belowHeading - LABEL_HEIGHT;
  const notePages = fill(rows, () => PRINT.lineHeight, noteRoom);
  const pages = lyricPages(parts, room).map(columns => ({columns}));
  pages[pages.length - 1].credits = credits;
  return pages.concat(notePages.map(page => ({note: page.join('')})));
}
