import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { cursorAt } from '../models/pages.js';
import { ROUTES } from '../routes/index.js';
import { SOCKET_EVENTS } from '../sockets/index.js';
import { eventually } from './support/client.js';
import { connectRiders, PROFILE } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const SAMPLING = { seed: 20270210, numRuns: Number(process.env.BAD_INPUT_RUNS ?? 12) };
const NEVER_READ = ['{', 'null', '[]', '\u0000', JSON.stringify({ text: 'x'.repeat(70_000) })];

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);

const [me, partner, stranger] = await server.newRiders(3, { pro: true });
const moderator = await server.signInModerator();
const chatId = await connectRiders(me, partner);
const date = '2027-02-12';

/** A good value for most fields, so that a call gets past validation but for one bad one. */
const GOOD = {
  ...PROFILE,
  email: stranger.email,
  code: '123456',
  displayName: 'Noor',
  plan: 'monthly',
  resortId: 'zermatt',
  fromResortId: 'verbier',
  date,
  startDate: date,
  endDate: date,
  slot: 'am',
  days: [{ date, slot: 'am' }],
  toId: stranger.id,
  chatId,
  text: 'Hello',
  type: 'resort',
  refId: 'zermatt',
  seq: 0,
  version: 1,
  lat: 46,
  lng: 7,
  capacity: 4,
  title: 'First lifts',
  meetPoint: 'Gondola',
  startsAt: `${date}T08:00:00Z`,
  targetType: 'user',
  targetId: partner.id,
  reason: 'spam',
};
const REAL_IDS = {
  chats: chatId,
  trips: (await me.post('/trips', GOOD)).id,
  events: (await me.post('/events', GOOD)).id,
};

const oddText = fc.oneof(
  fc.constantFrom('', ' ', '\u0000', '__proto__', 'constructor', '$ne', 'a.b', '(a+)+$', '%'),
  fc.constantFrom('0000-00-00', '2999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'),
  fc.string({ unit: 'binary' }),
  fc.constant('x'.repeat(3000)),
  fc.jsonValue({ maxDepth: 1 }).map(cursorAt),
);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(null, -1, 0.5, 1e308, true, [], [null], [{}], { $ne: null }, '\ud800'),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Each field of the schema in turn gets an odd value, and the others keep good ones. */
function oddInputs(schema) {
  const fields = Object.keys(schema?.shape ?? {});
  const good = Object.fromEntries(Object.entries(GOOD).filter(([key]) => fields.includes(key)));
  const values = fc.sample(oddValue, {
    ...SAMPLING,
    numRuns: SAMPLING.numRuns + 2 * fields.length,
  });
  const inputs = values.map((value, n) => ({ ...good, [fields[n % fields.length]]: value }));
  return { good, inputs: fields.length > 0 ? inputs : [] };
}

const asQuery = (input) =>
  new URLSearchParams(
    Object.entries(input).map(([key, v]) => [key, typeof v === 'string' ? v : JSON.stringify(v)]),
  );

function oddCalls({ method, path, input }) {
  const { good, inputs } = oddInputs(input);
  const withIds = (id) => path.replace(/:\w+/g, () => encodeURIComponent(id));
  const real = withIds(REAL_IDS[path.split('/')[1]] ?? partner.id);
  const call = (to, fields) => (method === 'get' ? [`${to}?${asQuery(fields)}`] : [to, fields]);
  const oddIds = path.includes(':') ? fc.sample(oddText, SAMPLING).filter(Boolean) : [];
  return [
    ...inputs.map((fields) => call(real, fields)),
    ...oddIds.map((id) => call(withIds(id), good)),
    ...(input && method !== 'get' ? NEVER_READ.map((body) => [real, body]) : []),
  ];
}

const oplog = server.world.connection.getClient().db('local').collection('oplog.rs');

/** When the database last committed a write. A transaction that is aborted does not count. */
async function lastWrite() {
  await server.settled();
  const writes = { op: { $ne: 'n' }, ns: /^(ski-buddy|admin)\./ };
  return String((await oplog.findOne(writes, { sort: { $natural: -1 } })).ts);
}

/** Holds a refusal to the rules: it is the caller's fault, names the field, and saves nothing. */
async function assertHarmless(send, what) {
  const before = await lastWrite();
  const error = await send();
  if (!error) return;
  assert.ok(!['server_fault', 'unavailable'].includes(error.code), `${error.code}: ${what}`);
  if (['invalid', 'too_large'].includes(error.code)) {
    assert.notEqual(Object.keys(error.fields ?? {}).length, 0, `No field named: ${what}`);
  }
  assert.equal(await lastWrite(), before, `Refused, yet written: ${what}`);
}

test('no route fails or half-saves on bad input', async () => {
  const before = await lastWrite();
  await me.patch('/me', { experience: 3 });
  assert.notEqual(await lastWrite(), before, 'a write is noticed');

  for (const route of ROUTES) {
    const caller = route.access === 'moderator' ? moderator : me;
    for (const [path, body] of oddCalls(route)) {
      const send = async () =>
        (await caller.call(route.method.toUpperCase(), path, body)).body.error;
      await assertHarmless(send, `${route.method} ${path} ${JSON.stringify(body)}`.slice(0, 600));
    }
  }
});

test('no socket event fails or half-saves on bad input', async () => {
  const line = await me.connect();
  for (const [event, { input }] of Object.entries(SOCKET_EVENTS)) {
    const payloads = oddInputs(input).inputs.map((fields, n) => ({ clientId: `${n}`, ...fields }));
    for (const payload of [...payloads, ...fc.sample(oddValue, SAMPLING), Buffer.from('bytes')]) {
      const send = async () => (await line.emit(event, payload)).error;
      await assertHarmless(send, `${event} ${JSON.stringify(payload)}`.slice(0, 600));
    }
  }
});

test('an unknown event is ignored, and a frame over 64 KB ends only its own socket', async () => {
  const [line, bystander] = [await me.connect(), await partner.connect()];
  line.socket.emit('no:such:event', {});
  line.socket.emit('message:send');
  assert.equal((await line.flush()).error.code, 'invalid');

  line.socket.emit('message:send', { chatId, clientId: 'huge', text: 'x'.repeat(70_000) });
  await eventually(() => line.socket.disconnected);
  assert.equal((await bystander.flush()).error.code, 'invalid');
});
