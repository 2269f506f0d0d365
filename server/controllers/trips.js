import { daysBetween, LIMITS, perksOf, Refusal, todayIn, tripSchema } from '../../rules/index.js';
import { createOnce, insertRecord } from '../models/creation.js';
import { pageOfList } from '../models/pages.js';
import { relist } from '../models/rosterLog.js';
import { requireResort, resortView } from './resorts.js';
import { actingAs } from './transactions.js';

function statusOf({ startDate, endDate }, today) {
  if (endDate < today) return 'past';
  return startDate <= today ? 'active' : 'upcoming';
}

const readTrips = ({ db }, me) => db.Trip.collection.find({ userId: me._id }).toArray();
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

const loadTrips = async (world, me) => viewTrips(world, me, await readTrips(world, me));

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
    const records = await readTrips(tx, me);
    const { isNew, record } = await createOnce(tx.db.Trip, _id, clientId, async (clientKey) => {
      await checkDates(tx, fields);
      checkRoomForOneMore(await viewTrips(tx, me, records), me, tx.clock.now());
      await announce(tx, me, [fields.resortId]);
      return insertRecord(tx.db.Trip, { ...fields, userId: _id, clientKey });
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
