import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

// A day is a `YYYY-MM-DD` string everywhere, never an instant. Days compare with < and >.

export const WINDOW_DAYS = 14;

/** The day that a picker's Date shows on this device. */
export const dayOf = (localDate) => formatISO(localDate, { representation: 'date' });

/** A Date for pickers and formatters. Noon, since a clock change can skip midnight. */
export const noonOf = (day) => new Date(`${day}T12:00:00`);

export const shiftDay = (day, count) => dayOf(addDays(noonOf(day), count));

export const daysBetween = (from, to) => differenceInCalendarDays(noonOf(to), noonOf(from));

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day) => getISODay(noonOf(day)) - 1;

export const nextMonday = (day) => shiftDay(day, 7 - weekdayOf(day));

const windows = new Map();

/** The 14 days that can be marked, from `today` on. */
export function windowFrom(today) {
  if (!windows.has(today)) {
    windows.set(
      today,
      Object.freeze(Array.from({ length: WINDOW_DAYS }, (_, index) => shiftDay(today, index))),
    );
  }
  return windows.get(today);
}

/** Whole years. Someone born on 29 February turns a year older on 1 March in other years. */
export function ageOn(birthDate, today) {
  const years = today.slice(0, 4) - birthDate.slice(0, 4);
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
