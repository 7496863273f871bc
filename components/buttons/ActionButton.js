import {StyleSheet, Text} from 'react-native';

import {CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {Tappable} from './Tappable';

/** A button with words. `kind` is 'main', 'danger' or 'quiet'. */
export function ActionButton({
  label,
  kind = 'main',
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.button, styles[kind], style]} {...props}>
      <Text
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, kind === 'quiet' && styles.quietLabel]}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    button: {
      borderRadius: CORNER,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACE.xl,
      paddingVertical: SPACE.s,
    },
    main: {backgroundColor: palette.accent},
    danger: {backgroundColor: palette.danger},
    quiet: {paddingHorizontal: SPACE.m},
    label: {
      color: palette.onAccent,
      fontSize: 18,
      fontWeight: '600',
      textAlign: 'center',
    },
    quietLabel: {color: palette.deepAccent},
  }),
);
