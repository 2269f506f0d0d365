import { LRUCache } from 'lru-cache';

import {
  fortnightOf,
  freeDaysOf,
  INTERESTS,
  mayMarkAt,
  perksOf,
  tierOf,
  todayIn,
  windowFrom,
} from '../../rules/index.js';
import { readChanges, relist } from '../models/rosterLog.js';
import { RosterTable } from '../models/rosterTable.js';
import { PROFILE_FIELDS } from '../models/user.js';
import { inBatches } from '../services/batches.js';

// A roster is everyone who is free at one resort in its 14 days, held in memory. Each write that
// could change it logs the rider in the same transaction, and each read checks that log first.

const MOST_LISTINGS = 200_000;
const LISTING_FIELDS = { ...PROFILE_FIELDS, alertsOn: 1, alertFilters: 1 };

export async function relistEverywhere(tx, userId) {
  const marked = await tx.db.Availability.distinct('resortId', { userId });
  const visited = await tx.db.Trip.distinct('resortId', { userId });
  await relist(tx, userId, [...marked, ...visited]);
}

export const interestBitsOf = ({ interests }) =>
  interests.reduce((bits, interest) => bits | (1 << INTERESTS.indexOf(interest)), 0);

function listingOf(rider, { marks, trips }, { resortId, today }, now) {
  const days = freeDaysOf({ marks: mayMarkAt(rider, resortId, now) ? marks : [], trips }, today);
  return {
    id: rider._id,
    fortnight: fortnightOf(days, today),
    visiting: fortnightOf(
      days.filter((day) => day.visiting),
      today,
    ),
    pro: tierOf(rider, now) === 'pro',
    getsAlerts: rider.alertsOn && perksOf(rider, now).alerts,
    interestBits: interestBitsOf(rider),
    rider,
  };
}

/** The listings of some riders, or without `riderIds` of everyone. */
async function loadListings(world, roster, now, riderIds) {
  const { resortId, today } = roster;
  const lastDay = windowFrom(today).at(-1);
  const here = { resortId, ...(riderIds && { userId: { $in: riderIds } }) };
  const readRiders = (ids) =>
    world.db.User.collection
      .find({ _id: { $in: ids } })
      .project(LISTING_FIELDS)
      .toArray();
  const [marked, trips, named] = await Promise.all([
    world.db.Availability.collection
      .aggregate([
        { $match: { ...here, date: { $gte: today, $lte: lastDay }, slot: { $gt: '' } } },
        { $group: { _id: '$userId', marks: { $push: { date: '$date', slot: '$slot' } } } },
      ])
      .toArray(),
    world.db.Trip.collection
      .find({ ...here, endDate: { $gte: today }, startDate: { $lte: lastDay } })
      .toArray(),
    riderIds && readRiders(riderIds),
  ]);

  const plans = new Map(marked.map(({ _id, marks }) => [_id, { marks, trips: [] }]));
  for (const trip of trips) {
    if (!plans.has(trip.userId)) plans.set(trip.userId, { marks: [], trips: [] });
    plans.get(trip.userId).trips.push(trip);
  }
  const riders = named ?? (await readRiders([...plans.keys()]));
  return riders
    .filter((rider) => rider.status === 'active' && plans.has(rider._id))
    .map((rider) => listingOf(rider, plans.get(rider._id), roster, now))
    .filter((listing) => listing.fortnight !== 0);
}

const earliestLapse = (listings, soFar = Infinity) =>
  listings.reduce((min, { pro, rider }) => (pro ? Math.min(min, rider.proUntil) : min), soFar);

async function refreshed(world, resort, held) {
  const now = world.clock.now();
  const today = todayIn(resort.timeZone, now);
  const { seen, changedIds } = await readChanges(world.db, resort.id, held?.seen);

  if (held?.today !== today || !changedIds) {
    const roster = { resortId: resort.id, today, seen, table: new RosterTable() };
    for (const listing of await loadListings(world, roster, now)) roster.table.add(listing);
    return { ...roster, nextLapse: earliestLapse(roster.table.listings) };
  }

  // A lapse changes a listing without any write, so the roster keeps the time of the next one.
  const { table, nextLapse } = held;
  const lapseIsDue = now >= nextLapse;
  if (changedIds.length === 0 && !lapseIsDue) return held;
  const hasLapsed = ({ pro, rider }) => pro && tierOf(rider, now) === 'free';
  const lapsedIds = lapseIsDue ? table.listings.filter(hasLapsed).map(({ id }) => id) : [];

  const staleIds = [...changedIds, ...lapsedIds];
  const current = await loadListings(world, held, now, staleIds);
  for (const id of staleIds) table.remove(id);
  for (const listing of current) table.add(listing);
  return {
    ...held,
    seen,
    nextLapse: lapseIsDue ? earliestLapse(table.listings) : earliestLapse(current, nextLapse),
  };
}

/** A function from a resort to its roster, as of no earlier than the call. */
export function createRosters(world) {
  const rosters = new LRUCache({
    maxSize: MOST_LISTINGS,
    sizeCalculation: ({ table }) => table.listings.length + 1,
  });
  const readers = new Map();

  return (resort) => {
    if (!readers.has(resort.id)) {
      const readForAll = async (callers) => {
        const roster = await refreshed(world, resort, rosters.get(resort.id));
        rosters.set(resort.id, roster);
        return callers.map(() => roster);
      };
      readers.set(resort.id, inBatches(readForAll));
    }
    return readers.get(resort.id)();
  };
}
