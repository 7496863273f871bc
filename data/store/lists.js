// A list that a hymn can be opened from has a name, which history stores:
// 'favorites', 'collection:ID', 'theme:ID' or 'link:ADDRESS'.
import {listInAddress} from '../../logic/addresses';
import {LONGEST_NAME} from '../../logic/collections';
import {say} from '../../logic/localization';
import {looksEmpty, startOf} from '../../logic/typedText';
import {getThemes, hasHymn} from '../hymnal/book';
import {selectCollection} from './collections';
import {selectFavoriteNumbers} from './favorites';

const NONE = [];

const kindAndID = list => list.split(/:(.*)/);

function linkedList(address) {
  const {name = '', hymnNumbers: numbers = []} = listInAddress(address);
  return {
    name: looksEmpty(name)
      ? say('collections.unnamed')
      : startOf(name.replace(/\s+/g, ' ').trim(), LONGEST_NAME),
    hymnNumbers: numbers.filter(hasHymn),
    missing: numbers.filter(number => !hasHymn(number)),
  };
}

/**
 * A list that the user cannot change, as `{name, hymnNumbers}`. A link's also has
 * the numbers that are `missing` from the book.
 */
export function fixedList(list) {
  const [kind, id] = kindAndID(list);
  return kind === 'link'
    ? linkedList(id)
    : getThemes().find(theme => theme.id === id);
}

/** Gives a selector of the hymns that the list named `list` has now, if any. */
export function listSelector(list = '') {
  const [kind, id] = kindAndID(list);
  if (kind === 'favorites') {
    return selectFavoriteNumbers;
  }
  if (kind === 'collection') {
    return state => selectCollection(state, id)?.hymnNumbers ?? NONE;
  }
  const numbers = (list && fixedList(list)?.hymnNumbers) || NONE;
  return () => numbers;
}
