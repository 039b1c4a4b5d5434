import type { ReactElement } from 'react';

import { parseLocalDate, toLocalDate } from '../../app/domain/localDate';
import type { DatePickerProps } from '../../app/services/types';

export function BrowserDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={toLocalDate(value)}
      onChange={({ target }) => {
        if (target.value !== '') onSelect(parseLocalDate(target.value));
      }}
      style={{ padding: 12, borderRadius: 16, border: '1px solid', font: '18px Inter-Regular' }}
    />
  );
}
