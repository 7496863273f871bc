import {Pressable, StyleSheet} from 'react-native';

/** Anything that can be tapped. It dims while pressed. */
export function Tappable({style, ...props}) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, (pressed || props.disabled) && styles.dim]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dim: {opacity: 0.6},
});
