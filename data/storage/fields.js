// What a record's `salvage` is built from. A field is a function that gives the
// usable form of any value, or undefined if it has none.
import {uniqBy} from 'es-toolkit/array/uniqBy';

import {asList, isObject} from '../../logic/shapes';

// Deeper than any format, and far from what would overflow the stack.
const DEEPEST_FIELD = 8;

const isShallow = (value, depth = DEEPEST_FIELD) =>
  Object(value) !== value ||
  (depth > 0 && Object.values(value).every(part => isShallow(part, depth - 1)));

export const field = (test, fallback) => value =>
  test(value) ? value : fallback;

export const optional = test => field(value => !value || test(value));

/**
 * An object with `fields`, which is unusable without each of those `needed`. Any
 * other may be a later version's, and is kept unless `knownOnly`.
 */
export const objectOf =
  (fields, needed = []) =>
  (data, {knownOnly} = {}) => {
    const found = isObject(data) ? data : {};
    const valueOf = name =>
      Object.hasOwn(fields, name)
        ? fields[name](found[name], {knownOnly})
        : found[name];
    const kept = Object.fromEntries(
      Object.keys(knownOnly ? fields : {...found, ...fields})
        .map(name => [name, valueOf(name)])
        .filter(([, value]) => value !== undefined && isShallow(value)),
    );
    return needed.every(name => name in kept) ? kept : undefined;
  };

/** A list of such objects. Of two alike in the first needed field, one is kept. */
export const listOf = (fields, needed) => (data, options) => {
  const salvage = objectOf(fields, needed);
  const entries = asList(data).map(entry => salvage(entry, options));
  return uniqBy(entries.filter(Boolean), entry => entry[needed[0]]);
};
