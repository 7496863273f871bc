import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {runCommand} from '../command.js';
import {BUILD, ROOT} from '../paths.cjs';

// The machines that Hermes ships a compiler for. Windows on Arm emulates x64.
const HERMESC = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 arm64': 'win64-bin/hermesc.exe',
  'win32 x64': 'win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];

const inModules = file => path.join(ROOT, 'node_modules', file);

/** Bundles with Metro and compiles with Hermes, as a release does. Gives the outcome. */
function compileForPhone(platform) {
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
      ...['--bundle-output', bundle],
      ...['--assets-dest', path.join(out, `${platform}-assets`)],
    ],
    {cwd: ROOT},
  );
  if (!HERMESC) {
    return `bundled, but not compiled. Hermes has no compiler for ${process.platform} on ${process.arch}.`;
  }
  // Asking for a source map, as a release does, keeps debug data out of the bytecode.
  execFileSync(inModules(`hermes-compiler/hermesc/${HERMESC}`), [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecode, bundle],
  ]);
  return `${(fs.statSync(bytecode).size / 1e6).toFixed(2)} MB of Hermes bytecode`;
}

runCommand({}, () => {
  for (const platform of ['android', 'ios']) {
    console.log(`${platform}: ${compileForPhone(platform)}`);
  }
});
