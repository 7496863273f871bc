import {bookProblems} from '../../logic/bookValidation.js';
import {chosenBook} from '../book/bundled.js';
import {runCommand, userPath} from '../command.js';
import {buildPreview} from './build.js';

const OPTIONS = {out: {type: 'string'}, hymnal: {type: 'string'}};

runCommand(OPTIONS, async ({out, hymnal}) => {
  if (!out) {
    throw new Error(
      'Usage: npm run preview:build -- --out DIR [--hymnal FILE]',
    );
  }
  const book = chosenBook(userPath(hymnal));
  const [problem] = bookProblems(book);
  if (problem) {
    throw new Error(
      `Nothing was written, since the app would refuse this book: ${problem}. Import it again with "npm run hymnal".`,
    );
  }
  await buildPreview({out: userPath(out), book});
  console.log(`Wrote the preview to ${userPath(out)}`);
});
