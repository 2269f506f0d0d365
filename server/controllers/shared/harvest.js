import { hash } from 'node:crypto';

import { spendRate } from '../../../rules/index.js';
import { actingAs } from './transactions.js';

const MESSAGE = 'You have looked through a great many riders. Please try again within the hour.';

const keysIn = (tally, now) => (tally?.resetAt > now ? tally.keys : []);

/** Counts a key against a rate. One that was counted in this period is free, and costs no write. */
async function countOnce(world, caller, name, key) {
  if (keysIn(caller.tallies[name], world.clock.now()).includes(key)) return;
  await actingAs(world, [caller._id], (tx, { _id, tallies: { [name]: tally } }) => {
    const now = tx.clock.now();
    if (keysIn(tally, now).includes(key)) return undefined;
    const spent = spendRate(tally, tx.rates[name], now, MESSAGE);
    return tx.db.riderWrites.saveTallies([
      { _id, [name]: { ...spent, keys: [...keysIn(tally, now), key] } },
    ]);
  });
}

/** Keeps one account from listing every rider. Each list of riders calls it, with its whole `query`. */
export async function guardListing(world, me, placeId, query) {
  if (world.settings.mode !== 'serve') return;
  if (placeId !== me.homeResortId) await countOnce(world, me, 'listedPlaces', placeId);
  if (!query.cursor) return;
  await countOnce(
    world,
    me,
    'furtherPages',
    hash('sha256', JSON.stringify([placeId, query])).slice(0, 12),
  );
}
