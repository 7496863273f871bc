// The number that a source gives a song: in a field, in its title or in its file's
// name. "100 LA BARCA" is hymn 100 only in a book that numbers its titles so.
import {fold} from '../../logic/fold.js';
import {isString} from '../../logic/shapes.js';
import {cleanLine} from './cleanText.js';
import {groupBy} from './groupBy.js';
import {numberedTitle} from './readers/numberedTitle.js';

// Titles that start with a number by chance are never so many.
const LEAST_FOR_HABIT = 10;

const runsOn = ({title}) => /^\p{Ll}/u.test(title);

function leadingNumber(name) {
  const found = isString(name)
    ? numberedTitle(cleanLine(name).replace(/^# ?/, 'N.º '))
    : undefined;
  if (!found?.number) {
    return undefined;
  }
  const isPadded = name.startsWith('0');
  const isBare = Boolean(found.title) && !found.mark && !found.saysHymn;
  const isSure = isPadded || !isBare;
  // As in "10 000 razones", or a date.
  const isCutShort = !isSure && /^\d/.test(found.title);
  return isCutShort ? undefined : {...found, isPadded, isBare, isSure};
}

// Each name as `{number, title, counts}`, or undefined if no number leads it.
function leadingNumbers(names) {
  const all = names.map(leadingNumber);
  const found = all.filter(Boolean);
  const bare = found.filter(each => each.isBare);
  const isHabit =
    found.length > Math.max(names.length / 2, 1) ||
    bare.length >= LEAST_FOR_HABIT ||
    bare.some(each => each.isPadded);
  const mostRunOn = found.filter(runsOn).length > found.length / 2;
  const taken = new Set(
    found.filter(each => each.isSure).map(each => each.number),
  );
  const fitsHabit = each =>
    isHabit && !taken.has(each.number) && (mostRunOn || !runsOn(each));
  return all.map(
    each => each && {...each, counts: each.isSure || fitsHabit(each)},
  );
}

/**
 * Settles each draft hymn's `number` from its `songbooks`, `title` and `fileName`,
 * in that order, and takes it out of the title. A hymn with no `songbooks` list
 * has had its number settled by its reader.
 */
export function withStatedNumbers(hymns, report) {
  const inTitles = leadingNumbers(hymns.map(hymn => hymn.title));
  const inNames = leadingNumbers(hymns.map(hymn => hymn.fileName));
  // A song may be in several songbooks. This book is the one that most songs name.
  const named = groupBy(
    hymns.flatMap(hymn => hymn.songbooks ?? []),
    songbook => songbook.name,
  );
  const share = ({name}) => named.get(name).length;

  return hymns.map(({songbooks, fileName, ...hymn}, index) => {
    if (!songbooks) {
      return hymn;
    }
    const [inTitle, inName] = [inTitles[index], inNames[index]];
    const fields = [...songbooks]
      .sort((a, b) => share(b) - share(a))
      .map(({number, name}) => ({
        number,
        source: name ? `the songbook "${name}"` : 'its own text',
      }));
    // "12-la-barca" is a number and then the title, whatever the other files do.
    const leadsTitle = inName && fold(inName.title) === fold(`${hymn.title}`);
    const names =
      inName?.counts || leadsTitle
        ? [{...inName, source: 'its file name'}]
        : [];
    const isEchoed = ({number}) =>
      number === inTitle.number && !runsOn(inTitle);
    const titles =
      (inTitle?.title || inTitle?.saysHymn) &&
      (inTitle.counts || [...fields, ...names].some(isEchoed))
        ? [{...inTitle, source: 'its title'}]
        : [];

    const [chosen = hymn, ...others] = [...fields, ...titles, ...names];
    const rival = others.find(({number}) => number !== chosen.number);
    if (rival) {
      report.warn(
        hymn.origin,
        `numbered ${chosen.number} by ${chosen.source}, though ${rival.source} says ${rival.number}`,
      );
    }
    return {
      ...hymn,
      number: chosen.number,
      title: titles[0]?.title || hymn.title,
    };
  });
}
