// A desktop browser has no on-screen keyboard, so these do to the page what each
// phone's browser is documented to do.
import {expect, test} from './support/app.js';
import {launchAt} from './support/scenes.js';

const [WIDTH, HEIGHT, LEFT_IN_VIEW] = [320, 568, 290];

test.use({viewport: {width: WIDTH, height: HEIGHT}});

// Each leaves `height` of the page in view, and gives where that part starts.
const KEYBOARDS = {
  async Chrome(page, height) {
    await expect(page.locator('meta[name=viewport]')).toHaveAttribute(
      'content',
      /interactive-widget=resizes-content/,
    );
    await page.setViewportSize({width: WIDTH, height});
    return 0;
  },
  Safari: (page, height) =>
    page.evaluate(value => {
      const pageTop = (innerHeight - value) / 2;
      Object.defineProperties(visualViewport, {
        height: {configurable: true, value},
        pageTop: {configurable: true, value: pageTop},
      });
      visualViewport.dispatchEvent(new Event('resize'));
      return pageTop;
    }, height),
};

for (const [name, leaveInView] of Object.entries(KEYBOARDS)) {
  test(`${name}'s keyboard covers neither Guardar, a message nor the name sheet`, async ({
    app,
    page,
  }) => {
    async function expectAboveKeyboard(...testIDs) {
      const top = await leaveInView(page, LEFT_IN_VIEW);
      await app.settle();
      for (const testID of testIDs) {
        const {y, height} = await app.byId(testID).boundingBox();
        expect(y, testID).toBeGreaterThanOrEqual(top);
        expect(y + height, testID).toBeLessThanOrEqual(top + LEFT_IN_VIEW);
      }
      await leaveInView(page, HEIGHT);
    }

    await launchAt(app, 'naming a collection from a hymn');
    await expectAboveKeyboard('name.input', 'name.save');
    await app.tap('name.save');
    await page.keyboard.press('Escape');

    await app.tap('hymn.note');
    await app.failToWriteNotes();
    await app.byId('note.input').fill('En La');
    await app.tap('note.save');
    await expectAboveKeyboard('nav.back', 'note.input', 'note.save', 'notice');

    expect(await page.locator('#root').boundingBox()).toMatchObject({
      y: 0,
      height: HEIGHT,
    });
  });
}
