// Lyrics of any shape in JSON, as the text that a person would have typed.
import {partition} from 'es-toolkit/array/partition';

import {refuse} from '../report.js';
import {kindNamed, spelledOut} from './labels.js';

// A line's end may be escaped twice, or be HTML.
const LINE_END = /\r\n?|(\\r)?\\n|<(\/?br ?\/?|\/div)> *\r?\n?/gi;
const STYLING = /<\/?(p|b|i|u|em|strong|span|font|div)\b[^<>]*>/gi;

// Under any other name, a list of short lines is the lines of one text.
const STANZAS = /^(stanzas|estrofas|verses|paragraphs|p[aá]rrafos|slides)$/i;
const LINES = /^l[ií]nea?s$/i;

const NAMES_OF_PART = ['kind', 'name', 'title', 'number', 'tags', 'lyrics'];

const singleSpaced = text => text.replace(/\n\s+/g, '\n');

const namesOf = items => items.map(({name}) => `"${name}"`).join(' and ');

const isChorus = ({name, field}) => (field || kindNamed(name)) === 'chorus';

const isWords = text => /\p{L}/u.test(text) && !kindNamed(text);

export const holdsWords = ({name, field, text, items}) =>
  (field === 'lyrics' || field === 'chorus' || kindNamed(name)) &&
  (items.length > 0 || isWords(text));

/** The `lyrics` and the `chorus` in a song, or in one of its parts. */
export function wordsIn({items, origin}, report) {
  const [choruses, others] = partition(items.filter(holdsWords), isChorus);
  const rivals = others.filter(item => item.field === 'lyrics');
  // "estrofa1" and "estrofa2" are one field.
  if (new Set(rivals.map(({name}) => name.replace(/\d/g, ''))).size > 1) {
    refuse(origin, `${namesOf(rivals)} could each be the lyrics; rename one`);
  }
  if (choruses.length > 1) {
    report.warn(origin, `${namesOf(choruses)} are joined as one chorus`);
  }
  const [lyrics, chorus] = [others, choruses].map(group =>
    group.map(item => asText(item, report)).join('\n\n'),
  );
  choruses.forEach(item => (item.readAs = 'chorus'));
  return {lyrics, chorus: singleSpaced(chorus).trim()};
}

// A part says that it is the chorus by `"tipo": "coro"`, or by `"coro": true`.
function labelIn(item, report) {
  const {field, text, origin} = item;
  const name = isChorus(item) && text === '1' ? 'Coro' : text;
  const isName = NAMES_OF_PART.includes(field);
  if (kindNamed(name) && (isName || isChorus(item))) {
    item.readAs = 'label';
    return kindNamed(name) === 'chorus' ? spelledOut(name) : [];
  }
  if (isName && name && !holdsWords(item)) {
    report.warn(origin, `the part's name "${name}" is left out`);
  }
  return [];
}

function asText(entry, report) {
  const {name, type, items} = entry;
  if (type === 'object') {
    const {lyrics, chorus} = wordsIn(entry, report);
    const [label] = items.flatMap(item => labelIn(item, report));
    const text = label ? `${label}\n${singleSpaced(lyrics)}` : lyrics;
    return chorus ? `${text}\n\nCoro\n${chorus}` : text;
  }
  if (type !== 'array') {
    entry.readAs = 'lyrics';
    const text = entry.text.replace(LINE_END, '\n').replace(/<\/p>/gi, '\n\n');
    return text.replace(STYLING, '').trim();
  }
  const texts = items.map(item => asText(item, report));
  if (STANZAS.test(name)) {
    return texts.map(singleSpaced).join('\n\n');
  }
  const isFlat = LINES.test(name) || items.every(item => !item.items.length);
  const isLines = isFlat && !texts.some(text => /\n|^.{100}/.test(text));
  return texts.join(isLines ? '\n' : '\n\n');
}
