import fc from 'fast-check';

import {pdfMarkup} from '../../logic/pdfMarkup.js';
import {pdfPages} from '../../logic/pdfPages.js';

const RUNS = {seed: 10, numRuns: 200};

const sizes = max => fc.integer({min: 1, max});

const hymnParts = fc.array(
  fc.record({
    kind: fc.constantFrom('stanza', 'chorus'),
    lines: fc.array(
      sizes(140).map(length => 'a'.repeat(length)),
      {minLength: 1, maxLength: 12},
    ),
  }),
  {minLength: 1, maxLength: 30, size: 'max'},
);

const notes = fc
  .array(fc.constantFrom('re ', 'SOL, ', 'despacio', '\nla', '🎵', '\tfa'), {
    maxLength: 900,
    size: 'max',
  })
  .map(pieces => pieces.join(''));

test('every part, credit and note is printed once, whole and in order, and no page is blank', () => {
  fc.assert(
    fc.property(hymnParts, fc.option(notes), (parts, note) => {
      const credits = ['Letra: anónima'];
      const pages = pdfPages({heading: '1. Título', parts, credits, note});
      expect(pages.flatMap(page => page.columns ?? []).flat()).toEqual(parts);
      expect(pages.flatMap(page => page.credits ?? [])).toEqual(credits);
      expect(pages.map(page => page.note?.toWellFormed()).join('')).toBe(
        note ?? '',
      );
      expect(
        pages.filter(page => !page.columns?.[0].length && !page.note),
      ).toEqual([]);
    }),
    RUNS,
  );
});

test.each([
  ['no note', undefined, [1]],
  ['a short note', 'En re mayor. '.repeat(15), [2]],
  ['a long note', 'en re mayor. '.repeat(120), [2]],
  ['that note in capitals', 'EN RE MAYOR. '.repeat(120), [1, 0]],
  ['a note of many lines', 'Sol\n'.repeat(60), [1, 0, 0]],
])(
  'a hymn that fills a page, with %s, has these columns on its pages',
  (_, note, columns) => {
    const parts = Array(6).fill({
      kind: 'stanza',
      lines: Array(7).fill('Canta el alba'),
    });
    const pages = pdfPages({heading: '1. Título', parts, credits: [], note});
    expect(pages.map(page => page.columns?.length ?? 0)).toEqual(columns);
  },
);

test('no name, note, title, line or credit can add markup', () => {
  const tagsWith = text =>
    pdfMarkup({
      title: text,
      labelOf: String,
      entries: [
        {
          note: text,
          hymn: {
            number: 1,
            title: text,
            stanzas: [text],
            chorus: text,
            credits: {lyricist: text},
          },
        },
      ],
    }).match(/<[^>]*>?/g);
  const markup = fc
    .array(
      fc.constantFrom('<', '>', '</title>', '<img src="x">', '&lt;', '"'),
      {
        minLength: 1,
      },
    )
    .map(pieces => pieces.join(''));
  fc.assert(
    fc.property(markup, text => {
      expect(tagsWith(text)).toEqual(tagsWith('texto'));
    }),
    RUNS,
  );
});
