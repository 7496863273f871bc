// How a restored copy joins what the device has. Nothing of the device's is
// dropped or reordered, and joining the same copy again changes nothing.
import {chunk} from 'es-toolkit/array/chunk';

import {createNamer, joinCollections, MOST_HYMNS} from './collections.js';
import {HISTORY_LIMIT} from './history.js';

function missingFrom(mine, theirs) {
  const numbers = new Set(mine.map(entry => entry.hymnNumber));
  return theirs.filter(entry => !numbers.has(entry.hymnNumber));
}

export const mergeHistory = (mine, theirs) =>
  [...mine, ...missingFrom(mine, theirs)].slice(0, HISTORY_LIMIT);

/** Each list keeps its own order, even if its clock was moved. */
function interleave(mine, theirs, staysAhead) {
  const merged = [];
  let next = 0;
  for (const added of theirs) {
    while (next < mine.length && staysAhead(mine[next], added)) {
      merged.push(mine[next++]);
    }
    merged.push(added);
  }
  return [...merged, ...mine.slice(next)];
}

/** Newest first. */
export const mergeFavorites = (mine, theirs) =>
  interleave(mine, missingFrom(mine, theirs), (a, b) => a.addedAt >= b.addedAt);

/** The copy sets what is still at its default, but never a running notification. */
export function mergeSettings(mine, theirs, defaults) {
  const fixed = ['notifyEnabled', mine.notifyEnabled && 'notifyTime'];
  const taken = Object.keys(defaults)
    .filter(name => mine[name] === defaults[name] && !fixed.includes(name))
    .map(name => [name, theirs[name]]);
  return {...mine, ...Object.fromEntries(taken)};
}

const byAge = (a, b) => new Date(a.createdAt) - new Date(b.createdAt);

const oldestFirst = (mine, added) =>
  interleave(mine, [...added].sort(byAge), (a, b) => byAge(a, b) <= 0);

/** `collections`, with one under `name` for each of `items` that has lost its own. */
export function withStandIns(collections, items, name) {
  const freeName = createNamer(collections.map(each => each.name));
  const standIns = items
    .filter(item => !collections.some(({id}) => id === item.collectionId))
    .map(({collectionId: id, updatedAt}) => ({
      id,
      name: freeName(name),
      createdAt: updatedAt,
      updatedAt,
    }));
  return oldestFirst(collections, standIns);
}

/** Each collection with its hymns, and as several if it has too many. */
const versionsIn = ({collections, items}) =>
  joinCollections(collections, items).flatMap(({hymnNumbers, ...rest}) =>
    (hymnNumbers.length > 0 ? chunk(hymnNumbers, MOST_HYMNS) : [[]]).map(
      part => ({...rest, hymnNumbers: part}),
    ),
  );

// A version is known by its hymns in order, with its name or its id. An id loses
// any + that it gained on arriving where it was taken.
const marksOf = ({id, name, hymnNumbers}) => [
  `${hymnNumbers} id ${id.replace(/\++$/, '')}`,
  `${hymnNumbers} name ${name}`,
];

/**
 * Takes and gives `{collections, items}`. Each version that the device lacks
 * arrives as a collection of its own, so no order is ever mixed with another.
 */
export function mergeCollections(mine, theirs) {
  const held = new Set(versionsIn(mine).flatMap(marksOf));
  const ids = new Set(mine.collections.map(({id}) => id));
  const freeName = createNamer(mine.collections.map(({name}) => name));
  const items = new Map(mine.items.map(item => [item.collectionId, item]));

  const added = versionsIn(theirs)
    .filter(version => !marksOf(version).some(mark => held.has(mark)))
    .map(({hymnNumbers, ...collection}) => {
      let {id, name, updatedAt} = collection;
      while (ids.has(id)) {
        id += '+';
      }
      ids.add(id);
      items.set(id, {collectionId: id, hymnNumbers, updatedAt});
      return {...collection, id, name: freeName(name)};
    });
  return {
    collections: oldestFirst(mine.collections, added),
    items: [...items.values()],
  };
}
