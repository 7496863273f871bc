// Random books, written in random styles and formats, read back.
import fs from 'node:fs';

import fc from 'fast-check';

import {generateBook} from '../../../tools/book/generate.js';
import {bookAsText, hymnAsText} from '../../../tools/hymnal/bookAsText.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

const ROMAN = ['', 'I', 'II', 'III', 'IV', 'V'];
const padded = ({number}) => `${number}`.padStart(3, '0');

const styles = fc.record({
  underHeading: fc.constantFrom(
    '\n',
    '\n\n',
    '\n\n\n',
    '\n\nRE m\n',
    '\n\nG Menor\n\n',
  ),
  stanzaNumber: fc.constantFrom(
    () => '',
    n => `${n}. `,
    n => `${n}) `,
    n => `Estrofa ${n}\n`,
    n => `${ROMAN[n]}\nDO SOL7 lam\n`,
    n => (n > 1 ? `${ROMAN[n]}\n\n` : ''),
  ),
  chorusLabel: fc.constantFrom(
    'CORO\n',
    'Coro: ',
    'Estribillo\n',
    '@CORO\n',
    'Coro (opcional)\n',
    '1o. CORO:\n',
  ),
  repeatsChorus: fc.boolean(),
});

// Small steps keep hymn numbers in the range of stanza numbers.
const shapes = fc.array(
  fc.record({
    step: fc.constantFrom(1, 1, 1, 2, 30),
    stanzas: fc.integer({min: 1, max: 5}),
    chorus: fc.constantFrom('usual', 'first', 'changing'),
    ending: fc.constantFrom('', '', '\n[Se repite]'),
  }),
  {minLength: 1, maxLength: 12},
);

function shaped(hymn, number, shape) {
  const stanzas = hymn.stanzas
    .slice(0, shape.stanzas)
    .map(text => text + shape.ending);
  const kind = hymn.chorus && stanzas.length > 1 && shape.chorus;
  return {
    ...hymn,
    number,
    stanzas,
    ...(kind === 'first' && {chorusFirst: true}),
    ...(kind === 'changing' && {chorusAfter: {[stanzas.length]: 'Otro fin'}}),
  };
}

const books = fc.tuple(fc.nat(9999), shapes).map(([seed, list]) => {
  const {about, hymns} = generateBook(list.length, seed);
  let number = 0;
  return {
    about,
    themes: [],
    hymns: hymns.map((hymn, at) =>
      shaped(hymn, (number += list[at].step), list[at]),
    ),
  };
});

const check = (property, numRuns) => fc.assert(property, {seed: 645, numRuns});

test('from one text file', () => {
  const headings = fc.constantFrom(
    hymn => `${hymn.number}. ${hymn.title}`,
    hymn => `${hymn.number} - ${hymn.title}`,
    hymn => `HIMNO ${hymn.number} - ${hymn.title}`,
    hymn => `## ${hymn.number}. ${hymn.title}`,
  );
  check(
    fc.property(books, styles, headings, (book, style, heading) => {
      const source = save('libro.txt', bookAsText(book, {...style, heading}));
      expect(importBook(source).book).toEqual(book);
    }),
    1000,
  );
});

test('from a folder with a file for each hymn', () => {
  const openLyrics = (title, body) =>
    `<song><properties><titles><title>${title}</title></titles></properties><lyrics>${body
      .split('\n\n')
      .map(
        text =>
          `<verse><lines>${text.replaceAll('\n', '<br/>')}</lines></verse>`,
      )
      .join('')}</lyrics></song>`;
  // Each gives a hymn's file name and content.
  const formats = fc.constantFrom(
    (hymn, body) => [`${padded(hymn)}_canto.txt`, `${hymn.title}\n${body}`],
    (hymn, body) => [`himno-${hymn.number}.md`, `# ${hymn.title}${body}`],
    (hymn, body) => [
      `x${hymn.number}.md`,
      `---\ntitle: ${hymn.title}\nnumber: ${hymn.number}\n---${body}`,
    ],
    (hymn, body) => [`${hymn.number}.cho`, `{title: ${hymn.title}}${body}`],
    (hymn, body) => [`${padded(hymn)} Canto.xml`, openLyrics(hymn.title, body)],
    (hymn, body) => [
      `x${hymn.number}.xml`,
      openLyrics(`${padded(hymn)} ${hymn.title}`, body),
    ],
  );
  check(
    fc.property(books, styles, formats, ({hymns}, style, format) => {
      fs.rmSync(pathOf('libro'), {recursive: true, force: true});
      for (const hymn of hymns) {
        const body = hymnAsText(hymn, {...style, heading: () => ''});
        const [name, content] = format(hymn, body);
        save(`libro/${name}`, content);
      }
      expect(importBook(pathOf('libro')).book.hymns).toEqual(hymns);
    }),
    300,
  );
});

test('from JSON, with the lyrics as one text or as its lines', () => {
  const forms = fc.constantFrom(
    text => text,
    text => text.split('\n'),
    text => text.replaceAll('\n', '\\n'),
    text => text.replaceAll('\n', '<br>\r\n'),
  );
  check(
    fc.property(books, styles, forms, ({hymns}, style, form) => {
      const songs = hymns.map(hymn => ({
        numero: padded(hymn),
        titulo: hymn.title,
        letra: form(hymnAsText(hymn, {...style, heading: () => ''})),
      }));
      const source = save('libro.json', JSON.stringify(songs));
      expect(importBook(source).book.hymns).toEqual(hymns);
    }),
    100,
  );
});
