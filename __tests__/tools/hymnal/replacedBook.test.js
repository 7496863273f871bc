import {importBook} from '../../../tools/hymnal/importBook.js';
import {checkReplacement} from '../../../tools/hymnal/replacedBook.js';
import {scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

// The source has a theme and a notice of its own, which are no stand-in for the options'.
const SOURCE =
  '## 4. Alba\nCanta ya\n© 2001 Editorial de prueba\n@TAGS\nNavidad';

function bookWith({credits, themes, audio}, source = SOURCE) {
  return importBook(save('libro.txt', source), {
    about: credits && {credits},
    themes: themes && save('temas.txt', themes),
    audio: audio && save(`${audio}/${audio}.mp3`, '') && pathOf(audio),
  }).book;
}

const ALL = {credits: 'Cedido', themes: 'Paz: 4\nGozo: 4', audio: '004'};

function replace(options, source, first = ALL) {
  const file = save('book.json', JSON.stringify(bookWith(first)));
  return () => checkReplacement(file, bookWith(options, source), options);
}

test.each(Object.keys(ALL))(
  'a forgotten --%s stops the import, until --without',
  name => {
    const options = {...ALL, [name]: undefined, renumber: true};
    expect(replace(options)).toThrow(
      `give --${name} as before, or go ahead with --without ${name}`,
    );
    expect(replace({...options, without: [name]})).not.toThrow();
  },
);

test('all that was forgotten is told at once', () => {
  expect(replace({without: ['themes']})).toThrow(
    /^.*--credits.*\n.*--audio.*\n\n/,
  );
});

test('a folder with none of the recordings stops it too', () => {
  expect(replace({...ALL, audio: '099'})).toThrow('would lose recordings');
});

test('an option that is given may change what the book has', () => {
  expect(
    replace({credits: 'Otro', themes: 'Paz: 4', audio: '4'}),
  ).not.toThrow();
});

test("the source's own theme and notice may be corrected", () => {
  const corrected = '## 4. Alba\nCanta ya\n@TAGS\nAdviento';
  expect(replace({}, corrected, {})).not.toThrow();
});
