import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { eventually, refused } from './support/client.js';
import { allPages, connectRiders, markDays, photoForm } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(() => server.stop());
const moderator = await server.signInModerator();

/** Files a report, and gives the moderator's handles on it. */
async function report(reporter, targetType, { id: targetId }, extras) {
  const filed = { targetType, targetId, reason: 'harassment', ...extras };
  const { id } = await reporter.post('/reports', filed);
  return {
    id,
    take: (action) => moderator.put(`/moderation/reports/${id}/${action}`),
    undo: (action) => moderator.delete(`/moderation/reports/${id}/${action}`),
  };
}

async function queueOn({ id }, state = 'open') {
  const reports = await allPages(moderator, `/moderation/reports?limit=2&state=${state}`);
  return reports.filter(({ accused }) => accused.id === id);
}

const textsIn = async (rider, chatId) =>
  (await rider.get(`/chats/${chatId}/messages`)).items.map(({ text }) => text);

async function eventWithGuest(host, guest, title) {
  const startsAt = new Date(+server.clock.now() + DAY);
  const details = { title, startsAt, resortId: 'zermatt', meetPoint: 'The lift', capacity: 4 };
  const event = await host.post('/events', details);
  await guest.post(`/events/${event.id}/join`);
  return event;
}

test('only a listed address gets in, and neither kind of token does the job of the other', async () => {
  const rider = await server.newRider({ email: 'moderator@example.com' });
  await refused(server.signInModerator('someone@example.com'), 'not_moderator');
  await refused(rider.get('/moderation/reports'), 'not_moderator');
  await refused(moderator.get('/me'), 'signed_out');
});

test('the queue is oldest first, with content as it was and a count of other reports', async () => {
  const [host, guest] = [await server.newRider({ displayName: 'Before' }), await server.newRider()];
  const event = await eventWithGuest(host, guest, 'A rude title');
  const filed = [
    await report(guest, 'event', event),
    await report(guest, 'user', host, { text: '<b>hi</b>' }),
    await report(guest, 'user', host),
  ];
  await host.patch(`/events/${event.id}`, { title: 'A kind title' });
  const photoIds = [(await host.post('/photos', photoForm())).id];
  await host.patch('/me', { displayName: 'After', photoIds });

  const queue = await queueOn(host);
  assert.deepEqual(
    queue.map(({ id, otherReports, evidence }) => [id, otherReports, evidence.displayName]),
    filed.map(({ id }) => [id, 2, 'Before']),
  );
  assert.equal(queue[0].evidence.title, 'A rude title');
  assert.equal(queue[1].text, '<b>hi</b>');
  assert.deepEqual(queue[1].evidence.photoIds, [host.user.photos[0].id]);
  assert.equal((await moderator.get(`/moderation/photos/${host.user.photos[0].id}`))[0], 0xff);
});

test('signing up again does not reset the count of other reports', async () => {
  const [rider, reporter] = await server.newRiders(2);
  await report(reporter, 'user', rider);
  await rider.delete('/me');
  const again = await server.newRider({ email: rider.email });
  await report(reporter, 'user', again);

  assert.equal((await queueOn(again))[0].otherReports, 1);
});

test('a dismissal and its undo are each logged once, with who did it', async () => {
  const [rider, reporter] = await server.newRiders(2);
  const { take, undo } = await report(reporter, 'user', rider);
  await Promise.all([take('dismiss'), take('dismiss')]);
  assert.deepEqual(await queueOn(rider), []);
  assert.equal((await queueOn(rider, 'dismissed')).length, 1);

  await undo('dismiss');
  const [{ log }] = await queueOn(rider);
  assert.deepEqual(
    log.map(({ action, undo, by }) => [action, undo, by]),
    [false, true].map((undone) => ['dismiss', undone, 'moderator@example.com']),
  );
  await refused(take('promote'), 'not_found');
});

test('a hidden message leaves the chat, its preview and its badge at once, and comes back', async () => {
  const [sender, reader] = await server.newRiders(2);
  const chatId = await connectRiders(sender, reader);
  const [mouth, ear] = await Promise.all([sender.connect(), reader.connect()]);
  await mouth.say(chatId, 'Hello');
  const message = await mouth.say(chatId, 'An insult');
  const [first, second] = [
    await report(reader, 'message', message),
    await report(reader, 'message', message),
  ];

  await first.take('hide');
  assert.deepEqual(await ear.next('message:removed'), { chatId, seq: 2 });
  const { lastMessage, unread } = await reader.get(`/chats/${chatId}`);
  assert.deepEqual([lastMessage.text, unread], ['Hello', 1]);

  await second.take('hide');
  await first.undo('hide');
  assert.deepEqual(await textsIn(reader, chatId), ['Hello']);
  await second.undo('hide');
  assert.deepEqual(await ear.next('message:restored'), { chatId, seq: 2 });
  assert.deepEqual(await textsIn(reader, chatId), ['Hello', 'An insult']);
});

test('a hidden event is gone for its guests, and comes back with their seats', async () => {
  const [host, guest] = await server.newRiders(2);
  const event = await eventWithGuest(host, guest, 'A rude title');
  const socket = await guest.connect();
  const { take, undo } = await report(guest, 'event', event);

  await take('hide');
  await socket.next('event:update', ({ state }) => state === 'cancelled');
  await refused(guest.get(`/events/${event.id}`), 'not_found');
  await undo('hide');
  assert.equal((await guest.get(`/events/${event.id}`)).attendees.length, 2);
});

test("a hidden event's title does not reach its guests in a notice", async () => {
  const [host, guest] = await server.newRiders(2);
  const event = await eventWithGuest(host, guest, 'A rude title');
  await host.patch(`/events/${event.id}`, { capacity: 5 });
  const { take } = await report(guest, 'event', event);
  await take('hide');
  await take('suspend');

  assert.doesNotMatch(JSON.stringify(await guest.get('/notices')), /rude/);
});

test('a hidden note leaves its request, and comes back', async () => {
  const [sender, reader] = [await server.newRider({ pro: true }), await server.newRider()];
  const request = await sender.post('/requests', { toId: reader.id, note: 'A rude note' });
  const { take, undo } = await report(reader, 'user', sender, { requestId: request.id });
  const note = async () => (await reader.get('/requests?box=incoming')).items[0].note;

  await take('hide');
  assert.equal(await note(), null);
  await undo('hide');
  assert.equal(await note(), 'A rude note');
});

test('hidden photos are not served, and each comes back once no report holds it', async () => {
  const [rider, viewer] = await server.newRiders(2);
  const [[first], second] = [rider.user.photos, await rider.post('/photos', photoForm())];
  const early = await report(viewer, 'user', rider);
  await rider.patch('/me', { photoIds: [first.id, second.id] });
  const late = await report(viewer, 'user', rider);
  const shown = async () => (await viewer.get(`/riders/${rider.id}`)).photos;

  await early.take('hide');
  await late.take('hide');
  assert.deepEqual(await shown(), []);
  await refused(server.visitor.get(first.url), 'not_found');
  await late.undo('hide');
  assert.deepEqual(await shown(), [second]);
  await early.undo('hide');
  assert.deepEqual(await shown(), [first, second]);
});

test('a suspension takes the rider out at once, tells them whom to ask, and can be undone', async () => {
  const [rider, partner] = await server.newRiders(2);
  const [date] = await markDays(rider, { 0: 'all' });
  const chatId = await connectRiders(rider, partner);
  const [own, partners] = await Promise.all([rider.connect(), partner.connect()]);
  const [first, second] = [
    await report(partner, 'user', rider),
    await report(partner, 'user', rider),
  ];
  const traces = async () => ({
    found: (await partner.get(`/find?resortId=zermatt&date=${date}`)).items.length,
    chats: (await partner.get('/chats')).items.length,
    profile: (await partner.call('GET', `/riders/${rider.id}`)).status,
    photo: (await partner.call('GET', rider.user.photos[0].url)).status,
  });

  await first.take('suspend');
  await eventually(() => own.socket.disconnected);
  assert.deepEqual(await partners.next('rider:gone'), { id: rider.id });
  assert.deepEqual(await traces(), { found: 0, chats: 0, profile: 404, photo: 404 });

  await second.take('suspend');
  await first.undo('suspend');
  const { message } = await refused(server.signIn(rider.email), 'suspended');
  assert.ok(message.includes((await partner.get('/about')).contactEmail));

  await second.undo('suspend');
  assert.deepEqual(await traces(), { found: 1, chats: 1, profile: 200, photo: 200 });
  await refused(rider.get('/me'), 'signed_out');
  const back = await (await server.signIn(rider.email)).connect();
  assert.equal((await back.say(chatId, 'Sorry')).seq, 1);
});

test("the page's colours are the app's", async () => {
  const read = (path) => readFile(new URL(path, import.meta.url), 'utf8');
  const { light, dark } = JSON.parse(await read('../../mobile/src/theme/palette.json'));
  const declared = [...(await read('../moderator/colours.css')).matchAll(/--(\w+): (.*);/g)];

  assert.ok(declared.length > 0);
  for (const [, name, value] of declared) {
    assert.equal(value, `light-dark(${light[name]}, ${dark[name]})`.toLowerCase(), name);
  }
  for (const sheet of ['page.css', 'report.css']) {
    const rules = await read(`../moderator/${sheet}`);
    assert.doesNotMatch(rules, /:.*(#[0-9a-f]{3,8}\b|rgba?\()/i, sheet);
    for (const [, name] of rules.matchAll(/var\(--(\w+)\)/g)) {
      assert.ok(
        declared.some(([, known]) => known === name),
        name,
      );
    }
  }
});
