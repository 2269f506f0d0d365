import { LRUCache } from 'lru-cache';

import { HOUR } from '../../rules/index.js';
import { inBatches } from '../services/batches.js';
import { byId } from './record.js';
import { PROFILE_FIELDS } from './user.js';

// Decoding documents is most of what a list of riders costs. A rider's stamp changes with every
// transaction that concerns them, so a copy can be checked without being read again.

const MOST_RIDERS = 30_000;

/** A function from rider ids to their current profile fields, by id, in one query. */
export function createRiderLookup(db) {
  const copies = new LRUCache({ max: MOST_RIDERS, ttl: HOUR });

  return inBatches(async (calls) => {
    const ids = [...new Set(calls.flat())];
    const held = ids.map((id) => copies.get(id)).filter(Boolean);
    const changed = await db.User.collection
      .find({ _id: { $in: ids }, stamp: { $nin: held.map(({ stamp }) => stamp) } })
      .project(PROFILE_FIELDS)
      .hint({ _id: 1, stamp: 1 })
      .toArray();
    for (const rider of changed) copies.set(rider._id, rider);

    const riders = byId([...held, ...changed]);
    return calls.map(() => riders);
  });
}

/** A function from riders to their marks and trips from a date on, each as of its rider's stamp. */
export function createPlanLookup(db) {
  const copies = new LRUCache({ max: MOST_RIDERS, ttl: HOUR });

  async function load(riders, from) {
    const userId = { $in: riders.map((rider) => rider._id) };
    const [marks, trips] = await Promise.all([
      db.Availability.collection
        .find({ userId, date: { $gte: from }, slot: { $gt: '' } })
        .project({ _id: 0, userId: 1, resortId: 1, date: 1, slot: 1 })
        .toArray(),
      db.Trip.collection.find({ userId, endDate: { $gte: from } }).toArray(),
    ]);
    return riders.map(({ _id, stamp }) => {
      const own = (row) => row.userId === _id;
      const plans = { _id, stamp, marks: marks.filter(own), trips: trips.filter(own) };
      copies.set(_id, plans);
      return plans;
    });
  }

  return async (riders, from) => {
    const held = byId(riders.map(({ _id }) => copies.get(_id)).filter(Boolean));
    const stale = riders.filter(({ _id, stamp }) => held.get(_id)?.stamp !== stamp);
    return stale.length === 0 ? held : byId([...held.values(), ...(await load(stale, from))]);
  };
}
