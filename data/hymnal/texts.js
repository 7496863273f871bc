import {leaves, textsPerLeaf} from 'bundled-book';

/** One of the book's texts, in the order of tools/book/pack.js. */
export const textAt = index =>
  leaves[Math.floor(index / textsPerLeaf)]()[index % textsPerLeaf];
