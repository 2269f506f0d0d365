import { setImmediate } from 'node:timers/promises';

const LARGEST_BATCH = 256;

/** A batch's result for one item, as a promise. */
export const settled = (result) => (result instanceof Error ? Promise.reject(result) : result);

/** The second turn of the event loop reads the calls that arrived while the first was busy. */
async function twoTurns() {
  await setImmediate();
  await setImmediate();
}

/**
 * Turns a function over many items into a function over one. One batch runs at a time, and calls
 * made meanwhile form the next. A call never joins a batch that has begun, so it sees every write
 * that was made before it. `handleAll` returns a result or an Error for each item, in order.
 * Before each batch it awaits `gather`, by default just the calls that have already arrived.
 */
export function inBatches(handleAll, gather = twoTurns) {
  const waiting = [];
  let draining = false;

  async function drain() {
    draining = true;
    while (waiting.length > 0) {
      if (waiting.length < LARGEST_BATCH) await gather();
      const calls = waiting.splice(0, LARGEST_BATCH);
      const results = await handleAll(calls.map(({ item }) => item)).catch((error) =>
        calls.map(() => error),
      );
      calls.forEach(({ resolve }, index) => resolve(settled(results[index])));
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve) => {
      waiting.push({ item, resolve });
      if (!draining) drain();
    });
}
