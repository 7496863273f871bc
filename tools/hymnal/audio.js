import path from 'node:path';

import {isHidden, listFolder} from './files.js';

const LEADING_NUMBER = /^\d+(?![\p{L}\d])/u;

// The app asks its host for the key and ".mp3", letter for letter.
function whyUnusable(name) {
  if (!/\.mp3$/i.test(name)) {
    return 'the app plays only .mp3 files';
  }
  if (!name.endsWith('.mp3')) {
    return 'the app would ask for ".mp3" in lower case; rename the file';
  }
  if (/[\ufffd\\]/.test(name)) {
    return 'the app could not ask for this name; rename the file';
  }
  return null;
}

/** The hymns, with an `audioKey` on each that has a recording in `folder`. */
export function withAudio(hymns, folder, report) {
  const numbers = new Set(hymns.map(hymn => hymn.number));
  const keys = new Map();
  const whyUnmatched = number => {
    if (!numbers.has(number)) {
      return "its name does not start with a hymn's number";
    }
    return keys.has(number) && `hymn ${number} has "${keys.get(number)}.mp3"`;
  };

  for (const entry of listFolder(folder).filter(each => !isHidden(each))) {
    const number = Number(LEADING_NUMBER.exec(entry.name)?.[0]);
    const cause = entry.isDirectory()
      ? 'folders inside the audio folder are not read'
      : (whyUnusable(entry.name) ?? whyUnmatched(number));
    if (cause) {
      report.warn({file: path.join(folder, entry.name)}, `not used: ${cause}`);
    } else {
      keys.set(number, path.basename(entry.name, '.mp3'));
    }
  }
  return hymns.map(hymn => ({
    ...hymn,
    audioKey: keys.get(hymn.number) ?? hymn.audioKey,
  }));
}
