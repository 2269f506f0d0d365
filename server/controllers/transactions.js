import { Refusal, SECOND, spendRate } from '../../rules/index.js';
import { modelsIn } from '../models/index.js';
import { clientKeyOf, newId } from '../models/record.js';

const RETRY_FOR_MS = 15 * SECOND;

function postponed(service, effects) {
  const postpone =
    (_service, method) =>
    (...args) =>
      effects.push(() => service[method](...args));
  return new Proxy(service, { get: postpone });
}

/**
 * Runs `work` on a world of its own, `tx`, whose models are inside one transaction and whose socket
 * events and background work wait for the commit. A conflict runs `work` again from the start.
 */
export async function inTransaction(world, work, retryForMs = RETRY_FOR_MS) {
  const deadline = performance.now() + retryForMs;
  const effects = [];

  const result = await world.connection.getClient().withSession((session) =>
    session.withTransaction(async () => {
      if (performance.now() > deadline) throw new Refusal('unavailable');
      effects.length = 0;
      return work({
        ...world,
        db: modelsIn(session, world.db),
        live: postponed(world.live, effects),
        background: postponed(world.background, effects),
      });
    }),
  );
  for (const effect of effects) effect();
  return result;
}

/**
 * A transaction that has these riders to itself, and is handed their current records. Writing to
 * them first makes any other such transaction, in any process, go before or after this one.
 */
export function withRiders(world, riderIds, work) {
  const lockAndWork = async (tx) => {
    const riders = [];
    for (const _id of riderIds) {
      riders.push(
        await tx.db.User.collection.findOneAndUpdate({ _id }, { $set: { stamp: newId() } }),
      );
    }
    return work(tx, ...riders);
  };
  // Queueing within the process spares the database the conflicts. Sorted keys cannot deadlock.
  const keys = [...new Set(riderIds)].sort().map((id) => `rider:${id}`);
  return world.queues.acquire(keys, () => inTransaction(world, lockAndWork));
}

/** `withRiders` for a call by the first of them, who may have been suspended since it arrived. */
export const actingAs = (world, riderIds, work) =>
  withRiders(world, riderIds, (tx, me, ...others) => {
    if (me?.status !== 'active') throw new Refusal('signed_out');
    return work(tx, me, ...others);
  });

/** What an earlier call with this clientId made, or else what `create` makes now. */
export async function createOnce(model, ownerId, clientId, create) {
  const clientKey = clientKeyOf(ownerId, clientId);
  const earlier = clientKey && (await model.findOne({ clientKey }));
  if (earlier) return { isNew: false, record: earlier };
  return { isNew: true, record: await create(clientKey) };
}

export const insertRecord = async (model, fields) => (await model.insertOne(fields)).toObject();

export const saveTally = (tx, rider, name, tally) =>
  tx.db.User.updateOne({ _id: rider._id }, { [`tallies.${name}`]: tally });

/** Spends from a rate that is counted under a key, not on a rider's record. */
export function throttle(world, key, rate) {
  const spend = async (tx) => {
    const tally = spendRate(await tx.db.Throttle.findById(key), rate, tx.clock.now());
    await tx.db.Throttle.updateOne({ _id: key }, tally, { upsert: true });
  };
  return world.queues.acquire(key, () => inTransaction(world, spend));
}

export const releaseThrottle = ({ db }, key) => db.Throttle.deleteOne({ _id: key });
