import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { openDatabase } from '../services/mongo/database.js';
import { embeddedUriFor } from '../services/mongo/embeddedMongo.js';
import { eventually, refused } from './support/client.js';
import { startCommand } from './support/command.js';
import { startUnthrottled } from './support/forkedServer.js';
import { startInbox } from './support/inbox.js';
import { connectRiders, markDays, newEmail, riderFactory } from './support/riders.js';
import { removeFolder, scratchFolder } from './support/testServer.js';

const dataDir = await scratchFolder();
const database = await openDatabase({ dataDir });
const inbox = await startInbox();
const uri = embeddedUriFor(dataDir);
// Both at once, on an empty database.
const [east, west] = await Promise.all([1, 2].map(() => startCommand({ uri, inbox })));
after(async () => {
  await Promise.all([east.stop(), west.stop()]);
  await Promise.all([database.close(), inbox.stop()]);
  await removeFolder(dataDir);
});

const collection = (name) => database.connection.db.collection(name);
const oneOnEach = () => Promise.all([east.newRider(), west.newRider()]);
const idsIn = ({ items }) => items.map(({ id }) => id);

test('requests and chat cross between processes, and the relay stores no token', async () => {
  const [ann, ben] = await oneOnEach();
  const lines = [await ann.connect(), await ben.connect()];
  const chatId = await connectRiders(ann, ben);
  await lines[1].next('request:update', ({ state }) => state === 'pending');
  await lines[0].next('request:update', ({ state }) => state === 'accepted');

  const seqs = Array.from({ length: 20 }, (_, n) => n + 1);
  await Promise.all(seqs.map((n) => lines[0].say(chatId, `Message ${n}`)));
  await lines[1].next('message:new', ({ seq }) => seq === 20);
  assert.deepEqual(
    lines[1].received('message:new').map(({ seq }) => seq),
    seqs,
  );
  assert.equal((await lines[1].say(chatId, 'All here')).seq, 21);

  const relayed = JSON.stringify(await collection('socketRelay').find().toArray());
  assert.ok(!relayed.includes(ann.token) && !relayed.includes(ben.token));
});

test('Find shows a mark and a block made on the other process at once', async () => {
  const [ann, ben] = await oneOnEach();
  const [annLine, chatId] = [await ann.connect(), await connectRiders(ann, ben)];
  const dates = await markDays(ann, { 3: 'am' });
  const annFinds = async () => idsIn(await ann.get(`/find?date=${dates[3]}`));
  assert.deepEqual(await annFinds(), []);
  await markDays(ben, { 3: 'all' });
  assert.deepEqual(await annFinds(), [ben.id]);

  await ben.put(`/blocks/${ann.id}`);
  assert.deepEqual(await annFinds(), []);
  await refused(annLine.say(chatId, 'Hello?'), 'chat_closed');
  assert.equal((await annLine.next('rider:gone')).id, ben.id);
});

test('a suspension ends a socket on the other process', async () => {
  const [ann, ben] = await oneOnEach();
  const { socket } = await ben.connect();
  const { id } = await ann.post('/reports', {
    targetType: 'user',
    targetId: ben.id,
    reason: 'spam',
  });
  await (await east.signInModerator()).put(`/moderation/reports/${id}/suspend`);
  await eventually(() => socket.disconnected);
  await refused(ben.get('/me'), 'signed_out');
});

test('the wait between codes holds across processes', async () => {
  const email = newEmail();
  const ask = ({ visitor }) => visitor.call('POST', '/auth/code', { email });
  const replies = await Promise.all([east, west, east, west].map(ask));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 429, 429, 429]);
});

test('when both have cause for an alert or a mail, the rider gets one', async () => {
  const [paid, others] = await Promise.all([east.newRider(), oneOnEach()]);
  await paid.post('/billing/purchase', { plan: 'monthly' });
  await paid.patch('/me', { alertsOn: true });
  await markDays(paid, { 6: 'all' });
  await Promise.all(others.map((rider) => markDays(rider, { 6: 'am' })));
  await Promise.all((await oneOnEach()).map((rider) => rider.post('/requests', { toId: paid.id })));
  await eventually(() => inbox.mailsTo(paid.email).some(({ text }) => /request/.test(text)));

  // A process finishes its background work before it stops.
  await Promise.all([east.stop(), west.stop()]);
  assert.equal(await collection('notices').countDocuments({ riderId: paid.id, kind: 'alert' }), 1);
  assert.equal(inbox.mailsTo(paid.email).filter(({ text }) => /request/.test(text)).length, 1);
});

test('jobs that two processes run together take effect once', async (t) => {
  const options = { uri: uri.replace('/ski-buddy?', '/jobs?'), relay: true };
  const servers = await Promise.all([1, 2].map(() => startUnthrottled(options)));
  t.after(() => Promise.all(servers.map((server) => server.kill())));
  const [ann, ...others] = await riderFactory(servers[0].url).newRiders(5);
  const requests = await Promise.all(others.map(({ id }) => ann.post('/requests', { toId: id })));
  const event = await ann.post('/events', {
    title: 'First lifts',
    resortId: 'zermatt',
    meetPoint: 'Gondola',
    startsAt: new Date(Date.now() + DAY),
    capacity: 4,
  });
  const line = await ann.connect();

  const { db } = database.connection.useDb('jobs');
  const longAgo = new Date(Date.now() - 15 * DAY);
  await db.collection('requests').updateMany({}, { $set: { createdAt: longAgo } });
  await db.collection('events').updateMany({}, { $set: { startsAt: longAgo } });
  await Promise.all(servers.map((server) => server.ask({ runJobs: true })));

  // Each process's events arrive in order, so these two come after all that the jobs sent.
  for (const { url } of servers) await ann.at(url).patch('/me', { mailsOn: false });
  await eventually(() => line.received('me:update').length === 2);
  const expired = line.received('request:update').filter(({ state }) => state === 'not_accepted');
  assert.deepEqual(idsIn({ items: expired }).sort(), idsIn({ items: requests }).sort());
  assert.deepEqual(line.received('event:update'), [{ id: event.id, state: 'past' }]);
});
