import {historyOf} from '../tools/book/userData.js';
import {expect, test} from './support/app.js';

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
