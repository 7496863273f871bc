import {StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {say} from '../../logic/localization';
import {SPACE, TITLE_BAR_BUTTON} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {GlyphButton} from '../buttons/GlyphButton';

/** The top of every screen. A `heading` element takes the place of a `title`. */
export function TitleBar({title, heading, onBack, actions, testID}) {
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
          style={TITLE_BAR_BUTTON}
          testID="nav.back"
        />
      )}
      {heading ?? (
        <Text
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          role="heading"
          style={[styles.title, !onBack && styles.indented]}
          testID={testID}>
          {title}
        </Text>
      )}
      {actions}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    bar: {
      alignItems: 'flex-start',
      backgroundColor: palette.bar,
      flexDirection: 'row',
    },
    title: {
      color: palette.ink,
      flex: 1,
      fontSize: 22,
      fontWeight: '600',
      lineHeight: 28,
      paddingRight: SPACE.m,
      paddingVertical: 14,
    },
    indented: {paddingLeft: SPACE.l},
  }),
);
