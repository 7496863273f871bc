import {StyleSheet, Text, View} from 'react-native';

import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {SERIF} from '../../styles/type';
import {Tappable} from '../buttons/Tappable';
import {Prose} from '../text/Prose';

/** A hymn in a list. `handle` sits at its end, outside the part that opens it. */
export function HymnRow({hymn, handle, ...props}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tappable style={styles.opener} {...props}>
        <Text style={styles.number}>{hymn.number}</Text>
        <View style={styles.words}>
          <Text style={styles.title}>{hymn.title}</Text>
          <Prose kind="aside">{hymn.firstLine}</Prose>
        </View>
      </Tappable>
      {handle}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    row: {
      backgroundColor: palette.card,
      borderBottomColor: palette.page,
      borderBottomWidth: 1,
      flexDirection: 'row',
    },
    opener: {
      alignItems: 'center',
      columnGap: SPACE.l,
      flex: 1,
      flexDirection: 'row',
      padding: SPACE.m,
    },
    number: {
      color: palette.accent,
      fontSize: 26,
      fontVariant: ['tabular-nums'],
      fontWeight: '700',
      minWidth: 48,
      textAlign: 'right',
    },
    words: {flex: 1},
    title: {
      color: palette.ink,
      fontFamily: SERIF,
      fontSize: 19,
      lineHeight: 26,
    },
  }),
);
