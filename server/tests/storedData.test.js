import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { mongo } from 'mongoose';

import { migrate, openDeployment } from '../migrations/index.js';
import { spotIdOf } from '../models/pins.js';
import { openDatabase } from '../services/mongo/database.js';
import { embeddedUriFor } from '../services/mongo/embeddedMongo.js';
import { createClient } from './support/client.js';
import { removeFolder, scratchFolder, startTestServer } from './support/testServer.js';

const FIXTURES = join(import.meta.dirname, 'fixtures/databases');
const scratch = await scratchFolder();
after(() => removeFolder(scratch));

/** Ann, of support/saveDatabaseFixture.js, finds everything as she left it. */
async function assertWhole(dataDir, { now, token, email }) {
  const server = await startTestServer({ uri: embeddedUriFor(dataDir), now });
  const ann = createClient(server.url, token);
  const only = async (path) => {
    const { items } = await ann.get(path);
    assert.equal(items.length, 1, path);
    return items[0];
  };
  try {
    const { user } = await server.signIn(email);
    assert.deepEqual([user.displayName, user.tier], ['Ann', 'pro']);
    assert.notEqual((await ann.get(user.photos[0].url)).length, 0);
    assert.equal((await only('/find?date=2027-02-11')).slot, 'am');
    assert.equal((await only('/find/locals?date=2027-02-11')).standing.state, 'waiting');
    for (const path of ['/requests', '/trips', '/me/events', '/blocks', '/map']) await only(path);
    const chat = await only('/chats');
    await (await ann.connect()).say(chat.id, 'Still on?');
    const texts = (await ann.get(`/chats/${chat.id}/messages`)).items.map(({ text }) => text);
    assert.ok(texts.includes('See you there') && texts.at(-1) === 'Still on?', String(texts));
    assert.equal((await only('/me/rides')).confirmed, true);
    assert.equal((await ann.get(`/chats/${chat.id}`)).plan.slot, 'am');
    const moderator = await server.signInModerator();
    const [{ evidence }] = (await moderator.get('/moderation/reports')).items;
    assert.equal((await moderator.get(`/moderation/photos/${evidence.photoIds[0]}`))[0], 0xff);
    const kin = await moderator.get(`/moderation/riders?q=${email.replace('@', '%2Btag@')}`);
    assert.equal(kin.items[0].id, user.id);
  } finally {
    await server.stop();
  }
}

async function withDatabase(dataDir, work) {
  const { connection, close } = await openDatabase({ dataDir });
  await work(connection).finally(close);
}

for (const file of await readdir(FIXTURES)) {
  test(`${file} opens whole, and again from a backup of its folder`, async () => {
    const fixture = mongo.BSON.EJSON.parse(await readFile(join(FIXTURES, file), 'utf8'));
    const [dataDir, restored] = [join(scratch, file), join(scratch, `restored-${file}`)];
    await withDatabase(dataDir, async ({ db }) => {
      for (const [name, documents] of Object.entries(fixture.collections)) {
        await db.collection(name).insertMany(documents);
      }
      await assertWhole(dataDir, fixture);
    });

    await mkdir(restored);
    execFileSync('tar', ['-cf', `${dataDir}.tar`, '-C', dataDir, 'db']);
    execFileSync('tar', ['-xf', `${dataDir}.tar`, '-C', restored]);
    await withDatabase(restored, () => assertWhole(restored, fixture));
  });
}

test('fixed pins of one rider each become shared spots, also when two servers start together', () =>
  withDatabase(join(scratch, 'spots'), async (connection) => {
    const pins = connection.db.collection('locations');
    const pinAt = (_id, lat, live) => ({ _id, lat, lng: 7.5, point: [7.5, lat], live });
    await pins.insertMany([
      pinAt('c', 46, false),
      pinAt('a', 46, false),
      pinAt('b', 46, true),
      pinAt('d', 47, false),
    ]);
    await Promise.all([migrate(connection), migrate(connection)]);

    assert.deepEqual(await pins.find().sort({ _id: 1 }).toArray(), [
      pinAt('b', 46, true),
      { ...pinAt(spotIdOf({ lat: 46, lng: 7.5 }), 46, false), riderIds: ['a', 'c'] },
      { ...pinAt(spotIdOf({ lat: 47, lng: 7.5 }), 47, false), riderIds: ['d'] },
    ]);
  }));

test('the indexes on stamps are dropped, and no other', () =>
  withDatabase(join(scratch, 'stamps'), async (connection) => {
    const [users, logs] = ['users', 'rosterLogs'].map((name) => connection.db.collection(name));
    await users.createIndexes([{ key: { _id: 1, stamp: 1 } }, { key: { authId: 1 } }]);
    await logs.createIndex({ resortId: 1, stamp: 1 });
    await Promise.all([migrate(connection), migrate(connection)]);

    assert.deepEqual(Object.keys(await users.indexInformation()), ['_id_', 'authId_1']);
    assert.deepEqual(Object.keys(await logs.indexInformation()), ['_id_']);
  }));

test('a database is not migrated by the other mode, nor opened by an older server', () =>
  withDatabase(join(scratch, 'guarded'), async (connection) => {
    const migrations = connection.db.collection('migrations');
    await openDeployment(connection, 'serve');
    await migrations.deleteMany();
    await assert.rejects(openDeployment(connection, 'local'), /made by "ski-buddy serve"/);
    assert.equal(await migrations.countDocuments(), 0);

    await migrations.insertOne({ migrationName: '999-from-the-future' });
    await assert.rejects(migrate(connection), /from a newer Ski Buddy/);
  }));
