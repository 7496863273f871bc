import {useState} from 'react';
import {Keyboard} from 'react-native';

import {GlyphButton} from '../../../components/buttons/GlyphButton';
import {say} from '../../../logic/localization';
import {TITLE_BAR_BUTTON} from '../../../styles/metrics';
import {NumberPad} from './NumberPad';

/** The title bar's way to the number pad. */
export function PadButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <GlyphButton
        glyph="dialpad"
        label={say('pad.open')}
        onPress={() => {
          // Search's keyboard would cover the keys.
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={TITLE_BAR_BUTTON}
        testID="pad.open"
      />
      {isOpen && <NumberPad onClose={() => setIsOpen(false)} />}
    </>
  );
}
