import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {COLUMN, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';

/** A row of BarButtons, clear of the home bar. At a page's side, it wraps. */
export function BottomBar({isAtSide, ...props}) {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  const clearance = {
    paddingBottom: bottom,
    paddingLeft: isAtSide ? 0 : left,
    paddingRight: isAtSide ? 0 : right,
  };
  return (
    <View style={[styles.bar, clearance]}>
      <View style={[styles.row, isAtSide && styles.wrapped]} {...props} />
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    bar: {backgroundColor: palette.bar},
    row: {...COLUMN, flexDirection: 'row', paddingVertical: SPACE.xs},
    wrapped: {flexWrap: 'wrap'},
  }),
);
