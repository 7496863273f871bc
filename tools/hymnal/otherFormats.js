// Formats that people bring and the importer does not read.
import {headOf} from './files.js';

const AS_TEXT = 'save it as plain text (.txt), and import that';
const THROUGH_OPENLP =
  'open the songs in OpenLP, export them as OpenLyrics, and import that folder';
const AS_JSON =
  'convert it to one JSON list of hymns, each with number, title and stanzas';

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
  ['a database', AS_JSON, /\.(sql|sqlite3?|db)$/i],
  ['an archive', 'unpack it first', /\.(zip|rar|7z|t?gz)$/i],
  ['OpenSong', THROUGH_OPENLP, /\.opensong$/i, /<song>\s*<(title|lyrics)\b/],
  // Only a folder's files get here, since one JSON file is read as a book.
  ['a folder of JSON', AS_JSON, /\.json$/i],
];

/** Why a file cannot be read and what to do, if its format is known. */
export function formatRefusal(file) {
  const head = headOf(file);
  const [name, advice] =
    FORMATS.find(
      ([, , named, start]) => named.test(file) || start?.test(head),
    ) ?? [];
  return name && `the importer does not read ${name}; ${advice}`;
}
