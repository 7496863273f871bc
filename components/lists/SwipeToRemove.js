import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {SPACE} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {Glyph} from '../text/Glyph';

const SWIPE_DISTANCE = 80;

function Underside() {
  return (
    <View style={useStyles().underside}>
      <Glyph color={usePalette().onAccent} name="delete" />
    </View>
  );
}

const drawUnderside = () => <Underside />;

/** `onRemove` resolves to `{ok}`. If the row is not removed, it slides back. */
export function SwipeToRemove({onRemove, children}) {
  const row = useRef();
  async function remove() {
    const {ok} = await onRemove();
    if (!ok) {
      row.current?.close();
    }
  }
  return (
    <Swipeable
      onSwipeableWillOpen={remove}
      ref={row}
      renderRightActions={drawUnderside}
      rightThreshold={SWIPE_DISTANCE}>
      {children}
    </Swipeable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    underside: {
      alignItems: 'flex-end',
      backgroundColor: palette.danger,
      flex: 1,
      justifyContent: 'center',
      paddingRight: SPACE.xl,
    },
  }),
);
