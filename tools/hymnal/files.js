import fs from 'node:fs';
import path from 'node:path';

import {ImportFailure} from './report.js';

const CAUSES = {
  ENOENT: 'there is no such file',
  EISDIR: 'this is a folder, not a file',
  ENOTDIR: 'this is a file, not a folder',
  EACCES: 'permission denied',
};

function onFile(file, verb, action) {
  try {
    return action();
  } catch (error) {
    const cause = `cannot ${verb} it: ${CAUSES[error.code] ?? error.message}`;
    throw new ImportFailure([{file, cause}]);
  }
}

/** A folder's entries in name order, without the hidden ones. */
export const listFolder = folder =>
  onFile(folder, 'read', () => fs.readdirSync(folder, {withFileTypes: true}))
    .filter(entry => !entry.name.startsWith('.'))
    .sort((a, b) => (a.name < b.name ? -1 : 1));

/** A UTF-8 file's text, with "\n" between its lines. */
export function readText(file) {
  const bytes = onFile(file, 'read', () => fs.readFileSync(file));
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  // The decoder leaves U+FFFD for each bad byte, which tells us the line.
  const garbled = text.search(/[\0\ufffd]/);
  if (garbled >= 0) {
    const line = text.slice(0, garbled).split('\n').length;
    const cause = 'this is not UTF-8 text; save the file as UTF-8';
    throw new ImportFailure([{file, line, cause}]);
  }
  return text;
}

/** Replaces `file` in one step, so that a failure leaves the old book whole. */
export function writeBook(file, book) {
  const draft = `${file}.${process.pid}.draft`;
  onFile(file, 'write', () => {
    fs.mkdirSync(path.dirname(file), {recursive: true});
    try {
      fs.writeFileSync(draft, `${JSON.stringify(book, null, 2)}\n`);
      fs.renameSync(draft, file);
    } finally {
      fs.rmSync(draft, {force: true});
    }
  });
}
