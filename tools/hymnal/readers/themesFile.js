import {isHymnNumber} from '../../../logic/shapes.js';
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
function rangeReader(hymns, report) {
  const numbers = hymns
    .map(hymn => hymn.number)
    .filter(isHymnNumber)
    .sort((a, b) => a - b);
  const positions = new Map(numbers.map((number, index) => [number, index]));

  return (item, name, origin) => {
    const [, first, last = first] = RANGE.exec(item) ?? [];
    const [from, to] = [Number(first), Number(last)];
    const causes =
      from <= to
        ? [...new Set([from, to])]
            .filter(end => !positions.has(end))
            .map(end => `there is no hymn ${end}`)
        : [`"${item}" is not a whole number or a rising range`];
    if (causes.length > 0) {
      causes.forEach(cause =>
        report.problem(origin, `theme ${name}: ${cause}`),
      );
      return [];
    }
    const found = numbers.slice(positions.get(from), positions.get(to) + 1);
    if (found.length <= to - from) {
      report.warn(origin, `theme ${name}: the book has gaps within ${item}`);
    }
    return found;
  };
}

/** Reads lines such as "Navidad: 101-120, 305" as themes of a draft's hymns. */
export function readThemesFile(file, {encoding, hymns}, report) {
  const readRange = rangeReader(hymns, report);
  const entries = [];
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
    if (/^#?\d[^:]*$/.test(text) && entries.length > 0) {
      entries.at(-1).lists.push({origin, list: text});
    } else if (name) {
      entries.push({origin, name: name.trim(), lists: [{origin, list}]});
    } else if (text) {
      report.problem(origin, 'write a theme like "Navidad: 101-120, 305"');
    }
  }

  if (entries.length === 0) {
    report.problem({file}, 'this file names no theme');
  }
  return entries.map(({origin, name, lists}) => {
    if (lists.every(({list}) => itemsOf(list).length === 0)) {
      report.problem(origin, `theme ${name} names no hymns`);
    }
    const hymnNumbers = lists.flatMap(line =>
      itemsOf(line.list).flatMap(item => readRange(item, name, line.origin)),
    );
    return {origin, name, hymnNumbers};
  });
}
