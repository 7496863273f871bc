// Builds the preview that the npm package carries, always with the sample book.
import fs from 'node:fs';

import {A_DEV_PACKAGE, PACKAGED_PREVIEW} from '../paths.cjs';

// An install from git runs no script but `prepare`. So do `npm ci` and an install
// with `--omit=dev`, which make no package and may lack the tools imported here.
if (process.env.npm_command !== 'ci' && fs.existsSync(A_DEV_PACKAGE)) {
  const {sampleBook} = await import('../book/sample.js');
  const {buildPreview} = await import('../preview/build.js');
  fs.rmSync(PACKAGED_PREVIEW, {force: true, recursive: true});
  await buildPreview({
    out: PACKAGED_PREVIEW,
    book: sampleBook(),
    isLocal: true,
  });
}
