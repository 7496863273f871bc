import {StyleSheet, Text, View} from 'react-native';

import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {SERIF} from '../../styles/type';
import {Tappable} from '../buttons/Tappable';
import {Glyph} from '../text/Glyph';
import {Prose} from '../text/Prose';

/** A hymn in a list. `handle` sits at its end, outside the part that opens it. */
export function HymnRow({hymn, handle, isChecked, ...props}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tappable style={styles.opener} {...props}>
        <Text style={styles.number}>{hymn.number}</Text>
        <View style={styles.words}>
          <Text style={styles.title}>{hymn.title}</Text>
          <Prose kind="aside">{hymn.firstLine}</Prose>
        </View>
        {isChecked && (
          <View
            aria-label={say('collections.already')}
            role="img"
            testID={`${props.testID}.check`}>
            <Glyph name="check-circle" style={styles.check} />
          </View>
        )}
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
    check: {color: palette.accent},
    words: {flex: 1},
    title: {
      color: palette.ink,
      fontFamily: SERIF,
      fontSize: 19,
      lineHeight: 26,
    },
  }),
);
