import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {BUILD, ROOT} from '../paths.cjs';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const inModules = file => path.join(ROOT, 'node_modules', file);

/**
 * Makes a release bundle with Metro and compiles it with Hermes, as the phone
 * builds do, and gives the bytecode's size. `bookFile` overrides the book.
 */
export function compileForPhone(platform, bookFile) {
  const out = path.join(BUILD, 'phone');
  const bundle = path.join(out, `${platform}.bundle`);
  const bytecode = path.join(out, `${platform}.hbc`);
  fs.mkdirSync(out, {recursive: true});

  const options = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  execFileSync(
    process.execPath,
    [
      inModules('react-native/cli.js'),
      'bundle',
      ...options.split(' '),
      '--bundle-output',
      bundle,
    ],
    {cwd: ROOT, env: {...process.env, HYMNAL_BOOK: bookFile}},
  );
  // With a source map, as in a release build, debug data stays out of the app.
  execFileSync(inModules(`hermes-compiler/hermesc/${HERMESC}`), [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecode, bundle],
  ]);
  return fs.statSync(bytecode).size;
}
