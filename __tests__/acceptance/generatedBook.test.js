import {readingChecks} from './readingChecks';

jest.mock('bundled-book', () =>
  require('../../jest/books').packed(
    require('../../tools/book/generate').generateBook(650),
  ),
);

describe('on a generated book of 650 hymns', readingChecks);
