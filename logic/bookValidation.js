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

/** What is wrong with one Hymn record, as sentences. */
export function hymnProblems(hymn) {
  if (!isObject(hymn)) {
    return ['a hymn must be an object'];
  }
  return HYMN_FIELDS.filter(([name, , test]) => !test(hymn[name], hymn)).map(
    ([field, expected]) => `hymn ${hymn.number}: ${field} must be ${expected}`,
  );
}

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
      number => `theme ${theme.name}: hymn ${number} is listed twice`,
    ),
  ];
}

// Each value that came earlier too.
function repeats(values) {
  const unseen = new Set(values);
  return values.filter(value => !unseen.delete(value));
}

function themeListProblems(themes, numbers) {
  if (!Array.isArray(themes)) {
    return ['themes must be a list'];
  }
  const ids = themes.map(theme => theme?.id);
  return [
    ...themes.flatMap(theme => themeProblems(theme, numbers)),
    ...repeats(ids).map(id => `theme ${id} appears twice`),
  ];
}

/** What is wrong with a book, apart from the inside of its Hymn records. */
export const outlineProblems = ({about, numbers, themes}) =>
  [
    ...repeats(numbers).map(number => `hymn ${number} appears twice`),
    !isText(about?.title) && 'about.title must be text',
    !isString(about?.credits ?? '') && 'about.credits must be text',
    numbers.length === 0 && 'the book has no hymns',
    ...themeListProblems(themes, new Set(numbers)),
  ].filter(Boolean);

/** What is wrong with a whole `{about, hymns, themes}` book. */
export function bookProblems(book) {
  const hymns = Array.isArray(book?.hymns) ? book.hymns : [];
  return [
    ...outlineProblems({...book, numbers: hymns.map(hymn => hymn?.number)}),
    ...hymns.flatMap(hymnProblems),
  ];
}
