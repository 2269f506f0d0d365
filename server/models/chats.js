import { ROOM_TYPES } from '../../rules/index.js';
import { pageByDate } from './pages.js';
import { enumOf, orNull, pairOf, recordSchema, wherePresent } from './record.js';

const byRiderId = { type: Object, default: () => ({}) };

/** A room's members are not listed here, since there can be thousands: see User.rooms. */
export const Chat = recordSchema(
  'chats',
  {
    type: enumOf(['direct', ...ROOM_TYPES]),
    refId: orNull(String),
    lastSeq: { type: Number, default: 0 },
    activeAt: Date,

    memberIds: [String],
    pair: String,
    // Each block or suspension that holds the chat. It is on no list while there is one.
    frozenBy: [String],
    endedBy: orNull(String),
    lastMessage: orNull(Object),
    unread: byRiderId,
    readSeq: byRiderId,
    lastSentAt: byRiderId,
    // The last message for which a mail to that rider was queued.
    mailedSeq: byRiderId,
  },
  [wherePresent('pair', { unique: true }), [{ memberIds: 1, activeAt: -1, _id: -1 }]],
);

const NOT_FROZEN = { 'frozenBy.0': { $exists: false } };

export const roomIdOf = (type, refId) => `${type}-${refId}`;

const ROW_FIELDS = { pair: 0, readSeq: 0, lastSentAt: 0, mailedSeq: 0 };

/** A rider's direct chats, or only that with one other rider. */
const directOf = (riderId, withId) =>
  withId ? { pair: pairOf(riderId, withId) } : { memberIds: riderId };

export const chatQueries = (chats) => ({
  byId: (_id) => chats.findOne({ _id }),
  ofPair: (oneId, otherId) => chats.findOne(directOf(oneId, otherId)),
  directOf: (riderId) => chats.find(directOf(riderId)),
  everyoneInChatsOf: (riderId) => chats.distinct('memberIds', directOf(riderId)),
  forDelivery: (ids) => chats.find({ _id: { $in: ids } }, { projection: { lastMessage: 0 } }),

  /** A rider's direct chats and joined rooms, latest first. */
  pageOf(rider, page) {
    const direct = { memberIds: rider._id, ...NOT_FROZEN };
    const roomIds = Object.keys(rider.rooms);
    const theirs = roomIds.length > 0 ? { $or: [direct, { _id: { $in: roomIds } }] } : direct;
    return pageByDate(chats, theirs, { activeAt: -1 }, page, ROW_FIELDS);
  },

  async countUnreadDirect(riderId) {
    const [total] = await chats.aggregate([
      { $match: { memberIds: riderId, ...NOT_FROZEN } },
      { $group: { _id: null, unread: { $sum: `$unread.${riderId}` } } },
    ]);
    return total?.unread ?? 0;
  },

  /** Makes the pair's chat, or opens the one that they had. */
  openDirect(memberIds, fields) {
    const $set = { endedBy: null, ...fields };
    const blank = Object.entries(chats.draft({ type: 'direct', memberIds }));
    const $setOnInsert = Object.fromEntries(blank.filter(([name]) => !(name in $set)));
    return chats.updateAndGet(directOf(...memberIds), { $set, $setOnInsert }, { upsert: true });
  },

  openRoom(type, refId, activeAt) {
    const _id = roomIdOf(type, refId);
    const $setOnInsert = chats.draft({ _id, type, refId, activeAt });
    return chats.updateAndGet({ _id }, { $setOnInsert }, { upsert: true });
  },

  change: (_id, fields) => chats.updateOne({ _id }, { $set: fields }),

  saveReadPosition: (_id, riderId, seq, unread) =>
    chats.updateOne(
      { _id },
      { $set: { [`readSeq.${riderId}`]: seq, [`unread.${riderId}`]: unread } },
    ),

  /** Stores what new messages have changed in these chats. */
  saveDeliveries: (changed) =>
    chats.bulkWrite(
      changed.map(
        ({ _id, lastSeq, activeAt, lastMessage = null, lastSentAt, unread, mailedSeq }) => {
          const $set = { lastSeq, activeAt, lastMessage, lastSentAt, unread, mailedSeq };
          return { updateOne: { filter: { _id }, update: { $set } } };
        },
      ),
    ),

  end: (ids, endedBy) => chats.updateMany({ _id: { $in: ids } }, { $set: { endedBy } }),

  freeze: (reason, riderId, withId) =>
    chats.updateMany(directOf(riderId, withId), { $addToSet: { frozenBy: reason } }),

  /** Returns those of the chats that nothing else holds. */
  async thaw(reason, riderId, withId) {
    await chats.updateMany(directOf(riderId, withId), { $pull: { frozenBy: reason } });
    return chats.find({ ...directOf(riderId, withId), ...NOT_FROZEN });
  },
});
