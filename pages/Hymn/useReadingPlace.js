import {useLayoutEffect, useRef, useState} from 'react';

import {stanzaInView, stanzaToResume} from '../../logic/readingPlace';
import {SPACE} from '../../styles/metrics';
import {useSavedPlace} from './useSavedPlace';

const boundsOf = ({offsetTop, offsetHeight}) => ({
  top: offsetTop,
  bottom: offsetTop + offsetHeight,
});

/**
 * Follows which stanza is being read, and puts it at the top of the screen when
 * the hymn is resumed or its text changes size. That happens in a layout effect,
 * before the frame is painted, so nothing is seen to jump.
 */
export function useReadingPlace({hymn, resumedStanza, size}) {
  const frameRef = useRef();
  const scrollRef = useRef();
  const [stanzaViews] = useState([]);
  const [pageHeight, setPageHeight] = useState(0);
  const [isResumed, setIsResumed] = useState(Boolean(resumedStanza));
  const moveTo = useSavedPlace(hymn.number, resumedStanza);
  // `pinnedAt` is the offset that we chose, until the reader scrolls from it.
  const reading = useRef({stanza: resumedStanza ?? 1, pinnedAt: null}).current;

  function pinStanza() {
    const view = stanzaViews[reading.stanza - 1];
    if (!view) {
      return;
    }
    const y = reading.stanza === 1 ? 0 : view.offsetTop - SPACE.l;
    reading.pinnedAt = y;
    // A late stanza reaches the top only with blank page below the hymn.
    setPageHeight(y && y + frameRef.current.offsetHeight);
    scrollRef.current.scrollTo({y, animated: false});
  }

  useLayoutEffect(() => {
    // A hymn opened at its top, and not yet scrolled, needs no measuring.
    if (reading.stanza > 1 || reading.hasScrolled) {
      pinStanza();
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only these move the stanzas
  }, [size, pageHeight]);

  function onScroll({nativeEvent: {contentOffset, layoutMeasurement}}) {
    const top = contentOffset.y;
    const isOurs =
      reading.pinnedAt !== null && Math.abs(top - reading.pinnedAt) < 2;
    if (isOurs || stanzaViews.length < hymn.stanzas.length) {
      return;
    }
    const stanzas = stanzaViews.map(boundsOf);
    const view = {top, bottom: top + layoutMeasurement.height};
    reading.pinnedAt = null;
    reading.hasScrolled = true;
    reading.stanza = stanzaInView(stanzas, view);
    moveTo(stanzaToResume(stanzas, view));
    if (top <= 0) {
      setIsResumed(false);
    }
  }

  function backToStart() {
    reading.stanza = 1;
    moveTo(null);
    setIsResumed(false);
    pinStanza();
  }

  // A font or a note that arrives late moves the stanzas too.
  const onContentSizeChange = () => reading.pinnedAt && pinStanza();

  return {
    backToStart,
    frameRef,
    isResumed,
    pageHeight,
    stanzaViews,
    scrollProps: {
      onContentSizeChange,
      onScroll,
      ref: scrollRef,
      scrollEventThrottle: 50,
    },
  };
}
