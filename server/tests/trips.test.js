import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { refused } from './support/client.js';
import { outcomesOf } from './support/nearby.js';
import { allPages, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const START = '2027-02-10T09:00:00Z';

const server = await startTestServer({ now: START });
after(server.stop);
beforeEach(() => server.clock.set(START));

const plan = (rider, startDate, endDate, resortId = 'verbier') =>
  rider.post('/trips', { resortId, startDate, endDate });

async function foundOn(viewer, rider, date, resortId = 'verbier') {
  const riders = await allPages(viewer, `/find?resortId=${resortId}&date=${date}`);
  return riders.find(({ id }) => id === rider.id);
}

test('a trip shows in Find on its dates, both ends included, and follows edits', async () => {
  const [rider, viewer] = await server.newRiders(2);
  const slotsOn = (...days) =>
    Promise.all(days.map(async (day) => (await foundOn(viewer, rider, `2027-02-${day}`))?.slot));
  const trip = await plan(rider, '2027-02-12', '2027-02-14');
  assert.deepEqual(await slotsOn(11, 12, 14, 15), [undefined, 'all', 'all', undefined]);
  assert.equal((await foundOn(viewer, rider, '2027-02-12')).visiting, true);

  await rider.patch(`/trips/${trip.id}`, { endDate: '2027-02-15' });
  assert.deepEqual(await slotsOn(15), ['all']);
  await rider.patch(`/trips/${trip.id}`, { resortId: 'vail' });
  assert.deepEqual(await slotsOn(12), [undefined]);
  assert.ok(await foundOn(viewer, rider, '2027-02-12', 'vail'));
  await rider.delete(`/trips/${trip.id}`);
  assert.equal(await foundOn(viewer, rider, '2027-02-12', 'vail'), undefined);
});

test('a mark at the trip’s resort wins on its date, and marks elsewhere stay', async () => {
  const [rider, viewer] = await server.newRiders(2, { pro: true });
  const dates = await markDays(rider, { 2: 'pm' }, 'verbier');
  await markDays(rider, { 3: 'am' });
  await plan(rider, dates[2], dates[3]);

  assert.equal((await foundOn(viewer, rider, dates[2])).slot, 'pm');
  assert.equal((await foundOn(viewer, rider, dates[3])).slot, 'all');
  assert.equal((await foundOn(viewer, rider, dates[3], 'zermatt')).slot, 'am');
});

test('the resort’s clock makes a trip upcoming, active and past, which frees the slot', async () => {
  const rider = await server.newRider();
  const trip = await plan(rider, '2027-02-11', '2027-02-12', 'vail');
  async function statusAt(instant) {
    server.clock.set(instant);
    return (await rider.get(`/trips/${trip.id}`)).status;
  }

  assert.equal(await statusAt('2027-02-11T06:30:00Z'), 'upcoming');
  assert.equal(await statusAt('2027-02-11T07:00:00Z'), 'active');
  assert.equal(await statusAt('2027-02-13T06:30:00Z'), 'active');
  await refused(plan(rider, '2027-03-01', '2027-03-02'), 'limit_trips');
  assert.equal(await statusAt('2027-02-13T07:00:00Z'), 'past');
  await plan(rider, '2027-03-01', '2027-03-02');
  await refused(rider.patch(`/trips/${trip.id}`, { endDate: '2027-02-20' }), 'limit_trips');
});

test('20 parallel calls give a free rider one trip, and 20 retries are that one', async () => {
  const [rider, retrier] = await server.newRiders(2);
  const twenty = (call) => outcomesOf(Array.from({ length: 20 }, call));
  const draft = { resortId: 'verbier', startDate: '2027-03-01', endDate: '2027-03-02' };

  assert.deepEqual(await twenty(() => rider.post('/trips', draft)), { done: 1, limit_trips: 19 });
  const retry = () => retrier.post('/trips', { ...draft, clientId: 'once' });
  assert.deepEqual(await twenty(retry), { done: 20 });
  assert.equal((await retrier.get('/trips')).items.length, 1);
});

test('on a lapse the earliest trip stays editable, and the others can only be deleted', async () => {
  const [rider, viewer] = await server.newRiders(2, { pro: true });
  const later = await plan(rider, '2027-02-25', '2027-02-26');
  const earliest = await plan(rider, '2027-02-20', '2027-02-21');
  server.clock.advance(8 * DAY);

  assert.deepEqual(
    (await rider.get('/trips')).items.map(({ id, readOnly }) => [id, readOnly]),
    [
      [earliest.id, false],
      [later.id, true],
    ],
  );
  assert.ok(await foundOn(viewer, rider, '2027-02-25'));
  await rider.patch(`/trips/${earliest.id}`, { endDate: '2027-02-22' });
  await refused(rider.patch(`/trips/${later.id}`, { endDate: '2027-02-27' }), 'limit_trips');
  await rider.delete(`/trips/${later.id}`);
});

test('impossible dates name their field, on an edit too, and trips are private', async () => {
  const [rider, other] = await server.newRiders(2);
  const trip = await plan(rider, '2027-03-01', '2027-09-16');
  const mistakes = [
    ['endDate', { endDate: '2027-09-17' }],
    ['endDate', { endDate: '2027-02-28' }],
    ['endDate', { startDate: '2027-02-01', endDate: '2027-02-09' }],
    ['startDate', { startDate: '2027-02-30' }],
    ['startDate', { startDate: '2029-02-11', endDate: '2029-02-12' }],
    ['resortId', { resortId: 'nowhere' }],
  ];
  const path = `/trips/${trip.id}`;
  for (const [field, change] of mistakes) {
    for (const call of [
      () => other.post('/trips', { ...trip, ...change }),
      () => rider.patch(path, change),
    ]) {
      assert.deepEqual(Object.keys((await refused(call(), 'invalid')).fields), [field]);
    }
  }

  await refused(other.get(path), 'not_found');
  await refused(other.get(`${path}/riders`), 'not_found');
  await refused(other.patch(path, { endDate: '2027-03-02' }), 'not_found');
  await refused(other.delete(path), 'not_found');
  assert.deepEqual(await rider.get(path), trip);
});

test('a trip’s company is each visible rider who overlaps, once, with the dates in common', async () => {
  const [me, early, twice, late, elsewhere, blocker] = await server.newRiders(6, { pro: true });
  const trip = await plan(me, '2028-01-10', '2028-01-20');
  await plan(early, '2028-01-01', '2028-01-10');
  await plan(twice, '2028-01-12', '2028-01-13');
  await plan(twice, '2028-01-18', '2028-01-25');
  await plan(late, '2028-01-21', '2028-01-22');
  await plan(elsewhere, '2028-01-10', '2028-01-20', 'vail');
  await plan(blocker, '2028-01-10', '2028-01-20');
  await blocker.put(`/blocks/${me.id}`);

  const company = await allPages(me, `/trips/${trip.id}/riders?limit=1`);
  assert.deepEqual(company.map(({ startDate, endDate, id }) => [startDate, endDate, id]).sort(), [
    ['2028-01-10', '2028-01-10', early.id],
    ['2028-01-12', '2028-01-13', twice.id],
  ]);
});

test('a rider with several trips is listed with every run of days that we share', async () => {
  const [ana, ben] = await server.newRiders(2, { pro: true });
  const { id } = await plan(ana, '2027-03-01', '2027-03-20', 'laax');
  await plan(ben, '2027-03-15', '2027-03-25', 'laax');
  await plan(ben, '2027-02-27', '2027-03-02', 'laax');
  await plan(ben, '2027-03-03', '2027-03-04', 'laax');

  assert.deepEqual((await ana.get(`/trips/${id}/riders`)).items[0].overlaps, [
    { startDate: '2027-03-01', endDate: '2027-03-04' },
    { startDate: '2027-03-15', endDate: '2027-03-20' },
  ]);
});
