import {historyOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';

const XL = {fontSize: 'XL', notifyEnabled: false, notifyTime: '08:00'};
const START = new Date('2027-01-10T16:30:00Z');
const minutesLater = minutes => new Date(Number(START) + minutes * 60000);

const scrollTo = (app, testID) =>
  app.byId(testID).evaluate(element => element.scrollIntoView());

const expectPlace = (app, stanza) =>
  expect
    .poll(async () => (await app.stored('history'))[0].place?.stanza)
    .toBe(stanza);

async function expectAtTop(app, stanza) {
  await expect
    .poll(async () => {
      const part = await app.byId(`hymn.stanza.${stanza}`).boundingBox();
      const frame = await app.byId('hymn.lyrics').boundingBox();
      return Math.round(part.y - frame.y);
    })
    .toBe(16);
}

/** Leaves the five-stanza hymn 7 at stanza 3, at XL, and stays on its page. */
async function readToStanza3(app) {
  await app.page.clock.setFixedTime(START);
  await app.launch({settings: XL, history: historyOf(7, 300)});
  await app.card(7).click();
  await scrollTo(app, 'hymn.stanza.3');
  await expectPlace(app, 3);
}

test.describe('a hymn left at stanza 3', () => {
  test.beforeEach(({app}) => readToStanza3(app));

  test('resumes there from Recent, and another from Search starts at the top', async ({
    app,
  }) => {
    await app.tap('nav.back', 'home.recent.card.7');
    await expectAtTop(app, 3);
    await app.tap('nav.back');
    await app.openHymn(8);
    await expectAtTop(app, 1);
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
    await expectAtTop(app, 3);
    expect(await page.evaluate(() => new Set(window.offsets).size)).toBe(1);
  });

  test('resumes after the app is killed, at a size where it all nearly fits', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 768, height: 1200});
    await app.launch({settings: {...XL, fontSize: 'S'}});
    await app.card(7).click();
    await expectAtTop(app, 3);
  });

  test('offers "Volver al inicio", which forgets the place', async ({app}) => {
    await app.tap('nav.back', 'home.recent.card.7');
    await app.text('Volver al inicio').click();
    await expectAtTop(app, 1);
    await app.tap('nav.back', 'home.recent.card.7');
    await expectAtTop(app, 1);
    await expect(app.text('Volver al inicio')).toHaveCount(0);
  });

  test('counts its ten minutes from when it was left', async ({app, page}) => {
    await page.clock.setFixedTime(minutesLater(30));
    await app.tap('nav.back');
    await page.clock.setFixedTime(minutesLater(39.9));
    await app.card(7).click();
    await expectAtTop(app, 3);
    await app.tap('nav.back');
    await page.clock.setFixedTime(minutesLater(50));
    await app.card(7).click();
    await expectAtTop(app, 1);
  });

  test('counts switching to another app as leaving', async ({app, page}) => {
    await page.clock.setFixedTime(minutesLater(30));
    await app.setHidden(true);
    await app.launch();
    await app.card(7).click();
    await expectAtTop(app, 3);
  });

  test('starts at the top when opened from Search', async ({app}) => {
    await app.tap('nav.back');
    await app.openHymn(7);
    await expectAtTop(app, 1);
  });

  test('starts at the top once it has been scrolled to its last stanza', async ({
    app,
  }) => {
    await scrollTo(app, 'hymn.stanza.5');
    await expectPlace(app, undefined);
    await app.tap('nav.back', 'home.recent.card.7');
    await expectAtTop(app, 1);
  });

  test('keeps that stanza in view through every text size', async ({app}) => {
    for (const size of ['S', 'M', 'L', 'XL']) {
      await app.tap('hymn.fontSize');
      await expect(app.byId('hymn.fontSize')).toContainText(`Letra ${size}`);
      await expectAtTop(app, 3);
    }
  });
});

test('a long scroll saves the place in a few writes, and keeps the order', async ({
  app,
  page,
}) => {
  await app.launch({settings: XL, history: historyOf(7, 300)});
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
  expect(await page.evaluate(() => window.writes)).toBeLessThanOrEqual(2);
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
