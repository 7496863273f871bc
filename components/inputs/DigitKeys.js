import {memo, useCallback, useRef} from 'react';
import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';

import {say} from '../../logic/localization';
import {CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {GlyphButton} from '../buttons/GlyphButton';
import {Tappable} from '../buttons/Tappable';
import {useOverlappingTaps} from './useOverlappingTaps';

// Keys take a share of the screen's height, between these limits.
const keyHeight = screenHeight =>
  Math.min(Math.max(Math.floor(screenHeight / 11), TOUCH_TARGET), 72);

const ROWS = [[...'123'], [...'456'], [...'789'], ['erase', '0', 'go']];

function keyAt({pageX, pageY}, keys) {
  const {x, y, width, height} = keys.getBoundingClientRect();
  const row = ROWS[Math.floor(((pageY - y) / height) * ROWS.length)];
  return row?.[Math.floor(((pageX - x) / width) * row.length)];
}

const Key = memo(function Digit({digit, onPress, minHeight, testID}) {
  const styles = useStyles();
  return (
    <Tappable
      isRepeatable
      onPress={() => onPress(digit)}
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
export function DigitKeys({canGo, erasesAll, onChange, onGo, style, testID}) {
  const styles = useStyles();
  const minHeight = keyHeight(useWindowDimensions().height);
  const keys = useRef();
  const erase = () => onChange(typed => (erasesAll ? '' : typed.slice(0, -1)));
  const add = useCallback(
    digit => onChange(typed => typed + digit),
    [onChange],
  );
  // Open is left out: its hymn's title has not been seen yet.
  const {isOverlapping, touchProps} = useOverlappingTaps(touch => {
    const key = keyAt(touch, keys.current);
    if (key === 'erase') {
      erase();
    } else if (key && key !== 'go') {
      add(key);
    }
  });
  const onPress = useCallback(
    digit => isOverlapping() || add(digit),
    [add, isOverlapping],
  );
  const keyFor = digit => (
    <Key digit={digit} key={digit} {...{minHeight, onPress, testID}} />
  );
  return (
    <View
      ref={keys}
      style={[styles.keys, style]}
      testID={`${testID}.keys`}
      {...touchProps}>
      {[...'123456789'].map(keyFor)}
      <GlyphButton
        glyph="backspace"
        isRepeatable
        label={say(erasesAll ? 'pad.eraseAll' : 'pad.erase')}
        onPress={() => isOverlapping() || erase()}
        style={styles.key}
        testID={`${testID}.erase`}
      />
      {keyFor('0')}
      <Tappable
        disabled={!canGo}
        onPress={() => isOverlapping() || onGo()}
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
      paddingVertical: SPACE.s,
      // A browser would take two thumbs for a pinch, and zoom.
      touchAction: 'pan-y',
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
