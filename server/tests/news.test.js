import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { eventDraft } from './support/nearby.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set('2027-02-10T09:00:00Z'));

const newsOf = async (rider) => (await rider.get('/notices')).items.map(({ text }) => text);
const OFF = 'The event that you joined on Friday 12 February, 10:00, at Zermatt is off.';

async function hostAndGuest() {
  const [host, guest] = await server.newRiders(2, { gender: 'woman' });
  const { id } = await host.post('/events', eventDraft(server, { womenOnly: true }));
  await guest.post(`/events/${id}/join`);
  return { host, guest, id, path: `/events/${id}` };
}

async function hide(id) {
  const report = { targetType: 'event', targetId: id, reason: 'spam' };
  const filed = await (await server.newRider()).post('/reports', report);
  await (await server.signInModerator()).put(`/moderation/reports/${filed.id}/hide`);
}

test('edits to an event fold into one item, which says what changed from what', async () => {
  const { host, guest, path } = await hostAndGuest();
  await host.patch(path, { startsAt: '2027-02-12T10:00:00Z', womenOnly: false });
  await host.patch(path, { startsAt: '2027-02-12T11:00:00Z', title: 'Late lifts' });

  assert.deepEqual(await newsOf(guest), [
    '“Late lifts” at Zermatt: it is no longer for women only, so anyone can join and see where you meet, it moves from Friday 12 February, 10:00 to Friday 12 February, 12:00 and it was called “First lifts”.',
  ]);
});

test('reading clears the count on every device, and an item stays for 14 days', async () => {
  const { host, guest, path } = await hostAndGuest();
  await host.post(`${path}/cancel`);
  const otherDevice = await guest.connect();
  const { items, unread } = await guest.get('/notices');
  assert.equal(unread, 1);

  await guest.post('/notices/read', { upTo: items[0].createdAt });
  await otherDevice.next('notice:update');
  assert.deepEqual(await guest.get('/notices'), {
    items: [{ ...items[0], read: true }],
    unread: 0,
    nextCursor: null,
  });
  server.clock.advance(14 * DAY);
  assert.deepEqual(await newsOf(guest), []);
});

test('host and guests are told when a moderator hides an event, without its title', async () => {
  const { host, guest, id, path } = await hostAndGuest();
  await host.patch(path, { capacity: 4 });
  await hide(id);

  assert.deepEqual(await newsOf(guest), [OFF]);
  assert.match((await newsOf(host)).join(), /^A moderator has hidden your event.*To object/);
});

test('a cancellation outlasts the hiding of its event, and the deletion of its host', async () => {
  const [hidden, deleted] = [await hostAndGuest(), await hostAndGuest()];
  await hidden.host.post(`${hidden.path}/cancel`);
  await hide(hidden.id);
  await deleted.host.delete('/me');

  assert.deepEqual([await newsOf(hidden.guest), await newsOf(deleted.guest)], [[OFF], [OFF]]);
});

test('a withdrawn request and a blocked rider leave no item', async () => {
  const [rider, fickle, rude] = await server.newRiders(3);
  const { id } = await fickle.post('/requests', { toId: rider.id });
  await rude.post('/requests', { toId: rider.id });
  assert.equal((await newsOf(rider)).length, 2);

  await fickle.post(`/requests/${id}/withdraw`);
  await rider.put(`/blocks/${rude.id}`);
  assert.deepEqual(await newsOf(rider), []);
});
