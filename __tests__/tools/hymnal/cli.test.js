import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {ROOT} from '../../../tools/paths.cjs';
import {scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

const GOOD = '## 4. UNO\n1) Primera línea\n@CORO\nOtra\n@TAGS\nNavidad\n';

// As npm runs it: in the project's root, with the user's folder in INIT_CWD.
const runWith = (nodeOptions, ...args) =>
  spawnSync(
    process.execPath,
    [...nodeOptions, path.join('tools', 'hymnal', 'cli.js'), ...args],
    {
      cwd: ROOT,
      env: {...process.env, INIT_CWD: pathOf()},
      encoding: 'utf8',
    },
  );

const hymnal = (...args) => runWith([], ...args);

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
  [['folder', '--out', 'book.json'], 'OpenLyrics or ChordPro song'],
  [['libro.txt', '--out', 'folder'], 'cannot write it: this is a folder'],
  [['libro.txt', '--out', 'libro.txt'], 'would replace its own source'],
  [['libro.txt', '--out', 'b.json', '--encoding', 'x'], 'not a known encoding'],
  [['libro.txt', '--out', 'b.json', '--audio', 'x'], 'there is no such file'],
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

test('the options reach the book, and the summary tells all', () => {
  save(
    'libro.txt',
    Buffer.from(
      `${GOOD}## 9. Canción\nAño nuevo\nTr. Autor de prueba`,
      'latin1',
    ),
  );
  save('temas.txt', 'Bautismo: 4-9');
  save('audio/009.mp3', '');
  const {stdout, stderr} = hymnal(
    ...'libro.txt --out b.json --themes temas.txt --audio audio'.split(' '),
    ...['--encoding', 'windows-1252', '--title', 'Mío', '--credits', 'Cedido'],
  );
  expect(JSON.parse(contentOf('b.json')).about).toEqual({
    title: 'Mío',
    credits: 'Cedido',
  });
  expect(stderr).toContain('temas.txt:1: theme Bautismo: the book has gaps');
  expect(stdout.split('\n').slice(0, 9)).toEqual([
    'Mío',
    '  Hymns: 2, numbered 4 to 9',
    '  Numbers made up: 0',
    '  Gaps in the numbering: 1-3, 5-8',
    '  With a chorus: 1',
    '  With credits: 1',
    '  With audio: 1',
    '  Themes: Bautismo (2), Navidad (1)',
    '  Left out or worth checking: 1, listed above',
  ]);
});

test('a repeated problem is told once, with its count and first lines', () => {
  const headings = Array.from({length: 40}, (_, at) => `## ${at + 1}. Vacío`);
  const source = save('libro.txt', headings.join('\n'));
  const {stderr} = hymnal('libro.txt', '--out', 'book.json');
  expect(stderr.replaceAll(source, 'F').split('\n\n')[0]).toBe(
    'F:1: hymn 1 has no lyrics\n  40 like this: also F:2, F:3, F:4, F:5 and others',
  );
});

test('Ctrl+C while the book is being written leaves no draft', () => {
  save('libro.txt', GOOD);
  const interrupt = save(
    'interrupt.cjs',
    `const fs = require('node:fs');
    const {writeFileSync} = fs;
    fs.writeFileSync = (...args) => {
      writeFileSync(...args);
      process.kill(process.pid, 'SIGINT');
    };`,
  );
  runWith(['--require', interrupt], 'libro.txt', '--out', 'new/book.json');
  expect(fs.readdirSync(pathOf('new'))).toEqual(['book.json']);
});

describe('a book that replaces another', () => {
  const AURORA = 'Aurora\nCanta la aurora\nsobre el trigal';
  const BARCA = 'Barca\nVuelve la barca\njunto al juncal';
  const run = (hymns, ...args) => {
    save(
      'libro.txt',
      hymns.map((text, at) => `## ${at + 1}. ${text}`).join('\n'),
    );
    return hymnal('libro.txt', '--out', 'book.json', ...args);
  };
  beforeEach(() => run([AURORA, BARCA]));

  test('stops at a forgotten option, until --without', () => {
    run([AURORA, BARCA], '--credits', 'Cedido');
    const {status, stderr} = run([AURORA, BARCA]);
    expect(status).toBe(1);
    expect(stderr).toContain("would lose a publisher's notice; give --credits");
    expect(contentOf('book.json')).toContain('Cedido');
    expect(run([AURORA, BARCA], '--without', 'credits').status).toBe(0);
    expect(contentOf('book.json')).not.toContain('Cedido');
  });

  test('may correct titles and lines, and add hymns', () => {
    const corrected = [
      AURORA.replace('Aurora', 'Al amanecer'),
      BARCA.replace('Vuelve la', 'Torna mi'),
      'Aldea\nDuerme la aldea',
    ];
    expect(run(corrected).status).toBe(0);
  });

  test.each([
    ['swapped hymns', [BARCA, AURORA], '1, 2'],
    ['a namesake', [AURORA, 'Barca\nDuerme la aldea\nbajo el nogal'], '2'],
  ])('stops at %s, until --renumber', (_, hymns, numbers) => {
    const before = contentOf('book.json');
    const {status, stderr} = run(hymns);
    expect(status).toBe(1);
    expect(stderr).toContain(`would name a different hymn: ${numbers}\n`);
    expect(contentOf('book.json')).toBe(before);
    expect(run(hymns, '--renumber').status).toBe(0);
    expect(contentOf('book.json')).not.toBe(before);
  });
});

describe('unnumbered songs', () => {
  const addSong = title =>
    save(`in/cantos/${title}.cho`, `{t: ${title}}\nLa de ${title}`);
  const titles = () =>
    JSON.parse(contentOf('out/b.json')).hymns.map(hymn => hymn.title);
  const run = (...args) => hymnal('in/cantos', '--out', 'out/b.json', ...args);
  const lock = () => fs.chmodSync(pathOf('in'), 0o555);
  beforeEach(() => addSong('Monte'));
  afterEach(() => fs.chmodSync(pathOf('in'), 0o755));

  test.each([
    ['beside the source', [], 'in/cantos.numbers.json', () => {}],
    ['where asked', ['--numbers', 'n/n.json'], 'n/n.json', lock],
    [
      'beside the book, from a read-only folder',
      [],
      'out/cantos.numbers.json',
      lock,
    ],
  ])('keep their numbers %s', (_, args, file, prepare) => {
    save('in/cantos/leeme.txt', '');
    prepare();
    const {stdout} = run(...args);
    expect(stdout).toContain('Other files skipped: 1 (1 .txt)');
    expect(stdout).toContain('Numbers made up: 1');
    expect(stdout).toContain(`Keep ${pathOf(file)}`);
    addSong('Alba');
    run(...args);
    expect(titles()).toEqual(['Monte', 'Alba']);
    expect(JSON.parse(contentOf(file))).toHaveLength(2);
  });

  test('are refused if their numbers cannot be brought up to date', () => {
    run();
    lock();
    addSong('Alba');
    const {status, stderr} = run();
    expect(status).toBe(1);
    expect(stderr).toContain('--numbers FILE');
    expect(titles()).toEqual(['Monte']);
  });

  test('leave no numbers behind when the book cannot be written', () => {
    fs.mkdirSync(pathOf('out/b.json'), {recursive: true});
    expect(run().status).toBe(1);
    expect(fs.readdirSync(pathOf('in'))).toEqual(['cantos']);
  });
});
