// What WebKit allows only after a touch.
import {setTimeout as after} from 'node:timers/promises';

import {expect, folderOf} from './support/offline.js';
import {startHost} from './support/staticHost.js';
import {hasWebKit, test} from './support/webKit.js';

// Longer than WebKit remembers a tap.
const DOWNLOAD_MS = 7000;

function watchWakeLocks() {
  const {prototype} = window.WakeLock;
  const {request} = prototype;
  window.answers = [];
  prototype.request = function (type) {
    const lock = request.call(this, type);
    lock.then(
      () => window.answers.push('held'),
      () => window.answers.push('refused'),
    );
    return lock;
  };
}

test.skip(!hasWebKit, 'needs webkit2gtk-driver, xvfb and xauth');
test.use({viewport: {width: 390, height: 640}});

test('in WebKit, a hymn from a link holds the screen awake, and a slow tune plays', async ({
  webKit,
}) => {
  const host = await startHost(folderOf('sample'));
  host.alter = (name, bytes) =>
    name === 'index.html'
      ? String(bytes).replace(
          '<title>',
          `<script>(${watchWakeLocks})()</script>$&`,
        )
      : after(name.endsWith('.mp3') ? DOWNLOAD_MS : 0, bytes);
  const answers = () => webKit.run(() => window.answers);
  try {
    await webKit.open(`${host.url}#/himno/45`);
    await expect.poll(answers, {timeout: 30000}).toEqual(['refused']);
    await webKit.tap('hymn.listen');
    await expect.poll(answers).toEqual(['refused', 'held']);
    await expect
      .poll(() => webKit.on('hymn.listen', button => button.textContent), {
        timeout: 30000,
      })
      .toContain('Pausa');
  } finally {
    host.stop();
  }
});
