// Whatever takes a value from an entry notes there what it was `readAs`.
import {isText} from '../../../logic/shapes.js';
import {checkLimit} from '../limits.js';
import {listOf, refuse} from '../report.js';
import {itemFor, readJsonFile, valueOf} from './jsonFile.js';
import {holdsWords} from './jsonLyrics.js';
import {readJsonSong, titleOf} from './jsonSong.js';
import {kindNamed} from './labels.js';
import {hymnNumber, numberedTitle} from './numberedTitle.js';

// What stands under a name for lyrics is a part of a song, unless it has a title.
const isSongIn = (list, entry) =>
  entry.items.some(item => item.field === 'lyrics' && holdsWords(item)) &&
  !(list.field === 'lyrics' && kindNamed(titleOf(entry)?.text ?? '1'));

// The songs in each list of them, at any depth. A list may be an object, whose
// keys are then the songs' ids or names.
function songsIn(list) {
  const items = list.items.filter(item => item.text || item.items.length > 0);
  const isList =
    list.type === 'array' || items.every(item => item.type === 'object');
  if (!isList || !items.some(item => isSongIn(list, item))) {
    return items.flatMap(songsIn);
  }
  for (const song of items) {
    const field = /^\d+$/.test(song.name) ? 'id' : 'key';
    const key = {name: 'each key', field, text: song.name, items: []};
    Object.assign(song, {isSong: true, items: [key, ...song.items]});
  }
  return items;
}

// A database's own ids start at 0 or run far past any hymnal, and yield to numbers.
const areNumberedById = songs =>
  songs.every(song => /^0*[1-9]\d{0,3}$/.test(itemFor(song, 'id')?.text)) &&
  !songs.some(song => itemFor(song, 'number')) &&
  !songs.every(song => numberedTitle(titleOf(song)?.text ?? ''));

// Each value under an entry, as `[path, readAs]`. A song's paths start at the song.
function fieldsIn({name, text, items, readAs, isSong}, above) {
  const path = isSong ? '' : [above, name].filter(Boolean).join('.');
  return readAs || text
    ? [[path, readAs]]
    : items.flatMap(item => fieldsIn(item, path));
}

function themeOf(entry) {
  const {id, name, hymnNumbers} = valueOf(entry) ?? {};
  const {origin} = entry;
  entry.readAs = 'themes';
  return isText(name) && Array.isArray(hymnNumbers)
    ? {id, name, hymnNumbers: hymnNumbers.map(hymnNumber), origin}
    : refuse(origin, 'a theme must have a name and hymnNumbers');
}

/** Reads JSON into a draft, with the `fields` that were `read` and `leftOut`. */
export function readJson(file, {encoding}, report) {
  const root = readJsonFile(file, encoding);
  const [about, themes] = ['about', 'themes'].map(key =>
    root.items.find(({name, text}) => name === key && !text),
  );
  const hasNumbers = theme => valueOf(theme)?.hymnNumbers;
  const listed = themes?.items.some(hasNumbers) ? themes.items : [];
  const songs = songsIn(root);
  checkLimit('hymns', songs.length, {file});
  if (areNumberedById(songs)) {
    songs.forEach(song => (itemFor(song, 'id').field = 'number'));
  }
  const draft = {
    origin: (about ?? root).origin,
    about: about && valueOf(Object.assign(about, {readAs: 'about'})),
    hymns: songs.map(song => readJsonSong(song, report)),
    themes: listed.flatMap(theme => report.attempt(() => themeOf(theme))),
  };

  const [read, leftOut] = [new Set(), new Set()];
  fieldsIn(root).forEach(([path, field]) =>
    field ? read.add(`${path} as ${field}`) : leftOut.add(path),
  );
  if (draft.hymns.every(hymn => hymn.stanzas.length === 0)) {
    refuse(
      root.origin,
      `no field holds a song's lyrics (found: ${listOf([...leftOut])}); the importer wants a list of songs, each with a field such as "letra" or "lyrics"`,
    );
  }
  return {...draft, fields: {read: [...read], leftOut: [...leftOut]}};
}
