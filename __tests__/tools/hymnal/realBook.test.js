import fs from 'node:fs';
import path from 'node:path';

import {bookProblems} from '../../../logic/bookValidation.js';
import {sungOrder} from '../../../logic/hymnLayout.js';
import {bookAsText} from '../../../tools/hymnal/bookAsText.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {REAL_BOOKS, ROOT} from '../../../tools/paths.cjs';
import {scratchFolder} from './scratch.js';

const {save} = scratchFolder();

const SOURCE = path.join(REAL_BOOKS, 'text', 'himnario-majestuoso.txt');

const wordsOf = line => line.trim().split(/\s+/).join(' ');

// A second reading that shares no code with the importer and fits this file only.
function readSource() {
  const pages = fs
    .readFileSync(SOURCE, 'utf8')
    .normalize()
    .split(/^---\s*$/m);
  return pages.map(page => {
    const [heading, ...blocks] = page.split('***').map(block => block.trim());
    const linesOf = block =>
      block
        .replace(/^\d\)/, '')
        .replace('@CORO', '')
        .replaceAll('_', '')
        .replace(/^Discante coral/m, '[$&]')
        .split('\n')
        .map(wordsOf)
        .filter(Boolean);
    const choruses = blocks.filter(block => block.includes('@CORO'));
    const refrain = choruses.map(block => ['chorus', linesOf(block)]);
    const body = blocks
      .filter(block => !block.includes('@'))
      .flatMap(block => [['stanza', linesOf(block)], ...refrain]);
    return {
      number: parseInt(heading.slice(3), 10),
      title: wordsOf(heading.slice(heading.indexOf('.') + 1)),
      sung: blocks[0] === choruses[0] ? [...refrain, ...body] : body,
    };
  });
}

(fs.existsSync(REAL_BOOKS) ? describe : describe.skip)(
  'Himnos Majestuosos',
  () => {
    let book;
    const hymn = number => book.hymns[number - 1];
    beforeAll(() => {
      ({book} = importBook(SOURCE));
    });

    test('it has 634 hymns, 349 with a chorus and 39 in Navidad', () => {
      expect(bookProblems(book)).toEqual([]);
      expect(book.hymns).toHaveLength(634);
      expect(book.hymns.filter(each => each.chorus)).toHaveLength(349);
      expect(
        book.themes.map(({name, hymnNumbers}) => [name, hymnNumbers.length]),
      ).toEqual([
        ['Navidad', 39],
        ['Cumpleaños', 1],
      ]);
    });

    test('each hymn has the title, lines and sung order of its source', () => {
      const source = readSource();
      expect(source).toHaveLength(634);
      source.forEach((expected, index) => {
        const imported = book.hymns[index];
        expect({
          number: imported.number,
          title: imported.title.toUpperCase(),
          sung: sungOrder(imported).map(({kind, lines}) => [kind, lines]),
        }).toEqual(expected);
      });
    });

    test('the example themes file fits it', () => {
      const themes = path.join(
        ROOT,
        'examples',
        'himnos-majestuosos-temas.txt',
      );
      const themed = importBook(SOURCE, {themes}).book.themes;
      expect(themed.slice(0, 3)).toMatchObject([
        {name: 'Navidad', hymnNumbers: expect.arrayContaining([193, 216, 530])},
        {name: 'Bautismo', hymnNumbers: expect.arrayContaining([620])},
        {name: 'Día de la Madre', hymnNumbers: [632, 550]},
      ]);
    });

    test.each([
      ['numbered', {}],
      ['unnumbered', {stanzaNumber: () => ''}],
    ])('typed with bare headings and %s stanzas, it reads back', (_, style) => {
      const source = save('libro.txt', bookAsText(book, style));
      expect(importBook(source).book.hymns).toEqual(book.hymns);
    });

    test('the book that it becomes imports unchanged', () => {
      expect(importBook(save('libro.json', JSON.stringify(book))).book).toEqual(
        book,
      );
    });

    test('no numbers or markup reach the lyrics', () => {
      const leaking = book.hymns.filter(each =>
        /[_@*#]|^\d/m.test([...each.stanzas, each.chorus].join('\n')),
      );
      expect(leaking.map(each => each.number)).toEqual([]);
    });

    test('its six medleys are listed, beside four skipped stanza numbers', () => {
      const causes = importBook(SOURCE).warnings.map(({cause}) => cause);
      expect(causes).toHaveLength(10);
      expect(
        causes.flatMap(
          cause => /^hymn (\d+): .* medley/.exec(cause)?.[1] ?? [],
        ),
      ).toEqual(['601', '606', '611', '615', '619', '623']);
    });

    test('only hymn 32 opens with a direction, which is not its first line', () => {
      const moved = book.hymns.filter(
        each => each.firstLine !== each.stanzas[0].split('\n')[0],
      );
      expect(moved.map(each => each.number)).toEqual([32]);
      expect(hymn(32).firstLine).toBe(hymn(32).stanzas[0].split('\n')[1]);
    });

    test.each([
      [9, 'Loores dad a Cristo el Rey'],
      [23, 'Maravilloso es Él'],
      [51, 'Te loamos, ¡oh Dios!'],
      [91, 'Oh Dios, socorro en el ayer'],
      [189, 'A media noche en Belén'],
      [216, '¡Noche de paz! ¡Noche de amor!'],
      [344, 'El ciego Bartimeo'],
      [431, 'El Espíritu de Dios'],
    ])('hymn %i is titled %s', (number, title) => {
      expect(hymn(number).title).toBe(title);
    });
  },
);
