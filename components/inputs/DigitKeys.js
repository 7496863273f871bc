import {useRef} from 'react';
import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';

import {say} from '../../logic/localization';
import {CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {Tappable} from '../buttons/Tappable';
import {Glyph} from '../text/Glyph';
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

function KeyFace({name}) {
  const styles = useStyles();
  return name === 'erase' ? (
    <Glyph name="backspace" size={28} style={styles.erase} />
  ) : (
    <Text
      maxFontSizeMultiplier={BAR_TEXT_GROWTH}
      style={name === 'go' ? styles.goLabel : styles.digit}>
      {name === 'go' ? say('actions.open') : name}
    </Text>
  );
}

/**
 * A telephone's keys, with Erase and Open on either side of the 0. `onChange` is
 * given a function from the digits so far to the new ones.
 */
export function DigitKeys({canGo, erasesAll, onChange, onGo, style, testID}) {
  const styles = useStyles();
  const minHeight = keyHeight(useWindowDimensions().height);
  const keys = useRef();

  function press(name) {
    if (name === 'go') {
      onGo();
    } else if (name === 'erase') {
      onChange(typed => (erasesAll ? '' : typed.slice(0, -1)));
    } else {
      onChange(typed => typed + name);
    }
  }
  const {isOverlapping, touchProps} = useOverlappingTaps(touch => {
    const name = keyAt(touch, keys.current);
    // Open is left out: its hymn's title has not been seen yet.
    if (name && name !== 'go') {
      press(name);
    }
  });
  const labels = {erase: say(erasesAll ? 'pad.eraseAll' : 'pad.erase')};

  return (
    <View
      ref={keys}
      style={[styles.keys, style]}
      testID={`${testID}.keys`}
      {...touchProps}>
      {ROWS.flat().map(name => (
        <Tappable
          aria-label={labels[name]}
          disabled={name === 'go' && !canGo}
          isRepeatable={name !== 'go'}
          key={name}
          onPress={() => isOverlapping() || press(name)}
          style={[styles.key, {minHeight}, name === 'go' && styles.go]}
          testID={`${testID}.${name.replace(/\d/, 'key.$&')}`}>
          <KeyFace name={name} />
        </Tappable>
      ))}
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
    erase: {color: palette.deepAccent},
    go: {backgroundColor: palette.accent},
    goLabel: {color: palette.onAccent, fontSize: 22, fontWeight: '600'},
  }),
);
