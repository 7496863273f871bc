import {
  collectionsOf,
  noteOn,
  storeInBrowser,
  textSize,
} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {launchAt} from './support/scenes.js';

const SCREENS = [
  [320, 568],
  [390, 844],
  [412, 915],
  [568, 320],
  [844, 390],
];

// Each scene, with the control that asks and the button that destroys.
const QUESTIONS = {
  'deleting a collection': ['collection.delete', 'confirm.yes'],
  'deleting a note': ['note.delete', 'confirm.yes'],
  'deleting a note after a failure': ['note.delete', 'confirm.yes'],
  'discarding a note': ['nav.back', 'confirm.yes'],
  'replacing a note': ['note.save', 'confirm.yes'],
  'clearing history': ['settings.clearHistory', 'confirm.yes'],
  "a Recent card's options": ['home.recent.card.12', 'home.options.remove'],
};

// These make the longest title, the longest message and the widest counter.
const LONGEST = {
  ...collectionsOf({['Domingo de resurrección '.repeat(3).slice(0, 60)]: [1]}),
  ...noteOn(12, 'En Sol. '.repeat(600)),
  ...noteOn(45, 'En Sol. '.repeat(600)),
};

/** Runs in the page: the box of wherever scrolling could put a control. */
function reachOf(control) {
  let frame = control;
  for (let view = control; view; view = view.parentElement) {
    const scrolls = getComputedStyle(view).overflowY === 'auto';
    frame = scrolls ? view : frame;
  }
  return frame.getBoundingClientRect().toJSON();
}

for (const [scene, [asker, destroyer]] of Object.entries(QUESTIONS)) {
  test(`${scene}: the button that destroys is in view, and never where the control that asked was`, async ({
    app,
    page,
  }) => {
    await launchAt(app, scene, {saved: LONGEST});
    for (const size of ['S', 'M', 'L', 'XL']) {
      // As another window would change it, which leaves the question open.
      await storeInBrowser(page, textSize(size));
      await page.evaluate(() =>
        dispatchEvent(new StorageEvent('storage', {key: 'settings'})),
      );
      await app.settle();
      for (const [width, height] of SCREENS) {
        await page.setViewportSize({width, height});
        await expect(app.byId(destroyer)).toBeInViewport({ratio: 1});
        const asked = await app.byId(asker).evaluate(reachOf);
        const button = await app.byId(destroyer).boundingBox();
        const gap = Math.max(
          button.y - asked.bottom,
          asked.top - button.y - button.height,
        );
        expect(gap, `${size}, ${width}×${height}`).toBeGreaterThanOrEqual(0);
      }
    }
    // The sizes did reach the app.
    await expect(
      page.getByTestId('home.recent.card.12').getByText('12'),
    ).toHaveCSS('font-size', '44px');
  });
}

test('no number of slow taps on Eliminar deletes a collection', async ({
  app,
  page,
}) => {
  await launchAt(app, 'a collection');
  const {x, y, width, height} = await app
    .byId('collection.delete')
    .boundingBox();
  for (const questions of [1, 0, 1]) {
    await page.waitForTimeout(600);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(app.byId('confirm')).toHaveCount(questions);
  }
  expect(await app.stored('collections')).toHaveLength(2);
});
