// One hymn, in the shapes in which home-made apps keep theirs.
import fc from 'fast-check';

import {bookProblems} from '../../../logic/bookValidation.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {briefly, causesOf, failureOf, scratchFolder} from './scratch.js';

const {save} = scratchFolder();

const fileOf = value => save('libro.json', JSON.stringify(value));
const read = value => importBook(fileOf(value));

const A = 'La aurora canta\nsobre el trigal';
const B = 'La tarde duerme\njunto al nogal';
const CORO = 'Vamos al campo\nvamos allá';
const [a, b, coro] = [A, B, CORO].map(text => text.split('\n'));
const titulo = 'La aurora';
const letra = `${A}\n\nCoro\n${CORO}\n\n${B}`;
const HYMN = {number: 7, title: titulo, stanzas: [A, B], chorus: CORO};

const songWith = fields => [{numero: 7, titulo, ...fields}];

function expectTheHymn({book, warnings}) {
  expect(book.hymns).toMatchObject([HYMN]);
  expect(briefly(book.hymns[0])).toBe(briefly(HYMN));
  expect(book.hymns[0].credits).toEqual({});
  expect([book.themes, warnings]).toEqual([[], []]);
}

test.each([
  ['keyed by number', {7: {titulo, letra}}],
  ['keyed by number, with ids', {himnos: {'007': {id: 71, titulo, letra}}}],
  ['keyed by title', {[titulo]: {numero: '7', letra}}],
  ['keyed by chance', {songs: {'-Nab': {name: titulo, no: '07', letra}}}],
  ['in sections', [{seccion: 'Gozo', himnos: songWith({letra})}]],
  ['under a name for lyrics', {titulo: 'Libro', contenido: songWith({letra})}],
  ['in a dump', [{type: 'header'}, {data: [{id: '7', titulo, letra}]}]],
  ['with long names', [{song_number: 7, tituloDelHimno: titulo, Letra: letra}]],
  ['titled by "himno"', [{id: 7, himno: titulo, letra}]],
  ['numbered by "himno"', [{id: 71, himno: 7, titulo, letra}]],
  ['numbered in its titles', [{id: 71, titulo: `7. ${titulo}`, letra}]],
  [
    'with empty fields',
    songWith({letra, coro: false, autor: null, tags: [], texto: ''}),
  ],
  ['with ids and files', songWith({letra, categoria: 3, musica: '007.mp3'})],
])('a book %s', (_, value) => expectTheHymn(read(value)));

test.each([
  [
    'HTML',
    {
      content: `<p>${a.join('<br />\n')}</p>\n<p><b>CORO:</b><br>${coro.join('<br>')}</p><div>${b.join('</div><div>')}</div>`,
    },
  ],
  ['columns', {coro: CORO, estrofa1: A, estrofa2: B, estrofa3: null}],
  ['lists of lines', {estrofas: [a, b], coro}],
  ['lines with blanks', {lineas: [...a, '', 'Coro:', ...coro, '', ...b]}],
  ['keyed parts', {letra: {v1: A, c: CORO, v2: B}}],
  ['an object in alphabetical order', {lyrics: {chorus: CORO, verses: [A, B]}}],
  [
    'typed parts',
    {
      secciones: [
        {texto: A, tipo: 'estrofa'},
        {texto: CORO, tipo: 'coro'},
        {texto: B, estrofa: 2},
        {tipo: 'coro'},
      ],
    },
  ],
  [
    'tagged parts',
    {
      slides: [
        {tag: 'V1', text: A},
        {tag: 'C', text: CORO},
        {tag: 'V2', lines: b.map(text => ({text}))},
      ],
    },
  ],
  [
    'flagged parts',
    {
      verses: [
        {text: A, isChorus: false},
        {text: CORO, isChorus: true},
        {text: B},
      ],
    },
  ],
  [
    'stanzas that each have the chorus',
    {estrofas: [A, B].map(texto => ({texto, coro: CORO}))},
  ],
  ['a text, with its chorus in a field too', {letra, coro: CORO}],
  ['a text that repeats its chorus unlabelled', {letra: `${letra}\n\n${CORO}`}],
  [
    'stanzas that recall the chorus field',
    {estrofas: [A, 'Coro', B, 'Coro'], coro: CORO},
  ],
])('lyrics as %s', (_, fields) => expectTheHymn(read(songWith(fields))));

test.each([
  {autor: 'Ana', compositor: 'Beto', tema: 'Gozo'},
  {autor_letra: 'Ana', autorMusica: 'Beto', categorias: ['Gozo']},
  {creditos: 'Letra: Ana; Música: Beto', categoria: {id: 3, nombre: 'Gozo'}},
  {creditos: {letra: 'Ana', musica: {nombre: 'Beto'}}, tags: 'Gozo'},
  {
    authors: [{name: 'Ana'}, {name: 'Beto', role: 'composer'}],
    topics: ['Gozo'],
  },
  {meta: {author: 'Ana', music: 'Beto', tags: ['Gozo']}, cita: {texto: 'Paz'}},
])('%j gives credits and a theme', fields => {
  const {hymns, themes} = read(songWith({letra, ...fields})).book;
  expect(hymns[0].credits).toEqual({lyricist: 'Ana', composer: 'Beto'});
  expect(themes).toMatchObject([{name: 'Gozo'}]);
});

test.each([
  [{partes: [{texto: A}, {tipo: 'R', texto: CORO}]}, 'name "R" is left out'],
  [{partes: [{texto: A}, {numero: 0, texto: CORO}]}, 'name "0" is left out'],
  [{letra: A, coro1: CORO, coro2: B}, '"coro1" and "coro2" are joined'],
  [{letra: `LA AURORA\n\n${letra}`}, 'stanza 1 is only its title'],
  [{letra: 'Vamos todos all&#225;'}, 'looks like markup'],
  [{letra, titulo: null}, 'it has no title, and takes its first line'],
])('%j is listed', (fields, cause) => {
  expect(causesOf(read(songWith(fields)).warnings)).toEqual([
    expect.stringContaining(cause),
  ]);
});

test.each([
  [songWith({letra, texto: 'Paz'}), '"letra" and "texto" could each be'],
  [songWith({poema: letra}), 'lyrics (found: numero, titulo, poema)'],
  [songWith({letra: {es: letra, en: 'Dawn'}}), 'letra.es, letra.en)'],
  [[{pk: 7, fields: {titulo, letra}}], 'wants a list of songs'],
  [{titulo, versos: [{nombre: '1', lineas: a}]}, 'wants a list of songs'],
  [null, 'wants a list of songs'],
])('%j gets one message', (value, cause) => {
  const twice = Array.isArray(value) ? [...value, ...value] : value;
  expect(causesOf(failureOf(fileOf(twice)))).toEqual([
    expect.stringContaining(cause),
  ]);
});

test('a song may be keyed "themes"', () => {
  expect(read({themes: {titulo, letra}}).book.hymns).toMatchObject([
    {title: titulo},
  ]);
});

test('any JSON with the usual names gives a sound book or a refusal', () => {
  const names =
    'numero id titulo nombre letra estrofas coro tipo autor tags 1 about themes name hymnNumbers credits chorusAfter firstLine __proto__';
  const {object} = fc.letrec(tie => ({
    value: fc.oneof(
      {maxDepth: 3},
      fc.constantFrom(null, true, 0, 7, '', 'Coro', titulo, letra),
      fc.array(tie('value'), {maxLength: 3}),
      tie('object'),
    ),
    object: fc.dictionary(fc.constantFrom(...names.split(' ')), tie('value'), {
      maxKeys: 4,
    }),
  }));
  let imported = 0;
  fc.assert(
    fc.property(object, object, (rest, fields) => {
      const value = {...rest, himnos: songWith({letra, ...fields})};
      if (failureOf(fileOf(value)).length === 0) {
        imported++;
        expect(bookProblems(read(value).book)).toEqual([]);
      }
    }),
    {seed: 645, numRuns: 300},
  );
  expect(imported).toBeGreaterThan(100);
});
