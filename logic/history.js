// History is a list of `{hymnNumber, openedAt, place?}`, newest first. Its order
// is the order of opening: the dates are never compared, since clocks move. A
// place is `{leftAt, stanza?, list?}`: what was on screen when the hymn was left.

export const HISTORY_LIMIT = 50;
const RECENT_LIMIT = 10;
const RESUME_WINDOW_MS = 10 * 60 * 1000;

export const entryOf = (history, number) =>
  history.find(entry => entry.hymnNumber === number);

export const withoutHymn = (history, number) =>
  history.filter(entry => entry.hymnNumber !== number);

const dated = ({stanza, list}, now) =>
  stanza || list
    ? {stanza: stanza ?? undefined, list, leftAt: now.toISOString()}
    : undefined;

/** `start` is the `{stanza, list}` with which the hymn opens. */
export function withOpen(history, number, start, now) {
  const entry = {
    hymnNumber: number,
    openedAt: now.toISOString(),
    place: dated(start, now),
  };
  return [entry, ...withoutHymn(history, number)].slice(0, HISTORY_LIMIT);
}

/** Notes the `{stanza, list}` at which a hymn was left. With neither, forgets it. */
export function withPlace(history, number, where, now) {
  const left = entryOf(history, number);
  const place = dated(where, now);
  if (!left || (!place && !left.place)) {
    return history;
  }
  return history.map(entry => (entry === left ? {...entry, place} : entry));
}

/** Puts a removed entry back, unless its hymn has been opened again since. */
export const withRestored = (history, {entry, position}) =>
  entryOf(history, entry.hymnNumber)
    ? history
    : [...history.slice(0, position), entry, ...history.slice(position)];

/** How much longer a place holds. One dated in the future does not hold at all. */
export function msUntilExpiry(place, now) {
  const age = now - new Date(place?.leftAt);
  return age >= 0 && age < RESUME_WINDOW_MS ? RESUME_WINDOW_MS - age : 0;
}

/** The `{stanza, list}` with which a card reopens its hymn. */
export const placeToResume = (place, now) =>
  msUntilExpiry(place, now) > 0 ? {stanza: place.stanza, list: place.list} : {};

export function recentNumbers(history, isInBook) {
  return history
    .map(entry => entry.hymnNumber)
    .filter(isInBook)
    .slice(0, RECENT_LIMIT);
}
