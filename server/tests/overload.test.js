import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

import { lockingRiders } from '../controllers/shared/transactions.js';
import { addAcceptors } from '../services/acceptors.js';
import { VISIT } from '../services/admission.js';
import { createClient, refused } from './support/client.js';
import { createGate } from './support/gate.js';
import { connectRiders, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const metricsToken = 'a-token-for-the-operator';
const server = await startTestServer({ settings: { metricsToken } });
after(server.stop);
const { world } = server;

const bundleOf = (paths) => `/bundle?${new URLSearchParams(paths.map((path) => ['path', path]))}`;

/** Keeps a rider's record in an open transaction. Returns the way to let go. */
async function hold({ id }) {
  const [held, gate] = [createGate(), createGate()];
  const holding = lockingRiders(world, [id], async (tx) => {
    // The read sends the write that holds them.
    await tx.db.riders.byId(id);
    held.open();
    return gate.opened;
  });
  await held.opened;
  return () => Promise.all([gate.open(), holding]);
}

test('under load browsing is turned away first, a visit goes on as it began, and writes go last', async () => {
  const [ana, ben, browsing, reading, late, afterwards] = await server.newRiders(6);
  const [chatId, socket, gate] = [await connectRiders(ana, ben), await ana.connect(), createGate()];
  const occupy = (count) =>
    Array.from({ length: count }, () => world.admission.run(() => gate.opened));
  await sleep(VISIT + 50);

  occupy(400);
  assert.equal((await refused(browsing.get('/find'), 'unavailable')).retryAfter, 3);
  await refused(browsing.get('/chats'), 'unavailable');
  await reading.get('/chats');
  occupy(200);
  await reading.get('/find');
  await refused(late.get('/chats'), 'unavailable');
  await late.patch('/me', { experience: 3 });
  await socket.say(chatId, 'Still here');
  gate.open();
  await afterwards.get('/find');

  await refused(ana.get('/metrics'), 'signed_out');
  const figures = String(await createClient(server.url, metricsToken).get('/metrics'));
  assert.match(figures, /shed_calls_total\{rank="browsing"\} 1\n/);
  assert.match(figures, /call_seconds_count\{method="GET",route="\/find",status="503"\} 1\n/);
  assert.match(figures, /ski_buddy_sockets 1\n/);
});

test('a rider with hundreds of calls waiting takes no room from the others', async () => {
  const [ana, ben] = await server.newRiders(2);
  const gate = createGate();
  const holding = lockingRiders(world, [ana.id], () => gate.opened);
  Array.from({ length: 300 }, () => world.admission.run(() => gate.opened));
  const edits = Array.from({ length: 200 }, () => ana.patch('/me', { experience: 3 }));
  await sleep(VISIT + 50);

  await ben.get('/find').finally(gate.open);
  await Promise.all([holding, ...edits]);
});

test('a burst of connections is accepted several in a turn of the event loop', async () => {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const stopAcceptors = await addAcceptors(http, 64);
  let accepted = 0;
  http.on('connection', () => (accepted += 1));

  // This process stands still until all of them are waiting.
  const connectAll = `for (let n = 0; n < 10; n++) net.connect(${http.address().port}, '127.0.0.1', function () { this.destroy() })`;
  execFileSync(process.execPath, ['-e', connectAll]);
  await once(http, 'connection');
  await setImmediate();
  const inOneTurn = accepted;
  await Promise.all([once(http.close(), 'close'), stopAcceptors()]);
  assert.equal(inOneTurn, 10);
});

test('a rider whose record is held delays only their own chat, which keeps its order', async () => {
  const [ana, ben, cleo] = await server.newRiders(3);
  const chatIds = [await connectRiders(ana, cleo), await connectRiders(ben, cleo)];
  const [anas, bens] = [await ana.connect(), await ben.connect()];
  const release = await hold(ana);

  const waiting = [];
  for (const text of ['One', 'Two', 'Three']) {
    waiting.push(anas.say(chatIds[0], text));
    await bens.say(chatIds[1], text);
  }
  await release();
  assert.deepEqual(
    (await Promise.all(waiting)).map(({ seq }) => seq),
    [1, 2, 3],
  );
});

test("a held rider's first call of the day delays nobody else's", async () => {
  const [ana, ben] = await server.newRiders(2);
  await server.db.User.updateOne({ _id: ana.id }, { seenAt: new Date(0) });
  const release = await hold(ana);
  const anas = ana.get('/me');
  for (let calls = 0; calls < 3; calls += 1) assert.equal((await ben.get('/me')).id, ben.id);
  await release();
  assert.equal((await anas).id, ana.id);
});

test('a bundle answers each read as it would be answered alone', async () => {
  const rider = await server.newRider();
  const paths = [
    '/me',
    '/requests?box=outgoing',
    '/requests?box=other',
    '/chats/none',
    '/find/days',
  ];
  const { answers } = await rider.get(bundleOf(paths));
  assert.deepEqual(
    answers.map(({ body, error }) => body ?? error.code),
    [await rider.get(paths[0]), await rider.get(paths[1]), 'invalid', 'not_found', 'not_found'],
  );
});

test("a launch's lists are the same when they are read together", async () => {
  const [ana, ben, cleo, dan] = await server.newRiders(4);
  const dates = await markDays(ana, { 2: 'all' });
  const chatId = await connectRiders(ben, ana, {
    ride: { resortId: 'zermatt', date: dates[2], slot: 'am' },
  });
  await (await ben.connect()).say(chatId, '$text');
  await cleo.post('/requests', { toId: ana.id });
  await ana.post('/requests', { toId: dan.id });
  await ana.post('/rooms/join', { type: 'resort', refId: 'zermatt' });

  const paths = [
    '/me/badges',
    '/me/calendar',
    '/me/rides',
    '/chats',
    '/notices',
    '/requests?box=incoming',
    '/requests?box=outgoing',
    '/me/contacts',
    `/chats/${chatId}`,
    `/chats/${chatId}/messages?limit=1`,
  ];
  const { answers } = await ana.get(bundleOf(paths));
  assert.deepEqual(
    answers.map(({ body }) => body),
    await Promise.all(paths.map((path) => ana.get(path))),
  );
});

test('health is 503 while the database is paused, and 200 afterwards', async () => {
  const { pid } = await world.connection.db.command({ serverStatus: 1 });
  process.kill(Number(pid), 'SIGSTOP');
  const { status } = await server.visitor
    .call('GET', '/health')
    .finally(() => process.kill(Number(pid), 'SIGCONT'));
  assert.equal(status, 503);
  assert.deepEqual(await server.visitor.get('/health'), { status: 'ok' });
});
