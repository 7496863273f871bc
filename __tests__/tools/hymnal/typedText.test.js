// Plain text as people type it, with none of the @ markers.
import {shareText} from '../../../logic/shareText.js';
import {sampleBook} from '../../../tools/book/sample.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {briefly, causesOf, scratchFolder, warningsOf} from './scratch.js';

const {save, problemsOf} = scratchFolder();

// In these texts "|" is a blank line and "/" a line break.
const typed = text => text.replaceAll('|', '\n\n').replaceAll('/', '\n');
const read = text => importBook(save('libro.txt', typed(text)));
const outline = text =>
  read(text).book.hymns.map(
    hymn => `${hymn.number} ${hymn.title}: ${briefly(hymn)}`,
  );

test.each([
  '45. Alba clara',
  '045 - Alba clara',
  '45.- Alba clara',
  '45) Alba clara',
  '45 Alba clara',
  'HIMNO 45 - Alba clara',
  'Himno N° 45: Alba clara',
  'Himno #45 — Alba clara',
  'HIMNO 45/Alba clara',
  '## 45. ALBA CLARA',
  '# 45 Alba clara',
  '45. Alba clara/-----',
  '45/Alba clara',
  '45, Alba clara',
  'Himno No. 45|Alba clara',
  'Himno Nro. 45 Alba clara',
  'HIMNO: 45 Alba clara',
  'N.º 45 - Alba clara',
  'No. 45 Alba clara',
  'Canto 45: Alba clara',
  '**45. Alba clara**',
  '45|ALBA CLARA',
])('%s is a heading', heading => {
  expect(
    outline(`${heading}|1. a/b|2. c/d|${heading.replace('45', '46')}|e/f`),
  ).toEqual(['45 Alba clara: a+b c+d', '46 Alba clara: e+f']);
});

describe('a bare number', () => {
  const TWO = ['1 Uno: a+b c+d', '2 Dos: e+f'];
  test.each([
    ['with numbered stanzas', '1. Uno|1. a/b|2. c/d|2. Dos|1. e/f', TWO],
    ['with unnumbered stanzas', '1. Uno|a/b|c/d|2. Dos|e/f', TWO],
    ['right above its lyrics', '1. Uno/a/b|c/d|2. Dos/e/f', TWO],
    ['with no blank line at all', '1. Uno/1. a/b/2. c/d/2. Dos/1. e/f', TWO],
    ['after an unnumbered first stanza', '1. Uno|a/b|2. c/d|2. Dos|e/f', TWO],
    ['among other kinds of heading', '## 1. Uno|1. a/b|2. c/d|2. Dos|e/f', TWO],
    [
      'that the next stanza would have',
      '1. Uno|1. a/b|2. Dos|e/f',
      ['1 Uno: a+b', TWO[1]],
    ],
    [
      'among one-line stanzas',
      '1. Uno|1. a|2. b|3. c|2. Dos|1. d|2. e',
      ['1 Uno: a b c', '2 Dos: d e'],
    ],
    ['out of order', '9. Nueve|a/b|2. Dos|e/f', [TWO[1], '9 Nueve: a+b']],
    [
      'in the lyrics',
      '1. Uno|40 días/y 40 noches',
      ['1 Uno: 40 días+y 40 noches'],
    ],
  ])('%s', (_, text, expected) => {
    expect(outline(text)).toEqual(expected);
  });

  const numbersIn = text => read(text).book.hymns.map(hymn => hymn.number);
  const START = '1. Uno|1. a/b|2. Dos|1. a/b|2. c/d';
  test.each([
    ['its capitals', '1. UNO/1. a/b|2. DOS/c/d|3. TRES/1. e/f'],
    ['its punctuation', '1. Uno/1) a/b|2. Dos/c/d|3. Tres/1) e/f'],
    [
      'the unnumbered stanzas under it',
      '1. Uno/1. a/b|2. Dos/c/d|e/f|3. Tres/1. g/h',
    ],
    ['its own second stanza', '1. Uno|1. a/b|2. Dos|c/d|2. e/f|3. Tres|1. g/h'],
    ['the chorus under it', '1. Uno|1. a/b|2. Dos|Coro/X|3. Tres|1. e/f'],
    ['its place in the order', '1. Uno|a/b|2 Dos|c/d|3) Tres|e/f'],
    ['the headings after it', '## 1. Uno|a/b|2 - Dos|c/d|3 - Tres|e/f'],
    ['the run that it is in', '1. Uno/a/b/2. Dos/c/d/3. Tres/e/f'],
  ])('is known for a heading by %s', (_, text) => {
    expect(numbersIn(text)).toEqual([1, 2, 3]);
    expect(warningsOf(read(text))).toEqual([]);
  });

  test('is known for a stanza if the hymn of that number follows', () => {
    const text = `${START}|3. e/f/g|3. Tres|h/i`;
    expect(numbersIn(text)).toEqual([1, 2, 3]);
    expect(read(text).book.hymns[1].stanzas).toHaveLength(3);
    expect(warningsOf(read(text))).toEqual([]);
  });

  test.each([
    '3. Tres/e/f|4. Cuatro|1. g/h',
    '3. Tres/e/f|4. Cuatro/g/h|5. Cinco|1. i/j',
  ])('that could as well be either is refused: %s', end => {
    const text = typed(`${START}|${end}`);
    expect(problemsOf('libro.txt', text)).toEqual([
      expect.stringMatching(/^14: "3. Tres" may start a hymn or a stanza/),
    ]);
  });

  test.each([
    [`${START}|3. Tres/e/f`, [1, 2], 14, 'a stanza'],
    [`${START}|3. e/f|4. Cuatro|1. g/h`, [1, 2, 4], 14, 'a stanza'],
    ['1. Uno|a/b|2. Dos/c/d', [1, 2], 6, 'a hymn'],
  ])(
    'that is only likelier one is worth checking: %s',
    (text, numbers, line, readAs) => {
      expect(numbersIn(text)).toEqual(numbers);
      expect(warningsOf(read(text))).toMatchObject([
        {line, cause: expect.stringContaining(`is read as ${readAs}, but`)},
      ]);
    },
  );

  test('can be made clear as the refusal advises', () => {
    expect(outline('1. Uno|a/b|HIMNO 2 - Dos/c/d')).toHaveLength(2);
    expect(outline('1. Uno|a/b|Estrofa 2: c/d')).toEqual([TWO[0]]);
  });

  test('that repeats the first hymn is refused for that alone', () => {
    expect(problemsOf('libro.txt', typed('1. Uno|a/b|1. Otro|c/d'))).toEqual([
      '6: hymn 1 appears twice',
    ]);
  });

  test('that is repeated, lettered or over nothing is refused', () => {
    const text = '11. A|a/b|11. B|a/b|12a. C|a/b|13. D|14. E|a/b';
    expect(problemsOf('libro.txt', typed(text))).toEqual([
      '6: hymn 11 appears twice',
      '11: hymn numbers are whole numbers from 1, and these are not: 12a',
      '16: hymn 13 has no lyrics',
    ]);
  });
});

test.each([
  ['a|CORO/X|b', 'a <X> b <X>'],
  ['a|Coro: X/Y|b', 'a <X+Y> b <X+Y>'],
  ['a|Estribillo|X|b', 'a <X> b <X>'],
  ['a/[Coro]/X|b|(Coro)|c', 'a <X> b <X> c <X>'],
  ['a|CORO|X|b|CORO|X|c', 'a <X> b <X> c <X>'],
  ['a|Coro/X|b|X|c', 'a <X> b <X> c <X>'],
  ['a|Coro/Ven ya/X|b|Coro: Ven...', 'a <Ven ya+X> b <Ven ya+X>'],
  ['a|CORO/X|ÚLTIMO CORO/Y|b|c', 'a <X> b <X> c <Y>'],
  ['a|b|CORO/X|Coro final|Y', 'a <X> b <Y>'],
  ['a|b|Coro final/Y', 'a b <Y>'],
  ['a|Coro 1/X|b|Coro 2/Y|c|Coro 1', 'a <X> b <Y> c <X>'],
  ['1/a|Estrofa 2/b|3 - c|Puente/d', 'a b c d'],
  ['a|CORO Ven ya/Y|b', 'a <Ven ya+Y> b <Ven ya+Y>'],
  ...[
    'Coro.- X',
    'Coro - X',
    'Coro. X',
    '(Coro) X',
    '**Coro:** X',
    '### Coro/X',
    'C O R O/X',
  ].map(chorus => [`a|${chorus}|b`, 'a <X> b <X>']),
  ['a|Coro/X|b (Coro)|c|Se repite el coro', 'a <X> b <X> c <X>'],
  ['a|Coro I/X|b|Coro II/Y', 'a <X> b <Y>'],
  [
    '1ª estrofa/a|2da. Estrofa/b|Tercera estrofa/c|Estrofa IV/d|Estrofa 5 - e',
    'a b c d e',
  ],
  ...[
    '1 Ven|2 Ya',
    '1: Ven|2: Ya',
    '(1) Ven/(2) Ya',
    '1-Ven|2-Ya',
    '1º Ven|2º Ya',
    '-1-/Ven|-2-/Ya',
    'I/Ven|II. Ya',
  ].map(stanzas => [stanzas, 'Ven Ya']),
  ['1 día más/b|2 panes/(3)', '1 día más+b 2 panes+(3)'],
  [
    'Letra de amor/Canto 100 veces/No 1 ni 2/A',
    'Letra de amor+Canto 100 veces+No 1 ni 2+A',
  ],
  ['Canta el/coro.|Coro de aves/Coro,', 'Canta el+coro. Coro de aves+Coro,'],
])('%s is sung %s', (text, expected) => {
  expect(outline(`7. Canto|${text}`)).toEqual([`7 Canto: ${expected}`]);
});

test.each([
  [
    'LETRA: A/MÚSICA: B/Tr. C/Tonada: D',
    {lyricist: 'A', composer: 'B', translator: 'C', tune: 'D'},
  ],
  ['Letra y música: A (1900)', {lyricist: 'A (1900)', composer: 'A (1900)'}],
  [
    'Letra: A, tr. B; Musica: C',
    {lyricist: 'A', translator: 'B', composer: 'C'},
  ],
  [
    'Letra de A/Melodía: B/Arreglo: C/Traducido por D',
    {lyricist: 'A', composer: 'B; C', translator: 'D'},
  ],
  ['(Trad. A)/Traducción: B', {translator: 'A; B'}],
])('%s is a credit, above or below the lyrics', (lines, credits) => {
  const {hymns} = read(
    `1. Uno/${lines}|Dijo: ven/b|2. Dos|Dijo: ven/b/${lines}`,
  ).book;
  const expected = {credits, stanzas: ['Dijo: ven\nb']};
  expect(hymns).toMatchObject([expected, expected]);
  expect(hymns[0].credits).toEqual(credits);
});

test('the title page and copyright notices go in About', () => {
  const {book, warnings} = read(
    '# Cantos/1998|1. Uno|a/b/© Editorial de prueba',
  );
  expect(book.about).toEqual({
    title: 'Cantos',
    credits: '1998\n© Editorial de prueba (n.º 1)',
  });
  expect(warnings).toHaveLength(1);
});

test('a title page may start with a number', () => {
  const {about, hymns} = read('100 cantos|1. Uno|a/b|2. Dos|c/d').book;
  expect(about.title).toBe('100 cantos');
  expect(hymns).toMatchObject([{title: 'Uno'}, {title: 'Dos'}]);
});

test('a title in capitals may stand between its number and its lyrics', () => {
  expect(outline('HIMNO 4/ALBA/Ven ya/b')).toEqual(['4 Alba: Ven ya+b']);
});

test('lyrics above the first heading, or a heading with no number, are refused', () => {
  expect(
    problemsOf('libro.txt', typed('Libro|a/b/c/d|## 1. Uno/e|## Dos/f')),
  ).toEqual([
    expect.stringMatching(/^3: this text belongs to no hymn/),
    expect.stringMatching(/^11: "## Dos" needs a number/),
  ]);
});

test('an index is refused', () => {
  expect(problemsOf('libro.txt', typed('1. Uno|a/b|ÍNDICE/Uno ... 1'))).toEqual(
    [expect.stringMatching(/^6: remove this index/)],
  );
});

test('a book with no numbers at all is numbered by title', () => {
  expect(outline('# Libro|## Río|1. a/b|2. c|## ¡Alba!|d')).toEqual([
    '1 ¡Alba!: d',
    '2 Río: a+b c',
  ]);
});

test.each([
  ['a|Coro', 'this chorus is empty, and is left out'],
  ['CANTO|Canta ya/Ven hoy', 'hymn 7: stanza 1 is only its title'],
  ['I/a|II', 'this stanza is empty, and is left out'],
  ['(Salmo 23:1-3)|a', '"(Salmo 23:1-3)" is left out as a Scripture reference'],
  ['G  D7  Em/a', '"G D7 Em" is left out as a key or chords'],
  ['Tono: Re|a', '"Tono: Re" is left out as a note for players'],
  [
    'a|Música de Sion',
    'hymn 7: "Música de Sion" looks like a credit (write "Música: Nombre") left in the lyrics',
  ],
  [
    '1. a/b|NAVIDAD',
    '"NAVIDAD" is an unnumbered block after numbered ones, and will be shown as stanza 2',
  ],
  [
    'a|b|c|d|e|f',
    'hymn 7: each stanza is one line; is the text double-spaced?',
  ],
])('%s is worth checking', (text, cause) => {
  expect(causesOf(warningsOf(read(`7. Canto|${text}`)))).toEqual([cause]);
});

test('hymns shared from the app as text read back', () => {
  const {hymns} = sampleBook();
  const text = hymns.map(hymn =>
    shareText({hymn: {...hymn, credits: {}}}, String),
  );
  const {book} = importBook(save('libro.txt', text.join('\n\n')));
  expect(book.hymns.map(briefly)).toEqual(hymns.map(briefly));
});
