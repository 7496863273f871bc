import axe from 'axe-core';

import {expect, test} from './support/app.js';
import {launchAt, SCENES} from './support/scenes.js';

/** Runs in the page. Listing each node that passes would be most of the work. */
async function seriousFaults(options) {
  const {violations, passes} = await window.axe.run({
    resultTypes: ['violations'],
    ...options,
  });
  return {
    faults: violations
      .filter(({impact}) => ['serious', 'critical'].includes(impact))
      .map(
        ({id, nodes}) => `${id}: ${nodes.map(node => node.html).join('\n')}`,
      ),
    passed: passes.map(rule => rule.id),
  };
}

// The dark theme changes only colours.
const RULES = {light: {}, dark: {runOnly: ['color-contrast']}};

async function expectNoFaults({page, settle}, screen) {
  await page.evaluate(axe.source);
  for (const [colorScheme, options] of Object.entries(RULES)) {
    await page.emulateMedia({colorScheme});
    await settle();
    const {faults, passed} = await page.evaluate(seriousFaults, options);
    expect.soft(faults, `${screen}, ${colorScheme}`).toEqual([]);
    expect(passed).toContain('color-contrast');
  }
}

async function expectBackToLeadHomeAndOut({byId, page, settle, url}) {
  const dialog = page.getByRole('dialog');
  const shown = () => page.locator('body').innerText();
  while (
    !(await byId('home.daily').isVisible()) ||
    (await dialog.isVisible())
  ) {
    const before = await shown();
    await page.goBack();
    await settle();
    await expect.poll(shown).not.toBe(before);
    await expect(dialog).toHaveCount(0);
    expect(page.url().split('#')[0]).toBe(url);
  }
  await page.goBack();
  await expect(page).toHaveURL(`${url}blank`);
}

// One launch serves both, since it is most of a test's cost.
for (const scene of SCENES) {
  test(`axe-core finds no serious fault on ${scene}, and Back leads out a step at a time`, async ({
    app,
  }) => {
    await launchAt(app, scene);
    await expectNoFaults(app, scene);
    // An unsaved note asks each time, so Back alone never leaves it.
    if (!['discarding a note', 'replacing a note'].includes(scene)) {
      await expectBackToLeadHomeAndOut(app);
    }
  });
}

test('axe-core finds no serious fault with nothing stored', async ({app}) => {
  await app.launch();
  for (const testID of [
    'tab.collections',
    'tab.favorites',
    'tab.home',
    'pad.open',
    'pad.key.0',
  ]) {
    await app.tap(testID);
    await expectNoFaults(app, testID);
  }
});

test.describe('with a damaged book', () => {
  test.use({book: 'damaged'});

  test('axe-core finds no serious fault', async ({app, page}) => {
    await page.goto(app.url);
    await app.byId('damagedBook').waitFor();
    await expectNoFaults(app, 'damaged book');
  });
});
