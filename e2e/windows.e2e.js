import fs from 'node:fs';

import {historyOf, noteOn} from '../tools/book/userData.js';
import {driverFor, expect, test} from './support/app.js';

/** Leaves hymn 12 open in the app's window, and gives another with hymn 45. */
async function openTwo(app) {
  await app.launch({history: historyOf(12, 45)});
  const other = await app.page.context().newPage();
  await other.goto(app.page.url());
  await other.getByTestId('home.recent.card.45').click();
  await app.expectRecent([45, 12]);
  await app.tap('home.recent.card.12');
  return other;
}

const heartOf = page => page.getByTestId('hymn.favorite');

test("each window keeps and shows the other's changes", async ({app}) => {
  const other = await openTwo(app);
  await app.tap('hymn.favorite', 'nav.back', 'tab.favorites');
  await heartOf(other).click();
  await app.expectShown('favorites.row', [45, 12]);
  await app.tap('favorites.row.45', 'hymn.favorite');
  await expect(heartOf(other)).toHaveAccessibleName('Marcar como favorito');
});

test('changes made in two windows at the same instant are both kept', async ({
  app,
  page,
}) => {
  const pages = [page, await openTwo(app)];
  for (let round = 0; round < 10; round++) {
    const instant = Date.now() + 800;
    await Promise.all(
      pages.map(each =>
        heartOf(each).evaluate(async (heart, when) => {
          await new Promise(resolve => setTimeout(resolve, when - Date.now()));
          heart.click();
        }, instant),
      ),
    );
    await expect
      .poll(() => app.stored('favorites'))
      .toHaveLength(round % 2 ? 0 : 2);
  }
});

test('a note that another window has saved meanwhile is replaced only if asked', async ({
  app,
}) => {
  const other = await openTwo(app);
  await app.tap('nav.back', 'home.recent.card.45', 'hymn.note');
  await app.byId('note.input').fill('En Re');
  await other.getByTestId('hymn.note').click();
  await other.getByTestId('note.input').fill('Ofrenda: $& %{saved}');
  await other.getByTestId('note.save').click();
  await expect.poll(() => app.stored('notes.45')).toBeTruthy();

  await app.tap('note.save');
  await expect(app.byId('confirm')).toContainText('Ofrenda: $& %{saved}');
  await app.tap('confirm.yes');
  await expect(app.byId('hymn.notePreview')).toContainText('En Re');
});

test('two books in two folders of one host each keep their own data', async ({
  app,
  context,
}) => {
  await app.launch({history: historyOf(12), ...noteOn(12, 'En Sol')});
  const [secondWindow, chorusBook] = [
    await driverFor(await context.newPage(), process.env.PREVIEW_URL_generated),
    await driverFor(await context.newPage(), process.env.PREVIEW_URL_generated),
  ];
  await secondWindow.launch();
  await chorusBook.launch();
  await chorusBook.visit(3);
  await secondWindow.expectRecent([3]);
  await chorusBook.openHymn(12);
  await chorusBook.tap('hymn.note');
  await expect(chorusBook.byId('note.input')).toHaveValue('');
  await chorusBook.byId('note.input').fill('Con palmas');
  await chorusBook.tap('note.save');
  await expect(chorusBook.byId('hymn.notePreview')).toBeVisible();

  for (const [book, note] of [
    [app, 'En Sol'],
    [chorusBook, 'Con palmas'],
  ]) {
    await book.page.bringToFront();
    await book.launch();
    await book.tap('tab.settings', 'settings.backup');
    const download = book.page.waitForEvent('download');
    await book.tap('backup.withNotes');
    const copy = JSON.parse(fs.readFileSync(await (await download).path()));
    expect(copy.notes).toMatchObject([{hymnNumber: 12, body: note}]);
  }
});

test("a new install leaves the values of the host's other pages alone", async ({
  app,
  page,
}) => {
  const theirs = {
    favorites: '["sermón"]',
    history: 'sermón',
    'notes.1': 'sermón',
    'damaged.history.1': 'sermón',
  };
  await page.goto(`${app.url}blank`);
  await page.evaluate(values => Object.assign(localStorage, values), theirs);
  await app.launch();
  await app.tap('home.daily.open', 'hymn.favorite', 'nav.back');
  const download = page.waitForEvent('download');
  await app.tap('tab.settings', 'settings.backup');
  const copy = fs.readFileSync(await (await download).path(), 'utf8');
  expect(JSON.parse(copy).favorites).toHaveLength(1);
  expect(copy).not.toContain('sermón');

  const folder = new URL(app.url).pathname;
  const stored = await page.evaluate(() => Object.entries(localStorage));
  const outside = stored.filter(([key]) => !key.startsWith(folder));
  expect(Object.fromEntries(outside)).toEqual(theirs);
});
