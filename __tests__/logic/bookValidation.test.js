import {bookProblems} from '../../logic/bookValidation.js';
import {generateBook} from '../../tools/book/generate.js';

test('generated books are valid, and the same for the same seed', () => {
  for (const size of [1, 41, 650]) {
    expect(bookProblems(generateBook(size))).toEqual([]);
  }
  expect(generateBook(5, 2)).toEqual(generateBook(5, 2));
  expect(generateBook(5, 2)).not.toEqual(generateBook(5, 3));
});

test.each([
  [book => (book.hymns[1].number = 1), 'hymn 1 appears twice'],
  [book => (book.hymns[1].number = '2'), 'number must be'],
  [book => (book.hymns[1].stanzas = [' ']), 'hymn 2: stanzas must be'],
  [book => (book.hymns[1].chorusAfter = {9: 'Amén'}), 'chorusAfter must be'],
  [book => (book.hymns[2].chorusFirst = true), 'chorusFirst must be'],
  [book => delete book.hymns[1].credits, 'credits must be'],
  [book => (book.hymns[1] = null), 'a hymn must be an object'],
  [book => (book.hymns = []), 'the book has no hymns'],
  [book => book.themes[0].hymnNumbers.push(999), 'there is no hymn 999'],
  [book => book.themes.push(book.themes[0]), 'theme navidad appears twice'],
  [book => delete book.about, 'about.title must be text'],
])('damage %# is named', (damage, problem) => {
  const book = generateBook(5);
  damage(book);
  expect(bookProblems(book)).toContainEqual(expect.stringContaining(problem));
});
