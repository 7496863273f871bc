import {firstAtLeast} from '../sortedNumbers.js';

const LEADING_NUMBER =
  /^(?:(?:himno|hymn) ?)?(?:(?:n|no|nro|num|numero|number) ?)?(\d+)(?: (.+))?$/;

/** The `number` that a folded query starts with, if any, and the `rest` of it. */
export function leadingNumber(folded) {
  const match = LEADING_NUMBER.exec(folded);
  return match && {number: Number(match[1]), rest: match[2]};
}

/** 45, then 450–459, then 4500–4599: one run of the sorted list for each. */
export function numbersStartingWith(numbers, prefix) {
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
