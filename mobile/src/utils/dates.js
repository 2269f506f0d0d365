import { dayOf, daysBetween } from '@ski-buddy/rules';

import { LOCALE, USES_24_HOURS } from './locale';

// Days are 'YYYY-MM-DD' and times 'HH:mm'. Formatters and pickers get them as Dates in UTC, because
// Hermes and the system can disagree about the phone's own zone.

export const dayInUtc = (day) => new Date(`${day}T12:00:00Z`);
export const timeInUtc = (time) => new Date(`2000-01-01T${time}:00Z`);

function formatter(options, toDate) {
  const format = new Intl.DateTimeFormat(LOCALE, options);
  return (value) => format.format(toDate(value));
}

const dayFormatter = (options) => formatter({ ...options, timeZone: 'UTC' }, dayInUtc);

export { FIRST_WEEKDAY } from './firstWeekday';

/** Saturday 14 February */
export const longDay = dayFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
/** Sat 14 Feb */
export const shortDay = dayFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
/** 14 Feb */
export const dayAndMonth = dayFormatter({ day: 'numeric', month: 'short' });
/** 14 February 2027 */
export const dayWithYear = dayFormatter({ day: 'numeric', month: 'long', year: 'numeric' });
export const longWeekday = dayFormatter({ weekday: 'long' });
export const shortWeekday = dayFormatter({ weekday: 'short' });
export const longMonth = dayFormatter({ month: 'long' });
export const shortMonth = dayFormatter({ month: 'short' });
export const dayNumber = (day) => String(Number(day.slice(8)));

/** A day's year, or nothing if it is this one. */
export const otherYear = (day, today) => !day.startsWith(today.slice(0, 4)) && day.slice(0, 4);

export const dayRange = (first, last) =>
  first === last ? dayAndMonth(first) : `${dayAndMonth(first)} – ${dayAndMonth(last)}`;

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Yesterday, Today or Tomorrow, and any other day in the given format. */
export const relativeDay = (day, today, format = shortDay) =>
  NEAR_DAYS[daysBetween(today, day)] ?? format(day);

const CLOCK = {
  hour: 'numeric',
  minute: '2-digit',
  ...(USES_24_HOURS && { hourCycle: 'h23' }),
};

/** 9:30 or 9:30 AM, from 'HH:mm'. */
export const clockTime = formatter({ ...CLOCK, timeZone: 'UTC' }, timeInUtc);
/** The same from an instant, on the phone's clock. */
export const timeOfInstant = formatter(CLOCK, (instant) => new Date(instant));
/** 14 February 2027, from an instant, on the phone's calendar. */
export const dayOfInstant = (instant) => dayWithYear(dayOf(new Date(instant)));
