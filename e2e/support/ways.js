// Every screen and sheet, with the way to it. Jest visits them all for double
// taps, and a browser does for double taps, accessibility and Back.
import {listAddress} from '../../logic/addresses.js';
import {
  collectionsOf,
  favoritesOf,
  historyOf,
  noteOn,
} from '../../tools/book/userData.js';

export const SAVED = {
  history: historyOf(45, 12),
  favorites: favoritesOf(45, 110),
  ...noteOn(45, 'En Sol'),
  ...noteOn(12, 'Despacio'),
  'drafts.12': {...noteOn(12, 'En Re')['notes.12'], typedOver: ''},
  ...collectionsOf({Retiro: [], Domingo: [1, 45, 2]}),
};

// The sample lacks 999.
const LIST = listAddress({name: 'Culto', hymnNumbers: [12, 999, 45]});

const type = (testID, text) => user => user.type(testID, text);
const until = testID => user => user.waitFor(testID);

// Each way is the scene that it starts from, then steps. A step is a test id to
// tap, or a function of a `user`, which Jest and the browser each supply.
const PHONE_WAYS = {
  Home: [null],
  "a Recent card's options": ['Home', user => user.showOptions(12)],
  'an offer to undo': ["a Recent card's options", 'home.options.remove'],
  'the pad': ['Home', 'pad.open'],
  'the pad with a number': ['the pad', 'pad.key.4', 'pad.key.5'],
  'a hymn': ['Home', 'home.recent.card.45'],
  'a resumed hymn': [
    'a hymn',
    user => user.readOnTo(3),
    'nav.back',
    'home.recent.card.45',
  ],
  "a hymn's share sheet": ['a hymn', 'hymn.share'],
  'the collections sheet': ['a hymn', 'hymn.addToCollection'],
  'naming a collection from a hymn': [
    'the collections sheet',
    'addTo.new',
    type('name.input', 'Vigilia'),
  ],
  'a note': ['a hymn', 'hymn.note'],
  'deleting a note': ['a note', 'note.delete'],
  'deleting a note after a failure': [
    'deleting a note',
    user => user.failToWriteNotes(),
    'confirm.yes',
    until('notice'),
    'note.delete',
  ],
  'discarding a note': ['a note', type('note.input', 'En La'), 'nav.back'],
  'a hymn with a draft': ['a hymn', 'nav.back', 'home.recent.card.12'],
  'replacing a note': ['a hymn with a draft', 'hymn.note', 'note.save'],
  Search: [
    'Home',
    'tab.search',
    type('search.input', '45'),
    user => user.waitForRows('search.row', [45, 450, 451, 452]),
  ],
  'a search with no results': [
    'Search',
    type('search.input', 'zzz'),
    until('search.clear'),
  ],
  Collections: ['Home', 'tab.collections'],
  'naming a collection': [
    'Collections',
    'collections.new',
    type('name.input', 'Vigilia'),
  ],
  'a collection': ['Collections', 'collections.collection.1'],
  'an empty collection': ['Collections', 'collections.collection.2'],
  "a list's hymn": ['a collection', 'collection.row.45'],
  'adding hymns': ['a collection', 'collection.add'],
  'renaming a collection': ['a collection', 'collection.rename'],
  "a collection's share sheet": ['a collection', 'collection.share'],
  'deleting a collection': ['a collection', 'collection.delete'],
  'a theme': ['Collections', 'collections.theme.1'],
  'a shared list': ['Home', user => user.openList(LIST), until('theme.copy')],
  Favorites: ['Home', 'tab.favorites'],
  Settings: ['Home', 'tab.settings'],
  'notifications denied': [
    'Settings',
    user => user.denyNotifications(),
    'settings.notify',
  ],
  'saving a copy': ['Settings', 'settings.backup', until('backup')],
  'restoring a copy': [
    'Settings',
    user => user.pickCopy('__tests__/data/copyVersion1.json'),
    until('restore'),
  ],
  'a restored copy': ['restoring a copy', 'restore.confirm', until('notice')],
  'clearing history': ['Settings', 'settings.clearHistory'],
  About: ['Settings', 'settings.about'],
  'a licence': ['About', 'about.library.Literata'],
  'a screen that failed to draw': [
    'a hymn',
    user => user.breakTextFields(),
    'hymn.note',
    until('fault'),
  ],
};

const WAYS = {
  ...PHONE_WAYS,
  "Chrome's offer to install": ['Home', user => user.offerInstall()],
  "an iPhone's steps to install": [
    'Home',
    user => user.reloadAsIPhone(),
    until('home.install.backup'),
  ],
  'an update on offer': [
    'Settings',
    user => user.offerUpdate(),
    until('settings.update'),
  ],
};

export const PHONE_SCENES = Object.keys(PHONE_WAYS);
export const SCENES = Object.keys(WAYS);

/** Leads `user` from Home to `scene`. `onTheWay` runs at the scene before it. */
export async function walkTo(user, scene, onTheWay) {
  const [start, ...steps] = WAYS[scene];
  if (start) {
    await walkTo(user, start);
    await onTheWay?.();
  }
  for (const step of steps) {
    await (typeof step === 'string' ? user.tap(step) : step(user));
  }
}

/** Rows of one list, like the pad's digits, are one kind of control. */
export const kindOf = testID =>
  testID.replace(/\.\d+|(?<=\.library|\.fontSize)\..*/, '');

/** Each quick tap on these counts, so a double tap equals two slow ones. */
export const isRepeatable = testID =>
  /^(hymn\.fontSize|pad\.key\.\d|pad\.erase)$/.test(testID);
