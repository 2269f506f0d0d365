import { eventStateAt } from '../../models/events.js';
import { messageIdOf } from '../../models/messages.js';
import { announceChat, isDirect, tellChat } from '../chats/chatAccess.js';
import { noteClientIdOf } from '../chats/connections.js';
import { tellOfHiding } from '../nearby/eventNews.js';
import { announceRequest } from '../requests/requestStates.js';

async function refreshDigest(tx, chat) {
  const lastMessage = await tx.db.messages.lastShownIn(chat._id);
  const unread = {};
  for (const id of chat.memberIds) {
    unread[id] = await tx.db.messages.countUnread(chat._id, id, chat.readSeq[id] ?? 0);
  }
  await tx.db.chats.change(chat._id, { lastMessage, unread });
  announceChat(tx, chat);
}

async function setMessageHidden(tx, { targetId }, hidden) {
  const { chatId, seq } = await tx.db.messages.setHiddenByModerator(targetId, hidden);
  const chat = await tx.db.chats.byId(chatId);
  const event = hidden ? 'message:removed' : 'message:restored';
  tellChat(tx, chat, { hiddenIds: [] }, event, { chatId, seq });
  if (isDirect(chat)) await refreshDigest(tx, chat);
}

async function setEventHidden(tx, { targetId }, hidden) {
  const event = await tx.db.events.change(targetId, { hidden });
  await tellOfHiding(tx, event);
  const state = hidden ? 'cancelled' : eventStateAt(event, tx.clock.now());
  tx.live.tell(event.attendeeIds, 'event:update', { id: targetId, state });
}

async function setNoteHidden(tx, { requestId }, noteHidden) {
  const request = await tx.db.requests.setNoteHidden(requestId, noteHidden);
  if (request?.state === 'pending') announceRequest(tx, request);
  if (!request?.chatId) return;
  const targetId = messageIdOf({
    senderId: request.fromId,
    chatId: request.chatId,
    clientId: noteClientIdOf(request),
  });
  if (await tx.db.messages.byId(targetId)) await setMessageHidden(tx, { targetId }, noteHidden);
}

async function setPhotosHidden(tx, { targetId }, _hidden, holders) {
  const hiddenPhotoIds = [...new Set(holders.flatMap(({ evidence }) => evidence.photoIds ?? []))];
  const rider = await tx.db.riders.byId(targetId);
  if (!rider || rider.deletedAt) return;
  await tx.db.riderWrites.change(targetId, { hiddenPhotoIds });
  tx.live.tell([targetId], 'me:update', {});
}

const SETTERS = {
  message: setMessageHidden,
  event: setEventHidden,
  note: setNoteHidden,
  photos: setPhotosHidden,
};

/** What "hide content" means for a report. For a rider it is their note, or else their photos. */
export function contentOf({ targetType, evidence }) {
  if (targetType !== 'user') return targetType;
  return evidence.note ? 'note' : 'photos';
}

/** Content is hidden while any report holds it. `holders` are the reports that do. */
export const setContentHidden = (tx, report, holders) =>
  SETTERS[contentOf(report)](tx, report, holders.length > 0, holders);
