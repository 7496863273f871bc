// A record's value as stored text, `{"version": 1, "data": …}`, and back.
import {jsonrepair} from 'jsonrepair';

import {Refusal} from '../../logic/refusal';
import {isWithin} from '../../logic/shapes';

// Android cannot read back a row over 2 MB, and a character takes up to 3 bytes.
const LONGEST_TEXT = 650000;

const versionOf = record => 1 + (record.upgrades?.length ?? 0);

export function wrap(record, data) {
  const text = JSON.stringify({version: versionOf(record), data});
  if (text.length > LONGEST_TEXT) {
    throw new Refusal('storage.tooLarge');
  }
  return text;
}

function parseWhole(text) {
  const stored = JSON.parse(text);
  if (stored.data === undefined) {
    throw new SyntaxError('The data is missing');
  }
  return stored;
}

const MOST_REPAIRS = 10;

// A number at the very end may have been cut, and hymn 12 is not hymn 123. A
// string cut after punctuation would be repaired by ending it at its first comma.
const DOUBTFUL_END = /[\s,:"\\/+()[\]{}]{0,16}\d{0,16}$/;

/** Where the text is past repair, this gives what comes before that point. */
function parseRepaired(text) {
  let readable = text;
  for (let tries = 0; tries < MOST_REPAIRS; tries++) {
    try {
      return JSON.parse(jsonrepair(readable.replace(DOUBTFUL_END, '')));
    } catch ({position = Infinity}) {
      readable = readable.slice(0, Math.min(position, readable.length - 1));
    }
  }
}

/** A list's entries are repaired one by one, so that none can spoil the next. */
function parseDamaged(record, text) {
  if (!Array.isArray(record.empty)) {
    return parseRepaired(text);
  }
  // A quote inside a string is escaped, so only an entry starts like this.
  const [head, ...entries] = text.split(/[[,](?=\{"\w)/);
  return {...parseRepaired(head), data: entries.map(parseRepaired).flat()};
}

/** Gives `{value, wasDamaged}`: all that is readable, in today's format. */
export function unwrap(record, text) {
  let hasFailed = false;
  function orElse(step, fallback) {
    try {
      return step();
    } catch {
      hasFailed = true;
      return fallback();
    }
  }
  // A list is tried again entry by entry, so that a bad one costs only itself.
  const upgraded = (older, upgrade) =>
    orElse(
      () => upgrade(older),
      () =>
        Array.isArray(older) && older.length > 1
          ? older.flatMap(entry => upgraded([entry], upgrade))
          : older,
    );

  const stored = orElse(
    () => parseWhole(text),
    () => parseDamaged(record, text),
  );
  const hasVersion = Number.isInteger(stored?.version) && stored.version > 0;
  const version = hasVersion ? stored.version : versionOf(record);
  if (version > versionOf(record)) {
    throw new Refusal('storage.newer');
  }
  const data = (record.upgrades ?? [])
    .slice(version - 1)
    .reduce(upgraded, stored?.data);
  const value = record.salvage(data);
  return {
    value,
    wasDamaged: hasFailed || !hasVersion || !isWithin(data, value),
  };
}
