// History is a list of `{hymnNumber, openedAt, place?}`, newest first. Its order
// is the order of opening: the dates are never compared, since clocks move. A
// place is `{leftAt, stanza?, chorus?, list?}`: what was on screen when the hymn
// was left. A place in a chorus also has the stanza before it.

export const HISTORY_LIMIT = 50;
const RECENT_LIMIT = 10;
const MINUTE_MS = 60 * 1000;
// After this the hymn is being sung anew, and nobody should start on a late verse.
const STANZA_HOLDS_MS = 10 * MINUTE_MS;
// Longer than any service, sermon and all.
const LIST_HOLDS_MS = 6 * 60 * MINUTE_MS;

export const entryOf = (history, number) =>
  history.find(entry => entry.hymnNumber === number);

const dated = ({stanza, chorus, list}, now) =>
  stanza || list
    ? {stanza, chorus, list, leftAt: now.toISOString()}
    : undefined;

/** `start` is the place at which the hymn opens. */
export function withOpen(history, number, start, now) {
  const entry = {
    hymnNumber: number,
    openedAt: now.toISOString(),
    place: dated(start, now),
  };
  const others = history.filter(({hymnNumber}) => hymnNumber !== number);
  return [entry, ...others].slice(0, HISTORY_LIMIT);
}

/** Notes `where` a hymn was left. With no stanza and no list, forgets its place. */
export function withPlace(history, number, where, now) {
  const left = entryOf(history, number);
  const place = dated(where, now);
  if (!left || (!place && !left.place)) {
    return history;
  }
  return history.map(entry => (entry === left ? {...entry, place} : entry));
}

/**
 * What still holds of a place, and `forMs`, how long until some of that lapses.
 * One dated in the future does not hold at all.
 */
export function heldPlace({leftAt, stanza, chorus, list} = {}, now) {
  const age = now - new Date(leftAt);
  const holds = ms => age >= 0 && age < ms;
  if (stanza && holds(STANZA_HOLDS_MS)) {
    return {stanza, chorus, list, forMs: STANZA_HOLDS_MS - age};
  }
  return list && holds(LIST_HOLDS_MS) ? {list, forMs: LIST_HOLDS_MS - age} : {};
}

export function recentNumbers(history, isInBook) {
  return history
    .map(entry => entry.hymnNumber)
    .filter(isInBook)
    .slice(0, RECENT_LIMIT);
}
