import { freeDaysOf, mayMarkAt, sharedHalfDays, shiftDay, todayIn } from '../../../rules/index.js';
import { linkedIdsOf } from '../../services/bundledData.js';
import { zoneNamed } from '../../services/zones.js';

const byDate = (one, other) => (one.date > other.date) - (one.date < other.date);
const inBoth = (mine, theirs) => [...new Set(mine)].filter((value) => theirs.includes(value));

function resortIdsIn(schedules) {
  const ids = new Set();
  for (const { marks, trips } of schedules) {
    for (const { resortId } of marks.concat(trips)) ids.add(resortId);
  }
  return [...ids];
}

/** A rider's free days at one resort. Marks that the tier hides are left out. */
export function freeDaysAt(resortId, today, rider, { marks, trips }, now) {
  const isHere = (row) => row.resortId === resortId;
  const shownMarks = mayMarkAt(rider, resortId, now) ? marks.filter(isHere) : [];
  return freeDaysOf({ marks: shownMarks, trips: trips.filter(isHere) }, today);
}

/** No resort's today is earlier than this. */
export const earliestToday = (now) => todayIn(zoneNamed('-12:00'), now);

/**
 * Riders' calendars at all their resorts, by rider id: `days` as `{ date, slot, resortId }` in date
 * order, current `trips`, and `resortIds` for home and trips.
 */
async function calendarsFrom(world, riders, schedules) {
  const now = world.clock.now();
  const resorts = await world.catalogue.including(resortIdsIn(schedules.values()));
  const todayAt = (resortId) => todayIn(resorts.get(resortId), now);

  function calendarOf(rider) {
    const schedule = schedules.get(rider._id) ?? { marks: [], trips: [] };
    const trips = schedule.trips.filter((trip) => trip.endDate >= todayAt(trip.resortId));
    const days = [];
    for (const resortId of resortIdsIn([schedule])) {
      for (const day of freeDaysAt(resortId, todayAt(resortId), rider, schedule, now)) {
        days.push(Object.assign(day, { resortId }));
      }
    }
    const resortIds = [rider.homeResortId, ...trips.map((trip) => trip.resortId)];
    return { days: days.sort(byDate), trips, resortIds };
  }

  return new Map(riders.map((rider) => [rider._id, calendarOf(rider)]));
}

/** Calendars from the cached schedules. Those of the `withheld` riders come empty. */
export async function loadCalendars(world, riders, withheld = []) {
  const shown = riders.filter((rider) => !withheld.includes(rider));
  const from = earliestToday(world.clock.now());
  return calendarsFrom(world, riders, await world.lookUpSchedules(shown, from));
}

/** Calendars as a transaction sees them. */
export async function readCalendars(tx, riders) {
  const schedules = new Map();
  for (const { _id } of riders) {
    schedules.set(_id, {
      marks: await tx.db.marks.ofRider(_id),
      trips: await tx.db.trips.ofRider(_id),
    });
  }
  return calendarsFrom(tx, riders, schedules);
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

/** The runs of days that a trip shares with others to its resort. */
export function overlapsWith(trip, others) {
  const overlaps = [];
  for (const other of others.toSorted((one, next) => one.startDate.localeCompare(next.startDate))) {
    const startDate = other.startDate > trip.startDate ? other.startDate : trip.startDate;
    const endDate = other.endDate < trip.endDate ? other.endDate : trip.endDate;
    if (startDate > endDate) continue;
    const last = overlaps.at(-1);
    if (!last || startDate > shiftDay(last.endDate, 1)) overlaps.push({ startDate, endDate });
    else if (endDate > last.endDate) last.endDate = endDate;
  }
  return overlaps;
}

/** Each run of days on which two riders are on trips to the same resort or area. */
const sharedTripsOf = (mine, theirs) =>
  mine.flatMap(({ resortId, ...trip }) =>
    overlapsWith(
      trip,
      theirs.filter((other) => linkedIdsOf(resortId).includes(other.resortId)),
    ).map((run) => ({ resortId, ...run })),
  );

export const sharedTimeOf = (mine, theirs) => ({
  halfDays: sharedHalfDays(theirs.days, mine.days, linkedIdsOf),
  trips: sharedTripsOf(mine.trips, theirs.trips),
});
