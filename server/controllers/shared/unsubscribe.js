import { Refusal } from '../../../rules/index.js';
import { lockingRiders } from './transactions.js';

const unsubscribeKeyOf = (world, riderId) => world.keyedHash(`unsubscribe:${riderId}`);

export const unsubscribePathOf = (world, riderId) =>
  `/unsubscribe/${riderId}/${unsubscribeKeyOf(world, riderId)}`;

export function checkUnsubscribeLink(world, _visitor, { riderId, key }) {
  if (key !== unsubscribeKeyOf(world, riderId)) throw new Refusal('not_found');
}

export async function unsubscribe(world, visitor, link) {
  checkUnsubscribeLink(world, visitor, link);
  await lockingRiders(world, [link.riderId], async (tx, rider) => {
    if (!rider || rider.deletedAt) return;
    await tx.db.riderWrites.change(rider._id, { mailsOn: false });
    tx.live.tell([rider._id], 'me:update', {});
  });
}
