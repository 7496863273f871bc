import path from 'node:path';

import {chosenBook} from '../book/bundled.js';
import {runCommand} from '../command.js';
import {BUILD} from '../paths.cjs';
import {buildPreview} from './build.js';
import {announcePreview, PORT_OPTION} from './server.js';

runCommand(PORT_OPTION, async ({port}) => {
  const out = path.join(BUILD, 'preview');
  const book = chosenBook();
  console.log(`Building the preview of "${book.about?.title}"…`);
  await buildPreview({out, book, isLocal: true});
  await announcePreview(out, port);
});
