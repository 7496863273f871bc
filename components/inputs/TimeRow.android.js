import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {uses24HourClock} from 'react-native-localize';

import {dateAt, timeOf} from '../../logic/clockTime';
import {MenuRow} from '../lists/MenuRow';
import {Prose} from '../text/Prose';

export function TimeRow({label, time, onChange, testID}) {
  const is24Hour = uses24HourClock();
  const pick = () =>
    DateTimePickerAndroid.open({
      is24Hour,
      mode: 'time',
      onValueChange: (_, date) => onChange(timeOf(date)),
      value: dateAt(time),
    });
  return (
    <MenuRow
      glyph="schedule"
      label={label}
      leadsOn
      onPress={pick}
      testID={testID}>
      <Prose>{is24Hour ? time : moment(dateAt(time)).format('h:mm A')}</Prose>
    </MenuRow>
  );
}
