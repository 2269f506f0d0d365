import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import which from 'which';

import { openDatabase } from '../../services/mongo/database.js';
import { embeddedUriFor } from '../../services/mongo/embeddedMongo.js';
import { startReplicaSet } from '../support/replicaSet.js';
import { connectRiders } from '../support/riders.js';
import { removeFolder, startTestServer } from '../support/testServer.js';

const run = promisify(execFile);
const skip = !(await which('mongodump', { nothrow: true })) && 'mongodump is not on PATH';

test('a dump of a running server restores into a new replica set', { skip }, async (t) => {
  // mongodump reads a socket's path in lower case, so this name has no capitals.
  const dataDir = join(tmpdir(), `ski-buddy-dump-${process.pid}`);
  const [database, replicaSet] = await Promise.all([openDatabase({ dataDir }), startReplicaSet(1)]);
  const original = await startTestServer({ uri: embeddedUriFor(dataDir) });
  t.after(async () => {
    await original.stop();
    await Promise.all([database.close(), replicaSet.stop()]);
    await removeFolder(dataDir);
  });
  const [ann, ben] = await original.newRiders(2);
  const chatId = await connectRiders(ann, ben);
  const message = await (await ann.connect()).say(chatId, 'Keep this');

  const archive = ['--gzip', `--archive=${join(dataDir, 'backup.gz')}`];
  const whole = (uri) => `--uri=${uri.replace('/ski-buddy?', '/?')}`;
  await run('mongodump', [whole(original.uri), '--oplog', ...archive]);
  await run('mongorestore', [whole(replicaSet.uri), '--oplogReplay', ...archive]);

  const restored = await startTestServer({ uri: replicaSet.uri });
  try {
    const { items } = await ben.at(restored.url).get(`/chats/${chatId}/messages`);
    assert.deepEqual(items, [message]);
    const { url } = ann.user.photos[0];
    assert.deepEqual(await restored.visitor.get(url), await original.visitor.get(url));
  } finally {
    await restored.stop();
  }
});
