import fs from 'node:fs';
import path from 'node:path';

import {ROOT} from './paths.cjs';

const HTTPS = /^https:\/\/\S+$/;
const LOOPBACK = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/\S*)?$/;

export function appSettings() {
  const settings = JSON.parse(fs.readFileSync(path.join(ROOT, 'app.json')));
  const address = settings.webAddress ?? null;
  // Links are this address with a fragment added, so it may have none itself.
  if (address !== null && (!HTTPS.test(address) || address.includes('#'))) {
    throw new Error(
      `app.json: webAddress must be null, or an https:// address with no "#", such as "https://example.org/himnario/", not "${address}".`,
    );
  }
  return settings;
}

/**
 * Phones refuse plain HTTP, and browsers allow it only on loopback. To a reader,
 * a refused address would look like a lost connection for ever.
 */
export function checkAudioBase(audioBase, platform) {
  const isAllowed =
    HTTPS.test(audioBase) || (platform === 'web' && LOOPBACK.test(audioBase));
  if (audioBase && !isAllowed) {
    throw new Error(
      `app.json: audioBase must be an https:// address or null, not "${audioBase}". Only a browser build may use http://, and only on loopback.`,
    );
  }
}
