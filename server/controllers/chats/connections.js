import { isCoarse } from '../../services/wordFilter.js';
import { actingAs } from '../shared/transactions.js';
import { announceChat, partnerIdIn, requireDirectChat } from './chatAccess.js';
import { postMessage } from './delivery.js';
import { dropRide } from './rideEndings.js';
import { startWithRide } from './rides.js';
import { ridesIn } from './rideViews.js';

// A connection runs from an accepted request until one of the riders ends it.

/** The message that a request's note becomes has this id in its chat. */
export const noteClientIdOf = (request) => `note:${request._id}`;

/**
 * A pair has one chat for good, and a later accepted request opens the same one again. It starts
 * with the request's note and its `ride`.
 */
export async function openDirectChat(tx, request, sender, me) {
  const chat = await tx.db.chats.openDirect([sender._id, me._id], { activeAt: tx.clock.now() });
  if (request.note && !request.noteHidden) {
    await postMessage(tx, chat, sender, {
      clientId: noteClientIdOf(request),
      text: request.note,
      wasNote: true,
      ...(isCoarse(request.note) && { folded: true }),
    });
  }
  return { chatId: chat._id, ride: await startWithRide(tx, { me, chat }, request) };
}

/** Makes these chats read-only for both riders. */
export async function endConnections(tx, me, chats) {
  const stillOpen = chats.filter((chat) => !chat.endedBy);
  if (stillOpen.length === 0) return;
  await tx.db.chats.end(
    stillOpen.map((chat) => chat._id),
    me._id,
  );
  await tx.db.riderWrites.endConnections(stillOpen, me._id, tx.clock.now());
  for (const chat of stillOpen) announceChat(tx, chat);
}

export async function endConnection(world, caller, { id }) {
  const partnerId = partnerIdIn(await requireDirectChat(world, caller, id), caller);
  await actingAs(world, [caller._id, partnerId], async (tx, me) => {
    const chat = await requireDirectChat(tx, me, id);
    for (const ride of (await ridesIn(tx, [id])).toCome) await dropRide(tx, { me, chat }, ride);
    await endConnections(tx, me, [chat]);
  });
}

/** Lifts one reason from a rider's frozen chats, or only from that with one other rider. */
export async function thawChats(tx, reason, riderId, withId) {
  for (const chat of await tx.db.chats.thaw(reason, riderId, withId)) announceChat(tx, chat);
}
