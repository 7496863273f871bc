import {readLines} from '../files.js';
import {checkLimit} from '../limits.js';
import {refuse} from '../report.js';
import {joinCredits} from './credits.js';
import {findHeadings} from './headings.js';
import {readHymnBody} from './hymnBody.js';
import {labelOf} from './labels.js';
import {DIVIDER, isSpacing, RULE} from './numberedLines.js';

const NO_HYMN = 'this text belongs to no hymn; a hymn starts like "45. Título"';

// More than this above the first heading is likelier a hymn than a title page.
const MOST_OPENING_LINES = 4;

const INDEX =
  /^(#+ ?)?[ií]ndice( (general|alfab[eé]tico|tem[aá]tico|de \p{L}+))?:?$/iu;

const BOLD = /^(#+ )?\*\*([^*]+)\*\*/;
const SUBHEADING = /^#{3,} ?(.*)/;

// Markdown's "**45. Título**" and "### Coro" mean what they do without the marks.
function withoutMarkdown(line) {
  const text = line.text
    .replace(BOLD, '$1$2')
    .replace(SUBHEADING, (whole, words) => (labelOf(words) ? words : whole));
  return text === line.text ? line : {...line, text};
}

const hasWords = line => !isSpacing(line);

function readOpening(lines, report) {
  const [title, ...others] = lines.filter(hasWords);
  if (others.length >= MOST_OPENING_LINES) {
    report.problem(others[0].place, NO_HYMN);
  } else if (others.length > 0) {
    report.warn(
      others[0].place,
      "the text under the book's title goes in About",
    );
  }
  const words = line => line.text.replace(/^#+ ?/, '');
  return {
    ...(title && {title: words(title)}),
    ...(others.length > 0 && {credits: others.map(words).join('\n')}),
  };
}

// A rule ends a hymn, unless it only underlines the heading.
function untilRule(lines, report) {
  const start = lines.findIndex(hasWords);
  const end = lines.findIndex((line, at) => at > start && RULE.test(line.text));
  const stray = end >= 0 && lines.slice(end).find(hasWords);
  if (stray) {
    report.problem(stray.place, NO_HYMN);
  }
  return start < 0 ? [] : lines.slice(start, end < 0 ? undefined : end);
}

// Where dividers part the blocks, a blank line is only spacing inside one.
function withBlockEnds(lines, hasDividers) {
  return hasDividers
    ? lines
        .filter(line => line.text)
        .map(line => (DIVIDER.test(line.text) ? {closes: true} : line))
    : lines;
}

function readHymn({number, title}, place, below, report) {
  const written = below.slice(0, below.findLastIndex(hasWords) + 1);
  const lines = untilRule(written, report);
  const hasDividers = written.some(line => DIVIDER.test(line.text));
  const {creditPairs, ...body} = readHymnBody(
    withBlockEnds(lines, hasDividers),
    report,
  );
  const credits = joinCredits(creditPairs);
  return {place, number, title, ...body, credits};
}

/** Reads a book typed as text into a draft. docs/hymnbooks.md has the format. */
export function readPlainText(file, {encoding}, report) {
  const lines = readLines(file, encoding).map(withoutMarkdown);
  const index = lines.find(({text}) => INDEX.test(text));
  if (index) {
    refuse(
      index.place,
      'remove this index, which would be read as hymns or lyrics',
    );
  }
  const headings = findHeadings(lines, report);
  checkLimit('hymns', headings.length, {file});
  const isNumbered = headings.some(heading => heading.number !== undefined);

  const hymns = headings.flatMap((heading, position) => {
    const {text, place} = lines[heading.index];
    if (isNumbered && heading.number === undefined) {
      report.problem(
        place,
        `"${text}" needs a number, as the other hymns have`,
      );
      return [];
    }
    const end = headings[position + 1]?.index;
    return readHymn(
      heading,
      place,
      lines.slice(heading.titleIndex + 1, end),
      report,
    );
  });
  return {
    place: {file, line: 1},
    about: readOpening(lines.slice(0, headings[0]?.index), report),
    hymns,
  };
}
