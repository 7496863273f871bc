import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {sungOrder} from '../../../logic/hymnLayout.js';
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
    fs.mkdirSync(path.dirname(pathOf(name)), {recursive: true});
    fs.writeFileSync(pathOf(name), content);
    return pathOf(name);
  };
  const problemsOf = (name, content, options) =>
    failureOf(save(name, content), options).map(
      ({line, cause}) => `${line}: ${cause}`,
    );
  return {pathOf, save, problemsOf};
}

/** The problems that keep a source from importing. */
export function failureOf(source, options) {
  try {
    importBook(source, options);
  } catch (error) {
    if (!error.problems) {
      throw error;
    }
    return error.problems;
  }
  return [];
}

/** A hymn in brief: "a+b <X>" is a stanza of two lines, then a chorus. */
export const briefly = hymn =>
  sungOrder(hymn)
    .map(({kind, lines}) =>
      kind === 'chorus' ? `<${lines.join('+')}>` : lines.join('+'),
    )
    .join(' ');

export const causesOf = findings => findings.map(finding => finding.cause);

// Proofreading rightly doubts lyrics such as "a" and "X", which keep tests short.
const ABOUT_SHORTHAND = /one short word|"X" looks like|same first line, "."/;

/** An import's warnings, but for those that shorthand lyrics bring on. */
export const warningsOf = ({warnings}) =>
  warnings.filter(({cause}) => !ABOUT_SHORTHAND.test(cause));
