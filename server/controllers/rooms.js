import { LIMITS, Refusal } from '../../rules/index.js';
import { roomIdOf } from '../models/chat.js';
import { pageOfList } from '../models/pages.js';
import { byId } from '../models/record.js';
import { earliestToday } from './calendars.js';
import { isDirect, requireChat } from './chatAccess.js';
import { findResort, PASSES } from './resorts.js';
import { actingAs } from './transactions.js';
import { messagesVisibleTo } from './visibility.js';

// A room's unread count and preview look this far back, so a long absence costs no more.
const RECENT_MESSAGES = 100;

/** Undefined if there is no such resort or pass. */
export async function roomTitleOf(world, { type, refId }) {
  const subject =
    type === 'resort' ? await findResort(world, refId) : PASSES.find(({ id }) => id === refId);
  return subject?.name;
}

/** Each room's `unread` and `lastMessage` as I may see them, by chat id, in one query. */
export async function digestRooms({ db }, me, rooms) {
  if (rooms.length === 0) return new Map();
  const recent = ({ _id, lastSeq }) => ({ chatId: _id, seq: { $gt: lastSeq - RECENT_MESSAGES } });
  const readSeq = {
    $arrayElemAt: [
      rooms.map(({ _id }) => me.rooms[_id]),
      { $indexOfArray: [rooms.map(({ _id }) => _id), '$chatId'] },
    ],
  };
  const isUnread = { $and: [{ $gt: ['$seq', readSeq] }, { $ne: ['$senderId', me._id] }] };

  return byId(
    await db.Message.collection
      .aggregate([
        { $match: { $or: rooms.map(recent), ...messagesVisibleTo(me) } },
        {
          $group: {
            _id: '$chatId',
            unread: { $sum: { $cond: [isUnread, 1, 0] } },
            lastMessage: { $top: { sortBy: { seq: -1 }, output: '$$ROOT' } },
          },
        },
      ])
      .toArray(),
  );
}

export async function joinRoom(world, caller, { type, refId }) {
  if (!(await roomTitleOf(world, { type, refId }))) {
    throw Refusal.ofField('refId', `We do not know that ${type}.`);
  }
  const chatId = roomIdOf(type, refId);
  const room = await world.db.Chat.findOneAndUpdate(
    { _id: chatId },
    { $setOnInsert: { type, refId, activeAt: world.clock.now() } },
    { upsert: true, returnDocument: 'after' },
  );

  await actingAs(world, [caller._id], async (tx, me) => {
    if (type === 'pass' && !me.passIds.includes(refId)) throw new Refusal('pass_needed');
    if (chatId in me.rooms) return;
    if (Object.keys(me.rooms).length >= LIMITS.rooms) throw new Refusal('too_many_rooms');
    await tx.db.User.updateOne({ _id: me._id }, { [`rooms.${chatId}`]: room.lastSeq });
    tx.live.enterRoom(me._id, chatId);
    tx.live.tell([me._id], 'chat:update', { id: chatId });
  });
  return { chatId };
}

export async function leaveRooms({ db, live }, me, chatIds) {
  for (const id of chatIds.filter((chatId) => chatId in me.rooms)) {
    await db.User.updateOne({ _id: me._id }, { $unset: { [`rooms.${id}`]: 1 } });
    live.leaveRoom(me._id, id);
    live.tell([me._id], 'chat:update', { id });
  }
}

export const leaveRoom = (world, { _id }, { id }) =>
  actingAs(world, [_id], async (tx, me) => {
    if (isDirect(await requireChat(tx, me, id))) throw new Refusal('not_found');
    await leaveRooms(tx, me, [id]);
  });

/** The rooms of my home resort, trips and passes that I have not joined. */
export async function suggestRooms(world, me, page) {
  const tripResortIds = await world.db.Trip.distinct('resortId', {
    userId: me._id,
    endDate: { $gte: earliestToday(world.clock.now()) },
  });
  const rooms = [
    ...[...new Set([me.homeResortId, ...tripResortIds])].map((refId) => ({
      type: 'resort',
      refId,
    })),
    ...me.passIds.map((refId) => ({ type: 'pass', refId })),
  ].filter(({ type, refId }) => !(roomIdOf(type, refId) in me.rooms));

  const titled = rooms.map(async (room) => ({ ...room, title: await roomTitleOf(world, room) }));
  return pageOfList(await Promise.all(titled), page);
}
