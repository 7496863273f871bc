// `bundled-book` is made at build time by tools/book/pack.js.
import {about, hash, numbers} from 'bundled-book';

import {dailyHymnNumber} from '../../logic/dailyHymn';
import {createSearch} from '../../logic/search';
import {firstAtLeast} from '../../logic/sortedNumbers';
import {textAt} from './texts';

const [SEARCHABLE, THEMES, FIRST_HYMN] = [0, 1, 2];

export const aboutBook = about;
export const bookHash = hash;
export const hymnNumbers = numbers;
export const getThemes = () => JSON.parse(textAt(THEMES));

export const hasHymn = number =>
  number !== undefined && numbers[firstAtLeast(numbers, number)] === number;

export const hymnAt = position => JSON.parse(textAt(FIRST_HYMN + position));

/** A fresh copy of the Hymn record for a number that the book has. */
export const getHymn = number => hymnAt(firstAtLeast(numbers, number));

export const hymnOfTheDay = date => getHymn(dailyHymnNumber(numbers, date));

let search;

export function searchHymns(query) {
  search ??= createSearch(numbers, textAt(SEARCHABLE));
  return search(query);
}
