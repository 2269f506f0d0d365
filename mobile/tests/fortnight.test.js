import { shiftDay, weekdayOf, windowFrom } from '@ski-buddy/rules';

import { dateAtPoint, slotOnDate, weeksOf } from '../src/utils/fortnight';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const WEDNESDAY = '2027-02-10';

test('whichever day it is and the week starts on, each date sits under its weekday', () => {
  for (const ahead of WEEKDAYS) {
    for (const firstWeekday of WEEKDAYS) {
      const dates = windowFrom(shiftDay(WEDNESDAY, ahead));
      const weeks = weeksOf(dates, firstWeekday);
      expect(weeks.flat().filter(Boolean)).toEqual(dates);
      expect(weeks[1].map(weekdayOf)).toEqual(WEEKDAYS.map((day) => (firstWeekday + day) % 7));
    }
  }
});

test('a drag over a blank place, or off the grid, ends on the nearest day', () => {
  const weeks = weeksOf(windowFrom(WEDNESDAY), 0);
  expect(dateAtPoint(weeks, { x: 0.5, y: 0.5 })).toBe('2027-02-18');
  expect(dateAtPoint(weeks, { x: 0, y: -1 })).toBe('2027-02-10');
  expect(dateAtPoint(weeks, { x: 2, y: 0.5 })).toBe('2027-02-21');
  expect(dateAtPoint(weeks, { x: 0.9, y: 3 })).toBe('2027-02-23');
});

test('a fortnight that was cached yesterday still gives each date its own slot', () => {
  const afternoonOnSecondDay = 0b1000;
  expect(slotOnDate(afternoonOnSecondDay, '2027-02-09', WEDNESDAY)).toBe('pm');
  expect(slotOnDate(afternoonOnSecondDay, '2027-02-09', '2027-02-23')).toBeNull();
});
