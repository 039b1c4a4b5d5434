import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import type { DatePickerProps } from '../types';

const ACCENT_COLORS = { light: '#B04A00', dark: '#FFB777' };

/** An inline calendar. It has no dismiss control, so the enclosing dialog provides one. */
export function IosDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      accentColor={ACCENT_COLORS[colorScheme]}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}
