import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY, HOUR, TRIAL_DAYS } from '../../rules/index.js';
import { markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
beforeEach(() => server.clock.set('2027-02-10T09:00:00Z'));
after(() => server.stop());

/** A paid rider with alerts on, free at Zermatt on the morning of 20 February. */
async function newSubscriber(settings) {
  const rider = await server.newRider({ pro: true });
  await markDays(rider, { 10: 'am' });
  await rider.patch('/me', { alertsOn: true, ...settings });
  await server.settled();
  return rider;
}

async function mark(rider, { slot = 'am', date = '2027-02-20' } = {}) {
  const resortId = rider.user.homeResortId;
  await rider.put('/me/availability', { resortId, days: [{ date, slot }] });
  await server.settled();
}

const newcomerMarks = async (profile, day) => mark(await server.newRider(profile), day);

const alertsOf = async (rider) => (await rider.get('/notices')).items;

test('a matching mark reaches a connected subscriber, and says where and when, and leads to that rider', async () => {
  const subscriber = await newSubscriber();
  const socket = await subscriber.connect();
  const rider = await server.newRider();
  await mark(rider, { slot: 'all' });

  const { id, createdAt, ...alert } = await socket.next('notice:new');
  assert.deepEqual(alert, {
    kind: 'alert',
    read: false,
    riderId: rider.id,
    path: `/riders/${rider.id}?resortId=zermatt&date=2027-02-20`,
    resortId: 'zermatt',
    date: '2027-02-20',
    text: 'A matching rider is free at Zermatt on Saturday 20 February.',
  });
});

test('an alert is kept for a rider who is offline, until they have seen it', async () => {
  const [subscriber, other] = [await newSubscriber(), await server.newRider()];
  await mark(other);
  const [{ id }] = await alertsOf(subscriber);

  await other.delete(`/notices/${id}`);
  assert.equal((await alertsOf(subscriber)).length, 1);
  await subscriber.delete(`/notices/${id}`);
  assert.deepEqual(await alertsOf(subscriber), []);
});

test('a mark that does not match raises nothing, and does not use up the day', async () => {
  const subscriber = await newSubscriber({ alertFilters: { gender: ['woman'], maxAge: 40 } });
  const woman = { gender: 'woman' };
  await newcomerMarks(woman, { slot: 'pm' });
  await newcomerMarks(woman, { date: '2027-02-19' });
  await newcomerMarks({ ...woman, homeResortId: 'verbier' });
  await newcomerMarks({ ...woman, birthDate: '1970-01-01' });
  await newcomerMarks({ gender: 'man' });
  assert.deepEqual(await alertsOf(subscriber), []);

  await newcomerMarks(woman);
  assert.equal((await alertsOf(subscriber)).length, 1);
});

test('only newly free time is news: not my own mark, a repeat, a shorter day or a clear', async () => {
  const rider = await server.newRider();
  await mark(rider, { slot: 'all' });
  const subscriber = await newSubscriber();
  await mark(subscriber, { slot: 'all' });
  for (const slot of ['all', 'am', null]) await mark(rider, { slot });
  assert.deepEqual(await alertsOf(subscriber), []);
});

test("there is one alert a day however many riders mark at once, until the rider's midnight", async () => {
  const subscriber = await newSubscriber();
  await Promise.all((await server.newRiders(6)).map((rider) => mark(rider)));
  server.clock.advance(13 * HOUR);
  await newcomerMarks();
  assert.equal((await alertsOf(subscriber)).length, 1);

  server.clock.advance(HOUR);
  await newcomerMarks();
  assert.equal((await alertsOf(subscriber)).length, 2);
});

test('no alert comes from across a block, and a later block withdraws one', async () => {
  const subscriber = await newSubscriber();
  const [blocked, blocker, blockedLater] = await server.newRiders(3);
  await subscriber.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${subscriber.id}`);
  await mark(blocked);
  await mark(blocker);
  await mark(blockedLater);
  assert.equal((await alertsOf(subscriber)).length, 1);

  await subscriber.put(`/blocks/${blockedLater.id}`);
  assert.deepEqual(await alertsOf(subscriber), []);
});

test('alerts stop when they are turned off, and when Pro lapses', async () => {
  const [off, lapsing] = [await newSubscriber({ alertsOn: false }), await newSubscriber()];
  await newcomerMarks();
  assert.deepEqual(await alertsOf(off), []);

  server.clock.advance(TRIAL_DAYS * DAY);
  await newcomerMarks();
  assert.equal((await alertsOf(lapsing)).length, 1);
});

test('saving a mark does not wait for its alerts', async (t) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const alertOn = t.mock.method(server.world, 'afterMarkSave', () => held);

  await markDays(await server.newRider(), { 0: 'am' });
  assert.equal(alertOn.mock.callCount(), 1);
  release();
});

test('no alert is spent on a rider who cannot be asked or a cleared mark, and a trip raises one', async () => {
  const subscriber = await newSubscriber({ mailsOn: false });
  const [closed, fickle] = await server.newRiders(2);
  await closed.patch('/me', { whoCanAsk: 'nobody' });
  await mark(closed);
  await mark(fickle);
  await mark(fickle, { slot: null });
  assert.deepEqual(await alertsOf(subscriber), []);

  const visitor = await server.newRider({ homeResortId: 'vail' });
  await visitor.post('/trips', {
    resortId: 'zermatt',
    startDate: '2027-02-19',
    endDate: '2027-02-21',
  });
  await server.settled();
  assert.deepEqual(
    (await alertsOf(subscriber)).map(({ riderId }) => riderId),
    [visitor.id],
  );
});
