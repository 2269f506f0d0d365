import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE, SLOTS } from '../../../rules/index.js';
import { refused } from '../support/client.js';
import { startCommand } from '../support/command.js';
import { startInbox } from '../support/inbox.js';
import { startReplicaSet } from '../support/replicaSet.js';
import { allPages, connectRiders, markDays, newEmail } from '../support/riders.js';

const BOUNDED = { timeout: 3 * MINUTE };
// A pair makes this many rounds in each test, which keeps within a minute's messages.
const ROUNDS = 12;
const RETRY_MS = 200;

const replicaSet = await startReplicaSet(3);
const inbox = await startInbox();
const start = (port) => startCommand({ uri: replicaSet.uri, inbox, port });
const servers = await Promise.all([start(), start()]);
after(async () => {
  await Promise.all(servers.map((server) => server.kill()));
  await Promise.all([replicaSet.stop(), inbox.stop()]);
});

/** Retries as the app's outbox does, at each server in turn. A refusal must be `unavailable`. */
async function persist(rider, act, signal) {
  for (let tries = 0; ; tries += 1) {
    try {
      return await act(rider.at(servers[tries % servers.length].url));
    } catch (error) {
      if (error instanceof assert.AssertionError) throw error;
      // An error without a code is a connection that broke.
      if (typeof error.code === 'string') assert.equal(error.code, 'unavailable');
      await sleep(RETRY_MS, undefined, { signal });
    }
  }
}

async function say(rider, chatId, text) {
  const line = await rider.connect();
  return line.say(chatId, text, text).finally(line.close);
}

/** Riders chat, ask and mark, `fault` strikes part-way, and then all is read back. */
async function assertNothingLost({ signal }, fault) {
  const [ann, ben, cy, di, ...strangers] = await servers[1].newRiders(4 + ROUNDS / 2);
  await cy.post('/billing/purchase', { plan: 'monthly' });
  const chatId = await connectRiders(ann, ben);
  const dates = (await markDays(di, {})).slice(1, ROUNDS + 1);
  const days = dates.map((date, n) => ({ date, slot: SLOTS[n % SLOTS.length] }));
  const texts = dates.map((date) => `How about ${date}?`);

  let struck;
  async function inTurn(rider, items, act) {
    const answers = [];
    for (const item of items) {
      if (answers.length === 2) struck ??= fault();
      answers.push(await persist(rider, (client) => act(client, item), signal));
    }
    return answers;
  }
  const [fromAnn, fromBen, asked] = await Promise.all([
    ...[ann, ben].map((rider) => inTurn(rider, texts, (as, text) => say(as, chatId, text))),
    inTurn(cy, strangers, (as, { id }) => as.post('/requests', { toId: id, clientId: id })),
    inTurn(di, days, (as, day) => as.put('/me/availability', { resortId: 'zermatt', days: [day] })),
  ]);
  await struck;

  const read = (rider, path) => persist(rider, (client) => allPages(client, path), signal);
  const messages = [...fromAnn, ...fromBen].sort((one, other) => one.seq - other.seq);
  assert.deepEqual(await read(ben, `/chats/${chatId}/messages?after=0`), messages);
  assert.equal(messages.at(-1).seq, 2 * ROUNDS);
  const idsOf = (items) => items.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(await read(cy, '/requests?box=outgoing')), idsOf(asked));
  for (const { date, slot } of days) {
    const found = await read(ann, `/find?date=${date}`);
    assert.equal(found.find(({ id }) => id === di.id)?.slot, slot);
  }

  // Both processes are up, and live delivery between them works again.
  const listening = await ben.at(servers[0].url).connect();
  await say(ann.at(servers[1].url), chatId, 'Still there?');
  await listening.next('message:new', ({ text }) => text === 'Still there?');
}

test('a server process is killed', BOUNDED, (t) =>
  assertNothingLost(t, async () => {
    await servers[0].kill();
    servers[0] = await start(servers[0].port);
  }),
);

test('the mail server stops', BOUNDED, async (t) => {
  await assertNothingLost(t, inbox.stop);
  const email = newEmail();
  await refused(servers[0].signIn(email), 'unavailable').finally(inbox.restart);
  assert.ok((await servers[0].signIn(email)).token);
});

test('the primary is killed', BOUNDED, (t) => assertNothingLost(t, replicaSet.killPrimary));
