// An address is a fragment, so that any static host serves it with no rules. The
// plain view reads addresses too, so this file calls only what ES5 has.

export const hymnAddress = number => `#/himno/${number}`;

/** The number in an address such as `#/himno/45`, or null. */
export function hymnInAddress(address) {
  // A message's full stop or bracket can stick to the end of a link.
  const match = /^#\/himno\/(\d+)/i.exec(address);
  return match && Number(match[1]);
}

// Chat apps end a link at some of these, and take others for bold or italics.
const encodeName = name =>
  encodeURIComponent(name).replace(
    /[!'()*._~]/g,
    mark => `%${mark.charCodeAt(0).toString(16)}`,
  );

/** It ends in a word, so that a link cut from 285 to 28 is seen to be cut. */
export const listAddress = ({name, hymnNumbers}) =>
  `#/lista/${encodeName(name)}/${hymnNumbers.join('-')}/fin`;

// Cut even within its first word, it is still known for a list's.
export const isListAddress = address => /^#\/l/i.test(address);

/** The `{name, hymnNumbers}` in a list's address, or null if it is not whole. */
export function listInAddress(address) {
  const match = /^#\/lista\/(.*)\/(\d[\d-]*)\/fin/i.exec(address);
  try {
    return {
      name: decodeURIComponent(match[1]),
      hymnNumbers: match[2].split('-').map(Number),
    };
  } catch {
    return null;
  }
}
