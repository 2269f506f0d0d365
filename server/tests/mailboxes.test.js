import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { up as migrateMailboxes } from '../migrations/005-mailboxes.js';
import { refused } from './support/client.js';
import { photoForm, PROFILE } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const sees = async (viewer, { id }) => (await viewer.call('GET', `/riders/${id}`)).status === 200;

test('a block holds for every account of the mailbox, old or new, and is lifted for all', async () => {
  const blocker = await server.newRider();
  const [blocked, earlier] = await Promise.all(
    ['some.one@gmail.com', 'someone@gmail.com'].map((email) => server.newRider({ email })),
  );
  await blocker.put(`/blocks/${blocked.id}`);
  const later = await server.newRider({ email: 'someone+2@googlemail.com' });
  const namesake = await server.newRider({ email: 'some.one@example.com' });
  const sightings = () =>
    Promise.all([blocked, earlier, later, namesake].map((one) => sees(one, blocker)));

  assert.deepEqual(await sightings(), [false, false, false, true]);
  await blocker.delete(`/blocks/${blocked.id}`);
  assert.deepEqual(await sightings(), [true, true, true, true]);
});

test('a rider who deletes her account and returns keeps the blocks that she made', async () => {
  const [first, pest] = await server.newRiders(2);
  await first.put(`/blocks/${pest.id}`);
  await first.delete('/me');
  const again = await server.newRider({ email: first.email.replace('@', '+new@') });

  assert.equal(await sees(pest, again), false);
  assert.deepEqual(
    (await again.get('/blocks')).items.map(({ id }) => id),
    [pest.id],
  );
});

test('the used trial and a suspension follow the mailbox', async () => {
  const [rider, twin] = await Promise.all(
    ['max@example.com', 'max+b@example.com'].map((email) => server.newRider({ email })),
  );
  await rider.post('/billing/purchase', { plan: 'monthly' });
  assert.equal((await twin.get('/me')).trialUsed, true);

  const halfway = await server.signIn('max+c@example.com');
  const photoIds = [(await halfway.post('/photos', photoForm())).id];
  const { id } = await (
    await server.newRider()
  ).post('/reports', { targetType: 'user', targetId: rider.id, reason: 'spam' });
  await (await server.signInModerator()).put(`/moderation/reports/${id}/suspend`);

  assert.match((await refused(twin.get('/me'), 'signed_out')).message, /suspended.*write to/);
  await refused(server.signIn('max+d@example.com'), 'suspended');
  await refused(halfway.post('/me', { ...PROFILE, displayName: 'Max', photoIds }), 'suspended');
});

test('a trace from before mailboxes still matches its exact address', async () => {
  const [rider, blocker] = [
    await server.newRider({ email: 'old.timer+x@gmail.com' }),
    await server.newRider(),
  ];
  await blocker.put(`/blocks/${rider.id}`);
  await rider.delete('/me');
  await server.db.User.updateOne({ _id: rider.id }, { mailboxId: rider.accountId });

  assert.equal(await sees(await server.newRider({ email: rider.email }), blocker), false);
});

test('the migration blocks an account that was made to get round a block', async () => {
  const [blocker, pest, again] = await server.newRiders(3);
  await blocker.put(`/blocks/${pest.id}`);
  await again.post('/requests', { toId: blocker.id });
  const before = { email: pest.email.replace('@', '+2@'), $unset: { mailboxId: 1 } };
  await server.db.User.updateOne({ _id: again.id }, before);

  await migrateMailboxes(server.world.connection.db);
  assert.equal(await sees(again, blocker), false);
  assert.equal((await blocker.get('/me/badges')).requests, 0);
});
