import {checkLimit} from '../limits.js';
import {refuse} from '../report.js';
import {findHeadings} from './headings.js';
import {readHymnBody} from './hymnBody.js';
import {readMarkdown} from './markdown.js';
import {DIVIDER, isSpacing, RULE} from './numberedLines.js';
import {titleIn} from './songFields.js';

const NO_HYMN = 'this text belongs to no hymn; a hymn starts like "45. Título"';

// More than this above the first heading is likelier a hymn than a title page.
const MOST_OPENING_LINES = 4;

const INDEX =
  /^(#+ ?)?[ií]ndice( (general|alfab[eé]tico|tem[aá]tico|de \p{L}+))?:?$/iu;

const hasWords = line => !isSpacing(line);

function readOpening(lines, fields, report) {
  const [first, ...others] = lines.filter(hasWords);
  if (others.length >= MOST_OPENING_LINES) {
    report.problem(others[0].origin, NO_HYMN);
  } else if (others.length > 0) {
    report.warn(
      others[0].origin,
      "the text under the book's title goes in About",
    );
  }
  const words = line => line.text.replace(/^#+ ?/, '');
  const title = titleIn(fields) ?? (first && words(first));
  return {
    ...(title !== undefined && {title}),
    ...(others.length > 0 && {credits: others.map(words).join('\n')}),
  };
}

// A rule ends a hymn, unless it only underlines the heading.
function untilRule(lines, report) {
  const start = lines.findIndex(hasWords);
  const end = lines.findIndex((line, at) => at > start && RULE.test(line.text));
  const stray = end >= 0 && lines.slice(end).find(hasWords);
  if (stray) {
    report.problem(stray.origin, NO_HYMN);
  }
  return lines.slice(0, end < 0 ? undefined : end);
}

/** As readHymnBody. Where "***" parts the blocks, a blank line is only spacing. */
export function readTypedBody(typed, report) {
  const lines = typed.map(line => (RULE.test(line.text) ? {text: ''} : line));
  const divided = lines
    .filter(line => line.text)
    .map(line => (DIVIDER.test(line.text) ? {closes: true} : line));
  const last = divided.findLastIndex(line => line.text);
  const hasDividers = divided.slice(0, last).some(line => line.closes);
  return readHymnBody(hasDividers ? divided : lines, report);
}

/** Reads a book typed as text into a draft. docs/hymnbooks.md has the format. */
export function readPlainText(file, {encoding}, report) {
  const {lines, fields} = readMarkdown(file, encoding);
  const index = lines.find(({text}) => INDEX.test(text));
  if (index) {
    refuse(
      index.origin,
      'remove this index, which would be read as hymns or lyrics',
    );
  }
  const headings = findHeadings(lines, report);
  checkLimit('hymns', headings.length, {file});
  const isNumbered = headings.some(heading => heading.number !== undefined);

  const hymns = headings.flatMap((heading, position) => {
    const {number, title, titleIndex} = heading;
    const {text, origin} = lines[heading.index];
    if (isNumbered && number === undefined) {
      report.problem(
        origin,
        `"${text}" needs a number, as the other hymns have`,
      );
      return [];
    }
    const end = headings[position + 1]?.index;
    const below = untilRule(lines.slice(titleIndex + 1, end), report);
    return {origin, number, title, ...readTypedBody(below, report)};
  });
  const about = readOpening(lines.slice(0, headings[0]?.index), fields, report);
  return {origin: {file, line: 1}, about, hymns};
}
