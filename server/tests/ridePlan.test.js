import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { refused } from './support/client.js';
import { connectRiders, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

async function twoWithARide() {
  const [ana, ben] = await server.newRiders(2);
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
  const { ana, ben, ride, dates, chatId, planFor, path } = await twoWithARide();
  server.clock.advance(3 * DAY);
  assert.equal((await planFor(ana)).past, true);
  await refused(ana.put(path, ride), 'invalid');

  const again = { ...ride, date: dates[9] };
  assert.equal((await ana.put(path, again)).past, false);
  assert.equal((await ana.get('/requests')).leftToday, 5);
  await ben.post(`/chats/${chatId}/end`);
  await refused(ana.put(path, { ...again, meetPoint: 'Let me back in' }), 'chat_closed');
});
