import { Refusal } from '../../rules/index.js';
import { NOT_HIDDEN } from '../models/chat.js';
import { byId } from '../models/record.js';
import { CARD_FIELDS } from '../models/user.js';

// Who may see whom. A blocked, suspended, deleted or unknown rider all look the same: absent.

export const isBlocked = (viewer, riderId) => viewer.hiddenIds.includes(riderId);

export const canSee = (viewer, rider) =>
  rider?.status === 'active' && !isBlocked(viewer, rider._id);

export function requireVisible(viewer, rider) {
  if (!canSee(viewer, rider)) throw new Refusal('not_found');
  return rider;
}

/** The ids that a viewer's lists and counts of riders leave out. */
export const unlistedFor = (viewer) => [viewer._id, ...viewer.hiddenIds];

/** A filter for the messages that a viewer may read. */
export const messagesVisibleTo = (viewer) => ({
  senderId: { $nin: viewer.hiddenIds },
  ...NOT_HIDDEN,
});

export async function loadRiders({ db }, riderIds, projection = CARD_FIELDS) {
  if (riderIds.length === 0) return new Map();
  const these = { _id: { $in: [...new Set(riderIds)] } };
  return byId(
    await db.User.collection.find(these, { projection, batchSize: riderIds.length + 1 }).toArray(),
  );
}

/** The rows whose rider the viewer can see, each with that `rider` beside it. */
export async function withVisibleRiders(world, viewer, rows, riderIdOf, fields) {
  const riders = await loadRiders(world, rows.map(riderIdOf), fields);
  return rows
    .map((row) => ({ row, rider: riders.get(riderIdOf(row)) }))
    .filter(({ rider }) => canSee(viewer, rider));
}
