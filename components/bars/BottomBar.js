import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {COLUMN, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';

/** A row of BarButtons, clear of the home bar. */
export function BottomBar(props) {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  const clearance = {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.bar, clearance]}>
      <View style={styles.row} {...props} />
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    bar: {backgroundColor: palette.bar},
    row: {...COLUMN, flexDirection: 'row', padding: SPACE.xs},
  }),
);
