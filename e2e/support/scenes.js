// Every screen and sheet, with the way to it from launch. The tests of double
// taps, accessibility and Back each visit them all.
import path from 'node:path';

import {
  collectionsOf,
  favoritesOf,
  historyOf,
  noteOn,
} from '../../tools/book/userData.js';
import {ROOT} from '../../tools/paths.cjs';
import {setPermission} from './permission.js';

const SAVED = {
  history: historyOf(45, 12),
  favorites: favoritesOf(45, 110),
  ...noteOn(45, 'En Sol'),
  ...collectionsOf({Retiro: [], Domingo: [1, 45, 2]}),
};

const fill = (testID, text) => app => app.byId(testID).fill(text);
const until = testID => app => app.byId(testID).waitFor();
const showOptions = app => app.card(12).click({button: 'right'});
const denyNotifications = app => setPermission(app.page, 'denied');
async function readOn(app) {
  await app.byId('hymn.stanza.3').evaluate(part => part.scrollIntoView());
  await app.page.waitForFunction(() => localStorage.history.includes('stanza'));
}

async function pickCopy(app) {
  const picker = app.page.waitForEvent('filechooser');
  await app.tap('settings.restore');
  await (
    await picker
  ).setFiles(path.join(ROOT, '__tests__/data/copyVersion1.json'));
}

const HYMN = ['home.recent.card.45'];
const COLLECTION = ['tab.collections', 'collections.collection.1'];

// A step is a test id to tap, or a function of the app's driver.
const WAYS = {
  Home: [],
  "a Recent card's options": [showOptions],
  'an offer to undo': [showOptions, 'home.options.remove'],
  'the pad': ['pad.open'],
  'the pad with a number': ['pad.open', 'pad.key.4', 'pad.key.5'],
  'a hymn': HYMN,
  'a resumed hymn': [...HYMN, readOn, 'nav.back', ...HYMN],
  "a list's hymn": [...COLLECTION, 'collection.row.45'],
  "a hymn's share sheet": [...HYMN, 'hymn.share'],
  'the collections sheet': [...HYMN, 'hymn.addToCollection'],
  'naming a collection from a hymn': [
    ...HYMN,
    'hymn.addToCollection',
    'addTo.new',
    fill('name.input', 'Vigilia'),
  ],
  'a note': [...HYMN, 'hymn.note'],
  'deleting a note': [...HYMN, 'hymn.note', 'note.delete'],
  'discarding a note': [
    ...HYMN,
    'hymn.note',
    fill('note.input', 'En La'),
    'nav.back',
  ],
  Search: [
    'tab.search',
    fill('search.input', '45'),
    app => app.expectShown('search.row', [45, 450, 451, 452]),
  ],
  'a search with no results': [
    'tab.search',
    fill('search.input', 'zzz'),
    until('search.clear'),
  ],
  Collections: ['tab.collections'],
  'naming a collection': [
    'tab.collections',
    'collections.new',
    fill('name.input', 'Vigilia'),
  ],
  'a collection': COLLECTION,
  'an empty collection': ['tab.collections', 'collections.collection.2'],
  'adding hymns': [...COLLECTION, 'collection.add'],
  'renaming a collection': [...COLLECTION, 'collection.rename'],
  "a collection's share sheet": [...COLLECTION, 'collection.share'],
  'deleting a collection': [...COLLECTION, 'collection.delete'],
  'a theme': ['tab.collections', 'collections.theme.1'],
  Favorites: ['tab.favorites'],
  Settings: ['tab.settings'],
  'notifications denied': [
    denyNotifications,
    'tab.settings',
    'settings.notify',
  ],
  'saving a copy': ['tab.settings', 'settings.backup', until('backup')],
  'restoring a copy': ['tab.settings', pickCopy, until('restore')],
  'clearing history': ['tab.settings', 'settings.clearHistory'],
  About: ['tab.settings', 'settings.about'],
};

export const SCENES = Object.keys(WAYS);

export async function launchAt(app, scene) {
  await app.launch(SAVED);
  for (const step of WAYS[scene]) {
    await (typeof step === 'string' ? app.tap(step) : step(app));
  }
  await app.settle();
}
