import {Pressable, StyleSheet} from 'react-native';

import {usePointerProps} from './usePointerProps';
import {useTapGuard} from './useTapGuard';

/**
 * Anything that can be tapped. It dims while pressed, and ignores the stray half
 * of a double tap. If it `isRepeatable`, quick taps on it each count.
 */
export function Tappable({isRepeatable, onPress, style, ...props}) {
  const guard = useTapGuard(isRepeatable);
  const press = event => guard.admit(event) && onPress();
  const pointerProps = usePointerProps(press, guard.isStray, props);
  return (
    <Pressable
      // Without this, VoiceOver sends a touch, which would be judged as one.
      onAccessibilityTap={props.disabled ? undefined : press}
      onPress={press}
      onPressIn={guard.notePress}
      role="button"
      style={({pressed}) => [style, (pressed || props.disabled) && styles.dim]}
      {...pointerProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dim: {opacity: 0.6},
});
