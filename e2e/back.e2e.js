import {historyOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';
import {launchAt} from './support/scenes.js';

async function back(app) {
  await app.page.goBack();
  await app.settle();
}

const dialog = app => app.page.getByRole('dialog');

test('Back closes only the sheet over a hymn', async ({app}) => {
  await launchAt(app, "a hymn's share sheet");
  await back(app);
  await expect(dialog(app)).toHaveCount(0);
  await app.expectHymn(45);
});

test('Back asks before it discards a note', async ({app}) => {
  await launchAt(app, 'a note');
  await app.byId('note.input').fill('En La');
  await back(app);
  await app.tap('confirm.no');
  await expect(app.byId('note.input')).toHaveValue('En La');
  await app.settle();
  await back(app);
  await app.tap('confirm.yes');
  await expect(app.byId('hymn.notePreview')).toContainText('En Sol');
  await app.settle();
  await back(app);
  await expect(app.byId('home.daily')).toBeVisible();
});

test("the app's own Back leaves no entries behind", async ({app, page}) => {
  await launchAt(app, "a hymn's share sheet");
  await app.tap('share.close', 'nav.back');
  await expect(page).toHaveURL(app.url);
  await page.goBack();
  await expect(page).toHaveURL(`${app.url}blank`);
});

test.describe("a hymn's address", () => {
  test('opens it, records one open, and Back leads to Home', async ({
    app,
    page,
  }) => {
    await page.goto(`${app.url}#/himno/45`);
    await app.expectHymn(45);
    await app.settle();
    await expect(page).toHaveURL(/#\/himno\/45$/);
    await back(app);
    await app.expectRecent([45]);
    await expect(page).toHaveURL(app.url);
  });

  test('follows a step, and a reload keeps the hymn and its list', async ({
    app,
    page,
  }) => {
    await launchAt(app, "a list's hymn");
    await app.tap('hymn.next');
    await expect(page).toHaveURL(/#\/himno\/2$/);
    await app.settle();
    await page.reload();
    await app.expectHymn(2);
    await expect(app.byId('hymn.position')).toHaveText('3 de 3');
    await app.settle();
    await back(app);
    await app.expectRecent([2, 45, 12]);
  });

  test('opens over whatever the window was showing', async ({app, page}) => {
    await launchAt(app, 'deleting a collection');
    await page.goto(`${app.url}#/himno/300`);
    await app.expectHymn(300);
    await expect(dialog(app)).toHaveCount(0);
    await app.settle();
    await back(app);
    await expect(app.byId('collection.header')).toHaveText('Domingo');
  });

  test('leads to Home with a message if the book lacks it', async ({
    app,
    page,
  }) => {
    await app.launch({history: historyOf(12)});
    await page.goto(`${app.url}blank`);
    await page.goto(`${app.url}#/himno/999`);
    await expect(app.byId('notice')).toContainText('no tiene el himno 999');
    await app.expectRecent([12]);
    await expect(page).toHaveURL(app.url);
  });
});

test('a link that arrives while the app is tidying its history still opens', async ({
  app,
  page,
}) => {
  await launchAt(app, 'a hymn');
  await page.evaluate(() => {
    // The link comes first, and the browser drops the step that the app asked for.
    history.go = () => {
      delete history.go;
      location.hash = '#/himno/300';
    };
  });
  await app.tap('nav.back');
  await app.expectHymn(300);
  await app.settle();
  await page.goBack();
  await app.expectRecent([300, 45, 12]);
});
