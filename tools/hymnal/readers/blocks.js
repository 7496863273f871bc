import {fold} from '../../../logic/fold.js';
import {inBrackets, isDirection, isRepeat} from './directions.js';
import {labelOf, romanNumber} from './labels.js';

const MARKER = /^@([^ :]*):? ?(.*)$/;

// After a line's words, this only says that the chorus comes next.
const CHORUS_CUE = / [([](coro|estribillo)[)\]]$/i;

const MARKER_KINDS = new Map([
  ['tags', 'tags'],
  ['authors', 'lyricist'],
]);

// A stanza's typed number: "1)", "1.", "1.-", "1 - " or a "1" on its own.
const STANZA_NUMBER = /^(\d{1,2})(?:\)|\.-?(?!\d)| ?[-–—] |$) ?/;

// "(2)", "[2]", "-2-", "2:", "2º", "2-", "II." or a "2" before words, unlike "1 día".
const LOOSE_NUMBER =
  /^(?!1 \p{Ll})(?:[([-] ?(\d{1,2}|[IVX]+) ?[)\]-]|(\d{1,2})(?:\.?[ºª°]\.?|[:-](?!\d)| (?=\D))|([IVX]+)(?:\.-?|[):]| ?[-–—]|$)) ?/u;

// Lyrics can start so too, so a number counts only in its turn: in a run from the
// first stanza, or at the head of the block that would be that stanza anyway.
function looseOpening(text, {run, next, startsBlock}) {
  const [typed, ...forms] = LOOSE_NUMBER.exec(text) ?? [];
  if (!typed || isRepeat(text)) {
    return undefined;
  }
  const numeral = forms.find(Boolean);
  const number = romanNumber(numeral) ?? Number(numeral);
  const rest = text.slice(typed.length);
  const counts =
    (number === run + 1 && (startsBlock || run > 0)) ||
    (number === next && startsBlock && !/^\p{Ll}/u.test(rest)) ||
    // Unlike "I" or "V", "II" cannot be a word or an initial.
    (romanNumber(numeral) && numeral.length > 1);
  return counts ? {kind: 'stanza', number, rest} : undefined;
}

// What a line opens, if anything, and the text that is left on it.
function openingOf({text, origin}, report) {
  const [typed = '', number] = STANZA_NUMBER.exec(text) ?? [];
  const rest = text.slice(typed.length);
  // A marker outranks a number, which editors add to every block unasked.
  const [, marker, afterMarker] = MARKER.exec(rest) ?? [];
  const label = labelOf(rest);
  if (label || marker === undefined) {
    const stanza = number && {kind: 'stanza', number: Number(number)};
    return label ?? {rest, ...stanza};
  }
  const opening = labelOf(marker) ?? {kind: MARKER_KINDS.get(fold(marker))};
  if (!opening.kind) {
    report.warn(origin, `the unknown marker "@${marker}" is left out`);
  }
  return {...opening, rest: afterMarker};
}

/** Tells a hymn's choruses apart by their labels. A plain "Coro" is the first. */
export const chorusName = ({isFinal, number = 1}) =>
  isFinal ? 'final' : number;

/** A block with its opening direction, if it has one, as its first line. */
export const withDirection = ({direction, ...block}) =>
  direction
    ? {...block, lines: [inBrackets(direction), ...block.lines]}
    : block;

/**
 * Groups a hymn's lines as `{kind, number, direction, origin, verse, lines}`, with
 * no `kind` where nothing announces one. A line has a `text`, or else `opens` or
 * `closes` a block. A block has the `origin` and `verse` of its first line.
 */
export function blocksOf(lines, report) {
  const blocks = [];
  const written = new Set();
  let open = null;
  let run = 0;
  let next = 1;
  // A label may stand apart from its text, unless it recalls an earlier chorus.
  const awaitsText = () =>
    open?.lines.length === 0 &&
    !(open.kind === 'chorus' && written.has(chorusName(open)));

  function addText(text) {
    const isFirst = open.lines.length === 0;
    if (!isDirection(text)) {
      open.lines.push(written.size > 0 ? text.replace(CHORUS_CUE, '') : text);
    } else if (isFirst && !open.direction) {
      // It is held apart, since the block still has no words of its own.
      open.direction = text;
      return;
    } else {
      open.lines.push(inBrackets(text));
    }
    if (open.kind === 'chorus') {
      written.add(chorusName(open));
    } else if (isFirst) {
      next = (open.number ?? next) + 1;
    }
  }

  for (const line of lines) {
    const {text, origin, verse} = line;
    if (!text && !line.opens) {
      open = !line.closes && awaitsText() ? open : null;
      continue;
    }
    if (!open && text && blocks.at(-1)?.lines[0] && isRepeat(text)) {
      blocks.at(-1).lines.push(inBrackets(text));
      continue;
    }
    const isEmpty = open?.lines.length === 0;
    const strict = line.opens ?? openingOf(line, report);
    const startsBlock = !open || (isEmpty && open.kind !== 'chorus');
    const loose = !strict.kind && looseOpening(text, {run, next, startsBlock});
    run = loose ? loose.number : run;
    const {rest, ...opening} = loose || strict;
    if (isEmpty && !open.number && (!open.kind || open.kind === opening.kind)) {
      Object.assign(open, opening, {isFinal: open.isFinal || opening.isFinal});
    } else if (opening.kind || !open) {
      open = {...opening, origin, verse, lines: []};
      blocks.push(open);
    }
    if (rest) {
      addText(rest);
    }
  }
  return blocks;
}
