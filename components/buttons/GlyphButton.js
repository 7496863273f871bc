import {StyleSheet} from 'react-native';

import {TOUCH_TARGET} from '../../styles/metrics';
import {usePalette} from '../../styles/theme';
import {Glyph} from '../text/Glyph';
import {Tappable} from './Tappable';

export function GlyphButton({glyph, label, color, style, ...props}) {
  const palette = usePalette();
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...props}>
      <Glyph name={glyph} size={28} color={color ?? palette.deepAccent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
});
