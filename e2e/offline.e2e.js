import {chromium} from '@playwright/test';

import {BOOKS, hasRealBooks} from './support/books.js';
import {expect, NOT_READY, openWindow, READY, test} from './support/offline.js';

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
  // With any other type of response, each launch would compile the app again.
  const keptType = await app.page.evaluate(async () => {
    const {src} = document.querySelector('script[src]');
    return (await caches.match(src, {ignoreVary: true})).type;
  });
  expect(keptType).toBe('basic');
  await app.tap('tab.search', 'search.row.1', 'hymn.listen');
  await expect(app.byId('hymn.listen')).toContainText('Pausa');
  await app.clearHttpCache();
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
  await app.tap('settings.about', /^about\.library\.react-dom /);
  await expect(app.byId('about.licence')).toContainText('Meta Platforms');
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
    // Each look for an update asks for the worker.
    const names = host.sent
      .map(({name}) => name)
      .filter(name => name !== 'sw.js');
    const total = host.sent.reduce((sum, {size}) => sum + size, 0);
    expect(names).toEqual([...new Set(names)]);
    expect(total).toBeLessThanOrEqual(1e6);
  });
});

test('a first visit that is cut says so, and finishes when the signal returns', async ({
  context,
  host,
}) => {
  host.alter = (name, bytes) => (name.startsWith('words.') ? 'cut' : bytes);
  const app = await openWindow(context, host.url);
  await app.expectStatus(NOT_READY);

  host.alter = (name, bytes) => bytes;
  await context.setOffline(true);
  await context.setOffline(false);
  await app.expectStatus(READY);
});

test('files that another page of the site has erased are missed, and saved again', async ({
  context,
  host,
}) => {
  const app = await openWindow(context, host.url);
  await app.expectStatus(READY);
  await app.tap('tab.home');
  host.alter = () => 'cut';
  await app.clearHttpCache();
  await app.page.evaluate(async () =>
    Promise.all((await caches.keys()).map(name => caches.delete(name))),
  );
  await app.expectStatus(NOT_READY);

  host.alter = (name, bytes) => bytes;
  await app.page.reload();
  await app.expectStatus(READY);
  await app.relaunchWithout(host);
  await app.expectHymnCount(41);
});
