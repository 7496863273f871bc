// Decides where a hymn's parts go on paper. Columns are laid out here, from
// estimated heights, because iOS's print engine ignores CSS columns. All lengths
// are in points.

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

export const PAGE_WIDTH = PAPER.width - 2 * PAPER.margin;
const PAGE_HEIGHT = PAPER.height - 2 * PAPER.margin;
const COLUMN_WIDTH = (PAGE_WIDTH - PRINT.columnGap) / 2;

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

/** The pages of one hymn. Each is a list of one or two columns of parts. */
export function pdfPages({heading, parts, credits}) {
  const room =
    PAGE_HEIGHT -
    rowsOf([heading], PAGE_WIDTH, PRINT.headingSize) * PRINT.headingHeight -
    PRINT.headingGap -
    rowsOf(credits, PAGE_WIDTH) * PRINT.lineHeight;
  const heightAt = width => sum(parts.map(part => heightOf(part, width)));
  if (parts.length === 1 || heightAt(PAGE_WIDTH) <= room) {
    return [[parts]];
  }

  // To balance the columns, find the least height at which two hold the hymn.
  // If none does, full columns continue on further pages.
  let height = heightAt(COLUMN_WIDTH) / 2;
  while (height < room && fillColumns(parts, height).length > 2) {
    height += PRINT.lineHeight;
  }
  const columns = fillColumns(parts, Math.min(height, room));
  return columns
    .filter((_, index) => index % 2 === 0)
    .map((left, page) => [left, columns[page * 2 + 1] ?? []]);
}
