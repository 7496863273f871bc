import {parseXml} from '@rgrove/parse-xml';
import fc from 'fast-check';

import {sungOrder} from '../../../logic/hymnLayout.js';
import {lyricPieces} from '../../../tools/preview/lyricPieces.js';
import {previewPage} from '../../../tools/preview/page.js';
import {pieceFile, pieceOf} from '../../../tools/preview/plain/pieces.js';

const WORDS = ['Señor ', '<b>', '</p>', '&amp;', '"', '$&', '(', ')', '\n'];
const text = fc.string({unit: fc.constantFrom(...WORDS), minLength: 1});
const anyHymn = fc.record({
  number: fc.integer({min: 1, max: 120}),
  title: text,
  stanzas: fc.array(text, {minLength: 1, maxLength: 3}),
  chorus: fc.option(text),
  chorusFirst: fc.boolean(),
});

const named = (name, {children}) => children.filter(one => one.name === name);

const partsIn = markup =>
  named('section', parseXml(`<div>${markup}</div>`).root).map(section => ({
    kind: section.attributes.class,
    label: section.children[0].text,
    lines: named('p', section).map(line => line.text),
  }));

test('each hymn is in the piece where the page looks, in sung order and as text', () => {
  const books = fc.uniqueArray(anyHymn, {selector: ({number}) => number});
  fc.assert(
    fc.property(books, hymns => {
      const {files, hash, pieces} = lyricPieces({hymns});
      for (const hymn of hymns) {
        const piece = pieceOf(hymn.number);
        const found = JSON.parse(files[pieceFile(hash, piece)])[hymn.number];
        expect(pieces).toContain(piece);
        expect(found.title).toBe(hymn.title);
        expect(partsIn(found.markup)).toEqual(
          sungOrder(hymn).map(({kind, index, lines}) => ({
            kind,
            label: kind === 'chorus' ? 'Coro' : `${index}`,
            lines,
          })),
        );
      }
    }),
  );
});

test("a book's title stays text in the page and in a chat's preview", async () => {
  const about = {title: 'Fe & "<canto>"'};
  const html = await previewPage({about, fonts: [], lyrics: {}});
  expect(html).not.toContain('<canto>');
  expect(html).toContain(
    '"og:title" content="Fe &amp; &quot;&lt;canto&gt;&quot;"',
  );
});
