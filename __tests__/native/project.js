import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {parseXml} from '@rgrove/parse-xml';

import {ROOT} from '../../tools/paths.cjs';

export const inProject = (...parts) => path.resolve(ROOT, ...parts);

export const exists = (...parts) => fs.existsSync(inProject(...parts));

export const read = (...parts) => fs.readFileSync(inProject(...parts), 'utf8');

export const readJson = (...parts) => JSON.parse(read(...parts));

/** The files at any depth under `folder`, relative to it. */
export const filesUnder = folder =>
  fs
    .readdirSync(inProject(folder), {recursive: true})
    .filter(file => fs.statSync(inProject(folder, file)).isFile());

const withDescendants = element => [
  element,
  ...element.children
    .filter(child => child.type === 'element')
    .flatMap(withDescendants),
];

/** Every element of an XML text, in document order. Throws if it is malformed. */
export const elementsOf = xml => withDescendants(parseXml(xml).root);

/** The attributes of each element called `name`. */
export const attributesOf = (elements, name) =>
  elements
    .filter(element => element.name === name)
    .map(element => ({...element.attributes}));

export const runNode = (script, ...args) =>
  execFileSync(process.execPath, [inProject(script), ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** What Gradle and CocoaPods are told to link. */
export const autolinking = () =>
  JSON.parse(runNode('node_modules/react-native/cli.js', 'config'));

/** A temporary folder that lasts as long as the test file. */
export function temporaryFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hymnal-native-'));
  afterAll(() => fs.rmSync(folder, {recursive: true}));
  return folder;
}
