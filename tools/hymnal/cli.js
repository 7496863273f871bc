import {parseArgs} from 'node:util';

import {userPath} from '../command.js';
import {IMPORTED_BOOK} from '../paths.cjs';
import {writeBook} from './files.js';
import {importBook} from './importBook.js';
import {describeAll, ImportFailure} from './report.js';
import {summaryOf} from './summary.js';

const USAGE = `Usage: npm run hymnal -- SOURCE [--out FILE]

  SOURCE      a hymnbook as plain text or JSON (see docs/hymnbooks.md)
  --out FILE  write the book there instead of bundling it with the app`;

const OPTIONS = {
  out: {type: 'string'},
  audio: {type: 'string'},
  help: {type: 'boolean', short: 'h'},
};

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

function run() {
  const {values, positionals} = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (values.help) {
    return console.log(USAGE);
  }
  if (positionals.length !== 1) {
    return fail(USAGE);
  }
  const source = userPath(positionals[0]);
  const out = values.out === undefined ? IMPORTED_BOOK : userPath(values.out);
  if (out === source) {
    return fail(`${source}: the book would replace its own source`);
  }

  const {book, warnings} = importBook(source, {audio: userPath(values.audio)});
  writeBook(out, book);
  if (warnings.length > 0) {
    console.warn(`Worth checking:\n${describeAll(warnings)}\n`);
  }
  console.log(`${summaryOf(book)}\nWritten to ${out}`);
}

try {
  run();
} catch (error) {
  if (error instanceof ImportFailure) {
    fail(`${error.message}\n\nNothing was imported.`);
  } else if (error.code?.startsWith('ERR_PARSE_ARGS')) {
    fail(`${error.message}\n\n${USAGE}`);
  } else {
    throw error;
  }
}
