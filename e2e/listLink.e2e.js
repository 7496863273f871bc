import {listAddress} from '../logic/addresses.js';
import {collectionsOf, noteOn} from '../tools/book/userData.js';
import {driverFor, expect, test} from './support/app.js';

const NAME = 'Culto <b>10/1</b> & más (50%)';
const SUNDAY = [1, 7, 45, 110, 12, 300];

const linkTo = (app, hymnNumbers) =>
  app.url + listAddress({name: NAME, hymnNumbers});

test('a service is led from a shared list, on a device that has never seen the app', async ({
  app: leader,
  browser,
}) => {
  await leader.launch({
    ...collectionsOf({[NAME]: SUNDAY}),
    ...noteOn(7, 'Sol'),
  });
  await leader.page.evaluate(() => {
    navigator.share = async ({text}) => (window.shared = text);
  });
  await leader.tap('tab.collections', 'collections.collection.1');
  await leader.tap('collection.share', 'share.includeNote', 'share.text');
  const text = await leader.page.waitForFunction(() => window.shared);
  const link = (await text.jsonValue()).split('\n').pop();
  expect(link).toBe(linkTo(leader, SUNDAY));

  const page = await browser.newPage();
  const app = await driverFor(page, leader.url);
  await page.goto(`${link}.`);
  await expect(app.byId('theme.header')).toHaveText(NAME);
  await app.expectShown('theme.row', SUNDAY);
  await app.tap('theme.row.1', 'hymn.next', 'pad.open', 'pad.key.2', 'pad.go');
  await app.tap('nav.back');
  await expect(app.byId('hymn.position')).toHaveText('2 de 6');

  await app.launch();
  await expect(app.card(7)).toContainText('2 de 6');
  await app.tap('home.recent.card.7', 'hymn.next');
  await app.expectHymn(45);
  expect(await app.stored('collections')).toBeUndefined();

  await page.goto(link);
  await app.tap('theme.copy');
  await expect(app.byId('collection.header')).toHaveText(NAME);
  await app.expectShown('collection.row', SUNDAY);
  await page.close();
});

test('numbers that the book lacks are named, and a reload keeps the list', async ({
  app,
  page,
}) => {
  await page.goto(linkTo(app, [45, 998, 1, 999]));
  await app.byId('theme.header').waitFor();
  await app.settle();
  await page.reload();
  await app.expectShown('theme.row', [45, 1]);
  await expect(app.byId('theme.missing')).toContainText('998, 999');
  await app.tap('theme.row.1');
  await expect(app.byId('hymn.position')).toHaveText('2 de 2');
});

test('a cut or overlong link gets a message on Home, which stays there', async ({
  app,
  page,
}) => {
  await page.goto(linkTo(app, [1, 450]).slice(0, -'0/fin'.length));
  await expect(app.byId('notice')).toContainText('llegó incompleto');
  await expect(app.byId('home.daily')).toBeVisible();
  await page.goto(linkTo(app, Array(201).fill(1)));
  await expect(app.byId('notice')).toContainText('más de 200 himnos');
  await app.tap('home.daily.open');
  await expect(app.byId('hymn.lyrics')).toBeVisible();
  await expect(app.byId('notice')).toHaveCount(0);
  await page.goto(`${app.url}#/himno/999`);
  await expect(app.byId('home.daily')).toBeVisible();
  await app.settle();
  await expect(app.byId('notice')).toContainText('no tiene el himno 999');
});
