import path from 'node:path';

import {isShown, listFolder} from './files.js';

const LEADING_NUMBER = /^\d+(?![\p{L}\d])/u;

// The app asks its host for the key and ".mp3", letter for letter.
const UNUSABLE = [
  [/(?<!\.mp3)$/i, 'the app plays only .mp3 files, and none in inner folders'],
  [/(?<!\.mp3)$/, 'the app would ask for ".mp3" in lower case; rename it'],
  [/[\ufffd\\]/, 'the app could not ask for this name; rename it'],
];

/** The hymns, with an `audioKey` on each that has a recording in `folder`. */
export function withAudio(hymns, folder, report) {
  const numbers = new Set(hymns.map(hymn => hymn.number));
  const keys = new Map();
  for (const {name} of listFolder(folder).filter(isShown)) {
    const number = Number(LEADING_NUMBER.exec(name)?.[0]);
    const cause =
      UNUSABLE.find(([form]) => form.test(name))?.[1] ||
      (!numbers.has(number) && "it does not start with a hymn's number") ||
      (keys.has(number) && `hymn ${number} has "${keys.get(number)}.mp3"`);
    if (cause) {
      report.warn({file: path.join(folder, name)}, `not used: ${cause}`);
    } else {
      keys.set(number, path.basename(name, '.mp3'));
    }
  }
  return hymns.map(hymn => ({
    ...hymn,
    audioKey: keys.get(hymn.number) ?? hymn.audioKey,
  }));
}
