// The words with which people announce a part of a hymn.
import {fold} from '../../../logic/fold.js';

const ROMAN = 'i ii iii iv v vi vii viii ix'.split(' ');
const ORDINALS = 'primer segund tercer cuart quint sext septim octav'.split(
  ' ',
);

const NAMES = {
  chorus: 'coro|c o r o|estribillo|chorus|refrain',
  stanza: 'estrofa|verso|verse|stanza',
  other:
    'puente|bridge|pre ?coro|pre ?chorus|intro|interludio|outro|ending|coda',
};

// Folded, as in "se repite el coro", "2da estrofa" or "coro ii".
const LABEL = new RegExp(
  [
    '^(?:al |(?:repetir|(?:se )?repite|repeat) (?:el )?)?',
    `(?:(?:(?<digit>\\d)[a-z]{0,3}|(?<ordinal>${ORDINALS.join('|')})[ao]?|ultim[ao]|last|final) )?`,
    `(?:${Object.entries(NAMES)
      .map(([kind, names]) => `(?<${kind}>${names})`)
      .join('|')})`,
    `(?: ?(?<digits>\\d+)| (?<roman>${ROMAN.join('|')})| final)?$`,
  ].join(''),
);

// Spares most lines the folding.
const HAS_NAME = new RegExp(`${Object.values(NAMES).join('|')}|^pre`, 'i');

// "Coro: words", "(Coro) words", "Coro.- words" or "CORO Words".
const WITH_WORDS = [
  /^([^:]*):(.*)$/,
  /^([([][^)\]]*[)\]]) (.*)$/,
  /^(\P{Ll}.*?)(?:\.-|\. | [-–—] )(.*)$/u,
  /^(CORO|ESTRIBILLO) (.*\p{Ll}.*)$/u,
];

const LONGEST_LABEL = 30;
const TIMES = / ?\(?(x ?\d|\d ?(x|veces)|\bbis)\)?$/i;

/** The value of a Roman numeral up to IX. Any other text gives undefined. */
export const romanNumber = text =>
  ROMAN.indexOf(text?.toLowerCase()) + 1 || undefined;

function readLabel(head, rest) {
  // Lyrics that wrap can leave "coro." or "Coro," on a line of its own.
  if (head.length > LONGEST_LABEL || /^\p{Ll}.*[.;!]$|,$|^\//u.test(head)) {
    return undefined;
  }
  const words = fold(head.replace(TIMES, ''));
  const found = LABEL.exec(words)?.groups;
  if (!found) {
    return undefined;
  }
  const kind = Object.keys(NAMES).find(name => found[name]);
  const number =
    Number(found.digits ?? found.digit) ||
    ORDINALS.indexOf(found.ordinal) + 1 ||
    romanNumber(found.roman);
  const times =
    TIMES.exec(head)?.[0] ?? (TIMES.exec(rest)?.index === 0 && rest);
  return {
    kind,
    number: kind === 'other' ? undefined : number,
    isFinal: /ultim|last|final/.test(words),
    times,
    rest: rest === times || !fold(rest) ? '' : rest,
  };
}

/**
 * What a line such as "CORO", "[Estrofa 2]" or "Coro: text" opens, as
 * `{kind, number, isFinal, times, rest}`. Any other line gives undefined.
 */
export function labelOf(text) {
  if (!HAS_NAME.test(text)) {
    return undefined;
  }
  const splits = WITH_WORDS.map(form => form.exec(text)).filter(Boolean);
  return [
    !text.includes(':') && readLabel(text, ''),
    ...splits.map(([, head, rest]) => readLabel(head, rest.trim())),
  ].find(Boolean);
}
