import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfToday, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { formatDay, formatLocalDate } from '../domain/dates';
import { useActiveScheme, useColorTokens } from '../theme/AppearanceProvider';

export interface DatePickerProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string;
  onChange: (value: string) => void;
  /** The look of the closed picker, on a platform that has none of its own. */
  children: ReactNode;
}

/** Picks a day up to today: with the system's compact control on iOS, and its dialog on Android. */
export default function DatePicker({
  label,
  value,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  const scheme = useActiveScheme();
  const colors = useColorTokens();
  const pickerProps = {
    value: parseISO(value),
    maximumDate: endOfToday(),
    onValueChange: (_event: unknown, date: Date) => onChange(formatLocalDate(date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        themeVariant={scheme}
        accentColor={colors.accentText}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${formatDay(value)}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
