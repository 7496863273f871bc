import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {importBook} from '../../../tools/hymnal/importBook.js';

/** Gives each test of the calling file an empty folder, and ways to use it. */
export function scratchFolder() {
  let folder;
  beforeEach(() => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hymnal-'));
  });
  afterEach(() => fs.rmSync(folder, {recursive: true}));

  const pathOf = (name = '') => path.join(folder, name);
  const save = (name, content) => {
    fs.writeFileSync(pathOf(name), content);
    return pathOf(name);
  };
  const problemsOf = (name, content) => {
    try {
      importBook(save(name, content));
    } catch (error) {
      if (!error.problems) {
        throw error;
      }
      return error.problems.map(({line, cause}) => `${line}: ${cause}`);
    }
    return [];
  };
  return {pathOf, save, problemsOf};
}
