import {useState} from 'react';

const COUNTED = 'counted';

/**
 * A phone presses only the control under the first finger, and a browser none, if
 * a second finger lands before the first lifts. A view with these `touchProps`
 * calls `onTap(touch)` for each such finger, in the order that they landed. Its
 * controls must ignore their own presses while it `isOverlapping()`.
 *
 * Find the control by the touch's position: Android gives every finger the first
 * one's target.
 */
export function useOverlappingTaps(onTap) {
  // The fingers on this view, each with its touch until that has been counted.
  const [fingers] = useState(() => new Map());
  const isOverlapping = () => [...fingers.values()].includes(COUNTED);

  function land({nativeEvent: {changedTouches, touches}}) {
    // Fingers that land together are each reported once for each of their targets.
    for (const touch of Array.from(changedTouches)) {
      fingers.set(touch.identifier, fingers.get(touch.identifier) ?? touch);
    }
    fingers.forEach((touch, identifier) => {
      if (touches.length > 1 && touch !== COUNTED) {
        fingers.set(identifier, COUNTED);
        onTap(touch);
      }
    });
  }

  function lift(event) {
    // No click may follow for a finger that has been counted.
    if (isOverlapping() && event.cancelable) {
      event.preventDefault();
    }
    const left = Array.from(
      event.nativeEvent.touches,
      touch => touch.identifier,
    );
    fingers.forEach(
      (_, identifier) =>
        left.includes(identifier) || fingers.delete(identifier),
    );
  }

  return {
    isOverlapping,
    touchProps: {onTouchStart: land, onTouchEnd: lift, onTouchCancel: lift},
  };
}
