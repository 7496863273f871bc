import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectTextSize} from '../../data/store/settings';
import {SPACE, TITLE_BAR_BUTTON} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {
  BAR_TEXT_GROWTH,
  forEachTextSize,
  lettersToFill,
  serifTitle,
} from '../../styles/type';
import {useIsScreenLow} from '../../styles/useIsScreenLow';

const TITLE = forEachTextSize(points => serifTitle(points * 0.5 + 9.5));
// The two buttons, and a number of three digits.
const BESIDE_TITLE = 2 * TITLE_BAR_BUTTON.minWidth + 64;

/**
 * A hymn's number and title, in the title bar. A title that would take more than
 * two lines between the buttons goes below them, across the whole bar.
 */
export function HymnHeading({hymn: {number, title}}) {
  const styles = useStyles();
  const {fontScale, width} = useWindowDimensions();
  const size = useSelector(selectTextSize);
  const isLow = useIsScreenLow();
  const type = TITLE[isLow ? 'S' : size];
  const points = type.fontSize * Math.min(fontScale, BAR_TEXT_GROWTH);
  const isBelow =
    title.length > 2 * lettersToFill(width - BESIDE_TITLE, points);

  return (
    <View
      accessible
      role="heading"
      style={[isBelow ? styles.column : styles.row, !isLow && styles.roomy]}
      testID="hymn.header">
      <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.number}>
        {number}
      </Text>
      <Text
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        style={[type, styles.title, isBelow ? styles.below : styles.beside]}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      columnGap: SPACE.m,
      flex: 1,
      flexDirection: 'row',
      minHeight: TITLE_BAR_BUTTON.minHeight,
    },
    column: {flex: 1},
    roomy: {paddingVertical: SPACE.s},
    number: {
      color: palette.deepAccent,
      fontSize: 30,
      fontWeight: '700',
      lineHeight: 40,
    },
    title: {color: palette.ink},
    beside: {flex: 1},
    // Its top edge overlaps the buttons, which must keep their taps.
    below: {
      marginHorizontal: SPACE.l - TITLE_BAR_BUTTON.minWidth,
      pointerEvents: 'none',
    },
  }),
);
