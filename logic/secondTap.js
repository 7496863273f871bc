// Older people often tap twice, and the second tap lands on whatever the first
// brought up. This decides which taps count.

export const DOUBLE_TAP_MS = 500;
export const FINGER_WIDTH = 44;

/**
 * Follows the taps on all controls. A tap is `{x, y, downAt, upAt}`, in points
 * and milliseconds.
 */
export function createTapJudge() {
  let last = null;

  const follows = ({x, y, downAt}) =>
    last !== null &&
    Math.abs(downAt - last.upAt) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) <= FINGER_WIDTH;

  // A control on another page or sheet was covered at the last tap. So may any
  // have been, if the one that was tapped has gone and left its room to others.
  const wasThere = control =>
    control.tapBeforeIt !== last.id &&
    control.surface === last.control.surface &&
    !last.control.isGone;

  const isStray = (control, tap, isRepeatable) =>
    follows(tap) &&
    !(control === last.control ? isRepeatable : wasThere(control));

  return {
    /** A control that appears now, on `surface`. Set its `isGone` when it goes. */
    addControl: surface => ({surface, tapBeforeIt: last?.id, isGone: false}),
    isStray,
    /** Whether the tap counts. Each tap does on a control that `isRepeatable`. */
    admit(control, tap, isRepeatable) {
      if (isStray(control, tap, isRepeatable)) {
        return false;
      }
      last = {...tap, control, id: (last?.id ?? 0) + 1};
      return true;
    },
  };
}
