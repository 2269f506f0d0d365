import { Refusal } from '../../../rules/index.js';

export const isDirect = (chat) => chat.type === 'direct';

export const isMember = (rider, chat) =>
  Boolean(chat) &&
  (isDirect(chat) ? chat.memberIds.includes(rider._id) : Object.hasOwn(rider.rooms, chat._id));

/** Whether a member may write. A direct chat exists only through an accepted request. */
export const isOpen = (chat) => chat.frozenBy.length === 0 && !chat.endedBy;

export const partnerIdIn = (chat, me) => chat.memberIds.find((id) => id !== me._id);

/** A chat that I may read. Someone else's chat and a frozen one look the same: absent. */
export async function requireChat({ db }, me, chatId) {
  const chat = await db.chats.byId(chatId);
  if (!isMember(me, chat) || chat.frozenBy.length > 0) throw new Refusal('not_found');
  return chat;
}

export async function requireDirectChat(world, me, chatId) {
  const chat = await requireChat(world, me, chatId);
  if (!isDirect(chat)) throw new Refusal('not_found');
  return chat;
}

/** Tells the members of a chat, leaving out those in a room who are hidden from the author. */
export function tellChat({ live }, chat, author, event, payload) {
  if (isDirect(chat)) live.tell(chat.memberIds, event, payload);
  else live.tellRoom(chat._id, author.hiddenIds, event, payload);
}

export const announceChat = ({ live }, chat) =>
  live.tell(chat.memberIds, 'chat:update', { id: chat._id });
