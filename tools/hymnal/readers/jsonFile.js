import {originFinder, readText} from '../files.js';
import {jsonParser} from '../libraries.cjs';
import {checkLimit} from '../limits.js';
import {refuse} from '../report.js';
import {jsonFieldNamed} from './songFields.js';

// Only one of two equal keys could be meant.
function checkKeys(items) {
  for (const [name, [, second]] of Map.groupBy(items, item => item.name)) {
    if (name && second) {
      refuse(second.origin, `"${name}" is given twice`);
    }
  }
}

/**
 * A file's root as an entry, `{name, field, type, text, items, origin}`, whose
 * items are entries too. JSON.parse cannot say on which line a value or a mistake
 * is, and takes no comment or trailing comma.
 */
export function readJsonFile(file, encoding) {
  const {parseTree, printParseErrorCode} = jsonParser();
  const whole = readText(file, encoding);
  checkLimit('lines', whole.match(/\\n|<br/gi)?.length, {file});
  const originAt = originFinder(file, whole);
  const errors = [];
  const tree = parseTree(whole, errors, {allowTrailingComma: true});
  if (errors.length > 0) {
    // Any later errors are mostly echoes of the first.
    const [{error, offset}] = errors;
    const reason = printParseErrorCode(error).replace(/\B[A-Z]/g, ' $&');
    refuse(originAt(offset), `this is not valid JSON: ${reason.toLowerCase()}`);
  }

  function entryOf(node, name = '') {
    const {type, value, offset, children = []} = node;
    if (type === 'property') {
      return entryOf(children[1], children[0].value);
    }
    const origin = originAt(offset);
    const items = children.map(child => entryOf(child));
    checkKeys(items);
    const text = `${type === 'boolean' ? Number(value) : (value ?? '')}`.trim();
    const field = jsonFieldNamed(name, text);
    return {name, field, type, text, items, origin, node};
  }
  return entryOf(tree);
}

// The parser's own objects have no prototype, so a message could not name one.
export const valueOf = ({node}) =>
  structuredClone(jsonParser().getNodeValue(node));

/** The item that gives an entry's `field`, if any does. */
export const itemFor = ({items}, field) =>
  items.find(item => item.field === field && item.text);
