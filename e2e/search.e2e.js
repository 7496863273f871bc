import {expect, test} from './support/app.js';
import {BOOKS} from './support/books.js';

test.use({book: 'generated'});

test('"11" gives 11, then 110 to 119, and never 211', async ({app}) => {
  await app.launch();
  await app.search('11');
  await app.expectShown(
    'search.row',
    [11, 110, 111, 112, 113, 114, 115, 116, 117, 118, 119],
  );
});

test('Enter opens a number, and on return the next number replaces it', async ({
  app,
  page,
}) => {
  const field = app.byId('search.input');
  await app.launch();
  await app.tap('tab.search');
  await expect(field).toBeFocused();
  await expect(field).toHaveAttribute('placeholder', 'Número, título o letra');
  await page.keyboard.type('45', {delay: 50});
  await page.keyboard.press('Enter');
  await app.expectHymn(45);

  await app.tap('nav.back');
  await expect(field).toBeFocused();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('300');
  await expect(field).toHaveValue('300');
});

test('Back returns to the list where it was left', async ({app}) => {
  const list = app.byId('search.list');
  await app.launch();
  await app.tap('tab.search');
  // Rows are drawn as the list nears them.
  for (const number of [12, 20, 30]) {
    await app.byId(`search.row.${number}`).scrollIntoViewIfNeeded();
  }
  const offset = await list.evaluate(element => element.scrollTop);
  await app.tap('search.row.30', 'nav.back');
  expect(offset).toBeGreaterThan(1000);
  await expect(list).toHaveJSProperty('scrollTop', offset);
});

test.describe('the index of the lyrics', () => {
  // A service worker would fetch the index by itself, out of the test's sight.
  test.use({book: 'sample', serviceWorkers: 'block'});
  const INDEX = /\/words\.\w+\.json/;
  const hymn = BOOKS.sample().hymns.find(({number}) => number === 45);
  const line = hymn.chorus.split('\n')[1];

  test('is fetched by the first words, and titles do not wait for it', async ({
    app,
    page,
  }) => {
    const held = [];
    await page.route(INDEX, route => held.push(route));
    await app.launch();
    await app.search('300');
    await app.expectShown('search.row', [300]);
    expect(held).toHaveLength(0);

    await app.byId('search.input').fill(hymn.title);
    await app.expectShown('search.row', [45]);
    await app.byId('search.input').fill(line);
    await expect(app.text('Buscando en la letra de los himnos…')).toBeVisible();
    expect(held).toHaveLength(1);
    await held[0].continue();
    await expect(app.byId('search.row.45')).toContainText(`Coro: ${line}`);
  });

  test('says so when it cannot be fetched, and the next key tries again', async ({
    app,
    page,
  }) => {
    await page.route(INDEX, route => route.abort());
    await app.launch();
    await app.search(line);
    await expect(app.byId('search.list')).toContainText('Conéctese a internet');
    await page.unroute(INDEX);
    await page.keyboard.press('Space');
    await expect(app.byId('search.row.45')).toContainText(`Coro: ${line}`);
  });
});
