const SWIPE_DISTANCE = 110;

/** Whether a finger that has moved this far means to remove a row. Speed does not count. */
export const isDeliberateSwipe = ({translationX, translationY}) =>
  -translationX >= Math.max(SWIPE_DISTANCE, 2 * Math.abs(translationY));

const EDGE_ZONE = 32;
const FASTEST_AT_DEPTH = 120;
const SLOWEST = 0.1;
const FASTEST = 1.6;
// A finger that only holds a row still wanders by a few pixels.
const TREMOR = 16;

function speedAt(depth) {
  const share = Math.min(depth / FASTEST_AT_DEPTH, 1);
  return depth > 0 ? SLOWEST + (FASTEST - SLOWEST) * share ** 2 : 0;
}

/**
 * How fast a list scrolls under a lifted row, in pixels a millisecond, with up
 * as negative. A row lifted beside an edge must first be `dragged` towards it.
 */
export function edgeScrollSpeed({dragged, rowTop, rowHeight, listHeight}) {
  const intoTop = EDGE_ZONE - rowTop;
  const intoBottom = rowTop + rowHeight - (listHeight - EDGE_ZONE);
  return (
    speedAt(Math.min(intoBottom, dragged - TREMOR)) -
    speedAt(Math.min(intoTop, -dragged - TREMOR))
  );
}
