import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {buildPreview} from '../../tools/preview/build.js';
import {serveFolder} from '../../tools/preview/server.js';
import {BOOKS} from './books.js';

/**
 * Builds and serves a preview of each book, or of those named in E2E_BOOKS, and
 * tells the tests where. Each is in a sub-folder, as it may be on a real host.
 */
export default async function servePreviews() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hymnal-e2e-'));
  const server = await serveFolder(folder);
  for (const name of process.env.E2E_BOOKS?.split(',') ?? Object.keys(BOOKS)) {
    const out = path.join(folder, name);
    await buildPreview({out, book: BOOKS[name]()});
    // A page of the same site, from which a test fills storage.
    fs.writeFileSync(path.join(out, 'blank.html'), '');
    process.env[`PREVIEW_URL_${name}`] = `${server.url}${name}/`;
    process.env[`PREVIEW_FOLDER_${name}`] = out;
  }
  return () => {
    server.close();
    fs.rmSync(folder, {recursive: true});
  };
}
