import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { goLive } from './support/nearby.js';
import { connectRiders, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const READ_COMMANDS = ['aggregate', 'count', 'distinct', 'find', 'getMore'];
const TRIP = { resortId: 'vail', startDate: '2027-03-01', endDate: '2027-03-05' };
const EVENT = {
  title: 'Laps',
  resortId: 'zermatt',
  meetPoint: 'Gondola',
  capacity: 4,
  startsAt: '2027-02-12T08:00:00Z',
};

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

async function readsSoFar() {
  const { metrics } = await server.world.connection.db.command({ serverStatus: 1 });
  return READ_COMMANDS.reduce((sum, name) => sum + Number(metrics.commands[name].total), 0);
}

/** The least of three tries, since a scheduled job may read at the same time. */
async function costOf(client, path) {
  const tries = [];
  while (tries.length < 3) {
    const before = await readsSoFar();
    const { items } = await client.get(path);
    tries.push({ rows: items.length, queries: (await readsSoFar()) - before });
  }
  return tries.sort((one, other) => one.queries - other.queries)[0];
}

/** Adds a row to each of the viewer's lists. */
async function addCompany(viewer, { room, roomId }) {
  const [asker, partner, blocked] = await server.newRiders(3);
  await markDays(asker, { 0: 'am' });
  await goLive(asker, asker.user.homeResort);
  await asker.post('/requests', { toId: viewer.id });
  await asker.post('/trips', TRIP);
  await partner.post(`/events/${(await asker.post('/events', EVENT)).id}/join`);
  await connectRiders(partner, viewer);
  await partner.post('/rooms/join', room);
  await (await partner.connect()).say(roomId, 'Hello');
  await viewer.put(`/blocks/${blocked.id}`);
  await viewer.post('/reports', { targetType: 'user', targetId: blocked.id, reason: 'spam' });
}

test('a longer list takes no more queries', async () => {
  const [viewer, moderator] = [await server.newRider(), await server.signInModerator()];
  const room = { type: 'resort', refId: 'zermatt' };
  const { chatId: roomId } = await viewer.post('/rooms/join', room);
  const { id: tripId } = await viewer.post('/trips', TRIP);
  const lists = [
    ...['/find', '/requests', '/chats', '/map', '/events', '/blocks', '/me/contacts'],
    `/chats/${roomId}/messages`,
    `/trips/${tripId}/riders`,
    '/moderation/reports',
  ];

  async function costsWithMore(count) {
    for (let added = 0; added < count; added += 1) await addCompany(viewer, { room, roomId });
    await server.settled();
    const costs = {};
    for (const path of lists)
      costs[path] = await costOf(path.startsWith('/moderation') ? moderator : viewer, path);
    return costs;
  }

  const [short, long] = [await costsWithMore(1), await costsWithMore(4)];
  for (const path of lists) {
    assert.ok(long[path].rows >= short[path].rows + 4, `${path} has grown`);
    assert.equal(long[path].queries, short[path].queries, path);
  }
});
