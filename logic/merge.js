// How a restored copy joins what the device has. Nothing of the device's is
// dropped or reordered, and joining the same copy again changes nothing.
import {createNamer, MOST_HYMNS} from './collections.js';
import {HISTORY_LIMIT} from './history.js';

function missingFrom(mine, theirs) {
  const numbers = new Set(mine.map(entry => entry.hymnNumber));
  return theirs.filter(entry => !numbers.has(entry.hymnNumber));
}

export const mergeHistory = (mine, theirs) =>
  [...mine, ...missingFrom(mine, theirs)].slice(0, HISTORY_LIMIT);

/** Newest first. Each list keeps its own order, even if its clock was moved. */
export function mergeFavorites(mine, theirs) {
  const merged = [];
  let next = 0;
  for (const added of missingFrom(mine, theirs)) {
    while (next < mine.length && mine[next].addedAt >= added.addedAt) {
      merged.push(mine[next++]);
    }
    merged.push(added);
  }
  return [...merged, ...mine.slice(next)];
}

/** The copy sets what is still at its default, but never a running notification. */
export function mergeSettings(mine, theirs, defaults) {
  const fixed = ['notifyEnabled', mine.notifyEnabled && 'notifyTime'];
  const taken = Object.keys(defaults)
    .filter(name => mine[name] === defaults[name] && !fixed.includes(name))
    .map(name => [name, theirs[name]]);
  return {...mine, ...Object.fromEntries(taken)};
}

/**
 * A collection that both have gains the copy's hymns at its end. If they would
 * not fit, the copy's arrives as another, under an id that a repeat finds again.
 */
export function mergeCollections(mine, theirs) {
  const merged = new Map(mine.map(collection => [collection.id, collection]));
  const freeName = createNamer(mine.map(({name}) => name));

  function join(added, id) {
    const present = merged.get(id);
    if (!present) {
      return merged.set(id, {...added, id, name: freeName(added.name)});
    }
    const numbers = new Set([...present.hymnNumbers, ...added.hymnNumbers]);
    return numbers.size > Math.max(MOST_HYMNS, present.hymnNumbers.length)
      ? join(added, `${id}+`)
      : merged.set(id, {...present, hymnNumbers: [...numbers]});
  }
  theirs.forEach(added => join(added, added.id));
  return [...merged.values()];
}
