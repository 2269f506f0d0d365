import { Refusal } from '../../../rules/index.js';
import { mapPage } from '../../models/pages.js';
import { thawChats } from '../chats/connections.js';
import { endRidesQuietly } from '../chats/rideEndings.js';
import { leaveEvents } from '../nearby/eventSeats.js';
import { retractNews } from '../shared/news.js';
import { nameOf } from '../shared/riderViews.js';
import { actingAs } from '../shared/transactions.js';
import { loadRiders } from '../shared/visibility.js';

const bothWays = (oneId, otherId) => [
  [oneId, otherId],
  [otherId, oneId],
];

/** Each account of the one's mailbox with each of the other's. Within a mailbox it is just these two. */
async function accountPairs({ db }, one, other) {
  const [mine, theirs] = [await db.riders.kinOf(one), await db.riders.kinOf(other)];
  if (mine.some(({ _id }) => _id === other._id)) return [[one, other]];
  return mine.flatMap((blocker) => theirs.map((blocked) => [blocker, blocked]));
}

async function part(tx, blocker, { _id: blockedId }) {
  const blockerId = blocker._id;
  await tx.db.blocks.add(blockerId, blockedId, tx.clock.now());
  await tx.db.riderWrites.setHidden(bothWays(blockerId, blockedId), true);
  await tx.db.riderWrites.voidRequests(blockerId, blockedId);
  await tx.db.chats.freeze(`block:${blockerId}`, blockerId, blockedId);

  await endRidesQuietly(tx, blocker, blockedId);
  for (const [id, otherId] of bothWays(blockerId, blockedId)) {
    await leaveEvents(tx, id, { hostId: otherId });
    await retractNews(tx, { riderId: id, aboutId: otherId }, { kind: 'ride_off' });
    tx.live.tell([id], 'rider:gone', { id: otherId });
  }
}

/** Works on anyone who exists, so that blocking first does not stop a rider from being blocked. */
export async function blockRider(world, { _id }, { riderId }) {
  if (riderId === _id) throw Refusal.ofField('riderId', 'You cannot block yourself.');

  await actingAs(world, [_id, riderId], async (tx, me, rider) => {
    if (!rider) throw new Refusal('not_found');
    const counts = (account) => !account.deletedAt || account._id === riderId;
    for (const pair of await accountPairs(tx, me, rider)) {
      if (pair.every(counts)) await part(tx, ...pair);
    }
  });
}

async function lift(tx, { _id: blockerId }, { _id: blockedId }) {
  if (!(await tx.db.blocks.remove(blockerId, blockedId))) return;
  await thawChats(tx, `block:${blockerId}`, blockerId, blockedId);
  if (await tx.db.blocks.exists(blockedId, blockerId)) return;
  await tx.db.riderWrites.setHidden(bothWays(blockerId, blockedId), false);
  tx.live.tell([blockerId, blockedId], 'rider:back', {});
}

export const unblockRider = (world, { _id }, { riderId }) =>
  actingAs(world, [_id, riderId], async (tx, me, rider) => {
    for (const pair of rider ? await accountPairs(tx, me, rider) : []) await lift(tx, ...pair);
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

/** Gives a new account the blocks by and against its kin. A deleted account hands its own over. */
export async function inheritBlocks({ db }, kin, heirId) {
  const kinIds = kin.map(({ _id }) => _id);
  const asHeir = (id) => (kinIds.includes(id) ? heirId : id);
  for (const block of await db.blocks.involving(kinIds)) {
    const [blockerId, blockedId] = [block.blockerId, block.blockedId].map(asHeir);
    if (blockerId === blockedId) continue;
    await db.blocks.add(blockerId, blockedId, block.createdAt);
    await db.riderWrites.setHidden(bothWays(blockerId, blockedId), true);
  }
  await db.blocks.removeInvolving(kin.flatMap(({ _id, deletedAt }) => (deletedAt ? _id : [])));
}
