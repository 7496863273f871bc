import {memo} from 'react';
import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';

import {say} from '../../logic/localization';
import {CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {GlyphButton} from '../buttons/GlyphButton';
import {Tappable} from '../buttons/Tappable';

// Keys take a share of the screen's height, between these limits.
const keyHeight = screenHeight =>
  Math.min(Math.max(Math.floor(screenHeight / 11), TOUCH_TARGET), 72);

const Key = memo(function Digit({digit, onChange, minHeight, testID}) {
  const styles = useStyles();
  return (
    <Tappable
      isRepeatable
      onPress={() => onChange(typed => typed + digit)}
      style={[styles.key, {minHeight}]}
      testID={`${testID}.key.${digit}`}>
      <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.digit}>
        {digit}
      </Text>
    </Tappable>
  );
});

/**
 * A telephone's keys, with Erase and Open on either side of the 0. `onChange` is
 * given a function from the digits so far to the new ones.
 */
export function DigitKeys({canGo, onChange, onGo, style, testID}) {
  const styles = useStyles();
  const minHeight = keyHeight(useWindowDimensions().height);
  const keyFor = digit => (
    <Key digit={digit} key={digit} {...{minHeight, onChange, testID}} />
  );
  return (
    <View style={[styles.keys, style]}>
      {[...'123456789'].map(keyFor)}
      <GlyphButton
        glyph="backspace"
        isRepeatable
        label={say('pad.erase')}
        onPress={() => onChange(typed => typed.slice(0, -1))}
        style={styles.key}
        testID={`${testID}.erase`}
      />
      {keyFor('0')}
      <Tappable
        disabled={!canGo}
        onPress={onGo}
        style={[styles.key, styles.go]}
        testID={`${testID}.go`}>
        <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.goLabel}>
          {say('actions.open')}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    keys: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 6,
      paddingHorizontal: SPACE.m,
      paddingTop: SPACE.s,
    },
    key: {
      alignItems: 'center',
      borderColor: palette.accent,
      borderRadius: CORNER,
      borderWidth: 1,
      flexBasis: '30%',
      flexGrow: 1,
      justifyContent: 'center',
    },
    digit: {
      color: palette.ink,
      fontSize: 32,
      fontWeight: '600',
      lineHeight: 36,
      userSelect: 'none',
    },
    go: {backgroundColor: palette.accent},
    goLabel: {color: palette.onAccent, fontSize: 22, fontWeight: '600'},
  }),
);
