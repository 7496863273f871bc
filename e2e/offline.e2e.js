import {chromium} from '@playwright/test';

import {BOOKS, hasRealBooks} from './support/books.js';
import {expect, openWindow, READY, test} from './support/offline.js';

test('after one visit it can be installed, and starts cold with the server stopped', async ({
  host,
  launchOptions,
}, testInfo) => {
  // A private profile can neither install an app nor outlive its browser.
  const startBrowser = () =>
    chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      launchOptions,
    );
  let browser = await startBrowser();
  let app = await openWindow(browser, host.url);
  await app.expectStatus(READY);
  await expect(app.byId('settings.install')).toContainText('Instalar');
  const devTools = await browser.newCDPSession(app.page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
    installabilityErrors: [],
  });
  await app.tap('tab.search', 'search.row.1', 'hymn.listen');
  await expect(app.byId('hymn.listen')).toContainText('Pausa');
  await devTools.send('Network.clearBrowserCache');
  await browser.close();
  host.stop();

  browser = await startBrowser();
  // Messaging apps add to the links that they pass on.
  app = await openWindow(browser, `${host.url}index.html?from=chat#/himno/1`);
  await app.tap('hymn.listen');
  await expect(app.byId('hymn.listen')).toContainText('Pausa');
  await app.tap('nav.back', 'tab.search');
  const {number, stanzas} = BOOKS.sample().hymns[1];
  await app.byId('search.input').fill(stanzas[1].split('\n')[1]);
  await expect(app.byId(`search.row.${number}`)).toContainText(
    stanzas[1].split('\n')[1],
  );
  await app.tap(`search.row.${number}`, 'hymn.listen');
  await expect(app.byId('hymn.listen')).toContainText('necesita conexión');
  await app.tap('nav.back');
  await app.expectStatus(READY);
  await app.tap('settings.about', /^about\.library\.workbox-core /);
  await expect(app.byId('about.licence')).toContainText('Google LLC');
  await browser.close();
});

test.describe('the real book', () => {
  test.skip(!hasRealBooks);
  test.use({book: 'real'});

  test('a first visit takes at most 1 MB, and no file twice', async ({
    context,
    host,
  }) => {
    const app = await openWindow(context, host.url);
    await app.expectStatus(READY);
    const names = host.sent.map(({name}) => name);
    const total = host.sent.reduce((sum, {size}) => sum + size, 0);
    expect(names).toEqual([...new Set(names)]);
    expect(total).toBeLessThanOrEqual(1e6);
  });
});

test('a first visit that is cut says so, and finishes when the signal returns', async ({
  context,
  host,
}) => {
  const cut = prefix => (name, bytes) =>
    name.startsWith(prefix) ? 'cut' : bytes;
  host.alter = cut('app.');
  const app = await openWindow(context, host.url);
  const retry = app.page.getByRole('button', {name: 'Reintentar'});
  await retry.waitFor();

  host.alter = (name, bytes) => (name.startsWith('book.') ? null : bytes);
  await Promise.all([app.page.waitForEvent('load'), retry.click()]);
  await retry.waitFor();

  host.alter = cut('words.');
  await retry.click();
  await app.expectStatus('Todavía necesita internet');

  host.alter = (name, bytes) => bytes;
  await context.setOffline(true);
  await context.setOffline(false);
  await app.expectStatus(READY);
});

test('a copy that another page of the site has erased is saved again', async ({
  context,
  host,
}) => {
  const app = await openWindow(context, host.url);
  await app.expectStatus(READY);
  await app.page.evaluate(async () =>
    Promise.all((await caches.keys()).map(name => caches.delete(name))),
  );
  await app.page.reload();
  await expect
    .poll(
      () =>
        app.page.evaluate(
          async () => (await navigator.serviceWorker.ready).waiting?.state,
        ),
      {timeout: 30000},
    )
    .toBe('installed');
  const devTools = await context.newCDPSession(app.page);
  await devTools.send('Network.clearBrowserCache');
  host.stop();
  await app.page.reload();
  await app.expectHymnCount(41);
});
