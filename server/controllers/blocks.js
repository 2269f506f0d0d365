import { Refusal } from '../../rules/index.js';
import { mapPage, pageByDate } from '../models/pages.js';
import { pairOf } from '../models/record.js';
import { freezeChats, thawChats } from './connections.js';
import { leaveEvents } from './eventSeats.js';
import { voidRequests } from './requestStates.js';
import { nameOf } from './riderViews.js';
import { actingAs } from './transactions.js';
import { loadRiders } from './visibility.js';

const bothWays = (oneId, otherId) => [
  [oneId, otherId],
  [otherId, oneId],
];

/** Works on anyone who exists, so that blocking first does not stop a rider from being blocked. */
export async function blockRider(world, { _id: blockerId }, { riderId: blockedId }) {
  if (blockedId === blockerId) throw Refusal.ofField('riderId', 'You cannot block yourself.');

  await actingAs(world, [blockerId, blockedId], async (tx, _me, rider) => {
    if (!rider) throw new Refusal('not_found');
    const created = { $setOnInsert: { createdAt: tx.clock.now() } };
    await tx.db.Block.updateOne({ blockerId, blockedId }, created, { upsert: true });
    await voidRequests(tx, blockerId, blockedId);
    await freezeChats(tx, { pair: pairOf(blockerId, blockedId) }, `block:${blockerId}`);

    for (const [id, otherId] of bothWays(blockerId, blockedId)) {
      await tx.db.User.updateOne({ _id: id }, { $addToSet: { hiddenIds: otherId } });
      await leaveEvents(tx, id, { hostId: otherId });
      tx.live.tell([id], 'rider:gone', { id: otherId });
    }
  });
  // Someone who has signed up again since is the same person.
  const { successorId } = await world.db.User.findById(blockedId, 'successorId');
  if (successorId && successorId !== blockerId) {
    await blockRider(world, { _id: blockerId }, { riderId: successorId });
  }
}

export const unblockRider = (world, { _id: blockerId }, { riderId: blockedId }) =>
  actingAs(world, [blockerId, blockedId], async (tx) => {
    const { deletedCount } = await tx.db.Block.deleteOne({ blockerId, blockedId });
    if (!deletedCount) return;
    await thawChats(tx, { pair: pairOf(blockerId, blockedId) }, `block:${blockerId}`);
    if (await tx.db.Block.exists({ blockerId: blockedId, blockedId: blockerId })) return;

    for (const [id, otherId] of bothWays(blockerId, blockedId)) {
      await tx.db.User.updateOne({ _id: id }, { $pull: { hiddenIds: otherId } });
    }
  });

export async function listBlocks(world, me, input) {
  const page = await pageByDate(world.db.Block, { blockerId: me._id }, { createdAt: -1 }, input);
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
export async function inheritBlocks({ db }, formerId, newId) {
  const blockerIds = await db.Block.distinct('blockerId', { blockedId: formerId });
  await db.Block.updateMany({ blockedId: formerId }, { blockedId: newId });
  await db.User.updateMany({ _id: { $in: blockerIds } }, { $addToSet: { hiddenIds: newId } });
  return blockerIds;
}
