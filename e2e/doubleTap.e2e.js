// Jest double-taps every control, in __tests__/pages/doubleTap.test.js. Only a
// browser knows what the first tap leaves under the finger.
import {uniqBy} from 'es-toolkit';

import {expect, test} from './support/app.js';
import {launchAt} from './support/scenes.js';
import {isRepeatable, kindOf, SCENES} from './support/ways.js';

// After these the page changes by itself: a tune plays, and an update reloads.
const UNSTEADY = ['hymn.listen', 'settings.update'];

/** Runs in the page: the centre of each control that a finger can reach, or of one. */
function findControls(wanted) {
  const nameOf = control => control.dataset.testid ?? control.textContent;
  const controls = document.querySelectorAll(
    'button:enabled, a, [role=tab], [role=switch], [role=checkbox], [role=link]',
  );
  return [...controls]
    .filter(control => !wanted || nameOf(control) === wanted)
    .flatMap(control => {
      control.scrollIntoView({block: 'nearest'});
      const {left, top, width, height} = control.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      return control.contains(document.elementFromPoint(x, y))
        ? {name: nameOf(control), x, y}
        : [];
    });
}

/** Runs in the page and its frames: notes what would leave the app. */
function recordExits() {
  window.exits = [];
  const note = exit => async () => window.top.exits.push(exit);
  navigator.share = note('share');
  window.print = note('print');
  window.alert = note('alert');
  HTMLAnchorElement.prototype.click = note('download');
  window.onclick = ({target}) => {
    if (target.type === 'file') {
      window.exits.push('file picker');
    }
  };
}

/** Runs in the page: what is shown, stored and sent. */
function outcome() {
  // How many rows a list has drawn below the screen depends on timing.
  const shown = [...document.querySelectorAll('[data-testid], [dir]')]
    .filter(element => element.checkVisibility({visibilityProperty: true}))
    .filter(element => element.getBoundingClientRect().top < innerHeight)
    .map(({dataset, ariaLabel, ariaChecked, dir, textContent}) =>
      [
        dataset.testid,
        ariaLabel,
        ariaChecked,
        dir === 'auto' && textContent,
      ].join(),
    );
  return {shown, stored: {...localStorage}, exits: window.exits};
}

for (const scene of SCENES) {
  test(`the second half of a double tap does nothing on ${scene}`, async ({
    app,
    page,
  }) => {
    test.slow();
    const session = await page.context().newCDPSession(page);
    // Each touch carries its time, so the second can wait for the first to take effect.
    async function tapAt({x, y}, time) {
      const send = (type, touchPoints) =>
        session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints,
          timestamp: time / 1000,
        });
      await send('touchStart', [{x, y}]);
      await send('touchEnd', []);
    }

    await page.addInitScript(recordExits);
    const namesInReach = async () =>
      (await page.evaluate(findControls)).map(({name}) => name);
    let earlier = [];
    await launchAt(app, scene, {
      onTheWay: async () => (earlier = await namesInReach()),
    });
    // The first is the way out, which has one name but leads elsewhere each time.
    const names = (await namesInReach())
      .filter(name => !isRepeatable(name) && !UNSTEADY.includes(name))
      .filter((name, index) => index === 0 || !earlier.includes(name));
    expect(names).not.toEqual([]);

    for (const [turn, name] of uniqBy(names, kindOf).entries()) {
      if (turn > 0) {
        await page.goto(`${app.url}blank`);
        await page.evaluate(() => localStorage.clear());
        await launchAt(app, scene);
      }
      const [spot] = await page.evaluate(findControls, name);
      await app.waitToTap(spot);
      const start = Date.now();
      await tapAt(spot, start);
      await app.settle();
      const afterOne = await page.evaluate(outcome);
      await tapAt(spot, start + 100);
      await tapAt(spot, start + 400);
      await app.settle();
      expect(await page.evaluate(outcome), name).toEqual(afterOne);
    }
  });
}

test('a keyboard is not slowed', async ({app, page}) => {
  await launchAt(app, 'a hymn');
  await app.byId('hymn.share').press('Enter');
  await app.byId('share.includeNote').press('Enter');
  await expect(app.byId('share.includeNote')).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(app.byId('share.includeNote')).not.toBeChecked();
});

test('a slow finger presses any control, once', async ({app}) => {
  await launchAt(app, 'a hymn');
  await app.finger.press(app.byId('hymn.fontSize'), 900);
  await app.settle();
  await expect(app.byId('hymn.fontSize')).toContainText('Tamaño L');
});

test('a double tap leaves the focus in the field that it opened', async ({
  app,
}) => {
  await launchAt(app, 'Collections');
  await app.byId('collections.new').dblclick({delay: 100});
  await expect(app.byId('name.input')).toBeFocused();
});
