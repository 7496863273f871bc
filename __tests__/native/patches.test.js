import {filesUnder, read, readJson} from './project.js';

const PATCHES = filesUnder('patches');

/** Each hunk's file, and its text as it reads once the patch is applied. */
const hunksOf = patch =>
  read('patches', patch)
    .split(/^diff --git .*\n/m)
    .slice(1)
    .flatMap(diff => {
      const [header, ...hunks] = diff.split(/^@@.*\n/m);
      return hunks.map(hunk => ({
        file: header.match(/^\+\+\+ b\/(.*)/m)[1],
        text: hunk.replace(/^[-\\].*\n/gm, '').replace(/^[+ ]/gm, ''),
      }));
    });

test('an install applies the patches, and fails if one does not fit', () => {
  expect(readJson('package.json').scripts.prepare).toMatch(
    /^patch-package --error-on-fail /,
  );
});

describe.each(PATCHES)('%s', patch => {
  const [, name, version] = patch.match(/^(.+)\+(.+)\.patch$/);

  test('is for the installed version', () => {
    expect(readJson('node_modules', name, 'package.json').version).toBe(
      version,
    );
  });

  test('is applied', () => {
    const hunks = hunksOf(patch);
    expect(hunks).not.toEqual([]);
    expect(hunks.filter(({file, text}) => !read(file).includes(text))).toEqual(
      [],
    );
  });

  test('is explained in the docs', () => {
    const [, section] = read('docs/phone.md').split('## Patches');
    expect(section).toContain(name);
  });
});

const PLAYER =
  'react-native-track-player/android/src/main/java/com/doublesymmetry/trackplayer';

test.each([
  [`${PLAYER}/module/MusicModule.kt`, /val scope = MainScope\(\)/],
  [`${PLAYER}/module/MusicModule.kt`, /fromBundle\(\s*musicService\.tracks/],
  [`${PLAYER}/service/MusicService.kt`, /reactNativeHost|START_STICKY/],
  [
    'react-native-track-player/ios/RNTrackPlayer/RNTrackPlayerBridge.m',
    /sleep/i,
  ],
  ['react-native-fs/RNFSManager.m', /NSInteger \*/],
  [
    'react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    /Log\..*\$\{?(options|html)/,
  ],
])('%s is rid of %s', (file, fault) => {
  expect(read('node_modules', file)).not.toMatch(fault);
});
