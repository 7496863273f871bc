// An address is a fragment, so that any static host serves it with no rules. The
// plain view reads addresses too, so this file calls only what ES5 has.
import {MOST_HYMNS} from './collections.js';

export const hymnAddress = number => `#/himno/${number}`;

/** The number in an address such as `#/himno/45`, or null. */
export function hymnInAddress(address) {
  // A message's full stop or bracket can stick to the end of a link.
  const match = /^#\/himno\/(\d+)/i.exec(address);
  return match && Number(match[1]);
}

const HALF_AN_EMOJI = /[\ud800-\udfff]/gu;

// Chat apps end a link at some of these, and take others for bold or italics.
const encodeName = name =>
  encodeURIComponent(name.replace(HALF_AN_EMOJI, '')).replace(
    /[!'()*._~]/g,
    mark => `%${mark.charCodeAt(0).toString(16)}`,
  );

/** It ends in a word, so that a link cut from 285 to 28 is seen to be cut. */
export const listAddress = ({name, hymnNumbers}) =>
  `#/lista/${encodeName(name)}/${hymnNumbers.join('-')}/fin`;

// Cut even within its first word, it is still known for a list's.
export const isListAddress = address => /^#\/l/i.test(address);

const WHOLE_LIST = /^#\/lista\/(.*)\/(\d{1,15}(?:-\d{1,15})*)\/fin/i;

/** The `{name, hymnNumbers}` in a list's address, or the phrase of its `problem`. */
export function listInAddress(address) {
  try {
    const match = WHOLE_LIST.exec(address);
    const numbers = match[2].split('-').map(Number);
    return numbers.length > MOST_HYMNS
      ? {problem: 'link.tooLong'}
      : {
          name: decodeURIComponent(match[1]),
          hymnNumbers: numbers.filter(
            (each, at) => numbers.indexOf(each) === at,
          ),
        };
  } catch {
    return {problem: 'link.cut'};
  }
}
