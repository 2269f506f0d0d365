import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MINUTE } from '../../rules/index.js';
import { sendMessage } from '../controllers/chats/delivery.js';
import { refused } from './support/client.js';
import { allPages, connectRiders } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

async function twoInAChat() {
  const [ana, ben] = await server.newRiders(2);
  const chatId = await connectRiders(ana, ben);
  return { ana, ben, chatId, anaPhone: await ana.connect(), benPhone: await ben.connect() };
}

const history = async (rider, chatId, query = '') =>
  (await rider.get(`/chats/${chatId}/messages?${query}`)).items;
const seqsOf = (messages) => messages.map(({ seq }) => seq);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

test('a message is stored, numbered, and delivered to both riders and to nobody else', async () => {
  const { ana, ben, chatId, anaPhone, benPhone } = await twoInAChat();
  const stranger = await server.newRider();
  const strangerPhone = await stranger.connect();

  const message = await anaPhone.say(chatId, '  At the lift\r\nnow ', 'first');
  const { seq, clientId, sender, text } = message;
  assert.deepEqual(
    { seq, clientId, sender, text },
    {
      seq: 1,
      clientId: 'first',
      sender: { id: ana.id, displayName: ana.displayName },
      text: 'At the lift\nnow',
    },
  );
  assert.deepEqual(await benPhone.next('message:new'), message);
  assert.deepEqual(await anaPhone.next('message:new'), message);
  assert.deepEqual(await history(ben, chatId), [message]);

  await refused(strangerPhone.say(chatId, 'Hi'), 'not_found');
  await refused(history(stranger, chatId), 'not_found');
  assert.deepEqual(strangerPhone.events, []);
});

test('a retry is one message, and the same text on purpose is two', async () => {
  const { ben, chatId, anaPhone, benPhone } = await twoInAChat();
  const tries = await Promise.all(range(1, 5).map(() => anaPhone.say(chatId, 'Ready?', 'same')));
  tries.push(await anaPhone.say(chatId, 'Ready?', 'same'));
  assert.equal(new Set(tries.map((message) => JSON.stringify(message))).size, 1);

  await anaPhone.say(chatId, 'Ready?', 'other');
  await benPhone.say(chatId, 'Yes', 'same');
  assert.deepEqual(seqsOf(await history(ben, chatId)), [1, 2, 3]);
  assert.deepEqual(seqsOf(benPhone.received('message:new')), [1, 2, 3]);
});

test('text stays text, up to 2,000 characters', async () => {
  const { ben, chatId, anaPhone } = await twoInAChat();
  const texts = ['<b>hi</b>', '=1+1', '{"$ne":null}', '(a+)+$', '$text', '🏂'.repeat(2000)];
  for (const text of texts) await anaPhone.say(chatId, text);
  for (const text of [
    '',
    ' \n',
    '\u200b',
    'a'.repeat(2001),
    `a${'\u0301'.repeat(20_000)}`,
    { $ne: null },
  ]) {
    assert.ok((await refused(anaPhone.say(chatId, text), 'invalid')).fields.text);
  }
  assert.deepEqual(
    (await history(ben, chatId)).map(({ text }) => text),
    texts,
  );
});

test('history pages both ways without a repeat or a gap', async () => {
  const { ben, chatId, anaPhone, benPhone } = await twoInAChat();
  await Promise.all(range(1, 75).map((n) => (n % 2 ? anaPhone : benPhone).say(chatId, `${n}`)));

  assert.deepEqual(seqsOf(await history(ben, chatId)), range(46, 75));
  assert.deepEqual(seqsOf(await history(ben, chatId, 'before=46&limit=5')), range(41, 45));
  assert.deepEqual(seqsOf(await allPages(ben, `/chats/${chatId}/messages?after=3`)), range(4, 75));
  assert.deepEqual(seqsOf(await allPages(ben, `/chats/${chatId}/messages`)), [
    ...range(46, 75),
    ...range(16, 45),
    ...range(1, 15),
  ]);
});

test('the read position only moves forward, and reaches my other devices only', async () => {
  const { ben, chatId, anaPhone, benPhone } = await twoInAChat();
  for (const phone of [anaPhone, anaPhone, benPhone, anaPhone]) await phone.say(chatId, 'Hi');
  const unread = async () => (await ben.get('/chats')).items[0].unread;
  const read = (seq) => ben.post(`/chats/${chatId}/read`, { seq });

  assert.deepEqual([await unread(), (await ben.get('/me/badges')).chats], [3, 3]);
  assert.deepEqual(await read(2), { chatId, seq: 2, unread: 1 });
  assert.deepEqual(await read(1), { chatId, seq: 2, unread: 1 });
  assert.deepEqual(await read(99), { chatId, seq: 4, unread: 0 });
  await anaPhone.say(chatId, 'One more');
  assert.equal(await unread(), 1);

  await benPhone.next('chat:read', ({ seq }) => seq === 4);
  assert.deepEqual(anaPhone.received('chat:read'), []);
});

test('the chat list has the latest first, over pages', async () => {
  const [ana, ...others] = await server.newRiders(6);
  const chatIds = [];
  for (const rider of others) chatIds.push(await connectRiders(rider, ana));
  await (await others[1].connect()).say(chatIds[1], 'Back on top');

  const chats = await allPages(ana, '/chats?limit=2');
  assert.deepEqual(
    chats.map(({ id }) => chatIds.indexOf(id)),
    [1, 4, 3, 2, 0],
  );
  assert.deepEqual(
    chats.slice(0, 2).map(({ lastMessage }) => lastMessage?.text),
    ['Back on top', undefined],
  );
});

test('a block freezes the chat on open sockets, until both riders have unblocked', async () => {
  const { ana, ben, chatId, anaPhone, benPhone } = await twoInAChat();
  await anaPhone.say(chatId, 'Before');
  await ben.put(`/blocks/${ana.id}`);
  await ana.put(`/blocks/${ben.id}`);
  await ben.delete(`/blocks/${ana.id}`);

  for (const [rider, phone] of [
    [ana, anaPhone],
    [ben, benPhone],
  ]) {
    await refused(phone.say(chatId, 'During'), 'chat_closed');
    await refused(history(rider, chatId), 'not_found');
    assert.deepEqual((await rider.get('/chats')).items, []);
    assert.equal((await rider.get('/me/badges')).chats, 0);
  }

  await ana.delete(`/blocks/${ben.id}`);
  await benPhone.say(chatId, 'After');
  assert.deepEqual(
    (await history(ana, chatId)).map(({ text }) => text),
    ['Before', 'After'],
  );
});

test('an ended connection is read-only for both', async () => {
  const { ana, ben, chatId, anaPhone, benPhone } = await twoInAChat();
  await anaPhone.say(chatId, 'Bye');
  await ben.post(`/chats/${chatId}/end`);
  await ana.post(`/chats/${chatId}/end`);

  assert.deepEqual(await anaPhone.next('chat:update'), { id: chatId });
  for (const phone of [anaPhone, benPhone]) await refused(phone.say(chatId, 'Wait'), 'chat_closed');
  const [anas, bens] = [await ana.get(`/chats/${chatId}`), await ben.get(`/chats/${chatId}`)];
  assert.deepEqual([anas.open, anas.endedByMe, bens.endedByMe], [false, false, true]);
  assert.equal((await history(ana, chatId)).length, 1);
});

test('the 61st message in a minute is told how long to wait', async () => {
  const { chatId, anaPhone } = await twoInAChat();
  await Promise.all(range(1, 60).map((n) => anaPhone.say(chatId, 'Hi', `${n}`)));
  const { retryAfter } = await refused(anaPhone.say(chatId, 'Hi', '61'), 'too_soon');
  assert.ok(retryAfter > 0 && retryAfter <= 60);
  assert.equal((await anaPhone.say(chatId, 'Hi', '60')).seq, 60);

  server.clock.advance(MINUTE);
  assert.equal((await anaPhone.say(chatId, 'Hi', '61')).seq, 61);
});

test('a chat that a dead process still holds stops no other chat', async () => {
  const [held, free] = [await twoInAChat(), await twoInAChat()];
  const session = await server.world.connection.startSession();
  session.startTransaction();
  await server.db.Chat.updateOne({ _id: held.chatId }, { $inc: { lastSeq: 1 } }, { session });

  const send = ({ ana, chatId }) =>
    sendMessage(server.world, ana.id, { chatId, clientId: 'a', text: 'Hi' });
  const [, message] = await Promise.all([refused(send(held), 'unavailable'), send(free)]);
  assert.equal(message.seq, 1);

  await session.endSession();
  assert.equal((await send(held)).seq, 1);
});
