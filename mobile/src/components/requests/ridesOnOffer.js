import {
  daysBetween,
  sharedSlot,
  slotLeftOf,
  todayIn,
  WINDOW_DAYS,
  windowFrom,
} from '@ski-buddy/rules';

import { sameDay } from './RideChoices';

/** What is left of these half-days, by the clocks of their resorts. */
export function stillAhead(days = [], resorts, now) {
  return days.flatMap((day) => {
    const { resortId, date } = day;
    const resort = resorts.find(({ id }) => id === resortId);
    const slot = resort && slotLeftOf(day, resort, now);
    return slot ? { resortId, date, slot } : [];
  });
}

/** The first fortnight of a shared stay, less the days that the calendars already speak for. */
function farDaysOf({ resortId, startDate, endDate }, resorts, now) {
  const today = todayIn(
    resorts.find(({ id }) => id === resortId),
    now,
  );
  return windowFrom(startDate)
    .filter((date) => date <= endDate && daysBetween(today, date) >= WINDOW_DAYS)
    .map((date) => ({ resortId, date, slot: 'all' }));
}

/** When a rider and I are both free: in our calendars, and beyond them on trips that overlap. */
export const sharedDaysOf = ({ sharedHalfDays, sharedTrips = [] }, resorts, now) => [
  ...stillAhead(sharedHalfDays, resorts, now),
  ...sharedTrips.flatMap((stay) => farDaysOf(stay, resorts, now)),
];

/**
 * What a request can propose: the half-days we share, or else all of theirs, and always the day
 * that I was looking at. `first` is the one to preselect.
 */
export function ridesOnOffer(rider, lookedAt, resorts, now) {
  const shared = sharedDaysOf(rider, resorts, now);
  // Without a profile, all that is known of their days is the one in the list I came from.
  const theirs = stillAhead(rider.calendar ?? [lookedAt], resorts, now);
  const rides = shared.length > 0 ? shared : theirs;
  const wanted = [...shared, ...theirs].find((ride) => sameDay(ride, lookedAt));
  const missing = wanted && !rides.some((ride) => sameDay(ride, wanted));
  const all = missing ? [...rides, wanted] : rides;

  return {
    rides: [...all].sort((one, other) => one.date.localeCompare(other.date)),
    first: wanted
      ? { ...wanted, slot: sharedSlot(wanted.slot, lookedAt.slot) ?? wanted.slot }
      : (shared[0] ?? null),
    allShared: all.every((ride) => shared.some((day) => sameDay(day, ride))),
  };
}
