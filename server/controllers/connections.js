import { announceChat, partnerIdIn, requireDirectChat } from './chatAccess.js';
import { planFrom } from './ridePlans.js';
import { actingAs } from './transactions.js';

// A connection runs from an accepted request until one of the riders ends it.

/** A pair has one chat for good. A later accepted request opens the same one again. */
export async function openDirectChat({ db, clock }, { pair, fromId, toId, ride }) {
  const now = clock.now();
  const chat = await db.Chat.findOneAndUpdate(
    { pair },
    {
      $set: { endedBy: null, activeAt: now, plan: ride && planFrom(ride, fromId, now, true) },
      $setOnInsert: { type: 'direct', memberIds: [fromId, toId] },
    },
    { upsert: true, returnDocument: 'after' },
  );
  return chat._id;
}

/** Makes these chats read-only for both riders. */
export async function endConnections(tx, me, chats) {
  const stillOpen = chats.filter((chat) => !chat.endedBy);
  if (stillOpen.length === 0) return;
  await tx.db.Chat.updateMany(
    { _id: { $in: stillOpen.map((chat) => chat._id) } },
    { endedBy: me._id, plan: null },
  );
  await tx.db.Request.updateMany(
    { livePair: { $in: stillOpen.map((chat) => chat.pair) } },
    { $set: { endedBy: me._id, endedAt: tx.clock.now() }, $unset: { livePair: 1 } },
  );
  for (const chat of stillOpen) announceChat(tx, chat);
}

export async function endConnection(world, caller, { id }) {
  const partnerId = partnerIdIn(await requireDirectChat(world, caller, id), caller);
  await actingAs(world, [caller._id, partnerId], async (tx, me) =>
    endConnections(tx, me, [await requireDirectChat(tx, me, id)]),
  );
}

export const freezeChats = ({ db }, filter, reason) =>
  db.Chat.collection.updateMany(filter, { $addToSet: { frozenBy: reason } });

export async function thawChats(tx, filter, reason) {
  await tx.db.Chat.updateMany(filter, { $pull: { frozenBy: reason } });
  for (const chat of await tx.db.Chat.find({ ...filter, frozenBy: [] }, 'memberIds')) {
    announceChat(tx, chat);
  }
}
