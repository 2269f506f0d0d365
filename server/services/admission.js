import { LRUCache } from 'lru-cache';

import { SECOND, spendRate, tooBusy } from '../../rules/index.js';

// How many calls may be under way before one of each rank is turned away.
const ROOM_FOR = { browsing: 96, reading: 192, writing: 1024 };
// The app gives up after 12.
const DEADLINE = 10 * SECOND;

/** Runs work while there is room for its rank, and otherwise refuses at once, so that no queue grows. */
export function createAdmission(onShed) {
  let underWay = 0;

  return function admit(rank, work, patience = DEADLINE) {
    if (underWay >= ROOM_FOR[rank]) {
      onShed(rank);
      return Promise.reject(tooBusy());
    }
    underWay += 1;
    return new Promise((resolve, reject) => {
      const deadline = setTimeout(() => reject(tooBusy()), patience);
      // Work that is past its deadline still takes its room.
      work()
        .then(resolve, reject)
        .finally(() => {
          clearTimeout(deadline);
          underWay -= 1;
        });
    });
  };
}

/** Counts each rider against a rate in this process's memory, so a flood never reaches the database. */
export function createFloodGuard(rate, clock, message) {
  const tallies = new LRUCache({ max: 100_000 });
  return (riderId) =>
    void tallies.set(riderId, spendRate(tallies.get(riderId), rate, clock.now(), message));
}
