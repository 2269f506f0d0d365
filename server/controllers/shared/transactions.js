import { Refusal, SECOND } from '../../../rules/index.js';
import { modelsIn } from '../../models/index.js';
import { transactionLink } from '../../models/links.js';

const RETRY_FOR_MS = 15 * SECOND;

function postponed(service, effects) {
  const postpone =
    (_service, method) =>
    (...args) =>
      effects.push(() => service[method](...args));
  return new Proxy(service, { get: postpone });
}

/**
 * Runs `work` on `tx`, a smaller world. Its queries are inside one transaction, and its socket events
 * and background work wait for the commit. It has none of the cached lookups, which read outside the
 * transaction; only the resorts, which no call changes. A conflict runs `work` again from the start.
 */
export async function inTransaction(world, work, retryForMs = RETRY_FOR_MS) {
  const deadline = performance.now() + retryForMs;
  const { connection, settings, rates, clock, catalogue, billing, keyedHash } = world;
  const shared = { settings, rates, clock, catalogue, billing, keyedHash };
  const effects = [];
  let tries = 0;

  const client = connection.getClient();
  const result = await client.withSession((session) =>
    session.withTransaction(async () => {
      if (tries++ > 0 && performance.now() > deadline) throw new Refusal('unavailable');
      effects.length = 0;
      const link = transactionLink(client, session);
      const outcome = await work({
        db: modelsIn(link, connection),
        live: postponed(world.live, effects),
        afterCommit: (task) => effects.push(() => world.background.run(() => task(world))),
        ...shared,
      });
      await link.flush();
      return outcome;
    }),
  );
  for (const effect of effects) effect();
  return result;
}

export const riderKeyOf = (id) => `rider:${id}`;

/**
 * A transaction that has these riders to itself, and is handed their current records. Writing to
 * them makes any other such transaction, in any process, go before or after this one.
 */
export function lockingRiders(world, riderIds, work) {
  const lockAndWork = async (tx) => work(tx, ...(await tx.db.riderWrites.lock(riderIds)));
  // Queueing within the process spares the database the conflicts. Sorted keys cannot deadlock.
  const keys = [...new Set(riderIds)].sort().map(riderKeyOf);
  return world.locks.acquire(keys, () => inTransaction(world, lockAndWork));
}

/** A caller may have been suspended since their call arrived. */
export function requireStillActive(me) {
  if (me?.status !== 'active') throw new Refusal('signed_out');
  return me;
}

/** `lockingRiders` for a call by the first of them. */
export const actingAs = (world, riderIds, work) =>
  lockingRiders(world, riderIds, (tx, me, ...others) =>
    work(tx, requireStillActive(me), ...others),
  );
