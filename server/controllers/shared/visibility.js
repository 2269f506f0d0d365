import { Refusal } from '../../../rules/index.js';
import { otherRiderIn, stateAt } from '../../models/request.js';

// Who may see whom. A blocked, suspended, deleted or unknown rider all look the same: absent.

export const isBlocked = (viewer, riderId) => viewer.hiddenIds.includes(riderId);

export const canSee = (viewer, rider) =>
  rider?.status === 'active' && !isBlocked(viewer, rider._id);

export function requireVisible(viewer, rider) {
  if (!canSee(viewer, rider)) throw new Refusal('not_found');
  return rider;
}

/** "Women only" and "nobody" decide who finds a rider, as well as who can ask. */
export const shutsOut = ({ whoCanAsk }, viewer) =>
  whoCanAsk === 'nobody' || (whoCanAsk === 'women' && viewer.gender !== 'woman');

/** A rider's pending and connected requests, by the other rider's id. */
async function tiesOf(world, me) {
  const requests = await world.lookUpTies(me);
  const now = world.clock.now();
  const live = requests.filter((request) => stateAt(request, now) !== 'expired');
  return new Map(live.map((request) => [otherRiderIn(request, me), request]));
}

/**
 * A viewer's `ties`, and whether their lists and counts have a rider: `finds`. Someone who shuts
 * them out is found only through a tie.
 */
export async function sightOf(world, viewer) {
  const ties = await tiesOf(world, viewer);
  const unlisted = new Set(unlistedFor(viewer));
  const finds = (rider) =>
    !unlisted.has(rider._id) && (!shutsOut(rider, viewer) || ties.has(rider._id));
  return { viewer, ties, finds };
}

/** The ids that a viewer's lists leave out whatever those riders' settings are. */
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

/**
 * The first `count` rows whose rider passes `accepts`, each with that `rider` beside it.
 * `firstRows(n)` gives the first n candidates, which have their rider's `_id`.
 */
export async function firstFound(world, accepts, count, firstRows) {
  for (let wanted = count; ; wanted *= 3) {
    const rows = await firstRows(wanted);
    const riders = await loadRiders(
      world,
      rows.map(({ _id }) => _id),
    );
    const found = rows
      .map((row) => ({ row, rider: riders.get(row._id) }))
      .filter(({ rider }) => rider?.status === 'active' && accepts(rider));
    if (found.length >= count || rows.length < wanted) return found.slice(0, count);
  }
}
