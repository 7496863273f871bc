// What people type among a hymn's lines that nobody sings.
import {creditsIn} from './credits.js';

const COPYRIGHT = /^(©|copyright |\(c\) \d{4})/i;
const SCRIPTURE = /^\(?([123] ?)?\p{L}+\.? \d+:\d[\d,;:\-– ]*\)?\.?$/u;
const CHORD = String.raw`[A-G][#b]?(m|maj|dim|aug|sus|add)?\d*(/[A-G][#b]?)?`;
// "A" and "E" are also words.
const CHORDS = new RegExp(`^(?![AE]$)${CHORD}( ${CHORD})*$`);
const KEY = /^(tono|tonalidad|comp[aá]s) ?:/i;

const LEFT_OUT = [
  [SCRIPTURE, 'a Scripture reference'],
  [CHORDS, 'chords'],
  [KEY, 'a note for players'],
];

const LIKE_CREDIT =
  /^(letra|m[uú]sica|tonada|autora?|trad|arr)( ?:$|\.? (de )?(?=\S))/i;

function checkForCredit({text, place}, report) {
  const [label] = LIKE_CREDIT.exec(text) ?? [];
  if (label && /^(\p{Lu}|$)/u.test(text.slice(label.length))) {
    report.warn(
      place,
      `"${text}" is kept as lyrics; write a credit like "Música: Nombre"`,
    );
  }
}

/** A hymn's lines as those that are `sung`, `creditPairs` and a `copyright`. */
export function sortOutLyrics(lines, report) {
  const sung = [];
  const creditPairs = [];
  const notices = [];
  for (const line of lines) {
    const {text = '', place} = line;
    const pairs = creditsIn(text);
    const [, what] = LEFT_OUT.find(([form]) => form.test(text)) ?? [];
    if (pairs.length > 0) {
      creditPairs.push(...pairs);
    } else if (COPYRIGHT.test(text)) {
      notices.push(text);
    } else if (what) {
      report.warn(place, `"${text}" is left out as ${what}`);
    } else {
      checkForCredit(line, report);
      sung.push(line);
    }
  }
  return {sung, creditPairs, copyright: notices.join(' ')};
}
