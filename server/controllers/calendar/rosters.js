import { LRUCache } from 'lru-cache';

import { fortnightOf, INTERESTS, perksOf, tierOf, todayIn } from '../../../rules/index.js';
import { RosterTable } from '../../models/rosterTable.js';
import { inBatches } from '../../services/batches.js';
import { resortIdsInScope } from '../../services/bundledData.js';
import { freeDaysAt } from './calendars.js';

// A roster is everyone who is free at a resort or in an area, held in memory. Each write that
// could change it logs the rider in the same transaction, and each read checks that log first.

const MOST_LISTINGS = 200_000;

export const interestBitsOf = ({ interests }) =>
  interests.reduce((bits, interest) => bits | (1 << INTERESTS.indexOf(interest)), 0);

function listingOf(rider, schedule, { resortIds, today }, now) {
  const stays = resortIds.flatMap((resortId) => {
    const days = freeDaysAt(resortId, today, rider, schedule, now);
    if (days.length === 0) return [];
    const tripDays = days.filter((day) => day.visiting);
    return {
      resortId,
      fortnight: fortnightOf(days, today),
      visiting: fortnightOf(tripDays, today),
    };
  });
  return {
    id: rider._id,
    stays,
    fortnight: stays.reduce((all, { fortnight }) => all | fortnight, 0),
    pro: tierOf(rider, now) === 'pro',
    getsAlerts: rider.alertsOn && perksOf(rider, now).alerts,
    interestBits: interestBitsOf(rider),
    rider,
  };
}

/** The listings of some riders, or without `riderIds` of everyone. */
async function loadListings({ db }, roster, now, riderIds) {
  const [schedules, named] = await Promise.all([
    db.marks.schedulesAt(roster.resortIds, roster.today, riderIds),
    riderIds && db.riders.forListing(riderIds),
  ]);

  return (named ?? (await db.riders.forListing([...schedules.keys()])))
    .filter((rider) => rider.status === 'active' && schedules.has(rider._id))
    .map((rider) => listingOf(rider, schedules.get(rider._id), roster, now))
    .filter((listing) => listing.fortnight !== 0);
}

const earliestLapse = (listings, soFar = Infinity) =>
  listings.reduce((min, { pro, rider }) => (pro ? Math.min(min, rider.proUntil) : min), soFar);

async function refreshed(world, zone, resortIds, held) {
  const now = world.clock.now();
  const today = todayIn(zone, now);
  const { seen, changedIds } = await world.db.rosterLog.changesSince(resortIds, held?.seen);

  if (held?.today !== today || !changedIds) {
    const listings = await loadListings(world, { resortIds, today }, now);
    return { today, seen, table: new RosterTable(listings), nextLapse: earliestLapse(listings) };
  }

  // A lapse changes a listing without any write, so the roster keeps the time of the next one.
  const { table, nextLapse } = held;
  const lapseIsDue = now >= nextLapse;
  if (changedIds.length === 0 && !lapseIsDue) return held;
  const hasLapsed = ({ pro, rider }) => pro && tierOf(rider, now) === 'free';
  const lapsedIds = lapseIsDue ? table.listings.filter(hasLapsed).map(({ id }) => id) : [];

  const staleIds = [...changedIds, ...lapsedIds];
  const current = await loadListings(world, { resortIds, today }, now, staleIds);
  for (const id of staleIds) table.remove(id);
  for (const listing of current) table.add(listing);
  return {
    ...held,
    seen,
    nextLapse: lapseIsDue ? earliestLapse(table.listings) : earliestLapse(current, nextLapse),
  };
}

export function createRosters(world) {
  const rosters = new LRUCache({
    maxSize: MOST_LISTINGS,
    sizeCalculation: ({ table }) => table.listings.length + 1,
  });
  const readers = new Map();

  /** The roster with every change that was committed before this call. */
  function current(resort, scope) {
    const resortIds = resortIdsInScope(resort.id, scope);
    const key = String(resortIds);
    if (!readers.has(key)) {
      const readForAll = async (callers) => {
        const roster = await refreshed(world, resort, resortIds, rosters.get(key));
        rosters.set(key, roster);
        return callers.map(() => roster);
      };
      readers.set(key, inBatches(readForAll));
    }
    return readers.get(key)();
  }

  return { current };
}
