import fs from 'node:fs';
import path from 'node:path';

import {parse as parseOldPlist} from '@bacons/xcode/json';
import plist from 'plist';

import {PALETTES} from '../../styles/palettes.js';
import {
  attributesOf,
  elementsOf,
  exists,
  filesUnder,
  inProject,
  read,
  readJson,
} from './project.js';
import {
  filesIn,
  filesOfPhase,
  objects,
  project,
  targetSettings,
} from './xcodeProject.js';

const APP = 'ios/HymnalReader';
const IMAGES = `${APP}/Images.xcassets`;

const info = plist.parse(read(APP, 'Info.plist'));
const resources = filesOfPhase('PBXResourcesBuildPhase');

// A strings file is an old-style property list without its braces.
const stringsIn = language =>
  parseOldPlist(`{${read(APP, `${language}.lproj/InfoPlist.strings`)}}`);

test('every object that the Xcode project or its scheme names exists', () => {
  const named = [
    JSON.stringify(objects),
    read(
      'ios/HymnalReader.xcodeproj/xcshareddata/xcschemes/HymnalReader.xcscheme',
    ),
  ].flatMap(text => text.match(/\b[0-9A-F]{24}\b/g));
  expect(named.filter(id => !objects[id])).toEqual([]);
});

test('every file in the Xcode project exists, but for those that CocoaPods writes', () => {
  const files = filesIn(project.mainGroup);
  expect(files).toEqual(expect.arrayContaining(resources));
  expect(
    files.filter(file => !file.startsWith('Pods/') && !exists('ios', file)),
  ).toEqual([]);
});

test('every file of the app is compiled or copied', () => {
  const built = [...filesOfPhase('PBXSourcesBuildPhase'), ...resources];
  const leftOut = filesUnder(APP).filter(
    file =>
      !file.endsWith('.DS_Store') &&
      !built.some(item => `HymnalReader/${file}`.startsWith(item)),
  );
  expect(leftOut).toEqual(['Info.plist']);
});

test('both configurations have the identifier and version of the Android app', () => {
  const gradle = read('android/app/build.gradle');
  const onAndroid = name => gradle.match(`${name} "?([^"\\s]+)`)[1];
  const expected = {
    CURRENT_PROJECT_VERSION: Number(onAndroid('versionCode')),
    MARKETING_VERSION: onAndroid('versionName'),
    PRODUCT_BUNDLE_IDENTIFIER: onAndroid('applicationId'),
  };
  expect(targetSettings).toMatchObject([expected, expected]);
  expect(onAndroid('versionName')).toBe(readJson('package.json').version);
});

test('the scene manifest names the scene delegate', () => {
  const {UISceneConfigurations} = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, name] = scene.UISceneDelegateClassName.split('.');
  expect(read(APP, `${name}.swift`)).toContain(
    `class ${name}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('the default texts are the Spanish ones, and each has its English', () => {
  expect(info.CFBundleDisplayName).toBe(readJson('app.json').displayName);
  expect(stringsIn('es')).toMatchObject({
    CFBundleDisplayName: info.CFBundleDisplayName,
    NSPhotoLibraryUsageDescription: info.NSPhotoLibraryUsageDescription,
  });
  expect(Object.keys(stringsIn('en'))).toEqual(Object.keys(stringsIn('es')));
});

test('the fonts that are copied are the fonts that are registered', () => {
  const icons = 'node_modules/@react-native-vector-icons/material-icons';
  expect(
    read(icons, 'react-native-vector-icons-material-icons.podspec'),
  ).toContain("s.resources = 'fonts/*.ttf'");
  const copied = [...resources, ...filesUnder(`${icons}/fonts`)]
    .filter(file => file.endsWith('.ttf'))
    .map(file => path.basename(file));
  expect(copied).toHaveLength(3);
  expect([...info.UIAppFonts].sort()).toEqual(copied.sort());
});

test('the launch screen has the page’s colour, light and dark', () => {
  const storyboard = elementsOf(
    read(APP, `${info.UILaunchStoryboardName}.storyboard`),
  );
  const {name} = attributesOf(storyboard, 'color').find(
    ({key}) => key === 'backgroundColor',
  );
  const colours = readJson(IMAGES, `${name}.colorset/Contents.json`).colors.map(
    ({appearances, color}) => {
      const {red, green, blue} = color.components;
      return [
        appearances?.[0].value ?? 'light',
        `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase(),
      ];
    },
  );
  expect(Object.fromEntries(colours)).toEqual({
    light: PALETTES.light.page,
    dark: PALETTES.dark.page,
  });
  expect(read(APP, 'AppDelegate.swift')).toContain(`UIColor(named: "${name}")`);
});

test('the icon is 1024 pixels square, with no alpha channel', () => {
  const folder = `${IMAGES}/AppIcon.appiconset`;
  const [{filename}] = readJson(folder, 'Contents.json').images;
  const png = fs.readFileSync(inProject(folder, filename));
  const RGB = 2;
  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colourType: png[25],
  }).toEqual({width: 1024, height: 1024, colourType: RGB});
});
