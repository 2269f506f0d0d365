import { Refusal, SECOND, spendRate } from '../../rules/index.js';
import { messageIdOf } from '../models/chat.js';
import { byId } from '../models/record.js';
import { inBatches } from '../services/batches.js';
import { isDirect, isMember, isOpen, partnerIdIn, tellChat } from './chatAccess.js';
import { nameOf } from './riderViews.js';
import { saveTallies } from './tallies.js';
import { inTransaction } from './transactions.js';

const RETRY_FOR_MS = SECOND;
const SENDER_FIELDS = { status: 1, displayName: 1, hiddenIds: 1, rooms: 1, 'tallies.messages': 1 };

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
  const load = async ({ collection }, field, projection) =>
    byId(await collection.find({ _id: { $in: idsOf(drafts, field) } }, { projection }).toArray());
  const senders = await load(tx.db.User, 'senderId', SENDER_FIELDS);
  const chats = await load(tx.db.Chat, 'chatId', { lastMessage: 0, plan: 0 });
  const stored = await load(tx.db.Message, '_id');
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
  await tx.db.Chat.collection.bulkWrite(
    idsOf(fresh, 'chatId').map((_id) => {
      const { lastSeq, activeAt, lastMessage = null, lastSentAt, unread } = chats.get(_id);
      const $set = { lastSeq, activeAt, lastMessage, lastSentAt, unread };
      return { updateOne: { filter: { _id }, update: { $set } } };
    }),
  );
  await saveTallies(
    tx,
    idsOf(fresh, 'senderId').map((_id) => ({ _id, messages: senders.get(_id).tallies.messages })),
  );
  await tx.db.Message.collection.insertMany(fresh);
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
