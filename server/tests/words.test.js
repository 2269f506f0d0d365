import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { EVENT, ROOM } from './support/accessScene.js';
import { refused } from './support/client.js';
import { connectRiders } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);
const moderator = await server.signInModerator();

const flagsOn = async ({ id }) => (await moderator.get(`/moderation/reports?riderId=${id}`)).items;

test('a name that is invisible, an advert or a pretence is refused with the reason', async () => {
  const rider = await server.newRider();
  const reasons = {
    '\uffa0\uffa0': /letter/,
    '\u2062\u2063': /letter/,
    'Deleted  User': /taken for/,
    'Ｓki Buddy Team': /taken for/,
    'Mod\u200derátor': /taken for/,
    't.me/deals': /link/,
    'Ana @deals': /handle/,
    'Ana 079 123 45 67': /phone/,
  };
  for (const [displayName, reason] of Object.entries(reasons)) {
    assert.match((await refused(rider.patch('/me', { displayName }), 'invalid')).message, reason);
    assert.match((await refused(server.newRider({ displayName }), 'invalid')).message, reason);
  }
  for (const displayName of ['Anushka', 'Dikshit', 'נועה לוי', 'J.P. Auclair', '小林', 'Zoë 🎿']) {
    assert.equal((await rider.patch('/me', { displayName })).displayName, displayName);
  }
});

test('a stored name that breaks the rule stays, and stops no save', async () => {
  const rider = await server.newRider();
  await server.db.User.updateOne({ _id: rider.id }, { displayName: 't.me/deals' });
  assert.equal(
    (await rider.patch('/me', { displayName: 't.me/deals', experience: 3 })).experience,
    3,
  );
});

test('the word filter flags and folds, refuses nothing, and leaves direct messages alone', async () => {
  const [rider, reader] = await server.newRiders(2, { pro: true });
  const { chatId: roomId } = await rider.post('/rooms/join', ROOM);
  const socket = await rider.connect();
  const chatId = await connectRiders(rider, reader, { note: 'Fuck the groomers' });
  await rider.post('/events', { ...EVENT, title: 'Laps at Kiso Fukushima' });

  assert.equal((await socket.say(roomId, 'Shit snow')).folded, true);
  assert.equal((await socket.say(roomId, 'Good snow')).folded, undefined);
  await socket.say(chatId, 'Shit snow');
  assert.deepEqual(
    (await reader.get(`/chats/${chatId}/messages`)).items.map(({ folded }) => folded),
    [true, undefined],
  );
  assert.deepEqual((await flagsOn(rider)).map(({ content }) => content).sort(), [
    'event',
    'message',
    'note',
  ]);
});

test('a room refuses links on a first day, and a long text a third time in ten minutes', async () => {
  const rider = await server.newRider();
  const { chatId } = await rider.post('/rooms/join', ROOM);
  const { say } = await rider.connect();
  const advert = 'Cheap lift passes for sale, just ask me';

  await refused(say(chatId, 'See example.com'), 'invalid');
  for (const text of [advert, 'ok', 'ok', 'ok', advert]) await say(chatId, text);
  await refused(say(chatId, advert.toUpperCase()), 'invalid');
  server.clock.advance(DAY);
  await say(chatId, advert);
  assert.equal((await say(chatId, 'See example.com')).text, 'See example.com');
});
