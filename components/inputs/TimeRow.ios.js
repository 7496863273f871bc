import DateTimePicker from '@react-native-community/datetimepicker';

import {dateAt, timeOf} from '../../logic/clockTime';
import {usePalette} from '../../styles/theme';
import {MenuRow} from '../lists/MenuRow';
import {usePickerValue} from './usePickerValue';

/** A row that shows and changes a time of day, "HH:mm". */
export function TimeRow({label, time, onChange, testID}) {
  const [shown, change] = usePickerValue(time, onChange);
  return (
    <MenuRow glyph="schedule" label={label}>
      <DateTimePicker
        accentColor={usePalette().accent}
        accessibilityLabel={label}
        mode="time"
        onValueChange={(_, date) => change(timeOf(date))}
        testID={testID}
        value={dateAt(shown)}
      />
    </MenuRow>
  );
}
