import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DatePicker from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the platform's picker received. */
function openPicker(onChange = jest.fn()) {
  render(
    <DatePicker label="Date" value="2027-01-08" onChange={onChange}>
      {null}
    </DatePicker>,
  );
  if (Platform.OS === 'ios') {
    return jest.mocked(DateTimePicker).mock.lastCall![0];
  }
  fireEvent.press(screen.getByRole('button', { name: /^Date/ }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('the picker opens on the local day', () => {
  expect(openPicker().value).toEqual(new Date(2027, 0, 8));
});

test('a late evening is reported as its local date', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange?.({} as never, new Date(2027, 0, 5, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});
