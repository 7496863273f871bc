import {DOUBLE_TAP_MS} from '../logic/secondTap.js';
import {driverFor, expect, test} from './support/app.js';
import {launchAt, SCENES} from './support/scenes.js';

// Each quick tap on these counts, so a double tap equals two slow ones.
const REPEATABLE = /^(hymn\.fontSize|pad\.key\.\d|pad\.erase)$/;
const SLOW_GAP_MS = DOUBLE_TAP_MS + 200;

/** Runs in the page: the centre of each control that a finger can reach. */
function findControls() {
  const controls = document.querySelectorAll(
    'button, a, [role=tab], [role=switch], [role=radio], [role=checkbox], [role=link]',
  );
  return [...controls].flatMap(control => {
    const {left, top, width, height} = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const name = control.dataset.testid ?? control.textContent;
    return control.contains(document.elementFromPoint(x, y))
      ? {name, x, y}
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

/** Runs in the page: what is shown, stored and sent, without dates and new ids. */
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
  const stored = Object.entries(localStorage)
    .sort()
    .join('\n')
    .replace(/\d{4}-\d\d-\d\dT[\d:.]+Z|[\da-f-]{36}/g, '…');
  return {shown, stored, exits: window.exits};
}

/** Taps at each of `times`. Each touch carries its time, so a slow machine changes nothing. */
async function tapAt(page, {x, y}, times) {
  const session = await page.context().newCDPSession(page);
  await page.waitForTimeout(DOUBLE_TAP_MS);
  const start = Date.now();
  for (const time of times) {
    await page.waitForTimeout(start + time - Date.now());
    const send = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: (start + time) / 1000,
      });
    await send('touchStart', [{x, y}]);
    await send('touchEnd', []);
  }
}

for (const scene of SCENES) {
  test(`a double tap on any control of ${scene} does what one tap does`, async ({
    app,
    browser,
  }) => {
    test.setTimeout(600000);
    async function afterTaps(control, times) {
      const page = await browser.newPage();
      await page.addInitScript(recordExits);
      const fresh = await driverFor(page, app.url);
      await launchAt(fresh, scene);
      await tapAt(page, control, times);
      await fresh.settle();
      return page;
    }

    await launchAt(app, scene);
    const controls = await app.page.evaluate(findControls);
    expect(controls).not.toEqual([]);
    for (const control of controls) {
      const meant = REPEATABLE.test(control.name) ? [0, SLOW_GAP_MS] : [0];
      const pages = await Promise.all(
        [meant, [0, 100], [0, 400]].map(times => afterTaps(control, times)),
      );
      await expect(async () => {
        const [wanted, ...doubled] = await Promise.all(
          pages.map(page => page.evaluate(outcome)),
        );
        expect(doubled, control.name).toEqual([wanted, wanted]);
      }).toPass({timeout: 10000});
      await Promise.all(pages.map(page => page.close()));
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
  await expect(app.byId('hymn.fontSize')).toContainText('Letra L');
});

test('a double tap leaves the focus in the field that it opened', async ({
  app,
}) => {
  await launchAt(app, 'Collections');
  await app.byId('collections.new').dblclick({delay: 100});
  await expect(app.byId('name.input')).toBeFocused();
});
