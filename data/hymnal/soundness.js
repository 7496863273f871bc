import {hymnProblems, outlineProblems} from '../../logic/bookValidation';
import {aboutBook, getThemes, hymnAt, hymnNumbers} from './book';

const HYMNS_PER_STEP = 100;

/** Text that does not parse fails like any other problem. */
function passes(findProblems) {
  try {
    return findProblems().length === 0;
  } catch {
    return false;
  }
}

/** Validates the bundled book a step at a time, yielding whether each passed. */
export function* checkBookInSteps() {
  yield passes(() =>
    outlineProblems({
      about: aboutBook,
      numbers: hymnNumbers,
      themes: getThemes(),
    }),
  );
  for (let start = 0; start < hymnNumbers.length; start += HYMNS_PER_STEP) {
    yield hymnNumbers
      .slice(start, start + HYMNS_PER_STEP)
      .every((_, offset) => passes(() => hymnProblems(hymnAt(start + offset))));
  }
}

export const isBookSound = () => [...checkBookInSteps()].every(Boolean);
