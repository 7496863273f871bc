// Reads what it can of stored text that does not parse.
import {jsonrepair} from 'jsonrepair';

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
export function parseDamaged(record, text) {
  if (!Array.isArray(record.empty)) {
    return parseRepaired(text);
  }
  // A quote inside a string is escaped, so only an entry starts like this.
  const [head, ...entries] = text.split(/[[,](?=\{"\w)/);
  return {...parseRepaired(head), data: entries.map(parseRepaired).flat()};
}
