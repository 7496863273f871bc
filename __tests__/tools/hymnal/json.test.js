import {generateBook} from '../../../tools/book/generate.js';
import {sampleBook} from '../../../tools/book/sample.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {summaryOf} from '../../../tools/hymnal/summary.js';
import {scratchFolder} from './scratch.js';

const {save, problemsOf} = scratchFolder();

const read = value => importBook(save('libro.JSON', JSON.stringify(value)));

test.each([
  ['the sample', sampleBook()],
  ['a generated book', generateBook(650)],
])('%s imports unchanged', (_, book) => {
  const {fields, ...result} = read(book);
  expect(result).toEqual({book, warnings: [], madeUp: 0});
});

test('a bare list is cleaned, completed and folded afresh', () => {
  const {book, warnings} = read([
    {
      number: 5,
      title: 'AÑO DEL SEÑOR',
      titleFolded: 'stale',
      firstLineFolded: 'stale',
      stanzas: ['1. Llegó  el día\r\n_(el día)__'],
    },
  ]);
  expect(book).toEqual({
    about: {title: 'Libro'},
    themes: [],
    hymns: [
      {
        number: 5,
        title: 'Año del Señor',
        titleFolded: 'ano del senor',
        firstLine: 'Llegó el día',
        firstLineFolded: 'llego el dia',
        stanzas: ['Llegó el día\n(el día)'],
        chorus: null,
        credits: {},
        audioKey: null,
      },
    ],
  });
  expect(warnings).toEqual([]);
});

test('comments, trailing commas and quoted numbers change nothing', () => {
  const typed = `// Borrador
    {"hymns": [{"number": "045", "title": "A", "stanzas": ["a",],},],
     "themes": [{"name": "Paz", "hymnNumbers": ["45"]}]}`;
  expect(importBook(save('libro.json', typed)).book).toEqual(
    read({
      hymns: [{number: 45, title: 'A', stanzas: ['a']}],
      themes: [{name: 'Paz', hymnNumbers: [45]}],
    }).book,
  );
});

test('each bad record is named with its line', () => {
  const text = `{"hymns": [
    {"number": 1, "title": "A", "stanzas": ["a"]},
    {"number": 1, "title": "B", "stanzas": ["b"]},
    {"number": "2a", "title": "C", "stanzas": ["c"]},
    {"number": 3, "title": "D", "stanzas": ["d"], "chorusAfter": {"2": 5}},
    {"number": 4, "title": "E", "stanzas": []},
    {"number": 5, "title": "F", "stanzas": ["f"], "audioKey": 5}
  ], "themes": [
    {"name": "Salmos: gozo", "hymnNumbers": [1, 9]},
    {"name": "Sin himnos"}
  ]}`;
  expect(problemsOf('libro.json', text)).toEqual([
    '3: hymn 1 appears twice',
    '4: hymn numbers are whole numbers from 1, and these are not: 2a',
    expect.stringMatching(/^5: hymn 3: chorusAfter must be/),
    '6: hymn 4 has no lyrics',
    '7: hymn 5: audioKey must be text or null',
    '9: theme Salmos: gozo: there is no hymn 9',
    '10: a theme must have a name and hymnNumbers',
  ]);
});

test.each([
  [
    '[\n{"number": 1\n"title": "A"}]',
    '3: this is not valid JSON: comma expected',
  ],
  ['', '1: this is not valid JSON: value expected'],
  [
    '{"hymns": [{"letra": "a"}],\n"about": {"title": 1}}',
    '2: about.title must be text',
  ],
  ['[{"chorus": "a",\n"chorus": "b"}]', '2: "chorus" is given twice'],
  ['{"hymns": [1, 2],\n"hymns": []}', '2: "hymns" is given twice'],
])('%j is refused', (text, problem) => {
  expect(problemsOf('libro.json', text)).toContain(problem);
});

test("a hand-written record keeps the app's own optional fields", () => {
  const own = {
    number: 3,
    title: 'Alba',
    firstLine: 'Ven hoy',
    stanzas: ['Canta ya', 'Ven hoy'],
    chorus: 'Gloria a Dios',
    chorusFirst: true,
    chorusAfter: {2: null},
    credits: {lyricist: 'A', composer: 'B', translator: 'C', tune: 'D'},
    audioKey: '003',
  };
  expect(read([own]).book.hymns).toMatchObject([own]);
});

test('the summary says once what each field was read as, or that it was left out', () => {
  const song = {titulo: 'Alba', letra: 'Canta ya', tono: 'G'};
  const himnos = [1, 2].map(numero => ({numero, ...song}));
  expect(summaryOf(read({himnos, coros: [{poema: 'Ven'}]}))).toContain(
    '  Fields read: numero as number, titulo as title, letra as lyrics\n' +
      '  Fields left out: tono, coros.poema\n',
  );
});
