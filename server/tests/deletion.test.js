import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { eventually, refused } from './support/client.js';
import { connectRiders, markDays, photoForm } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
beforeEach(() => server.clock.set('2027-02-10T09:00:00Z'));
after(() => server.stop());

const ROOM = { type: 'resort', refId: 'zermatt' };

const report = (reporter, { id }) =>
  reporter.post('/reports', { targetType: 'user', targetId: id, reason: 'spam' });

const deleteAndReturn = async (rider) => {
  await rider.delete('/me');
  return server.newRider({ email: rider.email });
};

async function collectionsHolding(...texts) {
  await server.settled();
  return Object.entries(await server.dump())
    .filter(([, json]) => texts.some((text) => json.includes(text)))
    .map(([name]) => name)
    .sort();
}

/** A rider who has used every part of the product, and a friend who was there for all of it. */
async function busyRider(displayName) {
  const rider = await server.newRider({ displayName, birthDate: '1987-11-23', pro: true });
  const [friend, asked] = await server.newRiders(2);
  await markDays(rider, { 1: 'all' });
  await markDays(rider, { 2: 'am' }, 'verbier');
  await rider.post('/trips', {
    resortId: 'verbier',
    startDate: '2027-03-01',
    endDate: '2027-03-05',
  });
  await rider.patch('/me', { visibility: 'live', alertsOn: true });
  await rider.put('/me/location', { lat: 46.02, lng: 7.75 });
  const loosePhoto = await rider.post('/photos', photoForm());
  await rider.post('/requests', { toId: asked.id, note: `Hello, I am ${displayName}` });

  const chatId = await connectRiders(rider, friend);
  const [{ chatId: roomId }] = await Promise.all(
    [rider, friend].map((member) => member.post('/rooms/join', ROOM)),
  );
  const socket = await rider.connect();
  await socket.say(chatId, 'See you at the lift');
  await socket.say(roomId, 'Anyone out today?');

  const event = await rider.post('/events', {
    title: `Powder with ${displayName}`,
    resortId: 'zermatt',
    meetPoint: `At ${displayName}'s chalet`,
    startsAt: '2027-02-12T08:00:00Z',
    capacity: 4,
  });
  await friend.post(`/events/${event.id}/join`);
  await rider.patch(`/events/${event.id}`, { capacity: 5 });
  await report(friend, rider);
  await report(rider, asked);
  const photos = [...rider.user.photos, loosePhoto];
  return { rider, friend, asked, socket, chatId, roomId, event, photos };
}

test('no collection keeps the address, and the name stays only as evidence, for under 30 days', async () => {
  const { rider } = await busyRider('Quirinella');
  assert.deepEqual(await collectionsHolding(rider.email), ['sessions', 'users']);
  await rider.delete('/me');

  assert.deepEqual(await collectionsHolding(rider.email, '1987-11-23'), []);
  assert.deepEqual(await collectionsHolding('Quirinella'), ['reports', 'requests']);
  for (const model of ['Availability', 'Trip', 'Entitlement']) {
    assert.equal(await server.db[model].countDocuments({ userId: rider.id }), 0, model);
  }
  assert.equal(await server.db.Location.findById(rider.id), null);

  server.clock.advance(29 * DAY);
  await server.runJobs();
  assert.deepEqual(await collectionsHolding('Quirinella'), []);
  assert.doesNotMatch(server.logs.join(), RegExp(`Quirinella|${rider.email}`));
});

test('the rider is signed out and gone from view at once, and their photos from the store', async () => {
  const { rider, friend, asked, socket, event, photos } = await busyRider('Vanishing Val');
  await rider.delete('/me');

  await eventually(() => socket.socket.disconnected);
  await refused(rider.get('/me'), 'signed_out');
  await refused(friend.get(`/riders/${rider.id}`), 'not_found');
  for (const path of ['/find?resortId=zermatt&date=2027-02-11', '/map', '/events', '/me/events']) {
    assert.doesNotMatch(JSON.stringify(await friend.get(path)), /Vanishing Val/, path);
  }
  assert.deepEqual((await asked.get('/requests?box=incoming')).items, []);
  assert.equal((await server.db.Event.findById(event.id)).state, 'cancelled');
  for (const { id, url } of photos) {
    await refused(server.visitor.get(url), 'not_found');
    await assert.rejects(server.world.photoFiles.read(id, 'small'));
  }
});

test('messages stay, from "Deleted user", in a chat that is closed', async () => {
  const { rider, friend, chatId, roomId } = await busyRider('Chatty Chas');
  const roomMate = await server.newRider();
  await roomMate.post('/rooms/join', ROOM);
  const sockets = await Promise.all([friend.connect(), roomMate.connect()]);
  await rider.delete('/me');

  for (const id of [chatId, roomId]) {
    const { items } = await friend.get(`/chats/${id}/messages`);
    assert.deepEqual(items.at(-1).sender, { id: rider.id, displayName: 'Deleted user' });
  }
  const { title, open } = await friend.get(`/chats/${chatId}`);
  assert.deepEqual([title, open], ['Deleted user', false]);
  await refused(sockets[0].say(chatId, 'Hello?'), 'chat_closed');

  // An open app holds the name in its cache until it is told.
  for (const socket of sockets) {
    await socket.flush();
    assert.deepEqual(socket.received('rider:gone')[0], { id: rider.id });
  }
});

test('signing up again, even twice, sheds neither a block nor the used trial', async () => {
  const [first, blocker] = [await server.newRider({ pro: true }), await server.newRider()];
  await blocker.put(`/blocks/${first.id}`);
  const third = await deleteAndReturn(await deleteAndReturn(first));

  assert.deepEqual([third.user.tier, third.user.trialUsed], ['free', true]);
  await refused(third.get(`/riders/${blocker.id}`), 'not_found');
  await refused(blocker.get(`/riders/${third.id}`), 'not_found');
  await refused(third.post('/requests', { toId: blocker.id }), 'not_found');

  const [blocked] = (await blocker.get('/blocks')).items;
  await blocker.delete(`/blocks/${blocked.id}`);
  assert.equal((await third.get(`/riders/${blocker.id}`)).id, blocker.id);
});

test('deleting before the moderator acts is no escape from a suspension', async () => {
  const [gone, returned, reporter] = await server.newRiders(3);
  const reports = [await report(reporter, gone), await report(reporter, returned)];
  await gone.delete('/me');
  const again = await deleteAndReturn(returned);
  const moderator = await server.signInModerator();
  for (const { id } of reports) await moderator.put(`/moderation/reports/${id}/suspend`);

  await refused(again.get('/me'), 'signed_out');
  for (const { email } of [gone, returned]) await refused(server.signIn(email), 'suspended');
});

test('such a suspension can still be undone once the evidence has gone', async () => {
  const [rider, reporter] = await server.newRiders(2);
  const { id } = await report(reporter, rider);
  const again = await deleteAndReturn(rider);
  const moderator = await server.signInModerator();
  await moderator.put(`/moderation/reports/${id}/suspend`);
  server.clock.advance(31 * DAY);
  await server.runJobs();

  assert.deepEqual(await collectionsHolding(`"${rider.displayName}"`), []);
  await moderator.delete(`/moderation/reports/${id}/suspend`);
  assert.equal((await server.signIn(rider.email)).id, again.id);
});

test('after a year nothing is left of the account', async () => {
  const [rider, blocker] = [await server.newRider({ pro: true }), await server.newRider()];
  await blocker.put(`/blocks/${rider.id}`);
  await rider.delete('/me');
  server.clock.advance(365 * DAY);
  await server.runJobs();

  assert.deepEqual(await collectionsHolding(rider.accountId), []);
  const { user } = await server.newRider({ email: rider.email });
  assert.equal(user.trialUsed, false);
});
