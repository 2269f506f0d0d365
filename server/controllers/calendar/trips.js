import {
  daysBetween,
  LIMITS,
  perksOf,
  Refusal,
  todayIn,
  tripCovers,
  tripSchema,
  windowFrom,
} from '../../../rules/index.js';
import { pageOfList } from '../../models/pages.js';
import { createOnce } from '../shared/creation.js';
import { findResort, requireResort, resortView } from '../shared/resorts.js';
import { actingAs } from '../shared/transactions.js';

function statusOf({ startDate, endDate }, today) {
  if (endDate < today) return 'past';
  return startDate <= today ? 'active' : 'upcoming';
}

const sortKeyOf = ({ startDate, _id }) => startDate + _id;

/** Current trips, earliest first, then past ones. Those beyond the tier's count are read-only. */
async function viewTrips(world, me, unsorted) {
  const now = world.clock.now();
  const records = unsorted.toSorted((one, other) => (sortKeyOf(one) < sortKeyOf(other) ? -1 : 1));
  const resorts = await world.catalogue.including(records.map((trip) => trip.resortId));
  const trips = records.map(({ _id, resortId, startDate, endDate }) => {
    const resort = resortView(resorts.get(resortId), now);
    const status = statusOf({ startDate, endDate }, todayIn(resort, now));
    return { id: _id, resortId, resort, startDate, endDate, status, readOnly: false };
  });

  const current = trips
    .filter((trip) => trip.status !== 'past')
    .map((trip, index) => ({ ...trip, readOnly: index >= perksOf(me, now).trips }));
  return [...current, ...trips.filter((trip) => trip.status === 'past').reverse()];
}

const loadTrips = async (world, me) => viewTrips(world, me, await world.db.trips.ofRider(me._id));

function pickTrip(trips, id) {
  const trip = trips.find((candidate) => candidate.id === id);
  if (!trip) throw new Refusal('not_found');
  return trip;
}

async function checkDates(world, { resortId, startDate, endDate }) {
  const today = todayIn(await requireResort(world, resortId), world.clock.now());
  if (endDate < today) throw Refusal.ofField('endDate', 'That trip is already over.');
  if (daysBetween(today, startDate) > LIMITS.daysAhead) {
    throw Refusal.ofField('startDate', 'A trip must start within two years.');
  }
}

function checkRoomForOneMore(trips, me, now) {
  const current = trips.filter((trip) => trip.status !== 'past');
  if (current.length >= perksOf(me, now).trips) throw new Refusal('limit_trips');
  if (current.length >= LIMITS.trips) throw new Refusal('too_many_trips');
}

/** Tells my devices of a trip that is new, changed or gone, and treats its days like saved marks. */
async function announce(tx, rider, before, after) {
  for (const resortId of new Set([before, after].flatMap((trip) => trip?.resortId ?? []))) {
    const resort = await findResort(tx, resortId);
    const slotIn = (trip, date) => (trip && tripCovers(trip, { resortId, date }) ? 'all' : null);
    const changes = windowFrom(todayIn(resort, tx.clock.now()))
      .map((date) => ({ date, slot: slotIn(after, date), was: slotIn(before, date) }))
      .filter(({ slot, was }) => slot !== was);
    tx.live.tell([rider._id], 'calendar:update', { resortId });
    tx.afterCommit((outside) => outside.afterMarkSave({ rider, resort, changes }));
  }
}

export const listTrips = async (world, me, page) => pageOfList(await loadTrips(world, me), page);

export const showTrip = async (world, me, { id }) => pickTrip(await loadTrips(world, me), id);

export const createTrip = (world, { _id }, { clientId, ...fields }) =>
  actingAs(world, [_id], async (tx, me) => {
    const records = await tx.db.trips.ofRider(_id);
    const { isNew, record } = await createOnce(tx.db.trips, _id, clientId, async (clientKey) => {
      await checkDates(tx, fields);
      checkRoomForOneMore(await viewTrips(tx, me, records), me, tx.clock.now());
      await announce(tx, me, null, fields);
      return tx.db.riderWrites.addTrip({ ...fields, userId: _id, clientKey });
    });
    const trips = await viewTrips(tx, me, isNew ? [...records, record] : records);
    return { isNew, answer: pickTrip(trips, record._id) };
  });

export const changeTrip = (world, { _id }, { id, ...change }) =>
  actingAs(world, [_id], async (tx, me) => {
    const trips = await loadTrips(tx, me);
    const trip = pickTrip(trips, id);
    if (trip.readOnly) throw new Refusal('limit_trips');
    const fields = tripSchema.parse({ ...trip, ...change });
    await checkDates(tx, fields);
    if (trip.status === 'past') checkRoomForOneMore(trips, me, tx.clock.now());

    await tx.db.riderWrites.changeTrip(await tx.db.trips.ownedBy(_id, id), fields);
    await announce(tx, me, trip, fields);
    return showTrip(tx, me, { id });
  });

export const deleteTrip = (world, { _id }, { id }) =>
  actingAs(world, [_id], async (tx, me) => {
    const trip = await tx.db.trips.ownedBy(_id, id);
    if (!trip) throw new Refusal('not_found');
    await tx.db.riderWrites.removeTrip(trip);
    await announce(tx, me, trip, null);
  });
