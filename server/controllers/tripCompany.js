import { z } from 'zod';

import { Refusal } from '../../rules/index.js';
import { cutPage, positionOf } from '../models/pages.js';
import { standingsWith } from './requestStates.js';
import { cardTextOf } from './riderViews.js';
import { unlistedFor, withVisibleRiders } from './visibility.js';

/** The riders whose own trips to the resort overlap this one, with the dates in common. */
export async function listTripCompany(world, me, { id, limit, cursor }) {
  const trip = await world.db.Trip.collection.findOne({ _id: id, userId: me._id });
  if (!trip) throw new Refusal('not_found');

  const overlapping = await world.db.Trip.collection
    .aggregate([
      {
        $match: {
          resortId: trip.resortId,
          endDate: { $gte: trip.startDate },
          startDate: { $lte: trip.endDate },
          userId: { $nin: unlistedFor(me), $gt: positionOf(cursor, z.string()) ?? '' },
        },
      },
      { $sort: { startDate: 1 } },
      { $group: { _id: '$userId', from: { $first: '$startDate' }, to: { $first: '$endDate' } } },
      { $sort: { _id: 1 } },
      { $limit: limit + 1 },
    ])
    .toArray();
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
    items: visible.map(({ row, rider }) =>
      cardTextOf(rider, now, {
        startDate: row.from > trip.startDate ? row.from : trip.startDate,
        endDate: row.to < trip.endDate ? row.to : trip.endDate,
        standing: standingWith(rider._id),
      }),
    ),
  };
}
