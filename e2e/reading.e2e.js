// Acceptance checks 1 to 5, and the core job on each book.
import {expect, test} from './support/app.js';
import {BOOKS} from './support/books.js';

for (const book of ['sample', 'generated']) {
  test.describe(`on the ${book} book`, () => {
    test.use({book});
    const {hymns} = BOOKS[book]();

    test('check 1: the daily hymn is stable, and changes the next day', async ({
      app,
      page,
    }) => {
      // 10 January 2027 is day 9,871.
      const expectDay = async (time, day) => {
        const {number, title} = hymns[(day * 7919) % hymns.length];
        await page.clock.setFixedTime(time);
        await app.launch();
        await expect(app.byId('home.daily')).toContainText(
          `${number}Abrir${title}`,
        );
        await expect(app.byId('home.recent')).toHaveCount(0);
      };
      await expectDay('2027-01-10T00:05-06:00', 9871);
      await expectDay('2027-01-10T23:55-06:00', 9871);
      await expectDay('2027-01-11T08:00-06:00', 9872);
    });

    test('check 2: opening 12, 300 and 12 leaves Recent as 12, 300', async ({
      app,
    }) => {
      await app.launch();
      await app.visit(12, 300, 12);
      await app.expectRecent([12, 300]);
    });

    test('check 3: "45" finds hymn 45 first', async ({app}) => {
      await app.launch();
      await app.search('45');
      await expect
        .poll(async () => (await app.numbersShown('search.row')).slice(0, 3))
        .toEqual([45, 450, 451]);
    });

    test('check 4: "senor" finds a title with "Señor"', async ({app}) => {
      await app.launch();
      await app.search('senor');
      await expect(app.byId(/^search\.row\./).first()).toHaveText(
        /^\d+¡?Señor/,
      );
    });

    test('check 5: the chorus follows each stanza, and the size cycles and is kept', async ({
      app,
    }) => {
      const hymn = hymns.find(each => each.stanzas.length === 3 && each.chorus);
      const line = app.byId('hymn.stanza.1').getByText(hymn.firstLine);
      await app.launch();
      await app.openHymn(hymn.number);
      await expect(app.byId(/^hymn\.(stanza|chorus)/)).toHaveText(
        ['1', 'Coro', '2', 'Coro', '3', 'Coro'].map(
          label => new RegExp(`^${label}`),
        ),
      );
      for (const points of [23, 28, 16, 19, 23]) {
        await app.tap('hymn.fontSize');
        await expect(line).toHaveCSS('font-size', `${points}px`);
      }
      await app.launch();
      await app.card(hymn.number).click();
      await expect(line).toHaveCSS('font-size', '23px');
    });
  });
}

test('with the network off it searches, reads and reopens, in its own fonts', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  await context.setOffline(true);
  await app.visit(45);
  await app.card(45).click();
  await expect(app.byId('hymn.chorus.3')).toBeAttached();
  await expect
    .poll(() =>
      page.evaluate(() => [...document.fonts].map(font => font.status)),
    )
    .toEqual(['loaded', 'loaded', 'loaded']);
});

test.describe('on a damaged book', () => {
  test.use({book: 'damaged', locale: 'en-US'});

  test('the app offers to be reinstalled', async ({app, page}) => {
    await page.goto(process.env.PREVIEW_URL_damaged);
    await expect(app.text('Reinstall the app')).toBeVisible();
  });
});
