import fs from 'node:fs';
import path from 'node:path';

import {sumBy} from 'es-toolkit/math/sumBy';

import {isShown, listFolder, nameInWords, statOf} from '../files.js';
import {checkLimit, withinDepth} from '../limits.js';
import {checkFormat} from '../otherFormats.js';
import {refuse} from '../report.js';
import {readChordPro} from './chordPro.js';
import {readOpenLyrics} from './openLyrics.js';
import {readTextSong} from './textSong.js';

const TEXT = /\.(txt|text|md|markdown)$/i;
const READERS = [
  [/\.xml$/i, readOpenLyrics],
  [/\.(cho|chopro|chordpro|chord|crd|pro)$/i, readChordPro],
];

const ABOUT_THE_BOOK =
  /^_?(readme|l[eé]+me|licen[cs](e|ia)|copying|changelog|contributing|index|[ií]ndice)\./i;

const NO_SONG = 'there is no text, Markdown, OpenLyrics or ChordPro song here';

export const isSongFile = file => READERS.some(([name]) => name.test(file));

const isTextSong = file =>
  TEXT.test(file) && !ABOUT_THE_BOOK.test(path.basename(file));

const sizeOf = file => fs.statSync(file, {throwIfNoEntry: false})?.size ?? 0;

const filesIn = folder =>
  listFolder(folder).flatMap(entry => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) {
      return isShown(entry) ? filesIn(file) : [];
    }
    return file;
  });

// A file's songs, or null if it is XML of another kind.
function songsIn(file, options, report) {
  checkFormat(file);
  const read = READERS.find(([name]) => name.test(file))?.[1] ?? readTextSong;
  const songs = withinDepth(file, () => read(file, options, report));
  const fileName = nameInWords(file);
  const asTitle = fileName.replace(/\p{L}/u, first => first.toUpperCase());
  return songs?.length === 1
    ? [{...songs[0], fileName, title: songs[0].title || asTitle}]
    : songs;
}

/** Reads a song file, or those at any depth in a folder, into a draft. */
export function readSongFiles(source, options, report) {
  const origin = {file: source};
  const files = statOf(source).isDirectory() ? filesIn(source) : [source];
  const hymns = [];
  const skipped = new Set(files);
  function readAll(chosen) {
    checkLimit('hymns', chosen.length, origin);
    checkLimit('bytes', sumBy(chosen, sizeOf), origin);
    for (const file of chosen) {
      const songs = report.attempt(() => songsIn(file, options, report));
      if (songs) {
        skipped.delete(file);
        checkLimit('hymns', hymns.push(...songs), origin);
      }
    }
  }

  const shown = files.filter(name => isShown({name}));
  readAll(shown.filter(isSongFile));
  // Beside OpenLyrics or ChordPro, text files are notes, unless they are the most.
  const texts = shown.filter(isTextSong);
  if (new Set(texts.map(nameInWords)).size > hymns.length) {
    readAll(texts);
  }
  if (skipped.size === files.length) {
    checkFormat(source, files);
    refuse(origin, NO_SONG);
  }
  for (const file of texts.filter(each => skipped.has(each))) {
    if (/^\d/.test(path.basename(file))) {
      report.warn({file}, 'skipped, as text beside OpenLyrics or ChordPro');
    }
  }
  return {origin, hymns, skipped: [...skipped]};
}
