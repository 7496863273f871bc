import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import {createTapJudge} from '../../logic/secondTap';

const judge = createTapJudge();
const SurfaceContext = createContext(null);

/** Wraps controls that are covered and uncovered together: a page or a sheet. */
export function TapSurface({children}) {
  return <SurfaceContext value={useId()}>{children}</SurfaceContext>;
}

// The system's time for a touch, which a busy phone may hand over much later.
const timeOf = ({timestamp, timeStamp}) => timestamp ?? timeStamp;

/** Where and when a pointer tapped. Null for a keyboard or a screen reader. */
function tapOf(event, pressedAt) {
  const input = event?.nativeEvent ?? {};
  const {pageX, pageY} = input.changedTouches?.[0] ?? input;
  if (pageX === undefined || (input.type === 'click' && input.detail === 0)) {
    return null;
  }
  const upAt = timeOf(input);
  return {x: pageX, y: pageY, downAt: pressedAt ?? upAt, upAt};
}

/** Puts one control's events to the rule in logic/secondTap.js. */
export function useTapGuard(isRepeatable) {
  const surface = useContext(SurfaceContext);
  const [control] = useState(() => judge.addControl(surface));
  const pressedAt = useRef(null);
  useLayoutEffect(() => {
    control.isGone = false;
    return () => {
      control.isGone = true;
    };
  }, [control]);

  return {
    notePress(event) {
      pressedAt.current = tapOf(event)?.downAt;
    },
    isStray: event => judge.isStray(control, tapOf(event), isRepeatable),
    admit(event) {
      const tap = tapOf(event, pressedAt.current);
      pressedAt.current = null;
      return !tap || judge.admit(control, tap, isRepeatable);
    },
  };
}
