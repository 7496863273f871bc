// The serif's widths in ems, each on the wide side for its kind of letter.
const SPACE_EMS = 0.21;
const LETTER_EMS = [
  [/[iíjlI.,:;¡!]/, 0.36],
  [/[frst]/, 0.47],
  [/[mwMW]/, 0.97],
  [/[a-zá-ü]/, 0.6],
  [/./, 0.75],
];

const emsOf = word =>
  [...word].reduce(
    (sum, letter) => sum + LETTER_EMS.find(([kind]) => kind.test(letter))[1],
    0,
  );

/** How many lines of `ems` a title takes, or Infinity if a word overfills one. */
export function titleLines(title, ems) {
  let lines = 0;
  let room = 0;
  for (const width of title.split(/\s+/).map(emsOf)) {
    if (width > room) {
      lines += width > ems ? Infinity : 1;
      room = ems;
    }
    room -= width + SPACE_EMS;
  }
  return lines;
}
