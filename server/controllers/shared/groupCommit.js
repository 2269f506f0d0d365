import { Refusal, SECOND } from '../../../rules/index.js';
import { inBatches, settled } from '../../services/batches.js';
import { inTransaction } from './transactions.js';

const RETRY_FOR_MS = 5 * SECOND;

/** Makes a refusal one item's result, so that the others are still stored. Nothing may be written before it. */
export function orRefusal(attempt) {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/**
 * Stores items in the order they arrive, and those that arrive together in one transaction.
 * `storeAll(tx, items)` returns a result or an Error for each.
 *
 * That is tried once. If it fails, each item goes on in the lane that `laneOf` names until that lane
 * has caught up, and the next commit does not wait for them.
 */
export function createGroupCommit(world, storeAll, laneOf) {
  const commit = (items, retryForMs) =>
    inTransaction(world, (tx) => storeAll(tx, items), retryForMs);

  return inBatches(async (items) => {
    const together = items.filter((item) => !world.locks.isBusy(laneOf(item)));
    const outcomes = together.length > 0 ? await commit(together, 0).catch(() => []) : [];
    const results = new Map(outcomes.map((outcome, index) => [together[index], outcome]));

    const left = items.filter((item) => !results.has(item));
    for (const lane of new Set(left.map(laneOf))) {
      const own = left.filter((item) => laneOf(item) === lane);
      const committed = world.locks.acquire(lane, () => commit(own, RETRY_FOR_MS));
      own.forEach((item, index) =>
        results.set(
          item,
          committed.then((all) => settled(all[index])),
        ),
      );
    }
    return items.map((item) => results.get(item));
  });
}

async function runSideBySide(tx, tasks) {
  const running = tasks.map(({ work }) => work(tx));
  // None may still be at work when the transaction ends.
  await Promise.allSettled(running);
  return Promise.all(running);
}

/**
 * Gives `inSharedTransaction(key, work)`, for small and frequent changes. Others share the
 * transaction and see its writes, so `work` may read only records that belong to `key`.
 */
export function createSharedTransactions(world) {
  const commit = createGroupCommit(world, runSideBySide, ({ key }) => `alone:${key}`);
  return (key, work) => world.locks.acquire(key, () => commit({ key, work }));
}
