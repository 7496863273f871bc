// A record's value as stored text, `{"version": 1, "data": …}`, and back.
import {Refusal} from '../../logic/refusal';
import {isWithin} from '../../logic/shapes';

// Android cannot read back a row over 2 MB, and a character takes up to 3 bytes.
const LONGEST_TEXT = 650000;

export const versionOf = record => 1 + (record.upgrades?.length ?? 0);

export function wrap(record, data) {
  const text = JSON.stringify({version: versionOf(record), data});
  if (text.length > LONGEST_TEXT) {
    throw new Refusal('storage.tooLarge');
  }
  return text;
}

/** Gives `{value, wasDamaged}`: all that is usable of `data`, in today's format. */
export function upgrade(record, {version, data}) {
  let hasFailed = false;
  function upgraded(older, step) {
    try {
      return step(older);
    } catch {
      hasFailed = true;
      // A list is tried again entry by entry, so that a bad one costs only itself.
      return Array.isArray(older) && older.length > 1
        ? older.flatMap(entry => upgraded([entry], step))
        : older;
    }
  }

  const hasVersion = Number.isInteger(version) && version > 0;
  if (hasVersion && version > versionOf(record)) {
    throw new Refusal('storage.newer');
  }
  const steps = hasVersion ? (record.upgrades ?? []).slice(version - 1) : [];
  const latest = steps.reduce(upgraded, data);
  const value = record.salvage(latest);
  return {
    value,
    wasDamaged: hasFailed || !hasVersion || !isWithin(latest, value),
  };
}

function parseWhole(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Resolves to the same for stored text. */
export async function unwrap(record, text) {
  const stored = parseWhole(text);
  if (stored?.data !== undefined) {
    return upgrade(record, stored);
  }
  // A browser fetches this only now. If it cannot, the read fails and changes nothing.
  const {parseDamaged} = await import('./repair');
  const {value} = upgrade(record, {...parseDamaged(record, text)});
  return {value, wasDamaged: true};
}
