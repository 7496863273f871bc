import {texts, wordIndex} from 'bundled-book';

/** One of the book's texts, in the order of tools/book/pack.js. */
export const textAt = index => texts[index];

export const loadWordIndexText = async () => wordIndex;
