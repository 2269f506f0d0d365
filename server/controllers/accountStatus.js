import { newId } from '../models/record.js';
import { freezeChats, endConnections, thawChats } from './connections.js';
import { leaveEvents } from './eventSeats.js';
import { removePhotos } from './photos.js';
import { removePin, resetPin } from './pins.js';
import { involving, otherRiderIn, voidRequests } from './requestStates.js';
import { relistEverywhere } from './rosters.js';
import { endSessionsOf } from './sessions.js';
import { actingAs } from './transactions.js';

const roomMessagesBy = (rider) => ({ senderId: rider._id, inRoom: true });

async function acquaintanceIdsOf({ db }, rider) {
  const { _id } = rider;
  const memberIds = await db.Chat.collection.distinct('memberIds', { memberIds: _id });
  const pending = await db.Request.collection
    .find({ ...involving(_id), state: 'pending' })
    .toArray();
  return [
    ...memberIds.filter((id) => id !== _id),
    ...pending.map((one) => otherRiderIn(one, rider)),
  ];
}

async function tellThoseAround(tx, rider, event, payload) {
  tx.live.tell(await acquaintanceIdsOf(tx, rider), event, payload);
  for (const chatId of Object.keys(rider.rooms ?? {})) tx.live.tellRoom(chatId, [], event, payload);
}

/** What suspension and deletion share: the rider leaves everyone's view at once. */
async function takeOutOfView(tx, rider) {
  await tellThoseAround(tx, rider, 'rider:gone', { id: rider._id });
  await endSessionsOf(tx, rider);
  await voidRequests(tx, rider._id);
  await tx.db.Notice.collection.deleteMany({ aboutId: rider._id, kind: 'alert' });
  await leaveEvents(tx, rider._id);
  await removePin(tx, rider);
  await relistEverywhere(tx, rider._id);
}

export async function suspend(tx, rider) {
  const status = rider.deletedAt ? 'deleted' : 'suspended';
  await tx.db.User.collection.updateOne({ _id: rider._id }, { $set: { status, suspended: true } });
  await takeOutOfView(tx, rider);
  if (rider.deletedAt) return;

  await freezeChats(tx, { memberIds: rider._id }, `suspension:${rider._id}`);
  await tx.db.Message.collection.updateMany(roomMessagesBy(rider), {
    $addToSet: { hiddenBy: 'suspension' },
  });
}

/** Closed requests and cancelled events stay as they are. */
export async function reinstate(tx, rider) {
  const status = rider.deletedAt ? 'deleted' : 'active';
  await tx.db.User.updateOne({ _id: rider._id }, { status, suspended: false });
  await thawChats(tx, { memberIds: rider._id }, `suspension:${rider._id}`);
  await tx.db.Message.updateMany(roomMessagesBy(rider), { $pull: { hiddenBy: 'suspension' } });
  await resetPin(tx, rider, { ...rider, status });
  await tellThoseAround(tx, rider, 'rider:back', {});
  await relistEverywhere(tx, rider._id);
}

async function erase(tx, me) {
  const { db } = tx;
  const { _id, authId, trialUsed, hiddenIds, firstId = _id } = me;
  const now = tx.clock.now();
  // First, because notices quote an event's title, and that may hold the rider's name.
  const anonymous = { title: 'Event by a deleted user', meetPoint: '' };
  await db.Event.collection.updateMany({ hostId: _id }, { $set: anonymous });
  await db.Notice.collection.deleteMany({ aboutId: _id });
  await takeOutOfView(tx, me);
  await endConnections(tx, me, await db.Chat.collection.find({ memberIds: _id }).toArray());

  await db.Availability.collection.deleteMany({ userId: _id });
  await db.Trip.collection.deleteMany({ userId: _id });
  await db.Entitlement.collection.deleteMany({ userId: _id });
  await db.Notice.collection.deleteMany({ riderId: _id });
  await db.Block.collection.deleteMany({ blockerId: _id });
  await db.Photo.collection.updateMany({ authId }, { $set: { discardAt: now } });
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
  await db.User.collection.replaceOne({ _id }, trace);

  const appleTokens = await db.AppleLink.collection.distinct('refreshToken', { authId });
  await db.AppleLink.collection.updateMany({ authId }, { $unset: { refreshToken: 1 } });
  return appleTokens;
}

export async function deleteAccount(world, { _id, authId }) {
  const appleTokens = await actingAs(world, [_id], erase);
  await removePhotos(world, { authId });
  for (const token of appleTokens) world.background.run(() => world.apple?.revoke(token));
}
