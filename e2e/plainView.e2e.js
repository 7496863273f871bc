import {gzipSync} from 'node:zlib';

import axe from 'axe-core';

import {listAddress} from '../logic/addresses.js';
import {CHORUS_LABEL, sungOrder} from '../logic/hymnLayout.js';
import {expect, test} from './support/app.js';
import {BOOKS} from './support/books.js';
import {openWindow, READY, test as onHost} from './support/offline.js';

const SCRIPT = /\/app\.\w+\.js/;
const hymn = number => BOOKS.sample().hymns.find(one => one.number === number);

/** Opens `address` with the app's script held back. Gives what lets it arrive. */
async function openWithoutApp({page, url}, address) {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route(SCRIPT, route => held.then(() => route.continue()));
  await page.goto(url + address, {waitUntil: 'domcontentloaded'});
  return release;
}

async function expectLyrics({byId}, number) {
  const lines = sungOrder(hymn(number)).flatMap(part => [
    part.kind === 'chorus' ? CHORUS_LABEL : String(part.index),
    ...part.lines,
  ]);
  await expect(byId('plain.header')).toHaveText(
    `${number} ${hymn(number).title}`,
  );
  await expect(byId('plain.lyrics').locator('h2, p')).toHaveText(lines);
}

async function dial({byId}, typed) {
  await byId('plain.number').fill(typed);
  await byId('plain.open').dblclick();
}

/** Runs in the page: notes what each frame shows, until it is the app's hymn. */
function watchFrames() {
  const showing = () =>
    document.elementFromPoint(100, 200).closest('[data-testid$=".lyrics"]')
      ?.dataset.testid;
  window.framesShown = new Promise(resolve => {
    const seen = new Set();
    (function look() {
      seen.add(showing());
      seen.has('hymn.lyrics')
        ? resolve([...seen])
        : requestAnimationFrame(look);
    })();
  });
}

test("the page is small, and gives a chat the book's name and a line about it", async ({
  app,
  request,
}) => {
  const html = await (await request.get(app.url)).text();
  expect(gzipSync(html).length).toBeLessThan(6000);
  expect(html).toContain(`"og:title" content="${BOOKS.sample().about.title}"`);
  expect(html).toMatch(/"og:description" content="[^"]*sin conexión/);
});

test.describe('while the app downloads', () => {
  test.use({viewport: {width: 320, height: 480}});

  test('a link shows its whole hymn, and the app takes over at the part being read', async ({
    app,
    page,
  }) => {
    const release = await openWithoutApp(app, '#/himno/45');
    await expectLyrics(app, 45);
    await expect(app.byId('plain.status')).toContainText('Cargando');
    await page
      .locator('#plain .chorus')
      .nth(1)
      .evaluate(part => part.scrollIntoView());
    await page.evaluate(watchFrames);

    release();
    expect(await page.evaluate(() => window.framesShown)).toEqual([
      'plain.lyrics',
      'hymn.lyrics',
    ]);
    const chorus = await app.byId('hymn.chorus.2').boundingBox();
    const frame = await app.byId('hymn.lyrics').boundingBox();
    expect(Math.abs(chorus.y - frame.y)).toBeLessThanOrEqual(17);
    await app.tap('nav.back');
    await app.expectRecent([45]);
  });

  test('any hymn can be dialled, and the app keeps it and the digits being typed', async ({
    app,
    page,
  }) => {
    const release = await openWithoutApp(app, '');
    await dial(app, '2');
    await expectLyrics(app, 2);
    await dial(app, '045.');
    await expectLyrics(app, 45);
    await expect(page).toHaveURL(/#\/himno\/45$/);
    for (const [typed, answer] of [
      ['1,2', 'Marque el número'],
      ['0', 'no tiene el himno 0'],
      ['9999', 'no tiene el himno 9999'],
    ]) {
      await dial(app, typed);
      await expect(app.byId('plain.message')).toContainText(answer);
    }
    await app.byId('plain.number').fill('1');

    release();
    await app.byId('pad.key.2').waitFor();
    await page.keyboard.type('2\n');
    await app.expectHymn(12);
    await app.tap('nav.back');
    await app.expectRecent([12, 45]);
  });

  test('lyrics that come late never replace those asked for since', async ({
    app,
    page,
  }) => {
    const late = new Promise(resolve =>
      page.route(/lyrics\./, resolve, {times: 1}),
    );
    await openWithoutApp(app, '#/himno/45');
    await expect(app.byId('plain.message')).toContainText('45');
    await dial(app, '2');
    await expectLyrics(app, 2);
    await (await late).continue();
    await app.settle();
    await expectLyrics(app, 2);

    await page.route(/lyrics\./, route => route.abort());
    await dial(app, '300');
    await expect(app.byId('plain.message')).toContainText(
      'No se pudo descargar el himno 300',
    );
  });

  test('a list offers its numbers, and the app carries on within it', async ({
    app,
    page,
  }) => {
    const name = '<img src=x> & $& 100%';
    const address = listAddress({name, hymnNumbers: [300, 45, 12]});
    const many = Array.from({length: 201}, (_, index) => index + 1);
    const release = await openWithoutApp(app, address.replace('2/fin', ''));
    await expect(app.byId('plain.message')).toContainText('incompleto');
    await page.goto(app.url + listAddress({name, hymnNumbers: many}), {
      waitUntil: 'commit',
    });
    await expect(app.byId('plain.message')).toContainText('200');
    await expect(app.byId('plain.list')).toHaveCount(0);

    await page.goto(`${app.url}${address}.`, {waitUntil: 'commit'});
    await expect(app.byId('plain.list').locator('*')).toHaveText([
      name,
      '300',
      '45',
      '12',
    ]);
    await page.getByRole('button', {name: '45'}).tap();
    await expectLyrics(app, 45);

    release();
    await app.expectHymn(45);
    await app.tap('hymn.next');
    await app.expectHymn(12);
  });

  test('axe-core finds no fault in either theme, and a thumb fits each control', async ({
    app,
    page,
  }) => {
    await page.route(SCRIPT, route => route.abort());
    await page.goto(app.url + listAddress({name: 'Hoy', hymnNumbers: [45, 1]}));
    await page.getByRole('button', {name: '45'}).tap();
    await expectLyrics(app, 45);
    await dial(app, '9999');
    await page.evaluate(axe.source);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});
      const {violations, passes} = await page.evaluate(() => window.axe.run());
      expect(violations).toEqual([]);
      expect(passes.map(({id}) => id)).toContain('color-contrast');
    }
    for (const control of await page.locator('button, input').all()) {
      const {x, width, height} = await control.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      expect(x + width).toBeLessThanOrEqual(320);
    }
  });
});

const half = bytes => bytes.subarray(0, bytes.length / 2);
const only = (prefix, alter) => (name, bytes) =>
  name.startsWith(prefix) ? alter(bytes) : bytes;

onHost(
  'if the app cannot start, the view says why and still shows any hymn',
  async ({context, host}) => {
    for (const [alter, why] of [
      [only('app.', () => 'cut'), 'revise su conexión'],
      [only('app.', code => `${code} cannot be parsed`), 'revise su conexión'],
      [
        only('app.', code => `${code}`.replace(/\n__r\(.*/s, '')),
        'revise su conexión',
      ],
      [only('book.', half), 'revise su conexión'],
      [only('app.', () => 'hasAppRun = true; null.start'), 'falló'],
      [
        only(
          'app.',
          () => 'hasAppRun = true; bookBytes.then(() => null.start)',
        ),
        'falló',
      ],
    ]) {
      host.alter = alter;
      const app = await openWindow(context, `${host.url}#/himno/45`);
      await expect(app.byId('plain.status')).toContainText(why);
      await expectLyrics(app, 45);
      await dial(app, '300');
      await expectLyrics(app, 300);
      await app.page.close();
    }
  },
);

onHost(
  "half an upload in the browser's cache does not spoil the next visit",
  async ({context, host}) => {
    host.cacheControl = 'max-age=3600';
    host.alter = (name, bytes) => (name === 'index.html' ? bytes : half(bytes));
    const app = await openWindow(context, `${host.url}#/himno/45`);
    await app.byId('plain.retry').waitFor();
    await expect(app.byId('plain.message')).toContainText('No se pudo');

    host.alter = (name, bytes) => bytes;
    await dial(app, '45');
    await expectLyrics(app, 45);
    await app.byId('plain.retry').click();
    await expect(app.byId('hymn.header')).toContainText(hymn(45).title);
    await expect
      .poll(() =>
        app.page.evaluate(() => [...document.fonts].map(({status}) => status)),
      )
      .toEqual(['loaded', 'loaded', 'loaded']);
  },
);

onHost(
  'an installed app shows the view only if it hangs',
  async ({context, host}) => {
    const app = await openWindow(context, host.url);
    await app.expectStatus(READY);
    await context.addInitScript(() =>
      new MutationObserver(() => {
        window.wasShown ||= document.getElementById('plain')?.offsetHeight > 0;
      }).observe(document, {attributes: true, childList: true, subtree: true}),
    );
    const second = await openWindow(context, `${host.url}#/himno/45`);
    await second.byId('hymn.lyrics').waitFor();
    expect(await second.page.evaluate(() => window.wasShown)).toBe(false);

    await context.addInitScript(() =>
      Object.defineProperty(window, 'bookBytes', {
        get: () => new Promise(() => {}),
        set() {},
      }),
    );
    await context.clock.install();
    const hung = await openWindow(context, `${host.url}#/himno/45`);
    await hung.page.waitForLoadState();
    await context.clock.fastForward(8000);
    await expect(hung.byId('plain.status')).toContainText('tardando');
    await expectLyrics(hung, 45);
  },
);
