import {memoize, once} from 'es-toolkit/function';

import {createSearch} from '../../logic/search/search';
import {readWordIndex} from '../../logic/search/wordIndex';
import {getHeadingsText, hymnNumbers} from './book';
import {loadWordIndexText} from './texts';

const bookSearch = once(() => createSearch(hymnNumbers, getHeadingsText()));

export const searchHymns = (query, wordIndex) => bookSearch()(query, wordIndex);

/** Resolves to the index, or to null if a browser cannot fetch it just now. */
export const loadWordIndex = memoize(() =>
  loadWordIndexText()
    .then(readWordIndex)
    .catch(() => {
      loadWordIndex.cache.clear();
      return null;
    }),
);
