import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {expect, test} from '@playwright/test';

import {generateBook} from '../tools/book/generate.js';
import {ROOT} from '../tools/paths.cjs';

let folder;
let server;

const npm = (args, options) =>
  execFileSync('npm', args, {encoding: 'utf8', stdio: 'pipe', ...options});

test.beforeEach(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hymnal-package-'));
});

test.afterEach(() => {
  if (server) {
    // npx starts the server as a child, so the whole group is stopped.
    process.kill(-server.pid);
  }
  fs.rmSync(folder, {recursive: true});
});

test('the tarball serves the sample from an empty folder, whatever book is bundled', async ({
  page,
}) => {
  test.setTimeout(300000);
  const ownBook = path.join(folder, 'book.json');
  fs.writeFileSync(ownBook, JSON.stringify(generateBook(50)));
  const printed = npm(['pack', '--silent', '--pack-destination', folder], {
    cwd: ROOT,
    env: {...process.env, HYMNAL_BOOK: ownBook},
  });
  const tarball = path.join(folder, printed.trim());

  const home = path.join(folder, 'empty');
  fs.mkdirSync(home);
  npm(['install', '--prefix', home, '--prefer-offline', '--no-audit', tarball]);
  const installed = (...names) =>
    fs.readdirSync(path.join(home, 'node_modules', ...names));
  expect(installed('hymnal-reader')).toEqual([
    'README.md',
    'dist',
    'package.json',
    'tools',
  ]);

  server = spawn('npx', ['--no', '--', 'hymnal-reader', '--port', '0'], {
    cwd: home,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [announcement] = await once(server.stdout, 'data');
  await page.goto(/http:\S+/.exec(announcement)[0]);
  await page.getByTestId('tab.search').click();
  await page.getByTestId('search.input').fill('645');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('hymn.lyrics')).toContainText(
    'Texto de muestra',
  );
});
