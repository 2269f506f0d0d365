import { Refusal, SECOND, spendRate } from '../../../rules/index.js';
import { messageIdOf } from '../../models/messages.js';
import { byId } from '../../models/record.js';
import { inBatches } from '../../services/batches.js';
import { nameOf } from '../shared/riderViews.js';
import { inTransaction } from '../shared/transactions.js';
import { isDirect, isMember, isOpen, partnerIdIn, tellChat } from './chatAccess.js';

const RETRY_FOR_MS = SECOND;

export const messageView = ({ _id, chatId, seq, clientId, senderId, text, createdAt }, sender) => ({
  id: _id,
  chatId,
  seq,
  clientId,
  sender: { id: senderId, displayName: nameOf(sender) },
  text,
  createdAt,
});

/** Checks one message, numbers it, and notes its effects on the batch's chats and senders. */
function admit(tx, draft, { senders, chats, stored, fresh }) {
  const now = tx.clock.now();
  const sender = senders.get(draft.senderId);
  const chat = chats.get(draft.chatId);
  if (sender?.status !== 'active') throw new Refusal('signed_out');
  if (!isMember(sender, chat)) throw new Refusal('not_found');
  if (stored.has(draft._id)) return messageView(stored.get(draft._id), sender);
  if (!isOpen(chat)) throw new Refusal('chat_closed');
  sender.tallies.messages = spendRate(sender.tallies.messages, tx.rates.messages, now);

  chat.lastSeq += 1;
  chat.activeAt = now;
  const message = { ...draft, seq: chat.lastSeq, createdAt: now };
  if (isDirect(chat)) {
    const partnerId = partnerIdIn(chat, sender);
    chat.lastMessage = message;
    chat.lastSentAt[sender._id] = now;
    chat.unread[partnerId] = (chat.unread[partnerId] ?? 0) + 1;
  } else {
    message.inRoom = true;
  }
  stored.set(message._id, message);
  fresh.push(message);

  const view = messageView(message, sender);
  tellChat(tx, chat, sender, 'message:new', view);
  return view;
}

const idsOf = (messages, field) => [...new Set(messages.map((message) => message[field]))];

async function storeAll(tx, drafts) {
  const senders = byId(await tx.db.riders.forDelivery(idsOf(drafts, 'senderId')));
  const chats = byId(await tx.db.chats.forDelivery(idsOf(drafts, 'chatId')));
  const stored = byId(await tx.db.messages.byIds(idsOf(drafts, '_id')));
  const fresh = [];

  const results = drafts.map((draft) => {
    try {
      return admit(tx, draft, { senders, chats, stored, fresh });
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });
  if (fresh.length === 0) return results;

  // A block, suspension or ending writes to these same records, so it lands before or after.
  await tx.db.chats.saveDeliveries(idsOf(fresh, 'chatId').map((id) => chats.get(id)));
  await tx.db.riderWrites.saveTallies(
    idsOf(fresh, 'senderId').map((_id) => ({ _id, messages: senders.get(_id).tallies.messages })),
  );
  await tx.db.messages.addAll(fresh);
  return results;
}

/**
 * Stores and delivers messages in the order they arrive. Those that arrive together share a commit.
 * If that fails, each chat tries alone, so one that a dead process still holds stops no other.
 */
export function createDelivery(world) {
  const commit = (drafts) => inTransaction(world, (tx) => storeAll(tx, drafts), RETRY_FOR_MS);

  async function commitChatByChat(drafts) {
    const results = new Map();
    const commitChat = async (chatId) => {
      const own = drafts.filter((draft) => draft.chatId === chatId);
      const outcomes = await commit(own).catch((error) => own.map(() => error));
      own.forEach((draft, index) => results.set(draft, outcomes[index]));
    };
    await Promise.all(idsOf(drafts, 'chatId').map(commitChat));
    return drafts.map((draft) => results.get(draft));
  }

  return inBatches((drafts) => commit(drafts).catch(() => commitChatByChat(drafts)));
}

export function sendMessage(world, senderId, input) {
  const draft = { ...input, senderId };
  return world.deliver({ _id: messageIdOf(draft), ...draft });
}
