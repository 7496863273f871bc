// Builds the preview that the npm package carries, always with the sample book.
import fs from 'node:fs';

import {sampleBook} from '../book/sample.js';
import {PACKAGED_PREVIEW} from '../paths.cjs';
import {buildPreview} from '../preview/build.js';

// An install from git runs no script but `prepare`. So does `npm ci`, which
// makes no package.
if (process.env.npm_command !== 'ci') {
  fs.rmSync(PACKAGED_PREVIEW, {force: true, recursive: true});
  await buildPreview({
    out: PACKAGED_PREVIEW,
    book: sampleBook(),
    isLocal: true,
  });
}
