import { movedBy, snapToCell } from '../../../rules/index.js';
import { actingAs } from '../shared/transactions.js';

export const removePin = ({ db }, { _id, visibility, fixedPlace }) =>
  visibility === 'fixed' ? db.pins.leaveSpot(fixedPlace, _id) : db.pins.removeLive(_id);

/** Leaves a fixed-spot rider at their place, and anyone else without a pin. */
export async function resetPin(tx, before, { _id, status, visibility, fixedPlace }) {
  await removePin(tx, before);
  if (status === 'active' && visibility === 'fixed') await tx.db.pins.joinSpot(fixedPlace, _id);
}

export async function shareLocation(world, { rider: { _id }, pinOffset }, position) {
  const blurred = movedBy(snapToCell(position), pinOffset);
  await actingAs(world, [_id], async (tx, me) => {
    if (me.visibility === 'live') await tx.db.pins.saveLive(_id, blurred, tx.clock.now());
  });
}
