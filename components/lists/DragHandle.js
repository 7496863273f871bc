import {Pressable, StyleSheet} from 'react-native';

import {usePalette} from '../../styles/theme';
import {Glyph} from '../text/Glyph';
import {useGrip} from './useGrip';

// A thumb that means to scroll has moved on by then.
const HOLD_MS = 150;

/** Starts a drag when held. Screen readers use the row's actions instead. */
export function DragHandle({onDrag, testID}) {
  return (
    <Pressable
      aria-hidden
      delayLongPress={HOLD_MS}
      style={styles.handle}
      tabIndex={-1}
      testID={testID}
      {...useGrip(onDrag)}>
      <Glyph color={usePalette().softInk} name="drag-handle" size={28} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {alignItems: 'center', justifyContent: 'center', width: 56},
});
