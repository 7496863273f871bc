import {DOUBLE_TAP_MS, FINGER_WIDTH} from '../../logic/secondTap.js';

/**
 * Gives a function that clicks a Playwright locator. It first waits if the app
 * would take that click for the second half of a double tap.
 */
export function deliberateTapper(page) {
  let last = null;
  return async locator => {
    // Unlike a plain scroll into view, this tries again if the element is redrawn.
    await locator.click({trial: true});
    const box = await locator.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (last && Math.hypot(x - last.x, y - last.y) <= FINGER_WIDTH + 2) {
      await page.waitForTimeout(last.at + DOUBLE_TAP_MS + 20 - Date.now());
    }
    await locator.click();
    last = {x, y, at: Date.now()};
  };
}
