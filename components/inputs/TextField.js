import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, TextInput} from 'react-native';

import {CORNER, SPACE} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';

/**
 * A text input whose `label` is both its hint and its spoken name. Its ref has
 * `focus()`, `blur()` and `selectAll()`.
 */
export function TextField({label, ref, selectTextOnFocus, style, ...props}) {
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef();
  const [selection, setSelection] = useState();
  // A selection that stayed set would keep the user from moving the cursor.
  useEffect(() => setSelection(undefined), [selection]);

  function selectAll() {
    if (props.value) {
      input.current.focus();
      setSelection({start: 0, end: props.value.length});
    }
  }
  useImperativeHandle(ref, () => ({
    blur: () => input.current.blur(),
    focus: () => input.current.focus(),
    selectAll,
  }));

  // `selectTextOnFocus` is not enough on a phone. iOS skips it with `autoFocus`.
  // Android applies it at the next layout, so that it can select the first key.
  const selecting = {
    android: {onFocus: selectAll},
    ios: {onFocus: selectAll, selectTextOnFocus},
    web: {selectTextOnFocus},
  }[Platform.OS];
  return (
    <TextInput
      aria-label={label}
      cursorColor={palette.accent}
      placeholder={label}
      placeholderTextColor={palette.softInk}
      ref={input}
      selection={selection}
      style={[styles.field, style]}
      {...(selectTextOnFocus && selecting)}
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
