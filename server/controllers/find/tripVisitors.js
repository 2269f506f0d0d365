import { z } from 'zod';

import { Refusal } from '../../../rules/index.js';
import { cutPage, positionOf } from '../../models/pages.js';
import { resortIdsInScope } from '../../services/bundledData.js';
import { overlapsWith } from '../calendar/calendars.js';
import { standingsWith } from '../requests/standings.js';
import { guardListing } from '../shared/harvest.js';
import { cardTextOf } from '../shared/riderViews.js';
import { firstFound, sightOf, unlistedFor } from '../shared/visibility.js';

/** The riders whose own trips to the resort overlap this one, with the dates in common. */
export async function listTripVisitors(world, me, { id, scope, limit, cursor }) {
  const trip = await world.db.trips.ownedBy(me._id, id);
  if (!trip) throw new Refusal('not_found');

  await guardListing(world, me, trip.resortId, { ...trip, cursor });

  const sight = await sightOf(world, me);
  const from = {
    resortIds: resortIdsInScope(trip.resortId, scope),
    exceptIds: unlistedFor(me),
    afterId: positionOf(cursor, z.string()),
  };
  const found = await firstFound(world, sight.finds, limit + 1, (count) =>
    world.db.trips.visitorsDuring(trip, { ...from, limit: count }),
  );
  const { items, nextCursor } = cutPage(found, limit, ({ rider }) => rider._id);
  const standingWith = await standingsWith(
    world,
    sight,
    items.map(({ rider }) => rider),
  );

  const now = world.clock.now();
  return {
    nextCursor,
    items: items.map(({ row, rider }) => {
      const overlaps = overlapsWith(trip, row.trips);
      return cardTextOf(rider, now, {
        ...overlaps[0],
        overlaps,
        standing: standingWith(rider._id),
      });
    }),
  };
}
