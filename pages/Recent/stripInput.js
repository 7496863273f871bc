/** Props for the strip's scroll view, which hold it still under a finger. */
export const stripInput = (hold, letGo) => ({
  onTouchStart: () => hold('touch'),
  onTouchEnd: () => letGo('touch'),
  onTouchCancel: () => letGo('touch'),
  // Android cancels the touch once it becomes a scroll.
  onScrollBeginDrag: () => hold('drag'),
  onScrollEndDrag: () => letGo('drag'),
});

/** Props for other ways to a card's options than a long press. None on a phone. */
export const optionsInput = () => ({});
