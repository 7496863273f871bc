import fc from 'fast-check';

import {
  uniqueName,
  withHymnAdded,
  withMove,
  withOrder,
} from '../../logic/collections.js';

const RUNS = {seed: 6, numRuns: 300};

const upTo = count => Array.from({length: count}, (_, index) => index + 1);

function refusalOf(change) {
  try {
    change();
  } catch ({phrase}) {
    return phrase;
  }
}

test.each([
  ['  Domingo ', [], 'Domingo'],
  ['domingo', ['Domingo'], 'domingo (2)'],
  ['Domingo', ['Domingo', 'DOMINGO (2)'], 'Domingo (3)'],
  ['Di\u0301a', ['Día'], 'Di\u0301a (2)'],
  ['a'.repeat(60), ['a'.repeat(60)], `${'a'.repeat(56)} (2)`],
])('%j among %j is named %j', (typed, taken, name) => {
  expect(uniqueName(typed, taken)).toBe(name);
});

test('a name typed again and again stays unique, whole and within 60 characters', () => {
  const typedNames = fc
    .array(fc.constantFrom('a', 'Ñ', ' ', '🎵', ' (2)'), {
      maxLength: 70,
      size: 'max',
    })
    .map(pieces => `C${pieces.join('')}`);
  fc.assert(
    fc.property(typedNames, typed => {
      const names = [];
      upTo(12).forEach(() => names.push(uniqueName(typed, names)));
      expect(new Set(names).size).toBe(12);
      for (const name of names) {
        expect(name.length).toBeLessThanOrEqual(60);
        expect(name).toBe(name.trim().toWellFormed());
      }
    }),
    RUNS,
  );
});

test('a blank name and a repeated hymn are refused', () => {
  expect(refusalOf(() => uniqueName(' \n', []))).toBe('collections.needsName');
  expect(refusalOf(() => withHymnAdded([4], 4))).toBe('collections.already');
  expect(withHymnAdded([4], 2)).toEqual([4, 2]);
});

test('a name with nothing to see is blank, but a joined emoji is a name', () => {
  for (const unseen of ['\u200b', ' \u200d\u2060\ufeff ', '\u3164\xad\ufe0f']) {
    expect(refusalOf(() => uniqueName(unseen, []))).toBe(
      'collections.needsName',
    );
  }
  expect(uniqueName('👩\u200d👧', [])).toBe('👩\u200d👧');
});

test('a drag moves one hymn, and those that the book lacks keep their places', () => {
  const stored = upTo(12);
  const shownHymns = fc.subarray(stored, {minLength: 1});
  fc.assert(
    fc.property(shownHymns, fc.nat(), fc.nat(), (shown, a, b) => {
      const [from, to] = [a % shown.length, b % shown.length];
      const saved = withOrder(stored, withMove(shown, from, to));
      const after = saved.filter(number => shown.includes(number));
      const others = list => list.filter(number => number !== shown[from]);
      const hidden = list => list.map(n => (shown.includes(n) ? 'shown' : n));
      expect(after[to]).toBe(shown[from]);
      expect(others(after)).toEqual(others(shown));
      expect(hidden(saved)).toEqual(hidden(stored));
    }),
    RUNS,
  );
});
