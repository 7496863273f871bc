import {offsets, wordIndexFile} from 'bundled-book';

import {fetchBuiltFile} from '../../device/builtFiles.web';

const decoder = new TextDecoder();
let bytes;

/** Waits for the whole book, which the preview's page has begun to fetch. */
export async function loadTexts() {
  bytes = new Uint8Array(await window.bookBytes);
}

export const textAt = index =>
  decoder.decode(bytes.subarray(offsets[index], offsets[index + 1]));

export const loadWordIndexText = async () =>
  (await fetchBuiltFile(wordIndexFile)).text();
