// The words and numerals with which people announce a part of a hymn.
import {fold} from '../../../logic/fold.js';
import {isRepeat} from './directions.js';

const UNITS = ['', ...'i ii iii iv v vi vii viii ix'.split(' ')];
const ROMAN = [...UNITS, ...UNITS.map(units => `x${units}`)];
const ORDINALS = 'primer segund tercer cuart quint sext septim octav'.split(
  ' ',
);

const NAMES = {
  chorus: 'coro|c o r o|estribillo|chorus|refrain',
  stanza: 'estrofa|verso|verse|stanza',
  other:
    'puente|bridge|pre ?coro|pre ?chorus|intro|interludio|outro|ending|coda',
};

const WHICH = `(?:\\d[a-z]{0,3}|(?:${ORDINALS.join('|')}|ultim)[ao]?|last|final)`;

// Folded, as in "se repite el coro", "2da estrofa" or "coro para la estrofa 3".
const LABEL = new RegExp(
  [
    '^(?:al |(?:repetir|(?:se )?repite|repeat) (?:el )?)?',
    `(?:${WHICH} )?`,
    `(?:${Object.entries(NAMES)
      .map(([kind, names]) => `(?<${kind}>${names})`)
      .join('|')})`,
    `(?: ?\\d+| (?<roman>${UNITS.join('|')})| (?<letter>[ab])| final| ultimo| opcional| optativ[ao]| alternativ[ao]`,
    `|(?<stanzaMeant>(?: para| del?| tras| despues del?)?(?: las?| el)?(?: ${WHICH}| y)* (?:estrofas?|verso)(?: ${WHICH}| y)*))?$`,
  ].join(''),
);

// "Coro: words", "(Coro) words", "Coro.- words", "CORO Words" or "Coro (lento)".
const WITH_WORDS = [
  /^([^:]*):(.*)$/,
  /^([([][^)\]]*[)\]]) (.*)$/,
  /^(\P{Ll}.*?)(?:\.-|\. | [-–—] )(.*)$/u,
  /^(CORO|ESTRIBILLO) (.*\p{Ll}.*?):?$/u,
  /^(.+?) ?(\([^()]*\)|x ?\d|\d ?(?:x|veces)|\bbis)[)\]:.]*$/i,
];

const LONGEST_LABEL = 50;

/** The value of a Roman numeral up to XIX. Any other text gives undefined. */
export const romanNumber = (text = '') =>
  Math.max(ROMAN.indexOf(text.toLowerCase()), 0) || undefined;

function readLabel(head, rest) {
  // Lyrics that wrap can leave "coro." or "Coro," on a line of its own.
  if (head.length > LONGEST_LABEL || /^\p{Ll}.*[.;!]$|,$|^\//u.test(head)) {
    return undefined;
  }
  const words = fold(head);
  const found = LABEL.exec(words)?.groups;
  // Only a chorus can be recalled, so "Repetir estrofa 1" is a direction.
  if (!found || (!found.chorus && isRepeat(head))) {
    return undefined;
  }
  const kind = Object.keys(NAMES).find(name => found[name]);
  const number =
    Number(words.match(found.stanzaMeant ? /\d+/ : /\d+(?=\D*$)/)) ||
    ORDINALS.findIndex(ordinal => words.includes(ordinal)) + 1 ||
    romanNumber(found.roman) ||
    {a: 1, b: 2}[found.letter];
  return {
    kind,
    number: kind === 'other' ? undefined : number,
    forStanza: found.stanzaMeant && number,
    isFinal: /ultim|last|final/.test(words),
    ...(isRepeat(rest) || /^\([^()]*\)$/.test(rest)
      ? {direction: rest}
      : {rest: fold(rest) && rest}),
  };
}

/**
 * What a line such as "CORO (bis)", "[Estrofa 2]" or "Coro: text" opens, as
 * `{kind, number, forStanza, isFinal}`, with a `direction` or the `rest` of its
 * words. Any other line gives undefined.
 */
export function labelOf(text) {
  const splits = WITH_WORDS.map(form => form.exec(text)).filter(Boolean);
  return [
    !text.includes(':') && readLabel(text, ''),
    ...splits.map(([, head, rest]) => readLabel(head, rest.trim())),
  ].find(Boolean);
}

const LETTERS = {v: 'Estrofa', c: 'Coro', b: 'Puente', p: 'Precoro'};

/** A part's short name, such as "v1" or "[C]", as a label. Other text stays. */
export const spelledOut = name =>
  name.replace(/(?<=^\[?)[vcbp](?=\d*\]?$)/i, letter => LETTERS[fold(letter)]);

/** The kind of part that a name such as "2", "v2" or "Coro" gives, if any. */
export function kindNamed(name) {
  const {kind, rest} = labelOf(spelledOut(name)) ?? {};
  return /^0?[1-9]\d*\W?$/.test(name) || romanNumber(name)
    ? 'stanza'
    : !rest && kind;
}
