// Gradle and Xcode run this before they bundle a release.
import {bookProblems} from '../../logic/bookValidation.js';
import {chosenBook} from '../book/bundled.js';
import {ROOT} from '../paths.cjs';

const MOST_PROBLEMS_SHOWN = 10;

function checkBook(book) {
  const problems = bookProblems(book);
  if (problems.length > 0) {
    const shown = problems.slice(0, MOST_PROBLEMS_SHOWN);
    const more = problems.length - shown.length;
    throw new Error(
      [
        'The app would refuse this hymnbook. Import it again with "npm run hymnal".',
        ...shown,
        ...(more > 0 ? [`and ${more} more`] : []),
      ].join('\n  '),
    );
  }
  if (book.about.sample && process.env.HYMNAL_ALLOW_SAMPLE !== '1') {
    throw new Error(
      'This release would carry the sample hymnbook. Import the real one with "npm run hymnal", or set HYMNAL_ALLOW_SAMPLE=1.',
    );
  }
}

try {
  // Metro runs from here, so a relative HYMNAL_BOOK is the same file for both.
  process.chdir(ROOT);
  const book = chosenBook();
  checkBook(book);
  console.log(`Hymnbook: ${book.about.title}, ${book.hymns.length} hymns`);
} catch (error) {
  // Xcode lists only lines that start this way among a build's errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
