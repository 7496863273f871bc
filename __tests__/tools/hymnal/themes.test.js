import {generateBook} from '../../../tools/book/generate.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {scratchFolder} from './scratch.js';

const {save, problemsOf} = scratchFolder();

const bookWith = themes => JSON.stringify({...generateBook(9), themes});
const themesOf = (text, book = bookWith([])) =>
  importBook(save('libro.json', book), {themes: save('temas.txt', text)}).book
    .themes;

test.each([
  'Día de paz: 8, 2-4',
  '\ufeff# Temas\r\n\r\nDía de paz : 008; 2 – 4. # nota\r\n',
  'Día de paz:\n8\n2 al 4',
  'Día de paz\n8\n2-4',
  '[Día de paz]\n8, 2-4',
  'Día de paz = 8, 2-4',
  '- Día de paz - 8, 2-4',
  'Día de paz,8,2,3,4',
  '1. Día de paz: himno #8 y del 2 al 4',
  'Día de paz: 8 y 2\nDIA DE PAZ: 2 3 4,',
])('%j is one theme, in the order given', text => {
  expect(themesOf(text)).toEqual([
    {id: 'dia-de-paz', name: 'Día de paz', hymnNumbers: [8, 2, 3, 4]},
  ]);
});

test('one line may hold several themes', () => {
  expect(themesOf('Navidad: 1; 3; Pascua: 2')).toMatchObject([
    {name: 'Navidad', hymnNumbers: [1, 3]},
    {name: 'Pascua', hymnNumbers: [2]},
  ]);
});

test("a theme joins the book's own of that name, and only once", () => {
  const themes = themesOf(
    'NAVIDAD: 1-2',
    bookWith([{name: 'Navidad', hymnNumbers: [2]}]),
  );
  expect(themes).toEqual([
    {id: 'navidad', name: 'Navidad', hymnNumbers: [2, 1]},
  ]);
  expect(themesOf('NAVIDAD: 1-2', bookWith(themes))).toEqual(themes);
});

test('every mistake is named with its line', () => {
  const themes = save(
    'temas.txt',
    'A: 10, 1-9999999999\nB: 4-2, 3a\nC 1, 2\nD:',
  );
  expect(problemsOf('libro.json', bookWith([]), {themes})).toEqual([
    '1: theme A: there is no hymn 10',
    '1: theme A: there is no hymn 9999999999',
    '2: theme B: "4-2" is not a whole number or a rising range',
    '2: theme B: "3a" is not a whole number or a rising range',
    '3: write a theme like "Navidad: 101-120, 305"',
    '4: theme D names no hymns',
  ]);
});

test('an empty themes file is refused', () => {
  expect(() => themesOf('# Temas')).toThrow('this file names no theme');
});
