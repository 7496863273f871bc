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

test('both configurations have the app’s own identifier', () => {
  expect(targetSettings).toHaveLength(2);
  for (const settings of targetSettings) {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('com.hymnalreader');
    expect(settings.INFOPLIST_FILE).toBe('HymnalReader/Info.plist');
  }
});

test('the scene manifest names the scene delegate', () => {
  const {UISceneConfigurations, UIApplicationSupportsMultipleScenes} =
    info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [module, name] = scene.UISceneDelegateClassName.split('.');
  expect(UIApplicationSupportsMultipleScenes).toBe(false);
  expect(module).toBe('$(PRODUCT_MODULE_NAME)');
  expect(read(APP, `${name}.swift`)).toContain(
    `class ${name}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('the app is Spanish by default, and English too', () => {
  expect(project.developmentRegion).toBe('es');
  expect(project.knownRegions).toEqual(expect.arrayContaining(['es', 'en']));
  expect(info).toMatchObject({
    CFBundleDevelopmentRegion: 'es',
    CFBundleDisplayName: readJson('app.json').displayName,
    CFBundleLocalizations: ['es', 'en'],
  });
  expect(stringsIn('es')).toMatchObject({
    CFBundleDisplayName: info.CFBundleDisplayName,
    NSPhotoLibraryUsageDescription: info.NSPhotoLibraryUsageDescription,
  });
  expect(stringsIn('en').CFBundleDisplayName).toBe('Hymnal');
  expect(Object.keys(stringsIn('en'))).toEqual(Object.keys(stringsIn('es')));
});

test('it asks for no background mode, plain HTTP, backup or needless permission', () => {
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect(info.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(
    Object.keys(info).filter(key => /UsageDescription$/.test(key)),
  ).toEqual(['NSPhotoLibraryUsageDescription']);
});

test('the privacy manifest declares no collection, and a reason for each API', () => {
  const privacy = plist.parse(read(APP, 'PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toEqual([]);
  const reasons = privacy.NSPrivacyAccessedAPITypes.map(api => [
    api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
    api.NSPrivacyAccessedAPITypeReasons,
  ]);
  expect(Object.fromEntries(reasons)).toEqual({
    DiskSpace: ['E174.1'],
    FileTimestamp: ['C617.1'],
    SystemBootTime: ['35F9.1'],
    UserDefaults: ['CA92.1'],
  });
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
