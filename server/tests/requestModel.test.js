import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { DAY, HOUR, shiftDay } from '../../rules/index.js';
import { RequestModel } from './support/requestModel.js';
import { startTestServer } from './support/testServer.js';

const START = Date.parse('2027-02-10T09:00:00Z');
const EVERYONE = [0, 1, 2];
const NO_SUCH_ID = 'none';

// A clock that stands still, so that the model and the server agree to the millisecond.
let time = START;
const server = await startTestServer({ clock: { now: () => new Date(time) } });
after(server.stop);

const WEIGHTS = {
  ask: 10,
  accept: 6,
  decline: 3,
  withdraw: 3,
  say: 8,
  propose: 7,
  moveNext: 3,
  confirmNext: 5,
  callOffNext: 2,
  end: 2,
  block: 2,
  unblock: 5,
  wait: 4,
  jobs: 1,
  leave: 1,
};

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  riders: fc.shuffledSubarray(EVERYONE, { minLength: 2, maxLength: 2 }),
  wait: fc.constantFrom(HOUR, DAY, 7 * DAY, 14 * DAY - 1),
  suspends: fc.boolean(),
  daysAhead: fc.integer({ min: 2, max: 4 }),
});

async function setUp() {
  time = START;
  const riders = await server.newRiders(EVERYONE.length);
  await server.db.User.updateMany({}, { proUntil: new Date(START + 9999 * DAY) });
  return { riders, phones: await Promise.all(riders.map((rider) => rider.connect())) };
}

async function play(steps, outcomes) {
  const { riders, phones } = await setUp();
  const model = new RequestModel();
  const heard = [];
  const requestIds = {};
  const chatIds = {};
  const chatId = (me, other) => chatIds[[me, other].sort()] ?? NO_SUCH_ID;
  const requestPath = (from, to) => `/requests/${requestIds[[from, to]] ?? NO_SUCH_ID}`;

  const dateOf = (day) => shiftDay('2027-02-10', day);
  const planPath = (me, other) => `/chats/${chatId(me, other)}/plan`;
  const ridesWith = async (me, other) =>
    (await riders[me].get('/me/rides')).items.filter((ride) => ride.chatId === chatId(me, other));
  const put = (me, other, meetPoint, day, more) =>
    riders[me].put(planPath(me, other), {
      resortId: 'zermatt',
      date: dateOf(day),
      slot: 'all',
      meetPoint,
      ...more,
    });

  async function compareRides(me, other) {
    if (model.gone.has(me) || !model.chatOf(me, other)) return;
    assert.deepEqual(
      (await ridesWith(me, other)).map((ride) => [ride.date, ride.meetPoint, ride.confirmed]),
      model.ridesOf(me, other).map((ride) => [dateOf(ride.day), ride.meetPoint, ride.confirmed]),
    );
  }

  const REAL = {
    propose: put,
    async moveNext(me, other, meetPoint, day) {
      const [next] = await ridesWith(me, other);
      return put(me, other, meetPoint, day, { movedFrom: next?.date ?? dateOf(0) });
    },
    async confirmNext(me, other) {
      const [next] = await ridesWith(me, other);
      return riders[me].post(`${planPath(me, other)}/confirm`, { version: next?.version ?? 0 });
    },
    callOffNext: (me, other) => riders[me].delete(planPath(me, other)),
    async ask(me, other) {
      const request = await riders[me].post('/requests', { toId: riders[other].id });
      requestIds[[me, other]] = request.id;
      return request;
    },
    async accept(me, other) {
      const answer = await riders[me].post(`${requestPath(other, me)}/accept`);
      assert.equal((chatIds[[me, other].sort()] ??= answer.chatId), answer.chatId);
    },
    decline: (me, other) => riders[me].post(`${requestPath(other, me)}/decline`),
    withdraw: (me, other) => riders[me].post(`${requestPath(me, other)}/withdraw`),
    say: (me, other, text) => phones[me].say(chatId(me, other), text),
    end: (me, other) => riders[me].post(`/chats/${chatId(me, other)}/end`),
    block: (me, other) => riders[me].put(`/blocks/${riders[other].id}`),
    unblock: (me, other) => riders[me].delete(`/blocks/${riders[other].id}`),
  };

  async function leave(me, other, suspends) {
    model.remove(me, suspends ? 'suspended' : 'deleted');
    if (!suspends) return riders[me].delete('/me');
    const report = { targetType: 'user', targetId: riders[me].id, reason: 'unsafe' };
    const { id } = await riders[other].post('/reports', report);
    await (await server.signInModerator()).put(`/moderation/reports/${id}/suspend`);
  }

  async function compareLists(me) {
    const numberOf = (id) => riders.findIndex((rider) => rider.id === id);
    const [incoming, closed, chats] = await Promise.all(
      ['/requests', '/requests?box=closed', '/chats'].map((path) => riders[me].get(path)),
    );
    heard.push(closed);
    assert.deepEqual(
      incoming.items.map(({ rider }) => numberOf(rider.id)).sort(),
      model.incoming(me).sort(),
    );
    assert.deepEqual(
      chats.items.map(({ id }) => id).sort(),
      model
        .listedChats(me, EVERYONE)
        .map((other) => chatId(me, other))
        .sort(),
    );
  }

  for (const [
    index,
    {
      action,
      riders: [me, other],
      wait,
      suspends,
      daysAhead,
    },
  ] of steps.entries()) {
    // Sessions end after 90 idle days, and a deleted rider's requests go after 30.
    if (action === 'wait' && model.now < 70 * DAY) time = START + (model.now += wait);
    if (action === 'jobs' && model.gone.size === 0) await server.runJobs();
    if (model.gone.has(me)) continue;
    if (action === 'leave' && model.gone.size === 0 && index > 25) await leave(me, other, suspends);
    if (!(action in REAL)) continue;

    const inputs = [me, other, `message ${index}`, Math.floor(model.now / DAY) + daysAhead];
    const expected = model[action](...inputs);
    const actual = await REAL[action](...inputs).then(
      (answer) => (heard.push(answer), 'ok'),
      (error) => (heard.push(error.message, { ...error }), error.code ?? error.message),
    );
    assert.equal(actual, expected, `step ${index}: ${me} ${action} ${other}`);
    outcomes.add(`${action} ${actual}`);
    if (actual === 'ok' && !model.gone.has(other)) await compareLists(other);
    await Promise.all([compareRides(me, other), compareRides(other, me)]);
  }

  for (const me of EVERYONE) {
    if (!model.gone.has(me)) await phones[me].flush();
    const declinesOfMine = phones[me]
      .received('request:update')
      .filter(({ state }) => state === 'declined');
    const mine = await server.db.Request.distinct('_id', { fromId: riders[me].id });
    assert.ok(!declinesOfMine.some(({ id }) => mine.includes(id)), 'a sender was told "declined"');

    for (const other of EVERYONE.filter((one) => one !== me)) {
      const memberIds = { $all: [riders[me].id, riders[other].id] };
      const pair = [riders[me].id, riders[other].id].sort().join(':');
      const textsOf = (messages) =>
        messages
          .filter((one) => !one.kind && one.chatId === chatId(me, other))
          .map(({ text }) => text);
      const allowed = model.chatOf(me, other)?.texts ?? [];

      assert.equal(
        await server.db.Chat.countDocuments({ memberIds }),
        model.chatOf(me, other) ? 1 : 0,
      );
      assert.ok((await server.db.Request.countDocuments({ pair, state: 'pending' })) <= 1);
      assert.deepEqual(textsOf(await server.db.Message.find().sort({ seq: 1 })), allowed);
      assert.deepEqual(textsOf(phones[me].received('message:new')), allowed);
    }
    phones[me].close();
  }
  assert.doesNotMatch(JSON.stringify(heard), /declin/i);
}

test('random riders, with clock jumps, get exactly what a plain model of the rules allows', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 70, maxLength: 70 }), (steps) =>
      play(steps, outcomes),
    ),
    { seed: 4, numRuns: 14, endOnFailure: true },
  );

  // The runs are only worth something if they got into every corner.
  const corners = [
    'say ok',
    'say chat_closed',
    'say not_found',
    'ask ask_later',
    'ask request_waiting',
    'ask not_found',
    'accept not_pending',
    'decline ok',
    'withdraw ok',
    'end ok',
    'propose ok',
    'propose chat_closed',
    'moveNext ok',
    'confirmNext ok',
    'confirmNext plan_changed',
    'callOffNext ok',
  ];
  assert.deepEqual(
    corners.filter((corner) => !outcomes.has(corner)),
    [],
  );
});
