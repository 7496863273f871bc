// Values of the wrong type pass through unchanged, for validation to name.
import {isString} from '../../logic/shapes.js';

/** A stanza's typed number: "1)", "1.", "1.-", "1 - " or a "1" on its own. */
export const STANZA_NUMBER = /^(\d{1,2})(?:\)|\.-?(?!\d)| ?[-–—] |(?=\n|$))\s*/;

// An echo part is typed _(like this)__, at times over several lines or unclosed.
const ECHO_MARKUP = /(?<!_)_+(?=\()|(?<=\))_+/g;

// The end-of-file mark of DOS, soft hyphens, and spaces of no width.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\x1a\u00ad\u200b\u2060\ufeff]/g;

// A single plain space does not match, so most lines are not copied.
const ODD_SPACE = /\s{2,}|[^\S ]/g;

const ifText =
  change =>
  (value, ...rest) =>
    isString(value) ? change(value, ...rest) : value;

/** One line with composed accents and single spaces. */
export const cleanLine = ifText(text =>
  text.replace(INVISIBLE, '').normalize('NFC').replace(ODD_SPACE, ' ').trim(),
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

/** The same, without its own number. Any other number is part of the lyrics. */
export const cleanStanza = ifText((text, index) => {
  const lyrics = cleanLyrics(text);
  const [typed, number] = STANZA_NUMBER.exec(lyrics) ?? [];
  return Number(number) === index + 1 ? lyrics.slice(typed.length) : lyrics;
});
