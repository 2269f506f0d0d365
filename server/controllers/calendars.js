import { freeDaysOf, mayMarkAt, shiftDay, todayIn } from '../../rules/index.js';

const byDate = (one, other) => (one.date > other.date) - (one.date < other.date);
const inBoth = (mine, theirs) => [...new Set(mine)].filter((value) => theirs.includes(value));

/** No resort's today is earlier than this. */
export const earliestToday = (now) => shiftDay(todayIn('UTC', now), -1);

/**
 * Riders' calendars at all their resorts, by rider id: `days` as `{ date, slot, resortId }` in date
 * order, current `trips`, and `resortIds` for home and trips. Marks that the tier hides are left out.
 */
export async function loadCalendars(world, riders) {
  const now = world.clock.now();
  const plans = await world.lookUpPlans(riders, earliestToday(now));
  const rows = [...plans.values()].flatMap(({ marks, trips }) => [...marks, ...trips]);
  const resorts = await world.catalogue.including(rows.map((row) => row.resortId));
  const todayAt = (resortId) => todayIn(resorts.get(resortId).timeZone, now);

  function calendarOf(rider) {
    const { marks, trips } = plans.get(rider._id);
    const ownMarks = marks.filter((mark) => mayMarkAt(rider, mark.resortId, now));
    const ownTrips = trips.filter((trip) => trip.endDate >= todayAt(trip.resortId));

    const resortIds = new Set([...ownMarks, ...ownTrips].map((row) => row.resortId));
    const days = [...resortIds].flatMap((resortId) => {
      const here = (row) => row.resortId === resortId;
      const plans = { marks: ownMarks.filter(here), trips: ownTrips.filter(here) };
      return freeDaysOf(plans, todayAt(resortId)).map((day) => ({ ...day, resortId }));
    });
    return {
      days: days.sort(byDate),
      trips: ownTrips,
      resortIds: [rider.homeResortId, ...ownTrips.map((trip) => trip.resortId)],
    };
  }

  return new Map(riders.map((rider) => [rider._id, calendarOf(rider)]));
}

export function commonGroundOf(me, rider, calendars) {
  const [mine, theirs] = [me, rider].map(({ _id }) => calendars.get(_id));
  const datesOf = ({ days }) => days.map(({ date }) => date);
  return {
    resortIds: inBoth(mine.resortIds, theirs.resortIds),
    passIds: inBoth(me.passIds, rider.passIds),
    dates: inBoth(datesOf(mine), datesOf(theirs)),
    interests: inBoth(me.interests, rider.interests),
  };
}
