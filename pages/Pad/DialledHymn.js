import {StyleSheet, Text, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Prose} from '../../components/text/Prose';
import {getHymn, hasHymn} from '../../data/hymnal/book';
import {selectTextSize} from '../../data/store/settings';
import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {forEachTextSize, serifTitle} from '../../styles/type';

const TITLE = forEachTextSize(points => serifTitle(points / 2 + 12));

/** The digits typed so far, over their hymn's title or why there is none. */
export function DialledHymn({digits, minHeight}) {
  const styles = useStyles();
  const size = useSelector(selectTextSize);
  const number = Number(digits);
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.ground, {minHeight}]}
      testID="pad.dialled">
      <Text style={styles.digits}>{digits}</Text>
      {hasHymn(number) ? (
        <Text numberOfLines={3} style={[TITLE[size], styles.title]}>
          {getHymn(number).title}
        </Text>
      ) : (
        <Prose kind="error" style={styles.centred}>
          {say('pad.missing', {number})}
        </Prose>
      )}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    ground: {
      alignItems: 'center',
      backgroundColor: palette.page,
      justifyContent: 'center',
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.s,
    },
    digits: {color: palette.deepAccent, fontSize: 48, fontWeight: '700'},
    title: {color: palette.ink, textAlign: 'center'},
    centred: {textAlign: 'center'},
  }),
);
