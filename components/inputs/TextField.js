import {StyleSheet, TextInput} from 'react-native';

import {CORNER, SPACE} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';

/** A text input whose `label` is both its hint and its spoken name. */
export function TextField({label, style, ...props}) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      cursorColor={palette.accent}
      placeholder={label}
      placeholderTextColor={palette.softInk}
      style={[styles.field, style]}
      {...props}
    />
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    field: {
      backgroundColor: palette.card,
      borderColor: palette.accent,
      borderRadius: CORNER,
      borderWidth: 1,
      color: palette.ink,
      fontSize: 18,
      minHeight: 52,
      outlineColor: palette.accent,
      padding: SPACE.m,
    },
  }),
);
