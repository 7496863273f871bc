import {isHymnNumber, isListOf, isObject, isString, isText} from './shapes.js';

const isTextOrNull = value => value === null || isText(value);

const isOneLine = value => isString(value) && !value.includes('\n');

const isStanzaOf = (hymn, key) =>
  isHymnNumber(Number(key)) && Number(key) <= hymn.stanzas?.length;

// Each field, with what it must be and the test for that.
const HYMN_FIELDS = [
  ['number', 'a whole number from 1', isHymnNumber],
  ['title', 'text', isText],
  ['titleFolded', 'one line of text', isOneLine],
  ['firstLine', 'text', isText],
  ['firstLineFolded', 'one line of text', isOneLine],
  [
    'stanzas',
    'a list of one or more texts',
    value => isListOf(value, isText) && value.length > 0,
  ],
  ['chorus', 'text or null', isTextOrNull],
  [
    'chorusFirst',
    'absent, or true for a hymn with a chorus',
    (value, hymn) => !value || (value === true && isText(hymn.chorus)),
  ],
  [
    'chorusAfter',
    'absent, or an object from stanza numbers to text or null',
    (value, hymn) =>
      value === undefined ||
      (isObject(value) &&
        Object.entries(value).every(
          ([key, text]) => isStanzaOf(hymn, key) && isTextOrNull(text),
        )),
  ],
  [
    'credits',
    'an object of texts',
    value => isObject(value) && Object.values(value).every(isString),
  ],
  ['audioKey', 'text or null', isTextOrNull],
];

const causesOf = problems => problems.map(problem => problem.cause);

/** What is wrong with one Hymn record, as `{field, cause}`. */
export function hymnProblemsWithField(hymn) {
  if (!isObject(hymn)) {
    return [{cause: 'a hymn must be an object'}];
  }
  return HYMN_FIELDS.filter(([name, , test]) => !test(hymn[name], hymn)).map(
    ([field, expected]) => ({
      field,
      cause: `hymn ${hymn.number}: ${field} must be ${expected}`,
    }),
  );
}

/** The same as sentences. Empty when the record is sound. */
export const hymnProblems = hymn => causesOf(hymnProblemsWithField(hymn));

function themeProblems(theme, numbers) {
  if (
    !isText(theme?.id) ||
    !isText(theme.name) ||
    !Array.isArray(theme.hymnNumbers)
  ) {
    return ['a theme must have an id, a name and hymnNumbers'];
  }
  return [
    ...theme.hymnNumbers
      .filter(number => !numbers.has(number))
      .map(number => `theme ${theme.name}: there is no hymn ${number}`),
    ...repeats(theme.hymnNumbers).map(
      ([, number]) => `theme ${theme.name}: hymn ${number} is listed twice`,
    ),
  ];
}

// Each value that came earlier too, as `[index, value]`.
function repeats(values) {
  const seen = new Set();
  const found = [];
  values.forEach((value, index) => {
    if (seen.has(value)) {
      found.push([index, value]);
    }
    seen.add(value);
  });
  return found;
}

function themeProblemsWithIndex(themes, numbers) {
  if (!Array.isArray(themes)) {
    return [{cause: 'themes must be a list'}];
  }
  const known = new Set(numbers);
  return [
    ...themes.flatMap((theme, themeIndex) =>
      themeProblems(theme, known).map(cause => ({themeIndex, cause})),
    ),
    ...repeats(themes.map(theme => theme?.id)).map(([themeIndex, id]) => ({
      themeIndex,
      cause: `theme ${id} appears twice`,
    })),
  ];
}

/**
 * What is wrong with a book apart from the inside of its Hymn records, as
 * `{cause}`, with a `numberIndex` or `themeIndex` where one entry is at fault.
 */
export function outlineProblemsWithIndex({about, numbers, themes}) {
  const general = [
    !isText(about?.title) && 'about.title must be text',
    !isString(about?.credits ?? '') && 'about.credits must be text',
    numbers.length === 0 && 'the book has no hymns',
  ];
  return [
    ...repeats(numbers).map(([numberIndex, number]) => ({
      numberIndex,
      cause: `hymn ${number} appears twice`,
    })),
    ...general.filter(Boolean).map(cause => ({cause})),
    ...themeProblemsWithIndex(themes, numbers),
  ];
}

/** The same as sentences. Empty when the outline is sound. */
export const outlineProblems = outline =>
  causesOf(outlineProblemsWithIndex(outline));

/** What is wrong with a whole `{about, hymns, themes}` book. */
export function bookProblems(book) {
  const hymns = Array.isArray(book?.hymns) ? book.hymns : [];
  return [
    ...outlineProblems({...book, numbers: hymns.map(hymn => hymn?.number)}),
    ...hymns.flatMap(hymnProblems),
  ];
}
