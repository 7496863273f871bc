// `bundled-book` is made at build time by tools/book/pack.js.
import {
  about,
  hash,
  hymnsPerLeaf,
  leaves,
  numbers,
  searchable,
  themes,
} from 'bundled-book';

import {dailyHymnNumber} from '../../logic/dailyHymn';
import {createSearch} from '../../logic/search';
import {firstAtLeast} from '../../logic/sortedNumbers';

export const aboutBook = about;
export const bookHash = hash;
export const hymnNumbers = numbers;
export const getThemes = themes;

export const hasHymn = number =>
  number !== undefined && numbers[firstAtLeast(numbers, number)] === number;

export function hymnAt(position) {
  const leaf = leaves[Math.floor(position / hymnsPerLeaf)]();
  return JSON.parse(leaf[position % hymnsPerLeaf]);
}

/** A fresh copy of the Hymn record for a number that the book has. */
export const getHymn = number => hymnAt(firstAtLeast(numbers, number));

export const hymnOfTheDay = date => getHymn(dailyHymnNumber(numbers, date));

let search;

export function searchHymns(query) {
  search ??= createSearch(numbers, searchable());
  return search(query);
}
