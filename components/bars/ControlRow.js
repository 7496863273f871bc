import {StyleSheet, View} from 'react-native';

import {COLUMN} from '../../styles/metrics';
import {themed} from '../../styles/theme';

/** A row of controls between the lyrics and the toolbar. */
export function ControlRow({children}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    bar: {
      backgroundColor: palette.card,
      borderTopColor: palette.rule,
      borderTopWidth: 1,
    },
    row: {...COLUMN, alignItems: 'center', flexDirection: 'row'},
  }),
);
