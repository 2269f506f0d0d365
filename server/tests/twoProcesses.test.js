import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { openDatabase } from '../services/database.js';
import { embeddedUriFor } from '../services/embeddedMongo.js';
import { eventually, refused } from './support/client.js';
import { startCommand } from './support/command.js';
import { startInbox } from './support/inbox.js';
import { connectRiders, markDays, newEmail } from './support/riders.js';
import { removeFolder, scratchFolder, startTestServer } from './support/testServer.js';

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
  await Promise.all(others.map((rider) => rider.post('/requests', { toId: paid.id })));

  // A process finishes its background work before it stops.
  await Promise.all([east.stop(), west.stop()]);
  assert.equal(await collection('notices').countDocuments({ riderId: paid.id }), 1);
  assert.equal(inbox.mailsTo(paid.email).filter(({ text }) => /request/.test(text)).length, 1);
});

// These two are in this process, since a job needs a clock that can jump.
test('a job that two servers run together takes effect once', async (t) => {
  const otherUri = uri.replace('/ski-buddy?', '/jobs?');
  const one = await startTestServer({ uri: otherUri });
  const other = await startTestServer({ uri: otherUri, clock: one.clock });
  t.after(() => Promise.all([one.stop(), other.stop()]));
  const [ann, ben] = await one.newRiders(2);
  const line = await ann.connect();
  const { id, expiresAt } = await ann.post('/requests', { toId: ben.id });

  one.clock.set(expiresAt);
  await Promise.all([one.runJobs(), other.runJobs()]);
  for (const { url } of [one, other]) await ann.at(url).patch('/me', { mailsOn: false });
  await eventually(() => line.received('me:update').length === 2);
  assert.deepEqual(
    line.received('request:update').map((update) => [update.id, update.state]),
    [
      [id, 'pending'],
      [id, 'not_accepted'],
    ],
  );
});
