import {createHash} from 'node:crypto';

import {shortHash} from '../book/pack.js';

export const PAGE_FILE = 'index.html';

function precacheEntry([name, contents]) {
  const hash = shortHash(contents);
  const revision = name.includes(hash) ? null : hash;
  const digest = createHash('sha256').update(contents).digest('base64');
  return name === PAGE_FILE
    ? {url: './', revision}
    : {url: name, revision, integrity: `sha256-${digest}`};
}

/** The text of `sw.js`: the worker's `code`, under the list of `files` to keep. */
export function workerScript(code, {buildID, files, isLocal}) {
  const entries = Object.entries(files).map(precacheEntry);
  return `self.build = ${JSON.stringify({buildID, entries, isLocal})};\n${code}`;
}
