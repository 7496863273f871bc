// Takes a browser along the ways of ways.js.
import path from 'node:path';

import {expect} from '@playwright/test';

import {ROOT} from '../../tools/paths.cjs';
import {setPermission} from './permission.js';
import {SAVED, walkTo} from './ways.js';

export {SCENES} from './ways.js';

/** Runs in the page: a worker that has saved another build. */
function standInForNewWorker() {
  const workers = navigator.serviceWorker;
  const data = {offlineStatus: 'ready', buildID: 'new'};
  const active = {postMessage: () => workers.onmessage({data, source: active})};
  workers.register = async () => ({active, update: async () => {}});
  dispatchEvent(new Event('online'));
}

const userOf = app => ({
  tap: app.tap,
  type: (testID, text) => app.byId(testID).fill(text),
  waitFor: testID => app.byId(testID).waitFor(),
  waitForRows: app.expectShown,
  showOptions: number => app.card(number).click({button: 'right'}),
  denyNotifications: () => setPermission(app.page, 'denied'),
  failToWriteNotes: app.failToWriteNotes,
  openList: address => app.page.goto(app.url + address),
  breakTextFields: () =>
    app.page.evaluate(() => {
      HTMLTextAreaElement.prototype.setAttribute = null;
    }),
  offerUpdate: () => app.page.evaluate(standInForNewWorker),
  offerInstall: () =>
    app.page.evaluate(() => {
      const prompt = () => window.exits.push('install');
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), {prompt}));
    }),
  async reloadAsIPhone() {
    await app.page.addInitScript('navigator.standalone = false');
    await app.page.reload();
  },
  async readOnTo(stanza) {
    await app.scrollToStanza(stanza);
    await expect
      .poll(async () => JSON.stringify(await app.stored('history')))
      .toContain('stanza');
  },
  async pickCopy(file) {
    const picker = app.page.waitForEvent('filechooser');
    await app.tap('settings.restore');
    await (await picker).setFiles(path.join(ROOT, file));
  },
});

export async function launchAt(app, scene, {saved, onTheWay} = {}) {
  await app.launch({...SAVED, ...saved});
  await walkTo(userOf(app), scene, onTheWay);
  await app.settle();
}
