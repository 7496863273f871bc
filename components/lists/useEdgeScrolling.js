import {useRef} from 'react';

import {edgeScrollSpeed} from '../../logic/gestures';

// After a stall the list carries on from where it was seen, and does not leap.
const LONGEST_FRAME_MS = 50;

function scrollFor(ms, list, drag) {
  const offset = drag.scrollOffset.value;
  const listHeight = drag.containerSize.value;
  const speed = edgeScrollSpeed({
    dragged: drag.touchTranslate.value,
    rowTop: drag.activeCellOffset.value + drag.touchPositionDiff.value - offset,
    rowHeight: drag.activeCellSize.value,
    listHeight,
  });
  if (speed !== 0) {
    const end = drag.scrollViewSize.value - listHeight;
    list.scrollToOffset({
      animated: false,
      offset: Math.max(0, Math.min(offset + speed * ms, end)),
    });
  }
}

/** Props for a DraggableFlatList, which scroll it while a row is held near an edge. */
export function useEdgeScrolling() {
  const list = useRef();
  const drag = useRef();
  const frame = useRef();

  function scrollNextFrame() {
    const start = Date.now();
    cancelAnimationFrame(frame.current);
    frame.current = requestAnimationFrame(() => {
      if (list.current) {
        const ms = Math.min(Date.now() - start, LONGEST_FRAME_MS);
        scrollFor(ms, list.current, drag.current);
        scrollNextFrame();
      }
    });
  }

  return {
    ref: list,
    // This turns off the list's own scrolling, which goes in jumps, and starts
    // as soon as a row beside an edge is lifted.
    autoscrollThreshold: -1,
    onAnimValInit: values => (drag.current = values),
    onDragBegin: scrollNextFrame,
    onRelease: () => cancelAnimationFrame(frame.current),
  };
}
