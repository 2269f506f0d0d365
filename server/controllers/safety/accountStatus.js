import { otherRiderIn } from '../../models/request.js';
import { endConnections, thawChats } from '../chats/connections.js';
import { endRidesQuietly } from '../chats/rideEndings.js';
import { leaveEvents } from '../nearby/eventSeats.js';
import { removePin, resetPin } from '../nearby/pins.js';
import { retractNews } from '../shared/news.js';
import { removeDiscardedPhotos } from '../shared/photos.js';
import { endSessionsOf } from '../shared/sessions.js';
import { actingAs } from '../shared/transactions.js';

async function acquaintanceIdsOf({ db }, rider) {
  const { _id } = rider;
  const memberIds = await db.chats.everyoneInChatsOf(_id);
  const pending = await db.requests.pendingOf(_id);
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

  await tx.db.riderWrites.voidRequests(rider._id);
  await endRidesQuietly(tx, rider);
  await leaveEvents(tx, rider._id);
  await retractNews(tx, { aboutId: rider._id }, {});
  await removePin(tx, rider);
}

export async function suspend(tx, rider) {
  const status = rider.deletedAt ? 'deleted' : 'suspended';
  await tx.db.riderWrites.change(rider._id, { status, suspended: true });
  await takeOutOfView(tx, rider);
  // The sessions stay only to tell each phone why it is refused.
  tx.live.dropRider(rider._id);
  if (rider.deletedAt) return;

  await tx.db.chats.freeze(`suspension:${rider._id}`, rider._id);
  await tx.db.messages.setHiddenInRooms(rider._id, true);
}

/** Closed requests and cancelled events stay as they are. */
export async function reinstate(tx, rider) {
  const status = rider.deletedAt ? 'deleted' : 'active';
  await tx.db.riderWrites.change(rider._id, { status, suspended: false });
  await endSessionsOf(tx, rider);
  await thawChats(tx, `suspension:${rider._id}`, rider._id);
  await tx.db.messages.setHiddenInRooms(rider._id, false);
  await resetPin(tx, rider, { ...rider, status });
  await tellThoseAround(tx, rider, 'rider:back', {});
}

/** Returns the account's refresh tokens from Apple, which are still to be revoked. */
async function erase(tx, me) {
  const { db } = tx;
  const { _id, authId, mailboxId, trialUsed, hiddenIds, firstId = _id } = me;
  const deletedAt = tx.clock.now();
  await takeOutOfView(tx, me);
  await endSessionsOf(tx, me);
  await db.events.changeAllHostedBy(_id, { title: 'Event by a deleted user', meetPoint: '' });
  await endConnections(tx, me, await db.chats.directOf(_id));

  await db.entitlements.removeOf(_id);
  await db.notices.remove({ riderId: _id });
  await db.photos.discardAllOf(authId, deletedAt);
  const trace = {
    _id,
    authId,
    mailboxId,
    firstId,
    trialUsed,
    hiddenIds,
    status: 'deleted',
    deletedAt,
  };
  await db.riderWrites.erase(trace);
  return db.appleLinks.takeRefreshTokens(authId);
}

export async function deleteAccount(world, { _id }) {
  const appleTokens = await actingAs(world, [_id], erase);
  await removeDiscardedPhotos(world);
  for (const token of appleTokens) world.background.run(() => world.apple?.revoke(token));
}
