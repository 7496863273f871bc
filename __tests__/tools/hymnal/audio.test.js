import path from 'node:path';

import {importBook} from '../../../tools/hymnal/importBook.js';
import {scratchFolder} from './scratch.js';

const {pathOf, save} = scratchFolder();

function importWith(...names) {
  names.forEach(name => save(`audio/${name}`, ''));
  const source = save(
    'libro.txt',
    '## 4. Uno\nUna línea\n\n## 45. Dos\nOtra línea\n',
  );
  const {book, warnings} = importBook(source, {audio: pathOf('audio')});
  return {
    keys: book.hymns.map(hymn => hymn.audioKey),
    told: warnings.map(({file, cause}) => `${path.basename(file)}: ${cause}`),
  };
}

test.each(['45', '045', '045 - Título', '45_piano.v2'])(
  '%s.mp3 belongs to hymn 45 alone',
  key => {
    expect(importWith(`${key}.mp3`, '.DS_Store')).toEqual({
      keys: [null, key],
      told: [],
    });
  },
);

test.each([
  ['46.mp3', "does not start with a hymn's number"],
  ['45a.mp3', "does not start with a hymn's number"],
  ['45.MP3', 'in lower case'],
  ['45.wav', 'only .mp3'],
])('%s is reported and not used', (name, cause) => {
  expect(importWith(name)).toEqual({
    keys: [null, null],
    told: [expect.stringContaining(cause)],
  });
});

test('of two files for one hymn, the second is reported', () => {
  expect(importWith('45.mp3', '045.mp3')).toEqual({
    keys: [null, '045'],
    told: ['45.mp3: not used: hymn 45 has "045.mp3"'],
  });
});
