// These tests go without app.js, whose page.route turns the HTTP cache off.
import {test as base, expect} from '@playwright/test';

import {deliberateTapper} from './deliberateTap.js';
import {startHost} from './staticHost.js';

export {expect};

export const READY = 'Listo para usar sin conexión';
export const NOT_READY = 'Todavía necesita internet';

export const folderOf = book => process.env[`PREVIEW_FOLDER_${book}`];

/** Opens `url` in a new window of the browser profile `context`. */
export async function openWindow(context, url) {
  const page = await context.newPage();
  const byId = testID => page.getByTestId(testID).filter({visible: true});
  const tapDeliberately = deliberateTapper(page);
  await page.goto(url, {waitUntil: 'commit'});
  const app = {
    page,
    byId,
    async tap(...testIDs) {
      for (const testID of testIDs) {
        await tapDeliberately(byId(testID));
      }
    },
    async expectStatus(text) {
      await app.tap('tab.settings');
      await expect(byId('settings.offline')).toContainText(text, {
        timeout: 30000,
      });
    },
    async expectUpdate() {
      await app.tap('tab.settings');
      await byId('settings.update').waitFor({timeout: 30000});
    },
    async clearHttpCache() {
      const devTools = await context.newCDPSession(page);
      await devTools.send('Network.clearBrowserCache');
    },
    /** Starts again with only the offline files to go on. */
    async relaunchWithout(host) {
      host.stop();
      await app.clearHttpCache();
      await page.reload();
    },
    /** Tells the builds apart as a reader would, by the book that About names. */
    async expectHymnCount(count) {
      await app.tap('tab.settings', 'settings.about');
      await expect(byId('about')).toContainText(`${count} himnos`);
      await app.tap('nav.back');
    },
  };
  return app;
}

export const test = base.extend({
  serviceWorkers: 'allow',
  book: ['sample', {option: true}],
  async host({book}, provide) {
    const host = await startHost(folderOf(book));
    await provide(host);
    host.stop();
  },
});
