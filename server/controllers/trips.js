import { z } from 'zod';

import { daysBetween, LIMITS, perksOf, Refusal, todayIn, tripSchema } from '../../rules/index.js';
import { createOnce, insertRecord } from '../models/creation.js';
import { cutPage, pageOfList, positionOf } from '../models/pages.js';
import { relist } from '../models/rosterLog.js';
import { standingsWith } from './requestStates.js';
import { requireResort, resortView } from './resorts.js';
import { cardOf } from './riderViews.js';
import { actingAs } from './transactions.js';
import { unlistedFor, withVisibleRiders } from './visibility.js';

function statusOf({ startDate, endDate }, today) {
  if (endDate < today) return 'past';
  return startDate <= today ? 'active' : 'upcoming';
}

/** Current trips, earliest first, then past ones. Those beyond the tier's count are read-only. */
async function loadTrips(world, me) {
  const now = world.clock.now();
  const records = await world.db.Trip.find({ userId: me._id }).sort({ startDate: 1, _id: 1 });
  const resorts = await world.catalogue.including(records.map((trip) => trip.resortId));
  const trips = records.map(({ _id, resortId, startDate, endDate }) => {
    const resort = resortView(resorts.get(resortId));
    const status = statusOf({ startDate, endDate }, todayIn(resort.timeZone, now));
    return { id: _id, resortId, resort, startDate, endDate, status, readOnly: false };
  });

  const current = trips
    .filter((trip) => trip.status !== 'past')
    .map((trip, index) => ({ ...trip, readOnly: index >= perksOf(me, now).trips }));
  return [...current, ...trips.filter((trip) => trip.status === 'past').reverse()];
}

function pickTrip(trips, id) {
  const trip = trips.find((candidate) => candidate.id === id);
  if (!trip) throw new Refusal('not_found');
  return trip;
}

async function checkDates(world, { resortId, startDate, endDate }) {
  const today = todayIn((await requireResort(world, resortId)).timeZone, world.clock.now());
  if (endDate < today) throw Refusal.ofField('endDate', 'That trip is already over.');
  if (daysBetween(today, startDate) > LIMITS.daysAhead) {
    throw Refusal.ofField('startDate', 'A trip must start within two years.');
  }
}

function checkRoomForOneMore(trips, me, now) {
  const current = trips.filter((trip) => trip.status !== 'past');
  if (current.length >= perksOf(me, now).trips) throw new Refusal('limit_trips');
}

async function announce(tx, me, resortIds) {
  await relist(tx, me._id, resortIds);
  for (const resortId of new Set(resortIds))
    tx.live.tell([me._id], 'calendar:update', { resortId });
}

export const listTrips = async (world, me, page) => pageOfList(await loadTrips(world, me), page);

export const showTrip = async (world, me, { id }) => pickTrip(await loadTrips(world, me), id);

export const createTrip = (world, { _id }, { clientId, ...fields }) =>
  actingAs(world, [_id], async (tx, me) => {
    const { isNew, record } = await createOnce(tx.db.Trip, _id, clientId, async (clientKey) => {
      await checkDates(tx, fields);
      checkRoomForOneMore(await loadTrips(tx, me), me, tx.clock.now());
      await announce(tx, me, [fields.resortId]);
      return insertRecord(tx.db.Trip, { ...fields, userId: _id, clientKey });
    });
    return { isNew, answer: await showTrip(tx, me, { id: record._id }) };
  });

export const changeTrip = (world, { _id }, { id, ...change }) =>
  actingAs(world, [_id], async (tx, me) => {
    const trips = await loadTrips(tx, me);
    const trip = pickTrip(trips, id);
    if (trip.readOnly) throw new Refusal('limit_trips');
    const fields = tripSchema.parse({ ...trip, ...change });
    await checkDates(tx, fields);
    if (trip.status === 'past') checkRoomForOneMore(trips, me, tx.clock.now());

    await tx.db.Trip.updateOne({ _id: id }, fields);
    await announce(tx, me, [trip.resortId, fields.resortId]);
    return showTrip(tx, me, { id });
  });

export const deleteTrip = (world, { _id }, { id }) =>
  actingAs(world, [_id], async (tx, me) => {
    const trip = await tx.db.Trip.findOneAndDelete({ _id: id, userId: _id });
    if (!trip) throw new Refusal('not_found');
    await announce(tx, me, [trip.resortId]);
  });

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
      cardOf(rider, now, {
        startDate: row.from > trip.startDate ? row.from : trip.startDate,
        endDate: row.to < trip.endDate ? row.to : trip.endDate,
        standing: standingWith(rider._id),
      }),
    ),
  };
}
