import {DOUBLE_TAP_MS, FINGER_WIDTH} from '../../logic/secondTap.js';

/**
 * Gives a function that clicks a Playwright locator. It first waits if the app
 * would take that click for the second half of a double tap.
 */
export function deliberateTapper(page) {
  let last = null;
  async function waitToTap({x, y}) {
    if (last && Math.hypot(x - last.x, y - last.y) <= FINGER_WIDTH + 2) {
      await page.waitForTimeout(last.at + DOUBLE_TAP_MS + 20 - Date.now());
    }
  }
  async function tap(locator) {
    let box;
    // There is none if the element has just been redrawn.
    while (!box) {
      await locator.click({trial: true});
      box = await locator.boundingBox();
    }
    const spot = {x: box.x + box.width / 2, y: box.y + box.height / 2};
    await waitToTap(spot);
    await locator.click();
    last = {...spot, at: Date.now()};
  }
  return Object.assign(tap, {waitToTap});
}
