import { eventStateAt, isOn } from '../../models/events.js';
import { messageIdOf } from '../../models/messages.js';
import { announceChat, isDirect, tellChat } from '../chats/chatAccess.js';
import { noteClientIdOf } from '../chats/connections.js';
import { tellOfHiding } from '../nearby/eventNews.js';
import { announceRequest } from '../requests/requestStates.js';
import { renameInNews } from '../shared/news.js';
import { tellAccused } from './moderationNews.js';

async function refreshDigest(tx, chat) {
  const lastMessage = await tx.db.messages.lastShownIn(chat._id);
  const unread = {};
  for (const id of chat.memberIds) {
    unread[id] = await tx.db.messages.countUnread(chat._id, id, chat.readSeq[id] ?? 0);
  }
  await tx.db.chats.change(chat._id, { lastMessage, unread });
  announceChat(tx, chat);
}

// Each setter says whether the thing was still there to hide or bring back.

async function setMessageHidden(tx, id, hidden) {
  const { chatId, seq } = await tx.db.messages.setHiddenByModerator(id, hidden);
  const chat = await tx.db.chats.byId(chatId);
  const event = hidden ? 'message:removed' : 'message:restored';
  tellChat(tx, chat, { hiddenIds: [] }, event, { chatId, seq });
  if (isDirect(chat)) await refreshDigest(tx, chat);
  return true;
}

async function setEventHidden(tx, id, hidden) {
  const event = await tx.db.events.change(id, { hidden });
  await tellOfHiding(tx, event);
  const state = hidden ? 'cancelled' : eventStateAt(event, tx.clock.now());
  tx.live.tell(event.attendeeIds, 'event:update', { id, state });
  return hidden || isOn(event, tx.clock.now());
}

async function setNoteHidden(tx, requestId, hidden) {
  const request = await tx.db.riderWrites.setNoteHidden(requestId, hidden);
  if (!request) return false;
  if (request.state === 'pending') announceRequest(tx, request);
  const { fromId: senderId, chatId } = request;
  const messageId = messageIdOf({ senderId, chatId, clientId: noteClientIdOf(request) });
  if (await tx.db.messages.byId(messageId)) await setMessageHidden(tx, messageId, hidden);
  return true;
}

/** `changeOf(rider)` gives the fields to set, or nothing. */
async function changeRider(tx, riderId, changeOf) {
  const rider = await tx.db.riders.byId(riderId);
  const change = rider && !rider.deletedAt && changeOf(rider);
  if (!change) return false;
  await tx.db.riderWrites.change(riderId, change);
  tx.live.tell([riderId], 'me:update', {});
  return true;
}

const setPhotoHidden = (tx, id, hidden, riderId) =>
  changeRider(tx, riderId, ({ photoIds, hiddenPhotoIds }) => {
    const others = hiddenPhotoIds.filter((other) => other !== id);
    return photoIds.includes(id) && { hiddenPhotoIds: hidden ? [...others, id] : others };
  });

const STAND_IN_NAME = 'Rider';

async function setNameHidden(tx, name, hidden, riderId) {
  const [from, to] = hidden ? [name, STAND_IN_NAME] : [STAND_IN_NAME, name];
  const change = { displayName: to, hiddenName: hidden ? name : null };
  const wasThere = await changeRider(
    tx,
    riderId,
    ({ displayName }) => displayName === from && change,
  );
  if (hidden || wasThere) await renameInNews(tx, riderId, from, to);
  return wasThere;
}

// An event's host is told with its guests.
const CONTENTS = {
  message: { setHidden: setMessageHidden, yours: 'one of your messages' },
  event: { setHidden: setEventHidden },
  note: { setHidden: setNoteHidden, yours: 'a note of yours' },
  photo: { setHidden: setPhotoHidden, yours: 'one of your photos' },
  name: { setHidden: setNameHidden, yours: 'your name' },
};

/** What `hide` means for a report. For a rider it is their notes, or else all their photos. */
export function contentOf({ targetType, evidence }) {
  if (targetType !== 'user') return targetType;
  return evidence.note ? 'note' : 'photos';
}

/** The actions that hide something of a report, each with its parts as `[content, id]`. */
export function hidingsOf(report) {
  const { photoIds = [], noteRequestIds = [], displayName } = report.evidence;
  const photos = photoIds.map((id) => ['photo', id]);
  const ofRider = { photos, note: noteRequestIds.map((id) => ['note', id]) };
  return new Map([
    ['hide', ofRider[contentOf(report)] ?? [[report.targetType, report.targetId]]],
    ['hide-name', [['name', displayName]]],
    ...photos.map((photo, index) => [`hide-photo-${index + 1}`, [photo]]),
  ]);
}

const partsHeldBy = (report) =>
  report.actions.flatMap((action) => hidingsOf(report).get(action) ?? []);

/**
 * Hides an action's parts or brings them back, except those that `holders` keep hidden. Returns
 * `done`, or why not all of it was: `held` or `gone`.
 */
export async function setHidden(tx, report, action, hidden, holders) {
  const held = holders.flatMap(partsHeldBy).map(String);
  let outcome = 'done';
  for (const [content, id] of hidingsOf(report).get(action)) {
    const { setHidden: set, yours } = CONTENTS[content];
    if (held.includes(String([content, id]))) outcome = hidden ? outcome : 'held';
    else if (!(await set(tx, id, hidden, report.accusedId))) outcome = 'gone';
    else if (yours)
      await tellAccused(
        tx,
        report,
        `${content}:${id}`,
        hidden && `A moderator has hidden ${yours}.`,
      );
  }
  return outcome;
}
