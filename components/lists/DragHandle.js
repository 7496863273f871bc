import {Pressable, StyleSheet} from 'react-native';

import {usePalette} from '../../styles/theme';
import {Glyph} from '../text/Glyph';

/** Starts a drag when touched. Screen readers use the row's actions instead. */
export function DragHandle({onDrag, testID}) {
  return (
    <Pressable
      aria-hidden
      delayPressIn={0}
      onPressIn={onDrag}
      style={styles.handle}
      tabIndex={-1}
      testID={testID}>
      <Glyph color={usePalette().softInk} name="drag-handle" size={28} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    // Or a browser scrolls the list instead.
    touchAction: 'none',
    width: 56,
  },
});
