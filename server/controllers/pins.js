import { LIFETIMES, movedBy, snapToCell } from '../../rules/index.js';
import { spotIdOf } from '../models/nearby.js';
import { actingAs } from './transactions.js';

export const staleBefore = (now) => new Date(now - LIFETIMES.position);

export const shownAt = (now) => ({
  $or: [{ live: false }, { updatedAt: { $gte: staleBefore(now) } }],
});

const placedAt = ({ lat, lng }) => ({ lat, lng, point: [lng, lat] });

export async function removePin({ db }, { _id, visibility, fixedPlace }) {
  if (visibility !== 'fixed') return db.Location.collection.deleteOne({ _id });
  const spot = { _id: spotIdOf(fixedPlace) };
  await db.Location.updateOne(spot, { $pull: { riderIds: _id } });
  await db.Location.deleteOne({ ...spot, riderIds: [] });
}

/** Leaves a fixed-spot rider at their place, and anyone else without a pin. */
export async function resetPin(tx, before, { _id, status, visibility, fixedPlace }) {
  await removePin(tx, before);
  if (status !== 'active' || visibility !== 'fixed') return;
  await tx.db.Location.updateOne(
    { _id: spotIdOf(fixedPlace) },
    { ...placedAt(fixedPlace), live: false, $push: { riderIds: { $each: [_id], $sort: 1 } } },
    { upsert: true },
  );
}

export async function shareLocation(world, { rider: { _id }, pinOffset }, position) {
  const pin = {
    ...placedAt(movedBy(snapToCell(position), pinOffset)),
    live: true,
  };
  await actingAs(world, [_id], async ({ db, clock }, me) => {
    if (me.visibility !== 'live') return;
    const $set = { ...pin, updatedAt: clock.now() };
    await db.Location.collection.updateOne({ _id }, { $set }, { upsert: true });
  });
}
