import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY, HOUR, MINUTE } from '../../rules/index.js';
import { refused } from './support/client.js';
import { startMailingServer } from './support/mailingServer.js';
import { allPages, photoForm } from './support/riders.js';

const REVIEWER = { email: 'review@example.com', code: '424242' };
const server = await startMailingServer({
  now: '2027-02-10T09:00:00Z',
  env: {
    REVIEW_EMAIL: REVIEWER.email,
    REVIEW_CODE: REVIEWER.code,
    MODERATOR_EMAILS: `moderator@example.com, ${REVIEWER.email}`,
  },
});
after(server.stop);
const moderator = await server.signInModerator();

async function report(reporter, { id: targetId }, reason = 'spam') {
  const { id } = await reporter.post('/reports', {
    targetType: 'user',
    targetId,
    reason,
    text: 'Secret',
  });
  return `/moderation/reports/${id}`;
}
const newsOf = async (rider) => (await rider.get('/notices')).items.map(({ text }) => text).join();

test('urgent reports are mailed at once and come first, others hourly, and each rider’s stay together', async () => {
  const [reporter, spammer, bore, minor] = await server.newRiders(4);
  async function mails() {
    await server.runJobs();
    await server.settled();
    return server.inbox.mailsTo('moderator@example.com').slice(1);
  }
  await report(reporter, spammer);
  assert.equal((await mails()).length, 1);
  await report(reporter, bore);
  assert.equal((await mails()).length, 1);
  await report(reporter, minor, 'underage');
  assert.match((await mails())[1].subject, /^Urgent/);
  await report(reporter, spammer);
  server.clock.advance(HOUR);
  assert.doesNotMatch((await mails())[2].text, /Secret|Rider/);

  const queue = await allPages(moderator, '/moderation/reports?limit=1');
  assert.deepEqual(
    queue.map(({ accused }) => accused.id),
    [minor, spammer, spammer, bore].map(({ id }) => id),
  );
  assert.equal(queue[0].accused.age, 34);
  assert.equal((await moderator.get('/moderation/reports?limit=1')).openCount, 4);
});

test('a report holds every recent note, and an open one outlives the rider', async () => {
  const [sender, reader] = [await server.newRider({ pro: true }), await server.newRider()];
  const { id } = await sender.post('/requests', { toId: reader.id, note: 'Rude' });
  await sender.post(`/requests/${id}/withdraw`);
  await sender.post('/requests', { toId: reader.id, note: 'Kind' });
  await report(reader, sender);
  await sender.delete('/me');
  server.clock.advance(30 * DAY);
  await server.runJobs();

  const [{ evidence }] = (await moderator.get(`/moderation/reports?riderId=${sender.id}`)).items;
  assert.deepEqual([evidence.note, evidence.displayName], ['Rude\n\nKind', 'Deleted user']);
  await refused(moderator.get(`/moderation/photos/${sender.user.photos[0].id}`), 'not_found');
});

test('each part is hidden by itself, both riders are told, and an undo says what it could not do', async () => {
  const [rider, reporter] = [
    await server.newRider({ displayName: 'Rudeboy' }),
    await server.newRider(),
  ];
  const path = await report(reporter, rider);
  for (const action of ['hide-name', 'hide-photo-1', 'warn'])
    await moderator.put(`${path}/${action}`);

  const me = await rider.get('/me');
  assert.deepEqual([me.displayName, me.photos, me.hiddenPhotos], ['Rider', [], 1]);
  assert.match(
    await newsOf(rider),
    /warned you.*your photos.*your name. To object, write to hello@/,
  );
  assert.match(await newsOf(reporter), /^A moderator has looked at your report, and has acted/);
  await refused(rider.patch('/me', { displayName: 'Rudeboy' }), 'invalid');

  await rider.patch('/me', { photoIds: [(await rider.post('/photos', photoForm())).id] });
  const undo = async (action) => (await moderator.delete(`${path}/${action}`)).log.at(-1).outcome;
  assert.deepEqual([await undo('hide-photo-1'), await undo('hide-name')], ['gone', 'done']);
  assert.equal((await rider.get('/me')).displayName, 'Rudeboy');
});

test('a hidden name leaves the news that others have had, and comes back with the undo', async () => {
  const [rider, reader] = [
    await server.newRider({ displayName: '$Rudeboy' }),
    await server.newRider(),
  ];
  await rider.post('/requests', { toId: reader.id });
  const path = await report(reader, rider);

  await moderator.put(`${path}/hide-name`);
  assert.match(await newsOf(reader), /Rider would like to ride with you/);
  assert.doesNotMatch((await server.dump()).notices, /Rudeboy/);
  await moderator.delete(`${path}/hide-name`);
  assert.match(await newsOf(reader), /\$Rudeboy would like to ride with you/);
});

test('a moderator who has not seen the last action is shown it first', async () => {
  const path = await report(...(await server.newRiders(2)));
  await moderator.put(`${path}/suspend`, { seen: 0 });
  await moderator.put(`${path}/suspend`, { seen: 0 });
  const { report: current } = await refused(
    moderator.put(`${path}/dismiss`, { seen: 0 }),
    'report_changed',
  );
  assert.deepEqual(current.actions, ['suspend']);
});

test('a rider is looked up by name or address, as typed, and can then be acted on', async () => {
  const rider = await server.newRider({
    displayName: 'Élodie Martin',
    email: 'elodie@example.com',
  });
  for (const q of [' elodie m', 'Elodie+ski@Example.com']) {
    const { items } = await moderator.get(`/moderation/riders?${new URLSearchParams({ q })}`);
    assert.deepEqual(
      items.map(({ id }) => id),
      [rider.id],
      q,
    );
  }
  await moderator.post('/moderation/reports', { riderId: rider.id });
  assert.equal(
    (await moderator.get(`/moderation/reports?riderId=${rider.id}`)).items[0].reporter,
    null,
  );
});

test("the reviewer's fixed code is not mailed, has five tries, and makes no moderator", async () => {
  const { visitor, inbox, clock } = server;
  const askForCode = () => visitor.post('/auth/code', { email: REVIEWER.email });
  await askForCode();
  assert.equal(inbox.codeFor(REVIEWER.email), undefined);
  assert.ok((await visitor.post('/auth/verify', REVIEWER)).token);
  await askForCode();
  await refused(visitor.post('/moderation/sign-in', REVIEWER), 'not_moderator');

  clock.advance(MINUTE);
  await askForCode();
  for (const code of [...Array(5).fill('000000'), REVIEWER.code]) {
    await refused(visitor.post('/auth/verify', { ...REVIEWER, code }), 'wrong_code');
  }
});
