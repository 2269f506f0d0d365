import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { Refusal, SECOND, spendRate } from '../../rules/index.js';

// How many calls may be under way before one of each rank is turned away.
const ROOM_FOR = { browsing: 320, reading: 576, writing: 2048 };
const ROOM_IN_A_VISIT = 1024;
// Long enough for a launch, and shorter than the wait that a refusal asks for.
export const VISIT = 2 * SECOND;
const CALLS_OF_ONE_ACCOUNT = 8;
// The app gives up after 12.
const DEADLINE = 10 * SECOND;

export const TOO_BUSY = new Refusal('unavailable', {
  message: 'Ski Buddy is very busy. Please try again in a moment.',
  retryAfter: 3,
});

/** Keeps count of the work under way, and refuses at once what there is no room for, so that no queue grows. */
export function createAdmission(onShed) {
  const visits = new LRUCache({
    ttl: VISIT,
    maxSize: 2 ** 20,
    sizeCalculation: (_, token) => token.length,
  });
  let underWay = 0;

  /** Half a launch costs much and gives little, so a visit's first read decides for the rest. */
  function hasRoom(rank, token) {
    const fits = underWay < ROOM_FOR[rank];
    if (rank === 'writing' || !token) return fits;
    const wasLetIn = visits.get(token);
    if (wasLetIn === undefined) visits.set(token, fits);
    return (wasLetIn ?? fits) && underWay < ROOM_IN_A_VISIT;
  }

  return {
    requireRoom(rank, token) {
      if (hasRoom(rank, token)) return;
      onShed(rank);
      throw TOO_BUSY;
    },

    /** Work that is past its deadline is answered, but takes its room until it ends. */
    run: (work, patience = DEADLINE) =>
      new Promise((resolve, reject) => {
        underWay += 1;
        const deadline = setTimeout(reject, patience, TOO_BUSY);
        work()
          .then(resolve, reject)
          .finally(() => {
            clearTimeout(deadline);
            underWay -= 1;
          });
      }),
  };
}

/** Makes an account's further calls wait outside, so that nobody takes the others' room. */
export function createTurns() {
  const lines = new Map();

  return async function inTurn(authId, work) {
    if (!lines.has(authId)) lines.set(authId, { run: pLimit(CALLS_OF_ONE_ACCOUNT), calls: 0 });
    const line = lines.get(authId);
    line.calls += 1;
    try {
      return await line.run(work);
    } finally {
      line.calls -= 1;
      if (line.calls === 0) lines.delete(authId);
    }
  };
}

/** Counts each rider against a rate in this process's memory, so a flood never reaches the database. */
export function createFloodGuard(rate, clock, message) {
  const tallies = new LRUCache({ max: 100_000 });
  return (riderId) =>
    void tallies.set(riderId, spendRate(tallies.get(riderId), rate, clock.now(), message));
}
