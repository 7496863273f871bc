// Each input in cases/ is a model-written reduction of how a public songbook is typed.
import path from 'node:path';

import {importBook} from '../../../tools/hymnal/importBook.js';
import {summaryOf} from '../../../tools/hymnal/summary.js';
import {briefly, failureOf} from './scratch.js';

const pathOf = name => path.join(__dirname, 'cases', name);

const A = 'Canta la aurora+sobre el trigal';
const B = 'Vuelve la barca+junto al juncal';
const C = 'Duerme la aldea+bajo el nogal';
const CORO = '<Brilla la lámpara+brilla otra vez>';

const AURORA = 'La aurora canta+sobre el trigal.';
const TARDE = 'La tarde duerme+junto al nogal.';
const BARCA = 'Sale la barca+de madrugada.';
const ALDEA = 'Duerme la aldea+bajo el pinar.';
const CAMPO = 'Vamos al campo,+vamos allá.';
const WHOLE = `La aurora: ${AURORA} <${CAMPO}> ${TARDE} <${CAMPO}>`;

test.each([
  [
    'title-number-100',
    [`99 Aurora: ${A}`, `100 La barca: ${B}`, `401 La aldea: ${C}`],
    [],
  ],
  ['filename-number', [`1 Trigal: ${A}`, `2 Barca: ${B}`], []],
  ['key-in-openlyrics', [`1 Aurora: ${CORO} ${A} ${CORO}`], [/^1: "RE m"/]],
  [
    'key-in-text.txt',
    [`1 Aurora: ${A}`, `2 Barca: ${B}`],
    [/^3: "G Menor"/, /^10: "FA#"/],
  ],
  [
    'qualified-chorus.txt',
    [
      `1 Aurora: ${A} ${CORO} ${B} ${CORO}`,
      `2 Barca: ${A} ${CORO} ${B} <${C}>`,
    ],
    [],
  ],
  ['ordinal-chorus.txt', [`1 Aurora: ${A} ${CORO} ${B} <${C}>`], []],
  [
    'roman-after-gap.txt',
    [`1 Aurora: ${A} ${CORO} ${B} ${CORO} ${C} ${CORO}`],
    [],
  ],
  [
    'numbers-inside-verse',
    [`1 Aurora: ${A} ${CORO} ${B} ${CORO} ${C} ${CORO}`],
    [],
  ],
  ['tag-br', ['1 Aurora: Canta+la+aurora+sobre el trigal'], []],
  ['lyrics-in-comment', ['1 Aurora: Canta la aurora//+sobre el trigal'], []],
  ['comment-in-lyrics', [`1 Aurora: ${A}`], [/^1: the comment "Salmos 1:1"/]],
  ['repeat-marker.txt', [`1 Aurora: ${A} ${CORO}`], [/^10: .*@REPETIR_CORO/]],
  ['txt-folder', [`1 Aurora: ${A}`, `2 Barca: ${B}`], []],
  ['front-matter', [`12 La barca: ${B} ${CORO}`], []],
  ['markdown-sections.md', [`1 Aurora: ${A} ${CORO}`, `2 Barca: ${B}`], []],
  ['markdown-chorus.md', [`1 Aurora: ${A} ${CORO}`, `2 Barca: ${B}`], []],
  [
    'directions.txt',
    [`1 Aurora: ${A}+(Se repite) ${B}+[Ultima estrofa solamente]+sin cesar`],
    [],
  ],
  [
    'optional-verse.txt',
    [
      `1 Aurora: ${A} ${CORO} ${B} ${CORO} (Letra optativa para bodas)+${C} ${CORO}`,
    ],
    [/^17: .* an unnumbered block after numbered ones/],
  ],
  [
    'medley.txt',
    [
      '1 Melodías del campo: Incluye: La aurora, la barca.',
      `2 La aurora: ${A}`,
    ],
    [/^1: .* no lyrics of its own/],
  ],
  ['foreign-fields.json', ['1 Aurora: Canta la aurora'], []],
  [
    'lyrics-as-one-text.json',
    [`1 ${WHOLE}`, `2 La barca: ${BARCA} Vuelve de noche,+vuelve cargada.`],
    [],
  ],
  ['named-parts.json', [`1 ${WHOLE}`], []],
  ['list-under-a-key.json', [`7 ${WHOLE}`, `9 La barca: ${BARCA}`], []],
  ['list-of-lines.json', [`4 ${WHOLE}`], []],
  ['escaped-line-ends.json', [`5 ${WHOLE}`], []],
  ['bracket-labels.json', [`1 ${WHOLE}`, `2 La barca: ${BARCA}`], []],
  ['lone-label-item.json', [`1 ${WHOLE}`], []],
  [
    'word-and-number',
    [`42 La aurora canta: ${AURORA}`, `43 Sale la barca: ${BARCA}`],
    [/^2: .* takes its first line/, /^2: .* takes its first line/],
  ],
  [
    'label-as-heading',
    [
      `2 La barca: ${BARCA}`,
      `14 La tarde: ${TARDE} <${CAMPO}>`,
      `18 Arriba abajo: //Arriba, abajo, la aurora canta sobre el trigal.// ${CAMPO}`,
      `47 La aldea: [MUJERES]+${ALDEA} [HOMBRES]+Brilla la luna+sobre el lugar.`,
    ],
    [/^1: stanza 2 will be shown as 1/],
  ],
  [
    'mistyped-heading',
    [
      `27 La aurora: ${AURORA}`,
      `28 La barca: ${BARCA}`,
      `29 La aldea: ${ALDEA}`,
    ],
    [/^1: numbered 27 by its file name, though its own text says 28/],
  ],
  [
    'empty-title',
    [`198 La aurora: ${AURORA}`, `199 La barca de México: ${BARCA}`],
    [],
  ],
  [
    'stray-chordpro',
    [
      `1 La aurora: ${AURORA}`,
      `2 La barca: ${BARCA}`,
      `3 La aldea: ${ALDEA}`,
      `4 La tarde: ${TARDE}`,
    ],
    [],
  ],
])('%s', (name, hymns, listed) => {
  const {book, warnings} = importBook(pathOf(name));
  expect(
    book.hymns.map(hymn => `${hymn.number} ${hymn.title}: ${briefly(hymn)}`),
  ).toEqual(hymns);
  expect(warnings.map(({line, cause}) => `${line}: ${cause}`)).toEqual(
    listed.map(pattern => expect.stringMatching(pattern)),
  );
});

test.each([
  [
    'named-parts.json',
    {lyricist: 'Autora de prueba, 1901', composer: 'Músico de prueba'},
  ],
  ['empty-title', {}],
])('%s has the credits %j', (name, credits) => {
  expect(importBook(pathOf(name)).book.hymns[0].credits).toEqual(credits);
});

test('the tags in JSON are themes', () => {
  expect(importBook(pathOf('lyrics-as-one-text.json')).book.themes).toEqual([
    {id: 'manana', name: 'Mañana', hymnNumbers: [1]},
  ]);
});

test('the summary says that ids from 0 are left out, and numbers made up', () => {
  const summary = summaryOf(importBook(pathOf('bracket-labels.json')));
  expect(summary).toContain('Numbers made up: 2\n');
  expect(summary).toContain('Fields left out: id\n');
});

test('a chorus that has swallowed its stanzas is listed', () => {
  expect(importBook(pathOf('chorus-swallows-stanzas')).warnings).toEqual([
    {
      file: pathOf('chorus-swallows-stanzas/1 La aurora.xml'),
      line: 2,
      cause: 'hymn 1: its chorus has 16 lines; has it swallowed some stanzas?',
    },
  ]);
});

test('two broken files are named in one run', () => {
  expect(
    failureOf(pathOf('two-broken-files')).map(({file}) => path.basename(file)),
  ).toEqual(['1 La aurora.xml', '2 La barca.xml']);
});

test('the names under @AUTHORS are lyricists', () => {
  const [hymn] = importBook(pathOf('repeat-marker.txt')).book.hymns;
  expect(hymn.credits).toEqual({lyricist: 'Anónimo'});
});

test.each([
  ['lettered-numbers.json', /whole numbers from 1, and these are not: 1a, 1b/],
  ['opensong', /OpenSong.*export them as OpenLyrics/],
])('%s gets one message', (name, message) => {
  expect(failureOf(pathOf(name))).toMatchObject([
    {cause: expect.stringMatching(message)},
  ]);
});
