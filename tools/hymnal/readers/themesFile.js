import {readLines} from '../files.js';

// "Navidad: 1". A name with no digit may also end in "=", "," or " - ", or stand
// on a line of its own.
const NAMED = [
  /^(.*\p{L}.*):(.*)$/u,
  /^(\p{L}\D*?)(?:[=,;]| [-–—] ) ?(\d.*)$/u,
  /^\[?(\p{L}\D*?)\]?()$/u,
];
const BULLET = /^([-*•]|\d+[.)]) (?=\p{L})/u;
// The break in "Navidad: 1; Pascua: 2".
const NEXT_THEME = /(?<=[:=].*\d) ?[;,.] ?(?=\p{L}[^:=;,]*[:=])/u;
const RANGE = /^(\d+)(?:-(\d+))?$/;

const itemsOf = list =>
  list
    .replace(/\.$|#|\b(himnos?|del) /gi, '')
    .replace(/ ?[-–—] ?| al? /g, '-')
    .split(/ y |[,; ]/)
    .filter(Boolean);

// Ranges are cut from the book's own numbers, so a mistyped end costs nothing.
function numbersIn(item, {name, origin}, numbers, report) {
  const [, first, last = first] = RANGE.exec(item) ?? [];
  const [from, to] = [Number(first), Number(last)];
  if (from === to) {
    return from;
  }
  if (!(from < to)) {
    const cause = `"${item}" is not a whole number or a rising range`;
    report.problem(origin, `theme ${name}: ${cause}`);
    return [];
  }
  const between = numbers.filter(number => number > from && number < to);
  if (between.length < to - from - 1) {
    report.warn(origin, `theme ${name}: the book has gaps within ${item}`);
  }
  return [from, ...between.sort((a, b) => a - b), to];
}

/** Reads lines such as "Navidad: 101-120, 305", each as a draft theme. */
export function readThemesFile(file, {encoding, hymns}, report) {
  const numbers = hymns.map(hymn => hymn.number);
  const themes = [];
  const lines = readLines(file, encoding).flatMap(({text: typed, origin}) =>
    typed
      .replace(/(^| )#(?!\d).*/, '')
      .replace(BULLET, '')
      .split(NEXT_THEME)
      .map(text => ({text, origin})),
  );
  for (const {text, origin} of lines) {
    const [, name, list] =
      NAMED.map(form => form.exec(text)).find(Boolean) ?? [];
    if (/^#?\d[^:]*$/.test(text) && themes.length > 0) {
      themes.push({origin, name: themes.at(-1).name, items: itemsOf(text)});
    } else if (name) {
      themes.push({origin, name: name.trim(), items: itemsOf(list)});
    } else if (text) {
      report.problem(origin, 'write a theme like "Navidad: 101-120, 305"');
    }
  }

  if (themes.length === 0) {
    report.problem({file}, 'this file names no theme');
  }
  return themes.map(({items, ...theme}, index) => {
    if (items.length === 0 && themes[index + 1]?.name !== theme.name) {
      report.problem(theme.origin, `theme ${theme.name} names no hymns`);
    }
    const read = item => numbersIn(item, theme, numbers, report);
    return {...theme, hymnNumbers: items.flatMap(read)};
  });
}
