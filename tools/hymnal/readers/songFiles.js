import path from 'node:path';

import {isHidden, listFolder, nameInWords, statOf} from '../files.js';
import {groupBy} from '../groupBy.js';
import {checkLimit, withinDepth} from '../limits.js';
import {formatRefusal} from '../otherFormats.js';
import {refuse} from '../report.js';
import {readChordPro} from './chordPro.js';
import {readOpenLyrics} from './openLyrics.js';
import {readTextSong} from './textSong.js';

const OPEN_LYRICS = /\.xml$/i;
const CHORD_PRO = /\.(cho|chopro|chordpro|chord|crd|pro)$/i;
const TEXT = /\.(txt|text|md|markdown)$/i;
const READERS = [
  [OPEN_LYRICS, readOpenLyrics],
  [CHORD_PRO, readChordPro],
  [TEXT, readTextSong],
];

const ABOUT_THE_BOOK =
  /^_?(readme|l[eé]+me|licen[cs](e|ia)|copying|changelog|contributing|index|[ií]ndice)\./i;

const NO_SONG = 'there is no text, Markdown, OpenLyrics or ChordPro song here';

// A hidden "._song.xml" is what macOS leaves beside a file, and holds no song.
const isShown = file => !isHidden({name: path.basename(file)});

export const isSongFile = file =>
  (OPEN_LYRICS.test(file) || CHORD_PRO.test(file)) && isShown(file);

const isTextSong = file =>
  TEXT.test(file) && isShown(file) && !ABOUT_THE_BOOK.test(path.basename(file));

const filesIn = folder =>
  listFolder(folder).flatMap(entry => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) {
      return isHidden(entry) ? [] : filesIn(file);
    }
    return file;
  });

// A file's songs, or null if it is XML of another kind.
function songsIn(file, options, report) {
  const refusal = formatRefusal(file);
  if (refusal) {
    refuse({file}, refusal);
  }
  const [, read] = READERS.find(([name]) => name.test(file));
  const songs = withinDepth(file, () => read(file, options, report));
  return songs?.length === 1
    ? [{...songs[0], fileName: nameInWords(file)}]
    : songs;
}

// A Map from each of `files` that is meant as songs to those songs.
function readAll(files, origin, options, report) {
  checkLimit('hymns', files.length, origin);
  const bytes = files.reduce((sum, file) => sum + statOf(file).size, 0);
  checkLimit('bytes', bytes, origin);
  const byFile = new Map();
  let count = 0;
  for (const file of files) {
    const songs = report.attempt(() => songsIn(file, options, report), []);
    if (songs) {
      byFile.set(file, songs);
      checkLimit('hymns', (count += songs.length), origin);
    }
  }
  return byFile;
}

// The format that most of a folder's files are in is what its owner meant.
function whyNoSongs(files) {
  const refusals = files.map(formatRefusal).filter(Boolean);
  const groups = [...groupBy(refusals, refusal => refusal).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0] ?? NO_SONG;
}

/** Reads a song file, or those at any depth in a folder, into a draft. */
export function readSongFiles(source, options, report) {
  const origin = {file: source};
  const files = statOf(source).isDirectory() ? filesIn(source) : [source];
  const read = test => readAll(files.filter(test), origin, options, report);
  // Beside OpenLyrics or ChordPro, a text file is a note about the songs.
  const formatted = read(isSongFile);
  const byFile = formatted.size > 0 ? formatted : read(isTextSong);
  if (byFile.size === 0) {
    report.problem(origin, whyNoSongs(files));
  }
  return {
    origin,
    hymns: [...byFile.values()].flat(),
    skipped: files.filter(file => !byFile.has(file)),
  };
}
