import { Refusal, SECOND } from '../../rules/index.js';
import { modelsIn } from '../models/index.js';
import { newId } from '../models/record.js';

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
