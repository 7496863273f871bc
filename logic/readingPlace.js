// Which part of a hymn is being read, and keeping it on screen when the text moves.
//
// A layout is `{tops, width, height}`: where each stanza and chorus starts on the
// page, and the size of the frame that shows the page.
// A view is `{offset, height, pageHeight}`, as a scroll event reports them.
// A part is a position in `tops`, or TOP for the top of the page.

export const TOP = -1;
// A page that has moved no more than this is still at its top.
const SLACK = 40;
// A part that fills this share of the frame is being sung, however much has passed.
const READING_ZONE = 0.4;
const SPACE_ABOVE_PART = 16;
// Offsets are rounded to whole pixels.
const ROUNDING = 2;

const isAtFoot = ({offset, height, pageHeight}) =>
  offset + height > pageHeight - ROUNDING;

/** The part being read: the highest in `view`, unless only its tail is left. */
export function partAt(tops, view) {
  const {offset, height} = view;
  if (offset <= SLACK) {
    return TOP;
  }
  const next = tops.filter(top => top < offset - ROUNDING).length;
  if (next === tops.length) {
    return next - 1;
  }
  const [passed, left] = [offset - tops[next - 1], tops[next] - offset];
  // At the foot of the page the next part has come as high as it can, so it
  // counts wherever it starts.
  const isStillRead = isAtFoot(view)
    ? passed <= SLACK
    : left > Math.min(passed, height * READING_ZONE);
  return isStillRead ? next - 1 : next;
}

/**
 * Follows a reader who starts at `part`.
 *
 * - `measure()` gives the layout, or null while the page is not on screen.
 * - `scrollTo(offset, leastPageHeight)` moves the page. A late part reaches the
 *   top only with blank page below the hymn.
 * - `onScrollAway()` is told when the reader leaves an offset that we chose.
 * - `onMove(part)` is told of each new part.
 */
export function followReader({part, measure, scrollTo, onScrollAway, onMove}) {
  let known = null;
  // The offset that we chose, until the reader scrolls away from it.
  let pinnedAt = null;

  function moveTo(latest) {
    if (pinnedAt !== null) {
      pinnedAt = null;
      onScrollAway();
    }
    if (latest !== part) {
      part = latest;
      onMove(part);
    }
  }

  function pin(layout) {
    known = layout;
    pinnedAt = part === TOP ? 0 : layout.tops[part] - SPACE_ABOVE_PART;
    scrollTo(pinnedAt, pinnedAt && pinnedAt + layout.height);
  }

  return {
    /** Puts the part back at the top of the frame, if the text has moved. */
    onLayout() {
      const layout = measure();
      const hasTextMoved = layout?.tops.some(
        (top, index) => top !== known?.tops[index],
      );
      if (hasTextMoved && (known || part !== TOP)) {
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
        moveTo(partAt(layout.tops, view));
      }
    },

    goToTop() {
      moveTo(TOP);
      pin(measure());
    },
  };
}
