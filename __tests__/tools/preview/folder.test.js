import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {writeBuild} from '../../../tools/preview/folder.js';

test("a rebuild removes the last build's files, and nobody else's", () => {
  const out = fs.mkdtempSync(path.join(os.tmpdir(), 'hymnal-out-'));
  const listing = folder =>
    fs.readdirSync(path.join(out, folder)).filter(name => name[0] !== '.');
  writeBuild(out, {
    'app.1.js': 'a',
    'sw.js': 'b',
    'audio/1.mp3': 'c',
    'audio/2.mp3': 'd',
    'gone.txt': 'e',
  });
  fs.writeFileSync(path.join(out, 'CNAME'), 'added');
  fs.writeFileSync(path.join(out, 'audio/2.mp3'), 'replaced');
  fs.rmSync(path.join(out, 'gone.txt'));

  writeBuild(out, {'app.2.js': 'f', 'sw.js': 'b'});
  expect(listing('.')).toEqual(['CNAME', 'app.2.js', 'audio', 'sw.js']);
  expect(listing('audio')).toEqual(['2.mp3']);
  fs.rmSync(out, {recursive: true});
});
