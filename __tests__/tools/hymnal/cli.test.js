import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {ROOT} from '../../../tools/paths.cjs';
import {scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

const GOOD = '## 4. UNO\n1) Primera línea\n@CORO\nOtra\n@TAGS\nNavidad\n';

// As npm runs it: in the project's root, with the user's folder in INIT_CWD.
const hymnal = (...args) =>
  spawnSync(
    process.execPath,
    [path.join('tools', 'hymnal', 'cli.js'), ...args],
    {
      cwd: ROOT,
      env: {...process.env, INIT_CWD: pathOf()},
      encoding: 'utf8',
    },
  );

const contentOf = name => fs.readFileSync(pathOf(name), 'utf8');

test("it writes the book and sums it up, with paths from the user's folder", () => {
  save('libro.txt', GOOD);
  const {status, stdout} = hymnal('libro.txt', '--out', 'new/book.json');
  expect(status).toBe(0);
  expect(stdout).toContain('Hymns: 1,');
  expect(stdout).toContain('Themes: Navidad (1)');
  expect(JSON.parse(contentOf('new/book.json')).hymns).toMatchObject([
    {number: 4, title: 'Uno', chorus: 'Otra'},
  ]);
  expect(fs.readdirSync(pathOf('new'))).toEqual(['book.json']);
});

test('a failed import names file, line and cause, and leaves the old book', () => {
  const source = save('libro.txt', GOOD + GOOD);
  save('book.json', 'the old book');
  const {status, stderr} = hymnal('libro.txt', '--out', 'book.json');
  expect(status).toBe(1);
  expect(stderr).toContain(`${source}:7: hymn 4 appears twice`);
  expect(contentOf('book.json')).toBe('the old book');
});

test.each([
  [
    ['falta.txt', '--out', 'book.json'],
    'falta.txt: cannot read it: there is no such file',
  ],
  [['folder', '--out', 'book.json'], 'cannot read it: this is a folder'],
  [['libro.txt', '--out', 'folder'], 'cannot write it: this is a folder'],
  [['libro.txt', '--out', 'libro.txt'], 'would replace its own source'],
  [['--out', 'book.json'], 'Usage:'],
  [['libro.txt', '--out', 'book.json', '--fast'], "Unknown option '--fast'"],
])('%j fails with a plain message and writes nothing', (args, message) => {
  save('libro.txt', GOOD);
  fs.mkdirSync(pathOf('folder'));
  const {status, stderr} = hymnal(...args);
  expect(status).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect(fs.readdirSync(pathOf()).sort()).toEqual(['folder', 'libro.txt']);
  expect(contentOf('libro.txt')).toBe(GOOD);
});
