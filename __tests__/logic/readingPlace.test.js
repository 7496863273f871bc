import fc from 'fast-check';

import {followReader, placeAt} from '../../logic/readingPlace.js';

// Five stanzas of 200, each followed by a chorus of 300, in a frame of 600.
const TOPS = [0, 500, 1000, 1500, 2000];
const viewAt = (offset, pageHeight = 2500) => ({
  offset,
  height: 600,
  pageHeight,
});

test.each([
  ['the top', 0, null],
  ['an overscroll', -80, null],
  ['the first chorus', 220, null],
  ['the tail of the first chorus', 400, 2],
  ['the start of stanza 3', 1000, 3],
  ['the third chorus', 1200, 3],
  ['stanza 4, with the last stanza in view too', 1600, 4],
  ['the foot', 1900, 5],
])('the place at %s', (_, offset, place) => {
  expect(placeAt(TOPS, viewAt(offset))).toBe(place);
});

test('at the foot, a last stanza that can come no higher is the one being read', () => {
  expect(placeAt(TOPS, viewAt(1600, 2200))).toBe(5);
});

test('stanza 1 is a place only after an opening chorus', () => {
  expect(placeAt([300, 800], viewAt(300), true)).toBe(1);
  expect(placeAt([100, 800], viewAt(0), true)).toBeNull();
});

/** A scroll view that, like a real one, cuts offsets short and reports each change. */
function openPage(heights, firstPlace) {
  const page = {scale: 1, width: 390, height: 600, offset: 0, least: 0};
  const sum = count => heights.slice(0, count).reduce((a, b) => a + b, 0);
  const topOf = stanza => 16 + sum(stanza - 1) * page.scale;
  const pageHeight = () => Math.max(topOf(heights.length + 1), page.least);

  function scroll(wanted, limit = pageHeight()) {
    const offset = Math.max(0, Math.min(wanted, limit - page.height));
    if (offset !== page.offset) {
      page.offset = offset;
      reader.onScroll({offset, height: page.height, pageHeight: limit});
    }
  }
  const moves = [];
  const reader = followReader({
    place: firstPlace,
    measure: () =>
      page.isGone ? null : {...page, tops: heights.map((_, i) => topOf(i + 1))},
    scrollTo(offset, least) {
      const {staleHeight} = page;
      Object.assign(page, {least, staleHeight: undefined});
      scroll(offset, staleHeight);
    },
    onMove: place => moves.push(place),
  });
  reader.onLayout();

  function change({scrollsEarly, ...changes}) {
    const staleHeight = scrollsEarly ? pageHeight() : undefined;
    Object.assign(page, changes, {staleHeight});
    // After a rotation, the shortened page scrolls before its layout is reported.
    if (changes.width) {
      scroll(page.offset);
    }
    reader.onLayout();
  }
  return {change, moves, page, scroll, topOf};
}

test('the stanza being read stays at the top through any sizes and rotations', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 620, max: 900}), {minLength: 2, maxLength: 7}),
      fc.nat(),
      fc.uniqueArray(
        fc.tuple(fc.constantFrom(0.25, 0.5, 0.75, 1.5, 2), fc.boolean()),
        {
          selector: ([scale]) => scale,
        },
      ),
      (heights, pick, changes) => {
        const stanza = 2 + (pick % (heights.length - 1));
        const {change, moves, page, scroll, topOf} = openPage(heights, null);
        scroll(topOf(stanza));
        for (const [scale, rotates] of changes) {
          const turned = {width: page.height, height: page.width};
          change({scale, ...(rotates && turned)});
          expect(topOf(stanza) - page.offset).toBe(16);
        }
        expect(moves).toEqual([stanza]);
      },
    ),
    {seed: 205},
  );
});

test("a scroll that Android stops at the old page's foot is made again", () => {
  const {change, moves, page, scroll, topOf} = openPage(
    [500, 500, 500, 500],
    null,
  );
  scroll(topOf(3));
  change({scale: 2, scrollsEarly: true});
  expect(topOf(3) - page.offset).toBe(16);
  expect(moves).toEqual([3]);
});

test('a resumed reader who scrolls on is followed', () => {
  const {moves, page, scroll, topOf} = openPage([700, 700, 700], 3);
  expect(topOf(3) - page.offset).toBe(16);
  scroll(topOf(2));
  scroll(0);
  expect(moves).toEqual([2, null]);
});

test('a scroll reported after the page has gone changes nothing', () => {
  const {moves, page, scroll} = openPage([700, 700, 700], 3);
  page.isGone = true;
  scroll(0);
  expect(moves).toEqual([]);
});
