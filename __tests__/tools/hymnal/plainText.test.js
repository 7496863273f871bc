import {sungOrder} from '../../../logic/hymnLayout.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {scratchFolder, warningsOf} from './scratch.js';

const {save, problemsOf} = scratchFolder();

const read = text => importBook(save('mi-libro.txt', text));
const hymnOf = (...blocks) =>
  read(['## 1. Prueba', ...blocks].join('\n***\n')).book.hymns[0];
const sung = (...blocks) =>
  sungOrder(hymnOf(...blocks))
    .map(part => part.lines.join('+'))
    .join(' ');

const BOOK = `## 7. ¡QUÉ MAÑANA, SEÑOR!
***
1) ¡Qué mañana  tan clara,
 qué azul el pinar!
***
@CORO
//Canta el día// _(el día)__.
***
2) La tarde se para.
***
Letra: Texto de prueba
Tonada: Pinar
***
@TAGS
Día de la Madre, Gratitud

---

## 3. Otro canto
***
Sin número
***
@TAGS
DIA DE LA MADRE
`;

test('a book becomes Hymn and ThemeCollection records in number order', () => {
  expect(read(BOOK)).toEqual({
    madeUp: 0,
    warnings: [],
    book: {
      about: {title: 'Mi libro'},
      hymns: [
        expect.objectContaining({
          number: 3,
          stanzas: ['Sin número'],
          chorus: null,
        }),
        {
          number: 7,
          title: '¡Qué mañana, Señor!',
          titleFolded: 'que manana senor',
          firstLine: '¡Qué mañana tan clara,',
          firstLineFolded: 'que manana tan clara',
          stanzas: [
            '¡Qué mañana tan clara,\nqué azul el pinar!',
            'La tarde se para.',
          ],
          chorus: '//Canta el día// (el día).',
          credits: {lyricist: 'Texto de prueba', tune: 'Pinar'},
          audioKey: null,
        },
      ],
      themes: [
        {id: 'dia-de-la-madre', name: 'Día de la Madre', hymnNumbers: [3, 7]},
        {id: 'gratitud', name: 'Gratitud', hymnNumbers: [7]},
      ],
    },
  });
});

test('blank lines do for dividers', () => {
  expect(read(BOOK.replace(/\*\*\*|---/g, ''))).toEqual(read(BOOK));
});

describe('the sung order', () => {
  test.each([
    ['a chorus written once', ['1) a', '@CORO\nX', '2) b'], 'a X b X'],
    ['a chorus written last', ['1) a', '2) b', '@CORO\nX'], 'a X b X'],
    ['a repeated chorus', ['a', '@CORO\nX', 'b', '@CORO\nX'], 'a X b X'],
    ['a chorus sung first', ['@CORO\nX', 'a', 'b'], 'X a X b X'],
    ['a final chorus', ['a', '@CORO\nX', 'b', 'c', '@CORO\nY'], 'a X b X c Y'],
    [
      'a changed chorus',
      ['a', '@CORO\nX', 'b', '@CORO\nY', 'c'],
      'a X b Y c Y',
    ],
    ['a chorus in two blocks', ['a', '@CORO\nX', '@CORO\nY'], 'a X+Y'],
    ['a song that is all chorus', ['@CORO\nX'], 'X'],
    ['a numbered marker', ['1) a', '1) @CORO\nX', '2) b'], 'a X b X'],
    ['a marker with its text', ['a', '@coro: X', 'b'], 'a X b X'],
    ['a blank line in a chorus', ['a', '@CORO\nX\n\nY', 'b'], 'a X+Y b X+Y'],
    ['a missing divider', ['1) a\n@CORO\nX\n2. b'], 'a X b X'],
  ])('%s', (_, blocks, expected) => {
    expect(sung(...blocks)).toBe(expected);
  });
});

test('echo markup goes, even when it is unclosed or spans lines', () => {
  expect(sung('a _(b) c\n_(d\ne)__')).toBe('a (b) c+(d+e)');
});

test.each([
  ['_(Sólo las damas)__.', '(Sólo las damas).'],
  ['Al unísono:', '[Al unísono]'],
])('the direction %s is kept, but is not the first line', (typed, shown) => {
  expect(hymnOf(`1) ${typed}\nAmanece ya`)).toMatchObject({
    stanzas: [`${shown}\nAmanece ya`],
    firstLine: 'Amanece ya',
    firstLineFolded: 'amanece ya',
  });
});

test('a skipped stanza number is a warning', () => {
  expect(warningsOf(read('## 1. A\n1) a\n3) b'))).toMatchObject([
    {line: 3, cause: 'stanza 3 will be shown as 2'},
  ]);
});

test('every problem is reported at once, in line order', () => {
  const lines = [
    'Suelto',
    '## 1. Uno',
    'a',
    '## 1. Repetido',
    'a',
    '## 12a. Con letra',
    'a',
    '## 2. Vacío',
    '## 3.',
    '1. a',
    '@PUENTE',
    '@CORO',
    '---',
    'Sin cabecera',
    '## 0. Cero',
    'a',
  ];
  expect(problemsOf('libro.txt', lines.join('\n'))).toEqual([
    '4: hymn 1 appears twice',
    '6: hymn numbers are whole numbers from 1, and these are not: 12a, 0',
    '8: hymn 2 has no lyrics',
    expect.stringMatching(/^14: this text belongs to no hymn/),
  ]);
});

test('an empty file is refused', () => {
  expect(problemsOf('libro.txt', '')).toEqual(['1: the book has no hymns']);
});
