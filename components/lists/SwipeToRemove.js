import {useMemo, useRef, useState} from 'react';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {isDeliberateSwipe} from '../../logic/gestures';
import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {usePalette} from '../../styles/theme';
import {Glyph} from '../text/Glyph';
import {Prose} from '../text/Prose';

// Whichever of these a finger travels first decides between swipe and scroll.
const SWIPE_START = 16;
const SCROLL_START = 12;

const CLOSING = {
  duration: 150,
  toValue: 0,
  useNativeDriver: Platform.OS !== 'web',
};

/** It turns red once letting go would remove the row. */
function Underside({willRemove}) {
  const palette = usePalette();
  const backgroundColor = willRemove ? palette.danger : palette.page;
  const color = willRemove ? palette.onAccent : palette.ink;
  return (
    <View aria-hidden style={[styles.underside, {backgroundColor}]}>
      <Glyph color={color} name="delete" />
      <Prose style={{color}}>{say('actions.remove')}</Prose>
    </View>
  );
}

/**
 * Calls `onRemove` after a deliberate swipe to the left. A row that is still
 * there when that has resolved slides back. `children` is a function, which is
 * told whether the row is being swiped. One that `isLifted` cannot be, or a
 * finger that drifted left would end its drag.
 *
 * Gesture Handler's own Swipeable adds speed to distance, so a flick opens it.
 */
export function SwipeToRemove({onRemove, isLifted, children}) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const [willRemove, setWillRemove] = useState(false);
  const remove = useRef();
  remove.current = onRemove;

  const pan = useMemo(() => {
    const close = () =>
      Animated.timing(translateX, CLOSING).start(
        ({finished}) => finished && setIsSwiping(false),
      );
    return Gesture.Pan()
      .enabled(!isLifted)
      .runOnJS(true)
      .activeOffsetX(-SWIPE_START)
      .failOffsetY([-SCROLL_START, SCROLL_START])
      .onUpdate(travel => {
        translateX.setValue(Math.min(travel.translationX, 0));
        setIsSwiping(true);
        setWillRemove(isDeliberateSwipe(travel));
      })
      .onEnd((travel, wasLetGo) => {
        if (wasLetGo && isDeliberateSwipe(travel)) {
          remove.current().then(close);
        } else {
          close();
        }
      });
  }, [isLifted, translateX]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View>
        {isSwiping && <Underside willRemove={willRemove} />}
        <Animated.View style={{transform: [{translateX}]}}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  underside: {
    alignItems: 'center',
    columnGap: SPACE.xs,
    flexDirection: 'row',
    inset: 0,
    justifyContent: 'flex-end',
    paddingRight: SPACE.l,
    position: 'absolute',
  },
});
