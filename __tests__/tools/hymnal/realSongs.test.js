// Each set is read a second time here, with no code from the importer and in a
// way that fits that set only.
import fs from 'node:fs';
import path from 'node:path';

import {sungOrder} from '../../../logic/hymnLayout.js';
import {importBook} from '../../../tools/hymnal/importBook.js';
import {REAL_BOOKS} from '../../../tools/paths.cjs';

const tidy = line => line.trim().split(/\s+/).join(' ');

const textsIn = (set, inner = '') =>
  fs
    .readdirSync(path.join(REAL_BOOKS, set))
    .map(name =>
      fs
        .readFileSync(path.join(REAL_BOOKS, set, name, inner), 'utf8')
        .normalize(),
    );

const afterEachStanza = (stanzas, chorus) =>
  stanzas.flatMap(lines => [
    ['stanza', lines],
    ...(chorus ? [['chorus', chorus]] : []),
  ]);

function readChordPro(text) {
  const [head, ...blocks] = text.trim().split(/\n\n(?=Verse \d|Chorus)/);
  const linesOf = block =>
    block
      .replace(/\[.*?\]/g, '')
      .split('\n')
      .slice(1)
      .map(tidy)
      .filter(Boolean);
  const [chorus] = blocks.filter(block => block.startsWith('Chorus'));
  const stanzas = blocks.filter(block => block !== chorus);
  expect(head).toMatch(/^(\{.*\}\n?)+$/);
  return {
    title: /\{title: (.*)\}/.exec(head)[1],
    names: /\{artist: (.*)\}/
      .exec(head)[1]
      .split(/(?:, tr)? · tr\. |^tr\. /)
      .filter(Boolean),
    sung: afterEachStanza(stanzas.map(linesOf), chorus && linesOf(chorus)),
  };
}

function readOpenLyrics(text) {
  const all = pattern => [...text.matchAll(pattern)];
  // The one song in several languages gives Hebrew first.
  const verses = new Map(
    all(/<verse name="(\w+)"(?: lang="he")?>(.*?)<\/verse>/gs).map(
      ([, name, inner]) => [
        name,
        inner
          .split('<br/>')
          .map(line => tidy(line.replace(/<.*?>/g, '')))
          .filter(Boolean),
      ],
    ),
  );
  const order = /<verseOrder>(.*)</.exec(text)?.[1].split(' ');
  const stanzas = [...verses].filter(([name]) => name !== 'c');
  const authors = all(/<author>(.*)</g).map(([, name]) => name);
  return {
    title: /<title(?: .*?)?>(.*)</.exec(text)[1],
    names: authors.length > 0 ? [authors.join('; ')] : [],
    sung:
      order?.map(name => [
        name === 'c' ? 'chorus' : 'stanza',
        verses.get(name),
      ]) ??
      afterEachStanza(
        stanzas.map(([, lines]) => lines),
        verses.get('c'),
      ),
  };
}

(fs.existsSync(REAL_BOOKS) ? describe : describe.skip).each([
  [
    'chordpro',
    119,
    53,
    238,
    () => textsIn('chordpro', 'lyrics.chordpro').map(readChordPro),
  ],
  ['openlyrics', 18, 12, 0, () => textsIn('openlyrics').map(readOpenLyrics)],
])('the %s set', (set, size, choruses, others, readSource) => {
  const imported = () => importBook(path.join(REAL_BOOKS, set));

  test(`is numbered 1 to ${size}, with ${choruses} choruses`, () => {
    const {book, skipped} = imported();
    expect(book.hymns.map(hymn => hymn.number)).toEqual(
      Array.from({length: size}, (_, index) => index + 1),
    );
    expect(book.hymns.filter(hymn => hymn.chorus)).toHaveLength(choruses);
    expect(skipped).toHaveLength(others);
  });

  test('has the titles, credits, lines and sung order of its source', () => {
    const byTitle = (a, b) => a.title.localeCompare(b.title);
    const hymns = imported().book.hymns.map(hymn => ({
      title: hymn.title,
      names: Object.values(hymn.credits),
      sung: sungOrder(hymn).map(({kind, lines}) => [kind, lines]),
    }));
    expect(hymns.sort(byTitle)).toEqual(readSource().sort(byTitle));
  });
});
