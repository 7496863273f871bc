import {collectionsOf, favoritesOf, noteOn} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';

async function pick(app, file) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('settings.restore');
  await (await choosing).setFiles(file);
}

test('a downloaded copy restores into an empty browser, and another file does not', async ({
  app,
  page,
}) => {
  const saved = {
    favorites: favoritesOf(2, 1),
    ...collectionsOf({Día: [3, 1, 2]}),
    ...noteOn(3, 'Más lento 🎵'),
  };
  await app.launch(saved);
  const downloading = page.waitForEvent('download');
  await app.tap('tab.settings', 'settings.backup', 'backup.withNotes');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^himnario-copia-.*\.json$/);
  const file = await download.path();

  await page.evaluate(() => localStorage.clear());
  await app.launch({});
  await app.tap('tab.settings');
  await pick(app, {
    name: 'a.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });
  await expect(app.byId('notice')).toContainText('no es una copia');
  await pick(app, file);
  await app.tap('restore.confirm');
  await expect(app.byId('notice')).toContainText('Se restauró');
  for (const [key, data] of Object.entries(saved)) {
    expect(await app.stored(key)).toEqual(data);
  }
});

test('a draft outlives a page that is closed straight after typing', async ({
  app,
}) => {
  await app.launch();
  await app.tap('home.daily.open', 'hymn.note');
  await app.byId('note.input').fill('En Re');
  await app.launch({});
  await app.tap('home.daily.open', 'hymn.note');
  await expect(app.byId('note.input')).toHaveValue('En Re');
});
