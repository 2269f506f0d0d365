import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from './support/testServer.js';

// Two servers on one database, so that no queue within a process can be what holds a rule.
const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
const twin = await startTestServer({ uri: server.uri, clock: server.clock });
after(async () => {
  await twin.stop();
  await server.stop();
});

const AT_ONCE = 50;

/** Makes all the calls at once, over both servers. Each is `[rider, method, path, body]`. */
const race = (calls) =>
  Promise.all(
    calls.map(([rider, ...call], index) =>
      rider.at((index % 4 < 2 ? server : twin).url).call(...call),
    ),
  );

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const outcomeOf = ({ status, body }) => body.error?.code ?? status;
const countOf = (replies, outcome) =>
  replies.filter((reply) => outcomeOf(reply) === outcome).length;

test('of 50 requests at once by a free rider, 5 pass', async () => {
  const [ana, ...others] = await server.newRiders(AT_ONCE + 1);
  const replies = await race(others.map(({ id }) => [ana, 'POST', '/requests', { toId: id }]));
  assert.deepEqual([countOf(replies, 201), countOf(replies, 'limit_requests')], [5, 45]);
  assert.equal(await server.db.Request.countDocuments({ fromId: ana.id }), 5);
});

test('of 50 requests at once within a pair, 1 passes', async () => {
  const pair = await server.newRiders(2, { pro: true });
  const replies = await race(
    times(AT_ONCE, (index) => [
      pair[index % 2],
      'POST',
      '/requests',
      { toId: pair[1 - (index % 2)].id },
    ]),
  );
  const outcomes = [201, 'already_pending', 'request_waiting'].map((one) => countOf(replies, one));
  assert.deepEqual(outcomes, [1, 24, 25]);
});

test('50 repeats at once of one clientId make one request, counted once', async () => {
  const [ana, ben] = await server.newRiders(2);
  const replies = await race(
    times(AT_ONCE, () => [ana, 'POST', '/requests', { toId: ben.id, clientId: 'a' }]),
  );
  assert.deepEqual([countOf(replies, 201), countOf(replies, 200)], [1, 49]);
  assert.equal((await ana.get('/requests')).leftToday, 4);
});

for (const acceptsFirst of [0, 1]) {
  const isAccept = (index) => index % 2 !== acceptsFirst;

  async function raceAcceptAgainst(rival) {
    const [ana, ben] = await server.newRiders(2);
    const { id } = await ana.post('/requests', { toId: ben.id });
    const accept = [ben, 'POST', `/requests/${id}/accept`];
    const replies = await race(
      times(AT_ONCE, (index) => (isAccept(index) ? accept : rival(ana, ben, id))),
    );
    return {
      ana,
      accepts: replies.filter((_, index) => isAccept(index)),
      rivals: replies.filter((_, index) => !isAccept(index)),
      state: (await server.db.Request.findById(id)).state,
      chats: await server.db.Chat.find({ memberIds: ana.id }),
    };
  }

  test(`accept against withdraw has one outcome (order ${acceptsFirst})`, async () => {
    const { accepts, rivals, state, chats } = await raceAcceptAgainst((ana, _ben, id) => [
      ana,
      'POST',
      `/requests/${id}/withdraw`,
    ]);
    const seen = [countOf(accepts, 200), countOf(rivals, 204), chats.length];
    assert.deepEqual(seen, { accepted: [25, 0, 1], withdrawn: [0, 1, 0] }[state]);
  });

  test(`accept against block leaves no way to write (order ${acceptsFirst})`, async () => {
    const { ana, rivals, state, chats } = await raceAcceptAgainst((rider, ben) => [
      rider,
      'PUT',
      `/blocks/${ben.id}`,
    ]);
    assert.equal(countOf(rivals, 204), 25);
    assert.deepEqual(
      chats.map(({ frozenBy }) => frozenBy),
      { accepted: [[`block:${ana.id}`]], withdrawn: [] }[state],
    );
    assert.deepEqual((await ana.get('/chats')).items, []);
  });
}
