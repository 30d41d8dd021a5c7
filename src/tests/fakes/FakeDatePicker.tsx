import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../services/DatePicker';

/** A test types the date as YYYY-MM-DD. */
export function FakeDatePicker({ label, value, onChange }: DatePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
