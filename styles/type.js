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
