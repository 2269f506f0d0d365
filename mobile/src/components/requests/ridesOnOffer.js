import { sharedSlot, wallClockIn } from '@ski-buddy/rules';

import { sameDay } from './RideChoices';

const ENDS_AT = { am: '12:00', pm: '17:00', all: '17:00' };

const rideOf = ({ resortId, date, slot }) => ({ resortId, date, slot });

/** Those of a profile's half-days that are not yet over, by their resorts' clocks. */
export function stillAhead(days = [], resorts, now = Date.now()) {
  return days.map(rideOf).filter(({ resortId, date, slot }) => {
    const clock = wallClockIn(resorts.find(({ id }) => id === resortId).timeZone, now);
    return date > clock.date || (date === clock.date && clock.time < ENDS_AT[slot]);
  });
}

/**
 * What a request can propose: the half-days we share, or else all of theirs, and always the day
 * that I was looking at. `first` is the one to preselect.
 */
export function ridesOnOffer({ sharedHalfDays, calendar, resorts }, lookedAt) {
  const shared = stillAhead(sharedHalfDays, resorts);
  const theirs = stillAhead(calendar, resorts);
  const rides = shared.length > 0 ? shared : theirs;
  // Without a profile, all that is known of their days is the one in the list I came from.
  const known = calendar ? [...sharedHalfDays, ...calendar] : [lookedAt];
  const wanted = known.find((ride) => ride.slot && sameDay(ride, lookedAt));
  const missing = wanted && !rides.some((ride) => sameDay(ride, wanted));
  const all = missing ? [...rides, rideOf(wanted)] : rides;

  return {
    rides: [...all].sort((one, other) => one.date.localeCompare(other.date)),
    first: wanted
      ? rideOf({ ...wanted, slot: sharedSlot(wanted.slot, lookedAt.slot) ?? wanted.slot })
      : (shared[0] ?? null),
    allShared: all.every((ride) => sharedHalfDays?.some((day) => sameDay(day, ride))),
  };
}
