// Android's time row and the picker library's Android JavaScript, over a fake
// of its dialog.
import {render, screen} from '@testing-library/react-native';

import {TimeRow} from '../../components/inputs/TimeRow.android';
import {tap} from '../../jest/app';
import {phone} from '../../jest/phone';

const mockDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => {
  require('react-native').NativeModules.RNCTimePicker = {
    open: options => mockDialog(options),
  };
  return require('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android');
});
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  time: require('@react-native-community/datetimepicker/src/timepicker.android')
    .default,
}));

const onChange = jest.fn();

function show() {
  onChange.mockClear();
  render(
    <TimeRow label="Time" onChange={onChange} testID="time" time="20:05" />,
  );
}

test.each([
  [true, '20:05'],
  [false, '8:05 PM'],
])(
  'with a 24-hour clock: %s, it shows %s and picks',
  async (is24Hour, text) => {
    phone.uses24HourClock = is24Hour;
    show();
    expect(screen.getByText(text)).toBeVisible();
    mockDialog.mockResolvedValue({
      action: 'timeSetAction',
      timestamp: new Date().setHours(6, 45),
    });
    await tap('time');
    expect(mockDialog.mock.lastCall[0]).toMatchObject({
      is24Hour,
      value: new Date().setHours(20, 5, 0, 0),
    });
    expect(onChange.mock.calls).toEqual([['06:45']]);
  },
);

test('dismissing the dialog changes nothing', async () => {
  show();
  mockDialog.mockClear().mockResolvedValue({action: 'dismissedAction'});
  await tap('time');
  expect(mockDialog).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});
