import { idsOf, pairOf } from './record.js';
import { involving } from './request.js';

const ridersOf = (requests) => requests.flatMap(({ fromId, toId }) => [fromId, toId]);

/** The part of `riderWrites` for requests. A rider's ties are kept as of their stamp, so a change moves both. */
export const requestWrites = (requests, moveStamps) => ({
  async addRequest(fields) {
    const pair = pairOf(fields.fromId, fields.toId);
    await moveStamps(ridersOf([fields]));
    return requests.insertOne({ pair, livePair: pair, ...fields });
  },

  /** Returns the request in its new state, or null if it had ended already. */
  async settleRequest(request, state, fields) {
    await moveStamps(ridersOf([request]));
    return requests.updateAndGet(
      { _id: request._id, state: 'pending' },
      { $set: { state, ...fields }, ...(state !== 'accepted' && { $unset: { livePair: 1 } }) },
    );
  },

  /** Closes a rider's pending requests, or only that with one rider, and takes them off every list. */
  async voidRequests(riderId, withId) {
    const theirs = withId ? { pair: pairOf(riderId, withId) } : involving(riderId);
    const pending = await requests.find({ state: 'pending', ...theirs });
    const state = { $cond: [{ $eq: ['$fromId', riderId] }, 'withdrawn', 'declined'] };
    await moveStamps(ridersOf(pending));
    await requests.updateMany({ _id: { $in: idsOf(pending) } }, [
      { $set: { state, voided: true, livePair: '$$REMOVE' } },
    ]);
  },

  async endConnections(chats, endedBy, endedAt) {
    await moveStamps(chats.flatMap(({ memberIds }) => memberIds));
    await requests.updateMany(
      { livePair: { $in: chats.map(({ pair }) => pair) } },
      { $set: { endedBy, endedAt }, $unset: { livePair: 1 } },
    );
  },

  // A tie holds no note, and a deleted rider has no ties.
  setNoteHidden: (_id, noteHidden) => requests.updateAndGet({ _id }, { $set: { noteHidden } }),
  dropRequestsOf: (riderIds) => requests.deleteMany(involving({ $in: riderIds })),
});
