import {useLayoutEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';

import {followReader, TOP} from '../../logic/readingPlace';
import {afterPaint} from '../shared/afterPaint';

function layoutOf(scrollView, partViews) {
  const frame = scrollView?.getNativeScrollRef();
  if (!frame?.offsetHeight) {
    return null;
  }
  return {
    tops: partViews.map(view => view.offsetTop),
    width: frame.offsetWidth,
    height: frame.offsetHeight,
  };
}

/**
 * Connects a hymn's scroll view to the rules in logic/readingPlace.js. It scrolls
 * in layout effects, before the frame is painted, so nothing is seen to jump.
 * The hymn `isResumed` from when it opens at a later part until the reader scrolls.
 */
export function useReadingPlace({firstPart, size, onMove}) {
  const scrollView = useRef();
  const [partViews] = useState([]);
  const [pin, setPin] = useState(null);
  const [isResumed, setIsResumed] = useState(firstPart !== TOP);
  const [reader] = useState(() =>
    followReader({
      part: firstPart,
      measure: () => layoutOf(scrollView.current, partViews),
      scrollTo: (y, minHeight) => setPin({y, minHeight}),
      onScrollAway: () => setIsResumed(false),
      onMove,
    }),
  );

  // A hymn that opens at its top is not measured, which would delay its first frame.
  const placedSize = useRef(isResumed ? null : size);
  useLayoutEffect(() => {
    if (size !== placedSize.current) {
      placedSize.current = size;
      reader.onLayout();
    }
  }, [reader, size]);

  useLayoutEffect(() => {
    if (pin) {
      const scroll = () =>
        scrollView.current.scrollTo({y: pin.y, animated: false});
      scroll();
      // Android scrolls before it mounts the taller page, and so may stop short.
      return Platform.OS === 'android' ? afterPaint(scroll) : undefined;
    }
  }, [pin]);

  return {
    goToTop: reader.goToTop,
    isResumed,
    minHeight: pin?.minHeight,
    partViews,
    scrollProps: {
      onContentSizeChange: reader.onLayout,
      onScroll: ({nativeEvent}) =>
        reader.onScroll({
          offset: nativeEvent.contentOffset.y,
          height: nativeEvent.layoutMeasurement.height,
          pageHeight: nativeEvent.contentSize.height,
        }),
      ref: scrollView,
      // With any more, a phone drops events, the last of a scroll among them.
      scrollEventThrottle: 16,
    },
  };
}
