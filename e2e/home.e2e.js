import {historyOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';

const TEN = [1, 2, 3, 4, 5, 6, 7, 8, 352, 300];

const stripOffset = app =>
  app.byId('home.recent.cards').evaluate(strip => strip.scrollLeft);

test.describe('with twelve hymns in history', () => {
  test.beforeEach(({app}) => app.launch({history: historyOf(...TEN, 11, 12)}));

  test('a double tap opens one screen, and one Back returns Home', async ({
    app,
    page,
  }) => {
    await app.card(2).dblclick();
    await app.expectHymn(2);
    await expect(page.getByTestId('hymn.header')).toHaveCount(1);
    await app.tap('nav.back');
    await app.expectRecent([2, 1, ...TEN.slice(2)]);
  });

  test('back on Home the strip is at its start, with that hymn first', async ({
    app,
  }) => {
    await app.card(300).scrollIntoViewIfNeeded();
    expect(await stripOffset(app)).toBeGreaterThan(500);
    await app.card(300).tap();
    await app.tap('nav.back');
    await app.expectRecent([300, ...TEN.slice(0, 9)]);
    expect(await stripOffset(app)).toBe(0);
  });

  test('no card moves in any frame between the press and the hymn', async ({
    app,
    page,
  }) => {
    await app.card(2).evaluate(card => {
      window.places = new Set();
      const look = () => {
        const now = document.querySelector(
          `[data-testid="${card.dataset.testid}"]`,
        );
        if (now.checkVisibility({visibilityProperty: true})) {
          window.places.add(JSON.stringify(now.getBoundingClientRect()));
        }
        requestAnimationFrame(look);
      };
      look();
    });
    await app.finger.press(app.card(2), 100);
    await app.expectHymn(2);
    await page.waitForTimeout(300);
    expect(await page.evaluate(() => window.places.size)).toBe(1);
  });

  for (const pointer of ['finger', 'mouse']) {
    test(`a ${pointer} scrolls the strip without opening a hymn`, async ({
      app,
    }) => {
      await app[pointer].slide(app.card(2), {dx: -180});
      await expect.poll(() => stripOffset(app)).toBeGreaterThan(120);
      await app.expectRecent(TEN);
    });

    test(`a slow press by ${pointer} still opens the hymn`, async ({
      app,
      page,
    }) => {
      await app[pointer].press(app.card(2), 800);
      await app.expectHymn(2);
      await expect(page.getByTestId('hymn.header')).toHaveCount(1);
    });

    test(`a long press by ${pointer} offers Open, then Remove, with Undo`, async ({
      app,
    }) => {
      await app[pointer].press(app.card(2), 1500);
      await expect(app.byId(/^home\.options\.(open|remove)/)).toContainText([
        'Abrir',
        'Quitar de Recientes',
      ]);
      await app.tap('home.options.remove');
      await app.expectRecent([1, ...TEN.slice(2), 11]);
      await app.tap('notice.undo');
      await app.expectRecent(TEN);

      await app[pointer].press(app.card(2), 1500);
      await app.tap('home.options.open');
      await app.expectHymn(2);
    });
  }

  test('the keyboard reaches, opens and removes cards', async ({app, page}) => {
    await app.card(1).focus();
    for (let presses = 0; presses < 9; presses++) {
      await page.keyboard.press('Tab');
    }
    await expect(app.card(300)).toBeFocused();
    await expect(app.card(300)).toBeInViewport();
    await expect(app.card(300)).toHaveAccessibleName(
      'Himno 300, De generación en generación, 10 de 10',
    );
    await page.keyboard.press('Enter');
    await app.expectHymn(300);
    await app.tap('nav.back');
    await app.card(300).press('Delete');
    await app.byId('home.options.remove').press('Enter');
    await app.expectRecent([...TEN.slice(0, 9), 11]);
  });

  for (const width of [320, 390, 768]) {
    test(`at ${width} wide, cards grow with the size, hold their titles and peek`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({width, height: 700});
      let lastNumberHeight = 0;
      for (const size of ['S', 'M', 'L', 'XL']) {
        await app.tap('tab.settings', `settings.fontSize.${size}`, 'tab.home');
        const cards = await app.byId(/^home\.recent\.card\./).evaluateAll(all =>
          all.map(card => ({
            shown:
              (card.parentNode.parentNode.getBoundingClientRect().right -
                card.getBoundingClientRect().left) /
              card.offsetWidth,
            overflows:
              card.scrollHeight > card.offsetHeight ||
              card.scrollWidth > card.offsetWidth,
            numberHeight: card.firstChild.offsetHeight,
          })),
        );
        expect(cards.filter(card => card.overflows)).toEqual([]);
        expect(
          cards.filter(({shown}) => shown > 0.2 && shown < 0.8),
        ).toHaveLength(1);
        expect(cards[0].numberHeight).toBeGreaterThan(lastNumberHeight);
        lastNumberHeight = cards[0].numberHeight;
        await expect(app.byId('home.daily.open')).toBeInViewport({ratio: 1});
      }
    });
  }

  test('a failed write shows an error that neither covers nor moves the lyrics', async ({
    app,
    page,
  }) => {
    await app.card(2).click();
    const usual = await app.byId('hymn.stanza.1').boundingBox();
    await app.tap('nav.back');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('full', 'QuotaExceededError');
      };
    });
    await app.card(1).click();
    await expect(app.byId('notice')).toContainText('No se pudo guardar');
    const notice = await app.byId('notice').boundingBox();
    const lyrics = await app.byId('hymn.lyrics').boundingBox();
    expect(notice.y).toBeGreaterThanOrEqual(lyrics.y + lyrics.height);
    expect((await app.byId('hymn.stanza.1').boundingBox()).y).toBe(usual.y);
    await app.tap('nav.back');
    await app.expectRecent([2, 1, ...TEN.slice(2)]);
  });
});

test('the strip is in the first frame, so the daily card never moves', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector('[data-testid="home.daily"]')) {
        window.cardsAtFirst ??= document.querySelectorAll(
          '[data-testid^="home.recent.card."]',
        ).length;
      }
    }).observe(document, {childList: true, subtree: true});
  });
  await app.launch({history: historyOf(1, 2, 3)});
  expect(await page.evaluate(() => window.cardsAtFirst)).toBe(3);
});

test('killed with hymn 7 still open, it relaunches as 7, 6, 5', async ({
  app,
}) => {
  await app.launch();
  await app.visit(5, 6);
  await app.openHymn(7);
  await app.launch();
  await app.expectRecent([7, 6, 5]);
});

test('after another app, 300 is still showing and Recent is 300, 12', async ({
  app,
}) => {
  await app.launch();
  await app.visit(12);
  await app.openHymn(300);
  const history = await app.stored('history');
  await app.setHidden(true);
  await app.setHidden(false);
  await app.expectHymn(300);
  await app.tap('nav.back', 'tab.home');
  await app.expectRecent([300, 12]);
  expect(await app.stored('history')).toEqual(history);
});

test('a removal and Clear history last through restarts, and spare favorites', async ({
  app,
}) => {
  const favorites = [{hymnNumber: 2, addedAt: '2027-01-03T16:00:00.000Z'}];
  await app.launch({favorites, history: historyOf(3, 2, 1)});
  await app.card(2).click({button: 'right'});
  await app.tap('home.options.remove');
  await app.launch();
  await app.expectRecent([3, 1]);
  await app.tap('tab.settings', 'settings.clearHistory', 'confirm.yes');
  await app.launch();
  await expect(app.byId('home.recent')).toHaveCount(0);
  expect(await app.stored('favorites')).toEqual(favorites);
});

test('damaged history leaves no holes in the strip', async ({app}) => {
  await app.launch({
    history: [...historyOf(1, 9999, 1), 'junk', ...historyOf(...TEN, 11)],
  });
  await app.expectRecent(TEN);
  await expect(app.byId('notice')).toContainText('«Recientes» estaba dañado');
});
