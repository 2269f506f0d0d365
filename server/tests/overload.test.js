import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { lockingRiders } from '../controllers/shared/transactions.js';
import { createClient, refused } from './support/client.js';
import { createGate } from './support/gate.js';
import { connectRiders } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const metricsToken = 'a-token-for-the-operator';
const server = await startTestServer({ settings: { metricsToken } });
after(server.stop);
const { world } = server;

test('under load browsing is turned away first, and writes and messages last', async () => {
  const [ana, ben] = await server.newRiders(2);
  const [chatId, socket, gate] = [await connectRiders(ana, ben), await ana.connect(), createGate()];
  const occupy = (count) =>
    Array.from({ length: count }, () => world.admit('writing', () => gate.opened));

  occupy(100);
  assert.equal((await refused(ana.get('/find'), 'unavailable')).retryAfter, 3);
  await ana.get('/chats');
  occupy(100);
  await refused(ana.get('/chats'), 'unavailable');
  await ana.patch('/me', { experience: 3 });
  await socket.say(chatId, 'Still here');
  gate.open();
  await ana.get('/find');

  await refused(ana.get('/metrics'), 'signed_out');
  const figures = String(await createClient(server.url, metricsToken).get('/metrics'));
  assert.match(figures, /shed_calls_total\{rank="browsing"\} 1\n/);
  assert.match(figures, /call_seconds_count\{method="GET",route="\/find",status="503"\} 1\n/);
  assert.match(figures, /ski_buddy_sockets 1\n/);
});

test('a rider whose record is held delays only their own chat, which keeps its order', async () => {
  const [ana, ben, cleo] = await server.newRiders(3);
  const chatIds = [await connectRiders(ana, cleo), await connectRiders(ben, cleo)];
  const [anas, bens, held, gate] = [
    await ana.connect(),
    await ben.connect(),
    createGate(),
    createGate(),
  ];
  const holding = lockingRiders(world, [ana.id], async (tx) => {
    // The read sends the write that holds her.
    await tx.db.riders.byId(ana.id);
    held.open();
    return gate.opened;
  });
  await held.opened;

  const waiting = [];
  for (const text of ['One', 'Two', 'Three']) {
    waiting.push(anas.say(chatIds[0], text));
    await bens.say(chatIds[1], text);
  }
  gate.open();
  await holding;
  assert.deepEqual(
    (await Promise.all(waiting)).map(({ seq }) => seq),
    [1, 2, 3],
  );
});

test('a bundle answers each read as it would be answered alone', async () => {
  const rider = await server.newRider();
  const paths = ['/me', '/requests?box=outgoing', '/requests?box=other', '/riders/none', '/find'];
  const { answers } = await rider.get(
    `/bundle?${new URLSearchParams(paths.map((path) => ['path', path]))}`,
  );
  assert.deepEqual(
    answers.map(({ body, error }) => body ?? error.code),
    [await rider.get(paths[0]), await rider.get(paths[1]), 'invalid', 'not_found', 'not_found'],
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
