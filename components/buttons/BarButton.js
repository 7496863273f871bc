import {StyleSheet, Text} from 'react-native';

import {CORNER, SPACE} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {Glyph} from '../text/Glyph';
import {Tappable} from './Tappable';

/** An icon over its name, in a bar. */
export function BarButton({glyph, label, isLit, style, ...props}) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable style={[styles.button, isLit && styles.lit, style]} {...props}>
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
    button: {
      alignItems: 'center',
      borderRadius: CORNER,
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      minHeight: 54,
      minWidth: 60,
      paddingVertical: SPACE.xs,
    },
    lit: {backgroundColor: palette.page},
    label: {
      color: palette.ink,
      fontSize: 12,
      fontWeight: '500',
      // Buttons are equal, but for a name that a fifth of a narrow bar would cut.
      minWidth: 60,
      textAlign: 'center',
    },
  }),
);
