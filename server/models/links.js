import DataLoader from 'dataloader';

import { createHeldWrites } from './heldWrites.js';
import { readAll, readAlone } from './jointReads.js';

// A link takes a table's queries to MongoDB. A round trip costs far more than what it carries, so
// links differ in how many queries share one.

// MongoDB refuses a query that joins several hundred.
const READS_AT_ONCE = 50;

function gathering(handleAll) {
  const loader = new DataLoader(handleAll, { cache: false, maxBatchSize: READS_AT_ONCE });
  return (read) => loader.load(read);
}

/** Sends each query at once. */
export const directLink = (session) => ({
  read: (read) => readAlone(read, session),
  write: (collection, writes) => collection.bulkWrite(writes, { session }),
  call: (collection, method, args, options) => collection[method](...args, { session, ...options }),
});

/** Reads that are started together share a trip. Make one for each call, so that none waits for another's. */
export const jointLink = () => Object.assign(directLink(), { read: gathering(readAll) });

/** Reads as `jointLink` does. Writes wait until `flush`, or until their collection is asked something. */
export function transactionLink(client, session) {
  const held = createHeldWrites(client, session);
  let last = Promise.resolve();
  // A session takes one command at a time, and none after one has failed.
  const inTurn = (send) => (last = last.then(send));

  function afterWritesTo(queries, send) {
    // A pipeline can read any collection.
    if (queries.some(({ collection, pipeline }) => pipeline || held.touch(collection)))
      inTurn(held.send);
    return inTurn(send);
  }

  return {
    read: gathering((reads) => afterWritesTo(reads, () => readAll(reads, session))),
    write: held.hold,
    call: (collection, ...details) =>
      afterWritesTo([{ collection }], () => directLink(session).call(collection, ...details)),
    flush: () => inTurn(held.send),
  };
}
