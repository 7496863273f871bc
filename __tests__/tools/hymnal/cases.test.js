// Each input in cases/ is a model-written reduction of how a public songbook is typed.
import path from 'node:path';

import {importBook} from '../../../tools/hymnal/importBook.js';
import {briefly, failureOf} from './scratch.js';

const pathOf = name => path.join(__dirname, 'cases', name);

const A = 'Canta la aurora+sobre el trigal';
const B = 'Vuelve la barca+junto al juncal';
const C = 'Duerme la aldea+bajo el nogal';
const CORO = '<Brilla la lámpara+brilla otra vez>';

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
])('%s', (name, hymns, listed) => {
  const {book, warnings} = importBook(pathOf(name));
  expect(
    book.hymns.map(hymn => `${hymn.number} ${hymn.title}: ${briefly(hymn)}`),
  ).toEqual(hymns);
  expect(warnings.map(({line, cause}) => `${line}: ${cause}`)).toEqual(
    listed.map(pattern => expect.stringMatching(pattern)),
  );
});

test('the names under @AUTHORS are lyricists', () => {
  const [hymn] = importBook(pathOf('repeat-marker.txt')).book.hymns;
  expect(hymn.credits).toEqual({lyricist: 'Anónimo'});
});

test.each([
  ['foreign-fields.json', /"numero", "titulo", "versos".*"number", "title"/],
  ['opensong', /OpenSong.*export them as OpenLyrics/],
])('%s gets one message', (name, message) => {
  expect(failureOf(pathOf(name))).toMatchObject([
    {cause: expect.stringMatching(message)},
  ]);
});
