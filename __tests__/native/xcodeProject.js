import path from 'node:path';

import {parse} from '@bacons/xcode/json';

import {read} from './project.js';

const {objects, rootObject} = parse(
  read('ios/HymnalReader.xcodeproj/project.pbxproj'),
);

export {objects};

export const project = objects[rootObject];

export const target = objects[project.targets[0]];

export const phases = target.buildPhases.map(id => objects[id]);

export const targetSettings = objects[
  target.buildConfigurationList
].buildConfigurations.map(id => objects[id].buildSettings);

/** The files in a group or reference, as paths from the ios folder. */
export function filesIn(id, folder = '') {
  const item = objects[id];
  const itsPath = path.posix.join(folder, item.path ?? '');
  if (item.sourceTree !== '<group>') {
    return [];
  }
  return item.children?.flatMap(child => filesIn(child, itsPath)) ?? [itsPath];
}

/** The files that the phase of this kind compiles or copies. */
export const filesOfPhase = isa =>
  phases
    .find(phase => phase.isa === isa)
    .files.flatMap(id => filesIn(objects[id].fileRef));
