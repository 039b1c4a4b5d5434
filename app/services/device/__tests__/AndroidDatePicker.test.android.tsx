import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from '../AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const props = { value: new Date(2026, 2, 14), onSelect: jest.fn(), onDismiss: jest.fn() };

beforeEach(() => jest.clearAllMocks());

test('opens the dialog on the given date', () => {
  render(<AndroidDatePicker {...props} />);

  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'date', value: props.value }),
  );
});

test('does not reopen the dialog on a re-render', () => {
  const { rerender } = render(<AndroidDatePicker {...props} />);

  rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('reports the selected date', () => {
  const date = new Date(2026, 2, 20);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  render(<AndroidDatePicker {...props} />);

  openDialog.mock.lastCall?.[0].onValueChange?.(event, date);

  expect(props.onSelect).toHaveBeenCalledWith(date);
});

test('reports a dismissal', () => {
  render(<AndroidDatePicker {...props} />);

  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(props.onDismiss).toHaveBeenCalled();
});

test('closes the dialog on unmount', () => {
  const { unmount } = render(<AndroidDatePicker {...props} />);

  unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
