import fs from 'node:fs';
import path from 'node:path';

import {strFromU8, unzipSync} from 'fflate';

import {PALETTES} from '../../styles/palettes.js';
import {iconDrawables} from '../../tools/phone/iconArt.js';
import {
  attributesOf,
  autolinking,
  elementsOf,
  exists,
  filesUnder,
  inProject,
  read,
  readJson,
} from './project.js';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;

const manifest = elementsOf(read(MAIN, 'AndroidManifest.xml'));
const [application] = attributesOf(manifest, 'application');
const [activity] = attributesOf(manifest, 'activity');

const resource = file => elementsOf(read(RES, file));

/** The named values in one file, by name. */
const valuesIn = file =>
  Object.fromEntries(
    resource(file)
      .filter(({attributes}) => attributes.name)
      .map(({attributes, text}) => [attributes.name, text]),
  );

/** The manifests that a library ships, as source or inside an archive. */
function manifestsOf({platforms: {android}}) {
  const source = path.join(android.sourceDir, 'src/main/AndroidManifest.xml');
  const libs = path.join(android.sourceDir, 'libs');
  const archived = (exists(libs) ? filesUnder(libs) : [])
    .filter(file => file.endsWith('.aar'))
    .map(file => unzipSync(fs.readFileSync(inProject(libs, file))))
    .map(archive => strFromU8(archive['AndroidManifest.xml']));
  return [read(source), ...archived];
}

describe('merged with the libraries’ manifests', () => {
  const fromLibraries = Object.values(autolinking().dependencies)
    .flatMap(manifestsOf)
    .flatMap(elementsOf);

  test('the app asks only for the permissions that it needs', () => {
    const permissions = new Set();
    for (const asked of attributesOf(
      [...fromLibraries, ...manifest],
      'uses-permission',
    )) {
      const name = asked['android:name'].replace('android.permission.', '');
      permissions[asked['tools:node'] === 'remove' ? 'delete' : 'add'](name);
    }
    expect([...permissions].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('no service is open to other apps', () => {
    const exported = attributesOf(fromLibraries, 'service').filter(
      service => service['android:exported'] === 'true',
    );
    expect(attributesOf(manifest, 'service')).toEqual(
      exported.map(service => ({
        'android:name': service['android:name'],
        'android:exported': 'false',
        'tools:replace': 'android:exported',
      })),
    );
  });

  test('no library sets an attribute of the application, which could conflict', () => {
    expect(
      attributesOf(fromLibraries, 'application').flatMap(Object.keys),
    ).toEqual([]);
  });
});

test('every resource parses, and every reference has its target', () => {
  const files = filesUnder(RES);
  const defined = files.flatMap(file => {
    const [type] = path.dirname(file).split('-');
    return type === 'values'
      ? resource(file).map(
          ({name, attributes}) => `@${name}/${attributes.name}`,
        )
      : `@${type}/${path.parse(file).name}`;
  });
  const referenced = [
    ...manifest,
    ...files.filter(file => file.endsWith('.xml')).flatMap(resource),
  ]
    .flatMap(({attributes, text}) => [...Object.values(attributes), text])
    // Names that start with abc_ are AppCompat's.
    .filter(value => /^@\w+\/(?!abc_)/.test(value));

  expect(referenced).toContain('@mipmap/ic_launcher');
  expect(defined).toEqual(expect.arrayContaining(referenced));
  for (const component of [application, activity]) {
    const name = component['android:name'].slice(1);
    expect(read(MAIN, `java/com/hymnalreader/${name}.kt`)).toContain(
      `class ${name} `,
    );
  }
});

test('the app has the name that app.json gives it', () => {
  expect(valuesIn('values/strings.xml').app_name).toBe(
    readJson('app.json').displayName,
  );
});

test.each([
  ['values', PALETTES.light],
  ['values-night', PALETTES.dark],
])('the window in %s has the page’s colour', (folder, palette) => {
  expect(valuesIn(`${folder}/palette.xml`)).toEqual({
    page: palette.page,
    accent: palette.accent,
    is_light: String(!palette.isDark),
  });
});

test.each(Object.entries(iconDrawables()))(
  '%s is up to date with the icon’s source',
  (name, xml) => {
    expect(read(RES, 'drawable', `${name}.xml`)).toBe(xml);
  },
);

test('the notification’s icon is white, and survives shrinking', () => {
  const [, name] = read('device/notifier.js').match(/smallIcon: '(\w+)'/);
  const colours = attributesOf(resource(`drawable/${name}.xml`), 'path').map(
    shape => shape['android:fillColor'],
  );
  expect([...new Set(colours)]).toEqual(['#ffffff']);
  expect(resource('raw/hymnal_keep.xml')[0].attributes['tools:keep']).toBe(
    `@drawable/${name}`,
  );
});

test('the serif’s two faces are linked under the names that React Native seeks', () => {
  const [, family] = read('styles/type.js').match(/SERIF = '(.+)'/);
  const faces = [
    ...read('android/app/fonts.gradle').matchAll(/"(\S+\.ttf)": "(\S+)"/g),
  ].map(([, source, asset]) => [
    asset,
    exists('node_modules/@expo-google-fonts/literata', source),
    source.includes('Italic'),
  ]);
  expect(faces).toEqual([
    [`${family}.ttf`, true, false],
    [`${family}_italic.ttf`, true, true],
  ]);
});
