import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePickerMock = Platform.select({
  ios: NativeDateTimePicker,
  android: DateTimePickerAndroid.open,
});
const getNativeProps = () => nativePickerMock.mock.lastCall[0];

function renderPicker(mode, value) {
  const onConfirm = jest.fn();
  const renderSheet = jest.fn((picker) => picker);
  render(
    <DateTimePicker mode={mode} value={value} onConfirm={onConfirm} renderSheet={renderSheet} />,
  );

  // Android's dialog confirms by itself; on iOS the user then presses the sheet's Done button.
  function confirmInstant(timestamp) {
    act(() => getNativeProps().onValueChange({}, new Date(timestamp)));
    if (Platform.OS === 'ios') renderSheet.mock.lastCall[1]();
  }

  return { onConfirm, confirmInstant };
}

it('opens the native picker on the wall-clock date in UTC', () => {
  renderPicker('date', '2027-05-03');

  expect(getNativeProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2027, 4, 3, 12)),
  });
});

it.each([
  ['date', '2027-05-03', '1958-03-28'],
  ['time', '12:00', '02:30'],
])('confirms a %s as a wall-clock string', (mode, value, expectedValue) => {
  const { onConfirm, confirmInstant } = renderPicker(mode, value);

  confirmInstant(Date.UTC(1958, 2, 28, 2, 30));

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});
