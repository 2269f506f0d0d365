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
  ['00:15', new Date(2027, 1, 10, 0, 15)],
  ['23:30', new Date(2027, 1, 10, 23, 30)],
])('a day and a time picked at %s are what the picker showed', (time, date) => {
  expect(pick('date', date)).toBe('2027-02-10');
  expect(pick('time', date)).toBe(time);
});

test('a dismissed picker changes nothing', () => {
  expect(pick('date', new Date(), 'dismissed')).toBeUndefined();
});
