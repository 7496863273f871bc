import {cleanLine} from '../cleanText.js';
import {checkLimit} from '../limits.js';
import {arrangeParts} from './arrangeParts.js';
import {creditsIn, joinCredits} from './credits.js';
import {labelOf} from './labels.js';
import {hymnNumber, splitSongTitle} from './numberedTitle.js';
import {inVerseOrder, partsOf} from './verseOrder.js';
import {elementsAt, nameOf, readXml} from './xml.js';

const ROLES = new Map([
  ['music', 'composer'],
  ['arrangement', 'composer'],
  ['translation', 'translator'],
]);

const textOf = element => cleanLine(element.text);

const hasBreaks = node =>
  ['br', 'line'].includes(nameOf(node)) || node.children?.some(hasBreaks);

// Only <br/> ends a line, but a song with none at all was typed with newlines.
function lyricsOf(node, context) {
  const name = nameOf(node);
  if (node.type === 'text') {
    return context.usesBreaks ? node.text.replace(/\s+/g, ' ') : node.text;
  }
  if (name === 'comment') {
    context.warn(`the comment "${textOf(node)}" is left out`, node);
    return '';
  }
  const inner = (node.children ?? [])
    .map(child => lyricsOf(child, context))
    .join('');
  if (name === 'lines' && /^[2-9]$/.test(node.attributes.repeat)) {
    const marks = '/'.repeat(node.attributes.repeat);
    return `\n${marks}${inner.trim()}${marks}\n`;
  }
  return ['br', 'line', 'lines'].includes(name) ? `\n${inner}\n` : inner;
}

function readVerse(verse, context) {
  const lines = lyricsOf(verse, context)
    .split('\n')
    .map(cleanLine)
    .filter(Boolean);
  const name = verse.attributes.name?.trim().toLowerCase() ?? 'v';
  // Songs made for projection often spell out "Coro" or "Estrofa 2" in the verse.
  const label = labelOf(lines[0] ?? '');
  const words = label && [label.rest, ...lines.slice(1)].filter(Boolean);
  return words?.length > 0
    ? {name, lines: words, isChorus: label.kind === 'chorus'}
    : {name, lines};
}

// Spanish if the song has it, or else its first language.
function languageChoice(root, verses, warn) {
  const languageOf = ({attributes: {lang, translit}}) =>
    [lang ?? root.attributes['xml:lang'], translit]
      .filter(Boolean)
      .join(' as ')
      .toLowerCase();
  const languages = [...new Set(verses.map(languageOf))];
  const chosen =
    languages.find(each => /^(es|spa)(\W\w+)?$/.test(each)) ?? languages[0];
  const isChosen = element => languageOf(element) === chosen;
  const names = new Set(
    verses.filter(isChosen).map(verse => verse.attributes.name),
  );
  const isKept = verse =>
    isChosen(verse) ||
    (!verse.attributes.lang && !names.has(verse.attributes.name));
  const others = new Set(
    verses.filter(verse => !isKept(verse)).map(languageOf),
  );
  if (others.size > 0) {
    warn(
      `the verses in other languages are left out: ${[...others].map(each => each || 'unnamed').join(', ')}`,
      verses[0],
    );
  }
  return {
    verses: verses.filter(isKept),
    // Titles and themes with no language suit any.
    preferred(elements) {
      const fitting = [
        ...elements.filter(isChosen),
        ...elements.filter(each => !isChosen(each) && !each.attributes.lang),
      ];
      return (fitting.length > 0 ? fitting : elements)
        .map(textOf)
        .filter(Boolean);
    },
  };
}

/** An OpenLyrics file as a list of one draft hymn, or null for any other XML. */
export function readOpenLyrics(file, {encoding}, report) {
  const {root, placeOf} = readXml(file, encoding);
  if (nameOf(root) !== 'song') {
    return null;
  }
  const place = placeOf(root);
  const warn = (cause, node = root) => report.warn(placeOf(node), cause);
  const property = (...names) => elementsAt(root, 'properties', ...names);

  const written = elementsAt(root, 'lyrics')
    .flatMap(lyrics => lyrics.children)
    .filter(node => node.text?.trim());
  const [order] = property('verseOrder');
  const names = order?.text.toLowerCase().match(/[^\s,]+/g) ?? [];
  checkLimit('parts', Math.max(written.length, names.length), place);
  const elements = written.filter(node => nameOf(node) === 'verse');
  if (elements.length < written.length) {
    report.problem(place, 'its <lyrics> has text outside any <verse>');
  }

  const {verses, preferred} = languageChoice(root, elements, warn);
  const context = {warn, usesBreaks: elements.some(hasBreaks)};
  const read = verses
    .map(verse => readVerse(verse, context))
    .filter(verse => verse.lines.length > 0);
  const isExact = names.length > 0;
  const sung = isExact
    ? inVerseOrder(read, names, cause => warn(cause, order))
    : read;

  return [
    {
      place,
      ...splitSongTitle(preferred(property('titles', 'title'))[0] ?? ''),
      songbooks: property('songbooks', 'songbook')
        .filter(({attributes}) => attributes.entry?.trim())
        .map(({attributes: {name, entry}}) => ({
          name,
          number: hymnNumber(entry.trim()),
        })),
      ...arrangeParts(partsOf(sung), isExact),
      credits: joinCredits(
        property('authors', 'author').flatMap(author =>
          creditsIn(
            textOf(author),
            ROLES.get(author.attributes.type) ?? 'lyricist',
          ),
        ),
      ),
      copyright: property('copyright').map(textOf).join(' '),
      tags: preferred(property('themes', 'theme')),
    },
  ];
}
