import fc from 'fast-check';

import {fold} from '../../logic/fold.js';
import {
  createSearch,
  numberInQuery,
  searchableText,
} from '../../logic/search.js';
import {generateBook} from '../../tools/book/generate.js';

const hymns = generateBook(1300).hymns.filter(({number}) => number % 7 !== 0);

const newSearch = () =>
  createSearch(
    hymns.map(hymn => hymn.number),
    searchableText(hymns),
  );

/** The rule, written the slow and obvious way. */
function expectedFor(query) {
  const text = fold(query);
  const tiers = /^\d+$/.test(text)
    ? [h => String(h.number) === text, h => String(h.number).startsWith(text)]
    : [
        h => h.titleFolded.startsWith(text),
        h => h.titleFolded.includes(text) || h.firstLineFolded.includes(text),
      ];
  return [...new Set(tiers.flatMap(tier => hymns.filter(tier)))].map(
    hymn => hymn.number,
  );
}

test('typing and deleting any text gives what the rule gives', () => {
  const phrase = fc.oneof(
    fc.constantFrom(...hymns.flatMap(hymn => [hymn.title, hymn.firstLine])),
    fc.integer({min: 1, max: 20000}).map(String),
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(phrase, fc.nat(8)), {maxLength: 3}),
      typed => {
        const search = newSearch();
        for (const [text, start] of typed) {
          const from = /^\d/.test(text) ? 0 : start;
          for (const length of [1, 2, 3, 4, 9, 14, 9, 3, 0]) {
            const query = text.slice(from, from + length);
            expect(search(query).join()).toBe(expectedFor(query).join());
          }
        }
      },
    ),
    {seed: 45, numRuns: 150},
  );
});

test.each(['45', '045', '#45', '45.', ' himno 45', 'Himno #45'])(
  '%j means 45',
  query => {
    expect(numberInQuery(query)).toBe(45);
    expect(newSearch()(query).slice(0, 3)).toEqual([45, 450, 451]);
  },
);

test.each(['¡¿', '   ', '0'])('%j lists the whole book', query => {
  expect(newSearch()(query)).toHaveLength(hymns.length);
});

test('a query does not match across a title and its first line', () => {
  const {number, title, firstLine} = hymns[0];
  expect(newSearch()(title)).toContain(number);
  expect(newSearch()(`${title} ${firstLine}`)).toEqual([]);
  expect(newSearch()(`${title}\t${firstLine}`)).toEqual([]);
});

test('a number too long to be one finds nothing', () => {
  expect(newSearch()('9'.repeat(400))).toEqual([]);
});
