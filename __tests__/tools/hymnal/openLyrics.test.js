import path from 'node:path';
import {pathToFileURL} from 'node:url';

import {importBook} from '../../../tools/hymnal/importBook.js';
import {
  briefly,
  causesOf,
  failureOf,
  scratchFolder,
  warningsOf,
} from './scratch.js';

const {pathOf, save} = scratchFolder();

const verse = (name, lines, more = '') =>
  `<verse name="${name}" ${more}><lines>${lines}</lines></verse>`;
const song = (lyrics, properties = '', title = 'Canto') =>
  `<song xmlns="http://openlyrics.info/namespace/2009/song" version="0.9">
<properties><titles><title>${title}</title></titles>${properties}</properties>
<lyrics>${lyrics}</lyrics></song>`;
const songbooks = (...entries) =>
  `<songbooks>${entries.map(([name, entry]) => `<songbook name="${name}" entry="${entry}"/>`).join('')}</songbooks>`;
const read = (...parts) => importBook(save('canto.xml', song(...parts)));

test.each([
  ['v1=a c=X v2=b', '', 'a <X> b <X>'],
  ['v=a c=X v=b', '', 'a <X> b <X>'],
  ['v=a c=X v=b', 'v c v', 'a <X> b'],
  ['v1=a v2=b c1=X', 'C V1 V2 C', '<X> a b <X>'],
  ['v1a=a v1b=b ca=X cb=Y v2=c', '', 'a+b <X+Y> c <X+Y>'],
  ['v1a=a v1b=b c=X', 'v1 c v1a v1b', 'a+b <X> a+b'],
  ['v1=a c1=X v2=b c2=Y b=c', 'v1 c1 v2 c1 b c2', 'a <X> b <X> c <Y>'],
  ['v1=a v2=CORO: v3=X v4=b', '', 'a <X> b <X>'],
  ['v1=a v2=Coro v3=b c=X', '', 'a <X> b <X>'],
  ['v1=a c=Coro<br/>X', '', 'a <X>'],
  ['v1=1<br/>a v2=Coro:X v3=Estrofa<br/>b', '', 'a <X> b <X>'],
  ['v1=a c=X<br/>2<br/>b', 'v1 c c', 'a <X> b <X>'],
  ['v1=a<br/>(Coro) v2=b<br/>Coro c=X', 'v1 c v2', 'a <X> b <X>'],
  ['v1=a v2=<comment>Coro</comment>X', '', 'a <X>'],
  ['v1=1<br/>a v2=2<br/>b', 'v1 v2 v1', 'a b a', 1],
  ['v1=a c=X v2=b', 'v1 c v9', 'a <X> b', 2],
])('%s in the order "%s" is sung %s', (...row) => {
  const [verses, order, expected, warned = 0] = row;
  const {book, warnings} = read(
    verses
      .split(' ')
      .map(each => verse(...each.split('=')))
      .join(''),
    `<verseOrder>${order}</verseOrder>`,
  );
  expect(briefly(book.hymns[0])).toBe(expected);
  expect(warningsOf({warnings})).toHaveLength(warned);
});

test.each([
  ['\n  a\n  b<br/>\n  c\n', 'a b+c'],
  ['a\nb', 'a+b'],
  ['a</lines><lines part="men">b', 'a+b'],
  ['a</lines><lines repeat="2">b<br/>c', 'a+//b+c//'],
  ['<line>a</line><line>b</line>', 'a+b'],
  [
    'ma<chord name="D"/>ña<chord root="C">na</chord> <tag name="r">y</tag>',
    'mañana y',
  ],
  ['a &amp; &#241;<![CDATA[ <b>]]><!-- nota -->', 'a & ñ <b>'],
])('the lines %j read %s', (lines, expected) => {
  expect(briefly(read(verse('v1', lines)).book.hymns[0])).toBe(expected);
});

test('Spanish is chosen among languages, and what is left out is told', () => {
  const {book, warnings} = read(
    verse('v1', 'day', 'lang="en"') +
      verse('v1', '<comment>lento</comment>día', 'lang="es-MX"') +
      verse('c', 'Amén'),
    '<titles><title lang="es-MX">Alba</title></titles><themes><theme lang="en">Joy</theme><theme lang="es-MX">Gozo</theme></themes>',
  );
  expect(book.hymns).toMatchObject([
    {title: 'Alba', stanzas: ['día'], chorus: 'Amén'},
  ]);
  expect(book.themes).toMatchObject([{name: 'Gozo'}]);
  expect(causesOf(warningsOf({warnings}))).toEqual([
    'the verses in other languages are left out: en',
    'the comment "lento" is left out',
  ]);
});

test('authors are credited by their type', () => {
  const authors = ['words', 'music', 'translation'].map(
    type => `<author type="${type}">${type}</author>`,
  );
  const {book} = read(
    verse('v1', 'a'),
    `<authors><author> </author><author>A</author>${authors.join('')}</authors>`,
  );
  expect(book.hymns[0].credits).toEqual({
    lyricist: 'A; words',
    composer: 'music',
    translator: 'translation',
  });
});

test('numbers come from the songbook that most songs name, or the title', () => {
  const lyrics = verse('v1', 'a');
  save('libro/a.xml', song(lyrics, songbooks(['Otro', 90], ['Este', 4])));
  save('libro/b.xml', song(lyrics, songbooks(['Este', 5])));
  save('libro/c.xml', song(lyrics, '', '006 - Seis'));
  const other = save('libro/indice.xml', '<index/>');
  const {book, warnings, skipped} = importBook(pathOf('libro'));
  expect(book.hymns).toMatchObject([
    {number: 4},
    {number: 5},
    {number: 6, title: 'Seis'},
  ]);
  expect(causesOf(warningsOf({warnings}))).toEqual([
    'numbered 4 by the songbook "Este", though the songbook "Otro" says 90',
  ]);
  expect(skipped).toEqual([other]);
});

test('the problems of every file are told at once, and no entity is read', () => {
  const lyrics = verse('v1', 'a');
  const address = pathToFileURL(save('aparte.txt', 'texto aparte'));
  const files = [
    song(lyrics, '', '1 - Uno'),
    song(lyrics, '', '001 - Otro'),
    song(lyrics, songbooks(['Este', '12a'])),
    song(verse('v1', ' '), '', '3 - Tres'),
    `\n${song('<verse>')}`,
    `<!DOCTYPE song [<!ENTITY e SYSTEM "${address}">]>\n${song(verse('v1', '&e;'))}`,
    song(`suelto${lyrics}`),
  ];
  files.forEach((text, index) => save(`libro/${index}.xml`, text));
  expect(
    failureOf(pathOf('libro')).map(
      ({file, line, cause}) => `${path.basename(file)}:${line}: ${cause}`,
    ),
  ).toEqual([
    `1.xml:1: hymn 1 appears twice, first in ${pathOf('libro/0.xml')}`,
    '2.xml:1: hymn numbers are whole numbers from 1, and these are not: 12a',
    '3.xml:1: hymn 3 has no lyrics',
    '4.xml:4: this is not valid XML: Missing end tag for element verse',
    "5.xml:4: this is not valid XML: Named entity isn't defined: &e;",
    '6.xml:1: its <lyrics> has text outside any <verse>',
  ]);
});
