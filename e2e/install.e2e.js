import {historyOf, noteOn} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {BOOKS} from './support/books.js';

const WARNING = 'el navegador puede borrar';

test('Home offers to install once a hymn has been opened, until that is dismissed', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.requests = 0;
    navigator.storage.persist = async () => ++window.requests > 0;
    navigator.storage.persisted = async () => window.requests > 0;
  });
  const offer = app.byId('home.install');
  await app.launch();
  await expect(offer).toBeHidden();
  await app.tap('home.daily.open', 'nav.back');
  await expect(offer).toContainText(WARNING);
  expect(await page.evaluate(() => window.requests)).toBe(0);

  await app.tap('home.daily.open', 'hymn.favorite');
  const showsOwnBanner = await page.evaluate(() => {
    const event = new Event('beforeinstallprompt', {cancelable: true});
    event.prompt = () => (window.wasPrompted = true);
    return window.dispatchEvent(event);
  });
  expect(showsOwnBanner).toBe(false);
  await app.tap('nav.back');
  await expect(offer).not.toContainText(WARNING);
  await app.tap('home.install.start');
  expect(await page.evaluate(() => window.wasPrompted)).toBe(true);

  await app.tap('home.install.dismiss');
  await expect(offer).toBeHidden();
  await app.launch();
  await expect(app.byId('home.recent')).toBeVisible();
  await expect(offer).toBeHidden();
  await app.tap('tab.settings');
  await expect(app.byId('settings.install')).toBeVisible();
  await page.evaluate(() => window.dispatchEvent(new Event('appinstalled')));
  await expect(app.byId('settings.install')).toBeHidden();
});

test('on an iPhone, only someone with data of their own is led to save a copy first', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (navigator.standalone = false));
  await app.launch({history: historyOf(7)});
  await expect(app.byId('home.install')).toContainText(
    /puede borrar[^]*Compartir/,
  );
  await expect(app.byId('home.install.backup')).toBeHidden();

  await app.launch({history: historyOf(7), ...noteOn(7, 'En sol')});
  await expect(app.byId('home.install')).toContainText(
    /Guardar una copia[^]*Agregar a inicio[^]*Restaurar una copia/,
  );
  const download = page.waitForEvent('download');
  await app.tap('home.install.backup', 'backup.withNotes');
  expect((await download).suggestedFilename()).toMatch(/\.json$/);
});

test('Settings leads with the text size, and shares the app’s own address', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({text}) => (window.shared = text);
  });
  await page.goto(`${app.url}index.html?from=chat#/himno/1`);
  await app.tap('nav.back', 'tab.settings', 'settings.invite');
  await expect(app.byId(/^settings\./).first()).toHaveAttribute(
    'data-testid',
    /fontSize/,
  );
  const lines = (await page.evaluate(() => window.shared)).split('\n');
  expect(lines).toEqual([
    expect.stringContaining(BOOKS.sample().about.title),
    `Ábralo aquí: ${app.url}`,
  ]);
});
