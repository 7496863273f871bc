import fs from 'node:fs';
import path from 'node:path';

import {runCommand, userPath} from '../command.js';
import {IMPORTED_BOOK} from '../paths.cjs';
import {isReadOnly, writeJsonFiles} from './files.js';
import {importBook} from './importBook.js';
import {numbersBeside} from './numbering.js';
import {checkReplacement} from './replacedBook.js';
import {describeAll, refuse} from './report.js';
import {summaryOf} from './summary.js';

const USAGE = `Usage: npm run hymnal -- SOURCE [options]

  SOURCE           a text or JSON file, or a folder with a text, Markdown,
                   OpenLyrics or ChordPro file for each hymn
  --out FILE       write the book there instead of bundling it with the app
  --themes FILE    add themes, from lines such as "Navidad: 101-120, 305"
  --audio DIR      link each hymn to its recording there, such as 45.mp3
  --title TEXT     the book's title, for About
  --credits TEXT   the book's credits, for About
  --encoding NAME  of files with no byte-order mark (default: utf-8)
  --numbers FILE   where to keep the numbers given to unnumbered songs
                   (default: SOURCE.numbers.json)
  --renumber       go ahead even if a number would now name a different hymn
  --without NAME   go ahead without the replaced book's credits, themes or audio

docs/hymnbooks.md describes the formats.`;

const OPTIONS = {
  out: {type: 'string'},
  themes: {type: 'string'},
  audio: {type: 'string'},
  title: {type: 'string'},
  credits: {type: 'string'},
  encoding: {type: 'string'},
  numbers: {type: 'string'},
  renumber: {type: 'boolean'},
  without: {type: 'string', multiple: true},
  help: {type: 'boolean', short: 'h'},
};

// A book written elsewhere can take its numbers along. The bundled book cannot:
// git ignores it, and its numbers must outlive the clone.
function usualNumbersFile(source, out) {
  const beside = numbersBeside(source);
  return out && !fs.existsSync(beside) && isReadOnly(path.dirname(beside))
    ? path.join(path.dirname(out), path.basename(beside))
    : beside;
}

function importAndSave(source, values) {
  const {title, credits} = values;
  const [themes, audio] = [values.themes, values.audio].map(userPath);
  const namedOut = userPath(values.out);
  const out = namedOut ?? IMPORTED_BOOK;
  const numbers =
    userPath(values.numbers) ?? usualNumbersFile(source, namedOut);
  if ([source, themes, numbers].includes(out)) {
    refuse({file: out}, 'the book would replace its own source');
  }

  const about = {...(title && {title}), ...(credits && {credits})};
  const result = importBook(source, {...values, about, themes, audio, numbers});
  const {book, warnings, numbersToSave} = result;
  checkReplacement(out, book, values);
  if (numbersToSave && isReadOnly(path.dirname(numbers))) {
    refuse(
      {file: numbers},
      'this folder is read-only; keep the numbers elsewhere with --numbers FILE',
    );
  }
  // With a listener, Ctrl+C lets the writing end, and so leaves no draft.
  ['SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, () => {}));
  // The numbers go first: a book must never hold one that is not on file.
  writeJsonFiles([
    ...(numbersToSave ? [[numbers, numbersToSave]] : []),
    [out, book],
  ]);

  if (warnings.length > 0) {
    console.warn(`Worth checking:\n${describeAll(warnings)}\n`);
  }
  console.log(`${summaryOf(result)}\nWritten to ${out}`);
  if (numbersToSave) {
    console.log(
      `Keep ${numbers}: with it, later imports move no number (see --numbers).`,
    );
  }
}

function main(values, sources) {
  if (values.help) {
    console.log(USAGE);
  } else if (
    sources.length !== 1 ||
    [...sources, ...Object.values(values)].includes('')
  ) {
    throw new Error(USAGE);
  } else {
    importAndSave(userPath(sources[0]), values);
  }
}

runCommand(OPTIONS, main, {allowPositionals: true});
