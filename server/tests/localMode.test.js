import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { after, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { createServer } from '../createServer.js';
import { seedSamples } from '../samples/index.js';
import { RESORT_IDS } from '../samples/riders.js';
import { refused } from './support/client.js';
import { newEmail } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
const { visitor, world } = server;
const samples = await seedSamples(world, () => {});
after(server.stop);

test('any address signs in with 123456, and with nothing else', async () => {
  const email = newEmail();
  await visitor.post('/auth/code', { email });
  await refused(visitor.post('/auth/code', { email }), 'too_soon');
  await refused(visitor.post('/auth/verify', { email, code: '654321' }), 'wrong_code');
  assert.ok((await visitor.post('/auth/verify', { email, code: '123456' })).token);
  assert.deepEqual(
    server.mails.filter(({ to }) => to === email),
    [],
  );
});

test('a call or socket that is proxied, or names another host, is refused', async () => {
  const rider = await server.newRider();
  const statusWith = async (headers) =>
    (await once(get(`${server.url}/health`, { headers }), 'response'))[0].resume().statusCode;

  assert.equal(await statusWith({ host: 'localhost:4000' }), 200);
  for (const headers of [
    { host: 'tunnel.example.com' },
    { host: 'localhost.example.com' },
    { 'x-forwarded-for': '192.0.2.1' },
    { 'x-forwarded-host': 'example.com' },
    { forwarded: 'for=192.0.2.1' },
    { via: '1.1 proxy' },
  ]) {
    assert.equal(await statusWith(headers), 403, JSON.stringify(headers));
    await assert.rejects(rider.connect({ extraHeaders: headers }), /websocket error/);
  }
});

test('neither a fixed code nor the samples can be put into serve mode', async () => {
  const settings = { ...world.settings, mode: 'serve' };
  await assert.rejects(createServer({ settings }), /Only local mode/);
  await assert.rejects(seedSamples({ ...world, settings }), /local mode only/);
});

test('each sample account is labelled, and has requests and a chat', async () => {
  const kinds = [];
  for (const { email } of samples.accounts) {
    const account = await server.signIn(email);
    kinds.push([account.user.gender, account.user.tier, account.user.sample]);
    for (const list of ['/requests?box=incoming', '/requests?box=outgoing', '/chats', '/map']) {
      assert.notEqual((await account.get(list)).items.length, 0, list);
    }
  }
  assert.deepEqual(kinds, [
    ['man', 'free', true],
    ['woman', 'free', true],
    ['woman', 'pro', true],
  ]);
});

test('a second start on the same day writes nothing', async () => {
  const before = await server.dump();
  await seedSamples(world, assert.fail);
  assert.deepEqual(await server.dump(), before);
});

test('a start weeks later finds riders on every day, whatever became of the samples', async () => {
  const ben = await server.signIn('man@example.com');
  await ben.patch('/me', { homeResortId: 'verbier' });
  await (await server.signIn('woman@example.com')).delete('/me');
  server.clock.advance(30 * DAY);

  await seedSamples(world, assert.fail);
  assert.equal((await ben.get('/find/locals?resortId=jaun')).items.length, 3);
  const { items } = await ben.get('/find?resortId=meribel&scope=area');
  assert.ok(new Set(items.map(({ resortId }) => resortId)).size > 1);
  for (const resortId of RESORT_IDS) {
    const { days } = await ben.get(`/find/days?resortId=${resortId}`);
    assert.ok(
      days.every(({ riders }) => riders > 0),
      resortId,
    );
    assert.notEqual((await ben.get(`/events?resortId=${resortId}`)).items.length, 0);
  }
});
