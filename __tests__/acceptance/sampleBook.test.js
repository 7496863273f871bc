import {readingChecks} from './readingChecks';

describe('on the sample book', readingChecks);
