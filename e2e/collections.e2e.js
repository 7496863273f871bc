import {expect, test} from './support/app.js';

for (const pointer of ['mouse', 'finger']) {
  test(`check 6 by ${pointer}: build, drag 3 to the top, restart, swipe`, async ({
    app,
  }) => {
    await app.launch();
    await app.tap('tab.collections', 'collections.new');
    await app.byId('name.input').fill('Domingo');
    await app.tap('name.save', 'nav.back');
    for (const number of [1, 2, 3]) {
      await app.openHymn(number);
      await app.tap('hymn.addToCollection', 'addTo.row.1', 'nav.back');
    }
    await app.tap('tab.collections', 'collections.collection.1');
    await app[pointer].slide(app.byId('collection.handle.3'), {dy: -170});
    await expect
      .poll(async () => (await app.stored('items'))[0].hymnNumbers)
      .toEqual([3, 1, 2]);
    await app.launch();
    await app.tap('tab.collections', 'collections.collection.1');
    await app.expectShown('collection.row', [3, 1, 2]);
    await app[pointer].slide(app.byId('collection.row.2'), {dx: -150});
    await app.expectShown('collection.row', [3, 1]);
    await app.tap('collection.row.1', 'hymn.addToCollection', 'addTo.row.1');
    await expect(app.text('Ya está en esta colección')).toBeVisible();
  });
}

test('check 7: a theme is read-only, and its copy is editable', async ({
  app,
}) => {
  await app.launch();
  await app.tap('tab.collections', 'collections.theme.1');
  await app.expectShown('theme.row', [110, 111, 112, 118]);
  await expect(app.byId(/handle/)).toHaveCount(0);
  await app.tap('theme.copy');
  await expect(app.byId(/handle/)).toHaveCount(4);
});
