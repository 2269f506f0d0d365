import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { eventually } from './support/client.js';
import { startUnthrottled } from './support/forkedServer.js';
import { allPages, connectRiders, riderFactory } from './support/riders.js';
import { removeFolder, scratchFolder } from './support/testServer.js';

const EACH = 500;
const DROP_EVERY = 37;
const RETRY_MS = 20;

/** A client that does what docs/requests.md asks: retry by clientId, and catch up on connecting. */
async function openPhone(rider, chatId) {
  const { socket } = await rider.connect({
    reconnection: true,
    reconnectionDelay: RETRY_MS,
    reconnectionDelayMax: 200,
  });
  const bySeq = new Map();
  let caughtUpTo = 0;

  function keep(message) {
    assert.equal(bySeq.get(message.seq)?.id ?? message.id, message.id, 'a number was used twice');
    bySeq.set(message.seq, message);
  }

  async function catchUp() {
    const missed = await allPages(rider, `/chats/${chatId}/messages?limit=100&after=${caughtUpTo}`);
    missed.forEach(keep);
    caughtUpTo = Math.max(caughtUpTo, missed.at(-1)?.seq ?? 0);
  }

  socket.on('message:new', keep);
  // A catch-up that the kill interrupts is made again on the next connect.
  socket.on('connect', () => catchUp().catch(() => {}));

  async function send(text, dropsBeforeAnswer) {
    await eventually(() => socket.connected);
    const answer = socket.emitWithAck('message:send', { chatId, clientId: text, text });
    if (dropsBeforeAnswer) socket.io.engine.close();
    const { message } = await answer.catch(() => ({}));
    return message ? keep(message) : sleep(RETRY_MS).then(() => send(text));
  }

  const texts = () => [...bySeq.values()].sort((a, b) => a.seq - b.seq).map(({ text }) => text);
  return { socket, send, texts };
}

test('1,000 messages through dropped sockets and a kill -9 arrive once each, in one order', async (t) => {
  const dataDir = await scratchFolder();
  let server = await startUnthrottled({ dataDir });
  const riders = await riderFactory(server.url).newRiders(2);
  const chatId = await connectRiders(...riders);
  const phones = await Promise.all(riders.map((rider) => openPhone(rider, chatId)));
  t.after(async () => {
    for (const { socket } of phones) socket.close();
    await server.kill();
    await removeFolder(dataDir);
  });

  const scripts = ['ana', 'ben'].map((name) =>
    Array.from({ length: EACH }, (_, n) => `${name} ${n}`),
  );
  const talking = phones.map(async (phone, who) => {
    for (const [n, text] of scripts[who].entries()) await phone.send(text, n % DROP_EVERY === who);
  });
  const crashing = (async () => {
    while (phones[0].texts().length < EACH) await sleep(RETRY_MS);
    await server.kill();
    server = await startUnthrottled({ dataDir, port: server.port });
  })();
  await Promise.all([...talking, crashing]);
  await eventually(() => phones.every((phone) => phone.texts().length === 2 * EACH));

  const stored = await allPages(riders[0], `/chats/${chatId}/messages?limit=100&after=0`);
  assert.deepEqual(
    stored.map(({ seq }) => seq),
    stored.map((_, index) => index + 1),
  );
  for (const [who, phone] of phones.entries()) {
    assert.deepEqual(
      phone.texts(),
      stored.map(({ text }) => text),
    );
    assert.deepEqual(
      phone.texts().filter((text) => scripts[who].includes(text)),
      scripts[who],
    );
  }
});
