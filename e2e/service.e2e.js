import {collectionsOf, historyOf, textSize} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';

const SUNDAY = [1, 7, 45, 110, 12, 300];
const SAVED = {history: historyOf(2, 3), ...collectionsOf({Domingo: SUNDAY})};
const TO_SUNDAY = ['tab.collections', 'collections.collection.1'];

/** How many taps `task` takes, leaving out the pad's digits. */
async function tapsFor({page}, task) {
  await page.evaluate(() => {
    window.taps = 0;
    window.onpointerup = ({target}) => {
      window.taps += target.closest('[data-testid^="pad.key."]') ? 0 : 1;
    };
  });
  await task();
  return page.evaluate(() => window.taps);
}

async function dial(app, number) {
  await app.tap('pad.open');
  for (const digit of String(number)) {
    await app.byId(`pad.key.${digit}`).click();
  }
  await app.tap('pad.go');
  await app.expectHymn(number);
}

test.describe('counting taps', () => {
  test.beforeEach(({app}) => app.launch(SAVED));

  test('an announced number takes two, from Home, a hymn or Search', async ({
    app,
  }) => {
    expect(await tapsFor(app, () => dial(app, 111))).toBe(2);
    expect(await tapsFor(app, () => dial(app, 300))).toBe(2);
    await app.tap('nav.back', 'tab.search');
    expect(await tapsFor(app, () => dial(app, 45))).toBe(2);
  });

  test('a recent hymn takes two, from another hymn', async ({app}) => {
    await app.tap('home.recent.card.2');
    expect(
      await tapsFor(app, () => app.tap('pad.open', 'pad.recent.card.3')),
    ).toBe(2);
    await app.expectHymn(3);
  });

  test("a collection's next hymn takes one, and starts at its top", async ({
    app,
  }) => {
    await app.tap(...TO_SUNDAY, 'collection.row.1');
    await app.scrollToStanza(2);
    expect(await tapsFor(app, () => app.tap('hymn.next'))).toBe(1);
    await app.expectHymn(7);
    await app.expectAtTop(1);
    await expect(app.byId('hymn.position')).toHaveText('2 de 6');
  });

  test("after an unplanned hymn, one returns to the list's hymn at its stanza", async ({
    app,
  }) => {
    await app.tap(...TO_SUNDAY, 'collection.row.7');
    await app.scrollToStanza(3);
    await dial(app, 2);
    await dial(app, 3);
    expect(await tapsFor(app, () => app.tap('nav.back'))).toBe(1);
    await expect(app.byId('hymn.position')).toHaveText('2 de 6');
    await app.expectAtTop(3);
  });

  test('a collection of six known numbers takes eleven', async ({
    app,
    page,
  }) => {
    const taps = await tapsFor(app, async () => {
      await app.tap('tab.collections', 'collections.new');
      await app.byId('name.input').fill('Vigilia');
      await app.tap('name.save', 'collection.add');
      for (const number of SUNDAY) {
        await expect(app.byId('search.input')).toBeFocused();
        await page.keyboard.type(String(number));
        await app.settle();
        await app.tap(`search.row.${number}`);
        await expect(app.byId('notice')).toContainText(`${number} a «Vigilia»`);
      }
      await app.tap('add.done');
    });
    expect(taps).toBe(11);
    await app.expectShown('collection.row', SUNDAY);
  });

  test('sending its list takes two', async ({app, page}) => {
    await page.evaluate(() => {
      navigator.share = async ({text}) => (window.shared = text);
    });
    await app.tap(...TO_SUNDAY);
    expect(
      await tapsFor(app, () => app.tap('collection.share', 'share.text')),
    ).toBe(2);
    await expect
      .poll(() => page.evaluate(() => window.shared?.match(/^\w+/gm)))
      .toEqual(['Domingo', ...SUNDAY.map(String), 'http']);
  });
});

test('a real keyboard dials, and its arrows step unless a sheet is open', async ({
  app,
  page,
}) => {
  await app.launch(SAVED);
  await app.tap(...TO_SUNDAY, 'collection.row.1');
  for (const key of ['ArrowLeft', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) {
    await page.keyboard.press(key);
  }
  await app.expectHymn(7);
  await app.tap('pad.open');
  for (const key of ['ArrowRight', '1', '1', '9', 'Backspace', '1', 'Enter']) {
    await page.keyboard.press(key);
  }
  await app.expectHymn(111);
  await app.tap('nav.back');
  await app.expectHymn(7);
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  test(`the pad fits ${width}×${height} at XL, and its keys keep still`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height});
    await app.launch({history: historyOf(352, 300), ...textSize('XL')});
    await app.tap('pad.open');
    for (const part of await app
      .byId(/^pad\.(key\.\d|erase|go|close|recent\.card\.352)$/)
      .all()) {
      await expect(part).toBeInViewport({ratio: 1});
    }
    const before = await app.byId('pad.key.1').boundingBox();
    await page.keyboard.type('352');
    await expect(app.byId('pad.dialled')).toBeInViewport({ratio: 1});
    expect(await app.byId('pad.key.1').boundingBox()).toEqual(before);
  });
}

test('two thumbs that overlap both count, however slowly they lift', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tap('pad.open');
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  const thumbOn = async (digit, id) => {
    const {x, y} = await app.byId(`pad.key.${digit}`).boundingBox();
    return {x: x + 20, y: y + 20, id};
  };
  const [four, five] = [await thumbOn(4, 0), await thumbOn(5, 1)];
  await send('touchStart', four);
  await send('touchStart', four, five);
  await page.waitForTimeout(350);
  await send('touchEnd', five);
  await send('touchEnd');
  await app.byId('pad.key.0').tap();
  await expect(app.byId('pad.dialled')).toHaveText(/^450\D/);
});

test('Forward retraces Back, to the hymn with its list and the collection beneath', async ({
  app,
  page,
}) => {
  const go = async steps => {
    await app.settle();
    await page.evaluate(count => history.go(count), steps);
  };
  await app.launch(SAVED);
  await app.tap(...TO_SUNDAY, 'collection.row.7');
  await app.scrollToStanza(3);
  for (const steps of [-1, -1, 1, 1]) {
    await go(steps);
  }
  await expect(app.byId('hymn.position')).toHaveText('2 de 6');
  await app.expectAtTop(3);

  await dial(app, 2);
  await go(-4);
  await expect(app.byId('home.daily')).toBeVisible();
  await go(4);
  await app.expectHymn(2);
  await go(-1);
  await expect(app.byId('hymn.position')).toHaveText('2 de 6');
  await go(-1);
  await expect(app.byId('collection.header')).toHaveText('Domingo');
});
