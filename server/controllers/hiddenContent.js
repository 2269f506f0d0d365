import { NOT_HIDDEN } from '../models/chat.js';
import { announceChat, isDirect, tellChat } from './chatAccess.js';
import { eventStateAt } from './eventSeats.js';
import { countUnread } from './history.js';
import { announceRequest } from './requestStates.js';
import { relistEverywhere } from './rosters.js';

async function refreshDigest(tx, chat) {
  const lastMessage = await tx.db.Message.findOne({ chatId: chat._id, ...NOT_HIDDEN }).sort({
    seq: -1,
  });
  const unread = {};
  for (const id of chat.memberIds) {
    unread[id] = await countUnread(tx, chat._id, id, chat.readSeq[id] ?? 0);
  }
  await tx.db.Chat.updateOne({ _id: chat._id }, { lastMessage, unread });
  announceChat(tx, chat);
}

async function setMessageHidden(tx, { targetId }, hidden) {
  const { chatId, seq } = await tx.db.Message.findOneAndUpdate(
    { _id: targetId },
    { [hidden ? '$addToSet' : '$pull']: { hiddenBy: 'moderator' } },
  );
  const chat = await tx.db.Chat.findById(chatId);
  const event = hidden ? 'message:removed' : 'message:restored';
  tellChat(tx, chat, { hiddenIds: [] }, event, { chatId, seq });
  if (isDirect(chat)) await refreshDigest(tx, chat);
}

async function setEventHidden(tx, { targetId }, hidden) {
  const event = await tx.db.Event.findOneAndUpdate({ _id: targetId }, { hidden });
  if (hidden) await tx.db.Notice.deleteMany({ eventId: targetId });
  const state = hidden ? 'cancelled' : eventStateAt(event, tx.clock.now());
  tx.live.tell(event.attendeeIds, 'event:update', { id: targetId, state });
}

async function setNoteHidden(tx, { requestId }, noteHidden) {
  const request = await tx.db.Request.findOneAndUpdate({ _id: requestId }, { noteHidden });
  if (request?.state === 'pending') announceRequest(tx, request);
}

async function setPhotosHidden(tx, { targetId }, _hidden, holders) {
  const hiddenPhotoIds = [...new Set(holders.flatMap(({ evidence }) => evidence.photoIds ?? []))];
  await tx.db.User.updateOne({ _id: targetId, deletedAt: null }, { hiddenPhotoIds });
  await relistEverywhere(tx, targetId);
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
