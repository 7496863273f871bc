import {originFinder, readText} from '../files.js';
import {xml} from '../libraries.cjs';
import {refuse} from '../report.js';

/**
 * A file's `root` element, and `originOf(element)`. The parser reads no DTD, so an
 * entity that would name a file or an address is a mistake like any other.
 */
export function readXml(file, encoding) {
  // Editors let blank lines in above the declaration, where XML allows none.
  const text = readText(file, encoding).replace(/^(\s+)(<\?xml.*?>)/, '$2$1');
  const originOf = ({start}) => originFinder(file, text)(start);
  try {
    return {root: xml().parseXml(text, {includeOffsets: true}).root, originOf};
  } catch (error) {
    if (!error.line) {
      throw error;
    }
    const [cause] = error.message.split(/ \(line \d+/);
    refuse({file, line: error.line}, `this is not valid XML: ${cause}`);
  }
}

/** An element's name without its namespace prefix. Text has none. */
export const nameOf = node => node.name?.replace(/^.*:/, '');

/** The elements reached from `element` by a path such as "titles", "title". */
export function elementsAt(element, name, ...deeper) {
  const found = element.children.filter(node => nameOf(node) === name);
  return deeper[0] ? found.flatMap(node => elementsAt(node, ...deeper)) : found;
}
