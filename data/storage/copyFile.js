// The file that takes a user's data to another device. docs/stored-data.md has
// its format.
/* global TextEncoder -- Hermes has it too */
import {joinCollections, splitCollections} from '../../logic/collections';
import {Refusal} from '../../logic/refusal';
import {isObject, isString, isWithin} from '../../logic/shapes';
import {wrap} from './envelope';
import {
  COLLECTIONS,
  FAVORITES,
  HISTORY,
  ITEMS,
  noteRecord,
  salvageNotes,
  SETTINGS,
} from './records';

const FORMAT = 'himnario-copia';
const VERSION = 1;
export const LARGEST_COPY_BYTES = 20 * 1024 * 1024;
// Each note is a write of its own, and no hymnal has this many hymns.
const MOST_NOTES = 10000;

// What a decoder leaves where bytes were not in the encoding that it expected.
const LOST_LETTER = '\ufffd';

/** Gives the file's `{name, bytes}`. */
export function packCopy(contents, now) {
  const copy = {format: FORMAT, version: VERSION, savedAt: now, ...contents};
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

/** What a copy holds, and whether part of it `wasDamaged`, or a Refusal. */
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

  // What storage would refuse as too large is refused before anything changes.
  function storable(record, data) {
    const value = record.salvage(data);
    wrap(record, value);
    return value;
  }
  const split = splitCollections(COLLECTIONS.salvage(file.collections));
  const contents = {
    settings: storable(SETTINGS, file.settings),
    history: storable(HISTORY, file.history),
    favorites: storable(FAVORITES, file.favorites),
    collections: joinCollections(
      storable(COLLECTIONS, split.collections),
      storable(ITEMS, split.items),
    ),
    notes: salvageNotes(file.notes).map(note =>
      storable(noteRecord(note.hymnNumber), note),
    ),
  };
  const wasDamaged = Object.entries(contents).some(
    ([part, kept]) => !isWithin(file[part], kept),
  );
  const {title, hash} = file.book;
  return {
    ...contents,
    book: {title: isString(title) ? title : '', hash},
    wasDamaged,
  };
}
