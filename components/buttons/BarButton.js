import {StyleSheet, Text} from 'react-native';

import {CORNER, SPACE} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {Glyph} from '../text/Glyph';
import {Tappable} from './Tappable';

/** An icon over its name, in the tab bar or the hymn's toolbar. */
export function BarButton({glyph, label, isLit, ...props}) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable style={[styles.button, isLit && styles.lit]} {...props}>
      <Glyph name={glyph} color={palette.deepAccent} />
      <Text
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    // A longer name gets more of the bar, so five of them fit at 320 dp.
    button: {
      alignItems: 'center',
      borderRadius: CORNER,
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      minHeight: 54,
      minWidth: 52,
      paddingHorizontal: 2,
      paddingVertical: SPACE.xs,
    },
    lit: {backgroundColor: palette.page},
    label: {color: palette.ink, fontSize: 12, fontWeight: '500'},
  }),
);
