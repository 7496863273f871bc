import {historyOf, textSize} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';

const START = new Date('2027-01-10T16:30:00Z');
const minutesLater = minutes => new Date(Number(START) + minutes * 60000);

const expectPlace = (app, stanza) =>
  expect
    .poll(async () => (await app.stored('history'))[0].place?.stanza)
    .toBe(stanza);

/** Leaves the five-stanza hymn 7 at stanza 3, at XL, and stays on its page. */
async function readToStanza3(app) {
  // The clock must run: scroll views throttle their events by it.
  await app.page.clock.setSystemTime(START);
  await app.launch({...textSize('XL'), history: historyOf(7, 300)});
  await app.card(7).click();
  await app.scrollToStanza(3);
  await expectPlace(app, 3);
}

test.describe('a hymn left at stanza 3', () => {
  test.beforeEach(({app}) => readToStanza3(app));

  test('resumes there from Recent, and another from Search starts at the top', async ({
    app,
  }) => {
    await app.tap('nav.back', 'home.recent.card.7');
    await app.expectAtTop(3);
    await app.tap('nav.back');
    await app.openHymn(8);
    await app.expectAtTop(1);
  });

  test('is at that stanza in every frame that is painted', async ({
    app,
    page,
  }) => {
    await app.tap('nav.back');
    await page.evaluate(() => {
      window.offsets = [];
      const look = () => {
        const stanza = document.querySelector('[data-testid="hymn.stanza.3"]');
        if (document.querySelector('[data-testid="hymn.lyrics"]')) {
          window.offsets.push(stanza?.getBoundingClientRect().top);
        }
        requestAnimationFrame(look);
      };
      look();
    });
    await app.card(7).click();
    await page.waitForFunction(() => window.offsets.length > 20);
    await app.expectAtTop(3);
    expect(await page.evaluate(() => new Set(window.offsets).size)).toBe(1);
  });

  test('resumes after the app is killed, at a size where it all nearly fits', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 768, height: 1200});
    await app.launch(textSize('S'));
    await app.card(7).click();
    await app.expectAtTop(3);
  });

  test('offers "Ir a la primera estrofa", which forgets the place', async ({
    app,
  }) => {
    await app.tap('nav.back', 'home.recent.card.7');
    await app.text('Ir a la primera estrofa').click();
    await app.expectAtTop(1);
    await app.tap('nav.back', 'home.recent.card.7');
    await app.expectAtTop(1);
    await expect(app.text('Ir a la primera estrofa')).toHaveCount(0);
  });

  test('takes that offer away at the first scroll, and not at a new size', async ({
    app,
    page,
  }) => {
    await app.tap('nav.back', 'home.recent.card.7', 'hymn.fontSize');
    await app.settle();
    await expect(app.byId('hymn.backToStart')).toBeVisible();
    await page.keyboard.press('ArrowUp');
    await expect(app.byId('hymn.backToStart')).toHaveCount(0);
  });

  test('counts its ten minutes from when it was left', async ({app, page}) => {
    await page.clock.setSystemTime(minutesLater(30));
    await app.tap('nav.back');
    await page.clock.setSystemTime(minutesLater(39.5));
    await app.card(7).click();
    await app.expectAtTop(3);
    await app.tap('nav.back');
    await page.clock.setSystemTime(minutesLater(50));
    await app.card(7).click();
    await app.expectAtTop(1);
  });

  test('counts switching to another app as leaving', async ({app, page}) => {
    await page.clock.setSystemTime(minutesLater(30));
    await app.setHidden(true);
    await app.launch();
    await app.card(7).click();
    await app.expectAtTop(3);
  });

  test('starts at the top when opened from Search', async ({app}) => {
    await app.tap('nav.back');
    await app.openHymn(7);
    await app.expectAtTop(1);
  });

  test('resumes at its last stanza, if that was being read', async ({app}) => {
    await app.scrollToStanza(5);
    await app.tap('nav.back', 'home.recent.card.7');
    await app.expectAtTop(5);
  });

  test('says so on its card until that expires, and the card keeps its size', async ({
    app,
    page,
  }) => {
    await app.tap('nav.back');
    await expect(app.card(7)).toContainText('Estrofa 3');
    await expect(app.card(7)).toHaveAccessibleName(/Estrofa 3$/);
    const box = await app.card(7).boundingBox();
    await app.setHidden(true);
    await page.clock.setSystemTime(minutesLater(11));
    await app.setHidden(false);
    await expect(app.card(7)).not.toContainText('Estrofa');
    expect(await app.card(7).boundingBox()).toEqual(box);
  });

  test('stays there through rotations, with scroll anchoring off', async ({
    app,
    page,
  }) => {
    await page.addStyleTag({content: '* {overflow-anchor: none}'});
    for (const [width, height] of [
      [844, 390],
      [390, 844],
    ]) {
      await page.setViewportSize({width, height});
      await app.settle();
      await app.expectAtTop(3);
    }
    await expectPlace(app, 3);
  });

  test('can be scrolled and left at once', async ({app, page}) => {
    await app.settle();
    await app.byId('hymn.stanza.4').evaluate(async part => {
      part.scrollIntoView();
      await new Promise(requestAnimationFrame);
      document.querySelector('[data-testid="nav.back"]').click();
    });
    await app.settle();
    await expect(app.card(7)).toContainText('Estrofa 4');
    expect(await page.pageErrors()).toEqual([]);
  });

  test('keeps that stanza in view through every text size', async ({app}) => {
    for (const size of ['S', 'M', 'L', 'XL']) {
      await app.tap('hymn.fontSize');
      await expect(app.byId('hymn.fontSize')).toContainText(`Tamaño ${size}`);
      await app.expectAtTop(3);
    }
  });
});

test('a long scroll saves the place in a few writes, and keeps the order', async ({
  app,
  page,
}) => {
  await app.launch({...textSize('XL'), history: historyOf(7, 300)});
  await app.card(7).click();
  await app.byId('hymn.stanza.5').waitFor();
  await app.byId('hymn.lyrics').evaluate(async lyrics => {
    window.writes = 0;
    const {setItem} = Storage.prototype;
    Storage.prototype.setItem = function (...args) {
      window.writes++;
      setItem.apply(this, args);
    };
    const end = lyrics.querySelector('[data-testid="hymn.stanza.3"]').offsetTop;
    for (let step = 1; step <= 60; step++) {
      lyrics.scrollTop = (end * step) / 60;
      await new Promise(requestAnimationFrame);
    }
  });
  await expectPlace(app, 3);
  expect(await page.evaluate(() => window.writes)).toBeLessThanOrEqual(5);
  await app.tap('nav.back');
  await app.expectRecent([7, 300]);
});

test('the screen is held awake on a hymn, and released on Home', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      window.locks++;
      return {release: () => window.locks--};
    };
  });
  const locks = () => page.evaluate(() => window.locks);
  await app.launch();
  await app.tap('home.daily.open');
  await expect.poll(locks).toBe(1);
  await app.tap('nav.back');
  await expect.poll(locks).toBe(0);
});

test('Page Down scrolls a hymn that has not been touched, as a pedal does', async ({
  app,
  page,
}) => {
  await app.launch({...textSize('XL'), history: historyOf(7)});
  await app.card(7).click();
  await app.byId('hymn.stanza.5').waitFor();
  await page.keyboard.press('PageDown');
  await expect(app.byId('hymn.stanza.1')).not.toBeInViewport();
});

test("a pedal's Space scrolls, and presses only a button that Tab reached", async ({
  app,
  page,
}) => {
  await app.launch({...textSize('L'), history: historyOf(7)});
  await app.card(7).click();
  await page.keyboard.press('Tab');
  await app.tap('hymn.fontSize');
  await expect(app.byId('hymn.fontSize')).toContainText('XL');
  await page.keyboard.press('Space');
  await expect(app.byId('hymn.stanza.1')).not.toBeInViewport();
  await expect(app.byId('hymn.fontSize')).toContainText('XL');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(app.byId('hymn.favorite')).toHaveAccessibleName(/quitar/);
});
