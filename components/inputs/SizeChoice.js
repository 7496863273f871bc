import {StyleSheet, Text, View} from 'react-native';

import {TEXT_SIZES} from '../../logic/textSize';
import {CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {Tappable} from '../buttons/Tappable';

export function SizeChoice({label, value, onChange, testID}) {
  const styles = useStyles();
  return (
    <View aria-label={label} role="radiogroup" style={styles.group}>
      {TEXT_SIZES.map(size => (
        <Tappable
          aria-checked={size === value}
          key={size}
          onPress={() => onChange(size)}
          role="radio"
          style={[styles.option, size === value && styles.chosen]}
          testID={`${testID}.${size}`}>
          <Text style={[styles.name, size === value && styles.chosenName]}>
            {size}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    group: {flexDirection: 'row', gap: SPACE.s},
    option: {
      alignItems: 'center',
      borderColor: palette.accent,
      borderRadius: CORNER,
      borderWidth: 1,
      flex: 1,
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
    },
    chosen: {backgroundColor: palette.accent},
    name: {color: palette.accent, fontSize: 18, fontWeight: '600'},
    chosenName: {color: palette.onAccent},
  }),
);
