import { LRUCache } from 'lru-cache';

import {
  fortnightOf,
  freeDaysOf,
  INTERESTS,
  mayMarkAt,
  tierOf,
  todayIn,
  windowFrom,
} from '../../rules/index.js';
import { PROFILE_FIELDS } from '../models/user.js';
import { inBatches } from '../services/batches.js';
import { loadRiders } from './visibility.js';

// A roster is everyone who is free at one resort in its 14 days, held in memory. Each write that
// could change it logs the rider in the same transaction, and each read checks that log first.

const LOGGED_CHANGES = 128;
const MOST_LISTINGS = 200_000;
const LISTING_FIELDS = { ...PROFILE_FIELDS, alertsOn: 1, alertFilters: 1 };

export async function relist({ db }, riderId, resortIds) {
  if (resortIds.length === 0) return;
  const update = {
    $inc: { version: 1 },
    $push: { changedIds: { $each: [riderId], $slice: -LOGGED_CHANGES } },
  };
  await db.RosterLog.bulkWrite(
    [...new Set(resortIds)].map((_id) => ({
      updateOne: { filter: { _id }, update, upsert: true },
    })),
  );
}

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
    interestBits: interestBitsOf(rider),
    rider,
  };
}

/** The listings of some riders, or without `riderIds` of everyone. */
async function loadListings(world, roster, now, riderIds) {
  const { resortId, today } = roster;
  const lastDay = windowFrom(today).at(-1);
  const here = { resortId, ...(riderIds && { userId: { $in: riderIds } }) };
  const [marked, trips] = await Promise.all([
    world.db.Availability.aggregate([
      { $match: { ...here, date: { $gte: today, $lte: lastDay }, slot: { $gt: '' } } },
      { $group: { _id: '$userId', marks: { $push: { date: '$date', slot: '$slot' } } } },
    ]),
    world.db.Trip.find({ ...here, endDate: { $gte: today }, startDate: { $lte: lastDay } }),
  ]);

  const plans = new Map(marked.map(({ _id, marks }) => [_id, { marks, trips: [] }]));
  for (const trip of trips) {
    if (!plans.has(trip.userId)) plans.set(trip.userId, { marks: [], trips: [] });
    plans.get(trip.userId).trips.push(trip);
  }
  const riders = await loadRiders(world, [...plans.keys()], LISTING_FIELDS);
  return [...riders.values()]
    .filter((rider) => rider.status === 'active')
    .map((rider) => listingOf(rider, plans.get(rider._id), roster, now))
    .filter((listing) => listing.fortnight !== 0);
}

function lapsedIdsIn({ listings, nextLapse }, now) {
  if (now < nextLapse) return [];
  return [...listings.values()]
    .filter(({ pro, rider }) => pro && tierOf(rider, now) === 'free')
    .map(({ id }) => id);
}

const earliestLapse = (listings, soFar) =>
  listings.reduce((min, { pro, rider }) => (pro ? Math.min(min, rider.proUntil) : min), soFar);

async function refreshed(world, resort, roster) {
  const now = world.clock.now();
  const today = todayIn(resort.timeZone, now);
  const log = await world.db.RosterLog.collection.findOne({
    _id: resort.id,
    version: { $gt: roster?.version ?? 0 },
  });
  const version = log?.version ?? roster?.version ?? 0;

  if (roster?.today !== today || version - roster.version > LOGGED_CHANGES) {
    const fresh = { resortId: resort.id, today, version };
    const all = await loadListings(world, fresh, now);
    const listings = new Map(all.map((listing) => [listing.id, listing]));
    return { ...fresh, listings, nextLapse: earliestLapse(all, Infinity) };
  }

  const loggedIds = log?.changedIds.slice(roster.version - version) ?? [];
  const changedIds = [...loggedIds, ...lapsedIdsIn(roster, now)];
  if (changedIds.length === 0 && now < roster.nextLapse) return roster;

  const changed = await loadListings(world, roster, now, changedIds);
  for (const id of changedIds) roster.listings.delete(id);
  for (const listing of changed) roster.listings.set(listing.id, listing);
  const nextLapse =
    now < roster.nextLapse
      ? earliestLapse(changed, roster.nextLapse)
      : earliestLapse([...roster.listings.values()], Infinity);
  return { ...roster, version, nextLapse };
}

/** A function from a resort to its roster, as of no earlier than the call. */
export function createRosters(world) {
  const rosters = new LRUCache({
    maxSize: MOST_LISTINGS,
    sizeCalculation: ({ listings }) => listings.size + 1,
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
