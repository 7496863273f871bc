import {address, offsets} from 'bundled-book';

const decoder = new TextDecoder();
let bytes;

/** The preview loads the whole book once, before it starts. */
export async function loadTexts() {
  const response = await fetch(address);
  bytes = new Uint8Array(await response.arrayBuffer());
}

export const textAt = index =>
  decoder.decode(bytes.subarray(offsets[index], offsets[index + 1]));
