import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import fc from 'fast-check';

import { metresBetween, MINUTE, movedBy, snapToCell } from '../../rules/index.js';
import { openSession } from '../controllers/shared/sessions.js';
import { createClient } from './support/client.js';
import { goLive, pinOf } from './support/nearby.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);
beforeEach(() => server.db.Location.deleteMany({}));

const SLOPE = { lat: 45.9876543, lng: 7.7123456 };

const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const cells = fc.record({ lat: degrees(-55, 70), lng: degrees(-180, 180) }).map(snapToCell);
const withinCell = fc.record({
  north: fc.integer({ min: -249, max: 249 }),
  east: fc.integer({ min: -249, max: 249 }),
});

async function anotherSessionOf({ accountId, email }) {
  return createClient(server.url, await openSession(server.world, { authId: accountId, email }));
}

test('moving inside a cell changes nothing that any other rider receives', async () => {
  const [mover, neighbour, free] = await server.newRiders(3);
  const paid = await server.newRider({ pro: true });
  const phone = await neighbour.connect();

  /** Whole answers, with their order, cursors and validators, from four sides of the cell. */
  function allThatOthersGet(cell) {
    const sides = [-600, 600].flatMap((far) => [
      movedBy(cell, { north: far, east: 0 }),
      movedBy(cell, { north: 0, east: far }),
    ]);
    const paths = [
      ...sides.map((side) => `/map?limit=1&${new URLSearchParams(side)}`),
      '/map',
      `/riders/${mover.id}`,
    ];
    const read = async (viewer, path) => {
      const { status, body, headers } = await viewer.call('GET', path);
      return [status, body, headers.get('etag'), headers.get('last-modified')];
    };
    return Promise.all([free, paid].flatMap((viewer) => paths.map((path) => read(viewer, path))));
  }

  const property = fc.asyncProperty(cells, withinCell, withinCell, async (cell, from, to) => {
    await goLive(neighbour, cell);
    await goLive(mover, movedBy(cell, from));
    assert.ok(await pinOf(free, mover));
    const before = await allThatOthersGet(cell);
    await phone.flush();
    const heard = phone.events.length;

    server.clock.advance(MINUTE);
    await mover.put('/me/location', movedBy(cell, to));
    assert.deepEqual(await allThatOthersGet(cell), before);
    await phone.flush();
    assert.equal(phone.events.length, heard);
  });
  await fc.assert(property, { seed: 6, numRuns: 15 });
});

test('the mean of many sessions’ pins is the centre of the cell, not the rider', async () => {
  const [rider, viewer] = await server.newRiders(2);
  const cell = snapToCell(SLOPE);
  const truth = movedBy(cell, { north: 240, east: 240 });
  await rider.patch('/me', { visibility: 'live' });

  const pins = [];
  while (pins.length < 150) {
    await (await anotherSessionOf(rider)).put('/me/location', truth);
    pins.push(await pinOf(viewer, rider));
  }
  const meanOf = (axis) => pins.reduce((sum, pin) => sum + pin[axis], 0) / pins.length;
  const mean = { lat: meanOf('lat'), lng: meanOf('lng') };

  // The server's dice cannot be seeded. The mean's spread is 12 m, so chance fails this 1 in 10⁹.
  assert.ok(metresBetween(mean, cell) < 80);
  assert.ok(metresBetween(mean, truth) > 250);
  assert.equal(new Set(pins.map(({ lat }) => lat)).size, pins.length);
  assert.ok(pins.every((pin) => metresBetween(pin, cell) < 301));
});

test('the true position is in no collection and no log', async () => {
  const [rider, viewer] = await server.newRiders(2);
  await goLive(rider, SLOPE);
  assert.ok(await pinOf(viewer, rider, SLOPE));
  assert.equal((await rider.call('PUT', '/me/location', { ...SLOPE, lng: 181 })).status, 400);
  assert.equal((await rider.call('PUT', '/me/location', `{"lat":${SLOPE.lat},`)).status, 400);

  const { locations, ...others } = await server.dump();
  assert.ok(locations.includes(rider.id));
  assert.ok(server.logs.some((line) => line.includes('/me/location')));
  for (const text of [locations, ...Object.values(others), ...server.logs]) {
    assert.doesNotMatch(text, /45\.9876543|7\.7123456/);
  }
});

test('a pin is the same for all viewers, through hiding, reconnects and another server', async (t) => {
  const [rider, viewer, other] = await server.newRiders(3);
  await goLive(rider, SLOPE);
  const pin = await pinOf(viewer, rider);
  assert.deepEqual(await pinOf(other, rider, SLOPE), pin);

  await rider.patch('/me', { visibility: 'hidden' });
  (await rider.connect()).close();
  const restarted = await startTestServer({ uri: server.uri, clock: server.clock });
  t.after(restarted.stop);
  await goLive(rider.at(restarted.url), SLOPE);
  assert.deepEqual(await pinOf(viewer, rider), pin);
});

test('a map entry is a card, a point and whether it is live, with no time or distance', async () => {
  const [rider, viewer] = await server.newRiders(2);
  await goLive(rider, SLOPE);
  assert.equal(
    Object.keys(await pinOf(viewer, rider))
      .sort()
      .join(' '),
    'ability age displayName id lat live lng photos pro sport',
  );
});

test('a position is kept only in live mode, and goes with it or with the session', async () => {
  const rider = await server.newRider();
  const stored = () => server.db.Location.countDocuments({ _id: rider.id });
  assert.equal(rider.user.visibility, 'hidden');
  await rider.put('/me/location', SLOPE);
  assert.equal(await stored(), 0);

  await goLive(rider, SLOPE);
  assert.equal(await stored(), 1);
  const late = Array.from({ length: 10 }, () => rider.put('/me/location', SLOPE));
  await Promise.all([rider.patch('/me', { visibility: 'hidden' }), ...late]);
  assert.equal(await stored(), 0);

  await goLive(rider, SLOPE);
  await rider.post('/auth/sign-out');
  assert.equal(await stored(), 0);
});
