import { NOT_FROZEN } from '../models/chat.js';
import { pageByDate } from '../models/pages.js';
import { isDirect, isOpen, partnerIdIn, requireChat } from './chatAccess.js';
import { messageView } from './delivery.js';
import { readSeqOf } from './history.js';
import { countIncoming } from './requestLists.js';
import { viewPlan } from './ridePlans.js';
import { cardOf, nameOf } from './riderViews.js';
import { digestRooms, roomTitleOf } from './rooms.js';
import { canSee, loadRiders } from './visibility.js';

const awaitsMe = (me, plan) => Boolean(plan) && !plan.confirmed && plan.proposedBy !== me._id;

async function viewChats(world, me, chats) {
  const now = world.clock.now();
  const roomDigests = await digestRooms(
    world,
    me,
    chats.filter((chat) => !isDirect(chat)),
  );
  const riders = await loadRiders(world, [
    me._id,
    ...chats.filter(isDirect).map((chat) => partnerIdIn(chat, me)),
    ...[...roomDigests.values()].map(({ lastMessage }) => lastMessage.senderId),
  ]);

  const directPart = (chat) => {
    const partner = riders.get(partnerIdIn(chat, me));
    return {
      title: nameOf(partner),
      rider: canSee(me, partner) ? cardOf(partner, now) : null,
      unread: chat.unread[me._id] ?? 0,
      lastMessage: chat.lastMessage,
    };
  };
  const roomPart = async (room) => {
    const { unread = 0, lastMessage = null } = roomDigests.get(room._id) ?? {};
    return { title: await roomTitleOf(world, room), rider: null, unread, lastMessage };
  };

  return Promise.all(
    chats.map(async (chat) => {
      const { lastMessage, ...part } = isDirect(chat) ? directPart(chat) : await roomPart(chat);
      return {
        id: chat._id,
        type: chat.type,
        refId: chat.refId,
        ...part,
        lastMessage: lastMessage && messageView(lastMessage, riders.get(lastMessage.senderId)),
        open: isOpen(chat),
        planAwaitsMe: awaitsMe(me, chat.plan),
      };
    }),
  );
}

export async function listChats(world, me, page) {
  const direct = { memberIds: me._id, ...NOT_FROZEN };
  const roomIds = Object.keys(me.rooms);
  const mine = roomIds.length > 0 ? { $or: [direct, { _id: { $in: roomIds } }] } : direct;
  const { items, nextCursor } = await pageByDate(world.db.Chat, mine, { activeAt: -1 }, page);
  return { items: await viewChats(world, me, items), nextCursor };
}

export async function showChat(world, me, { id }) {
  const chat = await requireChat(world, me, id);
  const [[row], plan] = await Promise.all([viewChats(world, me, [chat]), viewPlan(world, chat)]);
  return { ...row, plan, readSeq: readSeqOf(me, chat), endedByMe: chat.endedBy === me._id };
}

/** What waits for me in person. Rooms are left out, or the badge would never clear. */
export async function countBadges(world, me) {
  const [requests, [direct]] = await Promise.all([
    countIncoming(world, me),
    world.db.Chat.aggregate([
      { $match: { memberIds: me._id, ...NOT_FROZEN } },
      { $group: { _id: null, unread: { $sum: `$unread.${me._id}` } } },
    ]),
  ]);
  return { requests, chats: direct?.unread ?? 0 };
}
