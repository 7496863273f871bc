import {hymnProblems, outlineProblems} from '../../logic/bookValidation';
import {aboutBook, getThemes, hymnAt, hymnNumbers} from './book';

const HYMNS_PER_STEP = 100;

/** Validates the bundled book a step at a time, yielding whether each passed. */
export function* checkBookInSteps() {
  const outline = {about: aboutBook, numbers: hymnNumbers, themes: getThemes()};
  yield outlineProblems(outline).length === 0;
  for (let start = 0; start < hymnNumbers.length; start += HYMNS_PER_STEP) {
    yield hymnNumbers
      .slice(start, start + HYMNS_PER_STEP)
      .every((_, offset) => hymnProblems(hymnAt(start + offset)).length === 0);
  }
}

export const isBookSound = () => [...checkBookInSteps()].every(Boolean);
