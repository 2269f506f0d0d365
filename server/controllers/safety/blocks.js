import { Refusal } from '../../../rules/index.js';
import { mapPage } from '../../models/pages.js';
import { thawChats } from '../chats/connections.js';
import { endRidesQuietly } from '../chats/rides.js';
import { leaveEvents } from '../nearby/eventSeats.js';
import { retractNews } from '../shared/news.js';
import { nameOf } from '../shared/riderViews.js';
import { actingAs } from '../shared/transactions.js';
import { loadRiders } from '../shared/visibility.js';

const bothWays = (oneId, otherId) => [
  [oneId, otherId],
  [otherId, oneId],
];

/** Works on anyone who exists, so that blocking first does not stop a rider from being blocked. */
export async function blockRider(world, { _id: blockerId }, { riderId: blockedId }) {
  if (blockedId === blockerId) throw Refusal.ofField('riderId', 'You cannot block yourself.');

  const { successorId } = await actingAs(world, [blockerId, blockedId], async (tx, me, rider) => {
    if (!rider) throw new Refusal('not_found');
    await tx.db.blocks.add(blockerId, blockedId, tx.clock.now());
    await tx.db.riderWrites.setHidden(bothWays(blockerId, blockedId), true);
    await tx.db.requests.voidPending(blockerId, blockedId);
    await tx.db.chats.freeze(`block:${blockerId}`, blockerId, blockedId);

    await endRidesQuietly(tx, me, blockedId);
    for (const [id, otherId] of bothWays(blockerId, blockedId)) {
      await leaveEvents(tx, id, { hostId: otherId });
      await retractNews(tx, { riderId: id, aboutId: otherId }, { kind: 'ride_off' });
      tx.live.tell([id], 'rider:gone', { id: otherId });
    }
    return rider;
  });
  // Someone who has signed up again since is the same person.
  if (successorId && successorId !== blockerId) {
    await blockRider(world, { _id: blockerId }, { riderId: successorId });
  }
}

export const unblockRider = (world, { _id: blockerId }, { riderId: blockedId }) =>
  actingAs(world, [blockerId, blockedId], async (tx) => {
    if (!(await tx.db.blocks.remove(blockerId, blockedId))) return;
    await thawChats(tx, `block:${blockerId}`, blockerId, blockedId);
    if (await tx.db.blocks.exists(blockedId, blockerId)) return;
    await tx.db.riderWrites.setHidden(bothWays(blockerId, blockedId), false);
    tx.live.tell([blockerId, blockedId], 'rider:back', {});
  });

export async function listBlocks(world, me, input) {
  const page = await world.db.blocks.pageBy(me._id, input);
  const riders = await loadRiders(
    world,
    page.items.map((block) => block.blockedId),
  );
  return mapPage(page, ({ blockedId, createdAt }) => ({
    id: blockedId,
    displayName: nameOf(riders.get(blockedId)),
    createdAt,
  }));
}

/** Carries the blocks against a deleted account over to its new one. Returns the blockers' ids. */
export async function inheritBlocks({ db }, formerId, laterId) {
  const blockerIds = await db.blocks.blockerIdsOf(formerId);
  await db.blocks.redirect(formerId, laterId);
  await db.riderWrites.setHidden(
    blockerIds.map((id) => [id, laterId]),
    true,
  );
  return blockerIds;
}
