import {STANZA_NUMBER} from '../cleanText.js';
import {readLines} from '../files.js';
import {checkLimit} from '../limits.js';
import {joinCredits} from './credits.js';
import {DIVIDER, findHeadings, RULE} from './headings.js';
import {readHymnBody} from './hymnBody.js';
import {labelOf} from './labels.js';

const NO_HYMN = 'this text belongs to no hymn; a hymn starts like "45. Título"';

// More than this above the first heading is likelier a hymn than a title page.
const MOST_OPENING_LINES = 4;

const hasWords = ({text}) => text && !RULE.test(text) && !DIVIDER.test(text);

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

// "HIMNO 45" may have its title below, on a line that no lyrics run on from.
function opensWithTitle([first, second]) {
  return (
    second &&
    (!hasWords(second) || STANZA_NUMBER.test(second.text)) &&
    !STANZA_NUMBER.test(first.text) &&
    !labelOf(first.text)
  );
}

function readHymn(heading, [{place}, ...below], report) {
  const written = below.slice(0, below.findLastIndex(hasWords) + 1);
  const lines = untilRule(written, report);
  const title =
    !heading.title && opensWithTitle(lines)
      ? lines.shift().text
      : heading.title;
  const hasDividers = written.some(line => DIVIDER.test(line.text));
  const {creditPairs, ...body} = readHymnBody(
    withBlockEnds(lines, hasDividers),
    report,
  );
  const credits = joinCredits(creditPairs);
  return {place, number: heading.number, title, ...body, credits};
}

/** Reads a book typed as text into a draft. docs/hymnbooks.md has the format. */
export function readPlainText(file, {encoding}, report) {
  const lines = readLines(file, encoding);
  const headings = findHeadings(lines, report);
  checkLimit('hymns', headings.length, {file});
  const isNumbered = headings.some(heading => heading.number !== undefined);

  const hymns = headings.flatMap((heading, position) => {
    const own = lines.slice(heading.index, headings[position + 1]?.index);
    if (isNumbered && heading.number === undefined) {
      report.problem(
        own[0].place,
        `"${own[0].text}" needs a number, as the other hymns have`,
      );
      return [];
    }
    return readHymn(heading, own, report);
  });
  return {
    place: {file, line: 1},
    about: readOpening(lines.slice(0, headings[0]?.index), report),
    hymns,
  };
}
