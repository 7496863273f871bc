import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {selectTextSize} from '../../data/store/settings';
import {titleLines} from '../../logic/titleLines';
import {SPACE, TITLE_BAR_BUTTON} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {BAR_TEXT_GROWTH, forEachTextSize, serifTitle} from '../../styles/type';

// Two lines of the largest are no taller than the bar's buttons.
const BAR_TITLE = forEachTextSize(points => serifTitle(points / 3 + 12));
const BAR_LINES = 2;
const WHOLE_TITLE = forEachTextSize(serifTitle);
// A number of three digits and the pad's button, which grow with the system's text.
const BESIDE_TITLE = 132;

/** By an estimate, since measuring the bar would delay the hymn's first frame. */
function useFitsBar(title, size) {
  const {fontScale, width} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  const growth = Math.min(fontScale, BAR_TEXT_GROWTH);
  const room =
    width - left - right - TITLE_BAR_BUTTON.minWidth - BESIDE_TITLE * growth;
  return (
    titleLines(title, room / growth / BAR_TITLE[size].fontSize) <= BAR_LINES
  );
}

/** A hymn's number and what fits of its title, in the title bar. */
export function HymnHeading({hymn: {number, title}}) {
  const styles = useStyles();
  const size = useSelector(selectTextSize);
  return (
    <View accessible role="heading" style={styles.row} testID="hymn.header">
      <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.number}>
        {number}
      </Text>
      <Text
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        numberOfLines={BAR_LINES}
        style={[BAR_TITLE[size], styles.title]}>
        {title}
      </Text>
    </View>
  );
}

/** Goes above the lyrics, and shows only a title that the bar may have cut. */
export function WholeTitle({title}) {
  const styles = useStyles();
  const size = useSelector(selectTextSize);
  return (
    !useFitsBar(title, size) && (
      <Text
        // A screen reader has read it whole in the bar.
        aria-hidden
        style={[WHOLE_TITLE[size], styles.whole]}
        testID="hymn.title">
        {title}
      </Text>
    )
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      columnGap: SPACE.s,
      flex: 1,
      flexDirection: 'row',
      minHeight: TITLE_BAR_BUTTON.minHeight,
    },
    number: {
      color: palette.deepAccent,
      fontSize: 30,
      fontWeight: '700',
      lineHeight: 40,
    },
    title: {color: palette.ink, flex: 1},
    whole: {
      borderBottomColor: palette.rule,
      borderBottomWidth: 1,
      color: palette.deepAccent,
      marginBottom: SPACE.m,
      paddingBottom: SPACE.s,
    },
  }),
);
