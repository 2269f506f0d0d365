import { z } from 'zod';

import { Refusal } from '../../../rules/index.js';
import { cutPage, positionOf } from '../../models/pages.js';
import { overlapsWith } from '../calendar/calendars.js';
import { standingsWith } from '../requests/requestStates.js';
import { cardTextOf } from '../shared/riderViews.js';
import { unlistedFor, withVisibleRiders } from '../shared/visibility.js';

/** The riders whose own trips to the resort overlap this one, with the dates in common. */
export async function listTripVisitors(world, me, { id, limit, cursor }) {
  const trip = await world.db.trips.ownedBy(me._id, id);
  if (!trip) throw new Refusal('not_found');

  const overlapping = await world.db.trips.visitorsDuring(trip, {
    exceptIds: unlistedFor(me),
    afterId: positionOf(cursor, z.string()),
    limit: limit + 1,
  });
  const { items, nextCursor } = cutPage(overlapping, limit, (last) => last._id);
  const [visible, standingWith] = await Promise.all([
    withVisibleRiders(world, me, items, (row) => row._id),
    standingsWith(
      world,
      me,
      items.map((row) => row._id),
    ),
  ]);

  const now = world.clock.now();
  return {
    nextCursor,
    items: visible.map(({ row, rider }) => {
      const overlaps = overlapsWith(trip, row.trips);
      return cardTextOf(rider, now, {
        ...overlaps[0],
        overlaps,
        standing: standingWith(rider._id),
      });
    }),
  };
}
