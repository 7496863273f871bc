// The same hymn in every format, saved in every way.
import fs from 'node:fs';

import {importBook} from '../../../tools/hymnal/importBook.js';
import {failureOf, scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

const HYMN = {
  number: 2,
  title: '¡Qué mañana!',
  stanzas: ['Llegó “el día”\nal pinar', 'Se fue la niebla'],
  chorus: 'Canción de otoño',
  credits: {composer: 'Autor de prueba'},
};

const FORMS = [
  [
    'libro.txt',
    `2. ¡Qué mañana!\n\n1. Llegó “el día”\nal pinar\n\nCoro:\nCanción de otoño\n\n2. Se fue la niebla\n\nMúsica: Autor de prueba\n`,
  ],
  [
    'libro.md',
    `HIMNO 2 - ¡Qué mañana!\nLlegó “el día”\nal pinar\n\nEstribillo\nCanción de otoño\n\nSe fue la niebla\nMÚSICA: Autor de prueba`,
  ],
  [
    'libro.text',
    `## 2. ¡QUÉ MAÑANA!\n***\n1) Llegó “el día”\nal pinar\n***\n@CORO\nCanción de otoño\n***\n2) Se fue la niebla\nMúsica: Autor de prueba\n`,
  ],
  [
    'libro/a.md',
    `---\ntítulo: ¡Qué mañana!\nnumber: 002\ncomposer: Autor de prueba\n---\n## 1\nLlegó “el día”\nal pinar\n\n## Coro\n> *Canción de otoño*\n\n## 2\nSe fue la niebla\n`,
  ],
  ['libro.json', JSON.stringify([HYMN], null, 1)],
  [
    'libro/a.cho',
    `{title: ¡Qué mañana!}\n{meta: number 2}\n{composer: Autor de prueba}\n\n[G]Llegó “el [D]día”\nal pinar\n\n{soc}\nCanción de otoño\n{eoc}\n\nSe fue la niebla\n`,
  ],
  [
    'libro/a.xml',
    `<?xml version="1.0" encoding="UTF-8"?>
<song xmlns="http://openlyrics.info/namespace/2009/song" version="0.8">
<properties><titles><title>002 - ¡Qué mañana!</title></titles>
<authors><author/><author type="music">Autor de prueba</author></authors></properties>
<lyrics><verse name="v1a"><lines>Llegó “el día”</lines></verse>
<verse name="v1b"><lines>al pinar</lines></verse>
<verse name="c"><lines>Canción de otoño</lines></verse>
<verse name="v2"><lines>Se fue la niebla</lines></verse></lyrics></song>`,
  ],
];

const utf16 = text => Buffer.from(text, 'utf16le');
const windows1252 = text =>
  Buffer.from(text.replace('“', '\x93').replace('”', '\x94'), 'latin1');

const ENCODINGS = [
  ['UTF-8', text => text],
  ['UTF-8 with a BOM', text => `\ufeff${text}`],
  ['UTF-16LE', text => utf16(`\ufeff${text}`)],
  ['UTF-16BE', text => utf16(`\ufeff${text}`).swap16()],
  ['UTF-16 with no BOM', utf16, 'utf-16le'],
  ['Windows-1252', windows1252, 'windows-1252'],
  ['a BOM against the option', text => `\ufeff${text}`, 'windows-1252'],
  ['decomposed accents', text => text.normalize('NFD')],
  [
    'non-breaking spaces',
    text => text.replace(/(?<=[\p{L}.]) (?=\p{L}+(?![\p{L}=]))/gu, '\u00a0'),
  ],
];

describe.each(FORMS)('%s', (name, text) => {
  const sourceOf = (content, fileName = name) => {
    save(fileName, content);
    return pathOf(fileName.split('/')[0]);
  };
  const clean = () => importBook(sourceOf(text));

  test('gives the hymn, and so does the book that it becomes', () => {
    const {book, warnings} = clean();
    expect(book.hymns).toMatchObject([HYMN]);
    expect(warnings).toEqual([]);
    expect(importBook(save('otra.json', JSON.stringify(book))).book).toEqual(
      book,
    );
  });

  test.each(ENCODINGS)('in %s, with any line ending', (...row) => {
    const [, encode, encoding] = row;
    const expected = clean();
    for (const ending of ['\n', '\r\n', '\r']) {
      const source = sourceOf(encode(text.replaceAll('\n', ending)));
      expect(importBook(source, {encoding})).toEqual(expected);
    }
  });

  test('with an upper-case extension', () => {
    const expected = clean();
    fs.rmSync(pathOf(name));
    const loud = name.replace(/\.\w+$/, extension => extension.toUpperCase());
    expect(importBook(sourceOf(text, loud))).toEqual(expected);
  });

  test.each([
    ['windows-1252', windows1252],
    ['utf-16le', utf16],
    ['utf-8', each => each, 'windows-1252'],
  ])('in %s is refused rather than garbled', (...row) => {
    const [advice, encode, encoding] = row;
    expect(failureOf(sourceOf(encode(text)), {encoding})).toEqual([
      {
        file: pathOf(name),
        line: expect.any(Number),
        cause: expect.stringContaining(`try --encoding ${advice}`),
      },
    ]);
  });
});

describe('a source is refused', () => {
  const causeOf = source => failureOf(source)[0].cause;

  test.each(['libro.txt', 'libro.json', 'libro/a.xml'])(
    'past 50 MB: %s',
    name => {
      fs.truncateSync(save(name, ''), 50e6 + 1);
      expect(causeOf(pathOf(name.split('/')[0]))).toContain('limit of 50 MB');
    },
  );

  test.each(
    [
      ['libro.txt', '## 1. A\na\n'.repeat(20001), '20,000 hymns'],
      [
        'libro.json',
        JSON.stringify(Array(20001).fill({letra: 'a'})),
        '20,000 hymns',
      ],
      [
        'libro.json',
        `[{"titulo": "${'A'.repeat(2001)}", "letra": "a"}]`,
        '2,000 characters',
      ],
      ['libro.cho', '{t: A}\na\n{ns}\n'.repeat(20001), '20,000 hymns'],
      ['libro.txt', '\n'.repeat(2e6), '2,000,000 lines'],
      ['libro.txt', `1. A\n${'a'.repeat(2001)}`, '2,000 characters'],
      ['libro.txt', `1. A${'\n\na'.repeat(501)}`, '500 stanzas'],
      ['libro.txt', `1. A${'\na'.repeat(201)}`, '200 lines in a stanza'],
      ['libro.cho', `${'a'.repeat(2000)}\n`.repeat(6), '10,000 characters'],
    ].map(([name, text, limit]) => [limit, name, text]),
  )('past %s: %s', (limit, name, text) => {
    expect(causeOf(save(name, text))).toContain(`limit of ${limit}`);
  });

  test.each([
    ['libro.json', '['],
    ['libro.xml', '<song>'],
  ])('if it is nested without end: %s', (name, opening) => {
    expect(causeOf(save(name, opening.repeat(1e5)))).toContain('too deeply');
  });

  test('if it holds a control character', () => {
    expect(causeOf(save('libro.txt', '1. A\n\x1b[1ma'))).toContain('control');
  });

  test.each([
    ['libro.DOCX', 'PK', /Word; save it as plain text/],
    ['libro.txt', '%PDF-1.4', /PDF; save it as plain text/],
    ['libro.yml', '- title: Alba', /YAML; export the songs as one JSON/],
    ['libro/1.yaml', 'title: Alba', /YAML; export the songs as one JSON/],
    ['libro/Alba', '<song>\n <title>Alba', /OpenSong; .* as OpenLyrics/],
    ['libro.sql', 'INSERT INTO himnos', /a database; export the songs/],
    ['libro.dat', 'SQLite format 3\0', /a database; export the songs/],
    ['libro.ts', '1. Alba', /source code; export the songs/],
    [
      'libro/himnos.dart',
      'final himnos = [];',
      /source code; export the songs/,
    ],
  ])('once, by the name of its format: %s', (name, text, message) => {
    save(name, text);
    expect(failureOf(pathOf(name.split('/')[0]))).toMatchObject([
      {cause: expect.stringMatching(message)},
    ]);
  });
});
