import { Refusal } from '../../../rules/index.js';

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

/** Riders by id, as last committed. Look them up by id only: the map may hold others too. */
export const loadRiders = (world, riderIds) =>
  riderIds.length > 0 ? world.lookUpRiders(riderIds) : new Map();

/** The rows whose rider the viewer can see, each with that `rider` beside it. */
export async function withVisibleRiders(world, viewer, rows, riderIdOf) {
  const riders = await loadRiders(world, rows.map(riderIdOf));
  return rows
    .map((row) => ({ row, rider: riders.get(riderIdOf(row)) }))
    .filter(({ rider }) => canSee(viewer, rider));
}
