import axe from 'axe-core';

import {expect, test} from './support/app.js';
import {launchAt, SCENES} from './support/scenes.js';

async function expectNoFaults(page, screen) {
  await page.evaluate(axe.source);
  const {violations, passes} = await page.evaluate(() => window.axe.run());
  const faults = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes.map(node => node.html).join('\n')}`);
  expect.soft(faults, screen).toEqual([]);
  expect(passes.map(rule => rule.id)).toContain('color-contrast');
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, axe-core finds no serious fault`, () => {
    test.use({colorScheme});

    for (const scene of SCENES) {
      test(`on ${scene}`, async ({app, page}) => {
        await launchAt(app, scene);
        await expectNoFaults(page, scene);
      });
    }

    test('with nothing stored', async ({app, page}) => {
      await app.launch();
      for (const testID of [
        'tab.collections',
        'tab.favorites',
        'tab.home',
        'pad.open',
        'pad.key.0',
      ]) {
        await app.tap(testID);
        await expectNoFaults(page, testID);
      }
    });

    test('on the screen for a damaged book', async ({page}) => {
      await page.goto(process.env.PREVIEW_URL_damaged);
      await page.getByTestId('damagedBook').waitFor();
      await expectNoFaults(page, 'damaged book');
    });
  });
}
