import { endOfRide, sharedSlot, shiftDay, startOfRide, tripCovers } from '../../../rules/index.js';
import { markIdOf } from '../../models/calendar.js';
import { pageOfList } from '../../models/pages.js';
import { byId } from '../../models/record.js';
import { earliestToday } from '../calendar/calendars.js';
import { resortView } from '../shared/resorts.js';
import { cardOf } from '../shared/riderViews.js';
import { withVisibleRiders } from '../shared/visibility.js';
import { partnerIdIn } from './chatAccess.js';

/** The rides `toCome` and those that are `over`, soonest first, each with its `resort`. */
export async function sortRides({ catalogue, clock }, records) {
  const now = clock.now();
  const resorts = await catalogue.including(records.map(({ resortId }) => resortId));
  const rides = records
    .map((ride) => {
      const resort = resorts.get(ride.resortId);
      return Object.assign(ride, {
        resort,
        startsAt: startOfRide(ride, resort),
        endsAt: endOfRide(ride, resort),
      });
    })
    .sort((one, other) => one.startsAt - other.startsAt);
  return {
    toCome: rides.filter(({ endsAt }) => endsAt > now),
    over: rides.filter(({ endsAt }) => endsAt <= now),
  };
}

export const ridesIn = async (world, chatIds) =>
  sortRides(world, await world.db.rides.inChats(chatIds));

/** With `having`, only those with these field values. */
export async function ridesToComeOf(world, riderIds, having) {
  // A late ride runs past its resort's midnight.
  const from = shiftDay(earliestToday(world.clock.now()), -1);
  return (await sortRides(world, await world.db.rides.ofRiders(riderIds, from, having))).toCome;
}

/** The ride on a date, or without one the next. */
export const rideOn = (rides, date) => (date ? rides.find((ride) => ride.date === date) : rides[0]);

export const awaits = (rider, ride) => !ride.confirmed && ride.proposedBy !== rider._id;

/** The members who have cleared the ride's half-day. Never having marked it is no news. */
function whoDroppedOut(ride, marks, trips) {
  return ride.memberIds.filter((id) => {
    const mark = marks.get(markIdOf(id, ride.resortId, ride.date));
    if (!mark) return false;
    if (mark.slot) return !sharedSlot(mark.slot, ride.slot);
    return !trips.some((trip) => trip.userId === id && tripCovers(trip, ride));
  });
}

export async function viewRides({ db, clock }, me, rides) {
  if (rides.length === 0) return [];
  const marks = await db.marks.underRides(rides);
  const clearedBy = marks.filter(({ slot }) => !slot).map(({ userId }) => userId);
  const trips = clearedBy.length > 0 ? await db.trips.ofRiders(clearedBy) : [];
  const marksById = byId(marks);

  return rides.map((ride) => ({
    id: ride._id,
    chatId: ride.chatId,
    resortId: ride.resortId,
    resort: resortView(ride.resort, clock.now()),
    date: ride.date,
    slot: ride.slot,
    time: ride.time,
    startsAt: ride.startsAt,
    endsAt: ride.endsAt,
    meetPoint: ride.meetPoint,
    wearing: {
      mine: ride.wearing[me._id] ?? null,
      theirs: ride.wearing[partnerIdIn(ride, me)] ?? null,
    },
    proposedBy: ride.proposedBy,
    confirmed: ride.confirmed,
    awaitsMe: awaits(me, ride),
    version: ride.version,
    notFreeIds: whoDroppedOut(ride, marksById, trips),
  }));
}

export async function listOwnRides(world, me, input) {
  const { items, nextCursor } = pageOfList(await ridesToComeOf(world, [me._id]), input);
  const [entries, views] = await Promise.all([
    withVisibleRiders(world, me, items, (ride) => partnerIdIn(ride, me)),
    viewRides(world, me, items),
  ]);
  const now = world.clock.now();
  return {
    items: entries.map(({ row, rider }) => ({
      rider: cardOf(rider, now),
      ...views[items.indexOf(row)],
    })),
    nextCursor,
  };
}
