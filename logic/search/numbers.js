import {firstAtLeast} from '../sortedNumbers.js';

// As it is announced: "y el himno número 45". "Imno" and "inno" are spelt by ear.
const ANNOUNCED_NUMBER =
  /^(?:y )?(?:(?:el|al|los) )?(?:(?:h?[iy][mn]+os?|hymns?) ?)?(?:(?:n|no|nro|num|numero|number) ?)?(\d+)(?: |$)/;

/** The hymn `numbers` that a folded query starts with, and the `rest` of it. */
export function leadingNumbers(folded) {
  const numbers = [];
  let rest = folded;
  let match;
  while ((match = ANNOUNCED_NUMBER.exec(rest))) {
    numbers.push(Number(match[1]));
    rest = rest.slice(match[0].length);
  }
  return {numbers, rest};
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
