// What people type among a hymn's lines that nobody sings.
import {chordLines, hasInlineChord, withoutInlineChords} from './chords.js';
import {creditsIn} from './credits.js';
import {isDirection} from './directions.js';
import {labelOf, spelledOut} from './labels.js';

const COPYRIGHT = /^(©|copyright |\(c\) \d{4})/i;
const SCRIPTURE = /^\(?([123] ?|I+ )?\p{L}+\.? \d+:\d[\d,;:\-– ]*\)?\.?$/u;
const FOR_PLAYERS =
  /^(tono|tonalidad|comp[aá]s|acordes) ?:|^(capo|cejilla)\b.*\d|^(sin tono|indefinido)$/i;
const FOOTER = /^(p[aá]g(ina|\.)? ?\d+( de \d+)?$|https?:\/\/|www\.|ccli\b)/i;
// A name and its years do not say who wrote the words, and who the tune.
const NAME_AND_YEARS = /^\p{Lu}\D{3,60}[,(] ?\d{4}( ?[-–] ?\d{0,4})?\)?\.?$/u;

const LEFT_OUT = [
  [SCRIPTURE, 'a Scripture reference'],
  [FOR_PLAYERS, 'a note for players'],
  [FOOTER, "a page's footer"],
  [NAME_AND_YEARS, 'a credit that needs a label, such as Letra: or Música:'],
];

/** What a line is, if its form alone shows that it is to be left out. */
export const leftOutAs = text =>
  LEFT_OUT.find(([form]) => form.test(text))?.[1];

// A key may stand below these, and still above the lyrics.
const isHeadnote = text =>
  /^(\d+|I)\W*$/.test(text) || leftOutAs(text) || creditsIn(text).length > 0;

/**
 * Whether a comment is read as one of the hymn's lines. Converters take the "//"
 * that opens a repeat for the start of a comment, so one that closes it is sung.
 */
export const isHymnLine = comment =>
  /(?<!:)\/\//.test(comment) ||
  isDirection(comment) ||
  Boolean(labelOf(comment) ?? creditsIn(comment)[0]);

// "[C]" is a chord, except in a hymn that also has "[V1]".
const withLabelsSpelledOut = lines =>
  lines.some(({text}) => /^\[v\d*\]$/i.test(text))
    ? lines.map(line => ({...line, text: line.text && spelledOut(line.text)}))
    : lines;

// "[Sol]" may be an echo, so it is a chord only in a hymn that has a sure one.
function withoutChordsAmongWords(lines, report) {
  const first = lines.find(({text}) => text && hasInlineChord(text));
  if (!first) {
    return lines;
  }
  report.warn(first.origin, "this hymn's chords in brackets are left out");
  return lines.flatMap(line => {
    const text = line.text && withoutInlineChords(line.text);
    // A line of chords alone is not a blank line: it parts no stanzas.
    return line.text && !text ? [] : {...line, text};
  });
}

/** A hymn's lines as those that are `sung`, `creditPairs` and a `copyright`. */
export function sortOutLyrics(typed, report) {
  const lines = withoutChordsAmongWords(withLabelsSpelledOut(typed), report);
  const sung = [];
  const creditPairs = [];
  const notices = [];
  const chords = chordLines(
    lines.filter(({text}) => text && !isHeadnote(text)),
  );
  for (const line of lines) {
    const {text = '', origin} = line;
    const pairs = creditsIn(text);
    const what = leftOutAs(text);
    if (pairs.length > 0) {
      creditPairs.push(...pairs);
    } else if (COPYRIGHT.test(text)) {
      notices.push(text);
    } else if (what || chords.has(line)) {
      report.warn(
        origin,
        `"${text}" is left out as ${what ?? 'a key or chords'}`,
      );
    } else {
      sung.push(line);
    }
  }
  return {sung, creditPairs, copyright: notices.join(' ')};
}
