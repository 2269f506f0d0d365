import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { EVENT, TRIP } from './support/accessScene.js';
import { markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

test('a rider who is shut out finds her only while they have a request or a chat', async () => {
  const [her, host] = await server.newRiders(2, { gender: 'woman', whoCanAsk: 'women' });
  const him = await server.newRider({ pro: true });
  const [, date] = await markDays(her, { 1: 'am' });
  await markDays(him, { 1: 'am' });
  await her.post('/trips', TRIP);
  await her.patch('/me', { visibility: 'fixed', fixedPlaceId: 'zermatt' });
  const [trip, event] = [await him.post('/trips', TRIP), await host.post('/events', EVENT)];
  await her.post(`/events/${event.id}/join`);

  async function traces() {
    const paths = [
      `/find?date=${date}`,
      '/map',
      '/map/clusters',
      `/trips/${trip.id}/riders`,
      `/events/${event.id}`,
    ];
    const lists = await Promise.all(paths.map((path) => him.get(path)));
    const { calendar, sharedTrips, commonGround } = await him.get(`/riders/${her.id}`);
    return new Set([
      ...lists.map((list) => JSON.stringify(list).includes(her.id)),
      ...[calendar, sharedTrips, commonGround.dates].map((days) => days.length > 0),
      (await him.get('/find/days')).days[1].riders > 0,
    ]);
  }
  assert.deepEqual(await traces(), new Set([false]));
  assert.deepEqual((await him.get(`/riders/${her.id}`)).standing, { state: 'none', closed: true });

  const request = await her.post('/requests', { toId: him.id });
  assert.deepEqual(await traces(), new Set([true]));
  const { chatId } = await him.post(`/requests/${request.id}/accept`);
  assert.deepEqual(await traces(), new Set([true]));
  await her.post(`/chats/${chatId}/end`);
  assert.deepEqual(await traces(), new Set([false]));
  assert.equal((await him.post(`/events/${event.id}/join`)).attendees.length, 3);
});

test('a "Not accepted" row tells nothing of the days of a rider who has since shut me out', async () => {
  const [sender, rider] = await server.newRiders(2, { homeResortId: 'vail' });
  for (const each of [sender, rider]) await markDays(each, { 2: 'all' });
  await rider.post(`/requests/${(await sender.post('/requests', { toId: rider.id })).id}/decline`);
  await rider.patch('/me', { whoCanAsk: 'nobody' });
  assert.deepEqual((await sender.get('/requests?box=closed')).items[0].commonGround.dates, []);
});

test('Find says who can be seen but not asked', async () => {
  const [viewer, rider] = await server.newRiders(2, {
    homeResortId: 'niseko',
    whoCanAsk: 'shared_half_day',
  });
  const [, date] = await markDays(rider, { 1: 'am' });
  const isClosed = async () => (await viewer.get(`/find?date=${date}`)).items[0].standing.closed;
  assert.equal(await isClosed(), true);
  await markDays(viewer, { 1: 'all' });
  assert.equal(await isClosed(), undefined);
});
