async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** A finger or a mouse that can press, wait, slide and lift. */
function pointer(page, {down, move, up}) {
  let at;
  const self = {
    async down(locator) {
      at = await centreOf(locator);
      await down(at);
    },
    up,
    async press(locator, ms) {
      await self.down(locator);
      await page.waitForTimeout(ms);
      await up();
    },
    async slide(locator, {dx = 0, dy = 0}) {
      const STEPS = 15;
      await self.down(locator);
      await page.waitForTimeout(150);
      for (let step = 1; step <= STEPS; step++) {
        await move({
          x: at.x + (dx * step) / STEPS,
          y: at.y + (dy * step) / STEPS,
        });
        await page.waitForTimeout(16);
      }
      await page.waitForTimeout(150);
      await up();
    },
  };
  return self;
}

/** Real touches, which Playwright offers only as a quick tap. */
export function fingerOn(page) {
  let session;
  const send = async (type, touchPoints) => {
    session ??= await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', {type, touchPoints});
  };
  return pointer(page, {
    down: point => send('touchStart', [point]),
    move: point => send('touchMove', [point]),
    up: () => send('touchEnd', []),
  });
}

export const mouseOn = page =>
  pointer(page, {
    down: ({x, y}) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({x, y}) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  });
