import {fold} from '../../../logic/fold.js';
import {nameInWords} from '../files.js';
import {createReport} from '../report.js';
import {chordsIn} from './chords.js';
import {isDirection} from './directions.js';
import {findHeadings} from './headings.js';
import {romanNumber} from './labels.js';
import {readMarkdown} from './markdown.js';
import {isHymnLine} from './notLyrics.js';
import {isSpacing, isUpperCase, numberedLines} from './numberedLines.js';
import {readPlainText, readTypedBody} from './plainText.js';
import {fieldNamed, songOf, titleIn} from './songFields.js';

const FIELD = /^(?:#+ ?)?(\p{L}+)(?: ?: ?(.+)| (\d+))$/u;

// Stanza numbers pass for headings too, but stand alone only if double-spaced.
function holdsSeveralHymns(lines) {
  const isSingleSpaced = lines.some(
    ({text}, at) => text && lines[at + 1]?.text,
  );
  const sure = findHeadings(lines, createReport()).filter(
    ({number, isMarked, standsAlone, hasTitleBelow, hasText}) =>
      number &&
      (isMarked ||
        (isSingleSpaced && standsAlone && hasText && !hasTitleBelow)),
  );
  return sure.length > 1;
}

// The `{title, number, titleIndex}` that a file opens with, unless it goes
// straight to the lyrics. `statedTitle` is the one in its front matter.
function headingOf(lines, statedTitle) {
  const index = lines.findIndex(line => !isSpacing(line));
  const [{text = ''} = {}, below = {text: ''}] = lines.slice(index);
  const standsOut = isUpperCase(text) && !isUpperCase(below.text);
  const [numbered] = numberedLines(lines);
  if (numbered?.index === index && !numbered.isLabel) {
    const {number, title, isMarked, standsAlone} = numbered;
    const isSetApart =
      title && (standsAlone || numbered.hasTitleBelow || standsOut);
    const isLyrics = number === 1 || /^\p{Ll}/u.test(title ?? '');
    return isMarked || isSetApart || !isLyrics ? numbered : undefined;
  }
  const isSetApart =
    isSpacing(below) ||
    standsOut ||
    (numbered?.index === index + 1 && numbered.number === 1);
  const isTitle = statedTitle
    ? fold(text) === fold(statedTitle)
    : !isHymnLine(text) &&
      !isDirection(`${text}:`) &&
      !romanNumber(fold(text)) &&
      !chordsIn(text)?.isSure;
  return isSetApart && isTitle ? {title: text, titleIndex: index} : undefined;
}

// "Título: La barca" or "Himno 12", typed among the lines, as `{field, value}`.
function typedField({text}) {
  const [, name = '', words, value = words] = FIELD.exec(text) ?? [];
  const field = name && fieldNamed(name);
  const isNumber = field === 'number' && /^\d+$/.test(value);
  return field === 'title' || isNumber ? {field, value} : undefined;
}

/** A text or Markdown file from a folder of hymns, as a list of draft hymns. */
export function readTextSong(file, options, report) {
  const typed = readMarkdown(file, options.encoding, true);
  if (holdsSeveralHymns(typed.lines)) {
    return readPlainText(file, options, report).hymns;
  }
  const fields = [
    ...typed.fields,
    ...typed.lines.map(typedField).filter(Boolean),
  ];
  const lines = typed.lines.map(line => (typedField(line) ? {text: ''} : line));
  const stated = titleIn(fields);
  const {index, titleIndex = -1, ...heading} = headingOf(lines, stated) ?? {};
  // Whether "40 días" starts with the hymn's number is for the whole book to say.
  const mayBeTitle = index === titleIndex && !heading.mark && !heading.saysHymn;
  const {title, number = ''} =
    mayBeTitle && heading.title && heading.number && !stated
      ? {title: lines[index].text.replace(/^#+ ?/, '')}
      : heading;
  // Only a blank line or capitals set such a title apart, as they may a sung line.
  const named = fold(nameInWords(file)).replace(/^\D*\d+ ?/, '');
  const isGuess = title && index === undefined && !stated;
  const origin = {file, line: 1};
  if (isGuess && named.includes(' ') && named !== fold(title)) {
    report.warn(origin, `"${title}" is read as the title; is it sung?`);
  }
  fields.push(
    {field: 'number', value: `${number}`},
    {field: 'title', value: title},
  );
  const body = readTypedBody(lines.slice(titleIndex + 1), report);
  return [songOf(origin, fields, body)];
}
