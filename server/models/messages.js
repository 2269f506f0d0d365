import { createHash } from 'node:crypto';

import { byId, recordSchema } from './record.js';

export const Message = recordSchema(
  'messages',
  {
    chatId: String,
    seq: Number,
    senderId: String,
    clientId: String,
    text: String,
    createdAt: Date,
    inRoom: Boolean,
    // 'plan' for a line about a ride. Its text is a sentence without the sender's name.
    kind: String,
    wasNote: Boolean,
    // The word filter matched, so readers open it themselves.
    folded: Boolean,
    // Each reason to withhold the message: 'moderator' or 'suspension'.
    hiddenBy: { type: [String], default: undefined },
  },
  [
    [{ chatId: 1, seq: 1 }, { unique: true }],
    [{ senderId: 1 }, { partialFilterExpression: { inRoom: true } }],
  ],
);

/** A retry has the same id as the first try, so it cannot be stored twice. */
export const messageIdOf = ({ senderId, chatId, clientId }) =>
  createHash('sha256').update(`${senderId}\n${chatId}\n${clientId}`).digest('hex').slice(0, 24);

// A room's unread count and preview look this far back, so a long absence costs no more.
const RECENT_IN_ROOM = 100;

const NOT_HIDDEN = { 'hiddenBy.0': { $exists: false } };
const visibleTo = (viewer) => ({ senderId: { $nin: viewer.hiddenIds }, ...NOT_HIDDEN });

function roomDigestsFor(viewer, rooms) {
  const recent = ({ _id, lastSeq }) => ({ chatId: _id, seq: { $gt: lastSeq - RECENT_IN_ROOM } });
  const readSeq = {
    $arrayElemAt: [
      rooms.map(({ _id }) => viewer.rooms[_id]),
      { $indexOfArray: [rooms.map(({ _id }) => _id), '$chatId'] },
    ],
  };
  const isUnread = { $and: [{ $gt: ['$seq', readSeq] }, { $ne: ['$senderId', viewer._id] }] };
  return [
    { $match: { $or: rooms.map(recent), ...visibleTo(viewer) } },
    {
      $group: {
        _id: '$chatId',
        unread: { $sum: { $cond: [isUnread, 1, 0] } },
        lastMessage: { $top: { sortBy: { seq: -1 }, output: '$$ROOT' } },
      },
    },
  ];
}

const hiding = (hidden, hiddenBy) => ({ [hidden ? '$addToSet' : '$pull']: { hiddenBy } });

export const messageQueries = (messages) => ({
  byId: (_id) => messages.findOne({ _id }),
  byIds: (ids) => messages.find({ _id: { $in: ids } }),
  addAll: (records) => messages.insertMany(records),

  /** What the viewer may read, going away from a number: newer for `after`, and else older. */
  beyond(viewer, chatId, { after, before = Number.MAX_SAFE_INTEGER }, limit) {
    const [seq, order] = after === undefined ? [{ $lt: before }, -1] : [{ $gt: after }, 1];
    return messages.find({ chatId, seq, ...visibleTo(viewer) }, { sort: { seq: order }, limit });
  },

  /** Newest first, hidden ones included. */
  upTo: (chatId, seq, limit) =>
    messages.find({ chatId, seq: { $lte: seq } }, { sort: { seq: -1 }, limit }),

  lastShownIn: (chatId) => messages.findOne({ chatId, ...NOT_HIDDEN }, { sort: { seq: -1 } }),

  countUnread: (chatId, readerId, readSeq) =>
    messages.count({ chatId, seq: { $gt: readSeq }, senderId: { $ne: readerId }, ...NOT_HIDDEN }),

  /** Each room's `unread` and `lastMessage` as the viewer may see them, by chat id. */
  digestRooms: async (viewer, rooms) =>
    byId(rooms.length > 0 ? await messages.aggregate(roomDigestsFor(viewer, rooms)) : []),

  setHiddenByModerator: (_id, hidden) =>
    messages.updateAndGet({ _id }, hiding(hidden, 'moderator')),

  setHiddenInRooms: (senderId, hidden) =>
    messages.updateMany({ senderId, inRoom: true }, hiding(hidden, 'suspension')),
});
