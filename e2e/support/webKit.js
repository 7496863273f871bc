// Debian's WebKitGTK, through its WebDriver. Playwright drives only its own WebKit,
// which it would download from its own host.
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import net from 'node:net';

import {test as base, expect} from '@playwright/test';

const MINI_BROWSER = spawnSync('dpkg', ['-L', 'libwebkit2gtk-4.1-0'], {
  encoding: 'utf8',
}).stdout?.match(/.*\/MiniBrowser$/m)?.[0];

export const hasWebKit = Boolean(
  MINI_BROWSER && fs.existsSync('/usr/bin/WebKitWebDriver'),
);

async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

async function post(url, body = {}) {
  const response = await fetch(url, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  const {value} = await response.json();
  if (!response.ok) {
    throw new Error(`${value.error}: ${value.message}`);
  }
  return value;
}

/** Runs in the page. Covered screens stay in it, so only what shows counts. */
function shownElement(testID) {
  return [...document.querySelectorAll(`[data-testid="${testID}"]`)].find(
    element =>
      element.offsetHeight > 0 &&
      getComputedStyle(element).visibility === 'visible',
  );
}

function driverFor(session) {
  const run = (code, ...args) =>
    post(`${session}/execute/sync`, {
      script: `return (${code})(...arguments)`,
      args,
    });
  async function find(testID) {
    await expect
      .poll(() => run(shownElement, testID), {message: testID, timeout: 30000})
      .toBeTruthy();
    return run(shownElement, testID);
  }
  async function send(testID, command, body) {
    const [id] = Object.values(await find(testID));
    await post(`${session}/element/${id}/${command}`, body);
  }
  return {
    run,
    open: url => post(`${session}/url`, {url}),
    tap: testID => send(testID, 'click'),
    type: (testID, text) => send(testID, 'value', {text}),
    /** Runs `code` in the page, with the element as its argument. */
    on: async (testID, code) => run(code, await find(testID)),
  };
}

export const test = base.extend({
  async webKit({viewport: {width, height}}, provide) {
    const port = await freePort();
    const driver = spawn(
      'xvfb-run',
      ['-a', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`],
      {
        detached: true,
        env: {...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1'},
        stdio: 'ignore',
      },
    );
    try {
      const url = `http://127.0.0.1:${port}`;
      await expect(() => fetch(`${url}/status`)).toPass({timeout: 30000});
      const {sessionId} = await post(`${url}/session`, {
        capabilities: {
          alwaysMatch: {
            'webkitgtk:browserOptions': {
              binary: MINI_BROWSER,
              // Resizing the window later hangs.
              args: ['--automation', `--geometry=${width}x${height}`],
            },
          },
        },
      });
      await provide(driverFor(`${url}/session/${sessionId}`));
    } finally {
      // The group has the display and the browser too.
      process.kill(-driver.pid);
    }
  },
});
