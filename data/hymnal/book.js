// `bundled-book` is made at build time by tools/book/pack.js.
import {about, hash, numbers} from 'bundled-book';

import {dailyHymnNumber} from '../../logic/dailyHymn';
import {firstAtLeast} from '../../logic/sortedNumbers';
import {textAt} from './texts';

const [HEADINGS, THEMES, FIRST_HYMN] = [0, 1, 2];

export const aboutBook = about;
export const bookHash = hash;
export const hymnNumbers = numbers;
export const getHeadingsText = () => textAt(HEADINGS);
export const getThemes = () => JSON.parse(textAt(THEMES));

export const hasHymn = number =>
  number !== undefined && numbers[firstAtLeast(numbers, number)] === number;

export const hymnAt = position => JSON.parse(textAt(FIRST_HYMN + position));

/** A fresh copy of a Hymn record, or undefined if the book lacks that number. */
export const getHymn = number =>
  hasHymn(number) ? hymnAt(firstAtLeast(numbers, number)) : undefined;

export const hymnOfTheDay = date => getHymn(dailyHymnNumber(numbers, date));
