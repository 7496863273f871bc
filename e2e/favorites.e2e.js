import {test} from './support/app.js';

test('favorites are newest first, and a swipe removes one for good', async ({
  app,
}) => {
  await app.launch();
  for (const number of [12, 300, 45]) {
    await app.openHymn(number);
    await app.tap('hymn.favorite', 'nav.back');
  }
  await app.tap('tab.favorites');
  await app.expectShown('favorites.row', [45, 300, 12]);
  await app.finger.slide(app.byId('favorites.row.300'), {dx: -150});
  await app.expectShown('favorites.row', [45, 12]);
  await app.launch();
  await app.tap('tab.favorites');
  await app.expectShown('favorites.row', [45, 12]);
});
