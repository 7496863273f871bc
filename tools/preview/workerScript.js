import fs from 'node:fs';
import path from 'node:path';

import {integrityOf} from '../book/pack.js';
import {ROOT} from '../paths.cjs';

export const PAGE_FILE = 'index.html';

/** The text of `sw.js`: worker.js as it is, under the list of `files` to keep. */
export function workerScript({buildID, files, isLocal}) {
  const checked = Object.keys(files)
    .filter(name => name !== PAGE_FILE)
    .map(name => ({name, integrity: integrityOf(files[name])}));
  const build = {buildID, files: [...checked, {name: './'}], isLocal};
  const code = fs.readFileSync(path.join(ROOT, 'tools/preview/worker.js'));
  return `self.build = ${JSON.stringify(build)};\n${code}`;
}
