import fc from 'fast-check';

import {withinNoteLimit} from '../../logic/noteLimit.js';

test('a long paste anywhere fills the note, and costs none of what was there', () => {
  const count = fc.nat(1200);
  fc.assert(
    fc.property(
      count,
      count,
      fc.constantFrom('x', '🎶'),
      (before, after, pasted) => {
        const [start, end] = ['a'.repeat(before), 'b🎵'.repeat(after)];
        const room = Math.floor((5000 - (start + end).length) / pasted.length);
        expect(
          withinNoteLimit(start + end, start + pasted.repeat(5001) + end),
        ).toBe(start + pasted.repeat(room) + end);
      },
    ),
    {seed: 5, numRuns: 100},
  );
});
