import {execFileSync} from 'node:child_process';

import {ROOT} from '../../tools/paths.cjs';

const NUMBERS = Array.from({length: 645}, (_, position) => position * 2 + 1);
const HOUR = 3600000;
// Every five hours through 2027, and around the first day of the count.
const INSTANTS = [
  ...Array.from({length: 1752}, (_, i) => Date.UTC(2027, 0, 1) + i * 5 * HOUR),
  ...Array.from({length: 20}, (_, i) => Date.UTC(1999, 11, 30) + i * 5 * HOUR),
];

/** Node fixes its time zone at start, so each zone gets a process of its own. */
function runIn(timeZone) {
  const script = `
    import {dailyHymnNumber, msUntilTomorrow} from './logic/dailyHymn.js';
    const numbers = ${JSON.stringify(NUMBERS)};
    console.log(JSON.stringify(${JSON.stringify(INSTANTS)}.map(ms => [
      dailyHymnNumber(numbers, new Date(ms)),
      ms + msUntilTomorrow(new Date(ms)),
    ])));`;
  return JSON.parse(
    execFileSync(process.execPath, ['--input-type=module'], {
      cwd: ROOT,
      env: {...process.env, TZ: timeZone},
      input: script,
    }),
  );
}

/** Counts days with no Date arithmetic: whole years, then months, then days. */
function dayIndexOf(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  const isLeap = y => y % 4 === 0 && (y % 100 !== 0 || y % 400 === 0);
  const months = [
    31,
    isLeap(year) ? 29 : 28,
    31,
    30,
    31,
    30,
    31,
    31,
    30,
    31,
    30,
  ];
  let days = -365;
  for (let y = 1999; y < year; y++) {
    days += isLeap(y) ? 366 : 365;
  }
  return months.slice(0, month - 1).reduce((a, b) => a + b, days + day - 1);
}

test.each([
  'America/Chicago',
  'America/Santiago',
  'America/Havana',
  'Europe/Madrid',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('the hymn follows the formula, and changes at midnight, in %s', timeZone => {
  const {format} = new Intl.DateTimeFormat('sv', {timeZone});
  const dayAt = ms => dayIndexOf(format(ms));

  runIn(timeZone).forEach(([number, midnight], i) => {
    const day = dayAt(INSTANTS[i]);
    expect([number, dayAt(midnight - 1), dayAt(midnight)]).toEqual([
      NUMBERS.at((day * 7919) % NUMBERS.length),
      day,
      day + 1,
    ]);
  });
});
