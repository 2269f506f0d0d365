import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR, MINUTE } from '../../rules/index.js';
import { refused } from './support/client.js';
import { startMailingServer } from './support/mailingServer.js';
import { connectRiders } from './support/riders.js';

const server = await startMailingServer();
const { inbox, visitor, clock } = server;
after(server.stop);

/** The mails that a rider has had since the one with the sign-in code. */
async function newsFor({ email }) {
  await server.settled();
  return inbox.mailsTo(email).slice(1);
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
  assert.match(mail.text, /^<b>hi<\/b> =1\+1 sent you a request/);
  assert.match(mail.text, /https:\/\/ski\.example\.com\/app\/requests/);
  assert.equal(mail.headers.get('content-type').value, 'text/plain');
  assert.doesNotMatch(JSON.stringify(mail), /Psst/);
  assert.doesNotMatch(JSON.stringify(mail.headerLines), /<b>/);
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

test('there is at most one mail an hour', async () => {
  const rider = await server.newRider();
  await Promise.all([1, 2, 3].map(() => askedByStranger(rider)));
  clock.advance(50 * MINUTE);
  assert.equal((await askedByStranger(rider)).length, 1);
  clock.advance(10 * MINUTE);
  assert.equal((await askedByStranger(rider)).length, 2);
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

test('a mail that cannot be sent fails no request, and does not use up the hour', async (t) => {
  t.mock.method(console, 'error', () => {});
  const [rider, sender] = await server.newRiders(2);
  await inbox.stop();
  const { state } = await sender.post('/requests', { toId: rider.id });
  await server.settled();
  await inbox.restart();

  assert.equal(state, 'pending');
  assert.equal((await askedByStranger(rider)).length, 1);
});
