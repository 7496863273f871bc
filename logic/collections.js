import {Refusal} from './refusal.js';
import {looksEmpty, startOf} from './typedText.js';

export const LONGEST_NAME = 60;
export const MOST_HYMNS = 200;

const comparable = name => name.normalize('NFC').toLowerCase();

/** Gives a function that trims a name, adds " (2)", " (3)"… if it is taken, and takes it. */
export function createNamer(takenNames) {
  const taken = new Set(takenNames.map(comparable));
  return typed => {
    const wanted = typed.replace(/[\r\n]+/g, ' ').trim();
    for (let copy = 1; ; copy++) {
      const suffix = copy === 1 ? '' : ` (${copy})`;
      const name =
        startOf(wanted, LONGEST_NAME - suffix.length).trimEnd() + suffix;
      if (!taken.has(comparable(name))) {
        taken.add(comparable(name));
        return name;
      }
    }
  };
}

/** `typed`, trimmed, with a suffix if it is among `takenNames`. */
export function uniqueName(typed, takenNames) {
  if (looksEmpty(typed)) {
    throw new Refusal('collections.needsName');
  }
  return createNamer(takenNames)(typed);
}

export function withHymnAdded(numbers, number) {
  if (numbers.includes(number)) {
    throw new Refusal('collections.already');
  }
  return [...numbers, number];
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

/** The two stored lists as one, in which each collection has its `hymnNumbers`. */
export function joinCollections(collections, items) {
  const numbersOf = new Map(
    items.map(item => [item.collectionId, item.hymnNumbers]),
  );
  return collections.map(collection => ({
    ...collection,
    hymnNumbers: numbersOf.get(collection.id) ?? [],
  }));
}
