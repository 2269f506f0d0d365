import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { Refusal } from '../../rules/index.js';
import { inTransaction, lockingRiders } from '../controllers/shared/transactions.js';
import { markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { world } = server;

const countUnder = async (key) => (await world.db.throttles.byKey(key))?.count;

test('a transaction reads its own writes, in order, and nobody else does before the commit', async () => {
  await inTransaction(world, async ({ db }) => {
    await db.throttles.save('own', { count: 5 });
    await db.throttles.refundOne('own');
    const [tally, nobody] = await Promise.all([db.throttles.byKey('own'), db.riders.byId('none')]);
    assert.deepEqual([tally.count, nobody, await countUnder('own')], [4, null, undefined]);
    await db.throttles.refundOne('own');
  });
  assert.equal(await countUnder('own'), 3);
});

test('a write stores its record as it was then', async () => {
  await inTransaction(world, async ({ db }) => {
    const tally = { count: 1 };
    await db.throttles.save('then', tally);
    tally.count = 2;
  });
  assert.equal(await countUnder('then'), 1);
});

test('a write that fails undoes the others and their effects', async () => {
  let effects = 0;
  const failing = inTransaction(world, async ({ db, afterCommit }) => {
    afterCommit(() => (effects += 1));
    await db.throttles.save('undone', { count: 1 });
    await db.sessions.add({ _id: 'twice' });
    await db.sessions.add({ _id: 'twice' });
  });
  await assert.rejects(failing, { code: 11000 });
  await server.settled();
  assert.deepEqual([await countUnder('undone'), effects], [undefined, 0]);
});

test('a write whose filter has an undefined value matches nothing', async () => {
  await world.db.throttles.save('bystander', { count: 1 });
  const before = await server.db.Throttle.countDocuments();
  await inTransaction(world, ({ db }) => db.throttles.reset(undefined));
  assert.equal(await server.db.Throttle.countDocuments(), before);
});

test('a transaction starts again if its rider changed after it had read them', async () => {
  const ana = await server.newRider({ experience: 1 });
  const seen = [];
  await lockingRiders(world, [ana.id], async (_tx, { experience }) => {
    seen.push(experience);
    // As another process would, which this one's queue does not hold back.
    if (seen.length === 1)
      await inTransaction(world, ({ db }) => db.riderWrites.change(ana.id, { experience: 2 }));
  });
  assert.deepEqual(seen, [1, 2]);
});

test('work that fails in a shared transaction leaves nothing, and the rest is stored once', async () => {
  const add = (key, fails) =>
    world.inSharedTransaction(key, async ({ db }) => {
      await db.throttles.save(key, { count: ((await db.throttles.byKey(key))?.count ?? 0) + 1 });
      if (fails) throw new Refusal('invalid');
    });
  const results = await Promise.allSettled([add('a'), add('b', true), add('a'), add('c')]);
  assert.deepEqual(
    results.map(({ reason }) => reason?.code),
    [undefined, 'invalid', undefined, undefined],
  );
  assert.deepEqual(await Promise.all(['a', 'b', 'c'].map(countUnder)), [2, undefined, 1]);
});

test('hundreds of pieces of work fit in shared transactions, each at its first try', async () => {
  let tries = 0;
  const add = (_, n) =>
    world.inSharedTransaction(`many:${n}`, async ({ db }) => {
      tries += 1;
      await Promise.all([db.throttles.byKey(`many:${n}`), db.riders.byId('none')]);
      await db.throttles.save(`many:${n}`, { count: n });
    });
  await Promise.all(Array.from({ length: 300 }, add));
  assert.deepEqual([tries, await countUnder('many:299')], [300, 299]);
});

test('Find forgets a request that a suspension closed, though its sender did nothing since', async () => {
  const [[ana, ben, cleo], moderator] = [await server.newRiders(3), await server.signInModerator()];
  const dates = await markDays(ben, { 2: 'all' });
  const standing = async () =>
    (await ana.get(`/find?date=${dates[2]}`)).items.find(({ id }) => id === ben.id).standing.state;
  await ana.post('/requests', { toId: ben.id });
  assert.equal(await standing(), 'asked');

  const report = await cleo.post('/reports', {
    targetType: 'user',
    targetId: ben.id,
    reason: 'spam',
  });
  await moderator.put(`/moderation/reports/${report.id}/suspend`);
  await moderator.delete(`/moderation/reports/${report.id}/suspend`);
  assert.equal(await standing(), 'none');
});
