import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY, metresBetween } from '../../rules/index.js';
import { AREAS, linkedIdsOf } from '../services/bundledData.js';
import { offsetsAround } from '../services/zones.js';
import { EVENT, TRIP } from './support/accessScene.js';
import { allPages, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

const idsAt = async (rider, path) => (await rider.get(path)).items.map(({ id }) => id);

test("an area's resorts exist, keep the same time, and each lies near another", async () => {
  const resorts = await server.world.catalogue.including([]);
  for (const [id, { resortIds }] of AREAS) {
    const [resort, others] = [
      resorts.get(id),
      resortIds.filter((one) => one !== id).map((one) => resorts.get(one)),
    ];
    assert.ok(
      others.some((other) => metresBetween(resort, other) < 15_000),
      id,
    );
    assert.deepEqual(offsetsAround(resort, new Date()), offsetsAround(others[0], new Date()), id);
    assert.deepEqual(linkedIdsOf(others[0].id), resortIds, id);
  }
});

test("an area's name finds its resorts", async () => {
  const { items } = await (await server.signIn()).get('/resorts?q=les 3 vallees');
  assert.deepEqual(
    items.slice(0, 6).map(({ area }) => area),
    Array(6).fill({ id: 'les-3-vallees', name: 'Les 3 Vallées' }),
  );
});

test('Find, profiles, alerts, events, trips and rides reach across an area', async () => {
  const ana = await server.newRider({ homeResortId: 'val-thorens', pro: true });
  const ben = await server.newRider({ homeResortId: 'meribel' });
  await ana.patch('/me', { alertsOn: true });
  const [, date] = await markDays(ana, { 1: 'all' });
  await markDays(ben, { 1: 'pm' });
  await ben.post('/events', { ...EVENT, resortId: 'meribel' });
  await ben.post('/trips', { ...TRIP, resortId: 'nendaz' });
  const trip = await ana.post('/trips', TRIP);
  await server.settled();

  for (const path of [`/find?date=${date}&`, '/events?', `/trips/${trip.id}/riders?`]) {
    assert.deepEqual(
      [(await idsAt(ana, path)).length, (await idsAt(ana, `${path}scope=area`)).length],
      [0, 1],
      path,
    );
  }
  assert.equal((await ana.get(`/find?date=${date}&scope=area`)).items[0].resortName, 'Méribel');
  const { sharedHalfDays, sharedTrips } = await ana.get(`/riders/${ben.id}`);
  assert.deepEqual(
    [sharedHalfDays, sharedTrips],
    [[{ resortId: 'meribel', date, slot: 'pm' }], [TRIP]],
  );
  assert.match((await ana.get('/notices')).items[0].text, /free at Méribel/);
  await ana.post('/requests', {
    toId: ben.id,
    ride: { resortId: 'thyon', date: TRIP.startDate, slot: 'am' },
  });
});

test('locals are those who live there, were seen in 30 days, can be asked and are not free that day', async () => {
  const home = { homeResortId: 'jaun' };
  const [viewer, quiet, free, blocked] = await server.newRiders(5, home);
  server.clock.advance(29 * DAY);
  await quiet.patch('/me', { ability: 'expert' });
  await blocked.put(`/blocks/${viewer.id}`);
  server.clock.advance(2 * DAY);
  for (const whoCanAsk of ['nobody', 'shared_half_day'])
    await server.newRider({ ...home, whoCanAsk });
  const [, tomorrow] = await markDays(free, { 0: 'pm' });

  assert.deepEqual(await idsAt(viewer, '/find/locals'), [quiet.id]);
  assert.deepEqual(await idsAt(viewer, `/find/locals?date=${tomorrow}&ability=intermediate`), [
    free.id,
  ]);
  assert.equal((await allPages(viewer, `/find/locals?date=${tomorrow}&limit=1`)).length, 2);
});
