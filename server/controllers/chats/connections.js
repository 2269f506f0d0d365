import { actingAs } from '../shared/transactions.js';
import { announceChat, partnerIdIn, requireDirectChat } from './chatAccess.js';
import { planFrom } from './ridePlans.js';

// A connection runs from an accepted request until one of the riders ends it.

/** A pair has one chat for good. A later accepted request opens the same one again. */
export async function openDirectChat({ db, clock }, { fromId, toId, ride }) {
  const now = clock.now();
  const plan = ride && planFrom(ride, fromId, now, true);
  const chat = await db.chats.openDirect([fromId, toId], { activeAt: now, plan });
  return chat._id;
}

/** Makes these chats read-only for both riders. */
export async function endConnections(tx, me, chats) {
  const stillOpen = chats.filter((chat) => !chat.endedBy);
  if (stillOpen.length === 0) return;
  await tx.db.chats.end(
    stillOpen.map((chat) => chat._id),
    me._id,
  );
  await tx.db.requests.endConnections(
    stillOpen.map((chat) => chat.pair),
    me._id,
    tx.clock.now(),
  );
  for (const chat of stillOpen) announceChat(tx, chat);
}

export async function endConnection(world, caller, { id }) {
  const partnerId = partnerIdIn(await requireDirectChat(world, caller, id), caller);
  await actingAs(world, [caller._id, partnerId], async (tx, me) =>
    endConnections(tx, me, [await requireDirectChat(tx, me, id)]),
  );
}

/** Lifts one reason from a rider's frozen chats, or only from that with one other rider. */
export async function thawChats(tx, reason, riderId, withId) {
  for (const chat of await tx.db.chats.thaw(reason, riderId, withId)) announceChat(tx, chat);
}
