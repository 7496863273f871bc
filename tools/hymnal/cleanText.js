// Values of the wrong type pass through unchanged, for validation to name.
import {isString} from '../../logic/shapes.js';

/** A stanza's typed number: "1)", "1." or "1.-". */
export const STANZA_NUMBER = /^(\d{1,2})(?:\)|\.-?(?!\d))\s*/;

// An echo part is typed _(like this)__, at times over several lines or unclosed.
const ECHO_MARKUP = /_+(?=\()|(?<=\))_+/g;

const ifText = change => value => (isString(value) ? change(value) : value);

/** One line with composed accents and single spaces. */
export const cleanLine = ifText(text =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim(),
);

/** A stanza or chorus without its number, its markup or empty lines. */
export const cleanLyrics = ifText(text =>
  text
    .trim()
    .replace(STANZA_NUMBER, '')
    .replace(ECHO_MARKUP, '')
    .split('\n')
    .map(cleanLine)
    .filter(Boolean)
    .join('\n'),
);
