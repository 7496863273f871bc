import {importBook} from '../../../tools/hymnal/importBook.js';
import {briefly, scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

// In these texts "|" is a blank line and "/" a line break.
function read(name, text) {
  save(`libro/${name}`, text.replaceAll('|', '\n\n').replaceAll('/', '\n'));
  return importBook(pathOf('libro'));
}

const outline = ({book}) =>
  book.hymns.map(hymn => `${hymn.number} ${hymn.title}: ${briefly(hymn)}`);

test.each([
  ['012.txt', 'La barca|a/b|c/d'],
  ['012.txt', 'LA BARCA/a/b|c/d'],
  ['012.txt', 'La barca/1. a/b/2. c/d'],
  ['012.md', 'La barca/=====|a/b|---|c/d'],
  ['012_La_barca.txt', 'a/b|c/d'],
  ['12 - La barca.txt', '1. a/b|2. c/d'],
  ['012-la-barca.txt', 'I|a/b|II|c/d'],
  ['012-la-barca.txt', '1|a/b|2|c/d'],
  ['a.txt', '12. La barca/a/b|c/d'],
  ['a.txt', 'La barca/Himno 12|a/b|c/d'],
  ['a.txt', 'Título: La barca/Número: 12|a/b|c/d'],
  ['a.txt', 'HIMNO 12|La barca|a/b|c/d'],
  ['a.md', '# 012 La barca|### Estrofa 1/a\\/b|**2.** c/d'],
  ['a.md', '---/title: La barca/number: 12/layout: himno/---/a/b|c/d'],
  ['a.md', '---/title: La barca/---/# 12. LA BARCA/a/b|c/d'],
])('%s with %s is hymn 12', (name, text) => {
  expect(outline(read(name, text))).toEqual(['12 La barca: a+b c+d']);
});

test('front matter gives credits and themes', () => {
  const {book} = read(
    '1.md',
    '---/title: No/autor: A/tags:/  - Gozo/  - Paz/---/a',
  );
  expect(book.hymns).toMatchObject([{title: 'No', credits: {lyricist: 'A'}}]);
  expect(book.themes).toMatchObject([{name: 'Gozo'}, {name: 'Paz'}]);
});

test('broken front matter is refused', () => {
  expect(() => read('1.md', '---/title: "Alba/---/a')).toThrow(
    '1.md:1: its front matter is not valid YAML',
  );
});

test('a README is skipped, and a file of several hymns is read as a book', () => {
  const readme = save('libro/README.md', '# Sobre este libro');
  const result = read('todos.txt', '1. Uno|a/b|2. Dos|c/d');
  expect(outline(result)).toEqual(['1 Uno: a+b', '2 Dos: c+d']);
  expect(result.skipped).toEqual([readme]);
});

test('a file that is named by its number alone is titled by its first line', () => {
  expect(outline(read('012.txt', 'Canta ya,/ven'))).toEqual([
    '12 Canta ya: Canta ya,+ven',
  ]);
});

test('a repeated number does not yield to file names that repeat too', () => {
  save('libro/1 Alba.txt', 'Himno 5\n\nAlba\n\na');
  expect(() => read('1 Río.txt', 'Himno 5|Río|b')).toThrow(
    'hymn 5 appears twice',
  );
});

test('a few text files beside ChordPro are skipped, and a numbered one is listed', () => {
  save('libro/a.cho', '{t: 1. Alba}\nCanta ya\n{ns}\n{t: 2. Río}\nVen hoy');
  save('libro/notas.txt', 'Para el ensayo');
  const result = read('3 Sol.txt', 'Sale el sol');
  expect(result.book.hymns).toHaveLength(2);
  expect(result.warnings).toMatchObject([{file: pathOf('libro/3 Sol.txt')}]);
});

test('every broken file is named, however many are broken alike', () => {
  const files = Array.from({length: 15}, (_, at) =>
    save(`libro/${at + 1}.txt`, '\0'),
  );
  files.forEach(file =>
    expect(() => importBook(pathOf('libro'))).toThrow(file),
  );
});

test("a title that could be a sung line is listed, unless it is the file's name", () => {
  save('libro/7-la-barca.txt', 'La barca\n\nSale la barca');
  expect(read('8-el-sol.txt', 'Canta ya|Sale el sol').warnings).toMatchObject([
    {cause: '"Canta ya" is read as the title; is it sung?'},
  ]);
});

test('a name in lower case is numbered like the others', () => {
  save('libro/1 Alba.txt', 'a\nb');
  save('libro/2 Sol.txt', 'c\nd');
  expect(outline(read('7 la barca.txt', 'e/f')).at(-1)).toBe('7 La barca: e+f');
});
