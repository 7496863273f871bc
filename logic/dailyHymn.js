export const DAILY_HYMN_LABEL = 'Himno del día';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_DAY = Date.UTC(2000, 0, 1);
const STRIDE = 7919;

/** Calendar days from 2000-01-01 to the local date, whatever the UTC offset. */
function dayIndex(date) {
  const day = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return (day - FIRST_DAY) / DAY_MS;
}

export function dailyHymnNumber(sortedNumbers, date) {
  const count = sortedNumbers.length;
  // A phone with a flat clock battery can report a date before 2000.
  const position = (((dayIndex(date) * STRIDE) % count) + count) % count;
  return sortedNumbers[position];
}

export function msUntilTomorrow(now) {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1) - now;
}
