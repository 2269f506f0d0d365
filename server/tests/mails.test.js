import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { HOUR, MINUTE, SECOND } from '../../rules/index.js';
import { eventually, refused } from './support/client.js';
import { startMailingServer } from './support/mailingServer.js';
import { eventDraft } from './support/nearby.js';
import { connectRiders, markDays } from './support/riders.js';

const server = await startMailingServer({
  rates: { codesPerNetworkAddress: { max: 999, per: HOUR } },
});
const { inbox, visitor, clock } = server;
after(server.stop);
beforeEach(() => clock.set('2027-02-10T09:00:00Z'));

const RIDE = { resortId: 'zermatt', date: '2027-02-11', slot: 'am' };

/** The mails that a rider has had since the one with the sign-in code. */
async function newsFor({ email }) {
  await server.settled();
  return inbox.mailsTo(email).slice(1);
}

async function subjectsAfter(ms, rider) {
  await server.settled();
  clock.advance(ms);
  await server.runJobs();
  return (await newsFor(rider)).map(({ subject }) => subject);
}

async function anaAndBen(extras) {
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map((displayName) => server.newRider({ displayName })),
  );
  await ana.patch('/me', { mailsOn: false });
  const chatId = await connectRiders(ben, ana, extras);
  await server.settled();
  await ana.patch('/me', { mailsOn: true });
  return { ana, ben, chatId, plan: `/chats/${chatId}/plan` };
}

async function askedByStranger(rider, profile, extras) {
  const stranger = await server.newRider(profile);
  await stranger.post('/requests', { toId: rider.id, ...extras });
  return newsFor(rider);
}

test('a rider who is away is mailed about a request, without its note', async () => {
  const sender = { displayName: '<b>hi</b> =1+1', pro: true };
  const [mail, ...more] = await askedByStranger(await server.newRider(), sender, { note: 'Psst' });

  assert.deepEqual(more, []);
  assert.match(mail.text, /^<b>hi<\/b> =1\+1 would like to ride with you/);
  assert.match(mail.text, /https:\/\/ski\.example\.com\/app\/requests/);
  assert.match(mail.html, /<p>&lt;b&gt;hi&lt;\/b&gt; =1\+1 would like/);
  assert.doesNotMatch(JSON.stringify(mail), /Psst/);
  assert.equal(mail.subject, '<b>hi</b> =1+1 would like to ride with you');
});

test('the sender is mailed about an acceptance, and never about a decline', async () => {
  const [sender, willing, unwilling] = await server.newRiders(3);
  const { id } = await sender.post('/requests', { toId: unwilling.id });
  await unwilling.post(`/requests/${id}/decline`);
  assert.deepEqual(await newsFor(sender), []);

  await connectRiders(sender, willing);
  const [mail] = await newsFor(sender);
  assert.ok(mail.text.startsWith(`${willing.displayName} accepted your request`));
});

test('further requests go together after 15 minutes, but for one that was withdrawn', async () => {
  const [rider, fickle] = await server.newRiders(2);
  for (const displayName of ['One', 'Two', 'Three']) await askedByStranger(rider, { displayName });
  await fickle.post(
    `/requests/${(await fickle.post('/requests', { toId: rider.id })).id}/withdraw`,
  );

  assert.equal((await subjectsAfter(14 * MINUTE, rider)).length, 1);
  assert.deepEqual(await subjectsAfter(MINUTE, rider), [
    'One would like to ride with you',
    'Two would like to ride with you, and 1 more',
  ]);
});

test('a proposed, changed or cancelled ride or event is mailed at once, without its meeting point', async () => {
  const { ana, ben, plan } = await anaAndBen();
  const { id } = await ben.post('/events', eventDraft(server));
  await ana.post(`/events/${id}/join`);
  for (const step of [
    () => ben.put(plan, { ...RIDE, time: '09:30', meetPoint: 'Secret hut' }),
    () => ben.put(plan, { ...RIDE, time: '10:00', meetPoint: 'Secret lift' }),
    () => ben.delete(plan),
    () => ben.patch(`/events/${id}`, { meetPoint: 'Secret bar' }),
    () => ben.post(`/events/${id}/cancel`),
  ]) {
    await step().then(server.settled);
  }

  assert.deepEqual(await subjectsAfter(0, ana), [
    'Ben proposed Thursday 11 February, 9:30, at Zermatt',
    'Ben moved Thursday 11 February from 9:30 to 10:00, at Zermatt. The meeting point has changed',
    'Ben called off Thursday 11 February, 10:00, at Zermatt',
    '“First lifts” at Zermatt on Friday 12 February, 10:00: it has a new meeting point',
    '“First lifts” on Friday 12 February, 10:00, at Zermatt was cancelled',
  ]);
  assert.doesNotMatch(JSON.stringify(await newsFor(ana)), /Secret|Sunnegga/);
});

test('a message is mailed when unread for two minutes, once until the chat is read', async () => {
  const { ana, ben, chatId } = await anaAndBen();
  const phone = await ben.connect();
  const read = ({ seq }) => ana.post(`/chats/${chatId}/read`, { seq });
  await read(await phone.say(chatId, 'Read in time'));
  assert.deepEqual(await subjectsAfter(3 * MINUTE, ana), []);

  await phone.say(chatId, 'Psst');
  assert.deepEqual(await subjectsAfter(MINUTE, ana), []);
  assert.deepEqual(await subjectsAfter(MINUTE, ana), ['Ben has written to you']);
  const second = await phone.say(chatId, 'Psst');
  assert.equal((await subjectsAfter(HOUR, ana)).length, 1);
  await read(second);
  await phone.say(chatId, 'Psst');
  assert.equal((await subjectsAfter(2 * MINUTE, ana)).length, 2);
  assert.doesNotMatch(JSON.stringify(await newsFor(ana)), /Psst/);
});

test('at 18:00 there is one reminder of tomorrow, also for a rider who is present', async () => {
  const { ana, ben } = await anaAndBen({ ride: RIDE });
  const { id } = await ben.post(
    '/events',
    eventDraft(server, { startsAt: '2027-02-11T13:00:00Z' }),
  );
  await ana.post(`/events/${id}/join`);
  await ana.connect();

  assert.deepEqual(await subjectsAfter(8 * HOUR - MINUTE, ana), []);
  await subjectsAfter(MINUTE, ana);
  assert.deepEqual(await subjectsAfter(HOUR, ana), [
    'Tomorrow, morning: ride with Ben at Zermatt, and 1 more',
  ]);
  assert.match((await newsFor(ana))[0].text, /Tomorrow, 14:00: “First lifts” at Zermatt/);
});

test('an alert is mailed at once, unless that kind is switched off', async () => {
  const [keen, quiet] = await server.newRiders(2, { pro: true, homeResortId: 'laax' });
  for (const rider of [keen, quiet]) await markDays(rider, { 3: 'am' });
  await server.settled();
  await keen.patch('/me', { alertsOn: true, mailKinds: { requests: false } });
  await quiet.patch('/me', { alertsOn: true, mailKinds: { alerts: false } });
  await markDays(await server.newRider({ homeResortId: 'laax' }), { 3: 'all' });

  assert.match((await newsFor(keen))[0].subject, /^A matching rider is free at .*Laax/);
  assert.deepEqual(await newsFor(quiet), []);
});

test('an app in the background is away, and so is one whose socket turns out to be dead', async () => {
  const [pocketed, cutOff, looking] = await server.newRiders(3);
  const [inPocket, onLift] = await Promise.all(
    [pocketed, cutOff, looking].map((rider) => rider.connect()),
  );
  inPocket.socket.emit('presence', { away: true });
  await inPocket.flush();
  assert.equal((await askedByStranger(pocketed)).length, 1);

  assert.deepEqual([await askedByStranger(cutOff), await askedByStranger(looking)], [[], []]);
  onLift.close();
  await eventually(async () => !(await server.world.live.isPresent(cutOff.id)));
  assert.equal((await subjectsAfter(MINUTE, cutOff)).length, 1);
  assert.deepEqual(await newsFor(looking), []);
});

test('a rider who is connected, or has switched mails off, gets none', async () => {
  const [present, quiet] = await server.newRiders(2);
  await present.connect();
  await quiet.patch('/me', { mailsOn: false });
  assert.deepEqual([await askedByStranger(present), await askedByStranger(quiet)], [[], []]);

  await quiet.patch('/me', { mailsOn: true });
  assert.equal((await askedByStranger(quiet)).length, 1);
});

test('the unsubscribe link asks first, needs no sign-in, and works for its rider only', async () => {
  const [rider, other] = await server.newRiders(2);
  const [mail] = await askedByStranger(rider);
  const link = new URL(mail.text.match(/https:\S+unsubscribe\S+/)[0]);
  assert.equal(mail.headers.get('list').unsubscribe.url, link.href);

  assert.match(String(await visitor.get(link.pathname)), /<form method="post">/);
  assert.equal((await rider.get('/me')).mailsOn, true);
  await refused(visitor.post(link.pathname.replace(rider.id, other.id)), 'not_found');

  await visitor.post(link.pathname, 'List-Unsubscribe=One-Click');
  assert.equal((await rider.get('/me')).mailsOn, false);
  clock.advance(HOUR);
  assert.equal((await askedByStranger(rider)).length, 1);
});

test('a mail that cannot be sent fails no request, and goes once the outage is over', async () => {
  const [rider, sender] = await server.newRiders(2);
  await inbox.stop();
  const { state } = await sender.post('/requests', { toId: rider.id });
  await subjectsAfter(MINUTE, rider);
  await inbox.restart();

  assert.equal(state, 'pending');
  assert.equal((await subjectsAfter(30 * SECOND, rider)).length, 0, 'the second wait is longer');
  assert.equal((await subjectsAfter(30 * SECOND, rider)).length, 1);
  assert.equal((await subjectsAfter(HOUR, rider)).length, 1);
});
