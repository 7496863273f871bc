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

test('every part is printed once, whole and in order, and no page is blank', () => {
  fc.assert(
    fc.property(hymnParts, parts => {
      const pages = pdfPages({heading: '1. Título', parts, credits: []});
      expect(pages.flat(2)).toEqual(parts);
      expect(pages.filter(([left]) => left.length === 0)).toEqual([]);
    }),
    RUNS,
  );
});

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
