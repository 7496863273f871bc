import fc from 'fast-check';

import {followReader, partAt, TOP} from '../../logic/readingPlace.js';

// Five stanzas of 200, each followed by a chorus of 300, in a frame of 600.
const TOPS = [0, 200, 500, 700, 1000, 1200, 1500, 1700, 2000, 2200];
const viewAt = (offset, pageHeight = 2500) => ({
  offset,
  height: 600,
  pageHeight,
});

test.each([
  ['the top', 0, TOP],
  ['an overscroll', -80, TOP],
  ['the first chorus', 220, 1],
  ['the first chorus, with more than half of it to sing', 340, 1],
  ['the tail of the first chorus', 400, 2],
  ['the start of stanza 3', 1000, 4],
  ['the third chorus', 1200, 5],
  ['the fourth chorus, with the last stanza in view too', 1700, 7],
  ['the foot', 1900, 8],
])('the part at %s', (_, offset, part) => {
  expect(partAt(TOPS, viewAt(offset))).toBe(part);
});

test('at the foot, a last stanza that can come no higher is the one being read', () => {
  expect(partAt([0, 500, 1000], viewAt(600, 1200))).toBe(2);
  expect(partAt([0, 500, 1000], viewAt(520, 1120))).toBe(1);
});

test('a long part is being read while it fills much of the frame', () => {
  expect(partAt([0, 200, 1400], viewAt(1100))).toBe(1);
  expect(partAt([0, 200, 1400], viewAt(1200))).toBe(2);
  expect(partAt([0, 200, 1400], viewAt(1800))).toBe(2);
});

test('below a long title, the first stanza is a part of its own', () => {
  expect(partAt([300, 800], viewAt(200))).toBe(0);
  expect(partAt([300, 800], viewAt(0))).toBe(TOP);
});

/** A scroll view that, like a real one, cuts offsets short and reports each change. */
function openPage(heights, firstStanza) {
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
    part: firstStanza ? firstStanza - 1 : TOP,
    measure: () =>
      page.isGone ? null : {...page, tops: heights.map((_, i) => topOf(i + 1))},
    scrollTo(offset, least) {
      const {staleHeight} = page;
      Object.assign(page, {least, staleHeight: undefined});
      scroll(offset, staleHeight);
    },
    onScrollAway: () => moves.push('away'),
    onMove: part => moves.push(part === TOP ? null : part + 1),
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
  expect(moves).toEqual(['away', 2, null]);
});

test('a scroll reported after the page has gone changes nothing', () => {
  const {moves, page, scroll} = openPage([700, 700, 700], 3);
  page.isGone = true;
  scroll(0);
  expect(moves).toEqual([]);
});
