import {createSearch} from '../../logic/search/search';
import {readWordIndex} from '../../logic/search/wordIndex';
import {getHeadingsText, hymnNumbers} from './book';
import {loadWordIndexText} from './texts';

let search;
let loading;

export function searchHymns(query, wordIndex) {
  search ??= createSearch(hymnNumbers, getHeadingsText());
  return search(query, wordIndex);
}

/** Resolves to the index, or to null if a browser cannot fetch it just now. */
export function loadWordIndex() {
  loading ??= loadWordIndexText()
    .then(readWordIndex)
    .catch(() => (loading = null));
  return loading;
}
