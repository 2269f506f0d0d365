import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR } from '../../rules/index.js';
import { openDatabase } from '../services/mongo/database.js';
import { embeddedUriFor } from '../services/mongo/embeddedMongo.js';
import { startCommand } from './support/command.js';
import { startInbox } from './support/inbox.js';
import { startMailingServer } from './support/mailingServer.js';
import { removeFolder, scratchFolder } from './support/testServer.js';

const dataDir = await scratchFolder();
const database = await openDatabase({ dataDir });
const uri = embeddedUriFor(dataDir);
after(async () => {
  await database.close();
  await removeFolder(dataDir);
});

test('mails outlive an outage and kill -9, and two processes then send each of them once', async (t) => {
  const inbox = await startInbox();
  const doomed = await startCommand({ uri, inbox });
  const [sender, ...asked] = await doomed.newRiders(6);
  await inbox.stop();
  for (const { id } of asked) await sender.post('/requests', { toId: id });
  await doomed.kill();

  const now = new Date(Date.now() + HOUR);
  const heirs = await Promise.all([1, 2].map(() => startMailingServer({ uri, now })));
  t.after(() => Promise.all(heirs.map((heir) => heir.stop())));
  await Promise.all(heirs.map(({ world }) => world.mailQueue.sendDue()));

  const mailsTo = ({ email }) => heirs.flatMap((heir) => heir.inbox.mailsTo(email)).length;
  assert.deepEqual(asked.map(mailsTo), [1, 1, 1, 1, 1]);
});
