// Lines that tell how to sing. The app shows whatever is in brackets quietly.
import {fold} from '../../../logic/fold.js';

const ASIDE = /^(\([^()]*\)|\[[^[\]]*\])[.:,;]?$/;

// These are matched against a whole folded line.
const TIMES = 'bis|x ?\\d|\\d ?(x|veces)';
const PART =
  '((en|para) )?(la |el )?(((primer|ultim|\\d)[a-z]{0,2}) (estrofa|vez|coro|linea)|estrofa( \\d)?)';
const REPEAT = new RegExp(
  `^(${TIMES}|(se repiten?|repetir|repite)( todo| ${PART})?( (dos|tres|\\d) veces)?)$`,
);
const MANNER = new RegExp(
  `^(discante( coral)?|(al )?unisono|solista|duo|damas|varones|instrumental|sol(o|amente) ${PART}|${PART} solamente)$`,
);
// Without a colon or capitals, "Todos" or "Hermanos" is as likely to be sung.
const SINGERS =
  /^(todos|hombres|mujeres|caballeros|herman[ao]s|ninos|congregacion|solo)$/;

/** Whether a line is wholly in brackets, as an echo or a direction is. */
export const isAside = line => ASIDE.test(line);

/** Whether a line is "(Se repite)", "x2" or the like. */
export const isRepeat = line => REPEAT.test(fold(line));

export function isDirection(line) {
  if (/^[/¡¿]|[,;!?/]$/.test(line)) {
    return false;
  }
  const words = fold(line);
  return (
    REPEAT.test(words) ||
    MANNER.test(words) ||
    (/:$|^\p{Lu}+$/u.test(line) && SINGERS.test(words))
  );
}

/** A direction in square brackets, unless it came with brackets of its own. */
export const inBrackets = line =>
  /[()[\]]/.test(line) ? line : `[${line.replace(/ ?[.:]$/, '')}]`;
