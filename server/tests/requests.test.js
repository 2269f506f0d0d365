import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY, HOUR, MINUTE } from '../../rules/index.js';
import { refused } from './support/client.js';
import { connectRiders, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const TEN_IN_ZURICH = '2027-02-10T09:00:00Z';
const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(TEN_IN_ZURICH));

const ask = (from, to, extras) => from.post('/requests', { toId: to.id, ...extras });
const box = async (rider, name) => (await rider.get(`/requests?box=${name}`)).items;
const leftToday = async (rider) => (await rider.get('/requests')).leftToday;
const standing = async (rider, other) => (await rider.get(`/riders/${other.id}`)).standing;

test('check 3: there is no chat before an acceptance, and both riders have one after', async () => {
  const [ana, ben] = await server.newRiders(2);
  const [anaPhone, benPhone] = [await ana.connect(), await ben.connect()];
  const { id } = await ask(ana, ben);

  assert.deepEqual(await benPhone.next('request:update'), { id, state: 'pending', fromId: ana.id });
  assert.deepEqual(await standing(ana, ben), { state: 'asked', requestId: id });
  assert.deepEqual(await standing(ben, ana), { state: 'waiting', requestId: id });
  assert.deepEqual((await ana.get('/chats')).items, []);
  await refused(anaPhone.say(id, 'Hello?'), 'not_found');

  const { chatId } = await ben.post(`/requests/${id}/accept`);
  const accepted = await anaPhone.next('request:update', ({ state }) => state !== 'pending');
  assert.deepEqual(accepted, { id, state: 'accepted', fromId: ana.id, chatId });
  assert.deepEqual(await ben.post(`/requests/${id}/accept`), { chatId });
  for (const [rider, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    const chats = (await rider.get('/chats')).items;
    assert.deepEqual(
      chats.map((chat) => [chat.id, chat.title]),
      [[chatId, other.displayName]],
    );
    assert.deepEqual(await standing(rider, other), { state: 'chatting', chatId });
    await refused(ask(rider, other), 'already_connected');
  }
});

test('only the recipient answers and only the sender withdraws', async () => {
  const [ana, ben, stranger] = await server.newRiders(3);
  const { id } = await ask(ana, ben);
  const wrongMoves = {
    accept: [ana, stranger],
    decline: [ana, stranger],
    withdraw: [ben, stranger],
  };
  for (const [move, riders] of Object.entries(wrongMoves)) {
    for (const rider of riders) await refused(rider.post(`/requests/${id}/${move}`), 'not_found');
  }

  await ana.post(`/requests/${id}/withdraw`);
  await refused(ben.post(`/requests/${id}/accept`), 'not_pending');
  assert.deepEqual([await box(ben, 'incoming'), await box(ana, 'closed')], [[], []]);
});

test('a pair has one pending request, in either direction', async () => {
  const [ana, ben] = await server.newRiders(2);
  const { id } = await ask(ana, ben);
  await refused(ask(ana, ben), 'already_pending');
  assert.equal((await refused(ask(ben, ana), 'request_waiting')).requestId, id);
  await refused(ask(ana, ana), 'invalid');
  assert.deepEqual([await leftToday(ana), await leftToday(ben)], [4, 5]);
});

test('a declined request and an expired one look the same to the sender', async () => {
  const [ana, decliner, ignorer] = await server.newRiders(3);
  const phone = await ana.connect();
  const sent = [await ask(ana, decliner), await ask(ana, ignorer)];
  await decliner.post(`/requests/${sent[0].id}/decline`);

  server.clock.advance(14 * DAY - MINUTE);
  assert.equal((await box(ignorer, 'incoming')).length, 1);
  assert.deepEqual(await box(ana, 'closed'), [{ ...sent[0], state: 'not_accepted' }]);
  server.clock.advance(MINUTE);
  assert.deepEqual(await box(ignorer, 'incoming'), []);
  await refused(ignorer.post(`/requests/${sent[1].id}/accept`), 'not_pending');

  assert.deepEqual(await box(ana, 'closed'), [], 'she may ask both again');
  await server.runJobs();
  await phone.flush();
  assert.deepEqual(
    phone.received('request:update').slice(2),
    sent.map(({ id }) => ({ id, state: 'not_accepted', fromId: ana.id })),
  );
});

test('after "not accepted" the sender waits 14 days, paid or not, and the other rider need not', async () => {
  const [ana, ben, cleo] = await server.newRiders(3, { pro: true });
  for (const rider of [ben, cleo])
    await rider.post(`/requests/${(await ask(ana, rider)).id}/decline`);

  await ask(cleo, ana);
  server.clock.advance(14 * DAY - MINUTE);
  const { askAgainAt } = await refused(ask(ana, ben), 'ask_later');
  assert.equal((await ana.get(`/riders/${ben.id}`)).askAgainAt, askAgainAt);
  server.clock.advance(MINUTE);
  assert.equal((await ask(ana, ben)).state, 'pending');
});

test('an expired request that no job has tidied does not stand in the way of a new one', async () => {
  const [ana, ben] = await server.newRiders(2);
  await ask(ana, ben);
  server.clock.advance(14 * DAY);
  const { id } = await ask(ben, ana);
  assert.deepEqual(
    (await box(ana, 'incoming')).map((request) => request.id),
    [id],
  );
});

test('withdrawing allows one more try in 14 days, and refunds nothing', async () => {
  const [ana, ben] = await server.newRiders(2);
  for (let tries = 0; tries < 2; tries += 1) {
    await ana.post(`/requests/${(await ask(ana, ben)).id}/withdraw`);
  }
  await refused(ask(ana, ben), 'ask_later');
  assert.equal(await leftToday(ana), 3);
  server.clock.advance(14 * DAY);
  await ask(ana, ben);
});

test('check 2: five requests a day, until midnight in the zone where the first was sent', async () => {
  const [ana, ...others] = await server.newRiders(8);
  for (const rider of others.slice(0, 5)) await ask(ana, rider);
  await refused(ask(ana, others[5]), 'limit_requests');

  await ana.patch('/me', { timeZone: 'Pacific/Kiritimati' });
  assert.equal((await ana.get('/requests')).resetsAt, '2027-02-10T23:00:00.000Z');
  server.clock.set('2027-02-10T22:59:00Z');
  await refused(ask(ana, others[5]), 'limit_requests');

  server.clock.set('2027-02-10T23:00:00Z');
  await ask(ana, others[5]);
  const { leftToday: left, resetsAt } = await ana.get('/requests');
  // Midnight in Kiritimati is 11 hours on, but a day is never shorter than 20.
  assert.deepEqual([left, resetsAt], [4, '2027-02-11T19:00:00.000Z']);
});

test('a repeated clientId gives the first request, counted once', async () => {
  const [ana, ben, cleo] = await server.newRiders(3);
  const send = () => ana.call('POST', '/requests', { toId: ben.id, clientId: 'once' });
  const [first, second] = [await send(), await send()];
  assert.deepEqual([first.status, second.status], [201, 200]);
  assert.deepEqual(second.body, first.body);

  await ben.post(`/requests/${first.body.id}/decline`);
  assert.equal((await send()).body.state, 'not_accepted');
  await refused(ask(ana, cleo, { clientId: 'once' }), 'invalid');
  assert.equal(await leftToday(ana), 4);
});

test('a note is paid and holds 200 characters as a person counts them', async () => {
  const [free, ben] = await server.newRiders(2);
  const paid = await server.newRider({ pro: true });
  const note = `${'a'.repeat(199)}👨‍👩‍👧‍👦`;

  await refused(ask(free, ben, { note }), 'limit_note');
  assert.equal((await ask(free, ben, { note: ' \n' })).note, null);
  assert.match((await refused(ask(paid, ben, { note: `a${note}` }), 'invalid')).fields.note, /200/);
  await ask(paid, ben, { note });
  assert.equal((await box(ben, 'incoming'))[0].note, note);
  assert.equal(await leftToday(paid), null);
});

test('a ride is free, must lie in the window, and shows with the common ground', async () => {
  const [ana, ben] = await server.newRiders(2, { passIds: ['ikon'], interests: ['trees'] });
  const dates = await markDays(ana, { 2: 'all', 3: 'am' });
  await markDays(ben, { 2: 'pm' });
  const ride = { resortId: 'zermatt', date: dates[2], slot: 'pm' };

  const late = await refused(ask(ana, ben, { ride: { ...ride, date: '2027-02-24' } }), 'invalid');
  assert.deepEqual(Object.keys(late.fields), ['ride.date']);
  await ask(ana, ben, { ride });
  const [row] = await box(ben, 'incoming');
  assert.deepEqual(row.ride, ride);
  assert.deepEqual(row.commonGround, {
    resortIds: ['zermatt'],
    passIds: ['ikon'],
    dates: [dates[2]],
    interests: ['trees'],
  });
});

test('who can ask me: every refusal reads the same, is not counted, and never sells Pro', async () => {
  const [man, woman] = [await server.newRider(), await server.newRider({ gender: 'woman' })];
  const choosy = await server.newRider({ gender: 'woman' });
  const refusals = [];
  const expectRefusal = async (sender) =>
    refusals.push(await refused(ask(sender, choosy, { note: 'Hi' }), 'not_taking_requests'));

  await choosy.patch('/me', { whoCanAsk: 'nobody' });
  await expectRefusal(woman);
  await choosy.patch('/me', { whoCanAsk: 'women' });
  await expectRefusal(man);
  await ask(woman, choosy);

  await choosy.patch('/me', { whoCanAsk: 'shared_half_day' });
  await markDays(choosy, { 1: 'am' });
  await markDays(man, { 1: 'pm' });
  await expectRefusal(man);
  assert.equal(await leftToday(man), 5);
  await markDays(man, { 1: 'all' });
  await ask(man, choosy);

  assert.equal(new Set(refusals.map(({ message }) => message)).size, 1);
  await refused(man.patch('/me', { whoCanAsk: 'women' }), 'invalid');
});

test('paid riders have an hourly limit against spam', async () => {
  const { rates } = server.world;
  const usual = rates.requests;
  rates.requests = { max: 2, per: HOUR };
  try {
    const [ana, ...others] = await server.newRiders(4, { pro: true });
    for (const rider of others.slice(0, 2)) await ask(ana, rider);
    assert.ok((await refused(ask(ana, others[2]), 'too_soon')).retryAfter > 3000);
    server.clock.advance(HOUR);
    await ask(ana, others[2]);
  } finally {
    rates.requests = usual;
  }
});

test('a block takes a request off every list, and unblocking does not bring it back', async () => {
  const [ana, ben] = await server.newRiders(2);
  const phone = await ana.connect();
  const { id } = await ask(ana, ben);
  await ben.put(`/blocks/${ana.id}`);
  await refused(ask(ana, ben), 'not_found');
  await refused(ben.post(`/requests/${id}/accept`), 'not_found');

  await ben.delete(`/blocks/${ana.id}`);
  const boxes = [box(ben, 'incoming'), box(ana, 'outgoing'), box(ana, 'closed')];
  assert.deepEqual(await Promise.all(boxes), [[], [], []]);
  await refused(ben.post(`/requests/${id}/accept`), 'not_pending');
  await phone.flush();
  assert.deepEqual(phone.received('request:update'), [{ id, state: 'pending', fromId: ana.id }]);
});

test('after an ended connection the other rider waits 14 days, and a new yes reopens the same chat', async () => {
  const [ana, ben] = await server.newRiders(2);
  const chatId = await connectRiders(ana, ben);
  server.clock.advance(3 * DAY);
  await ben.post(`/chats/${chatId}/end`);

  server.clock.advance(14 * DAY - MINUTE);
  await refused(ask(ana, ben), 'ask_later');
  assert.equal((await ben.get(`/riders/${ana.id}`)).askAgainAt, null);
  server.clock.advance(MINUTE);
  assert.equal(await connectRiders(ana, ben), chatId);
  assert.equal((await ana.get(`/chats/${chatId}`)).open, true);
});

test('a half-day that is over at its resort cannot be proposed', async () => {
  const [ana, ben] = await server.newRiders(2);
  const ride = { resortId: 'zermatt', date: '2027-02-10', slot: 'am' };
  server.clock.advance(2 * HOUR);

  const { fields } = await refused(ask(ana, ben, { ride }), 'invalid');
  assert.match(fields['ride.slot'], /already over/);
  assert.equal((await ask(ana, ben, { ride: { ...ride, slot: 'pm' } })).state, 'pending');
});

test('a sender who never heard the answer recalls the request by its clientId', async () => {
  const [ana, ben] = await server.newRiders(2);
  const recall = (rider) => rider.post('/requests/recall', { clientId: 'unanswered' });
  await refused(recall(ana), 'not_found');
  await ask(ana, ben, { clientId: 'unanswered' });
  await refused(recall(ben), 'not_found');

  await recall(ana);
  await recall(ana);
  assert.deepEqual(await box(ben, 'incoming'), []);
});

test('"not accepted" goes once the pair has a later request', async () => {
  const [ana, ben] = await server.newRiders(2);
  await ben.post(`/requests/${(await ask(ana, ben)).id}/decline`);
  assert.equal((await box(ana, 'closed')).length, 1);

  await connectRiders(ben, ana);
  assert.deepEqual(await box(ana, 'closed'), []);
});
