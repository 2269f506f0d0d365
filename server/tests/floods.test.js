import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MINUTE } from '../../rules/index.js';
import { readBundledResorts } from '../services/bundledData.js';
import { EVENT, TOMORROW, TRIP } from './support/accessScene.js';
import { eventually, refused } from './support/client.js';
import { connectRiders } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

/** `act(n)` works `count` times, and is then refused with this code. */
async function assertLimit(count, code, act) {
  for (let n = 0; n < count; n += 1) await act(n);
  return refused(act(count), code);
}

test('an event or a ride takes 20 changes in an hour, and can still be called off', async () => {
  const [host, partner] = await server.newRiders(2);
  const { id } = await host.post('/events', EVENT);
  const ride = { resortId: 'zermatt', date: TOMORROW, slot: 'am' };
  const plan = `/chats/${await connectRiders(host, partner, { ride })}/plan`;

  await assertLimit(20, 'too_soon', (n) => host.patch(`/events/${id}`, { meetPoint: `Lift ${n}` }));
  await assertLimit(20, 'too_soon', (n) => host.put(plan, { ...ride, meetPoint: `Lift ${n}` }));
  await host.delete(plan);
  assert.equal((await host.post(`/events/${id}/cancel`)).state, 'cancelled');
});

test('a paid rider has 20 new events a day, marks at 50 resorts, 200 trips and 10 sockets', async () => {
  const rider = await server.newRider({ pro: true });
  const resortIds = readBundledResorts().map(({ id }) => id);
  const mark = (n, slot = 'am') =>
    rider.put('/me/availability', { resortId: resortIds[n], days: [{ date: '2027-02-15', slot }] });

  await assertLimit(20, 'too_soon', () => rider.post('/events', EVENT));
  await assertLimit(50, 'too_many_resorts', mark);
  await mark(0, 'pm');
  await mark(1, null);
  await mark(50);
  await server.db.Trip.insertMany(Array(199).fill({ ...TRIP, userId: rider.id }));
  await assertLimit(1, 'too_many_trips', () => rider.post('/trips', TRIP));
  const { socket } = await rider.connect();
  await assertLimit(9, 'too_many_sockets', () => rider.connect());
  socket.close();
  await eventually(() => rider.connect().catch(() => null));
});

test('after 300 writes in a minute a rider can only read, until the next', async () => {
  const rider = await server.newRider();
  const write = () => rider.delete('/notices/none');
  await assertLimit(298, 'too_soon', write);
  await rider.get('/me');
  server.clock.advance(MINUTE);
  await write();
});
