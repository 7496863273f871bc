import {StyleSheet, Text, useWindowDimensions} from 'react-native';

import {CORNER, SPACE} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {Glyph} from '../text/Glyph';
import {Tappable} from './Tappable';

// Below this width, "Colecciones" is wider than a fifth of the bar.
const NARROW_SCREEN = 360;

/** An icon over its name, in the tab bar or the hymn's toolbar. */
export function BarButton({glyph, label, isLit, ...props}) {
  const styles = useStyles();
  const palette = usePalette();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN;
  return (
    <Tappable style={[styles.button, isLit && styles.lit]} {...props}>
      <Glyph name={glyph} color={palette.deepAccent} />
      <Text
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        numberOfLines={1}
        style={[styles.label, isNarrow && styles.narrowLabel]}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: CORNER,
      flex: 1,
      justifyContent: 'center',
      minHeight: 54,
      minWidth: 60,
      paddingVertical: SPACE.xs,
    },
    lit: {backgroundColor: palette.page},
    label: {color: palette.ink, fontSize: 12, fontWeight: '500'},
    narrowLabel: {fontSize: 11},
  }),
);
