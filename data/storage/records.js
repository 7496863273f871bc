// Everything that is stored, one record for each key. docs/stored-data.md has
// the formats. A record is:
//   key       its AsyncStorage key
//   empty     its value when nothing is stored
//   isIntact  whether stored data is wholly well formed
//   salvage   the usable part of stored data, intact or not
//   upgrades  one function for each step from format version 1, if any
import {isHymnNumber, isListOf, isObject, isString} from '../../logic/shapes';
import {TEXT_SIZES} from '../../logic/textSize';

/** A list of objects. Of two with one `idField`, the first is kept. */
function listRecord(key, idField, isEntry) {
  const isSound = entry => isObject(entry) && isEntry(entry);
  return {
    key,
    empty: [],
    isIntact: data => isListOf(data, isSound),
    salvage(data) {
      const seen = new Set();
      return (Array.isArray(data) ? data : []).filter(
        entry =>
          isSound(entry) &&
          !seen.has(entry[idField]) &&
          seen.add(entry[idField]),
      );
    },
  };
}

/** One value that is either sound or lost. */
function singleRecord(key, isIntact) {
  return {
    key,
    empty: null,
    isIntact,
    salvage: data => (isIntact(data) ? data : null),
  };
}

export const HISTORY = listRecord(
  'history',
  'hymnNumber',
  ({hymnNumber, openedAt, place}) =>
    isHymnNumber(hymnNumber) &&
    isString(openedAt) &&
    (!place || (isHymnNumber(place.stanza) && isString(place.leftAt))),
);

const SETTING_TESTS = Object.entries({
  fontSize: value => TEXT_SIZES.includes(value),
  notifyEnabled: value => typeof value === 'boolean',
  notifyTime: value =>
    isString(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
});

export const SETTINGS = {
  key: 'settings',
  empty: {fontSize: 'M', notifyEnabled: false, notifyTime: '08:00'},
  isIntact: data => SETTING_TESTS.every(([name, test]) => test(data?.[name])),
  salvage: data =>
    Object.fromEntries(
      SETTING_TESTS.map(([name, test]) => [
        name,
        test(data?.[name]) ? data[name] : SETTINGS.empty[name],
      ]),
    ),
};

export const FAVORITES = listRecord(
  'favorites',
  'hymnNumber',
  ({hymnNumber, addedAt}) => isHymnNumber(hymnNumber) && isString(addedAt),
);

export const COLLECTIONS = listRecord(
  'collections',
  'id',
  ({id, name, createdAt, updatedAt}) =>
    [id, name, createdAt, updatedAt].every(isString),
);

export const ITEMS = listRecord(
  'items',
  'collectionId',
  ({collectionId, hymnNumbers, updatedAt}) =>
    [collectionId, updatedAt].every(isString) &&
    isListOf(hymnNumbers, isHymnNumber) &&
    new Set(hymnNumbers).size === hymnNumbers.length,
);

export const noteRecord = number =>
  singleRecord(
    `notes.${number}`,
    note => isString(note?.body) && isString(note.updatedAt),
  );

/** The names of the cached tunes, the one played last coming first. */
export const PLAYED_AUDIO = {
  key: 'playedAudio',
  empty: [],
  isIntact: data => isListOf(data, isString),
  salvage: data => (Array.isArray(data) ? data.filter(isString) : []),
};

/** The hash of the book that has passed validation. */
export const VALIDATED_BOOK = singleRecord('validatedBook', isString);
