import { LRUCache } from 'lru-cache';

import { HOUR } from '../../rules/index.js';
import { inBatches } from '../services/batches.js';
import { byId } from './record.js';

// Decoding documents is most of what a list of riders costs. A rider's stamp changes with every
// transaction that concerns them, so a copy can be checked without being read again.

const MOST_RIDERS = 30_000;
const MOST_TIES = 150_000;

/** A function from rider ids to their current profile fields, by id, in one query. */
export function createRiderLookup(db) {
  const copies = new LRUCache({ max: MOST_RIDERS, ttl: HOUR });

  return inBatches(async (calls) => {
    const ids = [...new Set(calls.flat())];
    const held = ids.map((id) => copies.get(id)).filter(Boolean);
    const changed = await db.riders.profilesChangedSince(
      ids,
      held.map(({ stamp }) => stamp),
    );
    for (const rider of changed) copies.set(rider._id, rider);

    const riders = byId([...held, ...changed]);
    return calls.map(() => riders);
  });
}

/** A function from riders to their schedules from a date on, by id, each as of its rider's stamp. */
export function createScheduleLookup(db) {
  const copies = new LRUCache({ max: MOST_RIDERS, ttl: HOUR });

  const load = inBatches(async (calls) => {
    const ids = calls.flatMap(({ riders }) => riders.map(({ _id }) => _id));
    const [from] = calls.map((call) => call.from).sort();
    const found = await db.marks.schedulesOfRiders(ids, from);
    return calls.map(({ riders }) =>
      riders.map(({ _id, stamp }) => ({ _id, stamp, marks: [], trips: [], ...found.get(_id) })),
    );
  });

  return async (riders, from) => {
    const held = byId(riders.map(({ _id }) => copies.get(_id)).filter(Boolean));
    const stale = riders.filter(({ _id, stamp }) => held.get(_id)?.stamp !== stamp);
    for (const schedule of stale.length > 0 ? await load({ riders: stale, from }) : []) {
      copies.set(schedule._id, schedule);
      held.set(schedule._id, schedule);
    }
    return held;
  };
}

/** A function from a rider to their pending and connected requests, as of their stamp. */
export function createTieLookup(db) {
  const copies = new LRUCache({
    maxSize: MOST_TIES,
    sizeCalculation: ({ ties }) => ties.length + 1,
    ttl: HOUR,
  });

  const load = inBatches(async (riderIds) => {
    const ties = new Map(riderIds.map((id) => [id, []]));
    for (const request of await db.requests.pendingOrConnected(riderIds)) {
      for (const id of [request.fromId, request.toId]) ties.get(id)?.push(request);
    }
    return riderIds.map((id) => ties.get(id));
  });

  return async ({ _id, stamp }) => {
    const held = copies.get(_id);
    if (held?.stamp === stamp) return held.ties;
    const ties = await load(_id);
    copies.set(_id, { stamp, ties });
    return ties;
  };
}
