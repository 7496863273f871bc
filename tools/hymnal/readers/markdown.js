import {isObject, isString} from '../../../logic/shapes.js';
import {cleanLine} from '../cleanText.js';
import {linesOf, readText} from '../files.js';
import {yaml} from '../libraries.cjs';
import {checkLimit} from '../limits.js';
import {refuse} from '../report.js';
import {labelOf, romanNumber} from './labels.js';
import {fieldNamed} from './songFields.js';

// A book may also open with a rule, and then "HIMNO: 1".
const FRONT_MATTER =
  /^\s*---[ \t]*\n(?=\s*(?!HIMNO|Himno)[^\s:]+:)(.*?)\n---[ \t]*(?=\n|$)/s;

const QUOTE_OR_BREAK = /^(> ?)+| ?(\\|<br ?\/?>)$/g;
const BOLD = /^(#+ )?\*\*([^*]+)\*\*/;
const ITALIC = /^(\*{1,3}|_{1,3})([^*_ ][^*_]*)\1$/;
const HEADING = /^(#+) ?(.*)/;

function fieldsIn(frontMatter, origin) {
  checkLimit('blockLength', frontMatter.length, origin);
  let values;
  try {
    // This schema leaves every value as typed, such as the title "No".
    values = yaml().parse(frontMatter, {schema: 'failsafe', logLevel: 'error'});
  } catch (error) {
    const [cause] = error.message.split(' at line');
    refuse(origin, `its front matter is not valid YAML: ${cause}`);
  }
  return Object.entries(isObject(values) ? values : {}).flatMap(
    ([name, value]) =>
      [value]
        .flat()
        .filter(isString)
        .map(text => ({field: fieldNamed(name), value: cleanLine(text)})),
  );
}

// "## Coro" and "## II" head a part of a hymn, but "## 5. Coro" heads a hymn.
function headsPart(hashes, words, numbersStanzas) {
  const label = labelOf(words);
  const numeral = words.replace(/[.):]$/, '');
  return label
    ? hashes.length > 2 || !(label.rest || /^\d+\b[^ºª°]/.test(words))
    : romanNumber(numeral) || (numbersStanzas && /^\d\d?$/.test(numeral));
}

/**
 * A text file's `lines`, without Markdown's marks except on the headings of
 * hymns, and the `fields` of its front matter. `isOneHymn` if that is expected.
 */
export function readMarkdown(file, encoding, isOneHymn) {
  const whole = readText(file, encoding);
  const [above = '', frontMatter] = FRONT_MATTER.exec(whole) ?? [];
  const lines = linesOf(
    file,
    above.replace(/.+/g, '') + whole.slice(above.length),
  );
  // Only one hymn can be number 1, so a second "## 1" shows that they head stanzas.
  const ones = lines.filter(({text}) => /^##+ ?1[.):]?$/.test(text));
  const stanzaHashes = ones[isOneHymn ? 0 : 1]?.text.match(HEADING)[1];
  for (const line of lines) {
    const text = line.text
      .replace(QUOTE_OR_BREAK, '')
      .replace(BOLD, '$1$2')
      .replace(ITALIC, '$2');
    const [, hashes, words] = HEADING.exec(text) ?? [];
    const isPart = hashes && headsPart(hashes, words, hashes === stanzaHashes);
    line.text = isPart ? words : text;
  }
  const fields = frontMatter ? fieldsIn(frontMatter, {file, line: 1}) : [];
  return {lines, fields};
}
