import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { metresBetween, MINUTE, movedBy, snapToCell } from '../../rules/index.js';
import { cursorAt } from '../models/pages.js';
import { refused } from './support/client.js';
import { goLive, pinOf } from './support/nearby.js';
import { allPages } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

const crowd = await server.newRiders(56);
const zermatt = crowd[0].user.homeResort;

beforeEach(() => Promise.all(crowd.map((rider) => rider.patch('/me', { visibility: 'hidden' }))));
beforeEach(() => server.db.Location.deleteMany({}));

const idsOf = (riders) => riders.map(({ id }) => id);
const pointOf = ({ lat, lng }) => ({ lat, lng });
const kilometresNorth = (count) => movedBy(zermatt, { north: count * 1000, east: 0 });
const fixAt = (rider, fixedPlaceId) => rider.patch('/me', { visibility: 'fixed', fixedPlaceId });

test('a free rider gets the nearest 50, counted after blocks and stale pins', async () => {
  const viewer = await server.newRider();
  const [stale, blocker, blocked, ...rest] = crowd;
  await goLive(stale, zermatt);
  server.clock.advance(31 * MINUTE);
  await Promise.all([viewer, blocker, blocked].map((rider) => goLive(rider, zermatt)));
  await Promise.all(rest.map((rider, index) => goLive(rider, kilometresNorth(2 + 2 * index))));
  await blocker.put(`/blocks/${viewer.id}`);
  await viewer.put(`/blocks/${blocked.id}`);

  for (const limit of [7, 100]) {
    assert.deepEqual(
      idsOf(await allPages(viewer, `/map?limit=${limit}`)),
      idsOf(rest.slice(0, 50)),
    );
  }
  await viewer.post('/billing/purchase', { plan: 'monthly' });
  assert.deepEqual(idsOf(await allPages(viewer, '/map?limit=7')), idsOf(rest));
});

test('pages neither repeat nor skip riders who share a fixed spot', async () => {
  const [free, paid] = await Promise.all([server.newRider(), server.newRider({ pro: true })]);
  const groups = { zermatt: crowd.slice(0, 23), verbier: crowd.slice(23) };
  for (const [placeId, riders] of Object.entries(groups)) {
    await Promise.all(riders.map((rider) => fixAt(rider, placeId)));
  }
  const inOrder = Object.values(groups).flatMap((riders) => idsOf(riders).sort());

  for (const limit of [5, 23, 30]) {
    assert.deepEqual(idsOf(await allPages(paid, `/map?limit=${limit}`)), inOrder);
    assert.deepEqual(idsOf(await allPages(free, `/map?limit=${limit}`)), inOrder.slice(0, 50));
  }
});

test('riders come and go at a shared spot, and those around a viewer are left out', async () => {
  const [viewer, blocker, leaver, ...others] = crowd.slice(0, 8);
  const idsAround = async () => idsOf(await allPages(viewer, '/map?limit=2'));
  await Promise.all([viewer, blocker, leaver].map((rider) => fixAt(rider, 'zermatt')));
  await blocker.put(`/blocks/${viewer.id}`);
  assert.deepEqual(await idsAround(), [leaver.id]);

  await Promise.all([fixAt(leaver, 'verbier'), ...others.map((rider) => fixAt(rider, 'zermatt'))]);
  assert.deepEqual(await idsAround(), [...idsOf(others).sort(), leaver.id]);
  await Promise.all(others.map((rider) => rider.patch('/me', { visibility: 'live' })));
  assert.deepEqual(await idsAround(), [leaver.id]);
  await blocker.delete(`/blocks/${viewer.id}`);
});

test('live pins on one point are cut by id, page after page', async () => {
  const viewer = await server.newRider({ pro: true });
  const riders = crowd.slice(0, 9);
  await Promise.all(riders.map((rider) => goLive(rider, zermatt)));
  await server.db.Location.updateMany({}, { lat: 46, lng: 7.5, point: [7.5, 46] });
  assert.deepEqual(idsOf(await allPages(viewer, '/map?limit=2')), idsOf(riders).sort());
});

test('a cursor beyond the far side of the Earth ends the list, and its ids are only text', async () => {
  const viewer = await server.newRider({ pro: true });
  await fixAt(crowd[0], 'verbier');
  const idsAfter = async (position) =>
    idsOf((await viewer.get(`/map?cursor=${cursorAt(position)}`)).items);
  for (const metres of [3e7, 1e300]) assert.deepEqual(await idsAfter([metres, '', '']), []);
  assert.deepEqual(await idsAfter([0, '$_id', '$$ROOT']), [crowd[0].id]);
});

test('the order is by haversine distance, with no radius, across the date line', async () => {
  const viewer = await server.newRider();
  const from = { lat: -44, lng: 179.9 };
  const places = [
    { lat: -44, lng: -179.9 },
    { lat: -44, lng: 179 },
    { lat: -33, lng: -70 },
    zermatt,
  ];
  await Promise.all(places.map((place, index) => goLive(crowd[index], place)));

  const { items, origin } = await viewer.get(`/map?${new URLSearchParams(from)}`);
  assert.deepEqual(idsOf(items), idsOf(crowd.slice(0, 4)));
  assert.ok(metresBetween(origin, items.at(-1)) > 18_000_000);
});

test('the origin is the cell that was sent, else my own pin, else my home resort', async () => {
  const [me, other] = crowd;
  const originFor = async (query = '') => (await me.get(`/map?${query}`)).origin;
  assert.deepEqual(await originFor(), pointOf(zermatt));

  await goLive(me, kilometresNorth(9));
  assert.deepEqual(await originFor(), pointOf(await pinOf(other, me)));
  assert.deepEqual(await originFor('lat=47.1&lng=8.2'), snapToCell({ lat: 47.1, lng: 8.2 }));
  await refused(me.get('/map?lat=47.1'), 'invalid');
});

test('a live pin lasts 30 minutes from its last update, and a fixed spot stays', async () => {
  const [live, fixed, viewer] = crowd;
  await fixAt(fixed, 'verbier');
  await goLive(live, zermatt);
  server.clock.advance(20 * MINUTE);
  await live.put('/me/location', zermatt);
  server.clock.advance(29 * MINUTE);
  assert.ok(await pinOf(viewer, live));

  server.clock.advance(2 * MINUTE);
  assert.equal(await pinOf(viewer, live), undefined);
  await server.runJobs();
  assert.deepEqual(await server.db.Location.distinct('riderIds'), [fixed.id]);
  assert.ok(await pinOf(viewer, fixed));
});

test('a fixed spot is a bundled place, and no position moves it', async () => {
  const [rider, viewer] = await server.newRiders(2);
  await refused(rider.patch('/me', { visibility: 'fixed' }), 'invalid');
  await refused(fixAt(rider, 'nowhere'), 'invalid');

  const [town] = (await rider.get('/places?q=Visp')).items;
  await fixAt(rider, town.id);
  await rider.put('/me/location', zermatt);
  const pin = await pinOf(viewer, rider);
  assert.deepEqual([pointOf(pin), pin.live], [pointOf(town), false]);

  await rider.patch('/me', { visibility: 'live' });
  assert.equal(await pinOf(viewer, rider), undefined);
});

test('a deleted rider leaves the map at once', async () => {
  const [rider, viewer] = await server.newRiders(2);
  await fixAt(rider, 'zermatt');
  await rider.delete('/me');
  assert.equal(await pinOf(viewer, rider), undefined);
  assert.equal(await server.db.Location.countDocuments(), 0);
});

test('a suspended rider leaves their fixed spot, and is there once again after the undo', async () => {
  const [rider, viewer] = await server.newRiders(2);
  await fixAt(rider, 'zermatt');
  const report = { targetType: 'user', targetId: rider.id, reason: 'spam' };
  const suspension = `/moderation/reports/${(await viewer.post('/reports', report)).id}/suspend`;
  const moderator = await server.signInModerator();
  await moderator.put(suspension);
  assert.equal(await server.db.Location.countDocuments(), 0);
  await moderator.delete(suspension);
  assert.deepEqual(idsOf(await allPages(viewer, '/map')), [rider.id]);
});

test('clusters count every rider that the list has, and each lists its own', async () => {
  const viewer = await server.newRider({ pro: true });
  const [blocked, ...others] = crowd;
  await Promise.all(
    crowd.map((rider, n) => (n < 5 ? fixAt(rider, 'vail') : goLive(rider, kilometresNorth(n * n)))),
  );
  await viewer.put(`/blocks/${blocked.id}`);

  const { clusters } = await viewer.get('/map/clusters');
  const listed = [];
  for (const { id, riders, riderId } of clusters) {
    const ids = idsOf(await allPages(viewer, `/map?limit=3&clusters=${id}`));
    assert.deepEqual([ids.length, ids.includes(riderId)], [riders, true]);
    listed.push(...ids);
  }
  assert.ok(clusters.length < others.length / 2);
  assert.deepEqual(listed.sort(), idsOf(others).sort());
  await refused(blocked.get('/map/clusters'), 'limit_map');
  await refused(blocked.get(`/map?clusters=${clusters[0].id}`), 'limit_map');
});
