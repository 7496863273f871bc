import {CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {usePalette} from '../../styles/theme';
import {MenuRow} from '../lists/MenuRow';
import {usePickerValue} from './usePickerValue';

const fieldStyle = ({accent, card, ink}) => ({
  background: card,
  border: `1px solid ${accent}`,
  borderRadius: CORNER,
  color: ink,
  font: '18px system-ui, sans-serif',
  minHeight: TOUCH_TARGET,
  paddingInline: SPACE.s,
});

export function TimeRow({label, time, onChange, testID}) {
  // The field is empty while a part of it is being retyped.
  const [shown, change] = usePickerValue(
    time,
    value => value && onChange(value),
  );
  return (
    <MenuRow glyph="schedule" label={label}>
      <input
        aria-label={label}
        data-testid={testID}
        onChange={event => change(event.target.value)}
        style={fieldStyle(usePalette())}
        type="time"
        value={shown}
      />
    </MenuRow>
  );
}
