import { LIFETIMES } from '../../rules/index.js';
import { pageByDate, pageByOffset } from './pages.js';
import { enumOf, orNull, pairOf, recordSchema, uniqueClientKey, wherePresent } from './record.js';

export const Request = recordSchema(
  'requests',
  {
    fromId: String,
    toId: String,
    pair: String,
    // The pair again, only while pending or connected. Its unique index allows one such request.
    livePair: String,
    state: enumOf(['pending', 'accepted', 'declined', 'withdrawn', 'expired'], 'pending'),
    note: orNull(String),
    noteHidden: Boolean,
    ride: orNull(Object),
    createdAt: Date,
    clientKey: String,
    chatId: String,
    // Closed by a block, suspension or deletion: it is on no list.
    voided: Boolean,
    // Who ended the connection that this request opened, and when.
    endedBy: String,
    endedAt: Date,
  },
  [
    wherePresent('livePair', { unique: true }),
    uniqueClientKey,
    [{ pair: 1 }],
    [{ toId: 1, state: 1, createdAt: -1, _id: -1 }],
    [{ fromId: 1, state: 1, createdAt: -1, _id: -1 }],
    [{ createdAt: 1 }, { partialFilterExpression: { state: 'pending' } }],
  ],
);

export const otherRiderIn = ({ fromId, toId }, me) => (fromId === me._id ? toId : fromId);

export const expiryOf = ({ createdAt }) => new Date(+createdAt + LIFETIMES.request);

export const stateAt = (request, now) =>
  request.state === 'pending' && expiryOf(request) <= now ? 'expired' : request.state;

const ROW_FIELDS = { livePair: 0, clientKey: 0 };

const TIE_FIELDS = { fromId: 1, toId: 1, state: 1, createdAt: 1, chatId: 1, ride: 1 };

const expiryCutoff = (now) => new Date(now - LIFETIMES.request);
const stillPending = (now) => ({ state: 'pending', createdAt: { $gt: expiryCutoff(now) } });
const overdue = (now) => ({ state: 'pending', createdAt: { $lte: expiryCutoff(now) } });
export const involving = (riderId) => ({ $or: [{ fromId: riderId }, { toId: riderId }] });

const BOXES = {
  incoming: (riderId, now) => ({ toId: riderId, ...stillPending(now) }),
  outgoing: (riderId, now) => ({ fromId: riderId, ...stillPending(now) }),
  // A row goes when its sender may ask again, which for an expired request is at once.
  closed: (riderId, now) => ({
    fromId: riderId,
    state: 'declined',
    createdAt: { $gt: new Date(now - LIFETIMES.askAgainWait) },
    voided: null,
  }),
};

/** A pipeline that gives everyone who asked or wrote to a rider since then, latest first. */
function contactsOf(riderId, since) {
  const writers = [
    { $match: { memberIds: riderId, activeAt: { $gt: since } } },
    { $project: { sent: { $objectToArray: '$lastSentAt' } } },
    { $unwind: '$sent' },
    { $project: { fromId: '$sent.k', at: '$sent.v' } },
    { $match: { fromId: { $ne: riderId }, at: { $gt: since } } },
  ];
  return [
    { $match: { toId: riderId, createdAt: { $gt: since } } },
    { $project: { fromId: 1, at: '$createdAt', request: { at: '$createdAt', id: '$_id' } } },
    { $unionWith: { coll: 'chats', pipeline: writers } },
    { $group: { _id: '$fromId', at: { $max: '$at' }, request: { $max: '$request' } } },
    { $sort: { at: -1, _id: 1 } },
  ];
}

/** Reads only. The writes are in requestWrites.js. */
export const requestQueries = (requests) => ({
  byId: (_id) => requests.findOne({ _id }),
  byClientKey: (clientKey) => requests.findOne({ clientKey }),
  between: (oneId, otherId) => requests.find({ pair: pairOf(oneId, otherId) }),
  ofPairs: (pairs) => requests.find({ pair: { $in: pairs } }),
  pendingOrConnected(riderIds) {
    const live = { state: { $in: ['pending', 'accepted'] } };
    const theirs = ['fromId', 'toId'].map((side) => ({ [side]: { $in: riderIds }, ...live }));
    return requests.find({ $or: theirs, endedBy: null }, { projection: TIE_FIELDS });
  },
  pendingOf: (riderId) => requests.find({ ...involving(riderId), state: 'pending' }),
  overdueAt: (now) => requests.find(overdue(now)),
  countIncoming: (riderId, now) => requests.count(BOXES.incoming(riderId, now)),
  pageOfBox: (box, riderId, now, page) =>
    pageByDate(requests, BOXES[box](riderId, now), { createdAt: -1 }, page, ROW_FIELDS),
  pageOfContacts: (riderId, since, page) =>
    pageByOffset(requests, contactsOf(riderId, since), page),
});
