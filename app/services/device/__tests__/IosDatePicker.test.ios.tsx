import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { IosDatePicker } from '../IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const libraryPicker = jest.mocked(DateTimePicker);
const props = { value: new Date(2026, 2, 14), onSelect: jest.fn(), onDismiss: jest.fn() };

test('shows an inline calendar on the given date', () => {
  render(<IosDatePicker {...props} />);

  expect(libraryPicker.mock.lastCall?.[0]).toMatchObject({
    mode: 'date',
    display: 'inline',
    value: props.value,
  });
});

test.each([
  ['light', '#B04A00'],
  ['dark', '#FFB777'],
] as const)('uses the %s accent color', (colorScheme, accentColor) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  render(<IosDatePicker {...props} />);

  expect(libraryPicker.mock.lastCall?.[0]).toMatchObject({ accentColor });
});

test('reports the selected date', () => {
  const date = new Date(2026, 2, 20);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  render(<IosDatePicker {...props} />);

  libraryPicker.mock.lastCall?.[0].onValueChange?.(event, date);

  expect(props.onSelect).toHaveBeenCalledWith(date);
});
