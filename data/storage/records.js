// Everything that is stored, one record for each key. docs/stored-data.md has
// the formats. A record has the first three of these, and may have the rest:
//   key       its AsyncStorage key
//   empty     its value when nothing is stored
//   salvage   the usable part of any data. What it drops or alters was damaged.
//   upgrades  one function for each step from format version 1
//   title     what the user calls it, if it is the user's data
//   isWork    whether the user made it on purpose, and would miss it
//   recover   after damage, brings back what other records can tell of it
//   merge     its value after a restore, from the device's data and the copy's
import {say} from '../../logic/localization';
import {
  mergeCollections,
  mergeFavorites,
  mergeHistory,
  mergeSettings,
  withStandIns,
} from '../../logic/merge';
import {asList, isHymnNumber, isString} from '../../logic/shapes';
import {TEXT_SIZES} from '../../logic/textSize';
import {looksEmpty} from '../../logic/typedText';
import {field, listOf, objectOf, optional} from './fields';

// Fifty of these fit in history's key.
const LONGEST_LIST_NAME = 10000;

const matches = pattern => value => isString(value) && pattern.test(value);
const isDate = matches(/^\d{4}-[\dT:.Z+-]{5,25}$/);

const DATE = field(isDate, '1970-01-01T00:00:00.000Z');
const HYMN_NUMBER = field(isHymnNumber);
const TEXT = field(isString);

const PLACE = objectOf(
  {
    leftAt: field(isDate),
    stanza: optional(isHymnNumber),
    chorus: optional(isHymnNumber),
    list: optional(list => isString(list) && list.length <= LONGEST_LIST_NAME),
  },
  ['leftAt'],
);

export const HISTORY = {
  key: 'history',
  empty: [],
  salvage: listOf({hymnNumber: HYMN_NUMBER, openedAt: DATE, place: PLACE}, [
    'hymnNumber',
  ]),
  title: () => say('recent.title'),
  merge: (mine, copy) => mergeHistory(mine.history, copy.history),
};

const salvageSettings = objectOf({
  fontSize: field(size => TEXT_SIZES.includes(size), 'M'),
  notifyEnabled: field(isOn => typeof isOn === 'boolean', false),
  notifyTime: field(matches(/^([01]\d|2[0-3]):[0-5]\d$/), '08:00'),
});

export const SETTINGS = {
  key: 'settings',
  empty: salvageSettings({}),
  salvage: salvageSettings,
  title: () => say('tabs.settings'),
  merge: (mine, copy) =>
    mergeSettings(mine.settings, copy.settings, SETTINGS.empty),
};

export const FAVORITES = {
  key: 'favorites',
  empty: [],
  salvage: listOf({hymnNumber: HYMN_NUMBER, addedAt: DATE}, ['hymnNumber']),
  title: () => say('tabs.favorites'),
  isWork: true,
  merge: (mine, copy) => mergeFavorites(mine.favorites, copy.favorites),
};

const HYMN_NUMBERS = list =>
  Array.isArray(list) ? [...new Set(list.filter(isHymnNumber))] : undefined;

export const ITEMS = {
  key: 'items',
  empty: [],
  salvage: listOf(
    {collectionId: TEXT, hymnNumbers: HYMN_NUMBERS, updatedAt: DATE},
    ['collectionId', 'hymnNumbers'],
  ),
  title: () => say('tabs.collections'),
  isWork: true,
  merge: (mine, copy) => mergeCollections(mine, copy).items,
};

const NAME = name =>
  isString(name) && !looksEmpty(name) ? name : say('collections.unnamed');

export const COLLECTIONS = {
  key: 'collections',
  empty: [],
  salvage: listOf({id: TEXT, name: NAME, createdAt: DATE, updatedAt: DATE}, [
    'id',
  ]),
  title: ITEMS.title,
  isWork: true,
  recover: async (collections, valueOf) =>
    withStandIns(collections, await valueOf(ITEMS), say('collections.unnamed')),
  merge: (mine, copy) => mergeCollections(mine, copy).collections,
};

/** What a copy holds beside the notes, in the order in which it is restored. */
export const COPIED_RECORDS = [
  ITEMS,
  COLLECTIONS,
  FAVORITES,
  HISTORY,
  SETTINGS,
];

const salvageNote = objectOf({body: TEXT, updatedAt: DATE}, ['body']);

export const noteRecord = number => ({
  key: `notes.${number}`,
  empty: null,
  salvage: (data, options) => salvageNote(data, options) ?? null,
  title: () => say('note.title', {number}),
  isWork: true,
});

/** What was typed in a note's editor, and neither saved nor discarded. */
export const draftRecord = number => ({
  ...noteRecord(number),
  key: `drafts.${number}`,
  isWork: false,
});

/** The names of the cached tunes, the one played last coming first. */
export const PLAYED_AUDIO = {
  key: 'playedAudio',
  empty: [],
  salvage: data => asList(data).filter(isString),
};

/** The hash of the book that has passed validation. */
export const VALIDATED_BOOK = {
  key: 'validatedBook',
  empty: null,
  salvage: hash => (isString(hash) ? hash : null),
};

/** True from asking for the daily notification until turning it off. */
export const NOTIFY_WANTED = {
  key: 'notifyWanted',
  empty: null,
  salvage: isWanted => isWanted === true || null,
};
