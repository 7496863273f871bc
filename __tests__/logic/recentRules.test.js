import fc from 'fast-check';

import {
  entryOf,
  placeToResume,
  withOpen,
  withPlace,
} from '../../logic/history.js';
import {hyphenateLongWords, SOFT_HYPHEN} from '../../logic/hyphenate.js';
import {peekingCardWidth} from '../../logic/stripLayout.js';

describe('a saved place', () => {
  const left = new Date('2027-01-10T16:00:00Z');
  const history = withOpen(withOpen([], 7, {}, left), 12, {}, left);
  const place = {stanza: 3, list: 'favorites'};
  const saved = withPlace(history, 7, place, left);

  test('does not reorder history', () => {
    expect(saved.map(entry => entry.hymnNumber)).toEqual([12, 7]);
  });

  test.each([
    [0, place],
    [599999, place],
    [600001, {}],
    [-1, {}],
  ])('%i ms later resumes at %j', (ms, resumed) => {
    expect(
      placeToResume(entryOf(saved, 7).place, new Date(Number(left) + ms)),
    ).toEqual(resumed);
  });

  test('is forgotten by an open from the top', () => {
    expect(entryOf(withOpen(saved, 7, {}, left), 7).place).toBeUndefined();
  });

  test('never brings back a hymn that has left history', () => {
    expect(withPlace(history, 99, place, left)).toBe(history);
  });
});

test.each([
  'Bie-na-ven-tu-ra-do el camino',
  '¡Re-su-rrec-ción!',
  'In-com-pren-si-ble y trans-for-ma-dor',
  'MU-CHE-DUM-BRE',
])('a long word on a card may break only between syllables: %s', shown => {
  const hyphenated = hyphenateLongWords(shown.replaceAll('-', ''), 8);
  expect(hyphenated.replaceAll(SOFT_HYPHEN, '-')).toBe(shown);
});

test('on any screen a whole card shows, then a clear part of another', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 120, max: 500}),
      fc.integer({min: 280, max: 1400}),
      (wanted, room) => {
        const width = peekingCardWidth({wanted, room, gap: 12});
        const peek = (room % (width + 12)) / width;
        expect(width + 12).toBeLessThan(room);
        expect(peek).toBeGreaterThan(0.25);
        expect(peek).toBeLessThan(0.8);
      },
    ),
    {seed: 3},
  );
});
