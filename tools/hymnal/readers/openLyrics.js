import {cleanLine} from '../cleanText.js';
import {checkLimit} from '../limits.js';
import {rolesOf} from './credits.js';
import {isHymnLine} from './notLyrics.js';
import {songOf} from './songFields.js';
import {readVerses} from './verses.js';
import {elementsAt, nameOf, readXml} from './xml.js';

const textOf = element => cleanLine(element.text);

const leftOut = comment => `the comment "${textOf(comment)}" is left out`;

const hasBreaks = node =>
  ['br', 'line'].includes(nameOf(node)) || node.children?.some(hasBreaks);

// Only <br/> ends a line, but a song with none at all was typed with newlines.
function lyricsOf(node, context) {
  const name = nameOf(node);
  if (node.type === 'text') {
    return context.usesBreaks ? node.text.replace(/\s+/g, ' ') : node.text;
  }
  if (name === 'comment' && isHymnLine(textOf(node))) {
    return `\n${textOf(node)}\n`;
  }
  if (name === 'comment') {
    context.warn(leftOut(node), node);
    return '';
  }
  const inner = (node.children ?? [])
    .map(child => lyricsOf(child, context))
    .join('');
  if (name === 'lines' && /^[2-9]$/.test(node.attributes.repeat)) {
    const marks = '/'.repeat(node.attributes.repeat);
    return `\n${marks}${inner.trim()}${marks}\n`;
  }
  // OpenLP writes a forced break as a formatting tag.
  const shape = name === 'tag' ? node.attributes.name : name;
  return ['br', 'line', 'lines'].includes(shape) ? `\n${inner}\n` : inner;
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
  const others = verses.filter(verse => !isKept(verse)).map(languageOf);
  if (others.length > 0) {
    const list = [...new Set(others)].map(each => each || 'unnamed').join(', ');
    warn(`the verses in other languages are left out: ${list}`, verses[0]);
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
  const {root, originOf} = readXml(file, encoding);
  if (nameOf(root) !== 'song') {
    return null;
  }
  const origin = originOf(root);
  const warn = (cause, node) => report.warn(originOf(node), cause);
  const property = (...names) => elementsAt(root, 'properties', ...names);

  const written = elementsAt(root, 'lyrics')
    .flatMap(lyrics => lyrics.children)
    .filter(node => node.text?.trim());
  const [order] = property('verseOrder');
  const names = order?.text.toLowerCase().match(/[^\s,]+/g) ?? [];
  checkLimit('parts', Math.max(written.length, names.length), origin);
  const elements = written.filter(node => nameOf(node) === 'verse');
  const comments = written.filter(node => nameOf(node) === 'comment');
  comments.forEach(node => warn(leftOut(node), node));
  if (elements.length + comments.length < written.length) {
    report.problem(origin, 'its <lyrics> has text outside any <verse>');
  }

  const {verses, preferred} = languageChoice(root, elements, warn);
  const context = {warn, usesBreaks: elements.some(hasBreaks)};
  const body = readVerses(
    verses.map(verse => ({
      name: verse.attributes.name?.trim().toLowerCase() ?? 'v',
      origin: originOf(verse),
      text: lyricsOf(verse, context),
    })),
    report,
    names.length > 0 && {names, origin: originOf(order)},
  );
  const fields = [
    {field: 'title', value: preferred(property('titles', 'title'))[0]},
    {field: 'copyright', value: property('copyright').map(textOf).join(' ')},
    ...property('authors', 'author').map(author => ({
      field: rolesOf(author.attributes.type ?? '')?.[0] ?? 'lyricist',
      value: textOf(author),
    })),
    ...property('songbooks', 'songbook').map(({attributes}) => ({
      field: 'number',
      value: attributes.entry?.trim(),
      songbook: attributes.name,
    })),
  ];
  const tags = [...preferred(property('themes', 'theme')), ...body.tags];
  return [songOf(origin, fields, {...body, tags})];
}
