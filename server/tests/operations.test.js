import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { refusalFor } from '../middleware/refusals.js';
import { ROUTES } from '../routes/index.js';
import { refused } from './support/client.js';
import { startMailingServer } from './support/mailingServer.js';
import { connectRiders } from './support/riders.js';

const server = await startMailingServer({ env: { METRICS_TOKEN: 'a-token-for-the-operator' } });
const { visitor, logs, world } = server;
after(server.stop);

/** The log without its times, process ids and stacks, in which any digits may turn up. */
const loggedText = () => logs.join('').replace(/"(time|pid|hostname|stack)":("[^"]*"|\d+)/g, '');

test('the log names routes, and no token, code, address, message, search or position', async () => {
  const [ann, ben] = await server.newRiders(2, { pro: true });
  const chatId = await connectRiders(ann, ben, { note: 'private note' });
  await (await ann.connect()).say(chatId, 'private message');
  await ann.patch('/me', { visibility: 'live' });
  await ann.put('/me/location', { lat: 46.0207, lng: 7.7491 });
  await ann.get('/map?lat=46.0207&lng=7.7491');
  await ann.get('/resorts?q=private');
  await refused(ann.post('/requests', '{"note": private'), 'invalid');
  await refused(ann.get('/private/path'), 'not_found');

  assert.match(loggedText(), /"method":"PUT","route":"\/me\/location","status":204/);
  for (const secret of [ann.token, server.codeFor(ann.email), ann.email, 'private', '46.0']) {
    assert.ok(!loggedText().includes(secret), secret);
  }
});

test('an error from the database or the mail server is logged without what it quotes', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { Throttle } = world.connection.models;
  await Throttle.insertOne({ _id: 'private key' });
  const failing = [
    () => Throttle.insertOne({ _id: 'private key' }),
    () => Throttle.insertOne({ count: 'private words' }),
    () => Throttle.findOne({ count: 'private words' }),
    () => world.mailer.send({ to: 'private@example.invalid', text: 'Hello' }),
  ];
  for (const fail of failing) {
    const error = await fail().then(assert.fail, (thrown) => thrown);
    assert.match(error.message, /private/);
    const { message } = refusalFor(error, world.log);
    assert.doesNotMatch(message, /private/);
    assert.equal(JSON.parse(logs.at(-1)).error.name, error.name);
    assert.equal(JSON.parse(logs.at(-1)).error.message, undefined);
  }
});

test('replies carry security headers, and are not cached', async () => {
  const { headers } = await visitor.call('GET', '/health');
  assert.match(headers.get('strict-transport-security'), /max-age=\d+/);
  assert.match(headers.get('content-security-policy'), /script-src 'self'/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-powered-by'), null);
});

test('/openapi.json describes every route, and those it calls private need a session', async () => {
  const { paths } = await visitor.get('/openapi.json');
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, rest]) => ({
      ...rest,
      path,
      verb: method.toUpperCase(),
    })),
  );
  const nameOf = ({ verb, path }) => `${verb} ${path.replace(/{(\w+)}/g, ':$1')}`;
  assert.deepEqual(operations.map(nameOf).sort(), ROUTES.map(({ name }) => name).sort());

  for (const { verb, path, summary, security } of operations) {
    assert.ok(summary, path);
    const { status } = await visitor.call(verb, path);
    assert.equal(status === 401, security.length > 0, `${verb} ${path}`);
  }
  const { schema } = paths['/requests'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['toId']);
});
