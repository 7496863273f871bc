import fs from 'node:fs';
import path from 'node:path';

import {shortHash} from '../book/pack.js';

// The name and hash of each file that the last build wrote.
const RECORD = '.hymnal-files.json';

const readIfThere = file => fs.existsSync(file) && fs.readFileSync(file);

/**
 * Writes `files`, an object of names and contents, into `out`. It removes what
 * is left of the last build there, but no file that someone added or replaced.
 */
export function writeBuild(out, files) {
  const inOut = name => path.join(out, name);
  const earlier = JSON.parse(readIfThere(inOut(RECORD)) || '{}');
  const written = {};
  for (const [name, contents] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(inOut(name)), {recursive: true});
    fs.writeFileSync(inOut(name), contents);
    written[name] = shortHash(contents);
  }
  for (const [name, hash] of Object.entries(earlier)) {
    const leftOver = !written[name] && readIfThere(inOut(name));
    if (leftOver && shortHash(leftOver) === hash) {
      fs.rmSync(inOut(name));
    }
  }
  fs.writeFileSync(inOut(RECORD), JSON.stringify(written));
}
