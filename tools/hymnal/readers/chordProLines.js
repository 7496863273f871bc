import {cleanLine} from '../cleanText.js';
import {chordSheet} from '../libraries.cjs';
import {chordsIn} from './chords.js';
import {isDirection} from './directions.js';
import {labelOf} from './labels.js';

// Bar lines, rests and the like, which stand between brackets as chords do.
const CHORD_SIGN = /^(N\.?C\.?|[^\p{L}]*)$/iu;

// The parser knows names such as "soc" and "meta" in lower case only.
const DIRECTIVE_NAME = /(?<!\\)\{ ?(meta[: ]+)?[^ :}]+/gi;

function lyricsOf(item, origin, report) {
  const {ChordLyricsPair, Comment} = chordSheet();
  if (item instanceof Comment) {
    // Only a "#" that starts a line starts a comment.
    return `#${item.content}`;
  }
  if (!(item instanceof ChordLyricsPair)) {
    report.warn(origin, 'a %{…} expression is left out');
    return '';
  }
  if (isDirection(item.chords)) {
    return `[${item.chords}]${item.lyrics ?? ''}`;
  }
  if (!CHORD_SIGN.test(item.chords) && !chordsIn(item.chords)) {
    report.warn(origin, `"[${item.chords}]" is left out as if it were a chord`);
  }
  return item.lyrics ?? '';
}

/**
 * What one line of ChordPro holds: directives as `{origin, name, value}`, and
 * lyrics without chords as `{origin, text}`. The parser is given a line at a
 * time, since it stops at the first mistake and slows down on long files.
 */
export function parseChordProLine(line, report) {
  const {text, origin} = line;
  if (!/[[{\\]/.test(text) || (/^\[[^\]]*\]:?$/.test(text) && labelOf(text))) {
    return [line];
  }

  const {ChordProParser, Tag} = chordSheet();
  const typed = text.replace(DIRECTIVE_NAME, name => name.toLowerCase());
  let items;
  try {
    items = new ChordProParser().parse(typed).lines.flatMap(each => each.items);
  } catch (error) {
    const column = error.location?.start.column ?? 1;
    report.problem(
      origin,
      `this is not valid ChordPro at column ${column}; is a [ or a { left open?`,
    );
    return [];
  }
  const lyrics = cleanLine(
    items
      .filter(item => !(item instanceof Tag))
      .map(item => lyricsOf(item, origin, report))
      .join(''),
  );
  const directives = items
    .filter(item => item instanceof Tag)
    .map(tag => ({
      origin,
      name: tag.name,
      value: cleanLine(tag.attributes.label ?? tag.value),
    }));
  const ends = ({name}) => name.startsWith('end_of_');
  return [
    ...directives.filter(directive => !ends(directive)),
    // A line of chords alone is not a blank line: it parts no stanzas.
    ...(/[\p{L}\d]/u.test(lyrics) ? [{origin, text: lyrics}] : []),
    ...directives.filter(ends),
  ];
}
