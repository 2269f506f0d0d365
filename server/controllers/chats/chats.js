import { cardOf, nameOf } from '../shared/riderViews.js';
import { canSee, loadRiders } from '../shared/visibility.js';
import { isDirect, isOpen, partnerIdIn, requireChat } from './chatAccess.js';
import { messageView } from './delivery.js';
import { readSeqOf } from './history.js';
import { awaits, ridesIn, ridesToComeOf, viewRides } from './rideViews.js';
import { roomTitleOf } from './rooms.js';

async function viewChats(world, me, chats, rides) {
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
      planAwaitsMe: rides.some((ride) => ride.chatId === chat._id && awaits(me, ride)),
    };
  }
  return chats.map(viewChat);
}

export async function listChats(world, me, page) {
  const [{ items, nextCursor }, rides] = await Promise.all([
    world.db.chats.pageOf(me, page),
    ridesToComeOf(world, [me._id], { confirmed: false }),
  ]);
  return { items: await viewChats(world, me, items, rides), nextCursor };
}

export async function showChat(world, me, { id }) {
  const [chat, { toCome, over }] = await Promise.all([
    requireChat(world, me, id),
    ridesIn(world, [id]),
  ]);
  const [[row], plans] = await Promise.all([
    viewChats(world, me, [chat], toCome),
    viewRides(world, me, toCome),
  ]);
  const last = over.findLast(({ confirmed }) => confirmed);
  return {
    ...row,
    plans,
    plan: plans[0] ?? null,
    lastRide: last ? { resortId: last.resortId, date: last.date, meetPoint: last.meetPoint } : null,
    readSeq: readSeqOf(me, chat),
    endedByMe: chat.endedBy === me._id,
  };
}
