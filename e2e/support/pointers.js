async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

const STEPS = 15;

/** A finger or a mouse that can press, wait, slide and lift. */
function pointer(page, {down, move, ...endings}) {
  let at;
  const self = {
    ...endings,
    async down(locator) {
      at = await centreOf(locator);
      await down(at);
    },
    async moveBy({dx = 0, dy = 0, steps = STEPS}) {
      for (let step = 0; step < steps; step++) {
        at = {x: at.x + dx / steps, y: at.y + dy / steps};
        await move(at);
        await page.waitForTimeout(16);
      }
    },
    async press(locator, ms) {
      await self.down(locator);
      await page.waitForTimeout(ms);
      await self.up();
    },
    async slide(locator, distance) {
      await self.down(locator);
      await page.waitForTimeout(150);
      await self.moveBy(distance);
      await page.waitForTimeout(150);
      await self.up();
    },
    /** Passes through each `[dx, dy]` from the start, without resting anywhere. */
    async flick(locator, ...path) {
      const {x, y} = await centreOf(locator);
      const [first, ...rest] = path.map(([dx, dy]) => ({x: x + dx, y: y + dy}));
      // Sent together, so that a busy machine cannot make a hold of it.
      await Promise.all([down({x, y}), move(first)]);
      for (const point of rest) {
        await move(point);
      }
      await self.up();
    },
  };
  return self;
}

/** Real touches, which Playwright offers only as a quick tap. */
export function fingerOn(page) {
  let session;
  const send = async (type, touchPoints) => {
    session ??= page.context().newCDPSession(page);
    await (await session).send('Input.dispatchTouchEvent', {type, touchPoints});
  };
  return pointer(page, {
    down: point => send('touchStart', [point]),
    move: point => send('touchMove', [point]),
    up: () => send('touchEnd', []),
    /** As when a call comes in, and the system takes the touch away. */
    cancel: () => send('touchCancel', []),
  });
}

export const mouseOn = page =>
  pointer(page, {
    down: ({x, y}) => Promise.all([page.mouse.move(x, y), page.mouse.down()]),
    move: ({x, y}) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  });
