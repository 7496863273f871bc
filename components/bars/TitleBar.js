import {StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {BAR_TEXT_GROWTH, SERIF} from '../../styles/type';
import {GlyphButton} from '../buttons/GlyphButton';

/** The top of every screen. With a `number`, the title is that hymn's. */
export function TitleBar({title, number, onBack, actions, testID}) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const clearance = {paddingTop: top, paddingLeft: left, paddingRight: right};
  return (
    <View style={[styles.bar, clearance]}>
      {onBack && (
        <GlyphButton
          glyph="arrow-back"
          label={say('actions.back')}
          onPress={onBack}
          style={styles.back}
          testID="nav.back"
        />
      )}
      <View
        accessible
        role="heading"
        style={[styles.heading, !onBack && styles.indented]}
        testID={testID}>
        {number && (
          <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.number}>
            {number}
          </Text>
        )}
        <Text
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          style={number ? styles.hymnTitle : styles.title}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      backgroundColor: palette.bar,
      flexDirection: 'row',
    },
    back: {minHeight: 56, minWidth: 52},
    heading: {
      alignItems: 'center',
      columnGap: SPACE.m,
      flex: 1,
      flexDirection: 'row',
      minHeight: 56,
      paddingRight: SPACE.m,
      paddingVertical: SPACE.xs,
    },
    indented: {paddingLeft: SPACE.l},
    number: {color: palette.deepAccent, fontSize: 30, fontWeight: '700'},
    title: {color: palette.ink, flex: 1, fontSize: 22, fontWeight: '600'},
    hymnTitle: {
      color: palette.ink,
      flex: 1,
      fontFamily: SERIF,
      fontSize: 19,
      lineHeight: 25,
    },
  }),
);
