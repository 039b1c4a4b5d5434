import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../types';

/** Opens the system dialog once per mount, because reopening it resets the pending selection. */
export function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
