import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {themed} from '../../styles/theme';

const SIDE_WIDTH = 208;

/**
 * Holds a page's bars, at its foot or its side. It is the same view in both
 * places, so that a rotation neither stops a tune nor closes a sheet.
 */
export function ControlPanel({isAtSide, children}) {
  const styles = useStyles();
  const {right} = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={isAtSide && [styles.side, {paddingRight: right}]}
      // A sheet's taps pass through here, and must not just dismiss its keyboard.
      keyboardShouldPersistTaps="always"
      scrollEnabled={isAtSide}
      style={[styles.panel, isAtSide && {width: SIDE_WIDTH + right}]}>
      {children}
    </ScrollView>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    panel: {backgroundColor: palette.bar, flexGrow: 0, flexShrink: 0},
    side: {flexGrow: 1, justifyContent: 'flex-end'},
  }),
);
