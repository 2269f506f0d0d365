import { spendRate } from '../../../rules/index.js';
import { orRefusal } from './groupCommit.js';

/** Spends from a rate that is counted under a key, not on a rider's record. */
export const throttle = (world, key, rate) =>
  world.inSharedTransaction(key, async ({ db, clock }) => {
    const tally = await db.throttles.byKey(key);
    return orRefusal(() => db.throttles.save(key, spendRate(tally, rate, clock.now())));
  });

/** Runs `work` within a rate, and counts it only if it succeeds. */
export async function withinRate(world, key, rate, work) {
  await throttle(world, key, rate);
  try {
    return await work();
  } catch (error) {
    await world.db.throttles.refundOne(key);
    throw error;
  }
}

/** The tally of a ride's or event's `changes` after one more, each of which is news to others. */
export const oneMoreChangeTo = ({ rates, clock }, plan) =>
  spendRate(
    plan.changes,
    rates.planChanges,
    clock.now(),
    `This can be changed ${rates.planChanges.max} times in an hour. Try again later.`,
  );
