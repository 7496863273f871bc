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

/**
 * Makes `search(query)`, which gives hymn numbers, best first. The three lists
 * run side by side in number order, and the two of text are already folded.
 */
export function createSearch({numbers, titles, firstLines}) {
  // Typing extends the last query, so only its matches can still match.
  let previous = {text: '', positions: numbers.map((_, position) => position)};
  const everything = previous;

  function searchText(text) {
    const {positions} = text.startsWith(previous.text) ? previous : everything;
    const matched = [];
    const leading = [];
    const others = [];
    for (let i = 0; i < positions.length; i++) {
      const position = positions[i];
      const at = titles[position].indexOf(text);
      if (at >= 0 || firstLines[position].includes(text)) {
        matched.push(position);
        (at === 0 ? leading : others).push(numbers[position]);
      }
    }
    previous = {text, positions: matched};
    return leading.concat(others);
  }

  return function search(query) {
    const text = fold(query);
    if (text === '') {
      return numbers;
    }
    const number = numberIn(text);
    return number === null
      ? searchText(text)
      : numbersStartingWith(numbers, number);
  };
}
