import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';

import { eventually } from './support/client.js';
import { runCommand, startCommand } from './support/command.js';
import { startInbox } from './support/inbox.js';
import { processesNaming } from './support/processes.js';
import { connectRiders, markDays } from './support/riders.js';
import { removeFolder, scratchFolder } from './support/testServer.js';

const scratch = await scratchFolder();
const inbox = await startInbox();
after(() => Promise.all([inbox.stop(), removeFolder(scratch)]));

/** Asserts that a command ends with a plain message, and no stack. */
async function assertRefusal(args, environment, message) {
  const { status, output } = await runCommand(args, environment);
  assert.equal(status, 1);
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m);
}

test('serve without its settings names each one, and starts nothing', async () => {
  const dataDir = join(scratch, 'unused');
  const missing = /SMTP_URL is missing[^]*MAIL_FROM is missing[^]*PUBLIC_URL is missing/;
  await assertRefusal(['serve', '--data', dataDir], {}, missing);
  await assert.rejects(readFile(join(dataDir, 'mongod.log')), { code: 'ENOENT' });
});

test('a data folder that cannot be made is named', async () => {
  await writeFile(join(scratch, 'file'), '');
  const args = ['local', '--data', join(scratch, 'file', 'data')];
  await assertRefusal(args, {}, /Cannot write to .*file\/data/);
});

describe('one data folder, through the life of a server', () => {
  let dataDir = join(scratch, 'first');
  let server;
  let ann, ben, chatId;
  const mongods = () => processesNaming(join(dataDir, 'db'));
  const texts = async () =>
    (await ann.at(server.url).get(`/chats/${chatId}/messages`)).items.map(({ text }) => text);
  after(() => server.stop());

  test('of two launchers at once, one starts and the other says why not', async () => {
    const starts = await Promise.allSettled([startCommand({ dataDir }), startCommand({ dataDir })]);
    server = starts.find(({ value }) => value).value;
    assert.match(starts.find(({ reason }) => reason).reason.message, /Another Ski Buddy is using/);
    assert.deepEqual(await server.visitor.get('/health'), { status: 'ok' });
  });

  test('the start-up message says where to go and how to sign in', () => {
    for (const part of [`localhost:${server.port}/app/`, 'The code is 123456', dataDir]) {
      assert.ok(server.output().includes(part), part);
    }
  });

  test('all that was acknowledged survives kill -9, and no mongod stays behind', async () => {
    [ann, ben] = await server.newRiders(2);
    chatId = await connectRiders(ann, ben);
    const [, tomorrow] = await markDays(ann, { 1: 'am' });
    await (await ann.connect()).say(chatId, 'Before the crash');
    const before = mongods();
    assert.notEqual(before.length, 0);

    await server.kill();
    server = await startCommand({ dataDir });

    assert.deepEqual(
      mongods().filter((pid) => before.includes(pid)),
      [],
    );
    assert.deepEqual(await texts(), ['Before the crash']);
    const { items } = await ben.at(server.url).get(`/find?date=${tomorrow}`);
    assert.deepEqual(
      items.map(({ id, slot }) => [id, slot]),
      [[ann.id, 'am']],
    );
    assert.equal((await server.visitor.call('GET', ann.user.photos[0].url)).status, 200);
  });

  test('when mongod dies the server says so and ends, and the next start has everything', async () => {
    await (await ben.at(server.url).connect()).say(chatId, 'Before the power cut');
    process.kill(parseInt(await readFile(join(dataDir, 'db', 'mongod.lock'))), 'SIGKILL');

    const { status, output } = await server.ended;
    assert.equal(status, 1);
    assert.match(output, /MongoDB stopped unexpectedly/);
    server = await startCommand({ dataDir });
    assert.deepEqual(await texts(), ['Before the crash', 'Before the power cut']);
  });

  test('SIGTERM lets a call under way finish, and stops mongod', async () => {
    const { socket } = await ben.at(server.url).connect();
    const call = request(`${server.url}/me`, {
      method: 'PATCH',
      headers: { authorization: `Bearer ${ann.token}`, expect: '100-continue' },
    });
    await once(call, 'continue');

    const stopped = server.stop();
    await eventually(() => socket.disconnected);
    const [response] = await once(call.end('{"displayName":"Just in time"}'), 'response');
    assert.equal(response.resume().statusCode, 200);
    assert.equal((await stopped).status, 0);
    await eventually(() => mongods().length === 0);
  });

  test('serve refuses the data that local made', () =>
    assertRefusal(['serve', '--data', dataDir], inbox.environment, /made by "ski-buddy local"/));

  test('the folder still opens when moved to a very long path with spaces', async () => {
    const parent = join(scratch, 'Application Support', 'é'.repeat(100));
    await mkdir(parent, { recursive: true });
    await rename(dataDir, join(parent, 'moved'));
    dataDir = join(parent, 'moved');

    server = await startCommand({ dataDir, env: { TMPDIR: scratch } });
    assert.equal((await ann.at(server.url).get('/me')).displayName, 'Just in time');
  });

  test("mongod's own log holds nothing that riders wrote", async () => {
    const log = await readFile(join(dataDir, 'mongod.log'), 'utf8');
    for (const words of ['Slow query', 'Before the', ann.email]) assert.ok(!log.includes(words));
  });
});

describe('serve', () => {
  const dataDir = join(scratch, 'real');

  test('takes only mailed codes, has no samples, and logs JSON lines', async (t) => {
    const server = await startCommand({ dataDir, inbox, env: { FIXED_CODE: '123456' } });
    t.after(server.stop);
    const rider = await server.signIn('man@example.com');
    assert.equal(rider.user, null);
    const guess = { email: 'woman@example.com', code: '123456' };
    assert.equal((await server.visitor.call('POST', '/auth/verify', guess)).status, 400);

    const lines = (await server.stop()).output.trim().split('\n').map(JSON.parse);
    assert.match(lines[0].msg, /listening/);
    assert.equal(lines.at(-1).route, '/auth/verify');
  });

  test('names a port that is in use', () => {
    const { port } = new URL(inbox.environment.SMTP_URL);
    const args = ['serve', '--data', dataDir, '--port', port];
    return assertRefusal(args, inbox.environment, new RegExp(`Port ${port} is in use`));
  });

  test('local refuses the data that serve made', () =>
    assertRefusal(['local', '--data', dataDir], {}, /made by "ski-buddy serve"/));
});
