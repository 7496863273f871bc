import fs from 'node:fs';

import {importBook} from '../../../tools/hymnal/importBook.js';
import {causesOf, failureOf, scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

// Each song is "file, title, first line".
function place(...songs) {
  fs.rmSync(pathOf('libro'), {recursive: true, force: true});
  for (const [file, title, line] of songs.map(song => song.split(', '))) {
    save(`libro/${file}.cho`, `{title: ${title}}\n${line}`);
  }
  return pathOf('libro');
}

function numbered(...songs) {
  const {book, numbersToSave} = importBook(place(...songs));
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
  importBook(place('a, Río, r'));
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

test('a song that comes back has its old number', () => {
  numbered('a, Río, r', 'b, Sol, s');
  numbered('b, Sol, s', 'c, Alba, a');
  expect(numbered('a, Río, r', 'c, Alba, a')).toEqual(['1 r', '3 a']);
});

test('a given number that another song claims is refused', () => {
  numbered('a, Río, r');
  expect(
    causesOf(failureOf(place('a, Río, r', 'b, 1. Sol, s'))),
  ).toContainEqual(expect.stringContaining('keeps 1 for this song'));
});

test.each(['[{', '{}', '[{"number": 1}]'])(
  'the numbers file %s is refused',
  text => {
    const file = save('libro.numbers.json', text);
    expect(failureOf(place('a, Río, r'))).toEqual([
      {file, cause: expect.stringContaining('not a sound numbers file')},
    ]);
  },
);
