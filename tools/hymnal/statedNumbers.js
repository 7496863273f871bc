// The number that a source gives a song: in a field, in its title or in its file's
// name. "100 LA BARCA" is hymn 100 only in a book that numbers its titles so.
import {fold} from '../../logic/fold.js';
import {cleanLine} from './cleanText.js';
import {firstLineOf} from './hymnRecord.js';
import {numberedTitle} from './readers/numberedTitle.js';

const TITLE = 'its title';
const FILE_NAME = 'its file name';

// Titles that start with a number by chance are never so many.
const LEAST_FOR_HABIT = 10;

// As in "CORO 042". A psalm's number is its own, and not the hymn's.
const WORD_BEFORE = /^(?!salmo|psalm)(\p{L}+)[ .#-]*(?=\d)/iu;

const runsOn = ({title}) => /^\p{Ll}/u.test(title);

function leadingNumber(typed = '') {
  const name = cleanLine(typed).replace(/^# ?/, 'N.º ');
  const [before = '', word] =
    (!numberedTitle(name) && WORD_BEFORE.exec(name)) || [];
  const found = numberedTitle(name.slice(before.length));
  if (!found?.number) {
    return undefined;
  }
  const isPadded = name[before.length] === '0';
  const isBare = Boolean(
    word || (found.title && !found.mark && !found.saysHymn),
  );
  const isSure = !word && (isPadded || !isBare);
  // As in "10 000 razones", or a date.
  const isCutShort = !isSure && /^\d/.test(found.title);
  return isCutShort ? undefined : {...found, word, isPadded, isBare, isSure};
}

// Each name as `{number, title, counts}`, or undefined if no number leads it.
function leadingNumbers(names) {
  const all = names.map(leadingNumber);
  const series = Map.groupBy(all.filter(Boolean), ({word = ''}) => fold(word));
  const taken = new Set(all.map(each => each?.isSure && each.number));
  for (const [word, found] of series) {
    const bare = found.filter(each => each.isBare);
    const isHabit =
      found.length > Math.max(names.length / 2, 1) ||
      bare.length >= LEAST_FOR_HABIT ||
      bare.some(each => each.isPadded);
    // "CORO 1" beside "HIMNO 1" starts a count of its own.
    const isApart = word && found.some(each => taken.has(each.number));
    const mostRunOn = found.filter(runsOn).length > found.length / 2;
    for (const each of found) {
      const fits = !taken.has(each.number) && (mostRunOn || !runsOn(each));
      each.counts = each.isSure || (isHabit && !isApart && fits);
    }
  }
  return all;
}

// What a song's `fields`, title and file's name say its number is, in that order.
function claimsOf(title, fields, inTitle, inName) {
  // "12-la-barca" is a number and then the title, whatever the other files do.
  const leadsTitle = inName?.title && fold(inName.title) === fold(title);
  const names =
    inName?.counts || leadsTitle ? [{...inName, source: FILE_NAME}] : [];
  const isEchoed = ({number}) => number === inTitle.number && !runsOn(inTitle);
  const titles =
    inTitle &&
    ((inTitle.counts && /\D/.test(title)) ||
      [...fields, ...names].some(isEchoed))
      ? [{...inTitle, source: TITLE}]
      : [];
  return [...fields, ...titles, ...names];
}

// A song with no title but its number takes its first line.
function titleOf(hymn, claims, report) {
  const {title} = claims.find(claim => claim.source === TITLE) ?? hymn;
  if (!title) {
    report.warn(hymn.origin, 'it has no title, and takes its first line');
  }
  return title || (firstLineOf(hymn) ?? '').replace(/^[/ ]+|[,;:./ ]+$/g, '');
}

/**
 * Settles each draft hymn's `number` from its `songbooks`, `title` and `fileName`,
 * and takes it out of the title. A hymn with no `songbooks` list has had its
 * number settled by its reader.
 */
export function withStatedNumbers(hymns, report) {
  const inTitles = leadingNumbers(hymns.map(hymn => hymn.title));
  const inNames = leadingNumbers(hymns.map(hymn => hymn.fileName));
  // A song may be in several songbooks. This book is the one that most songs name.
  const named = Map.groupBy(
    hymns.flatMap(hymn => hymn.songbooks ?? []),
    songbook => songbook.source,
  );
  const byShare = (a, b) =>
    named.get(b.source).length - named.get(a.source).length;
  const allClaims = hymns.map(({title, songbooks}, at) =>
    songbooks
      ? claimsOf(title, songbooks.sort(byShare), inTitles[at], inNames[at])
      : [],
  );
  const claimants = Map.groupBy(allClaims, ([first]) => first?.number);
  const byName = inNames.filter(each => each?.counts).map(each => each.number);
  const areNamesDistinct = new Set(byName).size === byName.length;

  return hymns.map((hymn, index) => {
    const claims = allClaims[index];
    const isRepeated = claimants.get(claims[0]?.number).length > 1;
    const name = claims.find(claim => claim.source === FILE_NAME);
    const chosen =
      (isRepeated && areNamesDistinct && name) || claims[0] || hymn;
    const rival = claims.find(({number}) => number !== chosen.number);
    if (rival) {
      report.warn(
        hymn.origin,
        `numbered ${chosen.number} by ${chosen.source}, though ${rival.source} says ${rival.number}`,
      );
    }
    const title = titleOf(hymn, claims, report);
    return {...hymn, number: chosen.number, title};
  });
}
