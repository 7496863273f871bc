// Everything that is stored, one record for each key. docs/stored-data.md has
// the formats. A record is:
//   key       its AsyncStorage key
//   empty     its value when nothing is stored
//   salvage   the usable part of any data. What it drops or alters was damaged.
//   title     what the user calls it, if it is the user's own data
//   upgrades  one function for each step from format version 1, if any
import {say} from '../../logic/localization';
import {isHymnNumber, isObject, isString} from '../../logic/shapes';
import {TEXT_SIZES} from '../../logic/textSize';

const UNKNOWN_DATE = '1970-01-01T00:00:00.000Z';

const asList = data => (Array.isArray(data) ? data : []);
const asDate = date => (isString(date) ? date : UNKNOWN_DATE);

/**
 * A list of objects, each passed through `mend`, which may give null to drop
 * it. Of two with one `idField`, the first is kept.
 */
function listOf(idField, isId, mend) {
  return {
    empty: [],
    salvage(data) {
      const kept = new Map();
      for (const entry of asList(data)) {
        const id = entry?.[idField];
        if (isId(id) && !kept.get(id)) {
          kept.set(id, mend(entry));
        }
      }
      return [...kept.values()].filter(Boolean);
    },
  };
}

const isPlace = place =>
  isString(place?.leftAt) &&
  (!place.stanza || isHymnNumber(place.stanza)) &&
  (!place.list || isString(place.list));

export const HISTORY = {
  key: 'history',
  title: () => say('recent.title'),
  ...listOf('hymnNumber', isHymnNumber, ({place, ...entry}) => ({
    ...entry,
    openedAt: asDate(entry.openedAt),
    ...(isPlace(place) && {place}),
  })),
};

const SETTING_TESTS = {
  fontSize: value => TEXT_SIZES.includes(value),
  notifyEnabled: value => typeof value === 'boolean',
  notifyTime: value =>
    isString(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
};

/** A setting that is missing takes its default, and an unknown one is kept. */
export const SETTINGS = {
  key: 'settings',
  title: () => say('tabs.settings'),
  empty: {fontSize: 'M', notifyEnabled: false, notifyTime: '08:00'},
  salvage(data) {
    const settings = isObject(data) ? {...data} : {};
    for (const [name, test] of Object.entries(SETTING_TESTS)) {
      if (!test(settings[name])) {
        settings[name] = SETTINGS.empty[name];
      }
    }
    return settings;
  },
};

export const FAVORITES = {
  key: 'favorites',
  title: () => say('tabs.favorites'),
  ...listOf('hymnNumber', isHymnNumber, favorite => ({
    ...favorite,
    addedAt: asDate(favorite.addedAt),
  })),
};

export const COLLECTIONS = {
  key: 'collections',
  title: () => say('tabs.collections'),
  ...listOf('id', isString, collection => ({
    ...collection,
    name: isString(collection.name)
      ? collection.name
      : say('collections.unnamed'),
    createdAt: asDate(collection.createdAt),
    updatedAt: asDate(collection.updatedAt),
  })),
};

export const ITEMS = {
  key: 'items',
  title: COLLECTIONS.title,
  ...listOf('collectionId', isString, item =>
    Array.isArray(item.hymnNumbers)
      ? {
          ...item,
          hymnNumbers: [...new Set(item.hymnNumbers.filter(isHymnNumber))],
          updatedAt: asDate(item.updatedAt),
        }
      : null,
  ),
};

const salvageNote = note =>
  isString(note?.body) ? {...note, updatedAt: asDate(note.updatedAt)} : null;

const textRecord = kind => number => ({
  key: `${kind}.${number}`,
  title: () => say('note.title', {number}),
  empty: null,
  salvage: salvageNote,
});

export const noteRecord = textRecord('notes');

/** What was typed in a note's editor, and neither saved nor discarded. */
export const draftRecord = textRecord('drafts');

/** For notes in one list, each with its `hymnNumber`, as a copy holds them. */
export const salvageNotes = listOf(
  'hymnNumber',
  isHymnNumber,
  salvageNote,
).salvage;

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
