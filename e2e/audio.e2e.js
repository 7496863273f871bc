import {expect, test} from './support/app.js';

test('check 12: audio needs a connection until it is cached', async ({
  app,
  context,
}) => {
  const listen = app.byId('hymn.listen');
  await app.launch();
  await app.openHymn(45);
  await context.setOffline(true);
  await app.tap('hymn.listen');
  await expect(listen).toContainText('El audio necesita conexión');
  await context.setOffline(false);
  await app.tap('hymn.listen');
  await expect(listen).toContainText('Pausa');
  await context.setOffline(true);
  await app.tap('nav.back', 'search.row.45', 'hymn.listen');
  await expect(listen).toContainText('Pausa');
});

/** Reads the page's one audio element, which is not in its document. */
async function watchAudio(page) {
  await page.addInitScript(() => {
    window.Audio = class extends Audio {
      constructor() {
        super();
        window.tune = this;
      }
    };
  });
  return () =>
    page.evaluate(() => ({
      isPaused: window.tune?.paused,
      seconds: window.tune?.currentTime ?? 0,
    }));
}

async function startTune(app) {
  const tune = await watchAudio(app.page);
  await app.launch();
  await app.openHymn(45);
  await app.tap('hymn.listen');
  await expect.poll(async () => (await tune()).seconds).toBeGreaterThan(0.5);
  return tune;
}

test('a tune that is paused part-way goes on from the same place', async ({
  app,
  page,
}) => {
  const tune = await startTune(app);
  await app.tap('hymn.listen');
  await expect(app.byId('hymn.listen')).toContainText('Seguir');
  const {isPaused, seconds} = await tune();
  expect(isPaused).toBe(true);
  await expect(app.byId('hymn.progress')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );

  await page.evaluate(() =>
    window.tune.addEventListener('play', () => {
      window.resumedAt = window.tune.currentTime;
    }),
  );
  await app.tap('hymn.listen');
  await expect(app.byId('hymn.listen')).toContainText('Pausa');
  const resumedAt = await page.evaluate(() => window.resumedAt);
  expect(resumedAt).toBeGreaterThanOrEqual(seconds);
  expect(resumedAt).toBeLessThan(seconds + 1);
});

for (const [place, leave] of Object.entries({
  hymn: app => app.tap('nav.back'),
  app: app => app.setHidden(true),
})) {
  test(`a tune stops on leaving the ${place}`, async ({app}) => {
    const tune = await startTune(app);
    await leave(app);
    await expect.poll(tune).toEqual({isPaused: true, seconds: 0});
  });
}

for (const [fault, answer] of Object.entries({
  'a 404': {status: 404, body: 'ID3'},
  'an HTML page': {contentType: 'text/html', body: '<html></html>'},
})) {
  test(`${fault} leaves nothing in the cache`, async ({app, page}) => {
    await page.route('**/45.mp3', route => route.fulfill(answer));
    await app.launch();
    await app.openHymn(45);
    await app.tap('hymn.listen');
    await expect(app.text('El audio necesita conexión')).toBeVisible();
    await expect(app.byId('hymn.stanza.1')).toBeVisible();
    expect(
      await page.evaluate(async () =>
        Promise.all(
          (await caches.keys()).map(async name =>
            (await caches.open(name)).keys(),
          ),
        ),
      ),
    ).toEqual([[]]);
  });
}

test('a browser with no room says so, and plays once there is some', async ({
  app,
  context,
  page,
}) => {
  await app.launch();
  await app.openHymn(45);
  const {origin} = new URL(page.url());
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', {origin, quotaSize: 1});
  await app.tap('hymn.listen');
  await expect(app.text('No hay espacio para el audio')).toBeVisible();
  await browser.send('Storage.overrideQuotaForOrigin', {origin});
  await app.tap('hymn.listen');
  await expect(app.byId('hymn.listen')).toContainText('Pausa');
});
