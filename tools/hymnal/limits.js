import {refuse} from './report.js';

// Far past any real book. All but the first two keep one odd file from taking minutes.
const LIMITS = {
  hymns: [20000, '20,000 hymns'],
  bytes: [50e6, '50 MB'],
  lines: [2e6, '2,000,000 lines'],
  lineLength: [2000, '2,000 characters in a line'],
  parts: [500, '500 stanzas and choruses in a hymn'],
  blockLines: [200, '200 lines in a stanza'],
  blockLength: [10000, '10,000 characters in a stanza or in front matter'],
};

export function checkLimit(name, amount, origin) {
  const [most, inWords] = LIMITS[name];
  if (amount > most) {
    refuse(origin, `this is past the limit of ${inWords}`);
  }
}

/** Runs a reader of nested data, which overflows the stack if it is too deep. */
export function withinDepth(file, read) {
  try {
    return read();
  } catch (error) {
    if (/call stack/.test(error.message) && error.name === 'RangeError') {
      refuse({file}, 'this is nested too deeply to be a hymn');
    }
    throw error;
  }
}
