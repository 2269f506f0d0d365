import { cardOf, nameOf } from '../shared/riderViews.js';
import { canSee, loadRiders } from '../shared/visibility.js';
import { isDirect, isOpen, partnerIdIn, requireChat } from './chatAccess.js';
import { messageView } from './delivery.js';
import { readSeqOf } from './history.js';
import { viewPlan } from './ridePlans.js';
import { roomTitleOf } from './rooms.js';

const awaitsMe = (me, plan) => Boolean(plan) && !plan.confirmed && plan.proposedBy !== me._id;

async function viewChats(world, me, chats) {
  const now = world.clock.now();
  const rooms = chats.filter((chat) => !isDirect(chat));
  const roomDigests = await world.db.messages.digestRooms(me, rooms);
  const riders = await loadRiders(world, [
    me._id,
    ...chats.filter(isDirect).map((chat) => partnerIdIn(chat, me)),
    ...[...roomDigests.values()].map(({ lastMessage }) => lastMessage.senderId),
  ]);

  const titles = new Map(
    await Promise.all(rooms.map(async (room) => [room, await roomTitleOf(world, room)])),
  );

  function viewChat(chat) {
    const partner = isDirect(chat) ? riders.get(partnerIdIn(chat, me)) : undefined;
    const { unread = 0, lastMessage = null } = isDirect(chat)
      ? { unread: chat.unread[me._id], lastMessage: chat.lastMessage }
      : (roomDigests.get(chat._id) ?? {});
    return {
      id: chat._id,
      type: chat.type,
      refId: chat.refId,
      title: isDirect(chat) ? nameOf(partner) : titles.get(chat),
      rider: canSee(me, partner) ? cardOf(partner, now) : null,
      unread,
      lastMessage: lastMessage && messageView(lastMessage, riders.get(lastMessage.senderId)),
      open: isOpen(chat),
      planAwaitsMe: awaitsMe(me, chat.plan),
    };
  }
  return chats.map(viewChat);
}

export async function listChats(world, me, page) {
  const { items, nextCursor } = await world.db.chats.pageOf(me, page);
  return { items: await viewChats(world, me, items), nextCursor };
}

export async function showChat(world, me, { id }) {
  const chat = await requireChat(world, me, id);
  const [[row], plan] = await Promise.all([viewChats(world, me, [chat]), viewPlan(world, chat)]);
  return { ...row, plan, readSeq: readSeqOf(me, chat), endedByMe: chat.endedBy === me._id };
}
