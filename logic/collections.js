import {Refusal} from './refusal.js';

export const LONGEST_NAME = 60;
const MOST_HYMNS = 200;

const comparable = name => name.normalize('NFC').toLowerCase();

/** The start of `name`, never ending in half an emoji or a space. */
const shortened = (name, length) =>
  name
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();

/** `typed`, trimmed, with " (2)", " (3)"… if it is among `takenNames`. */
export function uniqueName(typed, takenNames) {
  const wanted = typed.trim();
  if (wanted === '') {
    throw new Refusal('collections.needsName');
  }
  const taken = new Set(takenNames.map(comparable));
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 ? '' : ` (${copy})`;
    const name = shortened(wanted, LONGEST_NAME - suffix.length) + suffix;
    if (!taken.has(comparable(name))) {
      return name;
    }
  }
}

export function withHymnsAdded(numbers, added) {
  if (added.some(number => numbers.includes(number))) {
    throw new Refusal('collections.already');
  }
  if (numbers.length + added.length > MOST_HYMNS) {
    throw new Refusal('collections.full');
  }
  return [...numbers, ...added];
}

/** `numbers` in the given order. Any that it omits, being hidden, stay put. */
export function withOrder(numbers, order) {
  const moving = order.filter(number => numbers.includes(number));
  let next = 0;
  return numbers.map(number =>
    moving.includes(number) ? moving[next++] : number,
  );
}

export function withMove(numbers, from, to) {
  const moved = [...numbers];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
