// The same lines mean the same in every format. "~" is a line break.
import {importBook} from '../../../tools/hymnal/importBook.js';
import {briefly, causesOf, scratchFolder} from './scratch.js';

const {save} = scratchFolder();

describe.each([
  ['txt', blocks => `HIMNO 1 - Alba\n\n${blocks.join('\n\n')}`],
  ['cho', blocks => `{title: 1 - Alba}\n${blocks.join('\n\n')}`],
  ['json', stanzas => JSON.stringify([{title: '1 - Alba', stanzas}])],
  [
    'xml',
    blocks =>
      `<song><properties><titles><title>1 - Alba</title></titles></properties><lyrics>${blocks.map(text => `<verse><lines>${text}</lines></verse>`).join('')}</lyrics></song>`,
  ],
])('in a .%s file', (extension, write) => {
  const read = text =>
    importBook(
      save(`libro.${extension}`, write(text.replaceAll('~', '\n').split('|'))),
    );
  const sung = text => briefly(read(text).book.hymns[0]);

  test.each([
    'RE m',
    'SOL',
    'La',
    'E',
    'Mi mayor',
    'Si bemol mayor',
    'La b M 6/8',
    '(MIb)',
    'Tono de Sol',
    'DO SOL lam FA',
    'Do - Sol - Fa',
    'G D/F# Em7 Csus4',
    'Intro: A E',
  ])('%s is a key or chords', line => {
    const {book, warnings} = read(`${line}~Canta la aurora`);
    expect(book.hymns).toMatchObject([
      {number: 1, title: 'Alba', stanzas: ['Canta la aurora']},
    ]);
    expect(causesOf(warnings)).toEqual([
      `"${line}" is left out as a key or chords`,
    ]);
  });

  test.each([
    'Mi sol',
    'Mi Sol',
    'MI SOL',
    'A mi',
    'La la la',
    'Fa La La',
    'Do Re Mi',
    'Sí',
    'Dame la fe',
    'Todos',
    'Repite su nombre',
    'Coro de versos y flores',
    'La última vez',
  ])('%s is sung', line => {
    expect(sung(`${line}~Canta ya~${line}`)).toBe(`${line}+Canta ya+${line}`);
    expect(sung(`Canta ya~DO SOL7~${line}~Ven`)).toBe(`Canta ya+${line}+Ven`);
  });

  test.each([
    ['Mi mayor~anhelo', 'Mi mayor+anhelo'],
    ['DO FA~a~LA MI~b', 'a+b'],
    ['a|II. b|III~c', 'a b c'],
    ['a|(2) Ven|3 Ya', 'a Ven Ya'],
    ['a|1er Coro~Z|b|Segundo coro:~Y', 'a <Z> b <Y>'],
    ['a|Coro~Z|Coro para la estrofa 3~Y|b|c', 'a <Z> b <Z> c <Y>'],
    ['a|Coro~Z|Coro de la última estrofa:~Y|b', 'a <Z> b <Y>'],
    ['a|Coro (2 veces):~Z', 'a <(2 veces)+Z>'],
    ['a|Coro A~Z|b|Coro B~Y|c|Coro último~W', 'a <Z> b <Y> c <W>'],
    ['Letra: Anónimo~1.~LA~Ven~Repetir estrofa 1', 'Ven+[Repetir estrofa 1]'],
    ['a|CORO:|Z~Y|b', 'a <Z+Y> b <Z+Y>'],
    ['MUJERES~a|TODOS~b', '[MUJERES]+a [TODOS]+b'],
    ['a|CORO x2~Z', 'a <[x2]+Z>'],
    ['Mujeres:~a~Todos:~b|Se repite|c', '[Mujeres]+a+[Todos]+b+[Se repite] c'],
    ['[G]Can[D7/F#]ta [La] ya~[C] [G]~[Em]Ven[A]', 'Canta ya+Ven'],
  ])('%s is sung %s', (text, expected) => {
    expect(sung(text)).toBe(expected);
  });

  test.each(['Desconocido', 'AUTOR DESCONOCIDO', 'Unknown'])(
    '%s is credited with nothing',
    name => {
      const [hymn] = read(`Canta ya~Letra: ${name}~Música: Anónimo`).book.hymns;
      expect(hymn.credits).toEqual({composer: 'Anónimo'});
    },
  );

  test.each([
    ['Página 12', "a page's footer"],
    ['www.himnos.example/alba', "a page's footer"],
    ['CCLI 12345', "a page's footer"],
    ['Anónimo, 1820', 'a credit that needs a label'],
    ['Anónimo (1820-1915)', 'a credit that needs a label'],
  ])('%s is left out as %s', (line, what) => {
    const {book, warnings} = read(`Canta la aurora~${line}~Ven hoy`);
    expect(book.hymns[0].stanzas).toEqual(['Canta la aurora\nVen hoy']);
    expect(causesOf(warnings)).toEqual([
      expect.stringContaining(`"${line}" is left out as ${what}`),
    ]);
  });

  test.each([
    ['Lento|Canta ya', 'stanza 1 is one short word, "Lento"'],
    ['Canta ya CORO', '"Canta ya CORO" looks like a label'],
    ['Canta ya~V~Ven hoy', '"V" looks like a numeral'],
    ['Canta ya~LA MI~Ven hoy', '"LA MI" looks like a key or chords'],
    [
      `Ven hoy~Ven ya|${'Canta ya~'.repeat(8)}`,
      'stanza 2 has 8 lines, far longer',
    ],
    ['(Véase el himno anterior)', 'no lyrics of its own'],
  ])('proofreading doubts %s', (text, doubt) => {
    expect(causesOf(read(text).warnings)).toEqual([
      expect.stringContaining(doubt),
    ]);
  });
});

test('proofreading lists a first line that many hymns share', () => {
  const text = [1, 2, 3].map(number => `## ${number}. Alba\nCon brío\nCanta`);
  expect(importBook(save('libro.txt', text.join('\n'))).warnings).toMatchObject(
    [1, 4, 7].map(line => ({
      line,
      cause: '3 hymns have the same first line, "Con brío"',
    })),
  );
});

test('an echo that is also the name of a note stays, in a hymn with no chords', () => {
  const {book} = importBook(save('libro.txt', '## 1. Alba\n\nMi sol [Sol]'));
  expect(book.hymns[0].stanzas).toEqual(['Mi sol [Sol]']);
});

test('a title under its number may have a reference under it', () => {
  const text = 'Himno 2\nLa barca\n(Salmo 107:29)\n\nSe mece\nen el mar';
  expect(importBook(save('libro.txt', text)).book.hymns).toMatchObject([
    {number: 2, title: 'La barca', stanzas: ['Se mece\nen el mar']},
  ]);
});
