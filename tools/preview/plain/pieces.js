// About 6 kB with gzip. Smaller pieces would only be more files to upload.
const NUMBERS_PER_PIECE = 25;

export const pieceOf = number => Math.floor(number / NUMBERS_PER_PIECE);

export const pieceFile = (hash, piece) => `lyrics.${hash}.${piece}.json`;
