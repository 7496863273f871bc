import {test as base, expect} from '@playwright/test';

import {storeInBrowser} from '../../tools/book/userData.js';
import {deliberateTapper} from './deliberateTap.js';
import {fingerOn, mouseOn} from './pointers.js';

export {expect};

/** Runs in the page: resolves once nothing has changed for a moment. */
const untilUnchanged = () =>
  new Promise(resolve => {
    let timer = setTimeout(resolve, 300);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, 300);
    }).observe(document, {childList: true, subtree: true});
  });

export function driverFor(page, url) {
  // Covered screens stay in the page, so only what shows counts.
  const byId = testID => page.getByTestId(testID).filter({visible: true});

  async function gapAbove(stanza) {
    const part = await byId(`hymn.stanza.${stanza}`).boundingBox();
    return Math.abs(part.y - (await byId('hymn.lyrics').boundingBox()).y);
  }
  // A step back that the app has just asked for would cancel the first try.
  const open = address => expect(() => page.goto(address)).toPass();
  const tapDeliberately = deliberateTapper(page);

  const app = {
    page,
    url,
    byId,
    text: text => page.getByText(text, {exact: true}).filter({visible: true}),
    card: number => byId(`home.recent.card.${number}`),
    finger: fingerOn(page),
    mouse: mouseOn(page),

    /** Starts the app, after storing `saved`, an object of keys and values. */
    async launch(saved) {
      if (saved) {
        await open(`${url}blank`);
        await storeInBrowser(page, saved);
      }
      await open(url);
      await byId('home.daily').waitFor();
    },
    stored: key =>
      page.evaluate(name => {
        const folder = new URL('.', location.href).pathname;
        const prefix = localStorage.firstFolder === folder ? '' : folder;
        return JSON.parse(localStorage.getItem(prefix + name))?.data;
      }, key),
    failToWriteNotes: () =>
      page.evaluate(() => {
        for (const method of ['setItem', 'removeItem']) {
          const write = localStorage[method].bind(localStorage);
          Storage.prototype[method] = (key, value) => {
            if (key.includes('notes.')) {
              throw new Error('Storage is broken');
            }
            write(key, value);
          };
        }
      }),

    async tap(...testIDs) {
      for (const testID of testIDs) {
        await tapDeliberately(byId(testID));
      }
    },
    waitToTap: tapDeliberately.waitToTap,
    async search(query) {
      await app.tap('tab.search');
      await byId('search.input').fill(query);
    },
    async openHymn(number) {
      await app.search(String(number));
      // The row may be in the list already, and moves when the results come.
      await expect
        .poll(async () => (await app.numbersShown('search.row'))[0])
        .toBe(number);
      await app.tap(`search.row.${number}`);
      await app.expectHymn(number);
    },
    async visit(...numbers) {
      for (const number of numbers) {
        await app.openHymn(number);
        await app.tap('nav.back');
      }
      await app.tap('tab.home');
    },
    async settle() {
      await byId('later.waiting').waitFor({state: 'hidden'});
      await page.evaluate(untilUnchanged);
    },
    /** Scrolls a stanza as high as it goes, and tells whether that is the top. */
    async scrollToStanza(stanza) {
      await byId(`hymn.stanza.${stanza}`).evaluate(async part => {
        const nextFrame = () => new Promise(requestAnimationFrame);
        await nextFrame().then(nextFrame);
        part.scrollIntoView();
        await nextFrame();
      });
      return (await gapAbove(stanza)) <= 1;
    },
    expectAtTop: stanza =>
      expect.poll(() => gapAbove(stanza)).toBeLessThanOrEqual(17),
    setHidden: isHidden =>
      page.evaluate(hidden => {
        Object.defineProperty(document, 'visibilityState', {
          configurable: true,
          value: hidden ? 'hidden' : 'visible',
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }, isHidden),

    numbersShown: prefix =>
      byId(new RegExp(`^${prefix}\\.\\d+$`)).evaluateAll(elements =>
        elements.map(({dataset}) => Number(dataset.testid.split('.').pop())),
      ),
    expectShown: (prefix, numbers) =>
      expect.poll(() => app.numbersShown(prefix)).toEqual(numbers),
    expectRecent: numbers => app.expectShown('home.recent.card', numbers),
    expectHymn: number =>
      expect(byId('hymn.header').locator('> :first-child')).toHaveText(
        String(number),
      ),
  };
  return app;
}

/** Every test also fails on a page error, or a request to another host. */
export const test = base.extend({
  book: ['sample', {option: true}],

  async app({page, book}, provide) {
    const url = process.env[`PREVIEW_URL_${book}`];
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('request', request => {
      if (
        !/^(blob:|data:|about:)/.test(request.url()) &&
        !request.url().startsWith(url)
      ) {
        faults.push(`asked for ${request.url()}`);
      }
    });
    await provide(await driverFor(page, url));
    expect(faults).toEqual([]);
  },
});
