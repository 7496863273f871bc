/** Props for the strip's scroll view, which hold it still under a finger. */
export const stripInput = (hold, letGo) => ({
  onTouchStart: () => hold('touch'),
  onTouchEnd: () => letGo('touch'),
  onTouchCancel: () => letGo('touch'),
  // Android cancels the touch once it becomes a scroll.
  onScrollBeginDrag: () => hold('drag'),
  onScrollEndDrag: () => letGo('drag'),
});

/** Props for a card, for input that its Pressable does not cover. None on a phone. */
export const cardInput = () => ({});
