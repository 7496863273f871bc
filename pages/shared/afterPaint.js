/** Runs `task` once the current frame is on screen. Gives a way to cancel it. */
export function afterPaint(task) {
  let timer;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(task);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
