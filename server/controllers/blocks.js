import { Refusal } from '../../rules/index.js';
import { mapPage, pageByDate } from '../models/pages.js';
import { newId, pairOf } from '../models/record.js';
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

const changeHiddenIds = ({ db }, operator, oneId, otherId) =>
  db.User.collection.bulkWrite(
    bothWays(oneId, otherId).map(([_id, hiddenIds]) => ({
      updateOne: { filter: { _id }, update: { [operator]: { hiddenIds } } },
    })),
  );

/** Works on anyone who exists, so that blocking first does not stop a rider from being blocked. */
export async function blockRider(world, { _id: blockerId }, { riderId: blockedId }) {
  if (blockedId === blockerId) throw Refusal.ofField('riderId', 'You cannot block yourself.');

  const { successorId } = await actingAs(world, [blockerId, blockedId], async (tx, _me, rider) => {
    if (!rider) throw new Refusal('not_found');
    const created = { $setOnInsert: { _id: newId(), createdAt: tx.clock.now() } };
    await tx.db.Block.collection.updateOne({ blockerId, blockedId }, created, { upsert: true });
    await changeHiddenIds(tx, '$addToSet', blockerId, blockedId);
    await voidRequests(tx, blockerId, blockedId);
    await freezeChats(tx, { pair: pairOf(blockerId, blockedId) }, `block:${blockerId}`);

    for (const [id, otherId] of bothWays(blockerId, blockedId)) {
      await leaveEvents(tx, id, { hostId: otherId });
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
    const { deletedCount } = await tx.db.Block.deleteOne({ blockerId, blockedId });
    if (!deletedCount) return;
    await thawChats(tx, { pair: pairOf(blockerId, blockedId) }, `block:${blockerId}`);
    if (await tx.db.Block.exists({ blockerId: blockedId, blockedId: blockerId })) return;
    await changeHiddenIds(tx, '$pull', blockerId, blockedId);
    tx.live.tell([blockerId, blockedId], 'rider:back', {});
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
export async function inheritBlocks({ db }, formerId, laterId) {
  const blockerIds = await db.Block.distinct('blockerId', { blockedId: formerId });
  await db.Block.updateMany({ blockedId: formerId }, { blockedId: laterId });
  await db.User.updateMany({ _id: { $in: blockerIds } }, { $addToSet: { hiddenIds: laterId } });
  return blockerIds;
}
