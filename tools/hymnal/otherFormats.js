// Formats that people bring and the importer does not read.
import {maxBy} from 'es-toolkit/array/maxBy';

import {headOf} from './files.js';
import {refuse} from './report.js';

const AS_TEXT = 'save it as plain text (.txt), and import that';
const THROUGH_OPENLP =
  'open the songs in OpenLP, export them as OpenLyrics, and import that folder';
const AS_JSON =
  'export the songs as one JSON list, each with its number, title and lyrics';

// Each with its name, the way forward, its extensions, and how such a file starts.
const FORMATS = [
  ['Word', AS_TEXT, /\.docx?$/i],
  ['OpenDocument', AS_TEXT, /\.od[tp]$/i],
  ['RTF', AS_TEXT, /\.rtf$/i, /^\{\\rtf/],
  ['PDF', AS_TEXT, /\.pdf$/i, /^%PDF-/],
  ['PowerPoint', AS_TEXT, /\.pp[st]x?$/i],
  ['HTML', AS_TEXT, /\.html?$/i],
  ['YAML', AS_JSON, /\.ya?ml$/i],
  ['a spreadsheet', AS_JSON, /\.(xlsx?|ods|[ct]sv)$/i],
  ['a database', AS_JSON, /\.(sql|sqlite3?|db3?)$/i, /^SQLite format/],
  [
    'source code',
    AS_JSON,
    /\.([cm]?[jt]sx?|dart|kt|java|swift|py|php|cs|rb)$/i,
  ],
  ['an archive', 'unpack it first', /\.(zip|rar|7z|t?gz)$/i],
  ['OpenSong', THROUGH_OPENLP, /\.opensong$/i, /<song>\s*<(title|lyrics)\b/],
  // Only a folder's files get here, since one JSON file is read as a book.
  ['a folder of JSON', AS_JSON, /\.json$/i],
];

function formatOf(file) {
  const head = headOf(file);
  return FORMATS.find(
    ([, , named, start]) => named.test(file) || start?.test(head),
  );
}

/** Refuses a source in one of these formats: of a folder's `files`, the commonest. */
export function checkFormat(source, files = [source]) {
  const formats = files.map(formatOf).filter(Boolean);
  const found = Map.groupBy(formats, format => format);
  if (found.size > 0) {
    const [[name, advice]] = maxBy([...found], ([, group]) => group.length);
    refuse({file: source}, `the importer does not read ${name}; ${advice}`);
  }
}
