import {hymnProblems} from '../../../logic/bookValidation.js';
import {cleanLine} from '../cleanText.js';
import {linesAt} from '../files.js';
import {rolesOf} from './credits.js';
import {itemFor, valueOf} from './jsonFile.js';
import {wordsIn} from './jsonLyrics.js';
import {readTypedBody} from './plainText.js';
import {ROLES, songOf} from './songFields.js';

const DETAILS = [...ROLES, 'artist', 'tags', 'copyright'];
const RECORD_FIELDS = ['chorusFirst', 'chorusAfter', 'firstLine', 'audioKey'];

// What "categoria" or "musica" may hold that is no name.
const ID_OR_FILE = /^\P{L}*$|^https?:|\.(mp3|midi?|m4a|ogg|wav|pdf)$/iu;

export const titleOf = song =>
  itemFor(song, 'title') ?? itemFor(song, 'name') ?? itemFor(song, 'key');

// The credits, themes and notices under an entry, each as `[entry, field]`.
function detailsIn(entry, field) {
  const {text, items} = entry;
  if (DETAILS.includes(field) && !ID_OR_FILE.test(text)) {
    return [[entry, field]];
  }
  const roleIn = words => ROLES.includes(field) && rolesOf(words)?.[0];
  // As in {"nombre": "…", "tipo": "música"}.
  const meant = roleIn(itemFor(entry, 'kind')?.text ?? '') || field;
  return (field === 'lyrics' ? [] : items).flatMap(item => {
    const isName = !item.name || item.field === 'name';
    return detailsIn(item, isName ? meant : roleIn(item.name) || item.field);
  });
}

function linesIn(song, report) {
  const {lyrics, chorus} = wordsIn(song, report);
  const lines = linesAt(song.origin, lyrics);
  // Beside a chorus field, a lone "Coro" recalls it, and heads no stanza below.
  return chorus
    ? [
        ...lines.map(line => (line.text ? line : {closes: true})),
        {...lines[0], text: 'Coro', opens: {kind: 'chorus', isApart: true}},
        ...linesAt(song.origin, chorus),
      ]
    : lines;
}

/** A song's entry as a draft hymn. */
export function readJsonSong(song, report) {
  const {items, origin} = song;
  const lines = linesIn(song, report);
  const fields = [
    [itemFor(song, 'number'), 'number'],
    [titleOf(song), 'title'],
    ...detailsIn(song),
  ].map(([entry = {}, field]) => {
    entry.readAs = field;
    return {field, value: cleanLine(entry.text)};
  });
  const given = {};
  for (const item of items.filter(({name}) => RECORD_FIELDS.includes(name))) {
    item.readAs = item.name;
    given[item.name] = valueOf(item);
  }
  const record = valueOf(song);
  // The importer's own output has been read once, and must not change.
  return hymnProblems(record).length === 0
    ? {...record, tags: [], copyright: '', origin}
    : {...given, ...songOf(origin, fields, readTypedBody(lines, report))};
}
