import { sharedSlot, slotLeftOf } from '@ski-buddy/rules';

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

/**
 * What a request can propose: the half-days we share, or else all of theirs, and always the day
 * that I was looking at. `first` is the one to preselect.
 */
export function ridesOnOffer({ sharedHalfDays, calendar }, lookedAt, resorts, now) {
  const shared = stillAhead(sharedHalfDays, resorts, now);
  // Without a profile, all that is known of their days is the one in the list I came from.
  const theirs = stillAhead(calendar ?? [lookedAt], resorts, now);
  const rides = shared.length > 0 ? shared : theirs;
  const wanted = [...shared, ...theirs].find((ride) => sameDay(ride, lookedAt));
  const missing = wanted && !rides.some((ride) => sameDay(ride, wanted));
  const all = missing ? [...rides, wanted] : rides;

  return {
    rides: [...all].sort((one, other) => one.date.localeCompare(other.date)),
    first: wanted
      ? { ...wanted, slot: sharedSlot(wanted.slot, lookedAt.slot) ?? wanted.slot }
      : (shared[0] ?? null),
    allShared: all.every((ride) => sharedHalfDays?.some((day) => sameDay(day, ride))),
  };
}
