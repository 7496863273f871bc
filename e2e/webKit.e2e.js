// An iPhone runs the browser build in WebKit. This is that engine, but not Safari.
import {setTimeout as pause} from 'node:timers/promises';

import {expect} from '@playwright/test';

import {DOUBLE_TAP_MS} from '../logic/secondTap.js';
import {serveFolder} from '../tools/preview/server.js';
import {BOOKS} from './support/books.js';
import {hasWebKit, test} from './support/webKit.js';

test.skip(!hasWebKit, 'needs webkit2gtk-driver, xvfb and xauth');
test.use({viewport: {width: 390, height: 640}});

test('a tour in WebKit, which ends with the host gone', async ({webKit}) => {
  test.slow();
  const {hymns} = BOOKS.sample();
  const titleOf = wanted => hymns.find(({number}) => number === wanted).title;
  const expectText = (testID, text) =>
    expect
      .poll(() => webKit.on(testID, element => element.textContent))
      .toMatch(text);
  async function tap(...testIDs) {
    for (const testID of testIDs) {
      await webKit.tap(testID);
      await pause(DOUBLE_TAP_MS);
    }
  }
  const host = await serveFolder(process.env.PREVIEW_FOLDER_sample);

  await test.step('a link', async () => {
    await webKit.open(`${host.url}#/himno/12`);
    await expectText('hymn.header', titleOf(12));
  });

  await test.step('the pad', async () => {
    await tap('pad.open', 'pad.key.4', 'pad.key.5', 'pad.go');
    await expectText('hymn.header', titleOf(45));
  });

  await test.step('Recent, with its stanza', async () => {
    const topOf = testID =>
      webKit.on(testID, element => element.getBoundingClientRect().top);
    await webKit.on('hymn.stanza.2', part => part.scrollIntoView());
    await expect
      .poll(() => webKit.run(() => JSON.stringify(localStorage)))
      .toContain('stanza');
    await tap('nav.back');
    await expectText('home.recent.card.45', /(Estrofa|Stanza) 2/);
    await tap('home.recent.card.45');
    const gap = (await topOf('hymn.stanza.2')) - (await topOf('hymn.lyrics'));
    expect(Math.abs(gap)).toBeLessThanOrEqual(17);
  });

  await test.step('a search', async () => {
    await tap('nav.back', 'tab.search');
    await webKit.type('search.input', titleOf(300));
    await expectText('search.list', /^300/);
    await tap('search.row.300');
    await expectText('hymn.header', titleOf(300));
  });

  await test.step('a note', async () => {
    await tap('hymn.note');
    await webKit.type('note.input', 'En Sol');
    await tap('note.save');
    await expectText('hymn.notePreview', 'En Sol');
  });

  await test.step('a collection', async () => {
    await tap('hymn.addToCollection', 'addTo.new');
    await webKit.type('name.input', 'Domingo');
    await tap('name.save');
    await expectText('notice', 'Domingo');
  });

  await test.step('a restart with the host gone', async () => {
    await webKit.open(host.url);
    await tap('tab.settings');
    await expectText('settings.offline', /Listo para|Ready/);
    await webKit.open('about:blank');
    host.close();
    await webKit.open(host.url);
    await tap('tab.collections');
    await expectText('collections.collection.1', 'Domingo');
    await tap('collections.collection.1', 'collection.row.300');
    await expectText('hymn.notePreview', 'En Sol');
  });
});
