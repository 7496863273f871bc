import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {sampleBook} from '../../../tools/book/sample.js';
import {ROOT} from '../../../tools/paths.cjs';
import {writeBuild} from '../../../tools/preview/folder.js';

let out;
beforeEach(() => {
  out = fs.mkdtempSync(path.join(os.tmpdir(), 'hymnal-out-'));
});
afterEach(() => fs.rmSync(out, {recursive: true}));

const write = (name, text) => fs.writeFileSync(path.join(out, name), text);
const read = name => fs.readFileSync(path.join(out, name), 'utf8');
const listing = folder =>
  fs.readdirSync(path.join(out, folder)).filter(name => name[0] !== '.');

test("a rebuild removes the last build's files, and nobody else's", () => {
  writeBuild(out, {
    'app.1.js': 'a',
    'sw.js': 'b',
    'audio/1.mp3': 'c',
    'audio/2.mp3': 'd',
    'gone.txt': 'e',
  });
  write('CNAME', 'added');
  write('audio/2.mp3', 'replaced');
  fs.rmSync(path.join(out, 'gone.txt'));

  writeBuild(out, {'app.2.js': 'f', 'sw.js': 'g'});
  expect(listing('.')).toEqual(['CNAME', 'app.2.js', 'audio', 'sw.js']);
  expect(listing('audio')).toEqual(['2.mp3']);
  expect(read('sw.js')).toBe('g');
});

describe('a build stops before it writes anything', () => {
  const BUILD = {'app.2.js': 'a', 'index.html': 'b', 'sw.js': 'c'};

  test("at a site's own files, even empty ones, and names them", () => {
    write('index.html', 'the church');
    write('sw.js', '');
    expect(() => writeBuild(out, BUILD)).toThrow(
      /\n {2}index\.html\n {2}sw\.js\n.*--out/,
    );
    expect(fs.readdirSync(out)).toEqual(['index.html', 'sw.js']);
    expect(read('index.html')).toBe('the church');
  });

  test.each([
    ['a file of its own that was replaced', 'index.html'],
    ['a record that cannot be read', '.hymnal-files.json'],
  ])('at %s', (_, name) => {
    writeBuild(out, {'app.1.js': 'a', 'index.html': 'b'});
    write(name, 'the church');
    expect(() => writeBuild(out, BUILD)).toThrow('index.html');
    expect(listing('.')).toEqual(['app.1.js', 'index.html']);
    expect(read(name)).toBe('the church');
  });

  test('at a book that the app would refuse, with status 1', () => {
    const book = sampleBook();
    book.hymns[1].stanzas = [];
    write('book.json', JSON.stringify(book));
    const options = ['--out', out, '--hymnal', path.join(out, 'book.json')];
    const {status, stderr} = spawnSync(
      process.execPath,
      ['tools/preview/export.js', ...options],
      {cwd: ROOT, encoding: 'utf8'},
    );
    expect(status).toBe(1);
    expect(stderr).toMatch(/refuse this book: hymn 2\b.*npm run hymnal/);
    expect(fs.readdirSync(out)).toEqual(['book.json']);
  });
});
