// The last release, for the tests of updating and for the benchmark. It is built
// from the project's history, with its own tools and libraries.
import {execFile} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import {shortHash} from '../book/pack.js';
import {ROOT} from '../paths.cjs';

export const LAST_RELEASE = {version: '2.0.0', commit: '6736598'};

// A build takes minutes and never changes, so every clone on a machine shares it.
const BUILT = path.join(os.tmpdir(), `hymnal-release-${LAST_RELEASE.commit}`);

/** Resolves to a folder with that release's browser build of `book`. */
export async function buildLastRelease(book) {
  const text = JSON.stringify(book);
  const out = path.join(BUILT, shortHash(text));
  if (fs.existsSync(path.join(out, 'sw.js'))) {
    return out;
  }
  const cwd = fs.mkdtempSync(path.join(os.tmpdir(), 'hymnal-release-'));
  const run = (command, ...words) => promisify(execFile)(command, words, {cwd});
  try {
    await run('git', 'clone', '--no-checkout', ROOT, '.');
    await run('git', 'checkout', LAST_RELEASE.commit);
    const hymnal = path.join(cwd, 'book.json');
    fs.writeFileSync(hymnal, text);
    // Its own install step would also build the package, which is not needed.
    await run('npm', 'ci', '--include=dev', '--ignore-scripts', '--no-audit');
    await run('npx', 'patch-package');
    await run(
      'node',
      'tools/preview/export.js',
      '--out',
      out,
      '--hymnal',
      hymnal,
    );
    return out;
  } finally {
    fs.rmSync(cwd, {recursive: true});
  }
}
