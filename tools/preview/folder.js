import fs from 'node:fs';
import path from 'node:path';

import {attempt} from 'es-toolkit';

import {shortHash} from '../book/pack.js';

// The name and hash of each file that the last build wrote.
const RECORD = '.hymnal-files.json';

const hashOf = file =>
  fs.existsSync(file) &&
  fs.statSync(file).isFile() &&
  shortHash(fs.readFileSync(file));

/**
 * Writes `files`, an object of names and contents, into `out`, and removes what
 * is left of the last build there. A file that someone added or changed is never
 * removed, and one that is in the way stops the build before it writes anything.
 */
export function writeBuild(out, files) {
  const inOut = name => path.join(out, name);
  const [, record] = attempt(() => JSON.parse(fs.readFileSync(inOut(RECORD))));
  const earlier = record ?? {};
  const isOurs = name => hashOf(inOut(name)) === earlier[name];
  const inTheWay = Object.keys(files).filter(
    name => fs.existsSync(inOut(name)) && !isOurs(name),
  );
  if (inTheWay.length > 0) {
    throw new Error(
      [
        `Nothing was written. The build would overwrite these files in ${out}, which it has no record of writing, or which have been changed since:`,
        ...inTheWay.map(name => `  ${name}`),
        `Give the hymnal a folder of its own, as in --out "${inOut('himnario')}", or move those files away first.`,
      ].join('\n'),
    );
  }

  const written = {};
  for (const [name, contents] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(inOut(name)), {recursive: true});
    fs.writeFileSync(inOut(name), contents);
    written[name] = shortHash(contents);
  }
  Object.keys(earlier)
    .filter(name => !written[name] && isOurs(name))
    .forEach(name => fs.rmSync(inOut(name)));
  fs.writeFileSync(inOut(RECORD), JSON.stringify(written));
}
