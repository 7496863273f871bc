import {StyleSheet} from 'react-native';

import {LINE_SPACING, LYRIC_POINTS} from '../logic/textSize';

export const SERIF = 'Literata';

// Bars are always on screen, so their text grows less than the page's.
export const BAR_TEXT_GROWTH = 1.3;

/** A style for each of the four text sizes, from its lyric size in points. */
export const forEachTextSize = build =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(LYRIC_POINTS).map(([size, points]) => [
        size,
        build(points),
      ]),
    ),
  );

/** One line of lyrics. The gap below tells a new line from a wrapped one. */
export const LYRIC_LINE = forEachTextSize(points => ({
  fontFamily: SERIF,
  fontSize: points,
  lineHeight: points * LINE_SPACING,
  marginBottom: Math.round(points * 0.36),
}));

/** A hymn's title, at about `points`. */
export function serifTitle(points) {
  const fontSize = Math.round(points);
  return {fontFamily: SERIF, fontSize, lineHeight: Math.round(fontSize * 1.3)};
}

// On the wide side for the serif's letters, so that an estimate errs toward room.
const LETTER_EMS = 0.62;

/** How many of the serif's letters can be trusted to fit in `width`. */
export const lettersToFill = (width, points) =>
  Math.floor(width / (points * LETTER_EMS));
