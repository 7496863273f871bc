import fs from 'node:fs';

import {importBook} from '../../../tools/hymnal/importBook.js';
import {causesOf, failureOf, scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

// Each song is "file, title, first line".
function folderOf(...songs) {
  fs.rmSync(pathOf('libro'), {recursive: true, force: true});
  for (const [file, title, line] of songs.map(song => song.split(', '))) {
    save(`libro/${file}.cho`, `{title: ${title}}\n${line}`);
  }
  return pathOf('libro');
}

function numbered(...songs) {
  const {book, numbersToSave} = importBook(folderOf(...songs));
  if (numbersToSave) {
    save('libro.numbers.json', JSON.stringify(numbersToSave));
  }
  return book.hymns.map(hymn => `${hymn.number} ${hymn.firstLine}`);
}

test('songs are numbered in title order, after any that have a number', () => {
  expect(
    numbered('a, Zarza, z', 'b, ¡Río!, r', 'c, Ánimo, a', 'd, 5. Sol, s'),
  ).toEqual(['5 s', '6 a', '7 r', '8 z']);
});

test('the function writes nothing, and asks to save only what is new', () => {
  importBook(folderOf('a, Río, r'));
  expect(fs.readdirSync(pathOf())).toEqual(['libro']);
  numbered('a, Río, r');
  expect(importBook(pathOf('libro')).numbersToSave).toBeUndefined();
});

test.each([
  [
    'a new song',
    ['n, Alba, n', 'a, Río, r', 'b, Sol, s'],
    ['1 r', '2 s', '3 n'],
  ],
  ['a song removed', ['a, Río, r', 'n, Alba, n'], ['1 r', '3 n']],
  ['swapped files', ['b, Río, r', 'a, Sol, s'], ['1 r', '2 s']],
  ['a corrected title', ['a, Un río, r', 'b, Sol, s'], ['1 r', '2 s']],
  ['a new title and file', ['u, Un río, r', 'b, Sol, s'], ['1 r', '2 s']],
  ['a corrected title and line', ['a, Un río, u', 'b, Sol, s'], ['1 u', '2 s']],
  [
    'a namesake',
    ['0, Río, n', 'a, Río, r', 'b, Sol, s'],
    ['1 r', '2 s', '3 n'],
  ],
])('no number moves after %s', (_, songs, expected) => {
  numbered('a, Río, r', 'b, Sol, s');
  expect(numbered(...songs)).toEqual(expected);
  expect(numbered(...songs)).toEqual(expected);
});

test.each([
  [
    'two new songs have its title',
    ['a, Río, r'],
    ['x, Río, x', 'y, Río, y'],
    ['2 x', '3 y'],
  ],
  [
    'two old songs had its title',
    ['a, Río, r', 'b, Río, s'],
    ['x, Río, x'],
    ['3 x'],
  ],
  [
    'two old songs had its first line',
    ['a, Río, r', 'b, Sol, r'],
    ['x, Mar, r'],
    ['3 r'],
  ],
])('a number is not handed on where %s', (_, before, after, expected) => {
  numbered(...before);
  expect(numbered(...after)).toEqual(expected);
});

test('a song that is known by one trait alone is listed', () => {
  numbered('a, Río, Baja el río');
  expect(
    causesOf(importBook(folderOf('x, Río, Sube el río')).warnings),
  ).toEqual(['taken for hymn 1, "Río", by its title alone']);
});

test('a namesake may not claim the number of a song that is still there', () => {
  numbered('a, Río, r');
  expect(causesOf(failureOf(folderOf('a, Río, r', 'b, 1. Río, s')))).toEqual([
    expect.stringContaining('would name a different hymn: 1\n'),
  ]);
});

test('a song that comes back has its old number', () => {
  numbered('a, Río, r', 'b, Sol, s');
  numbered('b, Sol, s', 'c, Alba, a');
  expect(numbered('a, Río, r', 'c, Alba, a')).toEqual(['1 r', '3 a']);
});

test('a given number that another song claims moves only when asked', () => {
  numbered('a, Río, r');
  const source = folderOf('a, Río, r', 'b, 1. Sol, s');
  expect(causesOf(failureOf(source))).toEqual([
    expect.stringContaining('1 was "Río", and would be "Sol"'),
  ]);
  expect(importBook(source, {renumber: true}).numbersToSave).toMatchObject([
    {number: 2, title: 'Río'},
  ]);
});

describe('the number that a source gives', () => {
  test.each([
    [['a, 10.000 razones', 'b, Sol'], '1 10.000 razones; 2 Sol'],
    [['a, 007 Sol', 'b, 10 000 Razones'], '7 Sol; 8 10 000 Razones'],
    [['a, 007 Sol', 'b, 40 días'], '7 Sol; 8 40 días'],
    [['a, 040 Sol', 'b, 40 Días'], '40 Sol; 41 40 Días'],
    [['a, 7 Sol', 'b, 100 Río'], '7 Sol; 100 Río'],
    [['a, 7 - Sol', 'b, 100 Río'], '7 Sol; 100 Río'],
    [['a, 100 Ovejas', 'b, Río', 'c, Sol'], '1 100 Ovejas; 2 Río; 3 Sol'],
    [['sol, Himno 45'], '45 a'],
    [['sol, Corito 7', 'rio, Corito 9'], '7 a; 9 a'],
    [['H-007, Sol', 'rio, Río'], '7 Sol; 8 Río'],
    [['a, Coro 7', 'b, Coro 9', 'c, 7 - Sol'], '7 Sol; 8 Coro 7; 9 Coro 9'],
    [['a, Salmo 23', 'b, Salmo 100'], '1 Salmo 23; 2 Salmo 100'],
    [['a, Isaías 53', 'b, Sol'], '1 Isaías 53; 2 Sol'],
    [['7-sol, Sol', '12-rio, Río'], '7 Sol; 12 Río'],
    [['12-rio, Río'], '12 Río'],
    [['a, #12 Río'], '12 Río'],
    [['himno_7, Sol', '12, Río'], '7 Sol; 12 Río'],
    [['40-dias, 40 días', 'salmo-23, Salmo 23'], '1 40 días; 2 Salmo 23'],
    [['007, 100 Ovejas', '008, Río'], '7 100 Ovejas; 8 Río'],
  ])('in %j makes %s', (songs, expected) => {
    const {hymns} = importBook(
      folderOf(...songs.map(song => `${song}, a`)),
    ).book;
    expect(hymns.map(hymn => `${hymn.number} ${hymn.title}`).join('; ')).toBe(
      expected,
    );
  });

  test('is listed where two sources disagree, or where it alone is missing', () => {
    const {warnings, madeUp} = importBook(
      folderOf('008, 007 Sol, Sale el sol', 'rio, Río, Baja el río'),
    );
    expect(madeUp).toBe(1);
    expect(causesOf(warnings)).toEqual([
      'numbered 7 by its title, though its file name says 8',
      '"Río" has no number, unlike other songs, and is given 8',
    ]);
  });
});

test.each(['[{', '{}', '[{"number": 1}]'])(
  'the numbers file %s is refused',
  text => {
    const file = save('libro.numbers.json', text);
    expect(failureOf(folderOf('a, Río, r'))).toEqual([
      {file, cause: expect.stringContaining('not a sound numbers file')},
    ]);
  },
);
