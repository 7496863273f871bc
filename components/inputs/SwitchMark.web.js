import {StyleSheet, View} from 'react-native';

import {themed} from '../../styles/theme';

// A browser's Switch holds an input, which may not sit inside another control.
export function SwitchMark({isOn}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    track: {
      backgroundColor: palette.softInk,
      borderRadius: 16,
      padding: 4,
      width: 52,
    },
    on: {alignItems: 'flex-end', backgroundColor: palette.accent},
    thumb: {
      backgroundColor: palette.card,
      borderRadius: 12,
      height: 24,
      width: 24,
    },
  }),
);
