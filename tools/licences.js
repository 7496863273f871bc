import fs from 'node:fs';
import path from 'node:path';

import {scanDependencies} from '@callstack/licenses/node';

import {ROOT} from './paths.cjs';

const PACKAGE_FOLDER = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

// The typeface ships as font files, so no module leads to it.
const literata = () => ({
  name: 'Literata',
  licence: 'OFL-1.1',
  text: read(ROOT, 'node_modules/@expo-google-fonts/literata/LICENSE_FONT'),
});

// The scanner reads only LICENSE and LICENSE.md.
function otherLicenceFile(folder) {
  const name = fs
    .readdirSync(folder)
    .find(file => /^licen[cs]e[.-]/i.test(file));
  return name && read(folder, name);
}

let installed;

/**
 * `{name, licence, text}` for each package that one of a bundle's `files` is
 * from. The dependency tree alone would also list hundreds of build tools.
 */
export function licenceNotices(files) {
  installed ??= scanDependencies(
    path.join(ROOT, 'package.json'),
    ({isRoot}) => ({
      includeDevDependencies: isRoot,
      includeOptionalDependencies: true,
      includeTransitiveDependencies: true,
    }),
  );
  const folders = files.flatMap(file => PACKAGE_FOLDER.exec(file)?.[0] ?? []);
  const notices = new Map();
  for (const folder of new Set(folders)) {
    const {name, version, license} = JSON.parse(read(folder, 'package.json'));
    const key = `${name}@${version}`;
    const {type = license, content, author, url} = installed[key] ?? {};
    notices.set(key, {
      name: `${name} ${version}`,
      licence: type,
      text:
        content ??
        otherLicenceFile(folder) ??
        [type, author, url].filter(Boolean).join('\n\n'),
    });
  }
  return [literata(), ...notices.values()].sort((a, b) =>
    a.name.localeCompare(b.name, 'en'),
  );
}
