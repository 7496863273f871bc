// The file that takes a user's data to another device. docs/stored-data.md has
// its format.
/* global TextEncoder -- Hermes has it too */
import {joinCollections} from '../../logic/collections';
import {Refusal} from '../../logic/refusal';
import {asList, isHymnNumber, isObject, isString} from '../../logic/shapes';
import {upgrade, versionOf, wrap} from './envelope';
import {field, listOf} from './fields';
import {COPIED_RECORDS, noteRecord} from './records';

const FORMAT = 'himnario-copia';
const VERSION = 1;
export const LARGEST_COPY_BYTES = 20 * 1024 * 1024;
// Each note is a write of its own, and no hymnal has this many hymns.
const MOST_NOTES = 10000;

// What a decoder leaves where bytes were not in the encoding that it expected.
const LOST_LETTER = '\ufffd';

// Every note has one format, so any note's record stands for them all.
const NOTE = {...noteRecord(1), key: 'notes'};
const numbered = listOf({hymnNumber: field(isHymnNumber)}, ['hymnNumber']);

/** Gives the file's `{name, bytes}`. */
export function packCopy({items, ...contents}, now) {
  const versions = Object.fromEntries(
    [...COPIED_RECORDS, NOTE].map(record => [record.key, versionOf(record)]),
  );
  const collections = joinCollections(contents.collections, items);
  const heading = {format: FORMAT, version: VERSION, versions, savedAt: now};
  const copy = {...heading, ...contents, collections};
  // Escaped, so that one in a note is not taken for a fault of the file's.
  const text = JSON.stringify(copy).replaceAll(LOST_LETTER, '\\ufffd');
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return {name: `${FORMAT}-${day}.json`, bytes: new TextEncoder().encode(text)};
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    const isOurs = text.includes(`"${FORMAT}"`);
    throw new Refusal(isOurs ? 'restore.cut' : 'restore.notACopy');
  }
}

function contentsOf(file) {
  const notes = numbered(file.notes);
  const items = asList(file.collections).map(collection => ({
    ...collection,
    collectionId: collection?.id,
  }));
  const contents = {wasDamaged: notes.length !== file.notes?.length};

  function storable(record, data) {
    const version = file.versions?.[record.key] ?? 1;
    const {value, wasDamaged} = upgrade(record, {version, data});
    contents.wasDamaged ||= wasDamaged;
    const known = record.salvage(value, {knownOnly: true});
    // What storage would refuse as too large is refused before anything changes.
    wrap(record, known);
    return known;
  }
  for (const record of COPIED_RECORDS) {
    contents[record.key] = storable(record, {...file, items}[record.key]);
  }
  contents.notes = notes
    .map(note => ({hymnNumber: note.hymnNumber, ...storable(NOTE, note)}))
    .filter(note => note.body);
  return contents;
}

/** What a copy holds, by key, and whether part of it `wasDamaged`, or a Refusal. */
export function unpackCopy(text) {
  const file = parse(text);
  if (file?.format !== FORMAT) {
    throw new Refusal('restore.notACopy');
  }
  if (file.version > VERSION) {
    throw new Refusal('restore.newer');
  }
  if (file.version !== VERSION || !isObject(file.book)) {
    throw new Refusal('restore.cut');
  }
  if (text.includes(LOST_LETTER)) {
    throw new Refusal('restore.encoding');
  }
  if (file.notes?.length > MOST_NOTES) {
    throw new Refusal('storage.tooLarge');
  }
  const {title, hash} = file.book;
  return {
    ...contentsOf(file),
    book: {title: isString(title) ? title : '', hash},
  };
}
