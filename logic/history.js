// History is a list of `{hymnNumber, openedAt, place?}`, newest first. Its order
// is the order of opening: the dates are never compared, since clocks move.

const HISTORY_LIMIT = 50;
const RECENT_LIMIT = 10;
const RESUME_WINDOW_MS = 10 * 60 * 1000;

export const entryOf = (history, number) =>
  history.find(entry => entry.hymnNumber === number);

export const withoutHymn = (history, number) =>
  history.filter(entry => entry.hymnNumber !== number);

const placeAt = (stanza, now) =>
  stanza ? {stanza, leftAt: now.toISOString()} : undefined;

/** `stanza` is where the hymn was resumed, or null if it starts at the top. */
export function withOpen(history, number, stanza, now) {
  const entry = {
    hymnNumber: number,
    openedAt: now.toISOString(),
    place: placeAt(stanza, now),
  };
  return [entry, ...withoutHymn(history, number)].slice(0, HISTORY_LIMIT);
}

/** Notes the stanza where a hymn was left, or with null forgets it. */
export function withPlace(history, number, stanza, now) {
  const left = entryOf(history, number);
  if (!left || (!stanza && !left.place)) {
    return history;
  }
  return history.map(entry =>
    entry === left ? {...entry, place: placeAt(stanza, now)} : entry,
  );
}

export const withRestored = (history, {entry, position}) => [
  ...history.slice(0, position),
  entry,
  ...history.slice(position),
];

/** The stanza at which the strip reopens a hymn, or null for the top. */
export function resumeStanza(history, number, now) {
  const place = entryOf(history, number)?.place;
  const age = now - new Date(place?.leftAt);
  return age >= 0 && age <= RESUME_WINDOW_MS ? place.stanza : null;
}

export function recentNumbers(history, isInBook) {
  return history
    .map(entry => entry.hymnNumber)
    .filter(isInBook)
    .slice(0, RECENT_LIMIT);
}
