import {findNodeAtLocation, parseTree, printParseErrorCode} from 'jsonc-parser';

import {isObject} from '../../../logic/shapes.js';
import {readText} from '../files.js';
import {ImportFailure} from '../report.js';

const HYMN_FIELDS = new Set([
  'number',
  'title',
  'titleFolded',
  'firstLine',
  'firstLineFolded',
  'stanzas',
  'chorus',
  'chorusFirst',
  'chorusAfter',
  'credits',
  'audioKey',
]);

// Gives the place of an offset. Rising offsets cost one pass over the text.
function placeFinder(file, text) {
  let line = 1;
  let lineEnd = text.indexOf('\n');
  return offset => {
    while (lineEnd >= 0 && lineEnd < offset) {
      line++;
      lineEnd = text.indexOf('\n', lineEnd + 1);
    }
    return {file, line};
  };
}

// JSON.parse cannot say on which line a value or a mistake is.
function parseWithOffsets(file, text) {
  const errors = [];
  const tree = parseTree(text, errors, {disallowComments: true});
  if (errors.length > 0) {
    // Any later errors are mostly echoes of the first.
    const [{error, offset}] = errors;
    const reason = printParseErrorCode(error).replace(/\B[A-Z]/g, ' $&');
    const cause = `this is not valid JSON: ${reason.toLowerCase()}`;
    throw new ImportFailure([{...placeFinder(file, text)(offset), cause}]);
  }
  return tree;
}

// JSON.parse keeps only the last of two equal keys, which would lose hymns.
function checkKeys(tree, placeOf) {
  const seen = new Set();
  for (const [key] of tree.children.map(property => property.children)) {
    if (seen.has(key.value)) {
      const cause = `"${key.value}" is given twice`;
      throw new ImportFailure([{...placeOf(key), cause}]);
    }
    seen.add(key.value);
  }
}

function knownFields({place, value}, report) {
  const known = Object.entries(value).filter(([name]) => {
    if (!HYMN_FIELDS.has(name)) {
      report.warn(place, `the unknown field "${name}" is left out`);
    }
    return HYMN_FIELDS.has(name);
  });
  return {...Object.fromEntries(known), place};
}

/** Reads `{about, hymns, themes}`, or a bare list of Hymn records, as a draft. */
export function readJson(file, report) {
  const text = readText(file);
  const tree = parseWithOffsets(file, text);
  const isBareList = tree.type === 'array';
  const json = JSON.parse(text);
  const book = isBareList ? {hymns: json} : json;
  const nodeOf = key => findNodeAtLocation(tree, [key]);
  const placeOf = node => placeFinder(file, text)(node?.offset ?? 0);
  if (tree.type === 'object') {
    checkKeys(tree, placeOf);
  }

  const objectsIn = (key, node) => {
    if (!node) {
      return [];
    }
    if (node.type !== 'array') {
      report.problem(placeOf(node), `${key} must be a list`);
      return [];
    }
    const placeAt = placeFinder(file, text);
    return node.children.flatMap((child, index) => {
      const item = {place: placeAt(child.offset), value: book[key][index]};
      if (!isObject(item.value)) {
        report.problem(item.place, `each of the ${key} must be an object`);
        return [];
      }
      return [item];
    });
  };

  const about = book?.about ?? {};
  const place = placeOf(nodeOf('about'));
  if (!isObject(about)) {
    report.problem(place, 'about must be an object');
  }
  return {
    place,
    about: isObject(about) ? about : {},
    hymns: objectsIn('hymns', isBareList ? tree : nodeOf('hymns')).map(item =>
      knownFields(item, report),
    ),
    themes: objectsIn('themes', nodeOf('themes')).map(item => ({
      ...item.value,
      place: item.place,
    })),
  };
}
