// Tests of the screens rely on these shapes.
import {bookProblems} from '../../../logic/bookValidation.js';
import {sampleBook} from '../../../tools/book/sample.js';

const book = sampleBook();
const hymn = number => book.hymns.find(each => each.number === number);
const lineCounts = texts => texts.map(text => text.split('\n').length);

test('it is a sound book that says it is a model-written sample', () => {
  expect(bookProblems(book)).toEqual([]);
  expect(book.about.sample).toBe(true);
  expect(book.about.credits).toContain('modelo de lenguaje');
});

test('it is numbered like pages of a 645-hymn book', () => {
  const firstTwelve = Array.from({length: 12}, (_, index) => index + 1);
  expect(book.hymns.map(each => each.number)).toEqual(
    expect.arrayContaining([
      ...firstTwelve,
      45,
      110,
      111,
      211,
      300,
      450,
      451,
      645,
    ]),
  );
});

test('it has three themes of at least three hymns', () => {
  expect(
    book.themes.map(({id, name, hymnNumbers}) => [
      id,
      name,
      hymnNumbers.length >= 3,
    ]),
  ).toEqual([
    ['navidad', 'Navidad', true],
    ['bautismo', 'Bautismo', true],
    ['dia-de-la-madre', 'Día de la Madre', true],
  ]);
});

test.each([1, 2, 3, 12, 45])(
  'hymn %i has 3 stanzas, a chorus and credits',
  number => {
    expect(hymn(number).stanzas).toHaveLength(3);
    expect(hymn(number).chorus).toEqual(expect.any(String));
    expect(hymn(number).credits.lyricist).toContain('modelo de lenguaje');
  },
);

test('it covers each shape of hymn', () => {
  expect([hymn(4).chorus, hymn(4).credits]).toEqual([null, {}]);
  expect(hymn(5).chorusFirst).toBe(true);
  expect(Object.keys(hymn(6).chorusAfter)).toEqual([
    `${hymn(6).stanzas.length}`,
  ]);
  expect(lineCounts([...hymn(7).stanzas, hymn(7).chorus])).toEqual([
    4, 4, 4, 4, 4, 4,
  ]);
  expect(hymn(8).stanzas).toHaveLength(6);
  expect(hymn(8).chorus).toEqual(expect.any(String));
  expect(hymn(11).stanzas).toHaveLength(1);
  expect(lineCounts(hymn(300).stanzas)).toEqual([6, 6, 6, 6, 6]);
  expect(hymn(300).chorus).toBeNull();
});

test('it covers awkward titles and lines', () => {
  const titles = book.hymns.map(each => each.title);
  const lyrics = book.hymns
    .flatMap(each => [...each.stanzas, each.chorus])
    .join('\n');
  expect(hymn(9).title).toMatch(/^¡Santo! ¡Santo!/);
  expect(hymn(10).title).toContain('Señor');
  expect(new Set(titles).size).toBe(titles.length - 1);
  expect(Math.max(...titles.map(title => title.length))).toBeGreaterThan(45);
  expect(lyrics).toMatch(/\/\/.+\/\//);
  expect(lyrics).toMatch(/^.{101,}$/m);
});
