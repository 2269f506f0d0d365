import { slotAt, weekdayOf, windowFrom } from '@ski-buddy/rules';

export const WEEK = 7;
const SATURDAY = 5;

/** A day's column in a week that starts on `firstWeekday`. */
const columnOf = (date, firstWeekday) => (weekdayOf(date) - firstWeekday + WEEK) % WEEK;

/** The dates in rows of a week, with null where a row runs past them. */
export function weeksOf(dates, firstWeekday) {
  const lead = columnOf(dates[0], firstWeekday);
  return Array.from({ length: Math.ceil((lead + dates.length) / WEEK) }, (_, row) =>
    Array.from({ length: WEEK }, (_, column) => dates[row * WEEK + column - lead] ?? null),
  );
}

const within = (value, last) => Math.max(0, Math.min(last, Math.floor(value)));

/** The date nearest to a point of those rows. `x` and `y` run from 0 to 1. */
export function dateAtPoint(weeks, { x, y }) {
  const row = weeks[within(y * weeks.length, weeks.length - 1)];
  const column = within(x * WEEK, WEEK - 1);
  return row[column] ?? row.slice(column).find(Boolean) ?? row.findLast(Boolean);
}

/** The dates from one to the other, whichever comes first. */
export function runBetween(dates, one, other) {
  const [first, last] = [one, other].sort();
  return dates.filter((date) => first <= date && date <= last);
}

export const isWeekend = (date) => weekdayOf(date) >= SATURDAY;

export const setTo = (dates, slot) => dates.map((date) => ({ date, slot }));

/** What a usual week, Monday first, would mark among these dates. */
export const usualDaysIn = (dates, usualWeek) =>
  dates.map((date) => ({ date, slot: usualWeek[weekdayOf(date)] })).filter(({ slot }) => slot);

/** The slot on a date, of a packed fortnight that starts on `firstDay`. */
export function slotOnDate(fortnight, firstDay, date) {
  const index = windowFrom(firstDay).indexOf(date);
  return index < 0 ? null : slotAt(fortnight, index);
}
