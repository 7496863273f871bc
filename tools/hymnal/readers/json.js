import {isListOf, isObject, isString, isText} from '../../../logic/shapes.js';
import {originFinder, readText} from '../files.js';
import {jsonParser} from '../libraries.cjs';
import {checkLimit, withinDepth} from '../limits.js';
import {refuse} from '../report.js';
import {numberedTitle} from './numberedTitle.js';
import {readVerses} from './verses.js';

const BOOK_FIELDS = new Set(['about', 'hymns', 'themes']);

const MOST_NAMED = 12;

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

// Spreadsheets export a number as "45".
const unquoted = value =>
  isString(value) && /^\d+$/.test(value) ? Number(value) : value;

// JSON.parse cannot say on which line a value or a mistake is, and takes no
// comment or trailing comma.
function parseWithOffsets(file, text) {
  const {parseTree, printParseErrorCode} = jsonParser();
  const errors = [];
  const tree = withinDepth(file, () =>
    parseTree(text, errors, {allowTrailingComma: true}),
  );
  if (errors.length > 0) {
    // Any later errors are mostly echoes of the first.
    const [{error, offset}] = errors;
    const reason = printParseErrorCode(error).replace(/\B[A-Z]/g, ' $&');
    const cause = `this is not valid JSON: ${reason.toLowerCase()}`;
    refuse(originFinder(file, text)(offset), cause);
  }
  return tree;
}

// Only the last of two equal keys is kept, which would lose hymns.
function checkKeys(tree, originOf) {
  const seen = new Set();
  for (const [key] of tree.children.map(property => property.children)) {
    if (seen.has(key.value)) {
      refuse(originOf(key), `"${key.value}" is given twice`);
    }
    seen.add(key.value);
  }
}

function knownFields({origin, value}, fields, report) {
  const known = Object.entries(value).filter(([name]) => {
    if (!fields.has(name)) {
      report.warn(origin, `the unknown field "${name}" is left out`);
    }
    return fields.has(name);
  });
  return Object.fromEntries(known);
}

// Another program's JSON would fail in the same ways at every hymn.
function refuseForeign(origin, values, known) {
  const found = [...new Set(values.flatMap(Object.keys))];
  if (found.some(name => !known.has(name))) {
    const names = found.slice(0, MOST_NAMED).map(name => `"${name}"`);
    refuse(
      origin,
      `this JSON has the fields ${names.join(', ')}; the importer wants a list of hymns, bare or under "hymns", each with "number", "title" and "stanzas" (a list of texts), and perhaps "chorus"`,
    );
  }
}

const isOurs = ({number, title, stanzas}) =>
  isString(title) &&
  isListOf(stanzas, isString) &&
  (number !== undefined || numberedTitle(title));

function draftOf({origin, value}, report) {
  const hymn = {
    ...knownFields({origin, value}, HYMN_FIELDS, report),
    // A record states its number: a missing one is a mistake, not a request.
    number: unquoted(value.number) ?? null,
    origin,
  };
  const {number, stanzas, chorus, firstLine, firstLineFolded} = hymn;
  const credits = hymn.credits ?? {};
  const isSound =
    isListOf(stanzas, isText) && isString(chorus ?? '') && isObject(credits);
  // The importer's own output has been read once, and must not change.
  if (!isSound || (firstLine && isString(firstLineFolded))) {
    return hymn;
  }
  const verses = stanzas.map(text => ({name: 'v', origin, text}));
  const body = readVerses(
    [...verses, {name: 'c', origin, text: chorus ?? ''}],
    report,
  );
  return {
    ...hymn,
    ...body,
    credits: {...body.credits, ...credits},
    songbooks: number === null ? [] : [{number}],
  };
}

/** Reads `{about, hymns, themes}`, or a bare list of Hymn records, as a draft. */
export function readJson(file, {encoding}, report) {
  const text = readText(file, encoding);
  const tree = parseWithOffsets(file, text);
  const isBareList = tree.type === 'array';
  // The tree's own values have no prototype, so a message could not name one.
  const json = jsonParser().parse(text);
  const book = isBareList ? {hymns: json} : json;
  const nodeOf = key => jsonParser().findNodeAtLocation(tree, [key]);
  const originOf = node => originFinder(file, text)(node?.offset ?? 0);
  if (tree.type === 'object') {
    checkKeys(tree, originOf);
    if (!nodeOf('hymns')) {
      refuseForeign(originOf(tree), [json], BOOK_FIELDS);
    }
    knownFields({origin: originOf(tree), value: json}, BOOK_FIELDS, report);
  }

  const objectsIn = (key, node) => {
    if (!node) {
      return [];
    }
    if (node.type !== 'array') {
      report.problem(originOf(node), `${key} must be a list`);
      return [];
    }
    checkLimit('hymns', node.children.length, {file});
    const originAt = originFinder(file, text);
    return node.children.flatMap((child, index) => {
      const item = {origin: originAt(child.offset), value: book[key][index]};
      if (!isObject(item.value)) {
        report.problem(item.origin, `each of the ${key} must be an object`);
        return [];
      }
      checkKeys(child, originOf);
      return [item];
    });
  };

  const about = book?.about ?? {};
  const origin = originOf(nodeOf('about'));
  if (!isObject(about)) {
    report.problem(origin, 'about must be an object');
  }
  const items = objectsIn('hymns', isBareList ? tree : nodeOf('hymns'));
  const values = items.map(item => item.value);
  if (!values.some(isOurs)) {
    refuseForeign(items[0]?.origin, values, HYMN_FIELDS);
  }
  return {
    origin,
    about: isObject(about) ? about : {},
    hymns: items.map(item => draftOf(item, report)),
    themes: objectsIn('themes', nodeOf('themes')).map(item => ({
      ...item.value,
      hymnNumbers: item.value.hymnNumbers?.map?.(unquoted),
      origin: item.origin,
    })),
  };
}
