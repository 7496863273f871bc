import {useEffect, useRef} from 'react';

export function useGrip(onGrip) {
  const ref = useRef();
  const isGripped = useRef(false);

  // A browser turns a moving touch into a scroll unless a listener refuses.
  // React's own listeners are passive, and so cannot.
  useEffect(() => {
    const element = ref.current;
    function keepTouch(event) {
      if (isGripped.current && event.cancelable) {
        event.preventDefault();
      }
    }
    element.addEventListener('touchmove', keepTouch, {passive: false});
    return () => element.removeEventListener('touchmove', keepTouch);
  }, []);

  return {
    ref,
    delayPressIn: 0,
    onPressIn({nativeEvent}) {
      isGripped.current = false;
      // A mouse does not scroll by dragging, so it need not wait.
      if (nativeEvent.type === 'mousedown') {
        onGrip();
      }
    },
    onLongPress() {
      isGripped.current = true;
      onGrip();
    },
  };
}
