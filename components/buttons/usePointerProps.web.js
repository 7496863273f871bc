import {useRef} from 'react';

// Browsers send no click after a touch of about half a second or more.
const SLOW_TOUCH_MS = 300;
const DRAG_DISTANCE = 10;

export function usePointerProps(press, isStray, {delayLongPress, disabled}) {
  const touch = useRef(null);
  return {
    onTouchStart({timeStamp, touches: [{clientX, clientY}]}) {
      touch.current = {timeStamp, x: clientX, y: clientY};
    },
    onTouchMove({touches: [{clientX, clientY}]}) {
      const {x, y} = touch.current ?? {};
      if (Math.hypot(clientX - x, clientY - y) > DRAG_DISTANCE) {
        touch.current = null;
      }
    },
    onTouchEnd(event) {
      // A control inside this one may have taken the touch already.
      const isFree = event.cancelable && !event.isDefaultPrevented();
      const heldMs = event.timeStamp - touch.current?.timeStamp;
      if (isFree && !disabled && heldMs >= SLOW_TOUCH_MS) {
        event.preventDefault();
        if (heldMs < (delayLongPress ?? Infinity)) {
          press(event);
        }
      }
    },
    // A stray tap must not take the focus from a field that has just got it.
    onMouseDown: event => isStray(event) && event.preventDefault(),
  };
}
