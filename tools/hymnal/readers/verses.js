// OpenLyrics names verses "v1", "c" and so on, and the pieces of one "v1a", "v1b".
import {linesAt} from '../files.js';
import {checkLimit} from '../limits.js';
import {withDirection} from './blocks.js';
import {readHymnBody} from './hymnBody.js';
import {kindNamed, labelOf} from './labels.js';

// Programs disagree on whether a lone chorus is "c" or "c1".
const wholeOf = name =>
  name.replace(/^([a-z]\d*)[a-z]$/, '$1').replace(/^([a-z])1$/, '$1');

const isPiece = name => /^[a-z]\d*[a-z]$/.test(name);

// The verses in the order of `names`, then any that it omits.
function inVerseOrder(verses, names, warn) {
  const byName = Map.groupBy(verses, verse => verse.name);
  const byWhole = Map.groupBy(verses, verse => wholeOf(verse.name));
  const mentions = Map.groupBy([...names.keys()], index => names[index]);
  const ordered = names.flatMap((name, index) => {
    const found =
      byName.get(name) ?? (!isPiece(name) && byWhole.get(wholeOf(name)));
    if (!found) {
      warn(`verseOrder names "${name}", and there is no such verse`);
      return [];
    }
    // Some exports call every stanza "v", and then mean the next one each time.
    const turns = mentions.get(name);
    return byName.get(name)?.length === turns.length
      ? found[turns.indexOf(index)]
      : found;
  });
  const sung = new Set(ordered);
  const omitted = verses.filter(verse => !sung.has(verse));
  omitted.forEach(({name}) =>
    warn(`verseOrder omits "${name}", which is put last`),
  );
  return [...ordered, ...omitted];
}

function withPiecesJoined(blocks) {
  const joined = [];
  blocks.forEach((block, index) => {
    const {name} = block.verse;
    const before = blocks[index - 1]?.verse.name ?? '';
    const goesOn =
      isPiece(name) && wholeOf(before) === wholeOf(name) && before < name;
    const last = joined.at(-1);
    if (goesOn && (block.kind ?? last.kind) === last.kind) {
      last.lines = last.lines.concat(withDirection(block).lines);
    } else {
      joined.push({...block});
    }
  });
  return joined;
}

const isChorus = ({name}) => kindNamed(wholeOf(name)) === 'chorus';

function linesOf(verse, index, verses) {
  const {text, origin} = verse;
  checkLimit('blockLength', text.length, origin);
  const opening = isChorus(verse) ? [{opens: {kind: 'chorus'}, origin}] : [];
  const lines = linesAt(origin, text).filter(line => line.text);
  // A verse that is only "CORO:" heads the next, unless the chorus has a verse.
  const closes = !labelOf(text.trim()) || verses.some(isChorus);
  return [...opening, ...lines, {closes}].map(line => ({...line, verse}));
}

/**
 * As readHymnBody, for a song that comes in `{name, origin, text}` verses. Its
 * `order`, if it has one, is `{names, origin}`.
 */
export function readVerses(verses, report, order) {
  return readHymnBody(verses.flatMap(linesOf), report, written => {
    const blocks = written.filter(block => block.lines[0] ?? block.direction);
    if (!order) {
      return {blocks: withPiecesJoined(blocks)};
    }
    const byVerse = Map.groupBy(blocks, block => block.verse);
    const sung = inVerseOrder([...byVerse.keys()], order.names, cause =>
      report.warn(order.origin, cause),
    );
    // An order cannot arrange the stanzas and choruses typed inside one verse.
    const isExact =
      byVerse.size === blocks.length &&
      written.every(({kind, lines}) => kind !== 'chorus' || lines.length > 0);
    const inTurn = isExact ? sung : [...new Set(sung)];
    return {
      blocks: withPiecesJoined(inTurn.flatMap(verse => byVerse.get(verse))),
      isExact,
    };
  });
}
