import fc from 'fast-check';

import {
  audioUrl,
  cacheName,
  filesToEvict,
  startsLikeMp3,
} from '../../logic/audioCache.js';

const LIMIT = 200e6;
const RUNS = {seed: 5, numRuns: 300};

const bytesIn = files => files.reduce((sum, {size}) => sum + size, 0);

/** Files from the latest played to the oldest, and as a folder might list them. */
const caches = fc
  .array(fc.integer({min: 1, max: 50}), {maxLength: 20, size: 'max'})
  .map(sizes => sizes.map((mb, n) => ({name: `${n}.mp3`, size: mb * 1e6})))
  .chain(files =>
    fc.tuple(
      fc.constant(files),
      fc.shuffledSubarray(files, {minLength: files.length}),
    ),
  );

test('eviction takes the least recently played files, and no more than it must', () => {
  fc.assert(
    fc.property(caches, ([latestFirst, listed]) => {
      const kept = [...latestFirst];
      const expected = new Set();
      while (bytesIn(kept) > LIMIT) {
        expected.add(kept.pop());
      }
      const played = latestFirst.map(({name}) => name);
      expect(new Set(filesToEvict(listed, played))).toEqual(expected);
    }),
    RUNS,
  );
});

test('a file that was never played goes first, and a draft always goes', () => {
  const files = [
    {name: 'unknown.mp3', size: 1},
    {name: 'draft.part', size: 1},
    {name: 'played.mp3', size: LIMIT},
  ];
  const played = ['purged.mp3', 'played.mp3'];
  expect(filesToEvict(files, played)).toEqual(files.slice(0, 2));
  expect(filesToEvict(files.slice(0, 2), played)).toEqual([files[1]]);
});

test('each key has a plain file name of its own, whatever its case', () => {
  const keys = ['a', 'A', '_41_', '../a', 'a b', 'a%20b', 'ñ', 'n', '🎵'];
  const names = keys.map(cacheName);
  expect(new Set(names).size).toBe(keys.length);
  expect(names.filter(name => !/^[a-z0-9_-]+\.mp3$/.test(name))).toEqual([]);
});

test('a key is escaped in its address', () => {
  expect(audioUrl('https://example.org/tunes/', 'Señor #1')).toBe(
    'https://example.org/tunes/Se%C3%B1or%20%231.mp3',
  );
});

test.each([
  ['ID3', true],
  ['\xff\xfb\x90', true],
  ['\xff\xd8\xff', false],
  ['<!D', false],
  ['', false],
])('%j starts like an MP3: %s', (head, expected) => {
  expect(startsLikeMp3(head)).toBe(expected);
});
