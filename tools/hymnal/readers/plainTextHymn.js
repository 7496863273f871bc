import {fold} from '../../../logic/fold.js';
import {STANZA_NUMBER} from '../cleanText.js';
import {arrangeParts} from './arrangeParts.js';

const DIVIDER = /^\*{3,}$/;
const MARKER = /^@(\p{L}*):? ?(.*)$/u;
const LABELLED = /^(\p{L}+): ?(.+)$/u;

const MARKER_KINDS = new Map([
  ['coro', 'chorus'],
  ['tags', 'tags'],
]);

const CREDIT_ROLES = new Map([
  ['letra', 'lyricist'],
  ['musica', 'composer'],
  ['traduccion', 'translator'],
  ['tonada', 'tune'],
]);

// What a line opens, if anything, and the text that is left on it.
function openingOf({text, place}, report) {
  const [typed = '', number] = STANZA_NUMBER.exec(text) ?? [];
  const rest = text.slice(typed.length);
  // A marker outranks a number, which editors add to every block unasked.
  const [, marker, afterMarker] = MARKER.exec(rest) ?? [];
  if (marker === undefined) {
    return {rest, ...(number && {kind: 'stanza', number: Number(number)})};
  }
  const kind = MARKER_KINDS.get(fold(marker));
  if (!kind) {
    report.problem(place, `"@${marker}" is not a marker; use @CORO or @TAGS`);
  }
  return {rest: afterMarker, kind};
}

function blocksOf(lines, report) {
  // Where dividers part the blocks, a blank line is only spacing inside one.
  const hasDividers = lines.some(line => DIVIDER.test(line.text));
  const blocks = [];
  let open = null;
  for (const line of lines) {
    if (
      DIVIDER.test(line.text) ||
      (!line.text && !hasDividers && open?.lines.length)
    ) {
      open = null;
    } else if (line.text) {
      const {kind, number, rest} = openingOf(line, report);
      if (kind || !open) {
        open = {kind: kind ?? 'stanza', number, place: line.place, lines: []};
        blocks.push(open);
      }
      if (rest) {
        open.lines.push(rest);
      }
    }
  }
  return blocks;
}

function takeCredits(lines) {
  const credits = {};
  const others = lines.filter(({text}) => {
    const [, label = '', name] = LABELLED.exec(text) ?? [];
    const role = CREDIT_ROLES.get(fold(label));
    if (role) {
      credits[role] = credits[role] ? `${credits[role]}; ${name}` : name;
    }
    return !role;
  });
  return {credits, others};
}

// The app numbers stanzas itself, so a skipped number may hide a missing stanza.
function checkNumbering(stanzas, report) {
  const position = stanzas.findIndex(
    ({number}, index) => number !== undefined && number !== index + 1,
  );
  if (position >= 0) {
    const {place, number} = stanzas[position];
    report.warn(place, `stanza ${number} will be shown as ${position + 1}`);
  }
}

/** The lyrics, credits and tags in the `{text, place}` lines under a heading. */
export function readHymnBody(lines, report) {
  const {credits, others} = takeCredits(lines);
  const blocks = blocksOf(others, report);
  const ofKind = kind => blocks.filter(block => block.kind === kind);
  const parts = blocks.filter(block => block.kind !== 'tags');

  parts
    .filter(part => part.lines.length === 0)
    .forEach(part => report.problem(part.place, `this ${part.kind} is empty`));
  checkNumbering(ofKind('stanza'), report);

  return {
    ...arrangeParts(parts.filter(part => part.lines.length > 0)),
    credits,
    tags: ofKind('tags')
      .flatMap(block => block.lines.flatMap(line => line.split(',')))
      .filter(fold),
  };
}
