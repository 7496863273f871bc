// Decides where a hymn's parts go on paper. Columns are laid out here, from
// estimated heights, because iOS's print engine ignores CSS columns. All lengths
// are in points.
import {chunk} from 'es-toolkit/array/chunk';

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
const EMS_PER_CAPITAL = 0.75;
const NOT_CAPITALS = /[ -@a-zß-ÿ]/g;

export const PAGE_WIDTH = PAPER.width - 2 * PAPER.margin;
const PAGE_HEIGHT = PAPER.height - 2 * PAPER.margin;
const COLUMN_WIDTH = (PAGE_WIDTH - PRINT.columnGap) / 2;
// A note's label may push its words on by a row.
const NOTE_LABEL_HEIGHT = PRINT.partGap + PRINT.lineHeight;

const sum = values => values.reduce((total, value) => total + value, 0);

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

/** Fills columns in turn, up to `room`. A part is never split between two. */
function fillColumns(parts, room) {
  const columns = [];
  let used = Infinity;
  for (const part of parts) {
    const height = heightOf(part, COLUMN_WIDTH);
    if (used + height > room) {
      columns.push([]);
      used = 0;
    }
    columns[columns.length - 1].push(part);
    used += height;
  }
  return columns;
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
  return columns
    ? [columns]
    : chunk(fillColumns(parts, room), 2).map(([left, right = []]) => [
        left,
        right,
      ]);
}

/** Cuts a note where the printer is likely to end its rows. */
function noteRows(note) {
  const rows = [];
  let used = Infinity;
  for (const word of note.match(/\S{1,40} ?|\s/gu) ?? []) {
    const capitals = word.replace(NOT_CAPITALS, '').length;
    const ems =
      capitals * EMS_PER_CAPITAL + (word.length - capitals) * EMS_PER_CHARACTER;
    if (used + ems > PAGE_WIDTH / PRINT.fontSize) {
      rows.push('');
      used = 0;
    }
    rows[rows.length - 1] += word;
    used += word === '\n' ? Infinity : ems;
  }
  return rows;
}

/**
 * The pages of one hymn, as `{columns, credits, note}`, with up to two columns of
 * parts. A note that cannot share one page with its hymn follows on its own.
 */
export function pdfPages({heading, parts, credits, note}) {
  const belowHeading =
    PAGE_HEIGHT -
    rowsOf([heading], PAGE_WIDTH, PRINT.headingSize) * PRINT.headingHeight -
    PRINT.headingGap;
  const room = belowHeading - rowsOf(credits, PAGE_WIDTH) * PRINT.lineHeight;
  const rows = noteRows(note ?? '');
  const noteHeight = NOTE_LABEL_HEIGHT + rows.length * PRINT.lineHeight;
  const aboveNote = note && columnsWithin(parts, room - noteHeight);
  if (aboveNote) {
    return [{columns: aboveNote, credits, note}];
  }
  const rowsPerPage = Math.floor(
    (belowHeading - NOTE_LABEL_HEIGHT) / PRINT.lineHeight,
  );
  return [
    ...lyricPages(parts, room).map((columns, page, {length}) => ({
      columns,
      credits: page === length - 1 ? credits : [],
    })),
    ...chunk(rows, rowsPerPage).map(page => ({
      columns: [],
      credits: [],
      note: page.join(''),
    })),
  ];
}
