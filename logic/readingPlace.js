// Which stanza is being read, and keeping it on screen when the text moves.
//
// A layout is `{tops, width, height}`: where each stanza starts on the page, and
// the size of the frame that shows the page.
// A view is `{offset, height, pageHeight}`, as a scroll event reports them.
// A place is a stanza's number, or null for the top of the hymn.

// A stanza whose first line is only just cut off still counts as starting in view.
const SLACK = 40;
// Below this share of the frame a stanza is the next one, not the one being sung.
const READING_ZONE = 0.4;
const SPACE_ABOVE_STANZA = 16;
// Offsets are rounded to whole pixels.
const ROUNDING = 2;

const isAtFoot = ({offset, height, pageHeight}) =>
  offset + height > pageHeight - ROUNDING;

/** The place that `view` shows. A chorus belongs to the stanza before it. */
export function placeAt(tops, view, opensWithChorus) {
  const {offset, height} = view;
  // At the foot of the page the next stanza has come as high as it can, so it
  // counts wherever it starts.
  const [slack, zone] = isAtFoot(view)
    ? [ROUNDING, height]
    : [SLACK, height * READING_ZONE];
  const passed = tops.filter(top => top < offset - slack).length;
  const stanza = tops[passed] <= offset + zone ? passed + 1 : passed;
  const isAtTop = offset <= SLACK || stanza < (opensWithChorus ? 1 : 2);
  return isAtTop ? null : stanza;
}

/**
 * Follows a reader who starts at `place`.
 *
 * - `measure()` gives the layout, or null while the page is not on screen.
 * - `scrollTo(offset, leastPageHeight)` moves the page. A late stanza reaches the
 *   top only with blank page below the hymn.
 * - `onMove(place)` is told of each new place.
 */
export function followReader({
  place,
  opensWithChorus,
  measure,
  scrollTo,
  onMove,
}) {
  let known = null;
  // The offset that we chose, until the reader scrolls away from it.
  let pinnedAt = null;

  function moveTo(latest) {
    if (latest !== place) {
      place = latest;
      onMove(place);
    }
  }

  function pin(layout) {
    known = layout;
    pinnedAt = place ? layout.tops[place - 1] - SPACE_ABOVE_STANZA : 0;
    scrollTo(pinnedAt, pinnedAt && pinnedAt + layout.height);
  }

  return {
    /** Puts the place back at the top of the frame, if the text has moved. */
    onLayout() {
      const layout = measure();
      const hasTextMoved = layout?.tops.some(
        (top, index) => top !== known?.tops[index],
      );
      if (hasTextMoved && (known || place)) {
        pin(layout);
      }
      known = layout;
    },

    onScroll(view) {
      const layout = measure();
      if (!layout) {
        return;
      }
      const shortBy = pinnedAt === null ? NaN : pinnedAt - view.offset;
      // Neither of these is the reader's doing. A rotation can shorten the page,
      // and Android stops our own scroll at the foot of the page as it was.
      const wasRotated = known && known.width !== layout.width;
      const wasStopped = shortBy >= ROUNDING && isAtFoot(view);
      if (wasRotated || wasStopped) {
        pin(layout);
      } else if (!(Math.abs(shortBy) < ROUNDING)) {
        known = layout;
        pinnedAt = null;
        moveTo(placeAt(layout.tops, view, opensWithChorus));
      }
    },

    goToTop() {
      moveTo(null);
      pin(measure());
    },
  };
}
