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
  const spend = async ({ db, clock }) => {
    const tally = spendRate(await db.Throttle.collection.findOne({ _id: key }), rate, clock.now());
    await db.Throttle.collection.updateOne({ _id: key }, { $set: tally }, { upsert: true });
  };
  return world.queues.acquire(key, () => inTransaction(world, spend));
}

export const releaseThrottle = ({ db }, key) => db.Throttle.collection.deleteOne({ _id: key });

/** Gives back one use, for something that was counted and then did not happen. */
export const refundThrottle = ({ db }, key) =>
  db.Throttle.collection.updateOne({ _id: key, count: { $gt: 0 } }, { $inc: { count: -1 } });

/** Runs `work` within a rate, and counts it only if it succeeds. */
export async function withinRate(world, key, rate, work) {
  await throttle(world, key, rate);
  try {
    return await work();
  } catch (error) {
    await refundThrottle(world, key);
    throw error;
  }
}
