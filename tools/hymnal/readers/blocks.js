import {fold} from '../../../logic/fold.js';
import {STANZA_NUMBER} from '../cleanText.js';
import {labelOf, romanNumber} from './labels.js';

const MARKER = /^@(\p{L}*):? ?(.*)$/u;

// After a line's words, this only says that the chorus comes next.
const CHORUS_CUE = / [([](coro|estribillo)[)\]]$/i;

const MARKER_KINDS = new Map([
  ['coro', 'chorus'],
  ['tags', 'tags'],
]);

// "(2)", "[2]", "-2-", "2:", "2º", "2-", "II." or a "2" before words, unlike "1 día".
const LOOSE_NUMBER =
  /^(?!1 \p{Ll})(?:[([-] ?(\d{1,2}) ?[)\]-]|(\d{1,2})(?:\.?[ºª°]\.?|[:-](?!\d)| (?=\D))|([IVX]+)(?:\.-?|[):]| [-–—]|$)) ?/u;

// Lyrics can start so too. These count only in a run from the first stanza.
function looseOpening(text, expected) {
  const [typed, enclosed, digits, roman] = LOOSE_NUMBER.exec(text) ?? [];
  const number = romanNumber(roman) ?? Number(enclosed ?? digits);
  return number === expected
    ? {kind: 'stanza', number, rest: text.slice(typed.length)}
    : undefined;
}

// What a line opens, if anything, and the text that is left on it.
function openingOf({text, place}, report) {
  const [typed = '', number] = STANZA_NUMBER.exec(text) ?? [];
  const rest = text.slice(typed.length);
  // A marker outranks a number, which editors add to every block unasked.
  const [, marker, afterMarker] = MARKER.exec(rest) ?? [];
  if (marker === undefined) {
    const stanza = number && {kind: 'stanza', number: Number(number)};
    return labelOf(rest) ?? {rest, ...stanza};
  }
  const kind = MARKER_KINDS.get(fold(marker));
  if (!kind) {
    report.problem(place, `"@${marker}" is not a marker; use @CORO or @TAGS`);
  }
  return {rest: afterMarker, kind: kind ?? 'other'};
}

/** Tells a hymn's choruses apart by their labels. A plain "Coro" is the first. */
export const chorusName = ({isFinal, number = 1}) =>
  isFinal ? 'final' : number;

/**
 * Groups a hymn's lines as `{kind, number, place, lines}`, with no `kind` where
 * nothing announces one. A line has a `text`, or else `opens` or `closes` a block.
 */
export function blocksOf(lines, report) {
  const blocks = [];
  const written = new Set();
  let open = null;
  let looseNumbers = 0;
  // A label may stand apart from its text, unless it recalls an earlier chorus.
  const awaitsText = () =>
    open?.lines.length === 0 &&
    !(open.kind === 'chorus' && written.has(chorusName(open)));

  for (const line of lines) {
    if (!line.text && !line.opens) {
      open = !line.closes && awaitsText() ? open : null;
      continue;
    }
    const strict = line.opens ?? openingOf(line, report);
    const loose =
      !strict.kind &&
      (!open || looseNumbers > 0) &&
      looseOpening(line.text, looseNumbers + 1);
    looseNumbers += loose ? 1 : 0;
    const {rest, times, ...opening} = loose || strict;
    if (times) {
      report.warn(line.place, `the direction "${times.trim()}" is left out`);
    }
    const isLabelledTwice =
      open?.lines.length === 0 && open.kind === opening.kind && !open.number;
    if (isLabelledTwice) {
      open.number = opening.number;
      open.isFinal ||= opening.isFinal;
    } else if (opening.kind || !open) {
      open = {...opening, place: line.place, lines: []};
      blocks.push(open);
    }
    if (rest) {
      open.lines.push(written.size > 0 ? rest.replace(CHORUS_CUE, '') : rest);
      if (open.kind === 'chorus') {
        written.add(chorusName(open));
      }
    }
  }
  return blocks;
}
