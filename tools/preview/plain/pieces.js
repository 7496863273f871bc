import {uncached} from './loadApp.js';

// About 6 kB with gzip. Smaller pieces would only be more files to upload.
const NUMBERS_PER_PIECE = 25;

export const pieceOf = number => Math.floor(number / NUMBERS_PER_PIECE);

export const pieceFile = (hash, piece) => `lyrics.${hash}.${piece}.json`;

/** Calls `done(hymn)`, or `done(undefined, phrase)` with why there is none. */
export function fetchHymn({hash, pieces}, number, done) {
  if (pieces.indexOf(pieceOf(number)) < 0) {
    return done(undefined, 'pad.missing');
  }
  function ask(address, onFailure) {
    const request = new XMLHttpRequest();
    request.onloadend = () => {
      try {
        done(JSON.parse(request.responseText)[number], 'pad.missing');
      } catch {
        onFailure();
      }
    };
    request.open('GET', address);
    request.send();
  }
  const file = pieceFile(hash, pieceOf(number));
  ask(file, () =>
    ask(uncached(file), () => done(undefined, 'plain.unreachable')),
  );
}
