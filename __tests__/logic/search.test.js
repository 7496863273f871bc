import {existsSync} from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import {fold} from '../../logic/fold.js';
import {excerptOf} from '../../logic/search/excerpt.js';
import {headingsText} from '../../logic/search/headings.js';
import {createSearch} from '../../logic/search/search.js';
import {readWordIndex, wordIndexText} from '../../logic/search/wordIndex.js';
import {soundOf} from '../../logic/search/words.js';
import {missesOf, rememberedQueries} from '../../tools/bench/searchQueries.js';
import {generateBook} from '../../tools/book/generate.js';
import {sampleBook} from '../../tools/book/sample.js';
import {importBook} from '../../tools/hymnal/importBook.js';
import {REAL_BOOKS} from '../../tools/paths.cjs';

const marked = spans =>
  spans?.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join('');

/** `find` gives numbers, and `row` the title, part and line of the first. */
function searchOf({hymns}, wordIndex = readWordIndex(wordIndexText(hymns))) {
  const numbers = hymns.map(hymn => hymn.number);
  const search = createSearch(numbers, headingsText(hymns));
  return {
    find: query => [...search(query, wordIndex).keys()],
    row(query) {
      const [[number, why]] = search(query, wordIndex);
      const {title, part, line} = excerptOf(
        hymns[numbers.indexOf(number)],
        why,
      );
      return [
        marked(title),
        part?.kind === 'stanza' ? `stanza ${part.index}` : part?.kind,
        marked(line),
      ];
    },
  };
}

function hymnOf(number, title, stanzas, more) {
  const [firstLine] = stanzas[0].split('\n');
  const [titleFolded, firstLineFolded] = [title, firstLine].map(fold);
  return {
    number,
    title,
    titleFolded,
    firstLine,
    firstLineFolded,
    stanzas,
    ...more,
  };
}

const SMALL_BOOK = {
  hymns: [
    hymnOf(1, 'Mi defensa', [
      'Torre alta es mi defensa',
      "Brilla do'quier su luz",
    ]),
    hymnOf(2, 'Ando por fe', ['¡Ando, por FÉ!\nsin ver la orilla']),
    hymnOf(3, 'Feliz mañana', ['¡Santo! ¡Santo! canta el alba']),
    hymnOf(
      45,
      'La barca',
      ['Cruza la barca el lago', 'Los ángeles vigilan\nhasta llegar al cielo'],
      {
        chorus: 'Rema, rema sin temor,\nque el puerto cerca está',
        chorusAfter: {2: 'Echa el ancla y descansa'},
      },
    ),
    hymnOf(450, 'Cerca del puerto', [
      'Está la noche que el viento\ndeja sin voz ni temor',
    ]),
  ],
};

describe('on a small book', () => {
  const {find, row} = searchOf(SMALL_BOOK);

  test.each([
    '45',
    '045',
    '#45',
    '45.',
    ' himno 45',
    'Himno #45',
    'No. 45',
    'No.45',
    'Nº 45',
    'N.° 45',
    'número 45',
    'himno núm. 45',
    'el 45',
    'El himno 45',
    'el himno número 45',
    'imno 45',
    'inno45',
    'hymn 45',
    '45,',
  ])('%j means 45', query => {
    expect(find(query)).toEqual([45, 450]);
  });

  test.each([
    '1,45',
    '1.45',
    '1, 45',
    '1 45',
    '1-45',
    "1'45",
    '#1, #45',
    'himnos 1 y 45',
    'el 1 y el 45',
    '1,45,1,99',
    '1.45 barca',
  ])('%j lists 1 and 45', query => {
    expect(find(query)).toEqual([1, 45]);
  });

  test('digits with any mark between them are never one number', () => {
    const number = fc.constantFrom(1, 2, 3, 4, 5, 45, 50, 450);
    const marks = fc.string({
      unit: fc.constantFrom(...` ,.;:/-+_'’·…`),
      minLength: 1,
    });
    fc.assert(
      fc.property(
        fc.uniqueArray(number, {minLength: 2}),
        marks,
        (typed, mark) => {
          expect(find(typed.join(mark))).toEqual(
            typed.filter(each => ![4, 5, 50].includes(each)),
          );
        },
      ),
      {seed: 145},
    );
  });

  test('a number leads the words after it only if they are of its hymn', () => {
    expect(find('puerto')).toEqual([450, 45]);
    expect(find('45 puerto')).toEqual([45, 450]);
    expect(find('45.La barca')).toEqual([45]);
    expect(find('3 La barca')).toEqual([45]);
  });

  test('a title that starts so, then a whole word, then part of a word', () => {
    expect(find('fe')).toEqual([3, 2, 1]);
  });

  test.each([
    ['a line break', 'vigilan hasta llegar', 45],
    ['words out of order', 'vigilan los ángeles', 45],
    ['a missing word', 'hasta al cielo', 45],
    ['a wrong word', 'los ángeles cuidan hasta llegar', 45],
    ['a dropped letter', 'ángles vigilan', 45],
    ['swapped letters', 'ángeles viiglan', 45],
    ['a slip that spells another word', 'torre alba', 1],
    ['such a slip among four words', 'la torre alba es', 1],
    ['a missed space', 'ángelesvigilan hasta', 45],
    ['spelling by ear', 'anjeles bijilan asta yegar al sielo', 45],
    ['an unfinished word', 'los áng', 45],
    ['words far apart', 'lago ángeles', 45],
    ['a comma with no space', 'santo,santo', 3],
    ['an apostrophe', "do'quier", 1],
    ['no apostrophe', 'doquier', 1],
    ['a changed chorus', 'echa el ancla', 45],
    ['emoji', '🙏 ángeles🎵', 45],
    [
      'a pasted paragraph',
      `${SMALL_BOOK.hymns[3].stanzas.join('\n')} ${'y más '.repeat(900)}`,
      45,
    ],
  ])('a match survives %s', (_, query, number) => {
    expect(find(query)[0]).toBe(number);
  });

  test('a dropped final s is no slip, so the word may be short', () => {
    expect(find('lo ángele')).toEqual([45]);
    expect(find('su lu brilla')).toEqual([1]);
  });

  test('a whole phrase beats the same words scattered', () => {
    expect(find('que el puerto cerca está')[0]).toBe(45);
    expect(find('sin temor')).toEqual([45, 450]);
  });

  test.each([
    'horario del autobús',
    'zzz',
    '🙏',
    '(x+)+$[',
    'constructor',
    '9'.repeat(400),
  ])('unrelated query %# finds nothing', query => {
    expect(find(query)).toEqual([]);
  });

  test.each(['¡¿', '   ', '0', '.*'])('%j lists the whole book', query => {
    expect(find(query)).toEqual([1, 2, 3, 45, 450]);
  });

  test('numbers, titles and first lines need no index', () => {
    const bare = searchOf(SMALL_BOOK, null);
    expect(['45', 'barca', 'santo,santo', 'ancla'].map(bare.find)).toEqual([
      [45, 450],
      [45],
      [3],
      [],
    ]);
  });

  test.each([
    ['45', 'La barca', undefined, 'Cruza la barca el lago'],
    ['2', 'Ando por fe', undefined, undefined],
    ['la bar', '[La barca]', undefined, 'Cruza la barca el lago'],
    [
      'santo canta',
      'Feliz mañana',
      'stanza 1',
      '¡Santo! ¡[Santo! canta] el alba',
    ],
    ['rema rema', 'La barca', 'chorus', '[Rema, rema] sin temor,'],
    [
      'bijilan asta',
      'La barca',
      'stanza 2',
      'Los ángeles [vigilan] / [hasta] llegar al cielo',
    ],
    ['fe ando', '[Ando] por [fe]', undefined, undefined],
  ])('the row for %j shows why', (query, ...shown) => {
    expect(row(query)).toEqual(shown);
  });
});

test('every match by number, title or first line is there, above all others', () => {
  const hymns = generateBook(500).hymns.filter(({number}) => number % 7 !== 0);
  const {find} = searchOf({hymns});

  // The rule, written the slow and obvious way.
  function required(text) {
    const fields = h => [h.titleFolded, h.firstLineFolded];
    const tiers = /^\d+$/.test(text)
      ? [h => String(h.number) === text, h => String(h.number).startsWith(text)]
      : [
          h => h.titleFolded.startsWith(text),
          h => fields(h).some(field => ` ${field} `.includes(` ${text} `)),
          h => fields(h).some(field => field.includes(text)),
        ];
    return [...new Set(tiers.flatMap(tier => hymns.filter(tier)))].map(
      hymn => hymn.number,
    );
  }

  const heading = fc.constantFrom(
    ...hymns.flatMap(hymn => [hymn.title, hymn.firstLine]),
  );
  const query = fc.oneof(
    fc
      .tuple(heading, fc.nat(8), fc.nat(20))
      .map(([text, start, length]) => text.slice(start, start + length)),
    fc.integer({min: 1, max: 600}).map(String),
  );
  fc.assert(
    fc.property(query, text => {
      const expected = required(fold(text));
      expect(find(text).slice(0, expected.length).join()).toBe(expected.join());
    }),
    {seed: 45, numRuns: 600},
  );
});

// A search would also forgive one such letter as a slip, and so hide a lost rule.
test.each([
  ['vaca', 'baka'],
  ['cena', 'zena'],
  ['escena', 'exena'],
  ['queso', 'keso'],
  ['calle', 'caye'],
  ['hierba', 'yerba'],
  ['rey', 'rei'],
  ['gente', 'jente'],
  ['regir', 'rejir'],
  ['hora', 'ora'],
])('%s sounds like %s', (word, byEar) => {
  expect(soundOf(byEar)).toBe(soundOf(word));
});

test.each([
  ['gota', 'jota'],
  ['guerra', 'jerra'],
  ['ocho', 'oco'],
  ['llave', 'lave'],
])('%s does not sound like %s', (word, other) => {
  expect(soundOf(other)).not.toBe(soundOf(word));
});

describe('on a book of 1,500 hymns', () => {
  const {hymns} = generateBook(1500);
  const wordIndex = readWordIndex(wordIndexText(hymns));

  test.each([1, 700, 701, 1500])('a line of hymn %i puts it first', number => {
    const [, line] = hymns[number - 1].stanzas[1].split('\n');
    expect(searchOf({hymns}, wordIndex).find(line)[0]).toBe(number);
  });

  test.each(['a b c d e f g i j k l m', 'ea '.repeat(12), 'de '.repeat(12)])(
    '%j reads each word of the book only a few times',
    query => {
      let reads = 0;
      const counted = wordIndex.hymns.map(codes => ({
        length: codes.length,
        charCodeAt(offset) {
          reads++;
          return codes.charCodeAt(offset);
        },
      }));
      searchOf({hymns}, {...wordIndex, hymns: counted}).find(query);
      const perWord = reads / wordIndex.hymns.join('').length;
      expect(perWord).toBeGreaterThan(0);
      expect(perWord).toBeLessThan(6);
    },
  );
});

function expectRememberedWordsToFind(book) {
  const {find} = searchOf(book);
  const queries = rememberedQueries(book, 450, 7);
  expect(missesOf(find, queries, 1).length).toBeLessThanOrEqual(4);
  expect(missesOf(find, queries, 5).length).toBeLessThanOrEqual(1);
}

test('misremembered words find their hymn in the sample', () => {
  expectRememberedWordsToFind(sampleBook());
});

(existsSync(REAL_BOOKS) ? describe : describe.skip)('on the real book', () => {
  const fiveWords = text => text.split(/\s+/).slice(0, 5).join(' ');
  let book, find, row;
  beforeAll(() => {
    ({book} = importBook(
      path.join(REAL_BOOKS, 'text/himnario-majestuoso.txt'),
    ));
    ({find, row} = searchOf(book));
  });

  test('misremembered words find their hymn', () => {
    expectRememberedWordsToFind(book);
  });

  test('a title typed with no final s is among the first five', () => {
    const queries = book.hymns
      .filter(hymn => /s\b/.test(hymn.titleFolded))
      .map(({number, titleFolded}) => ({
        numbers: [number],
        text: titleFolded.replace(/s\b/g, ''),
      }));
    // Its two words so typed are part of other titles, letter for letter.
    expect(missesOf(find, queries, 5)).toMatchObject([{numbers: [182]}]);
    expect(missesOf(find, queries, 25)).toEqual([]);
  });

  test("the start of 31's chorus puts it first, and its row shows that line", () => {
    const {chorus} = book.hymns[30];
    const [, part, line] = row(fiveWords(chorus));
    expect(find(fiveWords(chorus))[0]).toBe(31);
    expect([part, fold(line)]).toEqual(['chorus', fold(chorus.split('\n')[0])]);
  });

  test("words that run past hymn 1's first line put it first", () => {
    expect(find(fiveWords(book.hymns[0].stanzas[0]))[0]).toBe(1);
  });

  test.each(['fe', 'pan'])('%j as a word comes before it inside one', word => {
    const kinds = find(word).map(number => {
      const {titleFolded, firstLineFolded} = book.hymns[number - 1];
      const text = ` ${titleFolded} ${firstLineFolded} `;
      return [
        titleFolded.startsWith(word),
        text.includes(` ${word} `),
        text.includes(word),
        true,
      ].indexOf(true);
    });
    expect(kinds).toEqual(expect.arrayContaining([1, 2, 3]));
    expect(kinds).toEqual([...kinds].sort());
  });

  test.each([
    ['gracia sublime', 139],
    ['grande fidelidad', 102],
    ['sublime grasia', 139],
    ['bella palabra de vida', 285],
    ['dio desendio', 333],
    ['por todo el mudo', 529],
  ])('%j has %i among the first three', (query, number) => {
    expect(find(query).slice(0, 3)).toContain(number);
  });

  test.each(['horario del autobús', 'horario', 'precio de la gasolina', 'zzz'])(
    '%j finds nothing',
    query => {
      expect(find(query)).toEqual([]);
    },
  );
});
