import fc from 'fast-check';

import {
  isListAddress,
  listAddress,
  listInAddress,
} from '../../logic/addresses.js';

const lists = fc.record({
  name: fc.oneof(
    fc.string({unit: 'binary', maxLength: 30}),
    fc.constantFrom('Culto (9 a. m.)', '100% *gozo*', '1/2-3/fin', '<b>#?&'),
  ),
  hymnNumbers: fc.uniqueArray(fc.integer({min: 1, max: 999}), {minLength: 1}),
});

test('a list comes back from its link, whatever punctuation follows it', () => {
  fc.assert(
    fc.property(
      lists,
      fc.constantFrom('', '.', ').', '!', '…', '/'),
      (list, after) => {
        const link = new URL(
          `https://example.org/${listAddress(list)}${after}`,
        );
        expect(listAddress(list)).toMatch(/^#[a-z\d%/-]+$/i);
        expect(listInAddress(link.hash)).toEqual(list);
      },
    ),
    {seed: 285},
  );
});

test('a link that is cut anywhere is known to be cut', () => {
  fc.assert(
    fc.property(
      lists,
      fc.nat(),
      fc.constantFrom('', '.', '…'),
      (list, at, after) => {
        const whole = listAddress(list);
        const cut = whole.slice(0, 3 + (at % (whole.length - 3))) + after;
        expect(isListAddress(cut)).toBe(true);
        expect(listInAddress(cut)).toEqual({problem: 'link.cut'});
      },
    ),
    {seed: 28, numRuns: 500},
  );
});

test('a link holds 200 numbers, and no more', () => {
  const read = length =>
    listInAddress(
      listAddress({
        name: 'A',
        hymnNumbers: Array.from({length}, (_, at) => at + 1),
      }),
    );
  expect(read(200).hymnNumbers).toHaveLength(200);
  expect(read(201)).toEqual({problem: 'link.tooLong'});
});

test('a repeated number counts once, and half an emoji is left out', () => {
  const address = listAddress({name: 'Paz\ud83d', hymnNumbers: [3, 1, 3]});
  expect(listInAddress(address)).toEqual({name: 'Paz', hymnNumbers: [3, 1]});
});
