import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { WhenBox } from '../src/components/forms/WhenBox';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('../src/components/Icon', () => ({ Icon: () => null }));

/** Opens the system's picker and answers it. Returns what the field was given. */
function pick(mode, date, type = 'set') {
  const onChange = jest.fn();
  render(<WhenBox mode={mode} label="When" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /When/ }));
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.lastCall[0].onChange({ type }, date);
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', {}, date);
    fireEvent.press(screen.getByRole('button', { name: type === 'set' ? 'Done' : 'Close' }));
  }
  return onChange.mock.lastCall?.[0];
}

test.each([
  ['00:15', new Date('2027-02-10T00:15:00Z')],
  ['23:30', new Date('2027-02-10T23:30:00Z')],
])('a day and a time picked at %s are what the picker showed', (time, date) => {
  expect(pick('date', date)).toBe('2027-02-10');
  expect(pick('time', date)).toBe(time);
});

test('a dismissed picker changes nothing', () => {
  expect(pick('date', new Date(), 'dismissed')).toBeUndefined();
});

test('the picker works in UTC, and reaches back before 1970', () => {
  render(<WhenBox mode="date" label="Born" max="2027-02-10" />);
  fireEvent.press(screen.getByRole('button'));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;

  expect([picker.timeZoneName, picker.minimumDate.getUTCFullYear()]).toEqual(['UTC', 1900]);
});

test('an optional time can be cleared', () => {
  const onChange = jest.fn();
  render(<WhenBox optional mode="time" label="When" value="09:30" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear the time' }));

  expect(onChange).toHaveBeenCalledWith(null);
});
