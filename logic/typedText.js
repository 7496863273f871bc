// White space, controls, and the joiners, marks and fillers that draw nothing.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex, no-misleading-character-class
  /^[\s\0-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\u{e0000}-\u{e0fff}]*$/u;

export const looksEmpty = text => INVISIBLE.test(text);

/** At most `length` characters of `text`, never ending in half an emoji. */
export const startOf = (text, length) =>
  text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
