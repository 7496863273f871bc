import fc from 'fast-check';

import {entryOf, heldPlace, withOpen, withPlace} from '../../logic/history.js';
import {partOfPlace, placeOfPart, sungOrder} from '../../logic/hymnLayout.js';
import {withDialled} from '../../logic/hymnStack.js';
import {hyphenateLongWords, SOFT_HYPHEN} from '../../logic/hyphenate.js';
import {peekingCardWidth} from '../../logic/stripLayout.js';
import {titleLines} from '../../logic/titleLines.js';

describe('a saved place', () => {
  const left = new Date('2027-01-10T16:00:00Z');
  const history = withOpen(withOpen([], 7, {}, left), 12, {}, left);
  const place = {stanza: 3, chorus: 3, list: 'favorites'};
  const saved = withPlace(history, 7, place, left);

  test('does not reorder history', () => {
    expect(saved.map(entry => entry.hymnNumber)).toEqual([12, 7]);
  });

  test.each([
    [0, {...place, forMs: 600000}],
    [599999, {...place, forMs: 1}],
    [600000, {list: 'favorites', forMs: 21000000}],
    [21599999, {list: 'favorites', forMs: 1}],
    [21600000, {}],
    [-1, {}],
  ])('%i ms later holds %j', (ms, held) => {
    expect(
      heldPlace(entryOf(saved, 7).place, new Date(Number(left) + ms)),
    ).toEqual(held);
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

test('every part but the first is a place, which always names a stanza', () => {
  const hymns = fc.record({
    stanzas: fc.array(fc.constant('estrofa'), {minLength: 1, maxLength: 6}),
    chorus: fc.constantFrom('coro', null),
    chorusFirst: fc.boolean(),
    chorusAfter: fc.dictionary(
      fc.constantFrom('1', '2', '3'),
      fc.constantFrom('otro', null),
    ),
  });
  fc.assert(
    fc.property(hymns, hymn => {
      const parts = sungOrder(hymn);
      expect(partOfPlace(parts, placeOfPart(parts, 0))).toBe(-1);
      for (let position = 1; position < parts.length; position++) {
        const place = placeOfPart(parts, position);
        const sung = parts.slice(0, position + 1);
        expect(partOfPlace(parts, place)).toBe(position);
        expect(place.stanza).toBe(
          sung.filter(({kind}) => kind === 'stanza').length,
        );
      }
    }),
    {seed: 31},
  );
});

test("whatever is dialled, the service's hymn shows or is one Back away", () => {
  const dialled = fc.record({
    number: fc.integer({min: 1, max: 4}),
    list: fc.constantFrom(undefined, 'favorites', 'collection:a'),
  });
  fc.assert(
    fc.property(fc.array(dialled), opens => {
      const ofService = {number: 2, list: 'collection:a'};
      let routes = [{name: 'tabs'}, {name: 'hymn', params: ofService}];
      for (const params of opens) {
        routes = withDialled(routes, params.number === 2 ? ofService : params);
        expect(routes.slice(1).map(route => route.params.number)).toEqual([
          ...new Set([2, params.number]),
        ]);
      }
    }),
    {seed: 26},
  );
});

test.each([
  ['la barca', 1],
  ['la barca sobre el mar', 2],
  ['LA BARCA SOBRE EL MAR', 3],
  ['incomprensible', Infinity],
])('in lines of 7.5 ems, "%s" takes %d', (title, lines) => {
  expect(titleLines(title, 7.5)).toBe(lines);
});
