// A list that a hymn can be opened from has a name, which history stores:
// 'favorites', 'collection:ID' or 'theme:ID'.
import {getThemes} from '../hymnal/book';
import {selectCollection} from './collections';
import {selectFavoriteNumbers} from './favorites';

const NONE = [];

/** Gives a selector of the hymns that the list named `list` has now. */
export function listSelector(list) {
  const [kind, id] = list.split(/:(.*)/);
  if (kind === 'favorites') {
    return selectFavoriteNumbers;
  }
  if (kind === 'collection') {
    return state => selectCollection(state, id)?.hymnNumbers ?? NONE;
  }
  const theme = getThemes().find(each => each.id === id);
  return () => theme?.hymnNumbers ?? NONE;
}
