import path from 'node:path';

import {
  autolinking,
  exists,
  filesUnder,
  read,
  readJson,
  runNode,
  temporaryFolder,
} from './project.js';

const {dependencies, project} = autolinking();
const libraries = Object.values(dependencies);
const out = temporaryFolder();

function generateCode(platform) {
  const folder = path.join(out, platform);
  runNode(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', platform],
    ...['--outputPath', folder, '--forceOutputPath'],
  );
  return filesUnder(folder).map(file => path.basename(file));
}

/** The names of the specs that the libraries ask to have generated. */
const specNames = () =>
  libraries
    .map(({root}) => readJson(root, 'package.json').codegenConfig?.name)
    .filter(Boolean);

test('autolinking finds both projects', () => {
  expect(project.android).toMatchObject({
    applicationId: 'com.hymnalreader',
    mainActivity: '.MainActivity',
    packageName: 'com.hymnalreader',
  });
  expect(project.ios.xcodeProject.name).toMatch(/^HymnalReader\./);
});

test('autolinking finds every native library, for both platforms', () => {
  expect(Object.keys(dependencies).sort()).toEqual([
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    '@react-native-vector-icons/material-icons',
    '@sayem314/react-native-keep-awake',
    'react-native-fs',
    'react-native-gesture-handler',
    'react-native-html-to-pdf',
    'react-native-localize',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-share',
    'react-native-track-player',
    'react-native-worklets',
  ]);
  const unlinked = libraries.filter(
    ({platforms: {android, ios}}) =>
      !android?.packageInstance || !ios || !exists(ios.podspecPath),
  );
  expect(unlinked).toEqual([]);
});

test.each([
  ['android', name => `${name}-generated.cpp`],
  ['ios', name => `${name}-generated.mm`],
])('codegen for %s generates every library’s spec', (platform, fileOf) => {
  expect(specNames()).toContain('HtmlToPdfSpec');
  expect(generateCode(platform)).toEqual(
    expect.arrayContaining(specNames().map(fileOf)),
  );
});

test('both projects start the component that the JavaScript registers', () => {
  const {name} = readJson('app.json');
  expect(
    read('android/app/src/main/java/com/hymnalreader/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${name}"`);
  expect(read('ios/HymnalReader/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test('each path into node_modules in the build scripts exists', () => {
  const named = [
    'android/build.gradle',
    'android/settings.gradle',
    'android/app/fonts.gradle',
    'ios/Podfile',
  ].flatMap(script => read(script).match(/node_modules\/[^'"]+/g));
  expect(named.filter(file => !exists(file) && !exists(`${file}.rb`))).toEqual(
    [],
  );
});
