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

/** What is wrong with one Hymn record, as sentences. Empty when it is sound. */
export function hymnProblems(hymn) {
  if (!isObject(hymn)) {
    return ['a hymn must be an object'];
  }
  return HYMN_FIELDS.filter(([name, , test]) => !test(hymn[name], hymn)).map(
    ([name, expected]) => `hymn ${hymn.number}: ${name} must be ${expected}`,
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

function repeats(values) {
  const seen = new Set();
  return values.filter(value => seen.has(value) || !seen.add(value));
}

/** What is wrong with a book apart from the inside of its Hymn records. */
export function outlineProblems({about, numbers, themes}) {
  const problems = repeats(numbers).map(n => `hymn ${n} appears twice`);
  if (!isText(about?.title)) {
    problems.push('about.title must be text');
  }
  if (!isString(about?.credits ?? '')) {
    problems.push('about.credits must be text');
  }
  if (numbers.length === 0) {
    problems.push('the book has no hymns');
  }
  if (!Array.isArray(themes)) {
    return [...problems, 'themes must be a list'];
  }
  const known = new Set(numbers);
  return [
    ...problems,
    ...themes.flatMap(theme => themeProblems(theme, known)),
    ...repeats(themes.map(theme => theme?.id)).map(
      id => `theme ${id} appears twice`,
    ),
  ];
}

/** What is wrong with a whole `{about, hymns, themes}` book. */
export function bookProblems(book) {
  const hymns = Array.isArray(book?.hymns) ? book.hymns : [];
  return [
    ...outlineProblems({...book, numbers: hymns.map(hymn => hymn?.number)}),
    ...hymns.flatMap(hymnProblems),
  ];
}
