import {generateBook} from '../../../tools/book/generate.js';
import {sampleBook} from '../../../tools/book/sample.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {scratchFolder} from './scratch.js';

const {save, problemsOf} = scratchFolder();

const read = value => importBook(save('libro.JSON', JSON.stringify(value)));

test.each([
  ['the sample', sampleBook()],
  ['a generated book', generateBook(650)],
])('%s imports unchanged', (_, book) => {
  expect(read(book)).toEqual({book, warnings: [], madeUp: 0});
});

test('a bare list is cleaned, completed and folded afresh', () => {
  const {book, warnings} = read([
    {
      number: 5,
      title: 'AÑO DEL SEÑOR',
      titleFolded: 'stale',
      firstLineFolded: 'stale',
      stanzas: ['1. Llegó  el día\r\n_(el día)__'],
      coro: 'Mal llamado',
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
  expect(warnings).toMatchObject([
    {cause: 'the unknown field "coro" is left out'},
  ]);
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
    {"number": 3, "title": 3, "stanzas": "d", "credits": "e"},
    {"number": 4, "title": "E", "stanzas": []},
    null
  ], "themes": [
    {"name": "Salmos: gozo", "hymnNumbers": [1, 9]},
    {"name": "Sin himnos"}
  ]}`;
  expect(problemsOf('libro.json', text)).toEqual([
    '3: hymn 1 appears twice',
    '4: hymn 2a: number must be a whole number from 1',
    '5: hymn 3: title must be text',
    '5: hymn 3: stanzas must be a list of one or more texts',
    '5: hymn 3: credits must be an object of texts',
    '6: hymn 4 has no lyrics',
    '7: each of the hymns must be an object',
    '9: theme Salmos: gozo: there is no hymn 9',
    '10: a theme must have an id, a name and hymnNumbers',
  ]);
});

test.each([
  [
    '[\n{"number": 1\n"title": "A"}]',
    '3: this is not valid JSON: comma expected',
  ],
  ['', '1: this is not valid JSON: value expected'],
  ['[{"number": {}}]', '1: hymn [object Object]: title must be text'],
  ['null', '1: the book has no hymns'],
  ['{\n"hymns": {}}', '2: hymns must be a list'],
  ['{\n"about": "A"}', '2: about must be an object'],
  ['[{"chorus": "a",\n"chorus": "b"}]', '2: "chorus" is given twice'],
  ['{"hymns": [1, 2],\n"hymns": []}', '2: "hymns" is given twice'],
])('%j is refused', (text, problem) => {
  expect(problemsOf('libro.json', text)).toContain(problem);
});

test('a list beside the hymns is not left out silently', () => {
  expect(read({...generateBook(1), coros: []}).warnings).toMatchObject([
    {cause: 'the unknown field "coros" is left out'},
  ]);
});
