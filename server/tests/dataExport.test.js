import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { personalDataOf } from '../models/personalData.js';
import { setAccessScene } from './support/accessScene.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(server.stop);
const { owner, callers, chatId } = await setAccessScene(server);
const parts = personalDataOf({ _id: owner.id, authId: owner.accountId }, [chatId]);

// Nothing of a rider's, short-lived counters and hashes, or a copy of a photo.
const NOT_EXPORTED = [
  'Resort',
  'ResortList',
  'RosterLog',
  'SignInCode',
  'Throttle',
  'EvidencePhoto',
];
// The other side's copy, which no longer names the rider.
const OUTLIVES_DELETION = ['chats', 'messages', 'roomMessages', 'eventsHosted', 'reportsFiled'];

test('every model is in the export, or is known to hold nothing for it', () => {
  const exported = Object.values(parts).map(([model]) => model);
  assert.deepEqual(new Set([...exported, ...NOT_EXPORTED]), new Set(Object.keys(server.db)));
});

test("the export has the rider's own data, and nobody else's", async () => {
  const data = await owner.get('/me/export');
  assert.deepEqual([data.profile.email, data.profile.birthDate], [owner.email, '1987-11-23']);
  assert.deepEqual(
    [data.messages[0].text, data.roomMessages[0].text],
    ['A private word', 'A public word'],
  );
  for (const part of ['photos', 'marks', 'trips', 'rides', 'blocks', 'eventsHosted', 'purchases'])
    assert.equal(data[part].length, 1, part);

  const theirs = JSON.stringify(await callers.blocked.get('/me/export'));
  for (const secret of [owner.id, owner.email, 'private word'])
    assert.ok(!theirs.includes(secret), secret);
});

test('deletion leaves no part of the export, but for what belongs to others too', async () => {
  await owner.delete('/me');
  server.clock.advance(366 * DAY);
  await server.runJobs();

  const left = [];
  for (const [name, [model, filter]] of Object.entries(parts)) {
    if (await server.db[model].exists(filter)) left.push(name);
  }
  assert.deepEqual(left, OUTLIVES_DELETION);
});
