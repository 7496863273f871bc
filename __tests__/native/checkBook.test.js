import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {sampleBook} from '../../tools/book/sample.js';
import {inProject, temporaryFolder} from './project.js';
import {phases} from './xcodeProject.js';

const folder = temporaryFolder();
const sample = sampleBook();

function saved(name, text) {
  const file = path.join(folder, name);
  fs.writeFileSync(file, text);
  return file;
}

const bookFile = (name, book) => saved(name, JSON.stringify(book));

// Each is named outright, since an imported book may be in the project.
const SAMPLE = bookFile('sample.json', sample);
const REAL = bookFile('real.json', {...sample, about: {title: 'Himnos'}});

const run = (command, args, env) =>
  spawnSync(command, args, {
    cwd: folder,
    encoding: 'utf8',
    env: {PATH: process.env.PATH, ...env},
  });

const check = env =>
  run(process.execPath, [inProject('tools/phone/checkBook.js')], env);

test('a sound book passes, and is named', () => {
  expect(check({HYMNAL_BOOK: REAL})).toMatchObject({
    status: 0,
    stdout: `Hymnbook: Himnos, ${sample.hymns.length} hymns\n`,
  });
});

test('a relative book is sought from the project’s root, as Metro seeks it', () => {
  const HYMNAL_BOOK = path.relative(inProject(), REAL);
  expect(check({HYMNAL_BOOK}).status).toBe(0);
  expect(check({HYMNAL_BOOK: 'real.json'}).status).toBe(1);
});

test.each([undefined, '0'])(
  'the sample stops a release when HYMNAL_ALLOW_SAMPLE is %s',
  HYMNAL_ALLOW_SAMPLE => {
    expect(check({HYMNAL_BOOK: SAMPLE, HYMNAL_ALLOW_SAMPLE})).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^error: .*sample.*HYMNAL_ALLOW_SAMPLE=1/),
    });
  },
);

test('the sample passes when it is allowed', () => {
  expect(check({HYMNAL_BOOK: SAMPLE, HYMNAL_ALLOW_SAMPLE: '1'}).status).toBe(0);
});

test.each([
  [
    'hymns with no stanzas',
    bookFile('unsound.json', {
      ...sample,
      hymns: sample.hymns.map(hymn => ({...hymn, stanzas: []})),
    }),
    /hymn 1: stanzas must be[^]*and \d+ more/,
  ],
  ['a file that holds null', bookFile('null.json', null), /has no hymns/],
  ['a cut file', saved('cut.json', '{"about":'), /is not a book/],
  ['a missing file', path.join(folder, 'absent.json'), /absent\.json/],
])('nothing lets a release through with %s', (_, HYMNAL_BOOK, message) => {
  expect(check({HYMNAL_BOOK, HYMNAL_ALLOW_SAMPLE: '1'})).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
});

describe('Xcode’s phase', () => {
  const at = phases.findIndex(({name}) => name === 'Check the hymnbook');
  const {alwaysOutOfDate, shellPath, shellScript} = phases[at];

  test('runs in every build, before anything is compiled', () => {
    expect(Number(alwaysOutOfDate)).toBe(1);
    expect(at).toBeLessThan(
      phases.findIndex(({isa}) => isa === 'PBXSourcesBuildPhase'),
    );
  });

  test.each([
    ['Debug', 'build', '', 0],
    ['Debug', 'install', '', 1],
    ['Release', 'build', '', 1],
    ['Release', 'install', '', 1],
    ['Release', 'install', 'export HYMNAL_ALLOW_SAMPLE=1', 0],
  ])(
    'on the sample, %s %s with the local settings "%s" exits with %i',
    (CONFIGURATION, ACTION, localSettings, status) => {
      saved('.xcode.env.local', localSettings);
      const result = run(shellPath, ['-c', shellScript], {
        ACTION,
        CONFIGURATION,
        HYMNAL_BOOK: SAMPLE,
        PODFILE_DIR: folder,
        REACT_NATIVE_PATH: inProject('node_modules/react-native'),
        SRCROOT: inProject('ios'),
      });
      expect(result.status).toBe(status);
      expect(result.stderr.includes('sample hymnbook')).toBe(status === 1);
    },
  );
});
