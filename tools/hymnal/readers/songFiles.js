import path from 'node:path';

import {isHidden, listFolder, statOf} from '../files.js';
import {groupBy} from '../groupBy.js';
import {checkLimit, withinDepth} from '../limits.js';
import {readChordPro} from './chordPro.js';
import {readOpenLyrics} from './openLyrics.js';

const READERS = [
  [/\.xml$/i, readOpenLyrics],
  [/\.(cho|chopro|chordpro|chord|crd|pro)$/i, readChordPro],
];

const readerOf = file => READERS.find(([name]) => name.test(file))?.[1];

// A hidden "._song.xml" is what macOS leaves beside a file, and holds no song.
export const isSongFile = file =>
  Boolean(readerOf(file)) && !isHidden({name: path.basename(file)});

const filesIn = folder =>
  listFolder(folder).flatMap(entry => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) {
      return isHidden(entry) ? [] : filesIn(file);
    }
    return file;
  });

// A song may be in several songbooks. This book is the one that most songs name.
function withSongbookNumbers(songs, report) {
  const named = groupBy(
    songs.flatMap(song => song.songbooks ?? []),
    songbook => songbook.name,
  );
  const share = ({name}) => named.get(name).length;
  return songs.map(({songbooks = [], ...song}) => {
    const [chosen] = [...songbooks].sort((a, b) => share(b) - share(a));
    const number = chosen?.number ?? song.number;
    const other = [song, ...songbooks].find(
      each => each.number !== undefined && each.number !== number,
    );
    if (other) {
      report.warn(song.place, `numbered ${number}, and not ${other.number}`);
    }
    return {...song, number};
  });
}

/** Reads a song file, or those at any depth in a folder, into a draft. */
export function readSongFiles(source, options, report) {
  const place = {file: source};
  const files = statOf(source).isDirectory() ? filesIn(source) : [source];
  const songFiles = files.filter(isSongFile);
  checkLimit('hymns', songFiles.length, place);
  const bytes = songFiles.reduce((sum, file) => sum + statOf(file).size, 0);
  checkLimit('bytes', bytes, place);

  const skipped = files.filter(file => !isSongFile(file));
  let count = 0;
  const songs = songFiles.flatMap(file => {
    const read = () => readerOf(file)(file, options, report);
    const found = report.attempt(() => withinDepth(file, read), []);
    if (!found) {
      skipped.push(file);
    }
    count += found?.length ?? 0;
    checkLimit('hymns', count, place);
    return found ?? [];
  });
  if (skipped.length === files.length) {
    report.problem(place, 'there is no OpenLyrics or ChordPro song here');
  }
  return {place, hymns: withSongbookNumbers(songs, report), skipped};
}
