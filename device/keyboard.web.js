/**
 * Fits the page to what the on-screen keyboard leaves in view. Safari only slides
 * the page about behind it. This can go once Safari obeys the viewport tag's
 * `interactive-widget=resizes-content`, as Chrome does.
 */
export function keepClearOfKeyboard() {
  const view = window.visualViewport;
  function fit() {
    // Zooming also shrinks the view, and must not lay the page out again.
    const isZoomed = view.scale > 1.01;
    const isCovered =
      !isZoomed && view.height < document.documentElement.clientHeight - 1;
    Object.assign(document.body.style, {
      height: isCovered ? `${view.height}px` : '',
      // This also makes the body the frame of the sheets, whose position is fixed.
      transform: isCovered ? `translateY(${view.pageTop}px)` : '',
    });
  }
  view?.addEventListener('resize', fit);
  view?.addEventListener('scroll', fit);
}
