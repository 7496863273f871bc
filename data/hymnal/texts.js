import {textGroups, textsPerGroup, wordIndexText} from 'bundled-book';

/** One of the book's texts, in the order of tools/book/pack.js. */
export const textAt = index =>
  textGroups[Math.floor(index / textsPerGroup)]()[index % textsPerGroup];

export const loadWordIndexText = async () => wordIndexText();
