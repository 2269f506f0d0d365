import { Refusal, spendRate } from '../../../rules/index.js';
import { messageIdOf } from '../../models/messages.js';
import { byId, newId } from '../../models/record.js';
import { isCoarse } from '../../services/wordFilter.js';
import { createGroupCommit, orRefusal } from '../shared/groupCommit.js';
import { tellNews } from '../shared/news.js';
import { flagWords } from '../shared/reportQueue.js';
import { nameOf } from '../shared/riderViews.js';
import { isDirect, isMember, isOpen, partnerIdIn, tellChat } from './chatAccess.js';
import { checkRoomMessage } from './roomRules.js';

export const messageView = (message, sender) => ({
  id: message._id,
  chatId: message.chatId,
  seq: message.seq,
  clientId: message.clientId,
  sender: { id: message.senderId, displayName: nameOf(sender) },
  inRoom: message.inRoom,
  kind: message.kind,
  wasNote: message.wasNote,
  folded: message.folded,
  text: message.kind === 'plan' ? `${nameOf(sender)} ${message.text}` : message.text,
  createdAt: message.createdAt,
});

/** Numbers a message, notes it on this copy of its chat, and tells the members. */
function appendTo(tx, chat, sender, draft) {
  const now = tx.clock.now();
  chat.lastSeq += 1;
  chat.activeAt = now;
  const message = { seq: chat.lastSeq, createdAt: now, ...draft };
  if (isDirect(chat)) {
    const partnerId = partnerIdIn(chat, sender);
    chat.lastMessage = message;
    chat.lastSentAt[sender._id] = now;
    chat.unread[partnerId] = (chat.unread[partnerId] ?? 0) + 1;
  } else {
    message.inRoom = true;
  }
  tellChat(tx, chat, sender, 'message:new', messageView(message, sender));
  return message;
}

/** Stores a message that the server writes for a rider, with the change that it tells of. */
export async function postMessage(tx, chat, sender, { clientId = newId(), ...content }) {
  const draft = { ...content, clientId, chatId: chat._id, senderId: sender._id };
  const message = appendTo(tx, chat, sender, { ...draft, _id: messageIdOf(draft) });
  await tx.db.chats.saveDeliveries([chat]);
  await tx.db.messages.addAll([message]);
}

/** The news of a direct message, unless its reader has yet to read the last one that was news. */
function newsOf(chat, sender) {
  const riderId = isDirect(chat) && partnerIdIn(chat, sender);
  if (!riderId || chat.mailedSeq[riderId] > (chat.readSeq[riderId] ?? 0)) return [];
  chat.mailedSeq[riderId] = chat.lastSeq;
  const text = `${sender.displayName} has written to you.`;
  return [
    { riderId, kind: 'message', topic: chat._id, chatId: chat._id, aboutId: sender._id, text },
  ];
}

/** Checks one message, and notes its effects on the batch. */
function admit(tx, draft, { senders, chats, stored, fresh, news }) {
  const now = tx.clock.now();
  const sender = senders.get(draft.senderId);
  const chat = chats.get(draft.chatId);
  if (sender?.status !== 'active') throw new Refusal('signed_out');
  if (!isMember(sender, chat)) throw new Refusal('not_found');
  if (stored.has(draft._id)) return messageView(stored.get(draft._id), sender);
  if (!isOpen(chat)) throw new Refusal('chat_closed');
  sender.tallies.messages = spendRate(sender.tallies.messages, tx.rates.messages, now);
  if (!isDirect(chat)) checkRoomMessage(sender, draft.text, now);

  const folded = !isDirect(chat) && isCoarse(draft.text);
  const message = appendTo(tx, chat, sender, folded ? { ...draft, folded } : draft);
  stored.set(message._id, message);
  fresh.push(message);
  news.push(...newsOf(chat, sender));
  return messageView(message, sender);
}

const idsOf = (messages, field) => [...new Set(messages.map((message) => message[field]))];

async function storeAll(tx, drafts) {
  const found = await Promise.all([
    tx.db.riders.forDelivery(idsOf(drafts, 'senderId')),
    tx.db.chats.forDelivery(idsOf(drafts, 'chatId')),
    tx.db.messages.byIds(idsOf(drafts, '_id')),
  ]);
  const [senders, chats, stored] = found.map(byId);
  const [fresh, news] = [[], []];

  const results = drafts.map((draft) =>
    orRefusal(() => admit(tx, draft, { senders, chats, stored, fresh, news })),
  );
  if (fresh.length === 0) return results;

  // A block, suspension or ending writes to these same records, so it lands before or after.
  await tx.db.chats.saveDeliveries(idsOf(fresh, 'chatId').map((id) => chats.get(id)));
  await tx.db.riderWrites.saveTallies(
    idsOf(fresh, 'senderId').map((_id) => ({ _id, ...senders.get(_id).tallies })),
  );
  await tx.db.messages.addAll(fresh);
  await tellNews(tx, news);
  for (const { _id, senderId, text } of fresh.filter(({ folded }) => folded)) {
    await flagWords(
      tx,
      senders.get(senderId),
      { message: text },
      { targetType: 'message', targetId: _id },
    );
  }
  return results;
}

/** Stores and delivers a chat's messages in the order they arrive. A conflict delays only its own chat. */
export function createDelivery(world) {
  // Chats fall into two halves by their id, so that one is worked on while the other waits for the disk.
  const halves = [0, 1].map(() =>
    createGroupCommit(world, storeAll, ({ chatId }) => `delivery:${chatId}`),
  );
  return (draft) => halves[draft.chatId.charCodeAt(0) & 1](draft);
}

export function sendMessage(world, senderId, input) {
  const draft = { senderId, ...input };
  return world.deliver({ _id: messageIdOf(draft), ...draft });
}
