import fc from 'fast-check';

import {resumeStanza, withOpen, withPlace} from '../../logic/history.js';
import {stanzaInView, stanzaToResume} from '../../logic/readingPlace.js';
import {peekingCardWidth} from '../../logic/stripLayout.js';

describe('a saved place', () => {
  const left = new Date('2027-01-10T16:00:00Z');
  const history = withOpen(withOpen([], 7, null, left), 12, null, left);
  const saved = withPlace(history, 7, 3, left);

  test('does not reorder history', () => {
    expect(saved.map(entry => entry.hymnNumber)).toEqual([12, 7]);
  });

  test.each([
    [0, 3],
    [600000, 3],
    [600001, null],
    [-1, null],
  ])('%i ms later resumes at %s', (ms, stanza) => {
    expect(resumeStanza(saved, 7, new Date(Number(left) + ms))).toBe(stanza);
  });

  test('is forgotten by an open from the top', () => {
    expect(resumeStanza(withOpen(saved, 7, null, left), 7, left)).toBeNull();
  });

  test('never brings back a hymn that has left history', () => {
    expect(withPlace(history, 99, 3, left)).toBe(history);
  });
});

// Five stanzas of 200, each followed by a chorus of 300, on a screen of 600.
test.each([
  ['the top', 0, 1, null],
  ['the first chorus', 220, 1, null],
  ['the tail of the first chorus', 400, 2, 2],
  ['the start of stanza 3', 1000, 3, 3],
  ['the third chorus', 1200, 3, 3],
  ['the whole of the last stanza in view', 1600, 4, null],
  ['the last chorus', 2300, 5, null],
  ['an overscroll', -80, 1, null],
])('at %s', (_, top, inView, toResume) => {
  const stanzas = [0, 500, 1000, 1500, 2000].map(y => ({
    top: y,
    bottom: y + 200,
  }));
  const view = {top, bottom: top + 600};
  expect(stanzaInView(stanzas, view)).toBe(inView);
  expect(stanzaToResume(stanzas, view)).toBe(toResume);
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
