import {Switch, View} from 'react-native';

import {usePalette} from '../../styles/theme';

/** The system's switch, as a picture. The row around it takes the taps. */
export function SwitchMark({isOn}) {
  const {accent, card, softInk} = usePalette();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        thumbColor={card}
        trackColor={{false: softInk, true: accent}}
        value={isOn}
      />
    </View>
  );
}
