import {getHymn} from '../hymnal/book';
import {noticeShown} from './notice';

/** Names the hymn that was taken from a list, and offers `undo`. */
export const removalShown = (number, undo) =>
  noticeShown({
    phrase: 'hymnRemoved',
    values: {number, title: getHymn(number).title},
    undo,
  });
