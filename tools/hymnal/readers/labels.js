// The words with which people announce a part of a hymn.
import {fold} from '../../../logic/fold.js';

const LABELS = [
  [
    'chorus',
    /^(al |repetir (el )?|ultimo |last |final )?(coro|estribillo|chorus|refrain)( ?\d+| final)?$/,
  ],
  ['stanza', /^(estrofa|verso|verse|stanza)( ?\d+)?$/],
  [
    'other',
    /^(puente|bridge|pre ?coro|pre ?chorus|intro|interludio|outro|ending|coda)( ?\d+)?$/,
  ],
];

const LONGEST_LABEL = 30;
const TIMES = / ?\(?(x ?\d|\d ?(x|veces)|\bbis)\)?$/i;

/**
 * What a line such as "CORO", "[Estrofa 2]" or "Coro: text" opens, as
 * `{kind, number, isFinal, times, rest}`. Any other line gives undefined.
 */
export function labelOf(text) {
  const [head] = text.split(':', 1);
  // Lyrics that wrap can leave "coro." or "Coro," on a line of its own.
  if (head.length > LONGEST_LABEL || /^\p{Ll}.*[.;!]$|,$|^\//u.test(head)) {
    return undefined;
  }
  const rest = text.slice(head.length + 1).trim();
  const times =
    TIMES.exec(head)?.[0] ?? (TIMES.exec(rest)?.index === 0 && rest);
  const words = fold(head.replace(TIMES, ''));
  const [kind] = LABELS.find(([, pattern]) => pattern.test(words)) ?? [];
  const [digits] = (kind !== 'other' && /\d+/.exec(words)) || [];
  return (
    kind && {
      kind,
      number: digits && Number(digits),
      isFinal: /ultimo|last|final/.test(words),
      times,
      rest: rest === times || !fold(rest) ? '' : rest,
    }
  );
}
