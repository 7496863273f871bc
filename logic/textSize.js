export const LYRIC_POINTS = {S: 16, M: 19, L: 23, XL: 28};
export const LINE_SPACING = 1.4;
export const TEXT_SIZES = Object.keys(LYRIC_POINTS);

export const nextTextSize = size =>
  TEXT_SIZES[(TEXT_SIZES.indexOf(size) + 1) % TEXT_SIZES.length];
