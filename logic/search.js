import {fold} from './fold.js';
import {firstAtLeast} from './sortedNumbers.js';

const NUMBER_QUERY = /^(?:himno ?)?0*(\d+)$/;

/** The hymn number that a query such as `045`, `#45` or `himno 45` names. */
export function numberInQuery(query) {
  return numberIn(fold(query));
}

function numberIn(folded) {
  const match = NUMBER_QUERY.exec(folded);
  return match && Number(match[1]);
}

/** 45, then 450–459, then 4500–4599: one run of the sorted list for each. */
function numbersStartingWith(numbers, prefix) {
  // Zeros alone are the start of a padded number, such as 045.
  if (prefix === 0) {
    return numbers;
  }
  const last = numbers[numbers.length - 1];
  let found = [];
  for (let scale = 1; prefix * scale <= last; scale *= 10) {
    found = found.concat(
      numbers.slice(
        firstAtLeast(numbers, prefix * scale),
        firstAtLeast(numbers, (prefix + 1) * scale),
      ),
    );
  }
  return found;
}

/** What is searched: a line for each hymn. No folded query can hold a tab. */
export const searchableText = hymns =>
  hymns.map(hymn => `${hymn.titleFolded}\t${hymn.firstLineFolded}`).join('\n');

/**
 * Makes `search(query)`, which gives hymn numbers, best first. `numbers` is
 * sorted, and `text` is the `searchableText` of those hymns.
 */
export function createSearch(numbers, text) {
  const lines = text.split('\n');
  // The last query's matches: each one's line, and where in it the match starts.
  const positions = new Int32Array(lines.length);
  const columns = new Int32Array(lines.length);
  let count = 0;
  let last = null;

  // One pass over all the text costs far less than a call for each line.
  function scan(wanted) {
    let kept = 0;
    let position = 0;
    let start = 0;
    let at = text.indexOf(wanted);
    while (at >= 0) {
      while (start + lines[position].length < at) {
        start += lines[position++].length + 1;
      }
      positions[kept] = position;
      columns[kept++] = at - start;
      at = text.indexOf(wanted, start + lines[position].length);
    }
    return kept;
  }

  // A query that extends the last can match only where that did, or further on.
  function narrow(wanted) {
    let kept = 0;
    for (let i = 0; i < count; i++) {
      const column = lines[positions[i]].indexOf(wanted, columns[i]);
      if (column >= 0) {
        positions[kept] = positions[i];
        columns[kept++] = column;
      }
    }
    return kept;
  }

  /** Titles that start with the query, then the other matches. */
  function ranked() {
    const found = new Array(count);
    let next = 0;
    for (let i = 0; i < count; i++) {
      if (columns[i] === 0) {
        found[next++] = numbers[positions[i]];
      }
    }
    for (let i = 0; i < count; i++) {
      if (columns[i] !== 0) {
        found[next++] = numbers[positions[i]];
      }
    }
    return found;
  }

  function searchText(wanted) {
    count = last && wanted.startsWith(last) ? narrow(wanted) : scan(wanted);
    last = wanted;
    return ranked();
  }

  return function search(query) {
    const wanted = fold(query);
    if (wanted === '') {
      return numbers;
    }
    const number = numberIn(wanted);
    return number === null
      ? searchText(wanted)
      : numbersStartingWith(numbers, number);
  };
}
