// OpenLyrics names verses "v1", "c" and so on, and the pieces of one "v1a", "v1b".
import {groupBy} from '../groupBy.js';

const CHORUS = /^(c|coro|chorus|estribillo|refrain) ?\d*$/;

// Programs disagree on whether a lone chorus is "c" or "c1".
const wholeOf = name =>
  name.replace(/^([a-z]\d*)[a-z]$/, '$1').replace(/^([a-z])1$/, '$1');

const isPiece = name => /^[a-z]\d*[a-z]$/.test(name);

/** The `{name, lines}` verses in the order of `names`, then any that it omits. */
export function inVerseOrder(verses, names, warn) {
  const byName = groupBy(verses, verse => verse.name);
  const byWhole = groupBy(verses, verse => wholeOf(verse.name));
  const mentions = groupBy([...names.keys()], index => names[index]);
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

/** Verses as the parts that arrangeParts takes, with split verses joined. */
export function partsOf(verses) {
  const parts = [];
  verses.forEach(({name, lines, isChorus}, index) => {
    const before = verses[index - 1]?.name ?? '';
    if (isPiece(name) && wholeOf(before) === wholeOf(name) && before < name) {
      parts.at(-1).lines = parts.at(-1).lines.concat(lines);
    } else {
      parts.push({
        kind: isChorus || CHORUS.test(wholeOf(name)) ? 'chorus' : 'stanza',
        lines,
      });
    }
  });
  return parts;
}
