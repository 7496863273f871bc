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
});
