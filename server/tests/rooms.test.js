import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LIMITS } from '../../rules/index.js';
import { refused } from './support/client.js';
import { outcomesOf } from './support/nearby.js';
import { allPages } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

const join = async (rider, refId, type = 'resort') =>
  (await rider.post('/rooms/join', { type, refId })).chatId;

/** Riders who were connected before they joined the resort's room. */
async function inRoom(count, resortId) {
  const riders = await Promise.all(
    (await server.newRiders(count)).map(async (rider) => ({
      ...rider,
      phone: await rider.connect(),
    })),
  );
  const chatIds = await Promise.all(riders.map((rider) => join(rider, resortId)));
  assert.equal(new Set(chatIds).size, 1);
  return { riders, chatId: chatIds[0] };
}

const textsOf = (messages) => messages.map(({ text }) => text);
const history = async (rider, chatId, query = '') =>
  textsOf((await rider.get(`/chats/${chatId}/messages?${query}`)).items);

async function heardBy({ phone }) {
  await phone.flush();
  return textsOf(phone.received('message:new'));
}

async function rowOf(rider) {
  const [{ lastMessage, unread }] = (await rider.get('/chats')).items;
  return { preview: lastMessage?.text, unread };
}

test('rooms are joined by choice: home, trips and passes are only suggested', async () => {
  const rider = await server.newRider({ passIds: ['ikon'] });
  await rider.post('/trips', { resortId: 'vail', startDate: '2027-03-01', endDate: '2027-03-02' });
  const suggested = async () => (await rider.get('/rooms/suggested')).items.map((r) => r.refId);
  assert.deepEqual((await rider.get('/chats')).items, []);
  assert.deepEqual(await suggested(), ['zermatt', 'vail', 'ikon']);

  await join(rider, 'vail');
  assert.deepEqual(await suggested(), ['zermatt', 'ikon']);
  const [{ type, title }] = (await rider.get('/chats')).items;
  assert.deepEqual([type, title], ['resort', 'Vail']);
  await refused(join(rider, 'nowhere'), 'invalid');
});

test('a pass room needs that pass, and is left with it', async () => {
  const [holder, other] = await server.newRiders(2, { passIds: ['epic'] });
  await refused(join(holder, 'ikon', 'pass'), 'pass_needed');
  const [chatId] = await Promise.all([holder, other].map((rider) => join(rider, 'epic', 'pass')));
  const [phone, otherPhone] = await Promise.all([holder.connect(), other.connect()]);

  await holder.patch('/me', { passIds: [] });
  await otherPhone.say(chatId, 'Still here?');
  await refused(phone.say(chatId, 'Yes'), 'not_found');
  assert.deepEqual(await heardBy({ phone }), []);
});

test('only members read, write and hear, and a newcomer has history but nothing unread', async () => {
  const { riders, chatId } = await inRoom(3, 'verbier');
  const [ana, ben, leaver] = riders;
  await ana.phone.say(chatId, 'one');
  await leaver.post(`/chats/${chatId}/leave`);
  await ana.phone.say(chatId, 'two');

  assert.deepEqual(await heardBy(ben), ['one', 'two']);
  assert.deepEqual(await heardBy(leaver), ['one']);
  assert.deepEqual(await rowOf(ben), { preview: 'two', unread: 2 });
  assert.deepEqual(await rowOf(ana), { preview: 'two', unread: 0 });
  await refused(history(leaver, chatId), 'not_found');
  await refused(leaver.phone.say(chatId, 'three'), 'not_found');

  await join(leaver, 'verbier');
  assert.deepEqual(await history(leaver, chatId), ['one', 'two']);
  assert.equal((await rowOf(leaver)).unread, 0);
});

test('a block filters history, live delivery, previews and unread counts, both ways', async () => {
  const { riders, chatId } = await inRoom(3, 'laax');
  const [ana, ben, cat] = riders;
  await ben.phone.say(chatId, 'ben, before');
  await ana.put(`/blocks/${ben.id}`);
  await cat.phone.say(chatId, 'cat');
  await ana.phone.say(chatId, 'ana');
  assert.deepEqual(await rowOf(ben), { preview: 'cat', unread: 1 });
  await ben.phone.say(chatId, 'ben, after');
  assert.deepEqual(await rowOf(ana), { preview: 'ana', unread: 1 });

  const everything = ['ben, before', 'cat', 'ana', 'ben, after'];
  assert.deepEqual(await heardBy(ana), ['ben, before', 'cat', 'ana']);
  assert.deepEqual(await heardBy(ben), ['ben, before', 'cat', 'ben, after']);
  assert.deepEqual(await heardBy(cat), everything);
  assert.deepEqual(await history(ana, chatId), ['cat', 'ana']);
  assert.deepEqual(await history(ana, chatId, 'after=0&limit=1'), ['cat']);
  assert.deepEqual(await history(ben, chatId, 'before=4&limit=1'), ['cat']);
  assert.equal((await ana.post(`/chats/${chatId}/read`, { seq: 2 })).unread, 0);

  await ana.delete(`/blocks/${ben.id}`);
  assert.deepEqual(await history(ana, chatId), everything);
});

test('a room gives no private way to reach a rider', async () => {
  const { riders, chatId } = await inRoom(2, 'chamonix');
  const [ana, ben] = riders;
  await ana.phone.say(chatId, 'Hello all');
  assert.equal((await ben.get('/chats')).items.length, 1);
  assert.doesNotMatch(JSON.stringify(await ana.get(`/chats/${chatId}`)), new RegExp(ben.id));
  await refused(ana.phone.say(ben.id, 'Just you'), 'not_found');
  const ride = { resortId: 'zermatt', date: '2027-02-12', slot: 'am' };
  await refused(ana.put(`/chats/${chatId}/plan`, ride), 'not_found');
  await refused(ana.post(`/chats/${chatId}/end`), 'not_found');
});

test('parallel joins stop at the limit of rooms', async () => {
  const rider = await server.newRider();
  const resortIds = (await server.db.Resort.distinct('_id')).slice(0, LIMITS.rooms + 5);
  assert.deepEqual(await outcomesOf(resortIds.map((id) => join(rider, id))), {
    done: LIMITS.rooms,
    too_many_rooms: 5,
  });
  assert.equal((await allPages(rider, '/chats')).length, LIMITS.rooms);
});
