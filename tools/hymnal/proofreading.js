// What looks wrong in a finished book, whatever format it came in.
import {fold} from '../../logic/fold.js';
import {lyricsOf} from './hymnRecord.js';
import {chordsIn} from './readers/chords.js';
import {isAside} from './readers/directions.js';
import {labelOf} from './readers/labels.js';

const SHORT_WORD = /^\S{1,12}$/;
const NUMERAL = /^[([]?(\d+|[IVX]+)([.):\]-](?!\d)|$)|^\d+ ?\p{Lu}/u;
const LIKE_LABEL =
  /^\P{L}*(coro|estribillo|estrofa)\b( ?[:(\d]|.*:$)|[([](coro|estribillo)[)\]]/iu;
const LOUD_LABEL = /\b(CORO|ESTRIBILLO|ESTROFA)\b/;
const LIKE_CREDIT =
  /^(letra|m[uú]sica|tonada|autora?|trad|arr)( ?:$|\.? (de )?\S)/i;
const MARKUP = /^[#@]|<\/?[a-z]+ ?\/?>|&#?\w+;|\p{Cc}/iu;
const LIST_OF_HYMNS = /^(incluye|contiene|popurr[ií]|medley) ?:/i;
const MEDLEY_TITLE = /^(melodias|popurri|medley|cadena de coros)\b/;

// Two hymns may well be settings of the same words.
const MOST_ALIKE = 2;
const MOST_LINES = 40;

function leftOver(line) {
  const isLoud = LOUD_LABEL.test(line) && /\p{Ll}/u.test(line);
  const [credit = ''] = LIKE_CREDIT.exec(line) ?? [];
  if (labelOf(line) || LIKE_LABEL.test(line) || isLoud) {
    return 'a label';
  }
  return (
    (NUMERAL.test(line) && 'a numeral') ||
    (MARKUP.test(line) && 'markup') ||
    (/[:\p{Lu}]$/u.test(credit) && 'a credit (write "Música: Nombre")') ||
    (chordsIn(line) && 'a key or chords')
  );
}

const lineDoubts = hymn =>
  [...new Set(lyricsOf(hymn).flatMap(text => text.split('\n')))]
    .filter(leftOver)
    .map(line => `"${line}" looks like ${leftOver(line)} left in the lyrics`);

const sizeOf = text => text.split('\n').filter(line => !isAside(line)).length;

function hymnDoubts({stanzas, chorus, title, titleFolded}) {
  const [inChorus, ...sizes] = [chorus ?? '', ...stanzas].map(sizeOf);
  const [longest, second = MOST_LINES] = [...sizes].sort((a, b) => b - a);
  const isFarLonger = longest >= 2 * second && longest >= second + 6;
  // A true chorus may be thrice as long as its stanzas, but then has several.
  const times = stanzas.length === 1 ? 2 : 4;
  const isMedley =
    LIST_OF_HYMNS.test(stanzas[0]) ||
    (MEDLEY_TITLE.test(titleFolded) && stanzas.length === 1 && longest <= 2);
  return [
    ...stanzas.map(
      (text, index) =>
        SHORT_WORD.test(text) &&
        `stanza ${index + 1} is one short word, "${text}"`,
    ),
    (isFarLonger || longest > MOST_LINES) &&
      `stanza ${sizes.indexOf(longest) + 1} has ${longest} lines, far longer than the rest; is it several?`,
    inChorus >= times * Math.max(longest, 4) &&
      `its chorus has ${inChorus} lines; has it swallowed some stanzas?`,
    stanzas.length > 5 &&
      longest === 1 &&
      'each stanza is one line; is the text double-spaced?',
    (longest === 0 || isMedley) &&
      'it has no lyrics of its own; is it a medley?',
    longest > 1 &&
      fold(stanzas[0]) === titleFolded &&
      'stanza 1 is only its title',
    MARKUP.test(title) && 'its title holds markup',
  ].filter(Boolean);
}

/** Lists the doubts about sound Hymn records. `origins` maps a number to its origin. */
export function proofread(hymns, origins, report) {
  const byFirstLine = Map.groupBy(hymns, hymn => hymn.firstLineFolded);
  for (const hymn of hymns) {
    const origin = origins.get(hymn.number);
    for (const doubt of [...hymnDoubts(hymn), ...lineDoubts(hymn)]) {
      report.warn(origin, `hymn ${hymn.number}: ${doubt}`);
    }
    const alike = byFirstLine.get(hymn.firstLineFolded);
    if (alike.length > MOST_ALIKE) {
      report.warn(
        origin,
        `${alike.length} hymns have the same first line, "${alike[0].firstLine}"`,
      );
    }
  }
}
