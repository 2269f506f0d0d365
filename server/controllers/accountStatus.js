import { newId } from '../models/record.js';
import { freezeChats, endConnections, thawChats } from './connections.js';
import { leaveEvents } from './eventSeats.js';
import { removePhotos } from './photos.js';
import { removePin, resetPin } from './pins.js';
import { voidRequests } from './requestStates.js';
import { relistEverywhere } from './rosters.js';
import { endSessionsOf } from './sessions.js';
import { actingAs } from './transactions.js';

const roomMessagesBy = (rider) => ({ senderId: rider._id, inRoom: true });

async function acquaintanceIdsOf({ db }, { _id }) {
  const partnerIds = await db.Chat.distinct('memberIds', { memberIds: _id });
  const askerIds = await db.Request.distinct('fromId', { toId: _id, state: 'pending' });
  const askedIds = await db.Request.distinct('toId', { fromId: _id, state: 'pending' });
  return [...partnerIds, ...askerIds, ...askedIds].filter((id) => id !== _id);
}

/** What suspension and deletion share: the rider leaves everyone's view at once. */
async function takeOutOfView(tx, rider) {
  tx.live.tell(await acquaintanceIdsOf(tx, rider), 'rider:gone', { id: rider._id });
  for (const chatId of Object.keys(rider.rooms ?? {})) {
    tx.live.tellRoom(chatId, [], 'rider:gone', { id: rider._id });
  }
  await endSessionsOf(tx, rider);
  await voidRequests(tx, rider._id);
  await tx.db.Notice.deleteMany({ aboutId: rider._id, kind: 'alert' });
  await leaveEvents(tx, rider._id);
  await removePin(tx, rider);
  await relistEverywhere(tx, rider._id);
}

export async function suspend(tx, rider) {
  const status = rider.deletedAt ? 'deleted' : 'suspended';
  await tx.db.User.updateOne({ _id: rider._id }, { status, suspended: true });
  await takeOutOfView(tx, rider);
  if (rider.deletedAt) return;

  await freezeChats(tx, { memberIds: rider._id }, `suspension:${rider._id}`);
  await tx.db.Message.updateMany(roomMessagesBy(rider), { $addToSet: { hiddenBy: 'suspension' } });
}

/** Closed requests and cancelled events stay as they are. */
export async function reinstate(tx, rider) {
  const status = rider.deletedAt ? 'deleted' : 'active';
  await tx.db.User.updateOne({ _id: rider._id }, { status, suspended: false });
  await thawChats(tx, { memberIds: rider._id }, `suspension:${rider._id}`);
  await tx.db.Message.updateMany(roomMessagesBy(rider), { $pull: { hiddenBy: 'suspension' } });
  await resetPin(tx, rider, { ...rider, status });
  await relistEverywhere(tx, rider._id);
}

async function erase(tx, me) {
  const { db } = tx;
  const { _id, authId, trialUsed, hiddenIds, firstId = _id } = me;
  const now = tx.clock.now();
  // First, because notices quote an event's title, and that may hold the rider's name.
  await db.Event.updateMany({ hostId: _id }, { title: 'Event by a deleted user', meetPoint: '' });
  await db.Notice.deleteMany({ aboutId: _id });
  await takeOutOfView(tx, me);
  await endConnections(tx, me, await db.Chat.find({ memberIds: _id }));

  await db.Availability.deleteMany({ userId: _id });
  await db.Trip.deleteMany({ userId: _id });
  await db.Entitlement.deleteMany({ userId: _id });
  await db.Notice.deleteMany({ riderId: _id });
  await db.Block.deleteMany({ blockerId: _id });
  await db.Photo.updateMany({ authId }, { discardAt: now });
  await db.User.deleteOne({ _id });
  const trace = {
    stamp: newId(),
    _id,
    authId,
    firstId,
    trialUsed,
    hiddenIds,
    status: 'deleted',
    deletedAt: now,
  };
  await db.User.insertMany([trace], { lean: true });

  const links = await db.AppleLink.find({ authId, refreshToken: { $exists: true } });
  await db.AppleLink.updateMany({ authId }, { $unset: { refreshToken: 1 } });
  return links.map((link) => link.refreshToken);
}

export async function deleteAccount(world, { _id, authId }) {
  const appleTokens = await actingAs(world, [_id], erase);
  await removePhotos(world, { authId });
  for (const token of appleTokens) world.background.run(() => world.apple?.revoke(token));
}
