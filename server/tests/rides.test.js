import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import ICAL from 'ical.js';

import { DAY, HOUR, shiftDay } from '../../rules/index.js';
import { refused } from './support/client.js';
import { outcomesOf } from './support/nearby.js';
import { connectRiders, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);
beforeEach(() => server.clock.set('2027-02-10T09:00:00Z'));

const linesIn = async (rider, chatId) =>
  (await rider.get(`/chats/${chatId}/messages`)).items.map(({ text }) => text);
const ridesOf = async (rider) => (await rider.get('/me/rides')).items;

async function twoWithARide() {
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map((displayName) => server.newRider({ displayName })),
  );
  await markDays(ana, { 2: 'all' });
  const dates = await markDays(ben, { 2: 'am' });
  const ride = { resortId: 'zermatt', date: dates[2], slot: 'am' };
  const chatId = await connectRiders(ana, ben, { ride });
  const planFor = async (rider) => (await rider.get(`/chats/${chatId}`)).plan;
  return { ana, ben, ride, dates, chatId, planFor, path: `/chats/${chatId}/plan` };
}

test('the accepted ride is the first plan, already confirmed', async () => {
  const { ana, ride, planFor } = await twoWithARide();
  const { resortId, date, slot, confirmed, notFreeIds } = await planFor(ana);
  assert.deepEqual({ resortId, date, slot }, ride);
  assert.deepEqual([confirmed, notFreeIds], [true, []]);
});

test('a change waits for the other rider, who confirms only what they were shown', async () => {
  const { ana, ben, ride, planFor, path } = await twoWithARide();
  const shown = await ana.put(path, { ...ride, time: '09:00', meetPoint: ' Sunnegga  lift ' });
  assert.deepEqual([shown.confirmed, shown.meetPoint], [false, 'Sunnegga lift']);
  assert.equal((await ben.get('/chats')).items[0].planAwaitsMe, true);
  await refused(ana.post(`${path}/confirm`, { version: shown.version }), 'invalid');

  const later = { ...ride, time: '10:30' };
  const { version } = await ana.put(path, later);
  await refused(ben.post(`${path}/confirm`, { version: shown.version }), 'plan_changed');
  await ben.post(`${path}/confirm`, { version });
  await ana.put(path, later);
  assert.equal((await planFor(ana)).confirmed, true, 'a repeated call undoes nothing');

  await ben.delete(path);
  assert.equal(await planFor(ana), null);
});

test('the plan says who has cleared its half-day, and both riders are told to look', async () => {
  const { ana, ben, chatId, planFor } = await twoWithARide();
  const phone = await ana.connect();

  await markDays(ben, { 2: 'pm' });
  assert.deepEqual(await phone.next('chat:update'), { id: chatId });
  assert.deepEqual((await planFor(ana)).notFreeIds, [ben.id]);
  await markDays(ben, { 2: 'all' });
  await markDays(ana, { 2: null });
  assert.deepEqual((await planFor(ben)).notFreeIds, [ana.id]);
});

test('riding again costs no request, and a closed chat takes no plan', async () => {
  const { ana, ben, ride, dates, chatId, path } = await twoWithARide();
  server.clock.advance(3 * DAY);
  const { plan, lastRide } = await ana.get(`/chats/${chatId}`);
  assert.deepEqual([plan, lastRide.date], [null, ride.date]);
  await refused(ana.put(path, ride), 'invalid');

  const again = { ...ride, date: dates[9] };
  assert.equal((await ana.put(path, again)).date, again.date);
  assert.equal((await ana.get('/requests')).leftToday, 5);
  await ben.post(`/chats/${chatId}/end`);
  await refused(ana.put(path, { ...again, meetPoint: 'Let me back in' }), 'chat_closed');
});

test('a pair has a ride for each date, and each step is one unread line however often it is sent', async () => {
  const { ana, ben, ride, dates, chatId, path } = await twoWithARide();
  const twice = async (call) => (await Promise.all([call(), call()]))[0];
  const saturday = { ...ride, date: dates[3], time: '09:30', meetPoint: 'Sunnegga' };
  const { id } = await twice(() => ben.put(path, saturday));
  await twice(() => ben.put(path, { ...saturday, time: '10:00' }));
  const moved = await twice(() =>
    ben.put(path, { ...saturday, date: dates[4], meetPoint: 'Furi', movedFrom: dates[3] }),
  );
  await twice(() => ana.post(`${path}/confirm`, { version: moved.version }));
  await twice(() => ben.put(`${path}/wearing`, { date: dates[4], wearing: 'Red jacket' }));
  await refused(ben.put(path, { ...ride, movedFrom: dates[4] }), 'invalid');
  await twice(() => ben.delete(`${path}?date=${ride.date}`));

  assert.deepEqual(await linesIn(ana, chatId), [
    'Ben confirmed Friday 12 February, morning, at Zermatt.',
    'Ben proposed Saturday 13 February, 9:30, at Zermatt. Meeting point: Sunnegga',
    'Ben moved Saturday 13 February from 9:30 to 10:00, at Zermatt.',
    'Ben moved the ride from Saturday 13 February, 10:00 to Sunday 14 February, 9:30, at Zermatt. Meeting point: Furi (was Sunnegga)',
    'Ana confirmed Sunday 14 February, 9:30, at Zermatt.',
    'Ben will wear on Sunday 14 February: Red jacket',
    'Ben called off Friday 12 February, morning, at Zermatt.',
  ]);
  assert.equal((await ana.get('/me/badges')).chats, 6);
  const [left, ...more] = await ridesOf(ana);
  assert.deepEqual(
    [left.id, left.confirmed, left.wearing.theirs, more],
    [id, true, 'Red jacket', []],
  );
});

test('of two riders who change what they saw at once, one is told to look again', async () => {
  const { ana, ben, ride, planFor, path } = await twoWithARide();
  const { id, version } = await planFor(ana);
  const changes = [ana, ben].map((rider, n) =>
    rider.put(path, { ...ride, time: `0${8 + n}:00`, version }),
  );
  assert.deepEqual(await outcomesOf(changes), { done: 1, plan_changed: 1 });

  const callOff = () => ana.delete(`${path}?rideId=${id}`);
  await callOff();
  await ben.put(path, ride);
  await callOff();
  assert.equal((await ridesOf(ana)).length, 1, 'a late repeat leaves the new ride alone');
});

test('a time fits its half-day and is still to come, and a ride lasts three hours at least', async () => {
  const { ana, ben, ride, dates, path } = await twoWithARide();
  const today = { ...ride, date: dates[0] };
  for (const wrong of [
    { ...ride, slot: 'pm', time: '08:00' },
    { ...ride, time: '12:00' },
    { ...today, time: '09:00' },
  ]) {
    assert.ok((await refused(ana.put(path, wrong), 'invalid')).fields.time);
  }

  await ana.put(path, { ...today, time: '11:00' });
  const awaitsBen = async () => (await ben.get('/chats')).items[0].planAwaitsMe;
  server.clock.set('2027-02-10T12:59:00Z');
  assert.equal(await awaitsBen(), true);
  server.clock.set('2027-02-10T13:00:00Z');
  assert.equal(await awaitsBen(), false);
});

test('a trip five weeks ahead takes a request’s ride, after its note, and 30 rides in all', async () => {
  const [ana, ben] = await server.newRiders(2, { pro: true });
  const ride = { resortId: 'vail', date: '2027-03-20', slot: 'all' };
  await refused(ana.post('/requests', { toId: ben.id, ride }), 'invalid');
  await ben.post('/trips', { resortId: 'vail', startDate: ride.date, endDate: '2027-04-30' });
  const chatId = await connectRiders(ana, ben, { ride, note: 'Back bowls?' });
  assert.equal((await linesIn(ben, chatId))[0], 'Back bowls?');

  const propose = (days) =>
    ana.put(`/chats/${chatId}/plan`, { ...ride, date: shiftDay(ride.date, days) });
  for (let days = 1; days < 30; days += 1) await propose(days);
  await refused(propose(30), 'too_many_rides');
});

test('accepting a request whose ride is over opens the chat without one', async () => {
  const [ana, ben] = await server.newRiders(2);
  const ride = { resortId: 'zermatt', date: '2027-02-10', slot: 'am' };
  const { id } = await ana.post('/requests', { toId: ben.id, ride });
  assert.deepEqual((await ben.get(`/riders/${ana.id}`)).standing.ride, ride);
  server.clock.advance(3 * HOUR);

  const { chatId } = await ben.post(`/requests/${id}/accept`);
  assert.deepEqual([await ridesOf(ana), await linesIn(ana, chatId)], [[], []]);
});

test('after a block, a suspension or a deletion the other rider gets the same words', async () => {
  const endings = [
    ({ ana, ben }) => ben.put(`/blocks/${ana.id}`),
    ({ ben }) => ben.delete('/me'),
    ({ ana, ben, path }) => ben.delete(path).then(() => ben.put(`/blocks/${ana.id}`)),
    async ({ ben }) => {
      const report = { targetType: 'user', targetId: ben.id, reason: 'no_show' };
      const { id } = await (await server.newRider()).post('/reports', report);
      await (await server.signInModerator()).put(`/moderation/reports/${id}/suspend`);
    },
  ];
  for (const end of endings) {
    const pair = await twoWithARide();
    await end(pair);
    const news = (await pair.ana.get('/notices')).items.map(({ id, createdAt, ...rest }) => rest);
    const text = 'Your ride on Friday 12 February, morning, at Zermatt is off.';
    assert.deepEqual(news, [{ kind: 'ride_off', text, path: null, read: false }]);
    assert.deepEqual(await ridesOf(pair.ana), []);
  }
});

test('the calendar file has the true instant, one UID through a move, and a rising SEQUENCE', async () => {
  const { ana, ride, dates, path } = await twoWithARide();
  const read = async (date) =>
    new ICAL.Event(
      ICAL.Component.fromString(
        String(await ana.get(`${path}.ics?date=${date}`)),
      ).getFirstSubcomponent('vevent'),
    );
  const first = await read(ride.date);
  const [whistler] = (await ana.get('/resorts?q=whistler')).items;
  const meetPoint = 'Gondola; left, \\ END:VEVENT';
  await ana.put(path, {
    ...ride,
    resortId: whistler.id,
    date: dates[5],
    time: '09:30',
    meetPoint,
    movedFrom: ride.date,
  });

  const moved = await read(dates[5]);
  assert.equal(moved.startDate.toJSDate().toISOString(), '2027-02-15T16:30:00.000Z');
  assert.deepEqual([moved.uid, moved.sequence], [first.uid, first.sequence + 1]);
  assert.deepEqual(
    [moved.summary, moved.location],
    ['Ride with Ben', `${meetPoint}, ${whistler.name}`],
  );
});
