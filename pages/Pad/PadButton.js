import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {BarButton} from '../../components/buttons/BarButton';
import {say} from '../../logic/localization';
import {SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {NumberPad} from './NumberPad';

/** The title bar's way to the number pad. */
export function PadButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <BarButton
        aria-label={say('pad.open')}
        glyph="dialpad"
        isLit
        label={say('pad.button')}
        onPress={() => {
          // Search's keyboard would cover the keys.
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
        testID="pad.open"
      />
      {isOpen && <NumberPad onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 0,
    flexShrink: 0,
    margin: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
  },
});
