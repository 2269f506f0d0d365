import { spendRate } from '../../rules/index.js';
import { inTransaction } from './transactions.js';

// Where the use of allowances and rates is stored. rules/allowances.js does the counting.

const asPaths = (tallies) =>
  Object.fromEntries(Object.entries(tallies).map(([name, tally]) => [`tallies.${name}`, tally]));

/** Each change is a rider's `_id` and the new tallies by name. */
export const saveTallies = ({ db }, changes) =>
  db.User.collection.bulkWrite(
    changes.map(({ _id, ...tallies }) => ({
      updateOne: { filter: { _id }, update: { $set: asPaths(tallies) } },
    })),
  );

/** Spends from a rate that is counted under a key, not on a rider's record. */
export function throttle(world, key, rate) {
  const spend = async (tx) => {
    const tally = spendRate(await tx.db.Throttle.findById(key), rate, tx.clock.now());
    await tx.db.Throttle.updateOne({ _id: key }, tally, { upsert: true });
  };
  return world.queues.acquire(key, () => inTransaction(world, spend));
}

export const releaseThrottle = ({ db }, key) => db.Throttle.deleteOne({ _id: key });
