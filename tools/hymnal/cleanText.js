// Values of the wrong type pass through unchanged, for validation to name.
import {isString} from '../../logic/shapes.js';

// An echo part is typed _(like this)__, at times over several lines or unclosed.
const ECHO_MARKUP = /(?<!_)_+(?=\()|(?<=\))_+/g;

// The end-of-file mark of DOS, soft hyphens, and spaces of no width.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\x1a\u00ad\u200b\u2060\ufeff]/g;

const ifText = change => value => (isString(value) ? change(value) : value);

/** One line with composed accents and single spaces. */
export const cleanLine = ifText(text =>
  text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim(),
);

/** A stanza or chorus without its markup or empty lines. */
export const cleanLyrics = ifText(text =>
  text
    .replace(ECHO_MARKUP, '')
    .split('\n')
    .map(cleanLine)
    .filter(Boolean)
    .join('\n'),
);
