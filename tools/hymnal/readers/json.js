import {isObject} from '../../../logic/shapes.js';
import {placeFinder, readText} from '../files.js';
import {jsonParser} from '../libraries.cjs';
import {checkLimit, withinDepth} from '../limits.js';
import {refuse} from '../report.js';

const BOOK_FIELDS = new Set(['about', 'hymns', 'themes']);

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

// JSON.parse cannot say on which line a value or a mistake is.
function parseWithOffsets(file, text) {
  const {parseTree, printParseErrorCode} = jsonParser();
  const errors = [];
  const tree = withinDepth(file, () =>
    parseTree(text, errors, {disallowComments: true}),
  );
  if (errors.length > 0) {
    // Any later errors are mostly echoes of the first.
    const [{error, offset}] = errors;
    const reason = printParseErrorCode(error).replace(/\B[A-Z]/g, ' $&');
    const cause = `this is not valid JSON: ${reason.toLowerCase()}`;
    refuse(placeFinder(file, text)(offset), cause);
  }
  return tree;
}

// JSON.parse keeps only the last of two equal keys, which would lose hymns.
function checkKeys(tree, placeOf) {
  const seen = new Set();
  for (const [key] of tree.children.map(property => property.children)) {
    if (seen.has(key.value)) {
      refuse(placeOf(key), `"${key.value}" is given twice`);
    }
    seen.add(key.value);
  }
}

function knownFields({place, value}, fields, report) {
  const known = Object.entries(value).filter(([name]) => {
    if (!fields.has(name)) {
      report.warn(place, `the unknown field "${name}" is left out`);
    }
    return fields.has(name);
  });
  return Object.fromEntries(known);
}

/** Reads `{about, hymns, themes}`, or a bare list of Hymn records, as a draft. */
export function readJson(file, {encoding}, report) {
  const text = readText(file, encoding);
  const tree = parseWithOffsets(file, text);
  const isBareList = tree.type === 'array';
  const json = JSON.parse(text);
  const book = isBareList ? {hymns: json} : json;
  const nodeOf = key => jsonParser().findNodeAtLocation(tree, [key]);
  const placeOf = node => placeFinder(file, text)(node?.offset ?? 0);
  if (tree.type === 'object') {
    checkKeys(tree, placeOf);
    knownFields({place: placeOf(tree), value: json}, BOOK_FIELDS, report);
  }

  const objectsIn = (key, node) => {
    if (!node) {
      return [];
    }
    if (node.type !== 'array') {
      report.problem(placeOf(node), `${key} must be a list`);
      return [];
    }
    checkLimit('hymns', node.children.length, {file});
    const placeAt = placeFinder(file, text);
    return node.children.flatMap((child, index) => {
      const item = {place: placeAt(child.offset), value: book[key][index]};
      if (!isObject(item.value)) {
        report.problem(item.place, `each of the ${key} must be an object`);
        return [];
      }
      checkKeys(child, placeOf);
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
    hymns: objectsIn('hymns', isBareList ? tree : nodeOf('hymns')).map(
      item => ({
        // A record states its number: a missing one is a mistake, not a request.
        number: null,
        ...knownFields(item, HYMN_FIELDS, report),
        place: item.place,
      }),
    ),
    themes: objectsIn('themes', nodeOf('themes')).map(item => ({
      ...item.value,
      place: item.place,
    })),
  };
}
