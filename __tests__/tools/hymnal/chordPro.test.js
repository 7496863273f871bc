import {importBook} from '../../../tools/hymnal/importBook.js';
import {briefly, causesOf, scratchFolder, warningsOf} from './scratch.js';

const {pathOf, save, problemsOf} = scratchFolder();

const song = text => `{title: Canto}\n${text.replaceAll('/', '\n')}`;
const read = text => importBook(save('canto.cho', song(text)));

test.each([
  ['Verse 1/a//Chorus/X//Verse 2/b', 'a <X> b <X>'],
  ['[Verse 1]/a/[Coro]/X/[Verse 2]/b', 'a <X> b <X>'],
  ['a/{start_of_chorus}/X//Y/{end_of_chorus}/b', 'a <X+Y> b <X+Y>'],
  ['a//{c: Coro}/{SOC}/X/{EOC}/b//{comment: Coro}', 'a <X> b <X>'],
  ['{sov}/a/{eov}/{soc}/X/{eoc}/b//c/{chorus}/{chorus}', 'a <X> b c <X+X>'],
  [
    'a/{soc: Coro 1}/X/{eoc}/b/{soc: Coro 2}/Y/{eoc}/c/{chorus: Coro 1}',
    'a <X> b <Y> c <X>',
  ],
  ['{start_of_verse: label="Estrofa 1"}/a/{end_of_verse}/{sob}/b/{eob}', 'a b'],
  [
    '{c: Intro}/[C] [G]//[Do]ma[Am7]ña[*Rit]na/[C] | [G]/# nota/[D]el #1',
    'mañana+el #1',
  ],
  ['{c: Damas}/a [Bis]/b/{c: Se repite}', '[Damas]+a [Bis]+b+[Se repite]'],
  ['{key: C}/{textsize: 12}/{define: C base-fret 1}/a', 'a'],
])('%s is sung %s', (text, expected) => {
  const {book, warnings} = read(text);
  expect(briefly(book.hymns[0])).toBe(expected);
  expect(warningsOf({warnings})).toEqual([]);
});

test('directives give the number, credits and themes', () => {
  const {book} = read(
    '{meta: number 045}/{artist: A · tr. B}/{composer: C}/{meta: tune D}/{tag: Gozo, Paz}/{copyright: 2001 Editorial de prueba}/a',
  );
  expect(book.hymns).toMatchObject([
    {
      number: 45,
      credits: {lyricist: 'A', translator: 'B', composer: 'C', tune: 'D'},
    },
  ]);
  expect(book.themes.map(theme => theme.name)).toEqual(['Gozo', 'Paz']);
  expect(book.about.credits).toBe('2001 Editorial de prueba (n.º 45)');
});

test('directives may be typed in capitals', () => {
  const {book} = read('{META: NUMBER 45}/{Meta: Tune Brocal}/a');
  expect(book.hymns).toMatchObject([{number: 45, credits: {tune: 'Brocal'}}]);
});

test('whatever has words and is left out is told', () => {
  expect(
    causesOf(
      warningsOf(
        read('{t: Otro}/{c: Más lento}/a [otra vez]/{sot}/e|-3-/{eot}'),
      ),
    ).sort(),
  ).toEqual([
    '"[otra vez]" is left out as if it were a chord',
    'a second title, "Otro", is left out; part songs with {new_song}',
    'this tablature or notation is left out',
    '{comment: Más lento} is left out',
  ]);
});

test('tablature inside a chorus does not end it', () => {
  const {book} = read('a/{soc}/X/{sot}/e|-3-/{eot}/Y/{eoc}');
  expect(briefly(book.hymns[0])).toBe('a <X+Y>');
});

test('every mistake is named with its line', () => {
  expect(
    problemsOf('canto.cho', song('a/b [C c/{soc}/X/{c: sin cerrar/{sot}/d')),
  ).toEqual([
    expect.stringMatching(/^3: this is not valid ChordPro/),
    '4: {start_of_chorus} is never ended',
    expect.stringMatching(/^6: this is not valid ChordPro/),
    '7: {start_of_tab} is never ended',
  ]);
});

test('a folder is read at any depth, and its other files are counted', () => {
  save('libro/uno/lyrics.chordpro', '{t: 7 - Siete}\na');
  save('libro/varios.CRD', '{t: 40 días}\nb\n{new_song}\n{t: Alba}\nc');
  const others = ['._varios.cho', 'uno/song.json'].map(name =>
    save(`libro/${name}`, '\0'),
  );
  const {book, skipped} = importBook(pathOf('libro'));
  expect(book.hymns.map(hymn => `${hymn.number}. ${hymn.title}`)).toEqual([
    '7. Siete',
    '8. 40 días',
    '9. Alba',
  ]);
  expect(skipped).toEqual(others);
});
